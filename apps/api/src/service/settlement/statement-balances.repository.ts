import { buildInserts, type Db, type Row } from '@florin/database';
import { sql } from 'kysely';

export type NewStatement = Omit<Row<'bankStatements'>, 'position'>;

/**
 * Locks an account's statements, so that concurrent imports see each other's when checking for
 * gaps.
 */
export const lockStatements = (tx: Db, account: string) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${account}, 0))`.execute(tx);

/** Returns the ids of the statements that were not stored already. */
export async function insertStatements(tx: Db, statements: NewStatement[]) {
  const { rows } = await sql<{ id: string }>`
    ${buildInserts('bankStatements', statements)[0]} on conflict do nothing returning id`.execute(
    tx,
  );
  return new Set(rows.map(({ id }) => id));
}

/** One account's statements in the bank's order, or where that is unknown in the order of import. */
export const findStatements = (
  db: Db,
  { account, currency }: Pick<NewStatement, 'account' | 'currency'>,
) =>
  db
    .selectFrom('bankStatements')
    .selectAll()
    .where('account', '=', account)
    .where('currency', '=', currency)
    .orderBy('openedOn')
    .orderBy('closedOn')
    .orderBy('sequence')
    .orderBy('position')
    .execute();
