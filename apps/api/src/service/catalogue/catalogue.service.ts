import {
  OFFER_FIELDS,
  formatCell,
  type CatalogueOffer,
  type CatalogueQuery,
  type FieldProblem,
  type OfferEdit,
  type OfferRevision,
  type PageRequest,
} from '@florin/contract';
import { err, ok } from 'neverthrow';
import { londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { readCursor, countRowsToRead, toPage } from '#lib/database/paging';
import { notFound, refuse } from '#lib/refusal';
import { readCatalogue, type Catalogue } from './catalogue-cache';
import { changeCatalogue } from './catalogue-writer';
import { findChanges } from './catalogue.repository';
import { checkEditConflicts } from './edit-conflicts';
import { NO_COUNTS, findReportedIds, findEngagementCounts } from './engagement.repository';
import { createSearchMatcher, toSearchText, type Listing } from './listing';
import { buildSystemEdit, createOfferEditor } from './offer-edit';
import { checkPublishable } from './publishing';
import { readOfferCells } from './sheet/offer-cells';

type SortKey = readonly [revision: number, code: string];

const toSortKey = ({ revision, fields }: Listing): SortKey => [revision, fields.code];
const latestFirst = (a: SortKey, b: SortKey) =>
  b[0] - a[0] || Number(a[1] > b[1]) - Number(a[1] < b[1]);

async function createPresenter({ db, clock }: Context, catalogue: Catalogue, listings: Listing[]) {
  const counts = await findEngagementCounts(
    db,
    listings.map(listing => listing.id),
  );
  const today = londonDay(clock.now());
  return (listing: Listing): CatalogueOffer => {
    const { id, revision, fields, updatedAt } = listing;
    const availability = catalogue.getAvailability(listing, today);
    const heldBack =
      availability === 'paused' ? 'partner_paused' : availability ? null : 'not_started';
    return {
      id,
      revision,
      fields,
      heldBack: fields.status === 'published' ? heldBack : null,
      ...(counts.get(id) ?? NO_COUNTS),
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
    const matches = createSearchMatcher(q);
    const listings = catalogue.offers
      .filter(
        listing =>
          (!status || listing.fields.status === status) &&
          (!category || listing.fields.category === category) &&
          (!reportedIds || reportedIds.has(listing.id)) &&
          (!after || latestFirst(toSortKey(listing), after) > 0) &&
          (matches(listing.words) || matches(toSearchText(listing.fields.code))),
      )
      .sort((a, b) => latestFirst(toSortKey(a), toSortKey(b)))
      .slice(0, countRowsToRead(limit));
    return toPage(
      listings,
      limit,
      listing => [...toSortKey(listing)],
      await createPresenter(context, catalogue, listings),
    );
  });

export async function readCatalogueOffer(context: Context, id: string) {
  const catalogue = await readCatalogue(context);
  const listing = catalogue.offer(id);
  if (!listing) return notFound('offer');
  const present = await createPresenter(context, catalogue, [listing]);
  const rules = {
    domains: catalogue.getPartner(listing).domains,
    today: londonDay(context.clock.now()),
  };
  return ok({
    ...present(listing),
    obstacles: checkPublishable({ ...listing.fields, status: 'published' }, rules),
  });
}

function refuseFields(code: 'invalid_request' | 'not_publishable', problems: FieldProblem[]) {
  const others = problems.length > 1 ? ` There are ${problems.length} problems in all.` : '';
  const detail = `The offer was not saved. ${problems[0]?.message}${others}`;
  return refuse(code, detail, { field: problems[0]?.field, problems });
}

/** Adds an offer or, given its id, changes only the fields that are in `cells`. */
export async function editOffer(
  context: Context,
  reviewerId: string,
  { cells, revision, expected = {} }: OfferEdit,
  id?: string,
) {
  const saved = await changeCatalogue(context, async ({ catalogue, saveOffers }) => {
    const before = id === undefined ? undefined : catalogue.offer(id);
    if (id !== undefined && !before) return notFound('offer');
    if (revision !== undefined && revision !== before?.revision) {
      return refuse('terms_changed', 'This offer has changed since you opened it. Check it again.');
    }
    const read = readOfferCells(cells, before?.fields);
    const editor = createOfferEditor(catalogue, londonDay(context.clock.now()));
    const { fields, problems, edit } = editor.decide(read, before);
    if (read.problems.length > 0) return refuseFields('invalid_request', problems);
    const conflict = checkEditConflicts(OFFER_FIELDS, {
      expected,
      saved: field => formatCell(before?.fields[field]) ?? '',
      wanted: field => formatCell(fields[field]) ?? '',
    });
    if (conflict.isErr()) return err(conflict.error);
    if (problems.length > 0) {
      return refuseFields(
        fields.status === 'draft' ? 'invalid_request' : 'not_publishable',
        problems,
      );
    }
    await saveOffers(edit ? [edit] : [], { reviewerId, source: 'editor' });
    return ok(id ?? edit?.after.id ?? '');
  });
  return saved.isErr() ? err(saved.error) : readCatalogueOffer(context, saved.value);
}

export const listHistory = ({ db }: Context, offerId: string, { limit, cursor }: PageRequest) =>
  readCursor(cursor, ['number']).asyncMap(async position =>
    toPage(
      await findChanges(db, offerId, countRowsToRead(limit), position?.[0]),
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

/**
 * An offer is hidden as soon as its last day is over, whether or not this has run. This sets its
 * status to `ended`, which notifies the customers who saved it.
 */
export async function endExpiredOffers(context: Context) {
  const today = londonDay(context.clock.now());
  const expiredIn = ({ offers }: Catalogue) =>
    offers.filter(
      ({ wasPublished, fields: { status, endsOn } }) =>
        wasPublished && status !== 'ended' && endsOn && endsOn < today,
    );
  if (expiredIn(await readCatalogue(context)).length === 0) return;
  await changeCatalogue(context, ({ catalogue, saveOffers }) =>
    saveOffers(
      expiredIn(catalogue).map(offer => buildSystemEdit(offer, { status: 'ended' })),
      { reviewerId: null, source: 'schedule' },
    ),
  );
}
