import {
  MAX_SAVED_OFFERS,
  type OfferReport,
  type PageRequest,
  type ReportReason,
} from '@florin/contract';
import { ok } from 'neverthrow';
import { londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { readCursor, rowsFor, toPage } from '#lib/paging';
import { notFound, refuse } from '#lib/refusal';
import { newSecret } from '#lib/secrets';
import { inTransaction, lockUsers } from '#lib/transaction';
import { readCatalogue } from './catalogue-cache';
import {
  deleteSave,
  findReports,
  findSavedIds,
  insertOpen,
  insertSave,
  markReportsResolved,
  putReport,
} from './engagement.repository';
import { linkOf } from './listing';

const REFERENCE_BYTES = 12;

async function findOffer(context: Context, id: string) {
  const [catalogue, today] = [await readCatalogue(context), londonDay(context.clock.now())];
  const listing = catalogue.visibleOffer(id, today);
  return (
    listing && {
      listing,
      partner: catalogue.partnerOf(listing),
      availability: catalogue.availabilityOf(listing, today),
    }
  );
}

export async function saveOffer(context: Context, userId: string, offerId: string) {
  if (!(await findOffer(context, offerId))) return notFound('offer');
  return inTransaction(context.db, async tx => {
    await lockUsers(tx, [userId]);
    await insertSave(tx, { userId, offerId, at: context.clock.now() });
    return (await findSavedIds(tx, userId)).length > MAX_SAVED_OFFERS
      ? refuse('limit_exceeded', `You can save up to ${MAX_SAVED_OFFERS} offers. Remove one first.`)
      : ok();
  });
}

export const unsaveOffer = ({ db }: Context, userId: string, offerId: string) =>
  deleteSave(db, userId, offerId);

/** The reference lets the operator match a partner's commission, and says nothing to the partner. */
export async function openOffer(context: Context, userId: string, offerId: string) {
  const offer = await findOffer(context, offerId);
  if (!offer) return notFound('offer');
  if (offer.availability !== 'open') {
    return refuse(
      'wrong_state',
      `This offer ${offer.availability === 'ended' ? 'has ended' : 'is paused'}, so it cannot be opened.`,
    );
  }
  const reference = newSecret(REFERENCE_BYTES);
  await insertOpen(context.db, { reference, offerId, userId, at: context.clock.now() });
  const url = new URL(linkOf(offer.listing, offer.partner, context.config.publicUrl));
  url.searchParams.set('ref', reference);
  return ok({ url: url.href, reference });
}

export async function reportOffer(
  context: Context,
  userId: string,
  offerId: string,
  { reason, note = '' }: { reason: ReportReason; note?: string },
) {
  if (!(await findOffer(context, offerId))) return notFound('offer');
  await putReport(context.db, {
    offerId,
    userId,
    reason,
    note: note.trim(),
    at: context.clock.now(),
  });
  return ok();
}

export const listReports = ({ db }: Context, offerId: string, { limit, cursor }: PageRequest) =>
  readCursor(cursor, ['number']).asyncMap(async position =>
    toPage(
      await findReports(db, offerId, rowsFor(limit), position?.[0]),
      limit,
      report => [report.id],
      ({ id, reason, note, at, resolved }): OfferReport => ({
        id: String(id),
        reason,
        note,
        at: at.toISOString(),
        resolved,
      }),
    ),
  );

export const resolveReports = ({ db }: Context, offerId: string, upTo: string) =>
  markReportsResolved(db, offerId, upTo);
