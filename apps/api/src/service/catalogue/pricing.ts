import type { Illustration, OfferCategory, OfferFields } from '@florin/contract';
import {
  calculateAprc,
  balancesOwed,
  calculateMonthlyPremium,
  calculateTax,
  measureDeal,
  selectTierRate,
  formatRate,
  repayLoan,
  repayMortgage,
  roundHalfUp,
  createSavingsCalculator,
  calculateYearlyInvestmentCost,
  type Pence,
  type Percent,
  type PlanAccount,
  type TaxSchedule,
} from '@florin/offers';
import {
  formatPence,
  parseMortgageTerms,
  parseOptionalPence,
  parsePence,
  parsePercent,
  parseSavingsTerms,
  parseTiers,
} from './figures';
import { isWithin, parseLimits } from './limits';

export interface Scenario {
  amount: Pence;
  months: number;
  /** Set when a saver has given their tax band. */
  tax?: TaxSchedule;
}

export interface LargerLoan {
  amount: Pence;
  total: Pence;
}

/** Scores are whole numbers, so a rate or a monthly average is counted in thousandths. */
export const SCORE_STEPS = 1000;

/** One offer's calculations, prepared once. A lower score is better for the customer. */
export interface Pricing {
  rateScore(amount: Pence | undefined): number;
  poundsScore(scenario: Scenario): number;
  monthlyScore?(scenario: Scenario): Pence;
  totalScore?(scenario: Scenario): Pence;
  /** The cheapest larger amount of this loan, if it repays less than `totalToBeat`. */
  findLargerLoan?(scenario: Scenario, totalToBeat: Pence): LargerLoan | undefined;
  savings?: Pick<PlanAccount, 'terms' | 'project'>;
  illustrate(scenario: Scenario): Illustration;
  /** The balance or the cost so far, at the start and after each month. */
  chart(scenario: Scenario): Pence[];
}

export const formatLargerLoan = ({ amount, total }: LargerLoan, totalToBeat: Pence) => ({
  amount: formatPence(amount),
  totalRepayable: formatPence(total),
  saving: formatPence(totalToBeat - total),
});

const eachMonth = (months: number, valueAt: (month: number) => Pence) =>
  Array.from({ length: months + 1 }, (_, month) => valueAt(month));

function tieredRate(fields: OfferFields, stated: string | undefined) {
  const [headline, tiers] = [parsePercent(stated), parseTiers(fields)];
  return (amount?: Pence): Percent =>
    amount === undefined ? headline : selectTierRate(amount, headline, tiers);
}

function priceSavings(fields: OfferFields): Pricing {
  const aerFor = tieredRate(fields, fields.aer);
  const terms = parseSavingsTerms(fields);
  const project = createSavingsCalculator(terms);
  return {
    savings: { terms, project },
    rateScore: amount => -aerFor(amount),
    poundsScore(scenario) {
      const { interest, fees, taxable } = project(scenario.amount, scenario.months, scenario);
      return fees - interest + (scenario.tax ? calculateTax(taxable, scenario.tax) : 0);
    },
    illustrate(scenario) {
      const { amount, months } = scenario;
      const { interest, fees, monthlyDeposit, taxable } = project(amount, months, scenario);
      const earnings = interest - fees;
      const tax = scenario.tax && calculateTax(taxable, scenario.tax);
      return {
        interest: formatPence(interest),
        fees: formatPence(fees),
        earnings: formatPence(earnings),
        finalBalance: formatPence(amount + earnings),
        ...(tax !== undefined && { tax: formatPence(tax), afterTax: formatPence(earnings - tax) }),
        ...(monthlyDeposit !== undefined && { monthlyDeposit: formatPence(monthlyDeposit) }),
      };
    },
    chart({ amount, months }) {
      const balances = [terms.maxMonthlyDeposit ? 0 : amount];
      project(amount, months, { watch: balance => balances.push(balance) });
      return balances;
    },
  };
}

