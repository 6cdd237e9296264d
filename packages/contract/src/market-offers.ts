import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { HoldingComparison } from './market-holdings';
import { MAX_OFFER_MONTHS, OFFER_CATEGORIES, OfferKind, PublicTerms } from './offer-fields';
import { Amount, ById, Day, Id, Instant, Page, PageQuery, nullable, oneOf } from './shapes';

export const MAX_COMPARED_OFFERS = 3;
export const MAX_SAVED_OFFERS = 200;
export const MAX_REPORT_LENGTH = 1000;
/** From one customer, on one offer. */
export const MAX_OPEN_REPORTS = 10;

const Rate = Type.String({ description: 'Per cent: "6.9"' });
const pounds = (description: string) => Type.Optional(Type.String({ ...Amount, description }));

export const TAX_BANDS = ['none', 'basic', 'higher', 'additional'] as const;

const TermMonths = Type.Integer({ minimum: 1, maximum: MAX_OFFER_MONTHS });

/** What the customer types. It is never passed on. Only saving an offer stores the first two. */
export const Circumstances = Type.Object({
  amount: pounds('To save, borrow, invest or be covered for, in GBP'),
  termMonths: Type.Optional(TermMonths),
  income: pounds('A year, before tax'),
  propertyValue: pounds('For a mortgage’s loan-to-value'),
  homeowner: Type.Optional(Type.Boolean()),
  taxBand: Type.Optional(oneOf(TAX_BANDS)),
  isaPaidIn: pounds('Already paid into cash ISAs this tax year'),
});
export type Circumstances = Static<typeof Circumstances>;

/**
 * `best` is in pounds once there is an amount and a term, and by headline rate until then. `total`
 * differs from it only for mortgages, which it orders by their cost over the whole term.
 */
export const OFFER_SORTS = ['best', 'rate', 'monthly', 'total', 'checked'] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

export const OfferQuery = PageQuery({
  category: Type.Optional(oneOf(OFFER_CATEGORIES)),
  q: Type.Optional(Type.String({ maxLength: 100 })),
  sort: Type.Optional(oneOf(OFFER_SORTS)),
  ...Circumstances.properties,
  kind: Type.Optional(OfferKind),
  fixedMonths: Type.Optional(Type.Integer({ description: 'Fixed for exactly this long' })),
  dealMonths: Type.Optional(
    Type.Integer({ description: 'Mortgages, fixed or tracking this long' }),
  ),
  isa: Type.Optional(Type.Boolean({ description: 'Only cash ISAs' })),
  noFees: Type.Optional(Type.Boolean({ description: 'No upfront or monthly fee' })),
  noBonus: Type.Optional(Type.Boolean({ description: 'No bonus that ends' })),
  meetsCriteria: Type.Optional(Type.Boolean({ description: 'No criterion is missed' })),
});
export type OfferQuery = Static<typeof OfferQuery>;

const Stage = Type.Object({ months: Type.Integer(), rate: Rate, monthlyPayment: Amount });

/** A larger loan that costs less in all, because its rate is lower. */
const LargerLoan = Type.Object({ amount: Amount, totalRepayable: Amount, saving: Amount });

/** What the customer would earn or pay. Each category fills its own fields. */
export const Illustration = Type.Object({
  interest: pounds('Savings: interest before fees. Credit: interest paid'),
  fees: pounds('Savings, mortgages, insurance: all fees over the term'),
  earnings: pounds('Savings: interest less fees. They rank by this without a tax band'),
  tax: pounds('Savings, given a tax band'),
  afterTax: pounds('Savings rank by this, given a tax band: earnings less tax'),
  finalBalance: pounds('Savings: the amount with its earnings'),
  monthlyDeposit: pounds('Regular savers: what goes in each month'),
  monthlyPayment: pounds('Credit: the first payment. Insurance: the premium'),
  totalRepayable: pounds('Credit: over the whole term, fees included. Loans rank by this'),
  largerLoan: Type.Optional(LargerLoan),
  dealCost: pounds('Mortgages: interest during the deal, plus fees, less cashback'),
  dealMonths: Type.Optional(Type.Integer({ description: 'Mortgages rank by dealCost over this' })),
  dealInterest: pounds('Mortgages: interest during the deal'),
  balanceLeft: pounds('Mortgages: still owed when the deal ends'),
  stages: Type.Optional(Type.Array(Stage, { description: 'Mortgages: each rate in turn' })),
  aprc: Type.Optional(Type.String({ description: 'Mortgages: for this amount and term' })),
  yearlyCost: pounds('Investments rank by this'),
  totalCost: pounds('Insurance ranks by this: premiums and fees over the term'),
});
export type Illustration = Static<typeof Illustration>;

