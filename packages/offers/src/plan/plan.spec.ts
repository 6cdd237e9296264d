import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  FSCS_DEPOSIT_LIMIT,
  buildTaxSchedule,
  calculateTax,
  createSavingsCalculator,
  planSavings,
  type PlanAccount,
  type PlanGoal,
  type SavingsTerms,
} from '../index';

const STEP = 10_000_00;
const steps = (min: number, max: number) => fc.integer({ min, max }).map(count => count * STEP);
const rate = fc.integer({ min: 100, max: 700 }).map(hundredths => hundredths / 100);
const sometimes = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof(fc.constant(undefined), fc.constant(undefined), value);

const createAccount = (terms: SavingsTerms, rest: Partial<PlanAccount> = {}): PlanAccount => ({
  code: JSON.stringify([terms, rest]),
  licence: 'A',
  least: 1,
  most: Infinity,
  terms,
  project: createSavingsCalculator(terms),
  ...rest,
});

const accounts = fc
  .tuple(
    fc.record({
      aer: rate,
      paymentsPerYear: fc.constantFrom(1 as const, 12 as const),
      isa: sometimes(fc.constant(true)),
      bonus: sometimes(fc.constant({ rate: 1, months: 6 })),
      cap: sometimes(fc.record({ balance: steps(1, 5), rateAbove: fc.constantFrom(0, 1) })),
      tiers: sometimes(fc.tuple(fc.record({ from: steps(1, 6), rate }))),
      maturity: sometimes(fc.constant({ months: 12, laterRate: 1, locked: true })),
      monthlyFee: sometimes(fc.constant(5_00)),
    }),
    fc.record({
      licence: fc.constantFrom('A', 'B', 'C', 'D', 'E'),
      least: fc.constantFrom(1, 1, STEP, 3 * STEP),
      most: fc.constantFrom(Infinity, Infinity, 2 * STEP, 8 * STEP),
    }),
  )
  .map(([terms, rest]) => createAccount(terms, rest));

const goals = (most: number) =>
  fc
    .tuple(
      steps(1, most),
      fc.constantFrom(12, 24, 36),
      fc.constantFrom('none', 'basic', 'higher', 'additional'),
    )
    .map(([amount, months, band]) => ({
      amount,
      months,
      isaAllowance: 20_000_00,
      tax: buildTaxSchedule(band, '2027-01-06', months),
    }));

type Choice = { account: PlanAccount; amount: number }[];

/** What the saver keeps, or minus infinity if the choice breaks a limit. */
function judge(choice: Choice, goal: PlanGoal) {
  const held: Record<string, number> = {};
  const taxable = goal.tax.years.map(() => 0);
  let [earnings, inIsas] = [0, 0];
  for (const { account, amount } of choice) {
    const outcome = account.project(amount, goal.months, goal);
    held[account.licence] = (held[account.licence] ?? 0) + amount + outcome.interest;
    if (account.terms.isa) inIsas += amount;
    if (amount < account.least || amount > account.most) return -Infinity;
    if (held[account.licence]! > FSCS_DEPOSIT_LIMIT || inIsas > goal.isaAllowance) return -Infinity;
    earnings += outcome.interest - outcome.fees;
    outcome.taxable.forEach((interest, year) => (taxable[year]! += interest));
  }
  return choice.length > 4 ? -Infinity : earnings - calculateTax(taxable, goal.tax);
}

/** Tries every way to place the whole sum in steps of £10,000. */
function bruteForce(open: PlanAccount[], goal: PlanGoal, left = goal.amount, choice: Choice = []) {
  const [account, ...rest] = open;
  if (left === 0) return judge(choice, goal);
  if (!account || choice.length === 4) return -Infinity;
  let best: number = bruteForce(rest, goal, left, choice);
  for (let amount = STEP; amount <= Math.min(left, FSCS_DEPOSIT_LIMIT); amount += STEP)
    best = Math.max(best, bruteForce(rest, goal, left - amount, [...choice, { account, amount }]));
  return best;
}

it('keeps every limit, and is never worse than a fully protected single account', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(accounts, { maxLength: 60, size: 'max' }),
      goals(55),
      async (open, goal) => {
        const { split } = await planSavings(open, goal);
        const singles = open.map(account => judge([{ account, amount: goal.amount }], goal));

        expect(judge(split.deposits, goal)).toBe(split.afterTax);
        expect(split.deposits.reduce((sum, each) => sum + each.amount, split.unplaced)).toBe(
          goal.amount,
        );
        expect(split.unplaced).toBeGreaterThanOrEqual(0);
        expect(split.afterTax).toBeGreaterThanOrEqual(Math.max(...singles));
      },
    ),
    { seed: 4, numRuns: 100 },
  );
});

it('keeps as much as brute force finds, to within rounding', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(accounts, { minLength: 2, maxLength: 6 }),
      goals(24),
      async (open, goal) => {
        const { split } = await planSavings(open, goal);
        const best = bruteForce(open, goal);

        expect(split.afterTax).toBeGreaterThanOrEqual(best - 10);
        if (best > -Infinity) expect(split.unplaced).toBe(0);
      },
    ),
    { seed: 4, numRuns: 200 },
  );
});

const higherRateYear = (amount: number) => ({
  amount,
  months: 12,
  isaAllowance: 20_000_00,
  tax: buildTaxSchedule('higher', '2027-01-06', 12),
});

it('uses up the tax-free interest before a lower-rate ISA', async () => {
  const taxed = createAccount({ aer: 5, paymentsPerYear: 1 });
  const isa = createAccount({ aer: 4, paymentsPerYear: 1, isa: true });
  const { split, bestSingle } = await planSavings([taxed, isa], higherRateYear(20_000_00));

  expect(split.deposits.map(deposit => deposit.amount)).toEqual([10_000_00, 10_000_00]);
  expect([split.afterTax, split.tax, bestSingle?.afterTax]).toEqual([900_00, 0, 800_00]);
});

it('leaves unplaced what the licences cannot protect', async () => {
  const brands = [5, 4].map(aer => createAccount({ aer, paymentsPerYear: 1 }));
  const { split } = await planSavings(brands, higherRateYear(200_000_00));
  expect(split).toMatchObject({ deposits: [{ amount: 114_285_71 }], unplaced: 85_714_29 });
});
