import { createSavingsCalculator, type SavingsTerms } from '../savings';
import { selectTierRate, type Pence } from '../units';
import { FSCS_DEPOSIT_LIMIT } from '../wording';
import { findCapacity, projectDeposit, type PlanAccount, type PlanGoal } from './accounts';

/** Large enough that rounding its interest to the penny does not affect a growth factor. */
const REFERENCE_AMOUNT: Pence = 1e12;

function findProtectedCapacity(account: PlanAccount, goal: PlanGoal): Pence {
  const isProtected = (amount: Pence) =>
    amount + projectDeposit(account, amount, goal).interest <= FSCS_DEPOSIT_LIMIT;
  let [low, high] = [0, findCapacity(account, goal)];
  if (isProtected(high)) return high;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (isProtected(middle)) low = middle;
    else high = middle;
  }
  return low;
}

/**
 * The rate changes when the balance reaches a tier or a cap. This lists that amount, and the smaller
 * ones that grow to it: in each year if interest is paid yearly, and otherwise just within the term.
 */
function listAmountsReaching(balance: Pence, terms: SavingsTerms, termMonths: number) {
  const { aer, tiers = [], paymentsPerYear, bonus, maturity } = terms;
  const rateBelow = selectTierRate(balance - 1, aer, tiers);
  const project = createSavingsCalculator({ aer: rateBelow, paymentsPerYear, bonus });
  const lastMonth = Math.min(termMonths, maturity?.months ?? Infinity) - 1;
  const anniversaries = Array.from({ length: lastMonth / 12 }, (_, year) => (year + 1) * 12);
  return [0, ...(paymentsPerYear === 1 ? anniversaries : [lastMonth])].map(months =>
    Math.ceil(balance / (1 + project(REFERENCE_AMOUNT, months).interest / REFERENCE_AMOUNT)),
  );
}

/** The ranges of amounts over which the account's interest is a straight line, or close to one. */
export function listSegments<Account extends PlanAccount>(account: Account, goal: PlanGoal) {
  const { least, terms } = account;
  const most = findProtectedCapacity(account, goal);
  if (most < least) return [];
  const { tiers = [], cap } = terms;
  const edges = [...tiers.map(tier => tier.from), ...(cap ? [cap.balance + 1] : [])]
    .flatMap(balance => listAmountsReaching(balance, terms, goal.months))
    .filter(edge => least < edge && edge <= most);
  const starts = [...new Set([least, ...edges])].sort((a, b) => a - b);
  return starts.map((start, index) => ({
    low: projectDeposit(account, start, goal),
    high: projectDeposit(account, (starts[index + 1] ?? most + 1) - 1, goal),
  }));
}
