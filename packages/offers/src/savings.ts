import { periodRate, roundHalfUp, type Pence, type Percent, type Tier } from './units';

export interface SavingsTerms {
  /** The headline rate, with any bonus. */
  aer: Percent;
  paymentsPerYear: 1 | 12;
  tiers?: readonly Tier[];
  /** The part of every rate that ends. */
  bonus?: { rate: Percent; months: number };
  cap?: { balance: Pence; rateAbove: Percent };
  /** When the account matures, and what the money earns afterwards. */
  maturity?: { months: number; laterRate: Percent };
  /** Makes it a regular saver, which is fed monthly until it matures. */
  maxMonthlyDeposit?: Pence;
  monthlyFee?: Pence;
}

export interface SavingsOutcome {
  interest: Pence;
  fees: Pence;
  /** Only for a regular saver. */
  monthlyDeposit: Pence | undefined;
}

/** Called after each month with the interest so far, less fees. */
type MonthWatcher = (earnings: Pence) => void;

export const grossFromAer = (aer: Percent, paymentsPerYear: number): Percent =>
  periodRate(aer, paymentsPerYear) * paymentsPerYear * 100;

/**
 * Works out an account's rates once, and gives the function that runs it for an amount and a term.
 * Interest builds up monthly at the gross rate, and itself earns from the day it is paid. Money
 * that a regular saver has not yet taken earns nothing.
 */
export function savingsAccount(terms: SavingsTerms) {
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

  return (amount: Pence, months: number, watch?: MonthWatcher): SavingsOutcome => {
    const depositMonths = Math.min(months, lastMonth);
    const monthlyDeposit =
      maxMonthlyDeposit && Math.min(maxMonthlyDeposit, Math.floor(amount / depositMonths));
    let balance = monthlyDeposit === undefined ? amount : 0;
    let interest = 0;
    let unpaid = 0;
    for (let month = 1; month <= months; month += 1) {
      if (monthlyDeposit && month <= depositMonths) balance += monthlyDeposit;
      const earned = monthsInterest(balance, month);
      interest += earned;
      unpaid += earned;
      if (paymentsPerYear === 12 || month % 12 === 0 || month === lastMonth) {
        balance += unpaid;
        unpaid = 0;
      }
      watch?.(roundHalfUp(interest) - monthlyFee * month);
    }
    return { interest: roundHalfUp(interest), fees: monthlyFee * months, monthlyDeposit };
  };
}
