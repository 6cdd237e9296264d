import { insertAll, rowsOf, type Db, type Row, type Tables } from '@florin/database';
import type { FiatAsset } from '@florin/money';
import { sql, type Updateable } from 'kysely';
import type { Payee } from '#partners/bank-rail/bank-rail';

/** Undoing a payment locks the same row, so only one of the two happens. */
export const claimDueTransfers = (tx: Db, now: Date, limit: number) =>
  tx
    .selectFrom('transfers')
    .innerJoin('users', 'users.id', 'senderId')
    .selectAll('transfers')
    .select('legalName')
    .where('status', '=', 'pending')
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
    transfers.map(({ id, legalName }) => ({ transferId: id, batchId, payerName: legalName })),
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

/** Takes a batch that is due, and keeps other processes off it until `retryAt`. */
export const leaseBatch = (db: Db, now: Date, retryAt: Date) =>
  db
    .updateTable('railBatches')
    .set({ submitAt: retryAt })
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
    .returning(['id', 'createdAt', 'draft'])
    .executeTakeFirst();

/** Gives the batch's draft: this one, unless a process that outlived its lease got in first. */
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

const payments = (db: Db) =>
  db
    .selectFrom('railPayments')
    .innerJoin('transfers', 'transfers.id', 'transferId')
    .selectAll()
    .$narrowType<{ receivedAsset: FiatAsset; dispatchAt: Date; payee: Payee }>();

export type SentPayment = Awaited<ReturnType<typeof findBatchPayments>>[number];

export const findBatchPayments = (db: Db, batchId: string) =>
  payments(db).where('batchId', '=', batchId).orderBy('transferId').execute();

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
    .where('status', '=', 'pending')
    .execute();
}

export const findToEnquire = (db: Db, now: Date, limit: number) =>
  payments(db).where('enquireAt', '<=', now).orderBy('enquireAt').limit(limit).execute();

export const setEnquiries = (
  tx: Db,
  next: Pick<Row<'railPayments'>, 'transferId' | 'enquireAt'>[],
) =>
  sql`update rail_payments set enquire_at = new.enquire_at
      from ${rowsOf('railPayments', next)} as new
      where rail_payments.transfer_id = new.transfer_id`.execute(tx);

export const claimOverdue = (tx: Db, now: Date, limit: number) =>
  payments(tx)
    .where('overdueAt', '<=', now)
    .orderBy('overdueAt')
    .limit(limit)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();

export const lockPayments = (tx: Db, transferIds: string[]) =>
  payments(tx)
    .where('transferId', '=', sql<string>`any(${transferIds})`)
    .orderBy('transferId')
    .forNoKeyUpdate()
    .execute();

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
