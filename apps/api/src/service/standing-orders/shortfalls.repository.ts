import type { Db } from '@florin/database';
import { sql } from 'kysely';

/** The balance of the wallet that an order pays from. */
export const WALLET_BALANCE = sql<bigint>`coalesce((
  select balance from accounts where owner_id = standing_orders.user_id
    and kind = 'wallet' and asset = standing_orders.currency), 0)`;

/** What a wallet lacks for an order's next payment and its fee, after the orders that run first. */
const SHORTFALL = sql<bigint>`sum(amount + fee) over (
  partition by user_id, currency order by next_date, id) - ${WALLET_BALANCE}`;

const selectWithShortfall = (db: Db) =>
  db
    .selectFrom('standingOrders')
    .selectAll()
    .select(SHORTFALL.as('shortfall'))
    .where('status', '=', 'active');

/** A customer's active orders, in the order that they will run. */
export const findUpcomingOrders = (db: Db, userId: string) =>
  selectWithShortfall(db).where('userId', '=', userId).orderBy('nextDate').orderBy('id').execute();

/** Marks orders that will be short on this date as warned of, and returns them. */
export const claimOrdersToWarn = (tx: Db, date: string, limit: number) =>
  tx
    .with('short', db =>
      db
        .selectFrom('standingOrders as unwarned')
        .innerJoin(
          selectWithShortfall(tx).where('nextDate', '<=', date).as('due'),
          'due.id',
          'unwarned.id',
        )
        .select(['unwarned.id', 'shortfall'])
        .where('unwarned.nextDate', '=', date)
        .where('unwarned.warnedFor', 'is distinct from', date)
        .where('shortfall', '>', 0n)
        .limit(limit)
        .forNoKeyUpdate('unwarned')
        .skipLocked(),
    )
    .updateTable('standingOrders')
    .from('short')
    .set({ warnedFor: date })
    .whereRef('standingOrders.id', '=', 'short.id')
    .returningAll('standingOrders')
    .returning('shortfall')
    .execute();