function priceLoan(fields: OfferFields): Pricing {
  const aprFor = tieredRate(fields, fields.apr);
  const repay = ({ amount, months }: Scenario) => repayLoan(amount, aprFor(amount), months);
  const range = parseLimits(fields).amount;
  const thresholds = [range.least ?? 0, ...parseTiers(fields).map(tier => tier.from)].filter(
    amount => isWithin(amount, range),
  );

  function findLargerLoan({ amount: asked, months }: Scenario, totalToBeat: Pence) {
    let best: LargerLoan | undefined;
    for (const amount of thresholds) {
      if (amount <= asked || amount >= totalToBeat) continue;
      const { total } = repay({ amount, months });
      if (total < (best?.total ?? totalToBeat)) best = { amount, total };
    }
    return best;
  }

  return {
    findLargerLoan,
    rateScore: aprFor,
    poundsScore: scenario => repay(scenario).total,
    monthlyScore: scenario => repay(scenario).monthlyPayment,
    illustrate(scenario) {
      const { monthlyPayment, total } = repay(scenario);
      const larger = findLargerLoan(scenario, total);
      return {
        monthlyPayment: formatPence(monthlyPayment),
        totalRepayable: formatPence(total),
        interest: formatPence(total - scenario.amount),
        ...(larger && { largerLoan: formatLargerLoan(larger, total) }),
      };
    },
    chart: scenario => balancesOwed(repay(scenario)),
  };
}

function priceMortgage(fields: OfferFields): Pricing {
  const terms = parseMortgageTerms(fields);
  const initialRate = parsePercent(fields.initialRate);
  const repay = ({ amount, months }: Scenario) => repayMortgage(amount, terms, months);
  return {
    rateScore: () => initialRate,
    poundsScore(scenario) {
      const { cost, months } = measureDeal(repay(scenario), terms);
      return Math.round((cost * SCORE_STEPS) / months);
    },
    monthlyScore: scenario => repay(scenario).monthlyPayment,
    totalScore: scenario => repay(scenario).total,
    illustrate(scenario) {
      const repayment = repay(scenario);
      const { monthlyPayment, total, stages } = repayment;
      const deal = measureDeal(repayment, terms);
      return {
        dealCost: formatPence(deal.cost),
        dealMonths: deal.months,
        dealInterest: formatPence(deal.interest),
        balanceLeft: formatPence(deal.balanceLeft),
        monthlyPayment: formatPence(monthlyPayment),
        totalRepayable: formatPence(total),
        interest: formatPence(total - scenario.amount - terms.upfrontFee),
        fees: formatPence(terms.upfrontFee),
        aprc: formatRate(calculateAprc(scenario.amount - terms.upfrontFee, stages), 1),
        stages: stages.map(({ months, rate, payment }) => ({
          months,
          rate: formatRate(rate),
          monthlyPayment: formatPence(payment),
        })),
      };
    },
    chart: scenario => balancesOwed(repay(scenario)),
  };
}

function priceInvestment(fields: OfferFields): Pricing {
  const terms = {
    platformFee: parsePercent(fields.platformFee),
    platformFeeCap: parseOptionalPence(fields.platformFeeCap),
    fundFee: parsePercent(fields.fundFee),
    monthlyFee: parsePence(fields.monthlyFee),
  };
  const yearlyCost = ({ amount }: Scenario) => calculateYearlyInvestmentCost(amount, terms);
  return {
    rateScore: () => terms.platformFee + terms.fundFee,
    poundsScore: yearlyCost,
    illustrate: scenario => ({ yearlyCost: formatPence(yearlyCost(scenario)) }),
    chart: scenario =>
      eachMonth(scenario.months, month => roundHalfUp((yearlyCost(scenario) * month) / 12)),
  };
}

function priceInsurance(fields: OfferFields): Pricing {
  const terms = {
    monthlyPremium: parsePence(fields.monthlyPremium),
    premiumPerThousand: parsePence(fields.premiumPerThousand),
  };
  const [fee, leastCover] = [parsePence(fields.upfrontFee), parsePence(fields.minAmount)];
  const premium = ({ amount }: Scenario) => calculateMonthlyPremium(amount, terms);
  const cost = (scenario: Scenario) => fee + premium(scenario) * scenario.months;
  return {
    rateScore: (cover = leastCover) => calculateMonthlyPremium(cover, terms),
    poundsScore: cost,
    monthlyScore: premium,
    illustrate: scenario => ({
      monthlyPayment: formatPence(premium(scenario)),
      fees: formatPence(fee),
      totalCost: formatPence(cost(scenario)),
    }),
    chart: scenario => eachMonth(scenario.months, months => cost({ ...scenario, months })),
  };
}

const PRICINGS: Record<OfferCategory, (fields: OfferFields) => Pricing> = {
  savings: priceSavings,
  loan: priceLoan,
  mortgage: priceMortgage,
  investment: priceInvestment,
  insurance: priceInsurance,
};

export const buildPricing = (fields: OfferFields) => PRICINGS[fields.category](fields);
