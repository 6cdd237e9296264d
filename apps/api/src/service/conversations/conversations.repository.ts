import type { ReviewMessage } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { sql } from 'kysely';

export const insertMessage = (tx: Db, message: Omit<Row<'caseMessages'>, 'id'>) =>
  tx.insertInto('caseMessages').values(message).execute();

export async function findMessages(db: Db, caseId: string): Promise<ReviewMessage[]> {
  const rows = await db
    .selectFrom('caseMessages')
    .selectAll()
    .where('caseId', '=', caseId)
    .orderBy('id')
    .execute();
  return rows.map(({ author, text, createdAt }) => ({
    from: author,
    text,
    at: createdAt.toISOString(),
  }));
}

/** A subquery for who wrote last in the case whose id is in this column. */
export const selectLastAuthor = (idColumn: string) => sql<ReviewMessage['from'] | null>`(
  select author from case_messages where case_id = ${sql.ref(idColumn)} order by id desc limit 1)`;

export const selectMessageCount = (idColumn: string) => sql<number>`(
  select count(*) from case_messages where case_id = ${sql.ref(idColumn)})`;
