import type { Holding, HoldingComparison, MarketOffer } from '@florin/contract';
import {
  balancesOwed,
  calculateTax,
  createSavingsCalculator,
  repayMortgage,
  type Pence,
} from '@florin/offers';
import { inLondon } from '#lib/time/clock';
import { formatPence, parsePence, parsePercent } from '#service/catalogue/figures';
import type { Scenario } from '#service/catalogue/pricing';

/** A holding's rate for its remaining months, then its later rate. Without one, the rate goes on. */
function listRates({ rate, laterRate, endsOn }: Holding, today: string) {
  const later = { rate: parsePercent(laterRate ?? rate), months: Infinity };
  const timeLeft =
    laterRate && endsOn ? inLondon(endsOn).diff(inLondon(today), 'months') : undefined;
  const months = Math.round(timeLeft?.months ?? 0);
  return { first: months > 0 ? { rate: parsePercent(rate), months } : undefined, later };
}

type Rates = ReturnType<typeof listRates>;

/** Interest less tax, if the customer has given a tax band. */
function calculateKept({ first, later }: Rates, isa: boolean | undefined, scenario: Scenario) {
  const project = createSavingsCalculator({
    aer: (first ?? later).rate,
    paymentsPerYear: 12,
    isa,
    maturity: first && { months: first.months, laterRate: later.rate },
  });
  const { interest, taxable } = project(scenario.amount, scenario.months, scenario);
  return interest - (scenario.tax ? calculateTax(taxable, scenario.tax) : 0);
}

/** The interest in a mortgage's next `months`: what is paid, less what comes off the balance. */
function calculateInterest({ first, later }: Rates, scenario: Scenario, months: number): Pence {
  const terms = { rates: first ? [first, later] : [later], upfrontFee: 0 };
  const repayment = repayMortgage(scenario.amount, terms, scenario.months);
  const paid = repayment.stages
    .flatMap(stage => Array<Pence>(stage.months).fill(stage.payment))
    .slice(0, months)
    .reduce((sum, payment) => sum + payment, 0);
  return Math.max(0, paid - (scenario.amount - (balancesOwed(repayment)[months] ?? 0)));
}

/**
 * Returns a function that sets an offer against each holding of its category, the nearest in amount
 * first. Both are priced for the same amount and term, so that only their rates and fees differ.
 */
export function createHoldingComparer(holdings: readonly Holding[], today: string) {
  const held = holdings.map(holding => ({ ...holding, rates: listRates(holding, today) }));
  return (
    { category, illustration }: Pick<MarketOffer, 'category' | 'illustration'>,
    scenario: Scenario | undefined,
  ): HoldingComparison[] => {
    if (!illustration || !scenario) return [];
    const { dealMonths: months = scenario.months, dealCost, afterTax, earnings } = illustration;
    const distance = ({ amount }: Holding) => Math.abs(parsePence(amount) - scenario.amount);
    return held
      .filter(holding => holding.category === category)
      .sort((a, b) => distance(a) - distance(b))
      .map(({ id, name, isa, rates }) => {
        const gain =
          category === 'mortgage'
            ? calculateInterest(rates, scenario, months) - parsePence(dealCost)
            : parsePence(afterTax ?? earnings) - calculateKept(rates, isa, scenario);
        return { holdingId: id, name, gain: formatPence(gain), months };
      });
  };
}
