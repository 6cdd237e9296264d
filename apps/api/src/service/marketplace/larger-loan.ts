import { acceptsAmountAndTerm } from '#service/catalogue/limits';
import type { Listing } from '#service/catalogue/listing';
import { formatLargerLoan, type LargerLoan } from '#service/catalogue/pricing';
import { failsNoCriterion, type Applicant } from './criteria';

/**
 * Looks for a larger loan that repays less than the cheapest loan of the amount asked for. Neither may
 * have a criterion that the customer misses. It takes the loans one at a time, so that it can share the
 * ranking's pass over the catalogue.
 */
export function createLargerLoanSearch(applicant: Applicant) {
  const { amount, months } = applicant;
  if (!amount || !months) return undefined;
  const scenario = { amount, months };
  const anyAmount = { ...applicant, amount: undefined };
  let cheapest = Infinity;
  let best: (LargerLoan & { title: string }) | undefined;
  return {
    consider({ limits, pricing, fields }: Listing) {
      if (!failsNoCriterion(limits, anyAmount)) return;
      if (acceptsAmountAndTerm(limits, scenario))
        cheapest = Math.min(cheapest, pricing.poundsScore(scenario));
      const totalToBeat = Math.min(cheapest, best?.total ?? Infinity);
      const larger = pricing.findLargerLoan?.(scenario, totalToBeat);
      if (larger) best = { ...larger, title: fields.title };
    },
    finish: () =>
      best && cheapest < Infinity && best.total < cheapest
        ? { ...formatLargerLoan(best, cheapest), title: best.title }
        : null,
  };
}
