import type { BankAction } from '@florin/contract';
import { buildInserts, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Insertable, type Updateable } from 'kysely';
import { sortAfterPosition } from '#lib/database/paging';
import { IS_IN_SUSPENSE } from './suspense';

/** A reviewer never sees an exception about their own money, which may hold a screening match. */
const visibleTo = (db: Db, reviewerId: string) =>
  db.selectFrom('bankExceptions').where('customerId', 'is distinct from', reviewerId);

const withHandles = (db: Db, reviewerId: string) =>
  visibleTo(db, reviewerId)
    .leftJoin('users as resolver', 'resolver.id', 'resolvedBy')
    .leftJoin('users as customer', 'customer.id', 'customerId')
    .selectAll('bankExceptions')
    .select(['resolver.handle as resolverHandle', 'customer.handle as customerHandle']);

export type ExceptionRow = NonNullable<Awaited<ReturnType<typeof findException>>>;

export const findException = (db: Db, reviewerId: string, id: string, { lock = false } = {}) =>
  withHandles(db, reviewerId)
    .where('bankExceptions.id', '=', id)
    .$if(lock, query => query.forNoKeyUpdate('bankExceptions'))
    .executeTakeFirst();

export async function findPayerName(db: Db, id: string) {
  const exception = db.selectFrom('bankExceptions').select('counterparty').where('id', '=', id);
  return (await exception.executeTakeFirstOrThrow()).counterparty;
}

export async function countOpenExceptions(db: Db, reviewerId: string) {
  const { count } = await visibleTo(db, reviewerId)
    .select(sql<number>`count(*)`.as('count'))
    .where('resolvedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

export async function updateException(
  tx: Db,
  id: string,
  changes: Updateable<Tables['bankExceptions']>,
) {
  await tx.updateTable('bankExceptions').set(changes).where('id', '=', id).execute();
}

export const REOPENED = { action: null, note: null, resolvedBy: null, resolvedAt: null };

/** The database lets a dismissal change only by opening it again, so this takes two steps. */
export async function resolveAsReturned(tx: Db, id: string, resolvedAt: Date) {
  await updateException(tx, id, { ...REOPENED, correctionId: null });
  await updateException(tx, id, { action: 'return_to_payer', resolvedAt });
}

export const releaseFromReturn = (tx: Db, id: string) =>
  tx
    .updateTable('bankExceptions')
    .set({ correctionId: null })
    .where('id', '=', id)
    .where('resolvedAt', 'is', null)
    .execute();

/** Returns false if the exception has been resolved, or its return proposed. */
export async function holdOpenException(
  db: Db,
  id: string,
  hold: Pick<Row<'bankExceptions'>, 'kind' | 'why' | 'customerId'>,
) {
  const { numUpdatedRows } = await db
    .updateTable('bankExceptions')
    .set(hold)
    .where('id', '=', id)
    .where('resolvedAt', 'is', null)
    .where('correctionId', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/**
 * Locks the exceptions that still hold the money of these payouts, which were cancelled. Returns
 * their ids, by end-to-end id.
 */
export async function lockHeldCredits(tx: Db, payouts: { endToEndId: string }[]) {
  const query = tx
    .selectFrom('bankExceptions')
    .select(['endToEndId', 'id'])
    .where('endToEndId', '=', sql<string>`any(${payouts.map(({ endToEndId }) => endToEndId)})`)
    .where('entryKey', 'is', null)
    .where(IS_IN_SUSPENSE)
    .forNoKeyUpdate();
  const rows = payouts.length > 0 ? await query.execute() : [];
  return new Map(rows.map(({ endToEndId, id }) => [endToEndId, id]));
}

export async function isConfirmedByReviewer(db: Db, transferId: string) {
  const confirmation = await db
    .selectFrom('bankExceptions')
    .select('id')
    .where('transferId', '=', transferId)
    .where('action', '=', 'confirm_paid')
    .where('resolvedBy', 'is not', null)
    .executeTakeFirst();
  return confirmation !== undefined;
}

/** What the operator has reimbursed of these payments, by their entries' ids. */
export async function findReimbursed(db: Db, payments: { entryId: string }[]) {
  const query = db
    .selectFrom('corrections')
    .select(['subjectId', sql<bigint>`sum(amount)`.as('total')])
    .where('subjectId', '=', sql<string>`any(${payments.map(({ entryId }) => entryId)})`)
    .where('status', '=', 'approved')
    .groupBy('subjectId');
  const rows = payments.length > 0 ? await query.execute() : [];
  return new Map(rows.map(({ subjectId, total }) => [subjectId, total]));
}

/** Lists open exceptions oldest first, or resolved ones newest first. */
export function findExceptions(
  db: Db,
  reviewerId: string,
  isOpen: boolean,
  limit: number,
  after?: readonly [Date, string],
) {
  const time = isOpen ? 'bankExceptions.createdAt' : 'resolvedAt';
  const direction = isOpen ? 'asc' : 'desc';
  return withHandles(db, reviewerId)
    .where('resolvedAt', isOpen ? 'is' : 'is not', null)
    .$call(sortAfterPosition([time, 'bankExceptions.id'], direction, after))
    .limit(limit)
    .execute();
}

/** Returns how many were new. A payment, payout or statement has at most one exception of each kind. */
export async function raiseExceptions(tx: Db, exceptions: Insertable<Tables['bankExceptions']>[]) {
  const [insert] = buildInserts('bankExceptions', exceptions);
  if (!insert) return 0;
  return (await sql`${insert} on conflict do nothing returning id`.execute(tx)).rows.length;
}

/** Resolves the gap exceptions of statements that now follow on from the one before. */
export const resolveFilledGaps = (tx: Db, statementIds: string[], resolvedAt: Date) =>
  tx
    .updateTable('bankExceptions')
    .set({ action: 'dismiss', resolvedAt })
    .where('kind', '=', 'statement_gap')
    .where('statementId', '=', sql<string>`any(${statementIds})`)
    .where('resolvedAt', 'is', null)
    .execute();

/** Resolves any open exceptions about these payments or payouts, once the bank has answered. */
export const markResolved = (tx: Db, ids: string[], action: BankAction, resolvedAt: Date) =>
  tx
    .updateTable('bankExceptions')
    .set({ action, resolvedAt })
    .where(eb => eb.or([eb('transferId', 'in', ids), eb('payoutId', 'in', ids)]))
    .where('resolvedAt', 'is', null)
    .execute();
