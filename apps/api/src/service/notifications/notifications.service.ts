import type { Notification } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import type { Context } from '#lib/context';
import { readCursor, countRowsToRead, toPage } from '#lib/database/paging';
import {
  findNotifications,
  buildNotificationInsert,
  markReadUpTo,
} from './notifications.repository';
import { watchers } from './watchers';

export interface NewNotification extends Pick<Notification, 'type' | 'title' | 'body'> {
  userId: string;
  /** The customer who caused it. It is dropped if the user has blocked them. */
  senderId?: string;
  subject?: Notification['subject'];
}

/** Writes in the caller's transaction, so that a notification commits with the event behind it. */
export const notify = (context: Context, tx: Db, notifications: readonly NewNotification[]) =>
  tx.write(buildNotificationWrites(context, notifications));

export function buildNotificationWrites(
  { clock }: Context,
  notifications: readonly NewNotification[],
) {
  const rows = notifications.map(({ userId, senderId, type, title, body, subject }) => ({
    userId,
    senderId,
    type,
    title,
    body,
    subjectKind: subject?.kind,
    subjectId: subject?.id,
  }));
  return rows.length > 0 ? [buildNotificationInsert(rows, clock.now())] : [];
}

export const listNotifications = (
  { db }: Context,
  userId: string,
  { limit, cursor }: { limit?: number; cursor?: string },
) =>
  readCursor(cursor, ['number']).asyncMap(async position => {
    const rows = await findNotifications(db, userId, countRowsToRead(limit), position?.[0]);
    return toPage(rows, limit, row => [row.id], present);
  });

export async function watchNotifications(context: Context, userId: string, seenId?: string) {
  if (seenId !== undefined) await watchers(context).waitForNewer(userId, Number(seenId));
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
