import { TIER_FIELDS, type OfferFields } from '@florin/contract';
import { toDecimal, toMinor } from '@florin/money';
import type { MortgageTerms, Pence, Percent, SavingsTerms, Tier } from '@florin/offers';

/** Offers store decimal strings, and the calculations take numbers. A missing figure is zero. */
export const parsePence = (decimal = '0'): Pence => Number(toMinor(decimal, 'GBP'));
export const parsePercent = (decimal = '0'): Percent => Number(decimal);

export const parseOptionalPence = (decimal?: string) =>
  decimal === undefined ? undefined : parsePence(decimal);

export const formatPence = (pence: Pence) => toDecimal(BigInt(pence), 'GBP');

export const listStatedTiers = (fields: OfferFields) =>
  TIER_FIELDS.flatMap(([fromField, rateField]) => {
    const [from, rate] = [fields[fromField], fields[rateField]];
    return from && rate ? [{ from, rate }] : [];
  });

export const parseTiers = (fields: OfferFields): Tier[] =>
  listStatedTiers(fields).map(({ from, rate }) => ({
    from: parsePence(from),
    rate: parsePercent(rate),
  }));

export const paymentsPerYear = (fields: OfferFields) =>
  fields.interestPaid === 'monthly' ? 12 : 1;

export const parseMortgageTerms = (fields: OfferFields): MortgageTerms => ({
  rates: [
    { rate: parsePercent(fields.initialRate), months: fields.fixedMonths ?? 0 },
    { rate: parsePercent(fields.secondRate), months: fields.secondMonths ?? 0 },
    { rate: parsePercent(fields.laterRate), months: Infinity },
  ].filter(step => step.months > 0),
  upfrontFee: parsePence(fields.upfrontFee),
  cashback: parsePence(fields.cashback),
});

export function parseSavingsTerms(fields: OfferFields): SavingsTerms {
  const { bonusMonths, balanceCap, fixedMonths, kind } = fields;
  return {
    aer: parsePercent(fields.aer),
    paymentsPerYear: paymentsPerYear(fields),
    isa: fields.isa,
    tiers: parseTiers(fields),
    bonus: bonusMonths ? { rate: parsePercent(fields.bonusRate), months: bonusMonths } : undefined,
    cap: balanceCap
      ? { balance: parsePence(balanceCap), rateAbove: parsePercent(fields.rateAboveCap) }
      : undefined,
    maturity: fixedMonths
      ? { months: fixedMonths, laterRate: parsePercent(fields.laterRate), locked: kind === 'fixed' }
      : undefined,
    maxMonthlyDeposit: parseOptionalPence(fields.maxMonthlyDeposit),
    monthlyFee: parsePence(fields.monthlyFee),
  };
}

/** The representative example as the partner states it. */
export const parseStatedExample = (fields: OfferFields) => ({
  amount: parsePence(fields.exampleAmount),
  months: fields.exampleMonths ?? 0,
  apr: parsePercent(fields.apr),
  monthlyPayment: parsePence(fields.exampleMonthly),
  total: parsePence(fields.exampleTotal),
});
