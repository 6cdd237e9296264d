/**
 * Whole pence. Illustrations take fractional powers, which no exact type holds, so they are worked
 * in doubles and rounded once. No balance ever passes through them.
 */
export type Pence = number;

/** A yearly rate as it is quoted: 6.9 for 6.9%. */
export type Percent = number;

/** A rate that applies to the whole amount once it reaches `from`. Lists of them ascend. */
export interface Tier {
  from: Pence;
  rate: Percent;
}

// An exact half can come out of a double a hair short.
const HAIR = 1e-6;

export const roundHalfUp = (value: number) => Math.floor(value + 0.5 + HAIR);

export const roundRate = (rate: Percent, decimals: number) =>
  roundHalfUp(rate * 10 ** decimals) / 10 ** decimals;

export function rateFor(amount: Pence, headline: Percent, tiers: readonly Tier[]): Percent {
  let rate = headline;
  for (const tier of tiers) if (amount >= tier.from) rate = tier.rate;
  return rate;
}

/** The rate for one of a year's equal periods that compounds to this yearly rate, as a fraction. */
export const periodRate = (yearly: Percent, periodsPerYear: number) =>
  Math.expm1(Math.log1p(yearly / 100) / periodsPerYear);
