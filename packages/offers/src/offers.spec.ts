import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildTaxSchedule,
  calculateAprc,
  calculateTax,
  findCashIsaAllowance,
  formatLoanExample,
  measureDeal,
  balancesOwed,
  calculateMonthlyPremium,
  formatRate,
  repayLoan,
  repayMortgage,
  createSavingsCalculator,
  calculateYearlyInvestmentCost,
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

  it.each([
    [12, '11 monthly payments of £83.33 and a last one of £83.37'],
    [6, '5 monthly payments of £166.67 and a last one of £166.65'],
    [10, '10 monthly payments of £100.00'],
  ])('repays exactly the amount at no interest over %i months', (months, payments) => {
    const loan = { amount: 1000_00, months, apr: 0, ...repayLoan(1000_00, 0, months) };
    expect(formatLoanExample(loan)).toContain(`${payments}. Total amount payable £1,000.00`);
  });

  it('gives back the APR that a payment was worked from', () => {
    const loans = fc.record({
      amount: fc.integer({ min: 1_000_00, max: 50_000_00 }),
      tenths: fc.integer({ min: 0, max: 499 }),
      months: fc.integer({ min: 12, max: 120 }),
    });
    fc.assert(
      fc.property(loans, ({ amount, tenths, months }) => {
        expect(calculateAprc(amount, repayLoan(amount, tenths / 10, months).stages)).toBe(
          tenths / 10,
        );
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

  it.each([
    [3.89, 1499_00, 0, 16_696_84],
    [4.44, 0, 0, 17_377_10],
    [4.44, 0, 500_00, 16_877_10],
  ])(
    'costs a deal at %f with a fee of %i and cashback of %i',
    (rate, upfrontFee, cashback, cost) => {
      const terms = { rates: [{ rate, months: 24 }, rates[1]!], upfrontFee, cashback };
      expect(measureDeal(repayMortgage(200_000_00, terms, 300), terms).cost).toBe(cost);
    },
  );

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
    expect(createSavingsCalculator({ ...yearly, ...terms })(10_000_00, months).interest).toBe(
      interest,
    );
  });

  it('spreads a small amount over a regular saver’s months, and counts fees', () => {
    expect(
      createSavingsCalculator({ ...yearly, ...regular, monthlyFee: 2_00 })(600_00, 12),
    ).toEqual({
      monthlyDeposit: 50_00,
      interest: 16_25,
      fees: 24_00,
      taxable: [],
    });
  });
});

describe('tax', () => {
  it.each([
    ['higher', '2026-04-05', 600_00],
    ['higher', '2026-04-06', 630_00],
    ['additional', '2026-01-06', 900_00],
    ['additional', '2027-01-06', 940_00],
    ['basic', '2026-01-06', 200_00],
    ['basic', '2030-12-31', 220_00],
    ['none', '2027-01-06', 0],
  ] as const)('on £2,000 paid to a %s-rate saver a year after %s', (band, today, due) => {
    const tax = buildTaxSchedule(band, today, 12);
    const project = createSavingsCalculator({ aer: 4, paymentsPerYear: 1 });
    expect(calculateTax(project(50_000_00, 12, { tax }).taxable, tax)).toBe(due);
  });

  it.each<[string, Partial<SavingsTerms>, number[]]>([
    ['yearly interest as it is paid', {}, [0, 500_00, 525_00]],
    ['monthly interest as it is paid', { paymentsPerYear: 12 }, [81_65, 504_08, 439_27]],
    [
      'a bond whole when it matures',
      { paymentsPerYear: 12, maturity: { months: 24, laterRate: 0, locked: true } },
      [0, 0, 1025_00],
    ],
    ['nothing in an ISA', { isa: true }, []],
  ])('counts %s', (_, terms, byYear) => {
    const tax = buildTaxSchedule('higher', '2027-01-06', 24);
    const project = createSavingsCalculator({ aer: 5, paymentsPerYear: 1, ...terms });
    expect(project(10_000_00, 24, { tax }).taxable.map(Math.round)).toEqual(byYear);
  });

  it.each([
    ['2027-04-05', 40, 20_000_00],
    ['2027-04-06', 64, 12_000_00],
    ['2027-04-06', 65, 20_000_00],
  ])('gives the cash ISA allowance on %s at %i', (today, age, allowance) => {
    expect(findCashIsaAllowance(today, age)).toBe(allowance);
  });
});

it('caps an investment’s platform fee, but not its other costs', () => {
  const terms = { platformFee: 0.15, platformFeeCap: 375_00, fundFee: 0.22, monthlyFee: 1_00 };
  expect(calculateYearlyInvestmentCost(10_000_00, terms)).toBe(49_00);
  expect(calculateYearlyInvestmentCost(500_000_00, terms)).toBe(1487_00);
});

it('prices insurance by the cover', () => {
  expect(calculateMonthlyPremium(150_000_00, { monthlyPremium: 2_50, premiumPerThousand: 5 })).toBe(
    10_00,
  );
});

it('writes a rate without losing a decimal', () => {
  expect([formatRate(7, 1), formatRate(4.1), formatRate(0.125)]).toEqual(['7.0', '4.10', '0.125']);
});
