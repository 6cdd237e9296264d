/**
 * Whole pence. Illustrations need fractional powers, so they are calculated in floating point and
 * rounded once. Real balances never use this type.
 */
export type Pence = number;

/** A yearly rate as it is quoted: 6.9 for 6.9%. */
export type Percent = number;

/** A rate that applies to the whole amount once it reaches `from`. Lists of them ascend. */
export interface Tier {
  from: Pence;
  rate: Percent;
}

// Floating point can turn an exact half into 0.49999…, which must still round up.
const EPSILON = 1e-6;

export const roundHalfUp = (value: number) => Math.floor(value + 0.5 + EPSILON);

export const roundRate = (rate: Percent, decimals: number) =>
  roundHalfUp(rate * 10 ** decimals) / 10 ** decimals;

export function selectTierRate(amount: Pence, headline: Percent, tiers: readonly Tier[]): Percent {
  let rate = headline;
  for (const tier of tiers) if (amount >= tier.from) rate = tier.rate;
  return rate;
}

/** The rate for one of a year's equal periods that compounds to this yearly rate, as a fraction. */
export const periodRate = (yearly: Percent, periodsPerYear: number) =>
  Math.expm1(Math.log1p(yearly / 100) / periodsPerYear);
