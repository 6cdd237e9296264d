import type { Notification } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import type { Context } from '#lib/context';
import { readCursor, rowsFor, toPage } from '#lib/paging';
import { findNotifications, notificationsWrite, markReadUpTo } from './notifications.repository';
import { watchers } from './watchers';

export interface News extends Pick<Notification, 'type' | 'title' | 'body'> {
  userId: string;
  subject?: Notification['subject'];
}

/** Adds to inboxes inside the caller's transaction, so news and its cause commit together. */
export const notify = (context: Context, tx: Db, news: readonly News[]) =>
  tx.write(newsWrites(context, news));

export function newsWrites({ clock }: Context, news: readonly News[]) {
  const rows = news.map(({ userId, type, title, body, subject }) => ({
    userId,
    type,
    title,
    body,
    subjectKind: subject?.kind,
    subjectId: subject?.id,
  }));
  return rows.length > 0 ? [notificationsWrite(rows, clock.now())] : [];
}

export const listNotifications = (
  { db }: Context,
  userId: string,
  { limit, cursor }: { limit?: number; cursor?: string },
) =>
  readCursor(cursor, ['number']).asyncMap(async position => {
    const rows = await findNotifications(db, userId, rowsFor(limit), position?.[0]);
    return toPage(rows, limit, row => [row.id], present);
  });

export async function watchNotifications(context: Context, userId: string, seenId?: string) {
  if (seenId !== undefined) await watchers(context).waitForNews(userId, Number(seenId));
  const [latest] = await findNotifications(context.db, userId, 1);
  return { latest: latest ? present(latest) : null };
}

export const markRead = ({ db }: Context, userId: string, upTo: string) =>
  markReadUpTo(db, userId, upTo);

const present = (row: Row<'notifications'> & { read: boolean }): Notification => ({
  id: String(row.id),
  type: row.type,
  title: row.title,
  body: row.body,
  subject: row.subjectKind && row.subjectId ? { kind: row.subjectKind, id: row.subjectId } : null,
  read: row.read,
  createdAt: row.createdAt.toISOString(),
});
