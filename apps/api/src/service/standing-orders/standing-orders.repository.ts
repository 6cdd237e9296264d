import { json, toRecordset, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Updateable } from 'kysely';
import { WALLET_BALANCE } from './shortfalls.repository';

type Order = Row<'standingOrders'>;
export type OrderChanges = Updateable<Tables['standingOrders']>;
export type RunState = Pick<
  Order,
  'id' | 'status' | 'nextDate' | 'isRetrying' | 'lastProblem' | 'lastTransferId'
>;

export const insertOrder = (tx: Db, order: Order) =>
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

const selectOwnOrder = (db: Db, userId: string, id: string) =>
  db
    .selectFrom('standingOrders')
    .selectAll()
    .where(eb => eb.and({ id, userId }));

export const findOrder = (db: Db, userId: string, id: string) =>
  selectOwnOrder(db, userId, id).executeTakeFirst();

export const lockOrder = (tx: Db, userId: string, id: string) =>
  selectOwnOrder(tx, userId, id).forNoKeyUpdate().executeTakeFirst();

/** The order must be locked. */
export const updateOrder = (tx: Db, { id, version }: Order, changes: OrderChanges) =>
  tx
    .updateTable('standingOrders')
    .set({ ...changes, version: version + 1 })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export type DueOrder = Awaited<ReturnType<typeof findDueOrders>>[number];

/**
 * An order that is being retried is due when its wallet can cover it. It gets one last try once its
 * day has ended, so that money which arrived since the last tick still counts.
 */
export const findDueOrders = (db: Db, today: string, exceptIds: string[], limit: number) =>
  db
    .selectFrom('standingOrders')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('standingOrders')
    .select(['handle', 'legalName'])
    .where('status', '=', 'active')
    .where('nextDate', '<=', today)
    .where(eb =>
      eb.or([
        eb.not('isRetrying'),
        eb('nextDate', '<', today),
        eb(WALLET_BALANCE, '>=', sql<bigint>`amount + fee`),
      ]),
    )
    .where('standingOrders.id', '<>', sql<string>`all(${exceptIds})`)
    .orderBy('nextDate')
    .orderBy('standingOrders.id')
    .limit(limit)
    .execute();

/** Locks out a change or another process. Returns the version of each order still active. */
export async function lockOrders(tx: Db, orders: { id: string }[]) {
  const active = await tx
    .selectFrom('standingOrders')
    .select(['id', 'version'])
    .where('id', '=', sql<string>`any(${orders.map(({ id }) => id)})`)
    .where('status', '=', 'active')
    .forNoKeyUpdate()
    .execute();
  return new Map(active.map(({ id, version }) => [id, version]));
}

export const saveRunStates = (tx: Db, orders: RunState[]) =>
  sql`update standing_orders set status = new.status, next_date = new.next_date,
        is_retrying = new.is_retrying, last_problem = new.last_problem,
        last_transfer_id = new.last_transfer_id, version = standing_orders.version + 1
      from ${toRecordset('standingOrders', orders)} as new where standing_orders.id = new.id`.execute(
    tx,
  );

/** Why each of these payments failed after it was made. One that its sender undid is no failure. */
export async function findFailureReasons(db: Db, transferIds: string[]) {
  const failed = await db
    .selectFrom('transfers')
    .select(['id', 'failureReason'])
    .where('id', '=', sql<string>`any(${transferIds})`)
    .where('failure', '<>', 'undone')
    .execute();
  return new Map(failed.map(({ id, failureReason }) => [id, failureReason]));
}
