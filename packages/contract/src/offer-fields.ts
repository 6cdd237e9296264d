import { Type, type Static, type TSchema } from '@sinclair/typebox';
import { Amount, Day, oneOf } from './shapes';

export const OFFER_CATEGORIES = ['savings', 'loan', 'mortgage', 'investment', 'insurance'] as const;
export type OfferCategory = (typeof OFFER_CATEGORIES)[number];

export const OFFER_KINDS = {
  savings: ['easy_access', 'notice', 'fixed', 'regular'],
  loan: ['personal', 'car', 'home_improvement'],
  mortgage: ['fixed', 'tracker'],
  investment: ['isa', 'general', 'pension'],
  insurance: ['home', 'travel', 'life', 'pet'],
} as const satisfies Record<OfferCategory, readonly string[]>;
export type OfferKind = (typeof OFFER_KINDS)[OfferCategory][number];
export const OfferKind = oneOf([...new Set<OfferKind>(Object.values(OFFER_KINDS).flat())]);

export const OFFER_STATUSES = ['draft', 'published', 'paused', 'ended'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export const MAX_OFFER_MONTHS = 480;
export const MAX_SAVING_MONTHS = 120;
/** Keeps every calculation within the integers that a double holds exactly. */
export const MAX_OFFER_PENCE = 100_000_000_00;

const rate = (description: string) => Type.Optional(Type.String({ title: 'Rate', description }));
const pounds = (description: string) => Type.Optional(Type.String({ ...Amount, description }));
const whole = (maximum: number, description: string) =>
  Type.Optional(Type.Integer({ minimum: 1, maximum, description }));
const months = (description: string) => whole(MAX_OFFER_MONTHS, description);

/** What a customer may see of an offer's terms. One that does not apply is left out. */
export const PublicTerms = Type.Object({
  apr: rate('A loan’s representative APR or a mortgage’s APRC, in per cent: "6.9"'),
  aer: rate('The headline AER, with any bonus'),
  interestPaid: Type.Optional(oneOf(['monthly', 'yearly'])),
  isa: Type.Optional(Type.Boolean({ description: 'Savings: a cash ISA, free of tax' })),
  bonusRate: rate('The part of the AER that ends after bonusMonths'),
  bonusMonths: months('How long the bonus lasts'),
  balanceCap: pounds('Money above this earns rateAboveCap'),
  rateAboveCap: rate('0 unless given'),
  noticeDays: whole(365, 'Notice needed to withdraw'),
  maxMonthlyDeposit: pounds('The most that a regular saver takes each month'),
  initialRate: rate('A mortgage’s nominal rate for fixedMonths'),
  fixedMonths: months('The length of a fixed or regular saver, or of a mortgage’s first rate'),
  secondRate: rate('A mortgage’s middle rate, if it has three'),
  secondMonths: months('How long the middle rate lasts'),
  laterRate: rate('The rate once the fixed months are over'),
  cashback: pounds('What a mortgage lender pays the borrower at the start'),
  earlyRepaymentCharge: rate('The most charged for repaying during fixedMonths. 0 for none'),
  platformFee: rate('Per cent of the investment, each year'),
  platformFeeCap: pounds('The most that the platform fee comes to in a year'),
  fundFee: rate('Per cent of the investment, each year'),
  monthlyPremium: pounds('The flat part of the premium'),
  premiumPerThousand: pounds('Added to the monthly premium for each 1,000 of cover'),
  excess: pounds('What the customer pays towards a claim'),
  upfrontFee: pounds('Paid once, at the start'),
  monthlyFee: pounds('Paid each month'),
  minAmount: pounds('The least that can be saved, borrowed, invested or covered'),
  maxAmount: pounds('The most that can be saved, borrowed, invested or covered'),
  minMonths: months('The shortest term'),
  maxMonths: months('The longest term'),
  minAge: whole(120, 'In years'),
  maxAge: whole(120, 'In years'),
  minIncome: pounds('A year, before tax'),
  maxLtv: rate('The highest loan-to-value'),
  homeownersOnly: Type.Optional(Type.Boolean()),
});

const tierFrom = pounds('The amount from which this tier’s rate applies to the whole');
const tierRate = rate('The AER or APR of this tier');

/** An offer as the operator keeps it: flat, so that each field is one column of a sheet. */
export const OfferFields = Type.Object({
  code: Type.String({ maxLength: 60, description: 'The operator’s own key for the offer' }),
  partner: Type.String({ maxLength: 120, description: 'The partner’s brand name' }),
  title: Type.String({ maxLength: 120 }),
  category: oneOf(OFFER_CATEGORIES),
  kind: Type.Optional(OfferKind),
  status: oneOf(OFFER_STATUSES),
  summary: Type.Optional(Type.String({ maxLength: 400 })),
  url: Type.Optional(Type.String({ maxLength: 500 })),
  startsOn: Type.Optional(Day),
  endsOn: Type.Optional(Day),
  termsCheckedOn: Type.Optional(Day),
  commission: pounds('What Florin earns for each customer who takes the offer'),
  protection: Type.Optional(oneOf(['fscs', 'unprotected'])),
  warning: Type.Optional(oneOf(['home_at_risk', 'capital_at_risk'])),
  ...PublicTerms.properties,
  tier1From: tierFrom,
  tier1Rate: tierRate,
  tier2From: tierFrom,
  tier2Rate: tierRate,
  tier3From: tierFrom,
  tier3Rate: tierRate,
  tier4From: tierFrom,
  tier4Rate: tierRate,
  exampleAmount: pounds('The representative example’s amount of credit'),
  exampleMonths: months('The representative example’s term'),
  exampleMonthly: pounds('The representative example’s first monthly payment'),
  exampleTotal: pounds('The representative example’s total amount payable'),
});
export type OfferFields = Static<typeof OfferFields>;
export type OfferField = keyof OfferFields;

export const OFFER_FIELDS = Object.keys(OfferFields.properties) as OfferField[];

export const getFieldSchema = (field: OfferField): TSchema => OfferFields.properties[field];

/** A field's type, which decides how it is entered, parsed and shown. */
export function getFieldType(field: OfferField) {
  const schema = getFieldSchema(field);
  if (schema.enum) return 'choice';
  if (schema.title === 'Amount') return 'pounds';
  if (schema.title === 'Rate') return 'rate';
  if (schema.type === 'integer') return 'whole';
  if (schema.type === 'boolean') return 'yesOrNo';
  return schema.format === 'date' ? 'day' : 'text';
}

/** A field's value as a cell of a sheet holds it. */
export const formatCell = (value: OfferFields[OfferField]) =>
  value === undefined ? null : value === true ? 'yes' : String(value);

/** The fields that every offer has, whatever its category. */
export const LISTING_FIELDS = [
  'code',
  'partner',
  'title',
  'category',
  'kind',
  'status',
  'summary',
  'url',
  'startsOn',
  'endsOn',
  'termsCheckedOn',
  'commission',
] as const satisfies OfferField[];

export const TIER_FIELDS = [
  ['tier1From', 'tier1Rate'],
  ['tier2From', 'tier2Rate'],
  ['tier3From', 'tier3Rate'],
  ['tier4From', 'tier4Rate'],
] as const;

const LIMITS = ['minAmount', 'maxAmount', 'minAge', 'maxAge'] as const;
const CREDIT_LIMITS = [...LIMITS, 'minMonths', 'maxMonths', 'minIncome'] as const;
const EXAMPLE = ['exampleAmount', 'exampleMonths', 'exampleMonthly', 'exampleTotal'] as const;

export type FieldGroup = 'price' | 'tiers' | 'criteria' | 'disclosure';

/** The further fields that each category takes. */
export const CATEGORY_FIELDS: Record<OfferCategory, Record<FieldGroup, readonly OfferField[]>> = {
  savings: {
    price: [
      'aer',
      'interestPaid',
      'isa',
      'bonusRate',
      'bonusMonths',
      'balanceCap',
      'rateAboveCap',
      'noticeDays',
      'maxMonthlyDeposit',
      'fixedMonths',
      'laterRate',
      'monthlyFee',
    ],
    tiers: TIER_FIELDS.flat(),
    criteria: LIMITS,
    disclosure: ['protection'],
  },
  loan: {
    price: ['apr'],
    tiers: TIER_FIELDS.flat(),
    criteria: [...CREDIT_LIMITS, 'homeownersOnly'],
    disclosure: EXAMPLE,
  },
  mortgage: {
    price: [
      'initialRate',
      'fixedMonths',
      'secondRate',
      'secondMonths',
      'laterRate',
      'upfrontFee',
      'cashback',
      'earlyRepaymentCharge',
      'apr',
    ],
    tiers: [],
    criteria: [...CREDIT_LIMITS, 'maxLtv'],
    disclosure: ['warning', ...EXAMPLE],
  },
  investment: {
    price: ['platformFee', 'platformFeeCap', 'fundFee', 'monthlyFee'],
    tiers: [],
    criteria: LIMITS,
    disclosure: ['warning', 'protection'],
  },
  insurance: {
    price: ['monthlyPremium', 'premiumPerThousand', 'excess', 'upfrontFee'],
    tiers: [],
    criteria: [...LIMITS, 'homeownersOnly'],
    disclosure: ['protection'],
  },
};

/** Every field that an offer of this category may fill. */
export const listCategoryFields = (category: OfferCategory): OfferField[] => [
  ...LISTING_FIELDS,
  ...Object.values(CATEGORY_FIELDS[category]).flat(),
];
