import type { FeedResult, HeldPrice, LogEntry } from '@florin/contract';
import type { Db } from '@florin/database';
import type { Priced } from '@florin/money';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { refuse } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import { feedPrices, releaseHold } from '#service/prices/feed.service';
import { readPriceFile } from '#service/prices/price-file';
import { checkPrice } from '#service/prices/prices.service';
import { logAction } from './log.service';

// Every price that a person gives, confirms or discards is logged in the same transaction.

export const MAX_PRICE_FILE_BYTES = 2 * 1024 * 1024;

/** Null for the operator's command. */
type ReviewerId = string | null;

const describePrice = ({ asset, gbp }: Priced) => `${asset} at £${gbp}`;

export const describeHeldPrice = (held: HeldPrice) =>
  `${describePrice(held)}, ${held.previous ? `after £${held.previous}` : 'its first price'}`;

const recordPriceEntry = (
  context: Context,
  tx: Db,
  entry: Pick<LogEntry, 'action' | 'caseId'> & { reviewerId: ReviewerId; note: string },
) => {
  const { action, note, ...subject } = entry;
  const parties = { customerId: null, payeeId: null };
  return logAction(context, tx, { ...subject, ...parties, caseKind: 'price' }, action, note);
};

const feedAndRecord = (
  context: Context,
  reviewerId: ReviewerId,
  prices: Parameters<typeof feedPrices>[2],
) =>
  inTransaction(context.db, async (tx): Promise<FeedResult> => {
    const { result, newest } = await feedPrices(context, tx, prices, reviewerId);
    if (newest.length > 0) {
      const earlier = result.imported - newest.length;
      const parts = [...newest.map(describePrice), ...(earlier ? [`${earlier} earlier`] : [])];
      const entry = { reviewerId, caseId: newId(), note: parts.join(', ') };
      await recordPriceEntry(context, tx, { ...entry, action: 'set_prices' });
    }
    for (const held of result.held) {
      const entry = { reviewerId, caseId: held.id, note: describeHeldPrice(held) };
      await recordPriceEntry(context, tx, { ...entry, action: 'held_price' });
    }
    return result;
  });

export const setPrice = (context: Context, reviewerId: string, price: Priced) =>
  checkPrice(price).asyncMap(() =>
    feedAndRecord(context, reviewerId, [{ ...price, at: context.clock.now() }]),
  );

/** Nothing is saved of a file with a row that cannot be read. */
export const importPrices = (context: Context, reviewerId: ReviewerId, file: Buffer) =>
  readPriceFile(file, context.clock.now())
    .orElse(problem => refuse('invalid_file', `${problem} Nothing was imported.`))
    .map(async ({ prices, ignoredColumns }) => ({
      ...(await feedAndRecord(context, reviewerId, prices)),
      ignoredColumns,
    }));

export const decideHeldPrice = (
  context: Context,
  reviewerId: string,
  shown: Priced,
  action: 'confirmed_price' | 'discarded_price',
) =>
  inTransaction(context.db, async tx =>
    (await releaseHold(context, tx, shown, action === 'confirmed_price')).asyncMap(held => {
      const entry = { reviewerId, caseId: held.id, note: describeHeldPrice(held) };
      return recordPriceEntry(context, tx, { ...entry, action });
    }),
  );
