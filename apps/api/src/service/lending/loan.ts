import type { Row } from '@florin/database';
import { interestOn, priceAtLine } from '@florin/money';
import { DAY_MS, inLondon, londonDay } from '#lib/clock';

export type Loan = Row<'loans'>;

export const dayAfter = (now: Date, span: { days: number } | { months: number }) =>
  londonDay(inLondon(now).plus(span).toJSDate());

export const isOpen = (loan: Loan) => loan.principal > 0n;

function penceDaysOn({ penceDays, principal, countedTo }: Loan, day: string) {
  const days = Math.max(0, (Date.parse(day) - Date.parse(countedTo)) / DAY_MS);
  return penceDays + principal * BigInt(days);
}

/** All the interest of the loan's life up to a day, paid or not. */
export const interestCharged = (loan: Loan, day: string) => interestOn(penceDaysOn(loan, day));

export const owedOn = (loan: Loan, day: string) =>
  loan.principal + interestCharged(loan, day) - loan.interestPaid;

/** Works out again the price under which the loan needs looking at. */
export function watched(loan: Loan): Loan {
  const line = loan.warned ? 'liquidation' : 'warning';
  const price = priceAtLine(line, owedOn(loan, loan.dueOn), loan.collateral, loan.asset);
  return { ...loan, watchPrice: Number(price) };
}

export interface Repayment {
  /** The loan as it is afterwards. */
  loan: Loan;
  interest: bigint;
  principal: bigint;
}

/** Takes a payment of at most what is owed: interest first, then principal. */
export function applyPayment(loan: Loan, amount: bigint, day: string): Repayment {
  const interestDue = owedOn(loan, day) - loan.principal;
  const interest = amount < interestDue ? amount : interestDue;
  const principal = amount - interest;
  return {
    interest,
    principal,
    loan: {
      ...loan,
      principal: loan.principal - principal,
      interestPaid: loan.interestPaid + interest,
      penceDays: penceDaysOn(loan, day),
      countedTo: day > loan.countedTo ? day : loan.countedTo,
    },
  };
}
