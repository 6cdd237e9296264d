import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  aprcOf,
  balancesOwed,
  monthlyPremiumFor,
  rateText,
  repayLoan,
  repayMortgage,
  savingsAccount,
  yearlyInvestmentCost,
  type SavingsTerms,
} from './index';

const seeded = { seed: 4, numRuns: 200 };

describe('loans', () => {
  it('compounds the APR monthly', () => {
    expect(repayLoan(10_000_00, 6.9, 48)).toMatchObject({
      monthlyPayment: 238_03,
      total: 11_425_44,
    });
  });

  it('rounds half a penny up, even at no interest', () => {
    expect(repayLoan(100_05, 0, 10).monthlyPayment).toBe(10_01);
  });

  it('gives back the APR that a payment was worked from', () => {
    const loans = fc.record({
      amount: fc.integer({ min: 1_000_00, max: 50_000_00 }),
      tenths: fc.integer({ min: 0, max: 499 }),
      months: fc.integer({ min: 12, max: 120 }),
    });
    fc.assert(
      fc.property(loans, ({ amount, tenths, months }) => {
        expect(aprcOf(amount, repayLoan(amount, tenths / 10, months).stages)).toBe(tenths / 10);
      }),
      seeded,
    );
  });
});

describe('mortgages', () => {
  const rates = [
    { rate: 4, months: 24 },
    { rate: 7, months: Infinity },
  ];

  it('resets the payment to what clears the balance at the later rate', () => {
    const mortgage = repayMortgage(200_000_00, { rates, upfrontFee: 999_00 }, 300);
    let owed = 200_000_00;
    for (const { months, rate, payment } of mortgage.stages) {
      for (let month = 0; month < months; month += 1) owed += (owed * rate) / 1200 - payment;
    }
    const [first, later] = mortgage.stages;

    expect([first!.months, first!.payment, later!.months]).toEqual([24, 1055_67, 276]);
    expect(Math.abs(owed)).toBeLessThan(4_00);
    expect(mortgage.total).toBe(24 * 1055_67 + 276 * later!.payment + 999_00);
  });

  it('never reaches the later rate in a short term', () => {
    const mortgage = repayMortgage(24_000_00, { rates, upfrontFee: 0 }, 18);
    const owed = balancesOwed(mortgage);
    expect(mortgage.stages.map(stage => stage.months)).toEqual([18]);
    expect([owed.length, owed[0], owed.at(-1)]).toEqual([19, 24_000_00, 0]);
  });
});

describe('savings', () => {
  const yearly = { aer: 5, paymentsPerYear: 1 } as const;
  const regular = { maxMonthlyDeposit: 100_00, maturity: { months: 12, laterRate: 0 } };

  it.each<[string, Partial<SavingsTerms>, number, number]>([
    ['earns its AER when paid yearly', {}, 24, 1025_00],
    ['earns the same AER when paid monthly', { paymentsPerYear: 12 }, 24, 1025_00],
    ['loses a bonus when it ends', { bonus: { rate: 3, months: 6 } }, 12, 350_00],
    ['pays less above a cap', { cap: { balance: 4000_00, rateAbove: 1 } }, 12, 260_00],
    ['pays a tier’s rate on the whole', { tiers: [{ from: 10_000_00, rate: 6 }] }, 12, 600_00],
    ['grows into a tier', { tiers: [{ from: 10_400_00, rate: 6 }] }, 24, 1130_00],
    ['falls to its later rate', { maturity: { months: 12, laterRate: 2 } }, 24, 710_00],
    ['earns only on what a regular saver has taken', regular, 12, 32_50],
  ])('%s', (_, terms, months, interest) => {
    expect(savingsAccount({ ...yearly, ...terms })(10_000_00, months).interest).toBe(interest);
  });

  it('spreads a small amount over a regular saver’s months, and counts fees', () => {
    expect(savingsAccount({ ...yearly, ...regular, monthlyFee: 2_00 })(600_00, 12)).toEqual({
      monthlyDeposit: 50_00,
      interest: 16_25,
      fees: 24_00,
    });
  });
});

it('caps an investment’s platform fee, but not its other costs', () => {
  const terms = { platformFee: 0.15, platformFeeCap: 375_00, fundFee: 0.22, monthlyFee: 1_00 };
  expect(yearlyInvestmentCost(10_000_00, terms)).toBe(49_00);
  expect(yearlyInvestmentCost(500_000_00, terms)).toBe(1487_00);
});

it('prices insurance by the cover', () => {
  expect(monthlyPremiumFor(150_000_00, { monthlyPremium: 2_50, premiumPerThousand: 5 })).toBe(
    10_00,
  );
});

it('writes a rate without losing a decimal', () => {
  expect([rateText(7, 1), rateText(4.1), rateText(0.125)]).toEqual(['7.0', '4.10', '0.125']);
});
