import type { Db, Row } from '@florin/database';

export type Quote = Row<'quotes'>;

export const insertQuote = (db: Db, quote: Quote) =>
  db.insertInto('quotes').values(quote).execute();

export const findQuotes = async (db: Db, ids: readonly string[]) =>
  ids.length === 0 ? [] : db.selectFrom('quotes').selectAll().where('id', 'in', ids).execute();

export async function markQuotesUsed(tx: Db, ids: readonly string[]) {
  if (ids.length > 0)
    await tx.updateTable('quotes').set({ used: true }).where('id', 'in', ids).execute();
}

export const deleteUnusedQuotes = (db: Db, expiredBefore: Date) =>
  db
    .deleteFrom('quotes')
    .where('used', '=', false)
    .where('expiresAt', '<', expiredBefore)
    .execute();
