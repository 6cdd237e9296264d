import { calculateTax } from '../tax';
import type { Pence } from '../units';
import { FSCS_DEPOSIT_LIMIT } from '../wording';
import {
  findCapacity,
  projectDeposit,
  sumBy,
  type Deposit,
  type PlanAccount,
  type PlanGoal,
} from './accounts';
import { RUN_AT_ONCE, type PlanRunner } from './runner';
import { shortlistAccounts } from './shortlist';
import { ROUNDING_PENCE, solveSplit } from './solver';

export interface Split<Account extends PlanAccount> {
  deposits: Deposit<Account>[];
  /** Interest less fees. */
  earnings: Pence;
  /** On all the accounts together, since they share one allowance. */
  tax: Pence;
  afterTax: Pence;
  unplaced: Pence;
  /** How far the deposits go over the sum, the ISA allowance and the FSCS limits. */
  excess: Pence;
}

function measureSplit<Account extends PlanAccount>(
  deposits: Deposit<Account>[],
  goal: PlanGoal,
): Split<Account> {
  const earnings = sumBy(deposits, each => each.interest - each.fees);
  const taxable = goal.tax.years.map((_, year) => sumBy(deposits, each => each.taxable[year] ?? 0));
  const tax = calculateTax(taxable, goal.tax);
  const unplaced = goal.amount - sumBy(deposits, each => each.amount);
  const inIsas = sumBy(deposits, each => (each.account.terms.isa ? each.amount : 0));
  const overLicences = [...new Set(deposits.map(each => each.account.licence))].map(
    licence =>
      sumBy(deposits, each =>
        each.account.licence === licence ? each.amount + each.interest : 0,
      ) - FSCS_DEPOSIT_LIMIT,
  );
  const overruns = [-unplaced, inIsas - goal.isaAllowance, ...overLicences];
  const excess = sumBy(overruns, overrun => Math.max(0, overrun));
  return { deposits, earnings, tax, afterTax: earnings - tax, unplaced, excess };
}

/**
 * The solver draws straight lines between exact figures, so its answer can be slightly over a limit
 * or short of the best. This moves money between the accounts for as long as the exact figures improve.
 */
async function refineSplit<Account extends PlanAccount>(
  deposits: Deposit<Account>[],
  goal: PlanGoal,
  mustPlaceAll: boolean,
  runner: PlanRunner,
) {
  let best = measureSplit(deposits, goal);
  const improves = (split: Split<Account>) =>
    (best.excess - split.excess ||
      (mustPlaceAll ? Math.abs(best.unplaced) - Math.abs(split.unplaced) : 0) ||
      split.afterTax - best.afterTax - ROUNDING_PENCE) > 0;

  function tryMove(from: Account | undefined, to: Account | undefined, step: Pence) {
    const moved = best.deposits.map(deposit => {
      const { account, amount } = deposit;
      const change = account === from ? -step : account === to ? step : 0;
      return change ? projectDeposit(account, amount + change, goal) : deposit;
    });
    const fits = ({ account, amount }: Deposit) =>
      account.least <= amount && amount <= findCapacity(account, goal);
    const split = measureSplit(moved, goal);
    if (moved.every(fits) && improves(split)) best = split;
  }

  // Undefined stands for the money that is in no account.
  const places = [...deposits.map(deposit => deposit.account), undefined];
  const steps: Pence[] = [];
  for (let step = 1; step < Math.min(goal.amount, FSCS_DEPOSIT_LIMIT); step *= 2) steps.push(step);
  for (let before; before !== best;) {
    before = best;
    await runner.forEach(steps, step => {
      for (const from of places) for (const to of places) if (from !== to) tryMove(from, to, step);
    });
  }
  return best.excess === 0 && !(mustPlaceAll && best.unplaced > 0) ? best : undefined;
}

/**
 * Splits a sum over at most four accounts for the most after tax, with all of it protected. If the
 * accounts cannot hold it all, the rest is `unplaced`.
 */
export async function planSavings<Account extends PlanAccount>(
  accounts: readonly Account[],
  goal: PlanGoal,
  runner = RUN_AT_ONCE,
) {
  const { shortlist, bestSingle, bestProtected } = await shortlistAccounts(accounts, goal, runner);
  async function findSplit(mustPlaceAll: boolean) {
    const deposits = await solveSplit(shortlist, goal, mustPlaceAll, runner);
    return refineSplit(deposits, goal, mustPlaceAll, runner);
  }
  const split =
    (await findSplit(true)) ?? (await findSplit(false)) ?? measureSplit<Account>([], goal);
  const oneIsEnough = bestProtected && bestProtected.afterTax >= split.afterTax;
  return {
    split: oneIsEnough ? measureSplit([bestProtected.deposit], goal) : split,
    bestSingle: bestSingle && measureSplit([bestSingle.deposit], goal),
  };
}
