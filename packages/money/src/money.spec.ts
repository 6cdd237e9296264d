import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ASSETS,
  POUND,
  calculateCost,
  calculateProceeds,
  feeFor,
  formatMoney,
  largestAffordable,
  parseAmount,
  toDecimal,
  toMinor,
} from './index';

const pence = text => toMinor(text, 'GBP');

describe('amounts', () => {
  it('keeps every digit past the reach of a double', () => {
    const minor = parseAmount('900719925474099.12345678', 'BTC')._unsafeUnwrap();
    expect(toDecimal(minor, 'BTC')).toBe('900719925474099.12345678');
    expect(formatMoney(-minor, 'BTC')).toBe('−900,719,925,474,099.12345678\u00A0BTC');
  });

  it.each(['1.001', '0', '-1', '1e3', ' 1', '1,00', '.5', '9'.repeat(40)])(
    'refuses %j on the wire',
    text => {
      expect(parseAmount(text, 'GBP').isErr()).toBe(true);
    },
  );

  it('puts the symbol where the locale does', () => {
    expect(formatMoney(123456n, 'EUR')).toBe('€1,234.56');
    expect(formatMoney(123456n, 'EUR', { locale: 'de-DE' })).toBe('1.234,56\u00A0€');
  });
});

describe('bank fees', () => {
  it.each([
    ['10.00', '0.50'],
    ['100.99', '0.50'],
    ['101.00', '0.51'],
    ['205.00', '1.03'],
    ['850.00', '4.25'],
  ])('charges %s a fee of %s', (amount, fee) =>
    expect(feeFor('bank', pence(amount), 'GBP')).toBe(pence(fee)),
  );

  it.each([
    ['10.00', '9.50'],
    ['500.00', '497.51'],
    ['101.50', '100.99'],
    ['0.50', '0'],
  ])('lets a balance of %s send %s', (balance, most) =>
    expect(largestAffordable('bank', pence(balance), 'GBP')).toBe(pence(most)),
  );
});

describe('conversion', () => {
  it('rounds what it delivers down and what it costs up', () => {
    const euro = { asset: 'EUR', gbp: '0.85' };
    expect(calculateProceeds(10000n, POUND, euro)).toBe(11764n);
    expect(calculateCost(11765n, POUND, euro)).toBe(10001n);
  });

  it('never gains on a round trip', () => {
    const priced = fc.record({
      asset: fc.constantFrom(...ASSETS),
      gbp: fc.bigInt(1n, 10n ** 14n).map(price => toDecimal(price, 'BTC')),
    });
    fc.assert(
      fc.property(fc.bigInt(1n, 10n ** 18n), priced, priced, (amount, a, b) => {
        expect(calculateProceeds(calculateProceeds(amount, a, b), b, a)).toBeLessThanOrEqual(
          amount,
        );
        expect(calculateProceeds(calculateCost(amount, a, b), a, b)).toBeGreaterThanOrEqual(amount);
      }),
      { seed: 1 },
    );
  });
});
