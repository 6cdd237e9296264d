import { defineColumns, type Db } from '@florin/database';
import { sql } from 'kysely';
import { isBlockedBy } from './blocked-senders';

const notificationColumns = defineColumns({
  userId: 'uuid',
  senderId: 'uuid',
  type: 'text',
  title: 'text',
  body: 'text',
  subjectKind: 'text',
  subjectId: 'text',
});

const IS_UNWANTED = isBlockedBy('sent.user_id', 'sent.sender_id');

/** The insert itself checks for blocks, so that a payment needs no query to do so. */
export const buildNotificationInsert = (
  rows: Parameters<typeof notificationColumns>[0],
  now: Date,
) => sql`
  insert into notifications (user_id, type, title, body, subject_kind, subject_id, created_at)
  select user_id, type, title, body, subject_kind, subject_id, ${now}
  from (select ${notificationColumns(rows)}) as sent where not ${IS_UNWANTED}`;

export const findNotifications = (db: Db, userId: string, count: number, before?: number) =>
  db
    .selectFrom('notifications')
    .leftJoin('inboxReads', 'inboxReads.userId', 'notifications.userId')
    .selectAll('notifications')
    .select(sql<boolean>`id <= coalesce(up_to, 0)`.as('read'))
    .where('notifications.userId', '=', userId)
    .$if(before !== undefined, query => query.where('id', '<', before ?? 0))
    .orderBy('id', 'desc')
    .limit(count)
    .execute();

export async function findLatestIds(db: Db, userIds: readonly string[]) {
  const { rows } = await sql<{ userId: string; id: number | null }>`
    select watched as user_id, (select max(id) from notifications where user_id = watched) as id
    from unnest(${userIds}::uuid[]) as watched`.execute(db);
  return new Map(rows.map(row => [row.userId, row.id ?? 0]));
}

/**
 * The read marker never moves back, and never passes the newest notification, which would mark
 * future ones as read.
 */
export async function markReadUpTo(db: Db, userId: string, upTo: string) {
  await sql`
    insert into inbox_reads
    select ${userId}, coalesce(max(id), 0) from notifications where user_id = ${userId} and id <= ${upTo}
    on conflict (user_id) do update set up_to = greatest(inbox_reads.up_to, excluded.up_to)`.execute(
    db,
  );
}
