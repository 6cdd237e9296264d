import {
  MAX_SAVING_MONTHS,
  type Criterion,
  type MarketOffer,
  type OfferFields,
} from '@florin/contract';
import { roundPounds, type Pence, type Percent } from '@florin/offers';
import { penceIfGiven, percentOf } from './figures';

const DAYS_A_MONTH = 365 / 12;

/** What Florin knows of a customer, and what they typed. */
export interface Applicant {
  age?: number;
  amount?: Pence;
  months?: number;
  income?: Pence;
  propertyValue?: Pence;
  homeowner?: boolean;
}

interface Range {
  least: number | undefined;
  most: number | undefined;
}

export interface Limits {
  amount: Range;
  term: Range;
  age: Range;
  minIncome: Pence | undefined;
  maxLtv: Percent | undefined;
  homeownersOnly: boolean;
}

export const limitsOf = (fields: OfferFields): Limits => ({
  amount: { least: penceIfGiven(fields.minAmount), most: penceIfGiven(fields.maxAmount) },
  term:
    fields.category === 'savings'
      ? { least: monthsLockedAway(fields), most: MAX_SAVING_MONTHS }
      : { least: fields.minMonths, most: fields.maxMonths },
  age: { least: fields.minAge, most: fields.maxAge },
  minIncome: penceIfGiven(fields.minIncome),
  maxLtv: fields.maxLtv === undefined ? undefined : percentOf(fields.maxLtv),
  homeownersOnly: fields.homeownersOnly ?? false,
});

const monthsLockedAway = ({ kind, fixedMonths, noticeDays }: OfferFields) =>
  kind === 'fixed' ? fixedMonths : noticeDays && Math.ceil(noticeDays / DAYS_A_MONTH);

/** Undefined when the customer has not said. */
const within = (value: number | undefined, { least = 0, most = Infinity }: Range) =>
  value === undefined ? undefined : least <= value && value <= most;

function rangeText({ least, most }: Range, write: (value: number) => string, unit = '') {
  if (least && most) return `${write(least)} to ${write(most)}${unit}`;
  if (least) return `${write(least)}${unit} or more`;
  return most && `up to ${write(most)}${unit}`;
}

const labelled = (label: string, text: string | 0 | undefined) => text && `${label} ${text}`;

interface Rule {
  criterion: Criterion['criterion'];
  /** True for an offer that has no such criterion. */
  test(limits: Limits, applicant: Applicant): boolean | undefined;
  /** Nothing for an offer that has no such criterion. */
  text(limits: Limits): string | 0 | false | undefined;
}

const RULES: Rule[] = [
  {
    criterion: 'amount',
    test: (limits, { amount }) => within(amount, limits.amount),
    text: limits => labelled('An amount of', rangeText(limits.amount, roundPounds)),
  },
  {
    criterion: 'term',
    test: (limits, { months }) => within(months, limits.term),
    text: limits => labelled('A term of', rangeText(limits.term, String, ' months')),
  },
  {
    criterion: 'age',
    test: (limits, { age }) => within(age, limits.age),
    text: limits => labelled('Aged', rangeText(limits.age, String)),
  },
  {
    criterion: 'income',
    test: ({ minIncome }, { income }) =>
      !minIncome || (income === undefined ? undefined : income >= minIncome),
    text: ({ minIncome }) => minIncome && `Income of ${roundPounds(minIncome)} a year or more`,
  },
  {
    criterion: 'homeowner',
    test: ({ homeownersOnly }, { homeowner }) => !homeownersOnly || homeowner,
    text: ({ homeownersOnly }) => homeownersOnly && 'You own your home',
  },
  {
    criterion: 'ltv',
    test: ({ maxLtv }, { amount, propertyValue }) =>
      !maxLtv || (amount && propertyValue ? amount * 100 <= propertyValue * maxLtv : undefined),
    text: ({ maxLtv }) => maxLtv && `Borrowing up to ${maxLtv}% of the property’s value`,
  },
];

/** An offer that does not take the amount or the term has no price for them. */
export const takesAmountAndTerm = (limits: Limits, { amount, months }: Applicant) =>
  within(amount, limits.amount) !== false && within(months, limits.term) !== false;

export const missesNothing = (limits: Limits, applicant: Applicant) =>
  RULES.every(rule => rule.test(limits, applicant) !== false);

export function checkCriteria(limits: Limits, applicant: Applicant): MarketOffer['criteria'] {
  const checks = RULES.flatMap(({ criterion, test, text }): Criterion[] => {
    const [words, met] = [text(limits), test(limits, applicant)];
    const outcome = met === undefined ? 'unknown' : met ? 'met' : 'missed';
    return words ? [{ criterion, outcome, text: words }] : [];
  });
  const worst = (['missed', 'unknown'] as const).find(outcome =>
    checks.some(check => check.outcome === outcome),
  );
  return { outcome: worst ?? 'met', checks };
}
