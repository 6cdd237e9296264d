import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Circumstances, MarketNotices, MarketOffer } from './market-offers';
import { MAX_SAVING_MONTHS } from './offer-fields';
import { Amount, Id, nullable } from './shapes';

export const SavingsPlanQuery = Type.Object({
  amount: Amount,
  termMonths: Type.Integer({ minimum: 1, maximum: MAX_SAVING_MONTHS }),
  taxBand: Circumstances.properties.taxBand,
  isaPaidIn: Circumstances.properties.isaPaidIn,
});
export type SavingsPlanQuery = Static<typeof SavingsPlanQuery>;

export const SavingsPlan = Type.Object({
  items: Type.Array(Type.Object({ amount: Amount, offer: MarketOffer }), {
    description: 'The largest first. Each offer is illustrated for its amount, before tax',
  }),
  earnings: Amount,
  tax: Type.String({ ...Amount, description: 'On all the accounts together. None without a band' }),
  afterTax: Amount,
  unplaced: Type.String({ ...Amount, description: 'What four accounts cannot hold and protect' }),
  bestSingle: nullable(
    Type.Object({
      id: Id,
      title: Type.String(),
      afterTax: Amount,
      gain: Type.String({ ...Amount, description: 'The plan’s afterTax less this one’s' }),
      unprotected: Type.String({ ...Amount, description: 'What would be over the FSCS limit' }),
    }),
  ),
  notices: MarketNotices,
});
export type SavingsPlan = Static<typeof SavingsPlan>;

export const savingsPlanApi = {
  get: endpoint({
    method: 'GET',
    path: '/market-offers/savings-plan',
    access: 'uk',
    summary: 'A sum split over up to four accounts for the most after tax, all of it protected',
    work: 'plan',
    query: SavingsPlanQuery,
    response: SavingsPlan,
  }),
};
