import {
  LOAN_TERMS,
  POUND,
  valueCollateral,
  calculateCost,
  formatMoney,
  hasReached,
  calculateRate,
  type LtvThreshold,
  type Priced,
} from '@florin/money';
import { inLondon, londonDay } from '#lib/time/clock';
import { credit, debitByOperator, exchangeLegs, type Leg } from '#service/ledger/legs';
import type { NewNotification } from '#service/notifications/notifications.service';
import { releaseLegs } from './collateral';
import {
  applyPayment,
  dayAfter,
  isOpen,
  owedOn,
  withTriggerPrices,
  type Loan,
  type Repayment,
} from './loan';
import { POOL_NAME, collectionLegs, pounds } from './pool';

const NOTICE_DAYS = 7;
const MIN_NOTICE_DAYS = 3;

/** The dates that a check compares loans with, computed once for all of them. */
export const computeCheckDates = (now: Date) => ({
  today: londonDay(now),
  noticeIfDueBy: dayAfter(now, { days: NOTICE_DAYS }),
  soonestLastDay: dayAfter(now, { days: MIN_NOTICE_DAYS }),
});

type CheckDates = ReturnType<typeof computeCheckDates>;

/** What happens to one loan at a check. */
export interface LoanAction {
  loan: Loan;
  notifications: NewNotification[];
  sale?: { repayment: Repayment; legs: Leg[]; reason: string };
}

const gbp = (amount: bigint) => formatMoney(amount, 'GBP');
const smaller = (a: bigint, b: bigint) => (a < b ? a : b);

const buildNotification = (
  { id, userId }: Loan,
  type: NewNotification['type'],
  title: string,
  body: string,
): NewNotification => ({
  userId,
  type,
  title,
  body,
  subject: { kind: 'loan', id },
});

/** Sells collateral and closes the loan. The pool is paid in full, by the operator if need be. */
function liquidate(
  loan: Loan,
  sold: bigint,
  price: Priced,
  today: string,
  cause: string,
): LoanAction {
  const owed = owedOn(loan, today);
  const proceeds = valueCollateral(sold, price);
  const paid = smaller(proceeds, owed);
  const repayment = applyPayment(loan, owed, today);
  const coins = formatMoney(sold, loan.asset);
  const legs = [
    credit(loan.userId, pounds(proceeds), {
      type: 'liquidation',
      counterparty: POOL_NAME,
      reference: `${coins} sold`,
      rate: calculateRate(price, POUND),
    }),
    debitByOperator(loan.userId, pounds(paid), { type: 'repayment', counterparty: POOL_NAME }),
    ...collectionLegs(repayment),
    ...releaseLegs(loan, sold),
    ...exchangeLegs({ asset: loan.asset, amount: sold }, pounds(proceeds + owed - paid)),
  ];
  const returned = [
    ...(sold < loan.collateral ? [formatMoney(loan.collateral - sold, loan.asset)] : []),
    ...(proceeds > paid ? [gbp(proceeds - paid)] : []),
  ].join(' and ');
  const ending = returned ? `${returned} came back to you.` : 'You owe nothing more.';
  const reason = `${cause}, so ${coins} was sold for ${gbp(proceeds)} against your debt of ${gbp(owed)}. ${ending}`;
  return {
    loan: repayment.loan,
    notifications: [buildNotification(loan, 'loan_liquidated', 'Your collateral was sold', reason)],
    sale: { repayment, legs, reason },
  };
}

function buildDueNotice(loan: Loan, lastDay: string, today: string) {
  const body = `Repay ${gbp(owedOn(loan, today))} and each day’s interest by ${inLondon(lastDay).toFormat('d MMMM yyyy')}, or the loan will be settled from your collateral.`;
  return buildNotification(loan, 'loan_due', 'Your loan is due', body);
}

function buildWarning(loan: Loan) {
  const body = `Your ${loan.asset} loan has reached ${LOAN_TERMS.warning}% loan-to-value. At ${LOAN_TERMS.liquidation}% your collateral is sold. Repay some of the loan to keep it.`;
  return buildNotification(loan, 'loan_warning', 'Your collateral is at risk', body);
}

/**
 * Decides what happens to a loan, if anything. Without a fresh price, it can get only a due notice.
 */
export function planLoanAction(
  loan: Loan,
  price: Priced | undefined,
  dates: CheckDates,
): LoanAction | undefined {
  if (!isOpen(loan)) return undefined;
  const { today, noticeIfDueBy, soonestLastDay } = dates;
  const owed = owedOn(loan, today);
  const reached = (line: LtvThreshold) =>
    price !== undefined && hasReached(line, owed, valueCollateral(loan.collateral, price));

  if (price && reached('liquidation')) {
    const cause = `Your loan reached ${LOAN_TERMS.liquidation}% loan-to-value`;
    return liquidate(loan, loan.collateral, price, today, cause);
  }
  if (price && loan.lastDay && today > loan.lastDay) {
    const enough = smaller(calculateCost(owed, price, POUND), loan.collateral);
    return liquidate(loan, enough, price, today, 'Your loan passed its term unpaid');
  }

  const warn = !loan.warned && reached('warning');
  const recovered = loan.warned && price !== undefined && !reached('recovery');
  const giveNotice = !loan.lastDay && loan.dueOn <= noticeIfDueBy;
  if (!warn && !recovered && !giveNotice) return undefined;
  const lastDay = loan.dueOn > soonestLastDay ? loan.dueOn : soonestLastDay;
  return {
    loan: withTriggerPrices({
      ...loan,
      warned: warn || (loan.warned && !recovered),
      lastDay: giveNotice ? lastDay : loan.lastDay,
    }),
    notifications: [
      ...(warn ? [buildWarning(loan)] : []),
      ...(giveNotice ? [buildDueNotice(loan, lastDay, today)] : []),
    ],
  };
}
