import type { Db, Row } from '@florin/database';
import { sql } from 'kysely';

export type Resolution = Pick<
  Row<'bankExceptions'>,
  'action' | 'note' | 'resolvedBy' | 'resolvedAt'
>;

const withReviewer = (db: Db) =>
  db
    .selectFrom('bankExceptions')
    .leftJoin('users', 'users.id', 'resolvedBy')
    .selectAll('bankExceptions')
    .select('handle');

export const findException = (db: Db, id: string) =>
  withReviewer(db).where('bankExceptions.id', '=', id).executeTakeFirst();

/** Open ones are a queue, oldest first. Resolved ones are a record, newest first. */
export function findExceptions(
  db: Db,
  isOpen: boolean,
  limit: number,
  after?: readonly [Date, string],
) {
  const time = sql.ref(isOpen ? 'bankExceptions.createdAt' : 'resolvedAt');
  const direction = isOpen ? 'asc' : 'desc';
  const beyond =
    after &&
    sql<boolean>`(${time}, bank_exceptions.id) ${sql.raw(isOpen ? '>' : '<')} (${after[0]}, ${after[1]})`;
  return withReviewer(db)
    .where('resolvedAt', isOpen ? 'is' : 'is not', null)
    .where(beyond ?? sql.lit(true))
    .orderBy(time, direction)
    .orderBy('bankExceptions.id', direction)
    .limit(limit)
    .execute();
}

/** Undefined if they were all resolved already. */
export const markResolved = (
  tx: Db,
  by: 'id' | 'transferId',
  ids: string[],
  resolution: Resolution,
) =>
  tx
    .updateTable('bankExceptions')
    .set(resolution)
    .where(by, 'in', ids)
    .where('resolvedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
