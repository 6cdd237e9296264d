import type { SavingsCalculator, SavingsOutcome, SavingsTerms } from '../savings';
import type { TaxSchedule } from '../tax';
import type { Pence } from '../units';

export const MAX_PLAN_ACCOUNTS = 4;

/** A protected account that the saver could open. */
export interface PlanAccount {
  /** Breaks ties, so that a plan never depends on the order in which accounts are given. */
  code: string;
  /** Accounts with the same licence share one FSCS limit. */
  licence: string;
  least: Pence;
  most: Pence;
  terms: SavingsTerms;
  project: SavingsCalculator;
}

export interface PlanGoal {
  amount: Pence;
  months: number;
  isaAllowance: Pence;
  tax: TaxSchedule;
}

/** An amount in an account, and what it earns there. */
export interface Deposit<Account extends PlanAccount = PlanAccount> extends SavingsOutcome {
  account: Account;
  amount: Pence;
}

export function projectDeposit<Account extends PlanAccount>(
  account: Account,
  amount: Pence,
  goal: PlanGoal,
): Deposit<Account> {
  const { interest, fees, monthlyDeposit, taxable } = account.project(amount, goal.months, goal);
  return { account, amount, interest, fees, monthlyDeposit, taxable };
}

/** The most of the sum that this account can hold, before the FSCS limit. */
export function findCapacity({ most, terms }: PlanAccount, goal: PlanGoal): Pence {
  const { isa, maxMonthlyDeposit = Infinity, maturity } = terms;
  const allDeposits = maxMonthlyDeposit * Math.min(goal.months, maturity?.months ?? Infinity);
  return Math.min(goal.amount, most, allDeposits, isa ? goal.isaAllowance : Infinity);
}

export const sumBy = <T>(items: readonly T[], read: (item: T) => number) =>
  items.reduce((sum, item) => sum + read(item), 0);
