import {
  OFFER_CATEGORIES,
  OFFER_FIELDS,
  OFFER_KINDS,
  TIER_FIELDS,
  fieldsOfCategory,
  type FieldProblem,
  type OfferCategory,
  type OfferField,
  type OfferFields,
  type OfferKind,
} from '@florin/contract';
import { exampleProblems } from './example-check';
import { penceOf, percentOf } from './figures';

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

/** Facts that these kinds of savings account need, and that would misprice any other kind. */
const SAVINGS_FACTS: [OfferField, OfferKind[]][] = [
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
  ['minAmount', 'maxAmount'],
  ['minMonths', 'maxMonths'],
  ['minAge', 'maxAge'],
  ['bonusRate', 'aer'],
] as const;

const REQUIRED_WARNING: Partial<Record<OfferCategory, OfferFields['warning']>> = {
  mortgage: 'home_at_risk',
  investment: 'capital_at_risk',
};

const BANNED = /\b(pay-?day|crypto\w*|bitcoin|ethereum|peer.to.peer|p2p|innovative finance)\b/i;
/** The FCA counts credit from this APR up as high-cost short-term credit. */
const PAYDAY_APR = 100;

const FOREIGN_FIELDS = new Map(
  OFFER_CATEGORIES.map(category => [
    category,
    OFFER_FIELDS.filter(field => !fieldsOfCategory(category).includes(field)),
  ]),
);

const problem = (field: OfferField, message: string): FieldProblem[] => [{ field, message }];

/** What even a draft may not hold: facts of another category, which would be silently ignored. */
export function shapeProblems(fields: OfferFields): FieldProblem[] {
  const { category, kind } = fields;
  const kinds: readonly OfferKind[] = OFFER_KINDS[category];
  const foreign = FOREIGN_FIELDS.get(category) ?? [];
  return [
    ...(kind && !kinds.includes(kind)
      ? problem('kind', `For ${category} offers, use one of: ${kinds.join(', ')}.`)
      : []),
    ...foreign
      .filter(field => fields[field] !== undefined)
      .flatMap(field =>
        problem(field, `This does not apply to ${category} offers. Leave it empty.`),
      ),
  ];
}

/** Every reason why customers may not be shown this offer. */
export function publishingProblems(
  fields: OfferFields,
  { domains, today }: { domains: readonly string[]; today: string },
): FieldProblem[] {
  const gaps = factProblems(fields);
  return [
    ...linkProblems(fields.url, domains),
    ...bannedProducts(fields),
    ...dateProblems(fields, today),
    ...warningProblems(fields),
    // The example can only be worked from terms that are all there.
    ...(gaps.length > 0 ? gaps : exampleProblems(fields)),
  ];
}

export function linkProblems(url: string | undefined, domains: readonly string[]) {
  if (url === undefined) return [];
  const link = URL.canParse(url) ? new URL(url) : undefined;
  if (link?.protocol !== 'https:') return problem('url', 'The link must start with https://.');
  const onDomain = domains.some(domain => `.${link.hostname}`.endsWith(`.${domain}`));
  if (onDomain && !link.username && !link.password && !link.port) return [];
  return problem('url', `The link must be on the partner’s domain: ${domains.join(' or ')}.`);
}

function bannedProducts(fields: OfferFields) {
  const reason = 'Florin lists no payday, crypto or peer-to-peer offers';
  const inWords = (['title', 'summary'] as const).flatMap(field => {
    const word = BANNED.exec(fields[field] ?? '')?.[0];
    return word ? problem(field, `${reason}, and this mentions “${word}”.`) : [];
  });
  const inRates = (['apr', ...TIER_FIELDS.map(([, rate]) => rate)] as const)
    .filter(field => percentOf(fields[field]) >= PAYDAY_APR)
    .flatMap(field => problem(field, `${reason}, nor any rate of ${PAYDAY_APR}% or more.`));
  return [...inWords, ...inRates];
}

function dateProblems({ startsOn, endsOn, termsCheckedOn, status }: OfferFields, today: string) {
  if (termsCheckedOn && termsCheckedOn > today) {
    return problem(
      'termsCheckedOn',
      `${termsCheckedOn} is in the future. Dates are read with the day first.`,
    );
  }
  if (!endsOn) return [];
  if (startsOn && endsOn < startsOn) return problem('endsOn', 'The offer ends before it starts.');
  return status === 'published' && endsOn < today
    ? problem('endsOn', `${endsOn} has passed. Give a later date, or none.`)
    : [];
}

function warningProblems({ category, warning }: OfferFields) {
  const required = REQUIRED_WARNING[category];
  return warning === required
    ? []
    : problem('warning', `Every ${category} offer must carry the warning ${required}.`);
}

function factProblems(fields: OfferFields): FieldProblem[] {
  const has = (field: OfferField) => fields[field] !== undefined;
  const savingsFacts = fields.category === 'savings' && fields.kind ? SAVINGS_FACTS : [];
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
      ([low, high]) => problem(low, `This cannot be more than ${high}, which is ${fields[high]}.`),
    ),
    ...tierProblems(fields),
  ];
}

function tierProblems(fields: OfferFields) {
  const starts = TIER_FIELDS.map(([from]) => from).filter(from => fields[from] !== undefined);
  return starts.flatMap((from, index) => {
    const before = starts[index - 1];
    return before && penceOf(fields[from]) <= penceOf(fields[before])
      ? problem(from, 'Each tier must start above the one before it.')
      : [];
  });
}
