import type { Db, Row } from '@florin/database';
import type { Updateable } from 'kysely';

export type CardPurchase = Row<'cardPurchases'>;

export const insertPurchase = (tx: Db, purchase: CardPurchase) =>
  tx.insertInto('cardPurchases').values(purchase).execute();

export const findPendingPurchases = (tx: Db, userId: string) =>
  tx
    .selectFrom('cardPurchases')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .execute();

/**
 * Changes a purchase only if it has one of the `from` statuses. So if delivery and reversal race,
 * exactly one succeeds.
 */
export const transitionPurchase = (
  db: Db,
  id: string,
  from: CardPurchase['status'][],
  change: Updateable<CardPurchase>,
) =>
  db
    .updateTable('cardPurchases')
    .set(change)
    .where('id', '=', id)
    .where('status', 'in', from)
    .returningAll()
    .executeTakeFirst();

export const findOverduePurchases = (db: Db, now: Date, limit: number) =>
  db
    .selectFrom('cardPurchases')
    .select('id')
    .where('reverseAt', '<=', now)
    .orderBy('reverseAt')
    .limit(limit)
    .execute();
