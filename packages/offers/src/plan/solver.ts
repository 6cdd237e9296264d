import type { Constraint } from 'yalps';
import type { Pence } from '../units';
import { FSCS_DEPOSIT_LIMIT } from '../wording';
import {
  MAX_PLAN_ACCOUNTS,
  projectDeposit,
  type Deposit,
  type PlanAccount,
  type PlanGoal,
} from './accounts';
import type { PlanRunner } from './runner';
import { listSegments } from './segments';

/** Each figure is rounded to the penny, so a gain as small as this may be only rounding. */
export const ROUNDING_PENCE: Pence = 3;

/** Bounds the solver's time. If it is reached, the best plan found so far is used. */
const MAX_BRANCHES = 2000;

/** The solver's tolerances suit figures near one, so it counts in thousands of pounds. */
const UNIT: Pence = 1000_00;

/** What a deposit adds to the objective and to each constraint on money. */
const listUses = ({ account, amount, interest, fees, taxable }: Deposit, { tax }: PlanGoal) =>
  new Map([
    ['afterTax', (interest - fees) / UNIT],
    ['placed', amount / UNIT],
    ['isa', account.terms.isa ? amount / UNIT : 0],
    [`licence ${account.licence}`, (amount + interest) / UNIT],
    ...tax.years.map((_, year) => [`allowance ${year}`, (taxable[year] ?? 0) / UNIT] as const),
  ]);

/**
 * Splits the sum as a mixed-integer programme. Each segment has a yes-or-no variable that opens the
 * account with the segment's lowest amount, and a fraction that fills it towards the highest. Each
 * tax year has a variable for the interest above the allowance, which costs that year's rate.
 */
export async function solveSplit<Account extends PlanAccount>(
  accounts: readonly Account[],
  goal: PlanGoal,
  mustPlaceAll: boolean,
  runner: PlanRunner,
): Promise<Deposit<Account>[]> {
  const segments = accounts.flatMap(account => listSegments(account, goal));
  const constraints = new Map<string, Constraint>([
    ['placed', { min: mustPlaceAll ? goal.amount / UNIT : 0, max: goal.amount / UNIT }],
    ['isa', { max: goal.isaAllowance / UNIT }],
    ['accounts', { max: MAX_PLAN_ACCOUNTS }],
  ]);
  const variables = new Map<string, Map<string, number>>();

  goal.tax.years.forEach(({ rate, allowance }, year) => {
    constraints.set(`allowance ${year}`, { max: allowance / UNIT });
    variables.set(
      `taxed ${year}`,
      new Map<string, number>().set(`allowance ${year}`, -1).set('afterTax', -rate / 100),
    );
  });
  segments.forEach(({ low, high }, index) => {
    const [once, filled] = [`account ${accounts.indexOf(low.account)}`, `filled ${index}`];
    constraints.set(once, { max: 1 }).set(filled, { max: 0 });
    constraints.set(`licence ${low.account.licence}`, { max: FSCS_DEPOSIT_LIMIT / UNIT });
    const [open, fill] = [listUses(low, goal), listUses(high, goal)];
    for (const [name, use] of open) fill.set(name, (fill.get(name) ?? 0) - use);
    // The small cost of opening an account makes the plan with fewer accounts win a tie.
    open.set('afterTax', (low.interest - low.fees - ROUNDING_PENCE) / UNIT);
    variables.set(`open ${index}`, open.set('accounts', 1).set(once, 1).set(filled, -1));
    variables.set(`fill ${index}`, fill.set(filled, 1));
  });

  const integers = segments.map((_, index) => `open ${index}`);
  const model = { direction: 'maximize', objective: 'afterTax', constraints, variables } as const;
  const solution = await runner.solve({ ...model, integers }, { maxIterations: MAX_BRANCHES });
  const values = new Map(solution.variables);
  return segments.flatMap(({ low, high }, index) => {
    if ((values.get(`open ${index}`) ?? 0) < 0.5) return [];
    const share = Math.min(1, values.get(`fill ${index}`) ?? 0);
    const amount = low.amount + Math.round(share * (high.amount - low.amount));
    return [projectDeposit(low.account, amount, goal)];
  });
}
