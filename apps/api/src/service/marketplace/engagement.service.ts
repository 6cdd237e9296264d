import {
  MAX_OPEN_REPORTS,
  MAX_SAVED_OFFERS,
  type Circumstances,
  type ReportReason,
} from '@florin/contract';
import { err, ok } from 'neverthrow';
import { londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { notFound, refuse } from '#lib/refusal';
import { newSecret } from '#lib/secrets/crypto';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { readCatalogue } from '#service/catalogue/catalogue-cache';
import {
  deleteSave,
  findOpenReports,
  findSaves,
  insertOpen,
  insertReport,
  upsertSave,
} from './engagement.repository';
import { buildOfferLink } from '#service/catalogue/listing';
import { readOfferAmount } from '#service/catalogue/offer-amount';

const REFERENCE_BYTES = 12;

async function findOffer(context: Context, id: string) {
  const [catalogue, today] = [await readCatalogue(context), londonDay(context.clock.now())];
  const listing = catalogue.findVisibleOffer(id, today);
  return (
    listing && {
      listing,
      partner: catalogue.getPartner(listing),
      availability: catalogue.getAvailability(listing, today),
    }
  );
}

export async function saveOffer(
  context: Context,
  userId: string,
  offerId: string,
  typed: Pick<Circumstances, 'amount' | 'termMonths'>,
) {
  if (!(await findOffer(context, offerId))) return notFound('offer');
  const amount = typed.amount === undefined ? ok(null) : readOfferAmount(typed.amount);
  if (amount.isErr()) return err(amount.error);
  const figures = { amount: amount.value, termMonths: typed.termMonths ?? null };
  return inTransaction(context.db, async tx => {
    await lockUsers(tx, [userId]);
    await upsertSave(tx, { userId, offerId, ...figures, at: context.clock.now() });
    return (await findSaves(tx, userId)).length > MAX_SAVED_OFFERS
      ? refuse('limit_exceeded', `You can save up to ${MAX_SAVED_OFFERS} offers. Remove one first.`)
      : ok();
  });
}

export const unsaveOffer = ({ db }: Context, userId: string, offerId: string) =>
  deleteSave(db, userId, offerId);

/**
 * Returns the partner's link with a random reference. The operator uses it to match commission to
 * this visit, and it tells the partner nothing about the customer.
 */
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
  const url = new URL(buildOfferLink(offer.listing, offer.partner, context.config.publicUrl));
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
  const report = { offerId, userId, reason, note: note.trim(), at: context.clock.now() };
  return inTransaction(context.db, async tx => {
    await lockUsers(tx, [userId]);
    const open = await findOpenReports(tx, userId, offerId);
    if (open.some(each => each.reason === reason && each.note === report.note)) return ok();
    if (open.length >= MAX_OPEN_REPORTS) {
      return refuse(
        'limit_exceeded',
        'We have your reports on this offer, and will read them soon.',
      );
    }
    await insertReport(tx, report);
    return ok();
  });
}
