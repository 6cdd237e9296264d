import type { Db, Row } from '@florin/database';
import { sql } from 'kysely';
import { followsPosition } from '#lib/database/paging';
import { selectClearedIds } from '#service/sanctions/sanctions.service';

type MatchStatus = Row<'customerMatches'>['status'];

/** `knownIds` are the list's entries that a reviewer has ruled out, or already has a case for. */
export async function findCustomersToScreen(db: Db, afterId: string | null, count: number) {
  const { rows } = await sql<{ id: string; legalName: string; dob: string; knownIds: string[] }>`
    select id, legal_name, dob, ${selectClearedIds('users.id')} || array(
      select unique_id from customer_matches where user_id = users.id and status <> 'cleared'
    ) as known_ids
    from users where kyc_status = 'passed' and ${afterId ? sql`id > ${afterId}` : sql`true`}
    order by id limit ${count}`.execute(db);
  return rows;
}

/** Undefined if another process raised the same match first. */
export const insertMatch = (tx: Db, match: Row<'customerMatches'>) =>
  tx
    .insertInto('customerMatches')
    .values(match)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

export const findMatch = (db: Db, id: string) =>
  db.selectFrom('customerMatches').selectAll().where('id', '=', id).executeTakeFirst();

/** Moves the customer's matches, or the one that is named, from one status to another. */
export const moveMatches = (
  tx: Db,
  which: { userId: string; status: MatchStatus; id?: string },
  status: MatchStatus,
) =>
  tx
    .updateTable('customerMatches')
    .set({ status })
    .where(eb => eb.and(which))
    .returning('id')
    .execute();

const selectOpenMatches = (db: Db) =>
  db
    .selectFrom('customerMatches')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('customerMatches')
    .select(['handle', 'legalName'])
    .$narrowType<{ legalName: string }>()
    .where('status', '=', sql.lit('open'))
    .orderBy('raisedAt')
    .orderBy('customerMatches.id');

export const findOpenMatches = (db: Db, userId: string) =>
  selectOpenMatches(db).where('userId', '=', userId).execute();

export type MatchRow = Awaited<ReturnType<typeof findOpenMatches>>[number];

export const findWaitingMatches = (
  db: Db,
  {
    reviewerId,
    from,
    count,
  }: { reviewerId: string; from?: readonly [Date, string]; count: number },
) =>
  selectOpenMatches(db)
    .where('userId', '<>', reviewerId)
    .where(followsPosition(['raisedAt', 'customerMatches.id'], 'asc', from))
    .limit(count)
    .execute();
