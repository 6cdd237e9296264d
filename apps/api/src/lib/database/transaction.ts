import { toSqlArray, type Db, type TransactionMode, type Work } from '@florin/database';
import { sql } from 'kysely';
import { Err } from 'neverthrow';
import { noteDiskFull } from './errors';

const MAX_TRIES = 5;
const DEADLOCK = '40P01';

class Rollback<T> extends Error {
  constructor(readonly result: T) {
    super('rolled back');
  }
}

/**
 * Runs `work` in a transaction, which is rolled back if it throws or returns a refusal. It may run
 * again after a deadlock, so it must call no partner and use only `tx` to reach the database.
 */
export async function inTransaction<T>(db: Db, work: Work<T>, mode?: TransactionMode): Promise<T> {
  const orRollback: Work<T> = async (tx, writeLast) => {
    const result = await work(tx, writeLast);
    if (result instanceof Err) throw new Rollback(result);
    return result;
  };
  for (let tries = 1; ; tries += 1) {
    try {
      return await db.atomically(orRollback, mode);
    } catch (error) {
      if (error instanceof Rollback) return error.result as T;
      noteDiskFull(db, error);
      if (tries === MAX_TRIES || !lostRace(error)) throw error;
    }
  }
}

/** For an import or a sweep, with deadlines to match. It must take no lock that payments need. */
export const inLongTransaction = <T>(db: Db, work: Work<T>) =>
  inTransaction(db, work, { long: true });

/** True after a deadlock, or if another transaction opened, spent from or closed an account first. */
function lostRace(error: unknown) {
  const { code, constraint = '' } = error as { code?: string; constraint?: string };
  return (
    code === DEADLOCK ||
    ['accounts_identity', 'accounts_not_overdrawn', 'accounts_closed_empty'].includes(constraint)
  );
}

/** For reads that must agree with each other, such as a statement or the audit. */
export const inSnapshot = <T>(db: Db, read: (tx: Db) => Promise<T>, mode?: TransactionMode) =>
  db.isTransaction ? read(db) : db.atomically(read, { ...mode, snapshot: true });

/**
 * Takes these users' locks, which last until the transaction ends. Whatever takes money out of a
 * wallet holds its user's lock, and takes it before any row lock.
 */
export async function lockUsers(tx: Db, userIds: readonly string[]) {
  // Always in the same order, so that two transactions cannot deadlock.
  await tx.read(sql`
    select count(pg_advisory_xact_lock(lock_id)) from (
      select distinct uuid_hash_extended(id, 0) as lock_id from unnest(${toSqlArray('uuid', userIds)}) as id order by 1
    ) as locks`);
}

/** Takes the locks that are free, without waiting. Returns the users whose locks were not. */
async function tryLockUsers(tx: Db, userIds: readonly string[]) {
  const busy = await tx.read(sql<{ id: string }>`
    select id from unnest(${toSqlArray('uuid', userIds)}) as id
    where not pg_try_advisory_xact_lock(uuid_hash_extended(id, 0))`);
  return busy.map(({ id }) => id);
}

/**
 * Locks the users and then calls `read`, which therefore sees all that the locks' last holders
 * committed. Without `wait`, a user who is locked elsewhere is `skipped`, and what was read about
 * them must not be used.
 */
export async function lockUsersThenRead<T>(
  tx: Db,
  { userIds, wait }: { userIds: readonly string[]; wait: boolean },
  read: () => Promise<T>,
) {
  // A transaction runs its statements in the order that they are queued. The lock is queued first
  // and not awaited, so the reads follow it in the same round trip.
  const locking = wait ? lockUsers(tx, userIds).then(() => []) : tryLockUsers(tx, userIds);
  const reading = read();
  const [skipped, found] = await Promise.all([locking, reading]);
  return { skipped: new Set(skipped), found };
}
