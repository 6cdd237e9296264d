import { OFFER_SORTS } from '@florin/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildFictionalOffers } from '#service/catalogue/fictional/offers';
import { formatPence } from '#service/catalogue/figures';
import { toListing } from '#service/catalogue/listing';
import { rankOffers, type SortKey } from './ranking';

// Each offer has a twin with the same terms, so that ties are tested too.
const offers = buildFictionalOffers('2026-01-01').flatMap(fields => [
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
      fields: { ...fields, commission: formatPence(commissions[at] ?? 0) },
    }),
  );

const searches = fc.record({
  sort: fc.constantFrom(...OFFER_SORTS),
  amount: fc.option(fc.integer({ min: 100_00, max: 60_000_00 }), { nil: undefined }),
  months: fc.option(fc.integer({ min: 1, max: 130 }), { nil: undefined }),
});
const everything = { count: offers.length };
const listIds = (page: Awaited<ReturnType<typeof rankOffers>>) =>
  page.ranked.map(({ listing }) => listing.id);
const seeded = { seed: 4, numRuns: 200 };

it('never lets commission affect the order', async () => {
  const size = { minLength: offers.length, maxLength: offers.length };
  await fc.assert(
    fc.asyncProperty(
      searches,
      fc.array(fc.nat(5000_00), size),
      async ({ sort, ...applicant }, paid) => {
        expect(listIds(await rankOffers(listed(paid), { sort }, applicant, everything))).toEqual(
          listIds(await rankOffers(listed(), { sort }, applicant, everything)),
        );
      },
    ),
    seeded,
  );
});

it('gives the same order page by page, whatever order the offers are kept in', async () => {
  const listings = listed();
  const shuffles = fc.shuffledSubarray(listings, { minLength: listings.length });
  await fc.assert(
    fc.asyncProperty(
      searches,
      shuffles,
      fc.integer({ min: 1, max: 20 }),
      async (search, kept, count) => {
        const { sort, ...applicant } = search;
        const paged: string[] = [];
        let after: SortKey | undefined;
        do {
          const page = await rankOffers(kept, { sort }, applicant, { after, count });
          paged.push(...listIds(page));
          after = page.ranked.at(-1)?.sortKey;
        } while (after);
        expect(paged).toEqual(listIds(await rankOffers(listings, { sort }, applicant, everything)));
      },
    ),
    { ...seeded, numRuns: 60 },
  );
});
