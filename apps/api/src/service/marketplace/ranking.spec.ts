import { OFFER_SORTS } from '@florin/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fictionalOffers } from './fictional/offers';
import { amountText } from './figures';
import { toListing } from './listing';
import { rank, type Place } from './ranking';

// Each offer has a twin with the same terms, so that ties are tested too.
const offers = fictionalOffers('2026-01-01').flatMap(fields => [
  fields,
  { ...fields, code: `${fields.code}-twin` },
]);

const listed = (commissions: number[] = []) =>
  offers.map((fields, at) =>
    toListing({
      id: fields.code,
      partnerId: fields.partner,
      revision: 1,
      updatedAt: new Date(0),
      wasPublished: true,
      fields: { ...fields, commission: amountText(commissions[at] ?? 0) },
    }),
  );

const searches = fc.record({
  sort: fc.constantFrom(...OFFER_SORTS),
  amount: fc.option(fc.integer({ min: 100_00, max: 60_000_00 }), { nil: undefined }),
  months: fc.option(fc.integer({ min: 1, max: 130 }), { nil: undefined }),
});
const everything = { count: offers.length };
const idsOf = (page: ReturnType<typeof rank>) => page.ranked.map(({ listing }) => listing.id);
const seeded = { seed: 4, numRuns: 200 };

it('never lets commission affect the order', () => {
  const size = { minLength: offers.length, maxLength: offers.length };
  fc.assert(
    fc.property(searches, fc.array(fc.nat(5000_00), size), ({ sort, ...applicant }, paid) => {
      expect(idsOf(rank(listed(paid), { sort }, applicant, everything))).toEqual(
        idsOf(rank(listed(), { sort }, applicant, everything)),
      );
    }),
    seeded,
  );
});

it('gives the same order page by page, whatever order the offers are kept in', () => {
  const listings = listed();
  const shuffles = fc.shuffledSubarray(listings, { minLength: listings.length });
  fc.assert(
    fc.property(searches, shuffles, fc.integer({ min: 1, max: 20 }), (search, kept, count) => {
      const { sort, ...applicant } = search;
      const paged: string[] = [];
      let after: Place | undefined;
      do {
        const page = rank(kept, { sort }, applicant, { after, count });
        paged.push(...idsOf(page));
        after = page.ranked.at(-1)?.place;
      } while (after);
      expect(paged).toEqual(idsOf(rank(listings, { sort }, applicant, everything)));
    }),
    { ...seeded, numRuns: 60 },
  );
});
