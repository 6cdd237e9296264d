import { arrayOf, insertsOf, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Updateable } from 'kysely';

export type TransferRow = Row<'transfers'>;

export const transferWrites = (transfers: readonly TransferRow[]) =>
  insertsOf('transfers', transfers);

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

export const updateTransfers = (
  tx: Db,
  ids: readonly string[],
  changes: Updateable<Tables['transfers']>,
) =>
  tx
    .updateTable('transfers')
    .set(changes)
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();

export interface Sent {
  senderId: string;
  runningGbp: bigint;
  lastSentAt: Date | null;
  /** Since the given moment, less what failed or was rejected. */
  recentGbp: bigint;
}

/** Three index look-ups for each sender, however many payments they have made. */
export const findSentSince = (db: Db, senderIds: readonly string[], since: Date) =>
  db.read(sql<Sent>`
    select sender as sender_id, coalesce(latest.running_gbp, 0) as running_gbp, latest.created_at as last_sent_at,
      coalesce(latest.running_gbp, 0) - coalesce(earlier.running_gbp, 0) - coalesce(void.gbp, 0) as recent_gbp
    from unnest(${arrayOf('uuid', senderIds)}) as sender
    left join lateral (
      select running_gbp, created_at from transfers where sender_id = sender
      order by created_at desc, running_gbp desc limit 1
    ) as latest on true
    left join lateral (
      select running_gbp from transfers where sender_id = sender and created_at <= ${since}
      order by created_at desc, running_gbp desc limit 1
    ) as earlier on true
    left join lateral (
      select sum(gbp_value) as gbp from transfers
      where sender_id = sender and created_at > ${since} and status in ('failed', 'rejected')
    ) as void on true`);

export const findLatestPayments = (db: Db, senderId: string, count: number) =>
  db
    .selectFrom('transfers')
    .select(['payeeKey', 'asset', 'amount', 'gbpValue', 'createdAt'])
    .where('senderId', '=', senderId)
    .where('status', 'not in', ['failed', 'rejected'])
    .orderBy('createdAt', 'desc')
    .limit(count)
    .execute();

export const insertMessage = (tx: Db, message: Omit<Row<'transferMessages'>, 'id'>) =>
  tx.insertInto('transferMessages').values(message).execute();

export async function messagesOf(db: Db, transferId: string) {
  const rows = await db
    .selectFrom('transferMessages')
    .selectAll()
    .where('transferId', '=', transferId)
    .orderBy('id')
    .execute();
  return rows.map(({ author, text, createdAt }) => ({
    from: author,
    text,
    at: createdAt.toISOString(),
  }));
}

export async function countWithStatus(db: Db, status: 'pending' | 'flagged') {
  const { count } = await db
    .selectFrom('transfers')
    .select(sql<number>`count(*)`.as('count'))
    .where('status', '=', status)
    .executeTakeFirstOrThrow();
  return count;
}
