import type { CaseKind } from '@florin/contract';
import { json, type Db, type FlagReason, type Row } from '@florin/database';
import { sql } from 'kysely';
import { DAY_MS, after } from '#lib/time/clock';
import { selectLastAuthor, selectMessageCount } from '#service/conversations/conversations.service';
import { selectClearedIds } from '#service/sanctions/sanctions.service';
import { IS_IN_REVIEW } from '#service/transfers/status';

export const selectChecks = (db: Db) =>
  db
    .selectFrom('kycChecks')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('kycChecks')
    .select(['handle', 'email', 'users.createdAt as customerSince']);

export const LAST_AUTHOR = selectLastAuthor('transfers.id');

/** The sender knows a Florin payee by a shortened name. A reviewer needs all of it. */
export const PAYEE_NAME = sql<string>`coalesce(
  (select payee.legal_name from users as payee where payee.id = recipient_id), payee_name)`;

/** The payment whose rejection marked this payee as fraud, if the mark stands. */
const FRAUD_CASE_ID = sql<string | null>`(
  select transfer_id from fraud_payees where payee_key = transfers.payee_key)`;

export const selectTransfers = (db: Db) =>
  db
    .selectFrom('transfers')
    .innerJoin('users', 'users.id', 'senderId')
    .selectAll('transfers')
    .select(['handle', 'legalName', 'country', 'users.createdAt as customerSince'])
    .select([LAST_AUTHOR.as('lastWord'), PAYEE_NAME.as('fullPayeeName')])
    .$narrowType<{
      legalName: string;
      reviewDueAt: Date;
      flagReasons: NonNullable<Row<'transfers'>['flagReasons']>;
    }>();

export type CheckRow = Awaited<ReturnType<typeof findCheck>>;
export type TransferRow = Awaited<ReturnType<typeof findTransfer>>;

export const findCheck = (db: Db, id: string) =>
  selectChecks(db).where('kycChecks.id', '=', id).executeTakeFirstOrThrow();

export const findTransfer = (db: Db, id: string) =>
  selectTransfers(db)
    .select([
      selectMessageCount('transfers.id').as('messageCount'),
      FRAUD_CASE_ID.as('fraudCaseId'),
    ])
    .where('transfers.id', '=', id)
    .executeTakeFirstOrThrow();

/** Only a Florin payee has a date of birth, or listed namesakes that were ruled out. */
export async function findPayeeToScreen(db: Db, transferId: string) {
  const { rows } = await sql<{ name: string; dob: string | null; clearedIds: string[] }>`
    select ${PAYEE_NAME} as name, dob, ${selectClearedIds('transfers.recipient_id')} as cleared_ids
    from transfers left join users on users.id = recipient_id
    where transfers.id = ${transferId} and ${IS_IN_REVIEW}`.execute(db);
  return rows[0];
}

/** Does nothing if the payment has been decided, or already names this entry of the list. */
export const addFlagReason = (db: Db, id: string, reason: FlagReason & { uniqueId: string }) =>
  sql`update transfers set flag_reasons = flag_reasons || ${json([reason])}::jsonb
      where id = ${id} and ${IS_IN_REVIEW}
        and not flag_reasons @> ${json([{ uniqueId: reason.uniqueId }])}::jsonb`.execute(db);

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

export const findCustomerId = async (db: Db, id: string) =>
  (await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst())?.id;

export const findPreviousCheck = (db: Db, id: string) =>
  db
    .selectFrom('kycChecks')
    .select(['id', 'legalName', 'dob', 'country', 'address'])
    .select(hasPhotos(id))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

const hasPhotos = (id: string) =>
  sql<boolean>`exists (select from kyc_photos where check_id = ${id})`.as('hasPhotos');

export const findCheckHistory = (db: Db, { id, userId, submittedAt }: CheckRow) =>
  db
    .selectFrom('kycChecks')
    .select(({ fn }) => [fn.countAll<number>().as('earlierFailures'), hasPhotos(id)])
    .where('userId', '=', userId)
    .where('submittedAt', '<', submittedAt)
    .where('purpose', '<>', 'pin_reset')
    .where('result', '=', 'failed')
    .executeTakeFirstOrThrow();

/** The payments that counted when this one was sent, largest first, with how many there were. */
export const findCountedPayments = (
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
    // What did not come back of a returned payment still counts.
    .where(
      sql<boolean>`(failed_at is null or failed_at >= ${createdAt} or returned_amount < received_amount)`,
    )
    .orderBy('gbpValue', 'desc')
    .orderBy('runningGbp')
    .limit(count)
    .execute();
