import { insertAll, toRecordset, type Db, type Row, type Tables } from '@florin/database';
import type { FiatAsset } from '@florin/money';
import { sql, type Updateable } from 'kysely';
import type { Payee, TypedAddress } from '#partners/bank-rail/bank-rail';
import { IS_PENDING } from '#service/transfers/status';
import { END_TO_END_LENGTH, readEndToEndId, toEndToEndId } from './rail-ids';

/** A payment made at the moment that its payee was marked as fraud is neither flagged nor held. */
const MISSED_FRAUD_MARK = sql<boolean>`(decided_at is null
  and exists (select from fraud_payees where payee_key = transfers.payee_key))`;

/** Locks the payments that are due. Undo locks the same row, so a payment is either sent or undone. */
export const claimDueTransfers = (tx: Db, now: Date, limit: number) =>
  tx
    .selectFrom('transfers')
    .innerJoin('users', 'users.id', 'senderId')
    .selectAll('transfers')
    .select(['legalName', MISSED_FRAUD_MARK.as('missedFraudMark')])
    .where(IS_PENDING)
    .where('dispatchAt', '<=', now)
    .where('dispatchedAt', 'is', null)
    .orderBy('dispatchAt')
    .limit(limit)
    .forNoKeyUpdate('transfers')
    .skipLocked()
    .$narrowType<{ legalName: string; receivedAsset: FiatAsset }>()
    .execute();

export async function insertBatch(
  tx: Db,
  batchId: string,
  now: Date,
  transfers: { id: string; legalName: string }[],
) {
  await tx
    .insertInto('railBatches')
    .values({ id: batchId, createdAt: now, submitAt: now })
    .execute();
  await insertAll(
    tx,
    'railPayments',
    transfers.map(({ id, legalName }) => ({
      transferId: id,
      batchId,
      endToEndId: toEndToEndId(id),
      payerName: legalName,
    })),
  );
  await tx
    .updateTable('transfers')
    .set({ dispatchedAt: now })
    .where(
      'id',
      'in',
      transfers.map(({ id }) => id),
    )
    .execute();
}

/**
 * Takes a batch that is due, and keeps other processes off it until its next attempt. Each wait is
 * twice the one before, up to the longest.
 */
export const leaseBatch = (db: Db, now: Date, waits: { firstMs: number; longestMs: number }) =>
  db
    .updateTable('railBatches')
    .set({
      attempts: sql`attempts + 1`,
      submitAt: sql`${now}::timestamptz + interval '1 millisecond' * least(${waits.firstMs} * 2 ^ least(attempts, 30), ${waits.longestMs})`,
    })
    .where(
      'id',
      '=',
      db
        .selectFrom('railBatches')
        .select('id')
        .where('submitAt', '<=', now)
        .orderBy('submitAt')
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .returning(['id', 'createdAt', 'draft', 'attempts', 'submitAt'])
    .executeTakeFirst();

/**
 * Saves this draft as the batch's, unless another process saved one first. Returns the saved draft.
 */
export async function chooseDraft(db: Db, batchId: string, offered: string) {
  const { draft } = await db
    .updateTable('railBatches')
    .set({ draft: sql`coalesce(draft, ${offered})` })
    .where('id', '=', batchId)
    .returning('draft')
    .$narrowType<{ draft: string }>()
    .executeTakeFirstOrThrow();
  return draft;
}

const selectPayments = (db: Db) =>
  db
    .selectFrom('railPayments')
    .innerJoin('transfers', 'transfers.id', 'transferId')
    .selectAll()
    .$narrowType<{ receivedAsset: FiatAsset; dispatchAt: Date; payee: Payee }>();

export type SentPayment = Awaited<ReturnType<typeof lockPayments>>[number];

const SENDER_ADDRESS = sql<TypedAddress | null>`(
  select json_build_object('text', address, 'country', country) from kyc_checks
  where user_id = sender_id and result = 'passed' and purpose in ('identity', 'details')
  order by submitted_at desc, kyc_checks.id desc limit 1)`;

/** A batch's payments, each with its sender's verified address. */
export const findBatchPayments = (db: Db, batchId: string) =>
  selectPayments(db)
    .select(SENDER_ADDRESS.as('payerAddress'))
    .where('batchId', '=', batchId)
    .orderBy('transferId')
    .execute();

/** The wait for the bank is counted from the end of each payment's undo window. */
export async function markSubmitted(
  tx: Db,
  batchId: string,
  enquireAt: Date | null,
  overdueAfterMs: number,
) {
  await tx.updateTable('railBatches').set({ submitAt: null }).where('id', '=', batchId).execute();
  await tx
    .updateTable('railPayments')
    .from('transfers')
    .set({ enquireAt, overdueAt: sql`dispatch_at + ${overdueAfterMs} * interval '1 millisecond'` })
    .whereRef('transfers.id', '=', 'transferId')
    .where('batchId', '=', batchId)
    .where(IS_PENDING)
    .execute();
}

export const findToEnquire = (db: Db, now: Date, limit: number) =>
  selectPayments(db).where('enquireAt', '<=', now).orderBy('enquireAt').limit(limit).execute();

export const setEnquiries = (
  tx: Db,
  next: Pick<Row<'railPayments'>, 'transferId' | 'enquireAt'>[],
) =>
  sql`update rail_payments set enquire_at = new.enquire_at
      from ${toRecordset('railPayments', next)} as new
      where rail_payments.transfer_id = new.transfer_id`.execute(tx);

export const claimOverdue = (tx: Db, now: Date, limit: number) =>
  selectPayments(tx)
    .where('overdueAt', '<=', now)
    .orderBy('overdueAt')
    .limit(limit)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();

export const lockPayments = (tx: Db, transferIds: string[]) =>
  selectPayments(tx)
    .where('transferId', '=', sql<string>`any(${transferIds})`)
    .orderBy('transferId')
    .forNoKeyUpdate()
    .execute();

/** Finds the payments that a bank's file names. The map is keyed by `readEndToEndId`. */
export async function findByEndToEndIds(
  db: Db,
  written: (string | undefined)[],
  { lock = false } = {},
) {
  const ids = written.flatMap(id => readEndToEndId(id) ?? []);
  const query = selectPayments(db)
    .where(sql<boolean>`left(end_to_end_id, ${sql.lit(END_TO_END_LENGTH)}) = any(${ids})`)
    .orderBy('transferId');
  const found = ids.length > 0 ? await (lock ? query.forNoKeyUpdate() : query).execute() : [];
  return new Map(found.map(payment => [readEndToEndId(payment.endToEndId), payment]));
}

export const lockPayment = async (tx: Db, transferId: string) =>
  (await lockPayments(tx, [transferId]))[0];

export const updatePayments = (
  tx: Db,
  transferIds: string[],
  changes: Updateable<Tables['railPayments']>,
) =>
  tx
    .updateTable('railPayments')
    .set(changes)
    .where('transferId', '=', sql<string>`any(${transferIds})`)
    .execute();
