import type { CaseKind, ReviewMessage } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { sql } from 'kysely';
import { DAY_MS, after } from '#lib/clock';

export const checks = (db: Db) =>
  db
    .selectFrom('kycChecks')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('kycChecks')
    .select(['handle', 'email', 'users.createdAt as customerSince']);

export const LAST_WORD = sql<ReviewMessage['from'] | null>`(
  select author from transfer_messages where transfer_id = transfers.id order by id desc limit 1)`;

/** The sender knows a Florin payee by a shortened name. A reviewer needs all of it. */
export const PAYEE_NAME = sql<string>`coalesce(
  (select payee.legal_name from users as payee where payee.id = recipient_id), payee_name)`;

export const transfers = (db: Db) =>
  db
    .selectFrom('transfers')
    .innerJoin('users', 'users.id', 'senderId')
    .selectAll('transfers')
    .select(['handle', 'legalName', 'country', 'users.createdAt as customerSince'])
    .select([LAST_WORD.as('lastWord'), PAYEE_NAME.as('fullPayeeName')])
    .$narrowType<{
      legalName: string;
      reviewDueAt: Date;
      flagReasons: NonNullable<Row<'transfers'>['flagReasons']>;
    }>();

export type CheckRow = Awaited<ReturnType<typeof findCheck>>;
export type TransferRow = Awaited<ReturnType<typeof findTransfer>>;

export const findCheck = (db: Db, id: string) =>
  checks(db).where('kycChecks.id', '=', id).executeTakeFirstOrThrow();

export const findTransfer = (db: Db, id: string) =>
  transfers(db).where('transfers.id', '=', id).executeTakeFirstOrThrow();

/** A payment that was never flagged is no case, and no business of a reviewer's. */
export async function findParties(db: Db, id: string) {
  const { rows } = await sql<{ caseKind: CaseKind; customerId: string; payeeId: string | null }>`
    select 'kyc' as case_kind, user_id as customer_id, null as payee_id from kyc_checks where id = ${id}
    union all
    select 'transfer', sender_id, recipient_id from transfers where id = ${id} and review_due_at is not null`.execute(
    db,
  );
  return rows[0];
}

export const findCheckHistory = (db: Db, { id, userId, submittedAt }: CheckRow) =>
  db
    .selectFrom('kycChecks')
    .select(({ fn, exists, selectFrom }) => [
      fn.countAll<number>().as('earlierFailures'),
      exists(selectFrom('kycPhotos').select('kind').where('checkId', '=', id))
        .$castTo<boolean>()
        .as('hasPhotos'),
    ])
    .where('userId', '=', userId)
    .where('submittedAt', '<', submittedAt)
    .where('result', '=', 'failed')
    .executeTakeFirstOrThrow();

/** The payments that counted when this one was sent, largest first, with how many there were. */
export const findCounted = (
  db: Db,
  { senderId, createdAt, runningGbp }: TransferRow,
  count: number,
) =>
  db
    .selectFrom('transfers')
    .selectAll()
    .select([PAYEE_NAME.as('fullPayeeName'), sql<number>`count(*) over ()`.as('count')])
    .where('senderId', '=', senderId)
    .where('createdAt', '>', after(createdAt, -DAY_MS))
    .where('createdAt', '<=', createdAt)
    .where('runningGbp', '<=', runningGbp)
    .where(where => where('failedAt', 'is', null).or('failedAt', '>=', createdAt))
    .orderBy('gbpValue', 'desc')
    .orderBy('runningGbp')
    .limit(count)
    .execute();
