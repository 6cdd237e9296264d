import type { Criterion, MarketOffer } from '@florin/contract';
import { roundPounds, type Pence, type TaxSchedule } from '@florin/offers';
import { fitsIsaAllowance, isWithin, type Limits, type Range } from '#service/catalogue/limits';

/** What Florin knows of a customer, and what they typed. */
export interface Applicant {
  age?: number;
  amount?: Pence;
  months?: number;
  income?: Pence;
  propertyValue?: Pence;
  homeowner?: boolean;
  tax?: TaxSchedule;
  /** What the customer can still pay into cash ISAs this tax year. */
  isaAllowance?: Pence;
}

function formatRange({ least, most }: Range, write: (value: number) => string, unit = '') {
  if (least && most) return `${write(least)} to ${write(most)}${unit}`;
  if (least) return `${write(least)}${unit} or more`;
  return most && `up to ${write(most)}${unit}`;
}

const labelled = (label: string, text: string | 0 | undefined) => text && `${label} ${text}`;

interface Rule {
  criterion: Criterion['criterion'];
  /**
   * Whether the customer meets it: true if the offer does not ask, undefined if they have not said.
   */
  test(limits: Limits, applicant: Applicant): boolean | undefined;
  /** The criterion in words, or a falsy value if the offer does not have it. */
  text(limits: Limits, applicant: Applicant): string | 0 | false | undefined;
}

const RULES: Rule[] = [
  {
    criterion: 'amount',
    test: (limits, { amount }) => isWithin(amount, limits.amount),
    text: limits => labelled('An amount of', formatRange(limits.amount, roundPounds)),
  },
  {
    criterion: 'isa_allowance',
    test: fitsIsaAllowance,
    text: ({ isCashIsa }, { isaAllowance = 0 }) =>
      isCashIsa && `Within your ${roundPounds(isaAllowance)} of cash ISA allowance`,
  },
  {
    criterion: 'term',
    test: (limits, { months }) => isWithin(months, limits.term),
    text: limits => labelled('A term of', formatRange(limits.term, String, ' months')),
  },
  {
    criterion: 'age',
    test: (limits, { age }) => isWithin(age, limits.age),
    text: limits => labelled('Aged', formatRange(limits.age, String)),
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

export const failsNoCriterion = (limits: Limits, applicant: Applicant) =>
  RULES.every(rule => rule.test(limits, applicant) !== false);

export function checkCriteria(limits: Limits, applicant: Applicant): MarketOffer['criteria'] {
  const checks = RULES.flatMap(({ criterion, test, text }): Criterion[] => {
    const [words, met] = [text(limits, applicant), test(limits, applicant)];
    const outcome = met === undefined ? 'unknown' : met ? 'met' : 'missed';
    return words ? [{ criterion, outcome, text: words }] : [];
  });
  const worst = (['missed', 'unknown'] as const).find(outcome =>
    checks.some(check => check.outcome === outcome),
  );
  return { outcome: worst ?? 'met', checks };
}
