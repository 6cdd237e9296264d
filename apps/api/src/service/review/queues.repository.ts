import type { TransferQueueQuery } from '@florin/contract';
import type { Db } from '@florin/database';
import { sql } from 'kysely';
import { followsPosition, sortAfterPosition } from '#lib/database/paging';
import { IS_IN_REVIEW } from '#service/transfers/status';
import { LAST_AUTHOR, PAYEE_NAME, selectChecks, selectTransfers } from './cases.repository';
import { matchSearch } from './queue-search';

/** Where the page before ended: a time, then an id. */
export type QueuePosition = readonly [Date, string];

export interface QueueFilter extends Omit<TransferQueueQuery, 'cursor' | 'limit'> {
  reviewerId: string;
  from?: QueuePosition;
  count: number;
}

const ALWAYS = sql<boolean>`true`;
const REPLIED = sql<boolean>`(cancel_requested_at is not null or ${LAST_AUTHOR} = 'customer')`;

// The states are literals, so that a prepared plan can use the partial indexes.
const waitingCheck = (reviewerId: string) =>
  sql<boolean>`result in ('pending', 'review') and user_id <> ${reviewerId}`;

const waitingTransfer = (reviewerId: string) =>
  sql<boolean>`${IS_IN_REVIEW} and sender_id <> ${reviewerId} and recipient_id is distinct from ${reviewerId}`;

const transferMatches = (q?: string) =>
  matchSearch(q, {
    text: sql`handle, legal_name, ${PAYEE_NAME}, payee ->> 'handle', reference, asset,
      case when recipient_id is null then payee_key end`,
    ids: sql`transfers.id, entry_id, sender_id`,
    hasAmount: true,
  });

export const findWaitingChecks = (db: Db, { reviewerId, q, from, count }: QueueFilter) =>
  selectChecks(db)
    .where(waitingCheck(reviewerId))
    .where(
      matchSearch(q, {
        text: sql`handle, email, kyc_checks.legal_name`,
        ids: sql`kyc_checks.id, user_id`,
      }),
    )
    .$call(sortAfterPosition(['submittedAt', 'kycChecks.id'], 'asc', from))
    .limit(count)
    .execute();

export const findWaitingTransfers = (
  db: Db,
  { reviewerId, q, userId, replied, from, count }: QueueFilter,
) =>
  selectTransfers(db)
    .where(waitingTransfer(reviewerId))
    .where(transferMatches(q))
    .where(userId ? sql<boolean>`sender_id = ${userId}` : ALWAYS)
    .where(replied ? REPLIED : ALWAYS)
    .$call(sortAfterPosition(['reviewDueAt', 'transfers.id'], 'asc', from))
    .limit(count)
    .execute();

export const findWaitingSenders = (db: Db, { reviewerId, q, from, count }: QueueFilter) =>
  db
    .selectFrom('transfers')
    .innerJoin('users', 'users.id', 'senderId')
    .select(({ fn }) => [
      'users.id as userId',
      'handle',
      'legalName',
      fn.countAll<number>().as('payments'),
      fn.sum<bigint>('gbpValue').as('gbpValue'),
      fn.min('reviewDueAt').as('dueAt'),
    ])
    .$narrowType<{ legalName: string; dueAt: Date }>()
    .where(waitingTransfer(reviewerId))
    .groupBy('users.id')
    .having(sql<boolean>`bool_or(${transferMatches(q)})`)
    .having(followsPosition([sql`min(review_due_at)`, 'users.id'], 'asc', from))
    .orderBy('dueAt')
    .orderBy('users.id')
    .limit(count)
    .execute();

export const countChecks = (db: Db, reviewerId: string, overdueIfBefore: Date) =>
  db
    .selectFrom('kycChecks')
    .select(({ fn }) => [
      fn.countAll<number>().as('waiting'),
      fn.countAll<number>().filterWhere('submittedAt', '<', overdueIfBefore).as('overdue'),
    ])
    .where(waitingCheck(reviewerId))
    .executeTakeFirstOrThrow();

export const countTransfers = (db: Db, reviewerId: string, now: Date) =>
  db
    .selectFrom('transfers')
    .select(({ fn }) => [
      fn.countAll<number>().as('waiting'),
      fn.countAll<number>().filterWhere('reviewDueAt', '<', now).as('overdue'),
      fn.countAll<number>().filterWhere(REPLIED).as('replied'),
    ])
    .where(waitingTransfer(reviewerId))
    .executeTakeFirstOrThrow();
