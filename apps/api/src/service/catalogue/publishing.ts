import {
  CATEGORY_FIELDS,
  OFFER_CATEGORIES,
  OFFER_FIELDS,
  OFFER_KINDS,
  TIER_FIELDS,
  listCategoryFields,
  type FieldProblem,
  type OfferCategory,
  type OfferField,
  type OfferFields,
  type OfferKind,
} from '@florin/contract';
import { checkLink } from './domains';
import { checkExample } from './example-check';
import { parsePence, parsePercent } from './figures';
import { checkRates } from './rate-check';
import { listChoices } from './sheet/cells';
import { BANNED_REASON, checkWording } from './wording-check';

const EXAMPLE = [
  'apr',
  'exampleAmount',
  'exampleMonths',
  'exampleMonthly',
  'exampleTotal',
] as const;
const CREDIT = [...EXAMPLE, 'minAmount', 'maxAmount', 'minMonths', 'maxMonths'] as const;

const ALWAYS_REQUIRED: OfferField[] = ['kind', 'summary', 'url', 'termsCheckedOn'];

const REQUIRED: Record<OfferCategory, readonly OfferField[]> = {
  savings: ['aer', 'interestPaid', 'protection'],
  loan: CREDIT,
  mortgage: [...CREDIT, 'initialRate', 'fixedMonths', 'laterRate', 'maxLtv'],
  investment: ['platformFee', 'fundFee', 'protection'],
  insurance: ['monthlyPremium', 'maxAmount', 'protection'],
};

/**
 * Fields that the listed kinds of savings account need. On any other kind they would misprice it.
 */
const SAVINGS_KIND_FIELDS: [OfferField, OfferKind[]][] = [
  ['noticeDays', ['notice']],
  ['fixedMonths', ['fixed', 'regular']],
  ['maxMonthlyDeposit', ['regular']],
];

const PAIRS: (readonly [OfferField, OfferField])[] = [
  ['bonusRate', 'bonusMonths'],
  ['secondRate', 'secondMonths'],
  ...TIER_FIELDS,
];

const RANGES = [
  ['minAmount', 'maxAmount', 'the largest amount'],
  ['minMonths', 'maxMonths', 'the longest term'],
  ['minAge', 'maxAge', 'the oldest age'],
  ['bonusRate', 'aer', 'the AER'],
] as const;

const REQUIRED_WARNING: Partial<Record<OfferCategory, NonNullable<OfferFields['warning']>>> = {
  mortgage: 'home_at_risk',
  investment: 'capital_at_risk',
};

/** The FCA counts credit from this APR up as high-cost short-term credit. */
const PAYDAY_APR = 100;

const OTHER_CATEGORY_FIELDS = new Map(
  OFFER_CATEGORIES.map(category => [
    category,
    OFFER_FIELDS.filter(field => !listCategoryFields(category).includes(field)),
  ]),
);

const problem = (field: OfferField, message: string): FieldProblem[] => [{ field, message }];

/** The checks that even a draft must pass. Another category's field would be silently ignored. */
export function checkDraft(fields: OfferFields): FieldProblem[] {
  const { category, kind } = fields;
  const kinds: readonly OfferKind[] = OFFER_KINDS[category];
  const foreign = OTHER_CATEGORY_FIELDS.get(category) ?? [];
  return [
    ...(kind && !kinds.includes(kind)
      ? problem('kind', `For ${category} offers, use one of: ${listChoices(kinds)}.`)
      : []),
    ...checkRates(fields),
    ...foreign
      .filter(field => fields[field] !== undefined)
      .flatMap(field =>
        problem(field, `This does not apply to ${category} offers. Leave it empty.`),
      ),
  ];
}

interface Options {
  /** Undefined when the offer's partner is unknown, so that its link cannot be checked. */
  domains: readonly string[] | undefined;
  today: string;
  /** Fields whose cells could not be read. */
  unread?: readonly OfferField[];
}

