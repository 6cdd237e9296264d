import type {
  CatalogueOffer,
  CatalogueQuery,
  FieldProblem,
  OfferCells,
  OfferRevision,
  PageRequest,
} from '@florin/contract';
import { err, ok } from 'neverthrow';
import { londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { readCursor, rowsFor, toPage } from '#lib/paging';
import { notFound, refuse } from '#lib/refusal';
import { readCatalogue, type Catalogue } from './catalogue-cache';
import { changeCatalogue } from './catalogue-writer';
import { findChanges } from './catalogue.repository';
import { NO_TALLIES, findReportedIds, findTallies } from './engagement.repository';
import { searchFor, searchable, type Listing } from './listing';
import { amend, editorOf } from './offer-edit';
import { publishingProblems } from './publishing';
import { readOfferCells } from './sheet/offer-cells';

type Position = readonly [revision: number, code: string];

const positionOf = ({ revision, fields }: Listing): Position => [revision, fields.code];
const latestFirst = (a: Position, b: Position) =>
  b[0] - a[0] || Number(a[1] > b[1]) - Number(a[1] < b[1]);

async function presenterOf({ db, clock }: Context, catalogue: Catalogue, listings: Listing[]) {
  const tallies = await findTallies(
    db,
    listings.map(listing => listing.id),
  );
  const today = londonDay(clock.now());
  return (listing: Listing): CatalogueOffer => {
    const { id, revision, fields, updatedAt } = listing;
    const availability = catalogue.availabilityOf(listing, today);
    const heldBack =
      availability === 'paused' ? 'partner_paused' : availability ? null : 'not_started';
    return {
      id,
      revision,
      fields,
      heldBack: fields.status === 'published' ? heldBack : null,
      ...(tallies.get(id) ?? NO_TALLIES),
      updatedAt: updatedAt.toISOString(),
    };
  };
}

export const listCatalogue = (
  context: Context,
  { status, category, reported, q, limit, cursor }: CatalogueQuery,
) =>
  readCursor(cursor, ['number', 'text']).asyncMap(async after => {
    const catalogue = await readCatalogue(context);
    const reportedIds = reported ? await findReportedIds(context.db) : undefined;
    const matches = searchFor(q);
    const listings = [...catalogue.offers.values()]
      .filter(
        listing =>
          (!status || listing.fields.status === status) &&
          (!category || listing.fields.category === category) &&
          (!reportedIds || reportedIds.has(listing.id)) &&
          (!after || latestFirst(positionOf(listing), after) > 0) &&
          (matches(listing.words) || matches(searchable(listing.fields.code))),
      )
      .sort((a, b) => latestFirst(positionOf(a), positionOf(b)))
      .slice(0, rowsFor(limit));
    return toPage(
      listings,
      limit,
      listing => [...positionOf(listing)],
      await presenterOf(context, catalogue, listings),
    );
  });

export async function readCatalogueOffer(context: Context, id: string) {
  const catalogue = await readCatalogue(context);
  const listing = catalogue.offer(id);
  if (!listing) return notFound('offer');
  const present = await presenterOf(context, catalogue, [listing]);
  const rules = {
    domains: catalogue.partnerOf(listing).domains,
    today: londonDay(context.clock.now()),
  };
  return ok({
    ...present(listing),
    obstacles: publishingProblems({ ...listing.fields, status: 'published' }, rules),
  });
}

function refuseFields(code: 'invalid_request' | 'not_publishable', problems: FieldProblem[]) {
  const detail = problems
    .slice(0, 3)
    .map(({ field, message }) => `${field}: ${message}`)
    .join(' ');
  return refuse(code, detail, { field: problems[0]?.field, problems });
}

/** Adds an offer or, given its id, changes the fields that have a cell. */
export async function editOffer(
  context: Context,
  reviewerId: string,
  { cells, revision }: { cells: OfferCells; revision?: number },
  id?: string,
) {
  const saved = await changeCatalogue(context, async ({ catalogue, saveOffers }) => {
    const before = id === undefined ? undefined : catalogue.offer(id);
    if (id !== undefined && !before) return notFound('offer');
    if (revision !== undefined && revision !== before?.revision) {
      return refuse('terms_changed', 'This offer has changed since you opened it. Check it again.');
    }
    const read = readOfferCells(cells, before?.fields);
    if (read.isErr()) return refuseFields('invalid_request', read.error);
    const { problems, edit } = editorOf(catalogue, londonDay(context.clock.now())).decide(
      read.value,
      before,
    );
    if (problems.length > 0)
      return refuseFields(
        read.value.status === 'draft' ? 'invalid_request' : 'not_publishable',
        problems,
      );
    await saveOffers(edit ? [edit] : [], { reviewerId, source: 'editor' });
    return ok(id ?? edit?.after.id ?? '');
  });
  return saved.isErr() ? err(saved.error) : readCatalogueOffer(context, saved.value);
}

export const listHistory = ({ db }: Context, offerId: string, { limit, cursor }: PageRequest) =>
  readCursor(cursor, ['number']).asyncMap(async position =>
    toPage(
      await findChanges(db, offerId, rowsFor(limit), position?.[0]),
      limit,
      change => [change.id],
      ({ id, at, handle, source, created, changes }): OfferRevision => ({
        id: String(id),
        at: at.toISOString(),
        by: handle,
        source,
        created,
        changes,
      }),
    ),
  );

/** Customers stop seeing an offer the moment its last day is over. This records that, and tells them. */
export async function endExpiredOffers(context: Context) {
  const today = londonDay(context.clock.now());
  const expiredIn = ({ offers }: Catalogue) =>
    [...offers.values()].filter(
      ({ wasPublished, fields: { status, endsOn } }) =>
        wasPublished && status !== 'ended' && endsOn && endsOn < today,
    );
  if (expiredIn(await readCatalogue(context)).length === 0) return;
  await changeCatalogue(context, ({ catalogue, saveOffers }) =>
    saveOffers(
      expiredIn(catalogue).map(offer => amend(offer, { status: 'ended' })),
      { reviewerId: null, source: 'schedule' },
    ),
  );
}
