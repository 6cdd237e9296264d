import type { TransferQueueQuery } from '@florin/contract';
import type { Db } from '@florin/database';
import { FIAT_ASSETS, readTypedAmount } from '@florin/money';
import { sql, type RawBuilder } from 'kysely';
import { LAST_WORD, PAYEE_NAME, checks, transfers } from './cases.repository';

/** Where the page before ended: a time, then an id. */
export type Place = readonly [Date, string];

export interface Wanted extends Omit<TransferQueueQuery, 'cursor' | 'limit'> {
  reviewerId: string;
  from?: Place;
  count: number;
}

const ALWAYS = sql<boolean>`true`;
const REPLIED = sql<boolean>`(cancel_requested_at is not null or ${LAST_WORD} = 'customer')`;

// The states are literals, so that a prepared plan can use the partial indexes.
const waitingCheck = (reviewerId: string) =>
  sql<boolean>`result in ('pending', 'review') and user_id <> ${reviewerId}`;

const waitingTransfer = (reviewerId: string) =>
  sql<boolean>`status = 'flagged' and sender_id <> ${reviewerId} and recipient_id is distinct from ${reviewerId}`;

const past = (columns: string, from?: Place) =>
  from ? sql<boolean>`(${sql.raw(columns)}) > (${from[0]}, ${from[1]})` : ALWAYS;

/** Every word must be somewhere in these columns, in any order. */
function holdsWords(columns: RawBuilder<unknown>, q: string) {
  const wanted = q.toLowerCase();
  const words = wanted.split(/[\s@-]+/).filter(Boolean);
  // In the C locale `lower` knows only A to Z, so the search's own letters are folded by name.
  const letters = [...wanted]
    .filter(letter => letter.toUpperCase().length === letter.length)
    .join('');
  const text = sql`translate(lower(concat_ws(' ', ${columns})), ${letters.toUpperCase()}, ${letters})`;
  return sql<boolean>`0 < all (select strpos(${text}, word) from unnest(${words}::text[]) as word)`;
}

function transferMatches(q?: string) {
  if (!q) return ALWAYS;
  const account = sql`case when recipient_id is null then payee_key end`;
  const words = holdsWords(
    sql`handle, legal_name, ${PAYEE_NAME}, payee ->> 'handle', ${account}, reference`,
    q,
  );
  const amounts = FIAT_ASSETS.flatMap(asset =>
    readTypedAmount(q, { asset, locale: 'en-GB' }).match(
      amount => [sql`(asset = ${asset} and amount = ${amount})`],
      () => [],
    ),
  );
  return sql<boolean>`(${sql.join([words, isId('transfers.id', q), ...amounts], sql` or `)})`;
}

const isId = (column: string, q: string) =>
  sql<boolean>`${sql.ref(column)}::text = lower(${q.trim()})`;

export const findWaitingChecks = (db: Db, { reviewerId, q, from, count }: Wanted) =>
  checks(db)
    .where(waitingCheck(reviewerId))
    .where(
      q
        ? sql<boolean>`(${holdsWords(sql`handle, email, kyc_checks.legal_name`, q)} or ${isId('kycChecks.id', q)})`
        : ALWAYS,
    )
    .where(past('submitted_at, kyc_checks.id', from))
    .orderBy('submittedAt')
    .orderBy('kycChecks.id')
    .limit(count)
    .execute();

export const findWaitingTransfers = (
  db: Db,
  { reviewerId, q, userId, replied, from, count }: Wanted,
) =>
  transfers(db)
    .where(waitingTransfer(reviewerId))
    .where(transferMatches(q))
    .where(userId ? sql<boolean>`sender_id = ${userId}` : ALWAYS)
    .where(replied ? REPLIED : ALWAYS)
    .where(past('review_due_at, transfers.id', from))
    .orderBy('reviewDueAt')
    .orderBy('transfers.id')
    .limit(count)
    .execute();

export const findWaitingSenders = (db: Db, { reviewerId, q, from, count }: Wanted) =>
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
    .where(q ? holdsWords(sql`handle, legal_name`, q) : ALWAYS)
    .groupBy('users.id')
    .having(past('min(review_due_at), users.id', from))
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
