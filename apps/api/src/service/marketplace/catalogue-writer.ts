import { setImmediate } from 'node:timers/promises';
import { insertAll, type Db, type Row } from '@florin/database';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/transaction';
import { notify } from '#service/notifications/notifications.service';
import { readCatalogue, type Catalogue } from './catalogue-cache';
import { putOffers, putPartner, raiseRevision } from './catalogue.repository';
import { findSavers } from './engagement.repository';
import type { Partner } from './listing';
import type { Edit } from './offer-edit';
import { newsOf, type OfferNews } from './offer-news';

const EDITS_A_STATEMENT = 500;

type Author = Pick<Row<'marketOfferChanges'>, 'reviewerId' | 'source'>;

export interface CatalogueWriter {
  /** As it stood before this change, with no other change under way. */
  catalogue: Catalogue;
  savePartner(partner: Partner): Promise<unknown>;
  /** Saves offers with their history, and tells those who saved them. */
  saveOffers(edits: readonly Edit[], author: Author): Promise<void>;
  tellSavers(news: readonly OfferNews[]): Promise<void>;
}

/** The one way to change partners and offers. A refusal from `change` undoes all of it. */
export async function changeCatalogue<T>(
  context: Context,
  change: (writer: CatalogueWriter) => Promise<T>,
) {
  const known = await readCatalogue(context);
  return inTransaction(context.db, async tx => {
    const revision = await raiseRevision(tx);
    const at = context.clock.now();
    return change({
      catalogue: await known.caughtUp(tx, revision - 1),
      savePartner: partner => putPartner(tx, partner),
      tellSavers: news => tellSavers(context, tx, news),
      async saveOffers(edits, author) {
        for (let start = 0; start < edits.length; start += EDITS_A_STATEMENT) {
          const batch = edits.slice(start, start + EDITS_A_STATEMENT);
          await putOffers(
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
          await tellSavers(context, tx, batch.flatMap(newsOf));
          // The embedded database's queries never yield, which would starve timers and sockets.
          await setImmediate();
        }
      },
    });
  });
}

async function tellSavers(context: Context, tx: Db, news: readonly OfferNews[]) {
  if (news.length === 0) return;
  const byOffer = new Map(news.map(({ offerId, ...words }) => [offerId, words]));
  const savers = await findSavers(tx, [...byOffer.keys()]);
  await notify(
    context,
    tx,
    savers.flatMap(({ userId, offerId }) => {
      const words = byOffer.get(offerId);
      return words ? [{ ...words, userId, subject: { kind: 'offer' as const, id: offerId } }] : [];
    }),
  );
}
