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
  'sort' | 'kind' | 'dealMonths' | 'isa' | 'noFees' | 'noBonus' | 'meetsCriteria'
>;

interface Market {
  category: OfferCategory;
  /** What the customer has asked for in each category, which every screen prices offers by. */
  plans: Partial<Record<OfferCategory, Plan>>;
  aboutYou: AboutYou;
  filters: Filters;
  compared: string[];
}

const INITIAL: Market = { category: 'savings', plans: {}, aboutYou: {}, filters: {}, compared: [] };

export const useMarket = create<Market>(() => INITIAL);

/** Mortgages show one length of deal at a time, and insurance one kind, since others don't compare. */
const STARTING_FILTERS: Partial<Record<OfferCategory, Filters>> = {
  mortgage: { dealMonths: 24 },
  insurance: { kind: 'home' },
};

/** Filters and a comparison mean nothing in another category. */
export const chooseCategory = (category: OfferCategory) =>
  useMarket.setState(market =>
    category === market.category
      ? market
      : { category, filters: STARTING_FILTERS[category] ?? {}, compared: [] },
  );

export const setPlan = (category: OfferCategory, plan: Plan, aboutYou: AboutYou) =>
  useMarket.setState(({ plans }) => ({ plans: { ...plans, [category]: plan }, aboutYou }));

/** For figures from outside the form. A property's price does not go with another mortgage amount. */
export const changePlan = (category: OfferCategory, change: Plan) =>
  useMarket.setState(({ plans, aboutYou }) => {
    const plan = { ...plans[category], ...change };
    const isAnotherMortgage = category === 'mortgage' && plan.amount !== plans.mortgage?.amount;
    return {
      plans: { ...plans, [category]: plan },
      aboutYou: isAnotherMortgage ? { ...aboutYou, propertyValue: undefined } : aboutYou,
    };
  });

export const changeFilters = (change: Filters) =>
  useMarket.setState(({ filters }) => ({ filters: { ...filters, ...change } }));

export const chooseInsuranceKind = (kind: Filters['kind']) =>
  useMarket.setState(({ filters }) => ({ filters: { ...filters, kind }, compared: [] }));

export const clearFilters = () =>
  useMarket.setState(({ category, filters: { dealMonths, kind } }) => ({
    filters: category === 'insurance' ? { kind } : { dealMonths },
  }));

export const clearCompared = () => useMarket.setState({ compared: [] });

/** False if the comparison is already full. */
export function toggleCompared(id: string) {
  const { compared } = useMarket.getState();
  const next = compared.includes(id) ? compared.filter(other => other !== id) : [...compared, id];
  if (next.length <= MAX_COMPARED_OFFERS) useMarket.setState({ compared: next });
  return next.length <= MAX_COMPARED_OFFERS;
}

resetWithSession(() => useMarket.setState(INITIAL));
