import { TIER_FIELDS, type OfferFields } from '@florin/contract';
import { toDecimal, toMinor } from '@florin/money';
import type { MortgageTerms, Pence, Percent, Tier } from '@florin/offers';

/** An offer's decimal strings as the sums take them. A figure that is left out is zero. */
export const penceOf = (decimal = '0'): Pence => Number(toMinor(decimal, 'GBP'));
export const percentOf = (decimal = '0'): Percent => Number(decimal);

export const penceIfGiven = (decimal?: string) =>
  decimal === undefined ? undefined : penceOf(decimal);

export const amountText = (pence: Pence) => toDecimal(BigInt(pence), 'GBP');

export const statedTiers = (fields: OfferFields) =>
  TIER_FIELDS.flatMap(([fromField, rateField]) => {
    const [from, rate] = [fields[fromField], fields[rateField]];
    return from && rate ? [{ from, rate }] : [];
  });

export const tiersOf = (fields: OfferFields): Tier[] =>
  statedTiers(fields).map(({ from, rate }) => ({ from: penceOf(from), rate: percentOf(rate) }));

export const paymentsPerYear = (fields: OfferFields) =>
  fields.interestPaid === 'monthly' ? 12 : 1;

export const mortgageTermsOf = (fields: OfferFields): MortgageTerms => ({
  rates: [
    { rate: percentOf(fields.initialRate), months: fields.fixedMonths ?? 0 },
    { rate: percentOf(fields.secondRate), months: fields.secondMonths ?? 0 },
    { rate: percentOf(fields.laterRate), months: Infinity },
  ].filter(step => step.months > 0),
  upfrontFee: penceOf(fields.upfrontFee),
});

/** The representative example as the partner states it. */
export const statedExample = (fields: OfferFields) => ({
  amount: penceOf(fields.exampleAmount),
  months: fields.exampleMonths ?? 0,
  apr: percentOf(fields.apr),
  monthlyPayment: penceOf(fields.exampleMonthly),
  total: penceOf(fields.exampleTotal),
});
