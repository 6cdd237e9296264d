import { OFFER_CATEGORIES, type OfferQuery, type OfferSort } from '@florin/contract';
import { forEachPaced } from '#lib/concurrency/long-work';
import { acceptsAmountAndTerm } from '#service/catalogue/limits';
import { failsNoCriterion, type Applicant } from './criteria';
import { createSearchMatcher, type Listing } from '#service/catalogue/listing';
import { SCORE_STEPS, type Scenario } from '#service/catalogue/pricing';
import { createLargerLoanSearch } from './larger-loan';

/** Offers sort by category first, since scores cannot be compared across categories. */
export type SortKey = readonly [category: number, score: number, code: string];

const INVESTMENT_MONTHS = 12;

/** The amount and term to price. An investment's cost is yearly, so it needs no term. */
export function buildScenario(
  { category }: Listing,
  { amount, months, tax }: Applicant,
): Scenario | undefined {
  const term = months ?? (category === 'investment' ? INVESTMENT_MONTHS : undefined);
  return amount && term ? { amount, months: term, tax } : undefined;
}

/** Always a whole number, so that it is exact in a cursor. */
function scoreOffer(listing: Listing, sort: OfferSort, applicant: Applicant) {
  if (sort === 'checked') return -listing.checkedAt;
  const {
    rateScore,
    poundsScore,
    monthlyScore = poundsScore,
    totalScore = poundsScore,
  } = listing.pricing;
  const scenario = buildScenario(listing, applicant);
  if (sort === 'rate' || !scenario) return Math.round(rateScore(applicant.amount) * SCORE_STEPS);
  if (sort === 'total') return totalScore(scenario);
  return sort === 'monthly' ? monthlyScore(scenario) : poundsScore(scenario);
}

const compareSortKeys = (a: SortKey, b: SortKey) =>
  a[0] - b[0] || a[1] - b[1] || (a[2] < b[2] ? -1 : a[2] > b[2] ? 1 : 0);

function createFilter(query: OfferQuery) {
  const { category, kind, fixedMonths, noFees, noBonus, isa, q } = query;
  const matches = createSearchMatcher(q);
  return (listing: Listing) =>
    (!category || listing.category === category) &&
    (!kind || listing.kind === kind) &&
    (!fixedMonths || (listing.fixedMonths === fixedMonths && listing.kind !== 'tracker')) &&
    (!isa || listing.limits.isCashIsa) &&
    !(noFees && listing.chargesFees) &&
    !(noBonus && listing.hasBonus) &&
    (!q || matches(listing.words));
}

/** The best `count` offers after the cursor's sort key. Commission plays no part in the order. */
export async function rankOffers(
  listings: readonly Listing[],
  query: OfferQuery,
  applicant: Applicant,
  { after, count }: { after?: SortKey; count: number },
) {
  const isWanted = createFilter(query);
  let [total, outOfRange] = [0, 0];
  const dealLengths = new Set<number>();
  const kinds = new Set<NonNullable<Listing['kind']>>();
  const largerLoans = query.category === 'loan' ? createLargerLoanSearch(applicant) : undefined;
  let candidates: { listing: Listing; sortKey: SortKey }[] = [];
  let cutoff: SortKey | undefined;
  const keepBest = () =>
    candidates.sort((a, b) => compareSortKeys(a.sortKey, b.sortKey)).slice(0, count);

  // Only offers that could still reach this page are sorted, so time grows linearly with the list.
  await forEachPaced(listings, listing => {
    if (listing.kind) kinds.add(listing.kind);
    if (!isWanted(listing)) return;
    largerLoans?.consider(listing);
    const { category, code, limits } = listing;
    const dealMonths = category === 'mortgage' ? listing.fixedMonths : undefined;
    const isOtherDeal = query.dealMonths !== undefined && query.dealMonths !== dealMonths;
    if (!acceptsAmountAndTerm(limits, applicant)) {
      if (!isOtherDeal) outOfRange += 1;
      return;
    }
    if (query.meetsCriteria && !failsNoCriterion(limits, applicant)) return;
    if (dealMonths) dealLengths.add(dealMonths);
    if (isOtherDeal) return;
    total += 1;
    const score = scoreOffer(listing, query.sort ?? 'best', applicant);
    const sortKey: SortKey = [OFFER_CATEGORIES.indexOf(category), score, code];
    if (
      (after && compareSortKeys(sortKey, after) <= 0) ||
      (cutoff && compareSortKeys(sortKey, cutoff) > 0)
    )
      return;
    if (candidates.push({ listing, sortKey }) === 2 * count) {
      candidates = keepBest();
      cutoff = candidates.at(-1)?.sortKey;
    }
  });
  return {
    ranked: keepBest(),
    total,
    outOfRange,
    dealLengths: [...dealLengths].sort((a, b) => a - b),
    kinds: [...kinds].sort(),
    largerLoan: largerLoans?.finish() ?? null,
  };
}
