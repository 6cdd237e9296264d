import type { TaxSchedule } from './tax';
import { periodRate, roundHalfUp, type Pence, type Percent, type Tier } from './units';

export interface SavingsTerms {
  /** The headline rate, with any bonus. */
  aer: Percent;
  paymentsPerYear: 1 | 12;
  /** A cash ISA's interest is never taxed. */
  isa?: boolean;
  tiers?: readonly Tier[];
  /** An introductory bonus. It is included in every rate, and ends after `months`. */
  bonus?: { rate: Percent; months: number };
  cap?: { balance: Pence; rateAbove: Percent };
  /** When the account matures, the rate afterwards, and whether nothing can be drawn until then. */
  maturity?: { months: number; laterRate: Percent; locked?: boolean };
  /** Set only for a regular saver, which takes a deposit each month until it matures. */
  maxMonthlyDeposit?: Pence;
  monthlyFee?: Pence;
}

export interface SavingsOutcome {
  interest: Pence;
  fees: Pence;
  /** Only for a regular saver. */
  monthlyDeposit: Pence | undefined;
  /** Given a tax schedule, the taxable interest that the saver can draw in each of its years. */
  taxable: number[];
}

interface ProjectionOptions {
  tax?: TaxSchedule;
  /** Called after each month with what has been paid in, plus the interest so far, less fees. */
  watch?: (balance: Pence) => void;
}

export type SavingsCalculator = ReturnType<typeof createSavingsCalculator>;

export const grossFromAer = (aer: Percent, paymentsPerYear: number): Percent =>
  periodRate(aer, paymentsPerYear) * paymentsPerYear * 100;

/**
 * Returns a function that projects this account for an amount and a term. Interest accrues monthly
 * at the gross rate, and compounds once it is paid. Money that is not yet paid into a regular saver
 * earns nothing.
 */
export function createSavingsCalculator(terms: SavingsTerms) {
  const { paymentsPerYear, bonus, cap, maturity, maxMonthlyDeposit, monthlyFee = 0 } = terms;
  const monthly = (aer: Percent) => grossFromAer(Math.max(0, aer), paymentsPerYear) / 1200;
  const bands = [{ from: 0, rate: terms.aer }, ...(terms.tiers ?? [])].map(({ from, rate }) => ({
    from,
    withBonus: monthly(rate),
    afterBonus: monthly(rate - (bonus?.rate ?? 0)),
  }));
  const capBalance = cap?.balance ?? Infinity;
  const rateAboveCap = monthly(cap?.rateAbove ?? 0);
  const rateOnceMatured = monthly(maturity?.laterRate ?? 0);
  const bonusMonths = bonus?.months ?? 0;
  const lastMonth = maturity?.months ?? Infinity;
  const firstDrawMonth = maturity?.locked ? lastMonth : 0;

  function monthsInterest(balance: number, month: number) {
    if (month > lastMonth) return balance * rateOnceMatured;
    let rate = 0;
    for (const band of bands) {
      if (balance < band.from) break;
      rate = month > bonusMonths ? band.afterBonus : band.withBonus;
    }
    return balance > capBalance
      ? capBalance * rate + (balance - capBalance) * rateAboveCap
      : balance * rate;
  }

  /** The interest over a run of months at one month's rates. Monthly interest compounds within it. */
  function runInterest(balance: number, month: number, length: number) {
    if (paymentsPerYear === 1) return monthsInterest(balance, month) * length;
    let earned = 0;
    for (let paid = 0; paid < length; paid += 1) earned += monthsInterest(balance + earned, month);
    return earned;
  }

  /** The last month before the rate changes, the term ends or a new year starts. */
  const findRunEnd = (month: number, months: number, yearOffset: number) =>
    Math.min(
      Math.ceil((month + yearOffset) / 12) * 12 - yearOffset,
      month <= bonusMonths ? bonusMonths : months,
      month <= lastMonth ? lastMonth : months,
      months,
    );

  return (amount: Pence, months: number, options: ProjectionOptions = {}): SavingsOutcome => {
    const { watch } = options;
    const tax = terms.isa ? undefined : options.tax;
    const taxable = tax?.years.map(() => 0) ?? [];
    const depositMonths = Math.min(months, lastMonth);
    const monthlyDeposit =
      maxMonthlyDeposit && Math.min(maxMonthlyDeposit, Math.floor(amount / depositMonths));
    // Yearly interest is paid on the account's anniversary. Monthly interest is summed by tax year.
    const yearOffset = tax && paymentsPerYear === 12 ? tax.monthsElapsed + 1 : 0;
    let balance = monthlyDeposit === undefined ? amount : 0;
    let interest = 0;
    let unpaid = 0;
    let drawable = 0;
    for (let month = 1; month <= months; month += 1) {
      const isPayingIn = monthlyDeposit && month <= depositMonths;
      if (isPayingIn) balance += monthlyDeposit;
      const runEnd = isPayingIn || watch ? month : findRunEnd(month, months, yearOffset);
      const earned = runInterest(balance, month, runEnd - month + 1);
      month = runEnd;
      interest += earned;
      unpaid += earned;
      // Closing the account at the end of the term also pays the interest that has built up.
      if (paymentsPerYear === 12 || month % 12 === 0 || month === lastMonth || month === months) {
        balance += unpaid;
        unpaid = 0;
        if (tax && month >= firstDrawMonth) {
          const year = Math.floor((tax.monthsElapsed + month) / 12);
          taxable[year] = (taxable[year] ?? 0) + interest - drawable;
          drawable = interest;
        }
      }
      watch?.(roundHalfUp(balance + unpaid) - monthlyFee * month);
    }
    return { interest: roundHalfUp(interest), fees: monthlyFee * months, monthlyDeposit, taxable };
  };
}
