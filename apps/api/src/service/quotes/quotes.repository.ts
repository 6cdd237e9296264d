import type { Db, Row } from '@florin/database';
import { sql } from 'kysely';

export type Quote = Row<'quotes'>;

export const insertQuote = (db: Db, quote: Quote) =>
  db.insertInto('quotes').values(quote).execute();

export const findQuotes = async (db: Db, ids: readonly string[]) =>
  ids.length === 0 ? [] : db.selectFrom('quotes').selectAll().where('id', 'in', ids).execute();

export const usedQuoteWrites = (ids: readonly string[]) =>
  ids.length === 0 ? [] : [sql`update quotes set used = true where id = any(${ids})`];

export const markQuotesUsed = (tx: Db, ids: readonly string[]) => tx.write(usedQuoteWrites(ids));

export const deleteUnusedQuotes = (db: Db, expiredBefore: Date) =>
  db
    .deleteFrom('quotes')
    .where('used', '=', false)
    .where('expiresAt', '<', expiredBefore)
    .execute();
