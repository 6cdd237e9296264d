import Big from 'big.js';
import { divide, toDecimal } from './amount';
import type { Asset } from './assets';
import { POUND, PRICE_DECIMALS, calculateProceeds, type Priced } from './conversion';

/** The terms of every crypto-backed loan, in per cent. Debts are in pence. */
export const LOAN_TERMS = {
  interest: 9n,
  maximum: 50n,
  recovery: 75n,
  warning: 80n,
  liquidation: 90n,
} as const;

export type LtvThreshold = 'recovery' | 'warning' | 'liquidation';

const DAYS_IN_YEAR = 365n;

/**
 * Simple interest, actual/365. It takes pence times days, summed over a loan's whole life, so it
 * is rounded once however many repayments there have been.
 */
export const calculateInterest = (penceDays: bigint) =>
  divide(penceDays * LOAN_TERMS.interest, 100n * DAYS_IN_YEAR, 'halfUp');

/** What selling the collateral would bring, in pence. */
export const valueCollateral = (collateral: bigint, price: Priced) =>
  calculateProceeds(collateral, price, POUND);

export const largestLoan = (worth: bigint) => (worth * LOAN_TERMS.maximum) / 100n;

export const hasReached = (threshold: LtvThreshold, debt: bigint, worth: bigint) =>
  debt * 100n >= worth * LOAN_TERMS[threshold];

/**
 * Debt divided by collateral value, such as "0.5000", or null if the collateral is worth under a
 * penny. It rounds down, so it never shows a threshold that the loan has not reached.
 */
export const loanToValue = (debt: bigint, worth: bigint) =>
  worth === 0n ? null : new Big(String((debt * 10_000n) / worth)).div(10_000).toFixed(4);

/** The GBP price of one coin at or above which the loan is under this loan-to-value threshold. */
export function calculateThresholdPrice(
  threshold: LtvThreshold,
  debt: bigint,
  collateral: bigint,
  asset: Asset,
) {
  // Collateral value rounds down to a penny, so it must reach the next whole penny to be under.
  const worthAbove = (debt * 100n) / LOAN_TERMS[threshold] + 1n;
  return new Big(toDecimal(worthAbove, 'GBP'))
    .div(toDecimal(collateral, asset))
    .toFixed(PRICE_DECIMALS, Big.roundUp);
}

/** The GBP price of one coin at which a debt is liquidated, rounded for display. */
export function liquidationPrice(debt: bigint, collateral: bigint, asset: Asset) {
  const price = new Big(toDecimal(debt * 100n, 'GBP')).div(
    toDecimal(collateral * LOAN_TERMS.liquidation, asset),
  );
  return price.toFixed(price.lt(10) ? 4 : 2, Big.roundDown);
}
