import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sum } from './amount';
import { splitByAmounts, splitEqually } from './split';

const SEEDED = { seed: 16, numRuns: 2000 };
const amount = fc.oneof(fc.bigInt(1n, 100n), fc.bigInt(1n, 10n ** 20n));
const bill = fc.record({ total: amount, asset: fc.constant('GBP'), includeSelf: fc.boolean() });

describe('a split', () => {
  it('into equal shares never gains or loses a penny, and they differ by one at most', () => {
    const holds = fc.property(bill, fc.integer({ min: 1, max: 30 }), (given, count) => {
      const result = splitEqually(given, count);
      expect(result.isOk()).toBe(given.total >= count + Number(given.includeSelf));
      if (result.isErr()) return;
      const { own, others } = result.value;
      const shares = given.includeSelf ? [own, ...others] : others;
      expect(others).toHaveLength(count);
      expect([own + sum(others), sum(shares)]).toEqual([given.total, given.total]);
      expect(shares.every(share => share > 0n && [0n, 1n].includes(shares[0] - share))).toBe(true);
    });
    fc.assert(holds, SEEDED);
  });

  it('by amounts never gains or loses a penny', () => {
    const gap = fc.bigInt(-3n, 3n);
    const others = fc.array(amount, { minLength: 1, maxLength: 30 });
    const holds = fc.property(bill, others, gap, (given, others, gap) => {
      const total = sum(others) + gap;
      const result = splitByAmounts({ ...given, total }, others);
      expect(result.isOk()).toBe(gap === 0n || (gap > 0n && given.includeSelf));
      if (result.isOk()) expect(result.value).toEqual({ own: gap, others });
    });
    fc.assert(holds, SEEDED);
  });

  it('says by how much the shares miss', () => {
    const dinner = { total: 100_00n, asset: 'GBP', includeSelf: false };
    const explain = (others: bigint[]) => splitByAmounts(dinner, others)._unsafeUnwrapErr().message;
    expect(explain([60_00n, 45_50n])).toBe('The shares add up to £5.50 more than £100.00.');
    expect(explain([60_00n, 39_99n])).toBe('The shares add up to £0.01 less than £100.00.');
  });
});
