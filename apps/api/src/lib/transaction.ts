import { arrayOf, type Db, type Work } from '@florin/database';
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
export async function inTransaction<T>(db: Db, work: Work<T>): Promise<T> {
  const orRollback: Work<T> = async (tx, writeLast) => {
    const result = await work(tx, writeLast);
    if (result instanceof Err) throw new Rollback(result);
    return result;
  };
  for (let tries = 1; ; tries += 1) {
    try {
      return await db.atomically(orRollback);
    } catch (error) {
      if (error instanceof Rollback) return error.result as T;
      if (tries === MAX_TRIES || !lostRace(error)) throw error;
    }
  }
}

/** A deadlock, a new account that two opened at once, or a balance spent since it was read. */
function lostRace(error: unknown) {
  const { code, constraint = '' } = error as { code?: string; constraint?: string };
  return code === DEADLOCK || ['accounts_identity', 'accounts_not_overdrawn'].includes(constraint);
}

/** Reads that must agree with each other, such as a statement or the audit. */
export const inSnapshot = <T>(db: Db, read: (tx: Db) => Promise<T>) =>
  db.isTransaction ? read(db) : db.atomically(read, 'isolation level repeatable read, read only');

/** Holds these users' turn to move money until the transaction ends. Always before any account. */
export async function lockUsers(tx: Db, userIds: readonly string[]) {
  await tx.read(sql`
    select count(pg_advisory_xact_lock(turn)) from (
      select distinct uuid_hash_extended(id, 0) as turn from unnest(${arrayOf('uuid', userIds)}) as id order by 1
    ) as turns`);
}

/** Takes the turns that are free without waiting, and names the users whose turn was not. */
export async function lockFreeUsers(tx: Db, userIds: readonly string[]) {
  const busy = await tx.read(sql<{ id: string }>`
    select id from unnest(${arrayOf('uuid', userIds)}) as id
    where not pg_try_advisory_xact_lock(uuid_hash_extended(id, 0))`);
  return new Set(busy.map(({ id }) => id));
}
