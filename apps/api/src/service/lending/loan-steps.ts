import {
  LOAN_TERMS,
  POUND,
  collateralWorth,
  costOf,
  formatMoney,
  hasReached,
  rateBetween,
  type Priced,
} from '@florin/money';
import { inLondon, londonDay } from '#lib/clock';
import { credit, debit, exchangeLegs, type Leg } from '#service/ledger/legs';
import type { News } from '#service/notifications/notifications.service';
import { releaseLegs } from './collateral';
import { applyPayment, dayAfter, isOpen, owedOn, watched, type Loan, type Repayment } from './loan';
import { POOL_NAME, collectionLegs, pounds } from './pool';

const NOTICE_DAYS = 7;
const LEAST_NOTICE_DAYS = 3;

/** The days that a check goes by, worked out once and not for each loan. */
export const momentOf = (now: Date) => ({
  today: londonDay(now),
  noticeIfDueBy: dayAfter(now, { days: NOTICE_DAYS }),
  soonestLastDay: dayAfter(now, { days: LEAST_NOTICE_DAYS }),
});

type Moment = ReturnType<typeof momentOf>;

/** What happens to one loan at a check. */
export interface Step {
  loan: Loan;
  news: News[];
  sale?: { repayment: Repayment; legs: Leg[]; reason: string };
}

const gbp = (amount: bigint) => formatMoney(amount, 'GBP');
const smaller = (a: bigint, b: bigint) => (a < b ? a : b);

const about = ({ id, userId }: Loan, type: string, title: string, body: string): News => ({
  userId,
  type,
  title,
  body,
  subject: { kind: 'loan', id },
});

/** Sells collateral and closes the loan. The pool is paid in full, by the operator if need be. */
function sell(loan: Loan, sold: bigint, price: Priced, today: string, cause: string): Step {
  const owed = owedOn(loan, today);
  const proceeds = collateralWorth(sold, price);
  const paid = smaller(proceeds, owed);
  const repayment = applyPayment(loan, owed, today);
  const coins = formatMoney(sold, loan.asset);
  const legs = [
    credit(loan.userId, pounds(proceeds), {
      type: 'liquidation',
      counterparty: POOL_NAME,
      reference: `${coins} sold`,
      rate: rateBetween(price, POUND),
    }),
    debit(loan.userId, pounds(paid), { type: 'repayment', counterparty: POOL_NAME }),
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
    news: [about(loan, 'loan_liquidated', 'Your collateral was sold', reason)],
    sale: { repayment, legs, reason },
  };
}

function dueNotice(loan: Loan, lastDay: string, today: string) {
  const body = `Repay ${gbp(owedOn(loan, today))} and each day’s interest by ${inLondon(lastDay).toFormat('d MMMM yyyy')}, or the loan will be settled from your collateral.`;
  return about(loan, 'loan_due', 'Your loan is due', body);
}

function warning(loan: Loan) {
  const body = `Your ${loan.asset} loan has reached ${LOAN_TERMS.warning}% loan-to-value. At ${LOAN_TERMS.liquidation}% your collateral is sold. Repay some of the loan to keep it.`;
  return about(loan, 'loan_warning', 'Your collateral is at risk', body);
}

/** What is due to happen to a loan, if anything. With no fresh price it can only be given notice. */
export function stepFor(loan: Loan, price: Priced | undefined, moment: Moment): Step | undefined {
  if (!isOpen(loan)) return undefined;
  const { today, noticeIfDueBy, soonestLastDay } = moment;
  const owed = owedOn(loan, today);
  const reached = (line: 'warning' | 'liquidation') =>
    price !== undefined && hasReached(line, owed, collateralWorth(loan.collateral, price));

  if (price && reached('liquidation')) {
    const cause = `Your loan reached ${LOAN_TERMS.liquidation}% loan-to-value`;
    return sell(loan, loan.collateral, price, today, cause);
  }
  if (price && loan.lastDay && today > loan.lastDay) {
    const enough = smaller(costOf(owed, price, POUND), loan.collateral);
    return sell(loan, enough, price, today, 'Your loan passed its term unpaid');
  }

  const warn = !loan.warned && reached('warning');
  const giveNotice = !loan.lastDay && loan.dueOn <= noticeIfDueBy;
  if (!warn && !giveNotice) return undefined;
  const lastDay = loan.dueOn > soonestLastDay ? loan.dueOn : soonestLastDay;
  return {
    loan: watched({
      ...loan,
      warned: loan.warned || warn,
      lastDay: giveNotice ? lastDay : loan.lastDay,
    }),
    news: [
      ...(warn ? [warning(loan)] : []),
      ...(giveNotice ? [dueNotice(loan, lastDay, today)] : []),
    ],
  };
}
