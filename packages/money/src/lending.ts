import Big from 'big.js';
import { divide, toDecimal } from './amount';
import type { Asset } from './assets';
import { POUND, PRICE_DECIMALS, delivered, type Priced } from './conversion';

/** The terms of every crypto-backed loan, in per cent. Debts are in pence. */
export const LOAN_TERMS = { interest: 9n, maximum: 50n, warning: 80n, liquidation: 90n } as const;

type LtvLine = 'warning' | 'liquidation';

const DAYS_IN_YEAR = 365n;

/**
 * Simple interest, actual/365. It takes pence times days, summed over a loan's whole life, so it
 * is rounded once however many repayments there have been.
 */
export const interestOn = (penceDays: bigint) =>
  divide(penceDays * LOAN_TERMS.interest, 100n * DAYS_IN_YEAR, 'halfUp');

/** What selling the collateral would bring, in pence. */
export const collateralWorth = (collateral: bigint, price: Priced) =>
  delivered(collateral, price, POUND);

export const largestLoan = (worth: bigint) => (worth * LOAN_TERMS.maximum) / 100n;

export const hasReached = (line: LtvLine, debt: bigint, worth: bigint) =>
  debt * 100n >= worth * LOAN_TERMS[line];

/**
 * Debt over worth, such as "0.5000", or null for collateral worth under a penny. It rounds down,
 * so it never shows a line that the loan has not reached.
 */
export const loanToValue = (debt: bigint, worth: bigint) =>
  worth === 0n ? null : new Big(String((debt * 10_000n) / worth)).div(10_000).toFixed(4);

/** A GBP price of one coin from which upwards a debt is short of a line. */
export function priceAtLine(line: LtvLine, debt: bigint, collateral: bigint, asset: Asset) {
  // Worth is rounded down to a penny, so the line holds until just short of the next one.
  const worthAbove = (debt * 100n) / LOAN_TERMS[line] + 1n;
  return new Big(toDecimal(worthAbove, 'GBP'))
    .div(toDecimal(collateral, asset))
    .toFixed(PRICE_DECIMALS, Big.roundUp);
}

/** The GBP price of one coin at which a debt is liquidated, to show. */
export function liquidationPrice(debt: bigint, collateral: bigint, asset: Asset) {
  const price = new Big(toDecimal(debt * 100n, 'GBP')).div(
    toDecimal(collateral * LOAN_TERMS.liquidation, asset),
  );
  return price.toFixed(price.lt(10) ? 4 : 2, Big.roundDown);
}
