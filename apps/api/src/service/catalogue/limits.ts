import { MAX_OFFER_MONTHS, MAX_SAVING_MONTHS, type OfferFields } from '@florin/contract';
import type { Pence, Percent } from '@florin/offers';
import { parseOptionalPence, parsePercent } from './figures';

const DAYS_PER_MONTH = 365 / 12;

export interface Range {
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
  isCashIsa: boolean;
  /** The longest term that Florin illustrates. The partner does not set it. */
  longestIllustration: number;
}

export const parseLimits = (fields: OfferFields): Limits => ({
  amount: {
    least: parseOptionalPence(fields.minAmount),
    most: parseOptionalPence(fields.maxAmount),
  },
  term:
    fields.category === 'savings'
      ? { least: monthsLockedAway(fields), most: undefined }
      : { least: fields.minMonths, most: fields.maxMonths },
  age: { least: fields.minAge, most: fields.maxAge },
  minIncome: parseOptionalPence(fields.minIncome),
  maxLtv: fields.maxLtv === undefined ? undefined : parsePercent(fields.maxLtv),
  homeownersOnly: fields.homeownersOnly ?? false,
  isCashIsa: fields.isa ?? false,
  longestIllustration: fields.category === 'savings' ? MAX_SAVING_MONTHS : MAX_OFFER_MONTHS,
});

const monthsLockedAway = ({ kind, fixedMonths, noticeDays }: OfferFields) =>
  kind === 'fixed' ? fixedMonths : noticeDays && Math.ceil(noticeDays / DAYS_PER_MONTH);

/** Undefined when the customer has not given the value. */
export const isWithin = (value: number | undefined, { least = 0, most = Infinity }: Range) =>
  value === undefined ? undefined : least <= value && value <= most;

interface Request {
  amount?: Pence;
  months?: number;
  isaAllowance?: Pence;
}

export const fitsIsaAllowance = ({ isCashIsa }: Limits, { amount, isaAllowance }: Request) =>
  !isCashIsa || isWithin(amount, { least: 0, most: isaAllowance });

/** False if the amount or the term is outside the offer's range, so that it cannot be priced. */
export const acceptsAmountAndTerm = (limits: Limits, request: Request) =>
  isWithin(request.amount, limits.amount) !== false &&
  isWithin(request.months, limits.term) !== false &&
  fitsIsaAllowance(limits, request) !== false &&
  (request.months ?? 0) <= limits.longestIllustration;
