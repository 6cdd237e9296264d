import { setImmediate } from 'node:timers/promises';
import { insertAll, type Db, type Row } from '@florin/database';
import type { Context } from '#lib/context';
import { inLongTransaction } from '#lib/database/transaction';
import { londonDay } from '#lib/time/clock';
import { notify } from '#service/notifications/notifications.service';
import { readCatalogue, type Catalogue } from './catalogue-cache';
import { upsertOffers, upsertPartner, incrementRevision } from './catalogue.repository';
import { findSavers } from './engagement.repository';
import type { Partner } from './listing';
import type { Edit } from './offer-edit';
import { buildEditNotifications, type OfferNotification } from './offer-notifications';

/** Other calls wait while a statement's rows are encoded. */
const EDITS_PER_STATEMENT = 50;

type Author = Pick<Row<'marketOfferChanges'>, 'reviewerId' | 'source'>;

export interface CatalogueWriter {
  /** The catalogue before this change. The transaction's lock keeps other writers out. */
  catalogue: Catalogue;
  savePartner(partner: Partner): Promise<unknown>;
  /** Saves offers with their history, and notifies the customers who saved them. */
  saveOffers(edits: readonly Edit[], author: Author): Promise<void>;
  notifySavers(notifications: readonly OfferNotification[]): Promise<void>;
}

/**
 * Every change to partners and offers goes through here, in one transaction. If `change` returns a
 * refusal, all of it is rolled back.
 */
export async function changeCatalogue<T>(
  context: Context,
  change: (writer: CatalogueWriter) => Promise<T>,
) {
  const known = await readCatalogue(context);
  return inLongTransaction(context.db, async tx => {
    const revision = await incrementRevision(tx);
    const at = context.clock.now();
    const today = londonDay(at);
    const catalogue = await known.refresh(tx, revision - 1);
    return change({
      catalogue,
      savePartner: partner => upsertPartner(tx, partner),
      notifySavers: notifications => notifySavers(context, tx, notifications),
      async saveOffers(edits, author) {
        for (let start = 0; start < edits.length; start += EDITS_PER_STATEMENT) {
          const batch = edits.slice(start, start + EDITS_PER_STATEMENT);
          await upsertOffers(
            tx,
            batch.map(({ after }) => ({ ...after, revision, updatedAt: at })),
          );
          await insertAll(
            tx,
            'marketOfferChanges',
            batch.map(({ before, after, changes }) => ({
              ...author,
              offerId: after.id,
              created: !before,
              changes,
              at,
            })),
          );
          const news = batch.flatMap(edit => buildEditNotifications(edit, catalogue, today));
          await notifySavers(context, tx, news);
          // The embedded database's queries never yield, which would starve timers and sockets.
          await setImmediate();
        }
      },
    });
  });
}

async function notifySavers(context: Context, tx: Db, notifications: readonly OfferNotification[]) {
  if (notifications.length === 0) return;
  const byOffer = new Map<string, Omit<OfferNotification, 'offerId'>[]>();
  for (const { offerId, ...content } of notifications) {
    byOffer.set(offerId, [...(byOffer.get(offerId) ?? []), content]);
  }
  const savers = await findSavers(tx, [...byOffer.keys()]);
  await notify(
    context,
    tx,
    savers.flatMap(({ userId, offerId }) =>
      (byOffer.get(offerId) ?? []).map(content => ({
        ...content,
        userId,
        subject: { kind: 'offer' as const, id: offerId },
      })),
    ),
  );
}