/** Every reason why customers may not be shown this offer. */
export function checkPublishable(
  fields: OfferFields,
  { domains, today, unread = [] }: Options,
): FieldProblem[] {
  const inDraft = checkDraft(fields);
  // A figure that is already known to be wrong is not also compared with the others.
  const faulty = new Set([...unread, ...inDraft.map(({ field }) => field)]);
  const inFigures = [...checkRequiredFields(fields), ...checkPaydayRates(fields)].filter(
    ({ field }) => !faulty.has(field),
  );
  for (const { field } of inFigures) faulty.add(field);
  const { price, tiers } = CATEGORY_FIELDS[fields.category];
  const canCheckExample = ![...price, ...tiers, ...CREDIT].some(field => faulty.has(field));
  return [
    ...inDraft,
    ...(domains ? checkLink(fields.url, domains) : []),
    ...checkWording(fields),
    ...checkTermsDate(fields, today),
    ...checkLastDay(fields, today),
    ...checkWarning(fields),
    ...inFigures,
    ...(canCheckExample ? checkExample(fields) : []),
  ];
}

const checkPaydayRates = (fields: OfferFields) =>
  (['apr', ...TIER_FIELDS.map(([, rate]) => rate)] as const)
    .filter(field => parsePercent(fields[field]) >= PAYDAY_APR)
    .flatMap(field => problem(field, `${BANNED_REASON}, nor any rate of ${PAYDAY_APR}% or more.`));

const checkTermsDate = ({ termsCheckedOn }: OfferFields, today: string) =>
  termsCheckedOn && termsCheckedOn > today
    ? problem(
        'termsCheckedOn',
        `${termsCheckedOn} is in the future. Dates are read with the day first.`,
      )
    : [];

function checkLastDay({ startsOn, endsOn, status }: OfferFields, today: string) {
  if (!endsOn) return [];
  if (startsOn && endsOn < startsOn) return problem('endsOn', 'The offer ends before it starts.');
  return status === 'published' && endsOn < today
    ? problem('endsOn', `${endsOn} has passed. Give a later date, or none.`)
    : [];
}

function checkWarning({ category, warning }: OfferFields) {
  const required = REQUIRED_WARNING[category];
  return required && warning !== required
    ? problem(
        'warning',
        `Every ${category} offer must carry the warning “${listChoices([required])}”.`,
      )
    : [];
}

function checkRequiredFields(fields: OfferFields): FieldProblem[] {
  const has = (field: OfferField) => fields[field] !== undefined;
  const savingsFacts = fields.category === 'savings' && fields.kind ? SAVINGS_KIND_FIELDS : [];
  const ofThisKind = (kinds: OfferKind[]) => kinds.some(kind => kind === fields.kind);
  const required = [
    ...ALWAYS_REQUIRED,
    ...REQUIRED[fields.category],
    ...savingsFacts.filter(([, kinds]) => ofThisKind(kinds)).map(([field]) => field),
    ...PAIRS.filter(pair => pair.some(has)).flat(),
    ...(has('rateAboveCap') ? (['balanceCap'] as const) : []),
  ];
  return [
    ...required
      .filter(field => !has(field))
      .flatMap(field => problem(field, 'This is needed before the offer can be published.')),
    ...savingsFacts
      .filter(([field, kinds]) => has(field) && !ofThisKind(kinds))
      .flatMap(([field, kinds]) => problem(field, `This is for ${kinds.join(' or ')} accounts.`)),
    ...RANGES.filter(([low, high]) => Number(fields[low]) > Number(fields[high])).flatMap(
      ([low, high, name]) =>
        problem(low, `This cannot be more than ${name}, which is ${fields[high]}.`),
    ),
    ...checkTiers(fields),
  ];
}

function checkTiers(fields: OfferFields) {
  const starts = TIER_FIELDS.map(([from]) => from).filter(from => fields[from] !== undefined);
  return starts.flatMap((from, index) => {
    const before = starts[index - 1];
    return before && parsePence(fields[from]) <= parsePence(fields[before])
      ? problem(from, 'Each tier must start above the one before it.')
      : [];
  });
}
