import { OFFER_CATEGORIES, marketplaceApi } from '@florin/contract';
import { useEffect } from 'react';
import { useApi } from '@/api/useApi';
import { changePlan } from '@/state/market.state';
import { useCircumstances } from './useCircumstances';

/**
 * An offer priced for the customer's figures. With no hint of its category it is first fetched
 * plain, and a saved offer then brings back the amount and term that it was saved with.
 */
export function useOffer(id: string, hint: string | undefined, share?: string) {
  const params = { id };
  const known = OFFER_CATEGORIES.find(category => category === hint);
  const plain = useApi(marketplaceApi.get, { params }, { enabled: !known });
  const category = known ?? plain.data?.category;
  const { amount, termMonths } = (known ? undefined : plain.data?.pricedFor) ?? {};
  useEffect(() => {
    if (category && amount) changePlan(category, { amount, ...(termMonths && { termMonths }) });
  }, [category, amount, termMonths]);
  const typed = useCircumstances(category ?? 'savings').query;
  // The accounts of a plan share one allowance, so one of them alone is shown before tax.
  const query = share ? { ...typed, amount: share, taxBand: undefined } : typed;
  const priced = useApi(marketplaceApi.get, { params, query }, { enabled: category !== undefined });
  return category ? priced : plain;
}
