import { OFFER_CATEGORIES, marketplaceApi } from '@florin/contract';
import { useApi } from '@/api/useApi';
import { useCircumstances } from './useCircumstances';

/** An offer priced for the customer's figures. From a link, its category has to be asked first. */
export function useOffer(id: string, hint: string | undefined) {
  const params = { id };
  const known = OFFER_CATEGORIES.find(category => category === hint);
  const plain = useApi(marketplaceApi.get, { params }, { enabled: !known });
  const category = known ?? plain.data?.category;
  const { query } = useCircumstances(category ?? 'savings');
  const priced = useApi(marketplaceApi.get, { params, query }, { enabled: category !== undefined });
  return category ? priced : plain;
}
