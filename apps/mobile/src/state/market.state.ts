import {
  MAX_COMPARED_OFFERS,
  type Circumstances,
  type OfferCategory,
  type OfferQuery,
} from '@florin/contract';
import { create } from 'zustand';
import { resetWithSession } from './session.state';

export type Plan = Pick<Circumstances, 'amount' | 'termMonths'>;
export type AboutYou = Omit<Circumstances, keyof Plan>;
type Filters = Pick<
  OfferQuery,
  'sort' | 'kind' | 'fixedMonths' | 'noFees' | 'noBonus' | 'meetsCriteria'
>;

interface Market {
  category: OfferCategory;
  /** What the customer has asked for in each category, which every screen prices offers by. */
  plans: Partial<Record<OfferCategory, Plan>>;
  aboutYou: AboutYou;
  filters: Filters;
  compared: string[];
}

const FRESH: Market = { category: 'savings', plans: {}, aboutYou: {}, filters: {}, compared: [] };

export const useMarket = create<Market>(() => FRESH);

/** Filters and a comparison mean nothing in another category. */
export const chooseCategory = (category: OfferCategory) =>
  useMarket.setState(market =>
    category === market.category ? market : { category, filters: {}, compared: [] },
  );

export const setPlan = (category: OfferCategory, plan: Plan, aboutYou: AboutYou) =>
  useMarket.setState(({ plans }) => ({ plans: { ...plans, [category]: plan }, aboutYou }));

export const changeFilters = (change: Filters) =>
  useMarket.setState(({ filters }) => ({ filters: { ...filters, ...change } }));

export const clearFilters = () => useMarket.setState({ filters: {} });

export const clearCompared = () => useMarket.setState({ compared: [] });

/** False if the comparison is already full. */
export function toggleCompared(id: string) {
  const { compared } = useMarket.getState();
  const next = compared.includes(id) ? compared.filter(other => other !== id) : [...compared, id];
  if (next.length <= MAX_COMPARED_OFFERS) useMarket.setState({ compared: next });
  return next.length <= MAX_COMPARED_OFFERS;
}

resetWithSession(() => useMarket.setState(FRESH));
