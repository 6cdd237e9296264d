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
  /** Nominal rates in turn. The last runs to the end of the term, whatever its `months`. */
  rates: readonly { rate: Percent; months: number }[];
  upfrontFee: Pence;
}

/** What one penny a month for this long is worth today. */
const annuity = (monthlyRate: number, months: number) =>
  monthlyRate === 0 ? months : -Math.expm1(-months * Math.log1p(monthlyRate)) / monthlyRate;

const levelPayment = (balance: number, monthlyRate: number, months: number) =>
  roundHalfUp(balance / annuity(monthlyRate, months));

const owedAfter = ({ openingBalance, payment, monthlyRate }: Stage, months: number) =>
  (openingBalance - payment * annuity(monthlyRate, months)) * (1 + monthlyRate) ** months;

/** A loan's APR is an effective rate, so its monthly rate is (1 + APR)^(1/12) − 1. */
export function repayLoan(amount: Pence, apr: Percent, months: number): Repayment {
  const monthlyRate = periodRate(apr, 12);
  const payment = levelPayment(amount, monthlyRate, months);
  return {
    stages: [{ months, payment, rate: apr, monthlyRate, openingBalance: amount }],
    monthlyPayment: payment,
    total: payment * months,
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
  return { stages, monthlyPayment: stages[0]?.payment ?? 0, total };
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
 * The regulation's equation: the yearly rate at which the payments, the first a month away, are
 * worth what the borrower received after fees. Their worth only falls with the rate, so bisect.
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
export const aprcOf = (received: Pence, schedule: readonly Payments[]) =>
  roundRate(solveAprc(received, schedule), 1);

export interface LoanExample {
  amount: Pence;
  months: number;
  apr: Percent;
  monthlyPayment: Pence;
}

/** An APR is quoted to one decimal, so any payment from a rate that rounds to it follows. */
export function paymentFollowsFromApr({ amount, months, apr, monthlyPayment }: LoanExample) {
  const paymentAt = (rate: Percent) => repayLoan(amount, rate, months).monthlyPayment;
  const least = paymentAt(Math.max(0, apr - 0.05));
  return least <= monthlyPayment && monthlyPayment <= paymentAt(apr + 0.05);
}

/** Lenders add up either the rounded or the unrounded payments: half a penny a month apart. */
export const totalsAgree = (stated: Pence, worked: Pence, months: number) =>
  Math.abs(stated - worked) <= Math.ceil(months / 2);
