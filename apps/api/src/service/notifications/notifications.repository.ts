import { columns, type Db } from '@florin/database';
import { sql } from 'kysely';

const newsColumns = columns({
  userId: 'uuid',
  type: 'text',
  title: 'text',
  body: 'text',
  subjectKind: 'text',
  subjectId: 'text',
});

export const notificationsWrite = (rows: Parameters<typeof newsColumns>[0], now: Date) => sql`
  insert into notifications (user_id, type, title, body, subject_kind, subject_id, created_at)
  select ${newsColumns(rows)}, ${now}`;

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

/** Never moves back, nor past the newest, which would mark what has yet to come. */
export async function markReadUpTo(db: Db, userId: string, upTo: string) {
  await sql`
    insert into inbox_reads
    select ${userId}, coalesce(max(id), 0) from notifications where user_id = ${userId} and id <= ${upTo}
    on conflict (user_id) do update set up_to = greatest(inbox_reads.up_to, excluded.up_to)`.execute(
    db,
  );
}