export const RepresentativeExample = Type.Object({
  amount: Amount,
  termMonths: Type.Integer(),
  apr: Rate,
  monthlyPayment: Amount,
  totalRepayable: Amount,
  text: Type.String({ description: 'The full example, to show wherever the rate shows' }),
});
export type RepresentativeExample = Static<typeof RepresentativeExample>;

const Criterion = Type.Object({
  criterion: oneOf(['amount', 'term', 'age', 'income', 'homeowner', 'ltv', 'isa_allowance']),
  outcome: oneOf(['met', 'missed', 'unknown']),
  text: Type.String({ description: 'The criterion itself: "Income of £20,000 a year or more"' }),
});
export type Criterion = Static<typeof Criterion>;

const Wording = <const Kind extends string>(kinds: readonly Kind[]) =>
  Type.Object({ kind: oneOf(kinds), text: Type.String() });

export const MarketOffer = Type.Object({
  id: Id,
  title: Type.String(),
  category: oneOf(OFFER_CATEGORIES),
  kind: OfferKind,
  region: Type.Literal('GB'),
  summary: Type.String(),
  availability: oneOf(['open', 'paused', 'ended']),
  url: nullable(Type.String({ description: 'Null unless open. The app opens it through /open' })),
  destination: Type.String({ description: 'The host that the link leads to' }),
  partner: Type.Object({
    name: Type.String(),
    legalName: Type.String(),
    firmReference: Type.String(),
    fictional: Type.Boolean(),
    sharesLicenceWith: Type.Array(Type.String()),
  }),
  commission: nullable(Type.String({ ...Amount, description: 'Null when Florin is not paid' })),
  termsCheckedOn: Day,
  endsOn: nullable(Day),
  ...PublicTerms.properties,
  grossRate: Type.Optional(Type.String({ description: 'Savings: derived from the AER' })),
  tiers: Type.Array(Type.Object({ from: Amount, rate: Rate })),
  protection: nullable(Type.String({ description: 'The FSCS cover, in words' })),
  representativeExample: nullable(RepresentativeExample),
  illustration: nullable(Illustration),
  pricedFor: nullable(Type.Object({ amount: Amount, termMonths: Type.Optional(TermMonths) })),
  againstHoldings: Type.Array(HoldingComparison, { description: 'The nearest in amount first' }),
  criteria: Type.Object({
    /** `unknown` until the customer has typed what every criterion needs. */
    outcome: oneOf(['met', 'missed', 'unknown']),
    checks: Type.Array(Criterion),
  }),
  warnings: Type.Array(
    Wording(['home_at_risk', 'capital_at_risk', 'above_fscs_limit', 'unprotected']),
  ),
  saved: Type.Boolean(),
});
export type MarketOffer = Static<typeof MarketOffer>;

/** What any screen that shows these offers must say. */
export const MarketNotices = Type.Array(
  Wording(['not_whole_market', 'illustration', 'credit_broker', 'tax', 'plan']),
);
export type MarketNotice = Static<typeof MarketNotices>[number];

