import { calculateTax } from '../tax';
import type { Pence } from '../units';
import { FSCS_DEPOSIT_LIMIT } from '../wording';
import {
  MAX_PLAN_ACCOUNTS,
  findCapacity,
  projectDeposit,
  type Deposit,
  type PlanAccount,
  type PlanGoal,
} from './accounts';
import type { PlanRunner } from './runner';

/** Up to this many accounts, the solver is quick enough to be given them all. */
const SOLVER_ACCOUNTS = 24;

/** The parts that a plan is made of: most of a licence, an ISA allowance, and a capped account. */
const TRIAL_AMOUNTS: Pence[] = [100_000_00, 20_000_00, 3000_00];

interface Trial<Account extends PlanAccount> {
  deposit: Deposit<Account>;
  afterTax: Pence;
}

/** Where one rate applies to any amount, scaling a known deposit is far quicker than projecting. */
function resizeDeposit<Account extends PlanAccount>(
  known: Deposit<Account>,
  amount: Pence,
  goal: PlanGoal,
): Deposit<Account> {
  const { account, fees, monthlyDeposit } = known;
  if (account.terms.tiers?.length || account.terms.cap)
    return projectDeposit(account, amount, goal);
  const scale = amount / known.amount;
  const taxable = known.taxable.map(interest => interest * scale);
  const interest = Math.round(known.interest * scale);
  return { account, amount, interest, fees, monthlyDeposit, taxable };
}

function tryDeposit<Account extends PlanAccount>(deposit: Deposit<Account>, goal: PlanGoal) {
  const tax = calculateTax(deposit.taxable, goal.tax);
  return { deposit, afterTax: deposit.interest - deposit.fees - tax };
}

const compareCodes = (a: PlanAccount, b: PlanAccount) => (a.code < b.code ? -1 : 1);

const compareTrials = (a: Trial<PlanAccount>, b: Trial<PlanAccount>) =>
  b.afterTax - a.afterTax || compareCodes(a.deposit.account, b.deposit.account);

const beats = (trial: Trial<PlanAccount>, best: Trial<PlanAccount> | undefined) =>
  !best || compareTrials(trial, best) < 0;

/**
 * Tries each account alone, with the whole sum and with each smaller trial amount. It keeps the best
 * ISAs and the best taxed accounts for each amount, one to a licence.
 */
export async function shortlistAccounts<Account extends PlanAccount>(
  accounts: readonly Account[],
  goal: PlanGoal,
  runner: PlanRunner,
) {
  const usable = accounts.filter(account => account.least <= findCapacity(account, goal));
  const rounds = [goal.amount, ...TRIAL_AMOUNTS.filter(amount => amount < goal.amount)].map(
    amount => ({
      amount,
      isas: new Map<string, Trial<Account>>(),
      taxed: new Map<string, Trial<Account>>(),
    }),
  );
  let bestSingle: Trial<Account> | undefined;
  let bestProtected: Trial<Account> | undefined;

  await runner.forEach(usable, account => {
    const { licence, least, most, terms } = account;
    const capacity = findCapacity(account, goal);
    let trial = tryDeposit(projectDeposit(account, capacity, goal), goal);
    // A regular saver can be chosen for the whole sum, although it may hold only part of it.
    if (goal.amount <= Math.min(most, terms.isa ? goal.isaAllowance : Infinity)) {
      if (capacity === goal.amount && beats(trial, bestSingle)) bestSingle = trial;
      const isProtected = capacity + trial.deposit.interest <= FSCS_DEPOSIT_LIMIT;
      if (isProtected && beats(trial, bestProtected)) bestProtected = trial;
    }
    for (const { amount, isas, taxed } of rounds) {
      if (amount < least) break;
      if (amount < capacity) trial = tryDeposit(resizeDeposit(trial.deposit, amount, goal), goal);
      const leaders = terms.isa ? isas : taxed;
      if (beats(trial, leaders.get(licence))) leaders.set(licence, trial);
    }
  });

  const leaders = rounds
    .flatMap(({ isas, taxed }) => [isas, taxed])
    .flatMap(byLicence => [...byLicence.values()].sort(compareTrials).slice(0, MAX_PLAN_ACCOUNTS))
    .map(trial => trial.deposit.account);
  const shortlist = usable.length <= SOLVER_ACCOUNTS ? usable : [...new Set(leaders)];
  return { shortlist: shortlist.sort(compareCodes), bestSingle, bestProtected };
}
