import type { RequestQuery } from '@florin/contract';
import { json, type Db, type Tables } from '@florin/database';
import { sql, type NotNull, type Updateable } from 'kysely';
import { isBlockedBy } from '#service/notifications/blocked-senders';

const selectRequests = (db: Db) =>
  db
    .selectFrom('paymentRequests as request')
    .innerJoin('users as asker', 'asker.id', 'askerId')
    .leftJoin('users as payer', 'payer.id', 'payerId')
    .selectAll('request')
    .select([
      'asker.handle as askerHandle',
      'asker.legalName as askerLegalName',
      'payer.handle as payerHandle',
      'payer.legalName as payerLegalName',
    ])
    .$narrowType<{ askerLegalName: NotNull }>();

export type StoredRequest = Awaited<
  ReturnType<ReturnType<typeof selectRequests>['executeTakeFirstOrThrow']>
>;

const isAskedBy = (userId: string) => sql<boolean>`asker_id = ${userId}`;

/** A request from someone whom the payer has blocked does not exist for the payer. */
const isAddressedTo = (userId: string) =>
  sql<boolean>`(payer_id = ${userId} and not ${isBlockedBy('payer_id', 'asker_id')})`;

const involves = (userId: string) =>
  sql<boolean>`(${isAskedBy(userId)} or ${isAddressedTo(userId)})`;

const selectOwn = (db: Db, userId: string, id: string) =>
  selectRequests(db).where('request.id', '=', id).where(involves(userId));

export const findOwnRequest = (db: Db, userId: string, id: string) =>
  selectOwn(db, userId, id).executeTakeFirst();

export const lockOwnRequest = (tx: Db, userId: string, id: string) =>
  selectOwn(tx, userId, id).forNoKeyUpdate('request').executeTakeFirst();

/** Newest first. Each direction is read from its own index, and only as far as the page needs. */
export function findOwnRequests(
  db: Db,
  userId: string,
  { direction, status, handle }: RequestQuery,
  count: number,
  beforeSeq?: number,
) {
  const other = sql`(select id from users where handle = ${handle})`;
  const outgoing = [
    isAskedBy(userId),
    // The asker must not learn who is paying a link while that payment is in review.
    handle && sql`payer_id = ${other} and (token_hash is null or paid_via = 'florin')`,
  ];
  const incoming = [isAddressedTo(userId), handle && sql`asker_id = ${other}`];
  const sides = direction ? [{ incoming, outgoing }[direction]] : [incoming, outgoing];
  const shared = [
    status && sql`status = ${status}`,
    beforeSeq !== undefined && sql`seq < ${beforeSeq}`,
  ];
  const newest = sides.map(
    side => sql`(
      select id from payment_requests where ${sql.join([...side, ...shared].filter(Boolean), sql` and `)}
      order by seq desc limit ${count})`,
  );
  return selectRequests(db)
    .where(sql<boolean>`request.id = any(array(${sql.join(newest, sql` union all `)}))`)
    .orderBy('seq', 'desc')
    .limit(count)
    .execute();
}

export const findRequests = (db: Db, ids: readonly string[]) =>
  selectRequests(db).where('request.id', 'in', ids).orderBy('seq').execute();

export const findSplitRequests = (db: Db, splitId: string) =>
  selectRequests(db).where('splitId', '=', splitId).orderBy('seq').execute();

/** A closed account's links stop working. With a viewer, so do those of anyone they have blocked. */
export const findLinkedRequest = (db: Db, tokenHash: string, viewerId: string | null) =>
  selectRequests(db)
    .where('tokenHash', '=', tokenHash)
    .where('asker.kycStatus', '=', 'passed')
    .where(
      sql<boolean>`not exists (select from blocks where user_id = ${viewerId} and blocked_id = asker_id)`,
    )
    .executeTakeFirst();

export const lockRequestsByReference = (tx: Db, references: readonly string[]) =>
  selectRequests(tx)
    .where('bankReference', '=', sql<string>`any(${references})`)
    .where('asker.kycStatus', '=', 'passed')
    .orderBy('request.id')
    .forNoKeyUpdate('request')
    .execute();

export const lockCreditedRequest = (tx: Db, transactionId: string) =>
  selectRequests(tx)
    .innerJoin('requestCredits', 'requestId', 'request.id')
    .where('transactionId', '=', transactionId)
    .forNoKeyUpdate('request')
    .executeTakeFirst();

/** The bank transfers that quoted a request, but for those reversed in full. */
export const findCredits = (db: Db, requestId: string) =>
  db
    .selectFrom('requestCredits')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('amount', '>', 0n)
    .execute();

export const reduceCredit = (tx: Db, transactionId: string, by: bigint) =>
  tx
    .updateTable('requestCredits')
    .set(eb => ({ amount: eb('amount', '-', by) }))
    .where('transactionId', '=', transactionId)
    .execute();

export const countOpenByPayer = (db: Db, askerId: string) =>
  db
    .selectFrom('paymentRequests')
    .select([
      sql<string | null>`case when token_hash is null then payer_id end`.as('askedId'),
      sql<number>`count(*)`.as('count'),
    ])
    .where('askerId', '=', askerId)
    .where(sql<boolean>`status = 'open'`)
    .groupBy('askedId')
    .execute();

type Changes = Updateable<Tables['paymentRequests']>;

export const updateRequest = (tx: Db, id: string, { otherAmounts, ...changes }: Changes) =>
  tx
    .updateTable('paymentRequests')
    .set({ ...changes, otherAmounts: otherAmounts && json(otherAmounts) })
    .where('id', '=', id)
    .execute();

const selectOwnSplits = (db: Db, userId: string) =>
  db.selectFrom('splits').selectAll().where('userId', '=', userId);

export const findOwnSplit = (db: Db, userId: string, id: string) =>
  selectOwnSplits(db, userId).where('id', '=', id).executeTakeFirst();

export const findOwnSplits = (db: Db, userId: string) =>
  selectOwnSplits(db, userId).orderBy('createdAt').execute();
