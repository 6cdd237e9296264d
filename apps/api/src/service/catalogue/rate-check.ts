import {
  TIER_FIELDS,
  type FieldProblem,
  type OfferCategory,
  type OfferField,
  type OfferFields,
} from '@florin/contract';
import { roundRate, type Percent } from '@florin/offers';
import { parsePercent } from './figures';

interface Plausible {
  least: Percent;
  typical: Percent;
  most: Percent;
  /** Rates below `least` that firms really quote. */
  also: Percent[];
}

const SAVINGS_RATE: Plausible = { least: 0.1, typical: 4, most: 15, also: [0] };
const LEFTOVER_RATE: Plausible = { ...SAVINGS_RATE, typical: 2, also: [0, 0.01, 0.05] };
// A loan's upper limit is the ban on payday loans.
const LOAN_RATE: Plausible = { least: 0.5, typical: 10, most: Infinity, also: [0] };
const MORTGAGE_RATE: Plausible = { least: 0.25, typical: 5, most: 20, also: [0] };
const FEE: Plausible = { least: 0.01, typical: 0.3, most: 5, also: [0] };

const forTiers = (range: Plausible) =>
  Object.fromEntries(TIER_FIELDS.map(([, rate]) => [rate, range]));

const PLAUSIBLE: Record<OfferCategory, Partial<Record<OfferField, Plausible>>> = {
  savings: {
    aer: SAVINGS_RATE,
    bonusRate: LEFTOVER_RATE,
    rateAboveCap: LEFTOVER_RATE,
    laterRate: LEFTOVER_RATE,
    ...forTiers(SAVINGS_RATE),
  },
  loan: { apr: LOAN_RATE, ...forTiers(LOAN_RATE) },
  mortgage: {
    apr: { ...MORTGAGE_RATE, most: 30 },
    initialRate: MORTGAGE_RATE,
    secondRate: MORTGAGE_RATE,
    laterRate: MORTGAGE_RATE,
    earlyRepaymentCharge: { least: 0.1, typical: 3, most: 15, also: [0] },
    maxLtv: { least: 10, typical: 75, most: 100, also: [] },
  },
  investment: { platformFee: FEE, fundFee: FEE },
  insurance: {},
};

/** A spreadsheet turns 4.6% into 0.046, and a missed decimal point turns 4.60 into 460. */
const SLIPS = [100, 10, 0.1, 0.01, 0.001];

/** What is wrong with a rate that no real offer would have, naming what was probably meant. */
export function describeImplausibleRate(category: OfferCategory, field: OfferField, rate: Percent) {
  const range = PLAUSIBLE[category][field];
  if (!range) return undefined;
  const fits = (value: Percent) => range.least <= value && value <= range.most;
  if (fits(rate) || range.also.includes(rate)) return undefined;
  const distance = (value: Percent) => Math.abs(Math.log(value / range.typical));
  const [likely] = SLIPS.map(factor => roundRate(rate * factor, 3))
    .filter(fits)
    .sort((a, b) => distance(a) - distance(b));
  const fault = `${rate}% is too ${rate < range.least ? 'low' : 'high'} to be right.`;
  return likely ? `${fault} Did you mean ${likely}%?` : `${fault} Give it in per cent.`;
}

export const checkRates = (fields: OfferFields): FieldProblem[] =>
  (Object.keys(PLAUSIBLE[fields.category]) as OfferField[]).flatMap(field => {
    const rate = fields[field];
    const message =
      typeof rate === 'string' &&
      describeImplausibleRate(fields.category, field, parsePercent(rate));
    return message ? [{ field, message }] : [];
  });
