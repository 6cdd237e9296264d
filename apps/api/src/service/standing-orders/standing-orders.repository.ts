import { json, rowsOf, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Updateable } from 'kysely';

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

export type DueOrder = Awaited<ReturnType<typeof findDueOrders>>[number];

export const findDueOrders = (db: Db, today: string, exceptIds: string[], limit: number) =>
  db
    .selectFrom('standingOrders')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('standingOrders')
    .select(['handle', 'legalName'])
    .where('status', '=', 'active')
    .where('nextDate', '<=', today)
    .where('standingOrders.id', '<>', sql<string>`all(${exceptIds})`)
    .orderBy('nextDate')
    .orderBy('standingOrders.id')
    .limit(limit)
    .execute();

/** Holds off a cancellation or another process, and gives the next date of each that is active. */
export async function lockOrders(tx: Db, orders: { id: string }[]) {
  const active = await tx
    .selectFrom('standingOrders')
    .select(['id', 'nextDate'])
    .where('id', '=', sql<string>`any(${orders.map(({ id }) => id)})`)
    .where('status', '=', 'active')
    .forNoKeyUpdate()
    .execute();
  return new Map(active.map(({ id, nextDate }) => [id, nextDate]));
}

export const moveOrdersOn = (
  tx: Db,
  orders: Pick<Row<'standingOrders'>, 'id' | 'nextDate' | 'lastProblem'>[],
) =>
  sql`update standing_orders set next_date = new.next_date, last_problem = new.last_problem
      from ${rowsOf('standingOrders', orders)} as new where standing_orders.id = new.id`.execute(
    tx,
  );
