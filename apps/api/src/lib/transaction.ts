import type { Db } from '@florin/database';
import { sql } from 'kysely';
import { Err } from 'neverthrow';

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
export async function inTransaction<T>(db: Db, work: (tx: Db) => Promise<T>): Promise<T> {
  const orRollback = async (tx: Db) => {
    const result = await work(tx);
    if (result instanceof Err) throw new Rollback(result);
    return result;
  };
  for (let tries = 1; ; tries += 1) {
    try {
      return await (db.isTransaction
        ? inSavepoint(db, orRollback)
        : db.transaction().execute(orRollback));
    } catch (error) {
      if (error instanceof Rollback) return error.result as T;
      if (tries === MAX_TRIES || !lostRace(error)) throw error;
    }
  }
}

async function inSavepoint<T>(tx: Db, work: (tx: Db) => Promise<T>) {
  await sql`savepoint nested`.execute(tx);
  try {
    return await work(tx);
  } catch (error) {
    await sql`rollback to savepoint nested`.execute(tx);
    throw error;
  } finally {
    await sql`release savepoint nested`.execute(tx);
  }
}

/** A deadlock, a new account that two opened at once, or a balance spent since it was read. */
function lostRace(error: unknown) {
  const { code, constraint = '' } = error as { code?: string; constraint?: string };
  return code === DEADLOCK || ['accounts_identity', 'accounts_not_overdrawn'].includes(constraint);
}

/** Reads that must agree with each other, such as a statement or the audit. */
export const inSnapshot = <T>(db: Db, read: (tx: Db) => Promise<T>) =>
  db.isTransaction
    ? read(db)
    : db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(read);

/** Holds these users' turn to move money until the transaction ends. Always before any account. */
export async function lockUsers(tx: Db, userIds: readonly string[]) {
  await sql`
    select count(pg_advisory_xact_lock(turn)) from (
      select distinct uuid_hash_extended(id, 0) as turn from unnest(${userIds}::uuid[]) as id order by 1
    ) as turns`.execute(tx);
}

/** Takes the turns that are free without waiting, and names the users whose turn was not. */
export async function lockFreeUsers(tx: Db, userIds: readonly string[]) {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${userIds}::uuid[]) as id
    where not pg_try_advisory_xact_lock(uuid_hash_extended(id, 0))`.execute(tx);
  return new Set(rows.map(row => row.id));
}
