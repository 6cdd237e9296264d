import { periodRate, roundHalfUp, roundRate, type Pence, type Percent } from './units';

/** A run of equal monthly payments. */
export interface Payments {
  months: number;
  payment: Pence;
}

export interface Stage extends Payments {
  rate: Percent;
  monthlyRate: number;
  openingBalance: number;
}

export interface Repayment {
  stages: Stage[];
  /** The first payment. */
  monthlyPayment: Pence;
  /** Every payment, and the fee. */
  total: Pence;
}

export interface MortgageTerms {
  /** Nominal rates in order. The last runs to the end of the term, whatever its `months`. */
  rates: readonly { rate: Percent; months: number }[];
  upfrontFee: Pence;
  cashback?: Pence;
}

/** The annuity factor: the present value of one penny a month for this many months. */
const annuity = (monthlyRate: number, months: number) =>
  monthlyRate === 0 ? months : -Math.expm1(-months * Math.log1p(monthlyRate)) / monthlyRate;

const levelPayment = (balance: number, monthlyRate: number, months: number) =>
  roundHalfUp(balance / annuity(monthlyRate, months));

const owedAfter = ({ openingBalance, payment, monthlyRate }: Stage, months: number) =>
  (openingBalance - payment * annuity(monthlyRate, months)) * (1 + monthlyRate) ** months;

/**
 * A loan's APR is an effective rate, so its monthly rate is (1 + APR)^(1/12) − 1. With no interest to
 * absorb the rounding, the last payment is adjusted so that exactly the amount is repaid.
 */
export function repayLoan(amount: Pence, apr: Percent, months: number): Repayment {
  const monthlyRate = periodRate(apr, 12);
  const payment = levelPayment(amount, monthlyRate, months);
  return {
    stages: [{ months, payment, rate: apr, monthlyRate, openingBalance: amount }],
    monthlyPayment: payment,
    total: apr === 0 ? amount : Math.max(amount, payment * months),
  };
}

/** A mortgage charges its nominal rate / 12, and each new rate resets the payment. */
export function repayMortgage(amount: Pence, terms: MortgageTerms, months: number): Repayment {
  const stages: Stage[] = [];
  let openingBalance = amount;
  let monthsLeft = months;
  let total = terms.upfrontFee;
  for (const step of terms.rates) {
    const monthlyRate = step.rate / 1200;
    const stage = {
      months: step === terms.rates.at(-1) ? monthsLeft : Math.min(step.months, monthsLeft),
      payment: levelPayment(openingBalance, monthlyRate, monthsLeft),
      rate: step.rate,
      monthlyRate,
      openingBalance,
    };
    stages.push(stage);
    total += stage.payment * stage.months;
    monthsLeft -= stage.months;
    if (monthsLeft === 0) break;
    openingBalance = owedAfter(stage, stage.months);
  }
  return {
    stages,
    monthlyPayment: stages[0]?.payment ?? 0,
    total: Math.max(total, amount + terms.upfrontFee),
  };
}

/**
 * The cost of a mortgage's first rate: its interest and the fee, less cashback. Payments alone would
 * mislead, since different rates leave different balances.
 */
export function measureDeal({ stages: [deal, next] }: Repayment, terms: MortgageTerms) {
  const { months = 0, payment = 0, openingBalance = 0 } = deal ?? {};
  const balanceLeft = Math.max(0, roundHalfUp(next?.openingBalance ?? 0));
  const interest = Math.max(0, payment * months - (openingBalance - balanceLeft));
  return {
    months,
    balanceLeft,
    interest,
    cost: interest + terms.upfrontFee - (terms.cashback ?? 0),
  };
}

/** What is owed at the start and after each payment. The last payment clears the odd pence. */
export function balancesOwed({ stages }: Repayment): Pence[] {
  const beforeEachPayment = stages.flatMap(stage =>
    Array.from({ length: stage.months }, (_, paid) =>
      Math.max(0, roundHalfUp(owedAfter(stage, paid))),
    ),
  );
  return [...beforeEachPayment, 0];
}

const HIGHEST_APR = 10_000;
const HALVINGS = 50;

/**
 * Solves the FCA's APRC equation: the yearly rate at which the present value of the payments, the
 * first a month away, equals what the borrower received after fees. Present value falls as the rate
 * rises, so bisection finds it.
 */
export function solveAprc(received: Pence, schedule: readonly Payments[]): Percent {
  const worthAt = (apr: Percent) => {
    const monthlyRate = periodRate(apr, 12);
    return schedule.reduceRight(
      (later, { months, payment }) =>
        payment * annuity(monthlyRate, months) + later / (1 + monthlyRate) ** months,
      0,
    );
  };
  let [low, high] = [0, HIGHEST_APR];
  for (let step = 0; step < HALVINGS; step += 1) {
    const middle = (low + high) / 2;
    if (worthAt(middle) > received) low = middle;
    else high = middle;
  }
  return low;
}

/** The APR or APRC as it is quoted, to one decimal. */
export const calculateAprc = (received: Pence, schedule: readonly Payments[]) =>
  roundRate(solveAprc(received, schedule), 1);

export interface LoanExample {
  amount: Pence;
  months: number;
  apr: Percent;
  monthlyPayment: Pence;
}

/** An APR is quoted to one decimal, so this accepts a payment from any rate that rounds to it. */
export function paymentFollowsFromApr({ amount, months, apr, monthlyPayment }: LoanExample) {
  const paymentAt = (rate: Percent) => repayLoan(amount, rate, months).monthlyPayment;
  const least = paymentAt(Math.max(0, apr - 0.05));
  return least <= monthlyPayment && monthlyPayment <= paymentAt(apr + 0.05);
}

/**
 * Lenders total either the rounded or the unrounded payments, so half a penny a month is allowed.
 */
export const totalsAgree = (stated: Pence, worked: Pence, months: number) =>
  Math.abs(stated - worked) <= Math.ceil(months / 2);
