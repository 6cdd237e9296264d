import type { Illustration, OfferCategory, OfferFields } from '@florin/contract';
import {
  aprcOf,
  balancesOwed,
  monthlyPremiumFor,
  rateFor,
  rateText,
  repayLoan,
  repayMortgage,
  roundHalfUp,
  savingsAccount,
  yearlyInvestmentCost,
  type Pence,
  type Percent,
} from '@florin/offers';
import {
  amountText,
  mortgageTermsOf,
  paymentsPerYear,
  penceIfGiven,
  penceOf,
  percentOf,
  tiersOf,
} from './figures';

export interface Plan {
  amount: Pence;
  months: number;
}

/** One offer's sums, made ready once. In every score, lower is better for the customer. */
export interface Pricing {
  rateScore(amount: Pence | undefined): number;
  poundsScore(plan: Plan): Pence;
  monthlyScore?(plan: Plan): Pence;
  illustrate(plan: Plan): Illustration;
  /** A value at the start and after each month. */
  chart(plan: Plan): Pence[];
}

const eachMonth = (months: number, valueAt: (month: number) => Pence) =>
  Array.from({ length: months + 1 }, (_, month) => valueAt(month));

function tieredRate(fields: OfferFields, stated: string | undefined) {
  const [headline, tiers] = [percentOf(stated), tiersOf(fields)];
  return (amount?: Pence): Percent =>
    amount === undefined ? headline : rateFor(amount, headline, tiers);
}

function savings(fields: OfferFields): Pricing {
  const { bonusMonths, balanceCap, fixedMonths } = fields;
  const aerFor = tieredRate(fields, fields.aer);
  const run = savingsAccount({
    aer: aerFor(),
    paymentsPerYear: paymentsPerYear(fields),
    tiers: tiersOf(fields),
    bonus: bonusMonths ? { rate: percentOf(fields.bonusRate), months: bonusMonths } : undefined,
    cap: balanceCap
      ? { balance: penceOf(balanceCap), rateAbove: percentOf(fields.rateAboveCap) }
      : undefined,
    maturity: fixedMonths
      ? { months: fixedMonths, laterRate: percentOf(fields.laterRate) }
      : undefined,
    maxMonthlyDeposit: penceIfGiven(fields.maxMonthlyDeposit),
    monthlyFee: penceOf(fields.monthlyFee),
  });
  return {
    rateScore: amount => -aerFor(amount),
    poundsScore({ amount, months }) {
      const { interest, fees } = run(amount, months);
      return fees - interest;
    },
    illustrate({ amount, months }) {
      const { interest, fees, monthlyDeposit } = run(amount, months);
      return {
        interest: amountText(interest),
        fees: amountText(fees),
        earnings: amountText(interest - fees),
        finalBalance: amountText(amount + interest - fees),
        ...(monthlyDeposit !== undefined && { monthlyDeposit: amountText(monthlyDeposit) }),
      };
    },
    chart({ amount, months }) {
      const balances = [amount];
      run(amount, months, earnings => balances.push(amount + earnings));
      return balances;
    },
  };
}

function loan(fields: OfferFields): Pricing {
  const aprFor = tieredRate(fields, fields.apr);
  const repay = ({ amount, months }: Plan) => repayLoan(amount, aprFor(amount), months);
  return {
    rateScore: aprFor,
    poundsScore: plan => repay(plan).total,
    monthlyScore: plan => repay(plan).monthlyPayment,
    illustrate(plan) {
      const { monthlyPayment, total } = repay(plan);
      return {
        monthlyPayment: amountText(monthlyPayment),
        totalRepayable: amountText(total),
        interest: amountText(Math.max(0, total - plan.amount)),
      };
    },
    chart: plan => balancesOwed(repay(plan)),
  };
}

function mortgage(fields: OfferFields): Pricing {
  const terms = mortgageTermsOf(fields);
  const initialRate = percentOf(fields.initialRate);
  const repay = ({ amount, months }: Plan) => repayMortgage(amount, terms, months);
  return {
    rateScore: () => initialRate,
    poundsScore: plan => repay(plan).total,
    monthlyScore: plan => repay(plan).monthlyPayment,
    illustrate(plan) {
      const { monthlyPayment, total, stages } = repay(plan);
      return {
        monthlyPayment: amountText(monthlyPayment),
        totalRepayable: amountText(total),
        interest: amountText(Math.max(0, total - plan.amount - terms.upfrontFee)),
        fees: amountText(terms.upfrontFee),
        aprc: rateText(aprcOf(plan.amount - terms.upfrontFee, stages), 1),
        stages: stages.map(({ months, rate, payment }) => ({
          months,
          rate: rateText(rate),
          monthlyPayment: amountText(payment),
        })),
      };
    },
    chart: plan => balancesOwed(repay(plan)),
  };
}

function investment(fields: OfferFields): Pricing {
  const terms = {
    platformFee: percentOf(fields.platformFee),
    platformFeeCap: penceIfGiven(fields.platformFeeCap),
    fundFee: percentOf(fields.fundFee),
    monthlyFee: penceOf(fields.monthlyFee),
  };
  const yearlyCost = ({ amount }: Plan) => yearlyInvestmentCost(amount, terms);
  return {
    rateScore: () => terms.platformFee + terms.fundFee,
    poundsScore: yearlyCost,
    illustrate: plan => ({ yearlyCost: amountText(yearlyCost(plan)) }),
    chart: plan => eachMonth(plan.months, month => roundHalfUp((yearlyCost(plan) * month) / 12)),
  };
}

function insurance(fields: OfferFields): Pricing {
  const terms = {
    monthlyPremium: penceOf(fields.monthlyPremium),
    premiumPerThousand: penceOf(fields.premiumPerThousand),
  };
  const [fee, leastCover] = [penceOf(fields.upfrontFee), penceOf(fields.minAmount)];
  const premium = ({ amount }: Plan) => monthlyPremiumFor(amount, terms);
  const cost = (plan: Plan) => fee + premium(plan) * plan.months;
  return {
    rateScore: (cover = leastCover) => monthlyPremiumFor(cover, terms),
    poundsScore: cost,
    monthlyScore: premium,
    illustrate: plan => ({
      monthlyPayment: amountText(premium(plan)),
      fees: amountText(fee),
      totalCost: amountText(cost(plan)),
    }),
    chart: plan => eachMonth(plan.months, months => cost({ ...plan, months })),
  };
}

const PRICINGS: Record<OfferCategory, (fields: OfferFields) => Pricing> = {
  savings,
  loan,
  mortgage,
  investment,
  insurance,
};

export const pricingOf = (fields: OfferFields) => PRICINGS[fields.category](fields);
