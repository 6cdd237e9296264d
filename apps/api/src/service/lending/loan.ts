import type { Row } from '@florin/database';
import { calculateInterest, calculateThresholdPrice, type LtvThreshold } from '@florin/money';
import { DAY_MS, inLondon, londonDay } from '#lib/time/clock';

export type Loan = Row<'loans'>;

export const dayAfter = (now: Date, span: { days: number } | { months: number }) =>
  londonDay(inLondon(now).plus(span).toJSDate());

export const isOpen = (loan: Loan) => loan.principal > 0n;

function accruePenceDays({ penceDays, principal, countedTo }: Loan, day: string) {
  const days = Math.max(0, (Date.parse(day) - Date.parse(countedTo)) / DAY_MS);
  return penceDays + principal * BigInt(days);
}

/** All the interest charged from the loan's start up to a day, whether paid or not. */
export const interestCharged = (loan: Loan, day: string) =>
  calculateInterest(accruePenceDays(loan, day));

export const owedOn = (loan: Loan, day: string) =>
  loan.principal + interestCharged(loan, day) - loan.interestPaid;

/**
 * Recomputes the collateral prices at which the loan must be checked. `watchPrice` uses the debt on
 * the due date, so it stays safe as interest accrues. A warned loan may have recovered once the
 * price is above `recoveryPrice`.
 */
export function withTriggerPrices(loan: Loan): Loan {
  const priceAt = (line: LtvThreshold, day: string) =>
    Number(calculateThresholdPrice(line, owedOn(loan, day), loan.collateral, loan.asset));
  return {
    ...loan,
    watchPrice: priceAt(loan.warned ? 'liquidation' : 'warning', loan.dueOn),
    recoveryPrice: loan.warned ? priceAt('recovery', loan.countedTo) : null,
  };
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
      penceDays: accruePenceDays(loan, day),
      countedTo: day > loan.countedTo ? day : loan.countedTo,
    },
  };
}
