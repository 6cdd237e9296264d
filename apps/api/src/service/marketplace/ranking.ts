import { OFFER_CATEGORIES, type OfferQuery, type OfferSort } from '@florin/contract';
import { missesNothing, takesAmountAndTerm, type Applicant } from './criteria';
import { searchFor, type Listing } from './listing';
import type { Plan } from './pricing';

/** Where an offer stands: by category, since their pounds differ in kind, then score, then code. */
export type Place = readonly [category: number, score: number, code: string];

const INVESTMENT_MONTHS = 12;
const RATE_STEPS = 1000;

/** What to illustrate. An investment's cost is for a year, so it needs no term. */
export function planFor({ category }: Listing, { amount, months }: Applicant): Plan | undefined {
  const term = months ?? (category === 'investment' ? INVESTMENT_MONTHS : undefined);
  return amount && term ? { amount, months: term } : undefined;
}

/** Always a whole number, so that it is exact in a cursor. */
function scoreOf(listing: Listing, sort: OfferSort, applicant: Applicant) {
  if (sort === 'checked') return -listing.checkedAt;
  const { rateScore, poundsScore, monthlyScore = poundsScore } = listing.pricing;
  const plan = planFor(listing, applicant);
  if (sort === 'rate' || !plan) return Math.round(rateScore(applicant.amount) * RATE_STEPS);
  return sort === 'monthly' ? monthlyScore(plan) : poundsScore(plan);
}

const byPlace = (a: Place, b: Place) =>
  a[0] - b[0] || a[1] - b[1] || (a[2] < b[2] ? -1 : a[2] > b[2] ? 1 : 0);

function filterOf(query: OfferQuery) {
  const { category, kind, fixedMonths, noFees, noBonus, q } = query;
  const matches = searchFor(q);
  return (listing: Listing) =>
    (!category || listing.category === category) &&
    (!kind || listing.kind === kind) &&
    (!fixedMonths || listing.fixedMonths === fixedMonths) &&
    !(noFees && listing.chargesFees) &&
    !(noBonus && listing.hasBonus) &&
    (!q || matches(listing.words));
}

/** The first `count` offers after a place. Commission plays no part in it. */
export function rank(
  listings: readonly Listing[],
  query: OfferQuery,
  applicant: Applicant,
  { after, count }: { after?: Place; count: number },
) {
  const isWanted = filterOf(query);
  let [total, outOfRange] = [0, 0];
  let leaders: { listing: Listing; place: Place }[] = [];
  let bar: Place | undefined;
  const keepBest = () => leaders.sort((a, b) => byPlace(a.place, b.place)).slice(0, count);

  // Sorting only those that could still reach the page keeps a large catalogue linear.
  for (const listing of listings) {
    if (!isWanted(listing)) continue;
    const { category, code, limits } = listing;
    if (!takesAmountAndTerm(limits, applicant)) {
      outOfRange += 1;
      continue;
    }
    if (query.meetsCriteria && !missesNothing(limits, applicant)) continue;
    total += 1;
    const score = scoreOf(listing, query.sort ?? 'best', applicant);
    const place: Place = [OFFER_CATEGORIES.indexOf(category), score, code];
    if ((after && byPlace(place, after) <= 0) || (bar && byPlace(place, bar) > 0)) continue;
    if (leaders.push({ listing, place }) === 2 * count) {
      leaders = keepBest();
      bar = leaders.at(-1)?.place;
    }
  }
  return { ranked: keepBest(), total, outOfRange };
}
