import type { Db, Row } from '@florin/database';
import { sql, type NotNull } from 'kysely';

export const insertBlock = (tx: Db, block: Row<'blocks'>) =>
  tx
    .insertInto('blocks')
    .values(block)
    .onConflict(conflict => conflict.doNothing())
    .execute();

const selectUserId = (db: Db, handle: string) =>
  db.selectFrom('users').select('users.id').where('handle', '=', handle);

export const deleteBlock = (db: Db, userId: string, handle: string) =>
  db
    .deleteFrom('blocks')
    .where('userId', '=', userId)
    .where('blockedId', '=', selectUserId(db, handle))
    .execute();

export const findBlock = (db: Db, userId: string, blockedId: string) =>
  db
    .selectFrom('blocks')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('blockedId', '=', blockedId)
    .executeTakeFirst();

export const findBlockedPeople = (db: Db, userId: string, count: number, afterHandle = '') =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['handle', 'legalName'])
    .where('userId', '=', userId)
    .where('handle', '>', afterHandle)
    .orderBy('handle')
    .limit(count)
    .$narrowType<{ legalName: NotNull }>()
    .execute();

/** Deletes the notifications of one person's requests, and replaces the text of their payments'. */
export const removeFromInbox = (tx: Db, userId: string, senderId: string, body: string) =>
  tx.write([
    sql`delete from notifications where user_id = ${userId} and subject_id in (
      select id::text from payment_requests where asker_id = ${senderId} and payer_id = ${userId})`,
    sql`update notifications set body = ${body} where user_id = ${userId} and subject_id in (
      select id::text from entries where user_id = ${userId} and type = 'p2p_in' and transfer_id in (
        select id from transfers where sender_id = ${senderId} and recipient_id = ${userId}))`,
  ]);
