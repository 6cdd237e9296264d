import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  valueCollateral,
  hasReached,
  calculateInterest,
  largestLoan,
  liquidationPrice,
  loanToValue,
  calculateThresholdPrice,
} from './lending';

const ONE_ETH = 100_000_000n;

describe('interest', () => {
  it.each([
    [1000_00n, 365n, 90_00n],
    [1000_00n, 366n, 90_25n],
    [1000_00n, 1n, 25n],
    [1000_00n, 0n, 0n],
    [1727_60n, 47n, 20_02n],
  ])('on %s pence for %s days is %s', (principal, days, interest) => {
    expect(calculateInterest(principal * days)).toBe(interest);
  });
});

describe('loan-to-value', () => {
  it('lends at most half, to the penny below', () => {
    const worth = valueCollateral(ONE_ETH, { asset: 'ETH', gbp: '3455.21' });
    expect(largestLoan(worth)).toBe(1727_60n);
  });

  it('reaches a threshold exactly on it, and not a penny before', () => {
    expect(hasReached('warning', 800_00n, 1000_00n)).toBe(true);
    expect(hasReached('warning', 799_99n, 1000_00n)).toBe(false);
    expect(loanToValue(799_99n, 1000_00n)).toBe('0.7999');
  });

  it('has no ratio for worthless collateral, which is past every threshold', () => {
    expect(loanToValue(1n, 0n)).toBeNull();
    expect(hasReached('liquidation', 1n, 0n)).toBe(true);
  });

  it('gives the liquidation price of one coin', () => {
    expect(liquidationPrice(900_00n, ONE_ETH, 'ETH')).toBe('1000.00');
    expect(liquidationPrice(1000_00n, 2n * ONE_ETH, 'ETH')).toBe('555.55');
    expect(liquidationPrice(100_00n, 500n * ONE_ETH, 'XRP')).toBe('0.2222');
  });

  it('is never at a threshold above the price given for that threshold', () => {
    const amounts = fc.bigInt({ min: 1n, max: 10n ** 13n });
    fc.assert(
      fc.property(amounts, amounts, (debt, collateral) => {
        const gbp = calculateThresholdPrice('warning', debt, collateral, 'ETH');
        return !hasReached('warning', debt, valueCollateral(collateral, { asset: 'ETH', gbp }));
      }),
      { seed: 1 },
    );
  });
});
