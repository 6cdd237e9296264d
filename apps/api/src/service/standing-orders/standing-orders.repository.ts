import { json, type Db, type Row, type Tables } from '@florin/database';
import type { Updateable } from 'kysely';

export const insertOrder = (tx: Db, order: Omit<Row<'standingOrders'>, 'status' | 'lastProblem'>) =>
  tx
    .insertInto('standingOrders')
    .values({ ...order, payee: json(order.payee) })
    .returningAll()
    .executeTakeFirstOrThrow();

export async function countActiveOrders(db: Db, userId: string) {
  const { count } = await db
    .selectFrom('standingOrders')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where(eb => eb.and({ userId, status: 'active' }))
    .executeTakeFirstOrThrow();
  return count;
}

export const updateOrder = (
  db: Db,
  { id, userId }: { id: string; userId: string },
  changes: Updateable<Tables['standingOrders']>,
) =>
  db
    .updateTable('standingOrders')
    .set(changes)
    .where(eb => eb.and({ id, userId }))
    .returningAll()
    .executeTakeFirst();

export const findDueOrders = (db: Db, today: string, limit: number) =>
  db
    .selectFrom('standingOrders')
    .selectAll()
    .where('status', '=', 'active')
    .where('nextDate', '<=', today)
    .orderBy('nextDate')
    .orderBy('id')
    .limit(limit)
    .execute();

/** Moves the order on from the date that it had. Of all who try, one is given the row. */
export const claimRun = (tx: Db, { id, nextDate }: Row<'standingOrders'>, following: string) =>
  tx
    .updateTable('standingOrders')
    .set({ nextDate: following, lastProblem: null })
    .where(eb => eb.and({ id, nextDate, status: 'active' }))
    .returning('id')
    .executeTakeFirst();