export const OfferList = Type.Object({
  ...Page(MarketOffer).properties,
  total: Type.Integer(),
  outOfRange: Type.Integer({ description: 'Left out for not taking this amount or term' }),
  dealLengths: Type.Array(Type.Integer(), {
    description: 'Mortgages: each value of dealMonths that would find an offer',
  }),
  kinds: Type.Array(OfferKind, {
    description: 'Each kind that has an open offer in the category, whatever the other filters',
  }),
  largerLoan: nullable(
    Type.Object(
      { ...LargerLoan.properties, title: Type.String() },
      { description: 'Loans: a larger one that costs less than any for this amount' },
    ),
  ),
  notices: MarketNotices,
  asOf: Instant,
});
export type OfferList = Static<typeof OfferList>;

export const OfferDetail = Type.Object({
  ...MarketOffer.properties,
  chart: Type.Array(Type.Object({ month: Type.Integer(), value: Amount }), {
    description: 'Savings: the balance. Credit: what is still owed. Others: the cost so far',
  }),
  notices: MarketNotices,
});
export type OfferDetail = Static<typeof OfferDetail>;

export const OpenedOffer = Type.Object({ offer: MarketOffer, openedAt: Instant });
export type OpenedOffer = Static<typeof OpenedOffer>;

export const REPORT_REASONS = ['wrong_terms', 'broken_link', 'misleading', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export type PageRequest = Pick<OfferQuery, 'limit' | 'cursor'>;

const SomeOffers = Type.Object({ ...Page(MarketOffer).properties, notices: MarketNotices });
const ofOneOffer = { access: 'uk', params: ById } as const;

export const marketplaceApi = {
  list: endpoint({
    method: 'GET',
    path: '/market-offers',
    access: 'uk',
    summary: 'Open offers, ranked in pounds for an amount and a term',
    query: OfferQuery,
    response: OfferList,
  }),
  get: endpoint({
    ...ofOneOffer,
    method: 'GET',
    path: '/market-offers/:id',
    summary: 'One offer with its chart, even once paused or ended. Counts as a view',
    query: Circumstances,
    response: OfferDetail,
  }),
  compare: endpoint({
    method: 'GET',
    path: '/market-offers/comparison',
    access: 'uk',
    summary: 'Up to three offers for the same amount and term, in the order asked for',
    query: Type.Object({
      ids: Type.String({ maxLength: 200, description: 'Offer ids, separated by commas' }),
      ...Circumstances.properties,
    }),
    response: SomeOffers,
  }),
  saved: endpoint({
    method: 'GET',
    path: '/market-offers/saved',
    access: 'uk',
    summary: 'All your saved offers, the latest first',
    response: SomeOffers,
  }),
  save: endpoint({
    ...ofOneOffer,
    method: 'PUT',
    path: '/market-offers/:id/saved',
    summary: 'Save an offer with an amount and a term, to be told when it changes or closes',
    query: Type.Pick(Circumstances, ['amount', 'termMonths']),
  }),
  unsave: endpoint({
    ...ofOneOffer,
    method: 'DELETE',
    path: '/market-offers/:id/saved',
    summary: 'Stop saving an offer',
  }),
  open: endpoint({
    ...ofOneOffer,
    method: 'POST',
    path: '/market-offers/:id/open',
    summary: 'The link to the partner’s page, with a random reference. wrong_state unless open',
    response: Type.Object({ url: Type.String(), reference: Type.String() }),
  }),
  opened: endpoint({
    method: 'GET',
    path: '/market-offers/opened',
    access: 'uk',
    summary: 'The offers that you have opened, each once, the latest first',
    query: PageQuery({}),
    response: Type.Object({ ...Page(OpenedOffer).properties, notices: MarketNotices }),
  }),
  report: endpoint({
    ...ofOneOffer,
    method: 'POST',
    path: '/market-offers/:id/reports',
    summary: 'Tell the operator that something is wrong with an offer',
    body: Type.Object({
      reason: oneOf(REPORT_REASONS),
      note: Type.Optional(Type.String({ maxLength: MAX_REPORT_LENGTH })),
    }),
  }),
  landingPage: endpoint({
    method: 'GET',
    path: '/sandbox/partner-pages/:id',
    access: 'public',
    summary: 'The page of a fictional partner’s offer',
    params: ById,
    produces: ['text/html'],
  }),
};
