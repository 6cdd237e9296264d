import { toSqlArray, buildInserts, type Db, type Row } from '@florin/database';
import { sql, type RawBuilder } from 'kysely';
import { IS_REFUNDED, type TransferChanges } from './status';

export type TransferRow = Row<'transfers'>;

export const transferWrites = (transfers: readonly TransferRow[]) =>
  buildInserts('transfers', transfers);

export const findTransfer = (db: Db, id: string) =>
  db.selectFrom('transfers').selectAll().where('id', '=', id).executeTakeFirst();

/** Whoever changes a payment locks its row first, so undo, dispatch and review cannot overlap. */
export const lockTransfers = (tx: Db, ids: readonly string[]) =>
  tx
    .selectFrom('transfers')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

export const updateTransfer = (tx: Db, id: string, changes: TransferChanges) =>
  tx.updateTable('transfers').set(changes).where('id', '=', id).execute();

export interface SenderTotals {
  senderId: string;
  /** The value in pence of every payment that they have made. */
  runningGbp: bigint;
  lastSentAt: Date | null;
  /** The value of those since the given moment, less what failed, was rejected or came back. */
  recentGbp: bigint;
}

/**
 * Each payment stores its sender's running total, so the recent total is the latest one less the
 * one at `since`. That takes three index look-ups for each sender, however long their history.
 */
export const findSenderTotals = (db: Db, senderIds: readonly string[], since: Date) =>
  db.read(sql<SenderTotals>`
    select sender as sender_id, coalesce(latest.running_gbp, 0) as running_gbp, latest.created_at as last_sent_at,
      coalesce(latest.running_gbp, 0) - coalesce(earlier.running_gbp, 0) - coalesce(void.gbp, 0) as recent_gbp
    from unnest(${toSqlArray('uuid', senderIds)}) as sender
    left join lateral (
      select running_gbp, created_at from transfers where sender_id = sender
      order by created_at desc, running_gbp desc limit 1
    ) as latest on true
    left join lateral (
      select running_gbp from transfers where sender_id = sender and created_at <= ${since}
      order by created_at desc, running_gbp desc limit 1
    ) as earlier on true
    left join lateral (
      select sum(coalesce(div(gbp_value * returned_amount, received_amount), gbp_value)) as gbp from transfers
      where sender_id = sender and created_at > ${since} and ${IS_REFUNDED}
    ) as void on true`);

export const findLatestPayments = (db: Db, senderId: string, count: number) =>
  db
    .selectFrom('transfers')
    .select(['payeeKey', 'asset', 'amount', 'gbpValue', 'createdAt'])
    .where('senderId', '=', senderId)
    .where(eb => eb.not(IS_REFUNDED))
    .orderBy('createdAt', 'desc')
    .limit(count)
    .execute();

export async function countTransfers(db: Db, filter: RawBuilder<boolean>) {
  const { count } = await db
    .selectFrom('transfers')
    .select(sql<number>`count(*)`.as('count'))
    .where(filter)
    .executeTakeFirstOrThrow();
  return count;
}
