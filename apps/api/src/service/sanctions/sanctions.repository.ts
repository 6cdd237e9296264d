import { json, type Db, type ListedName, type Row } from '@florin/database';
import { sql } from 'kysely';
import { inBatches, paced } from '#lib/concurrency/long-work';

const NAMES_PER_PART = 1000;

export const findListSummary = (db: Db) =>
  db.selectFrom('sanctionsLists').selectAll().orderBy('id', 'desc').limit(1).executeTakeFirst();

/** Streams a list's names. If an import replaces the list meanwhile, the stream ends early. */
export async function* readListedNames(db: Db, listId: number) {
  const parts = inBatches<Row<'sanctionsNames'>>(1, last =>
    db
      .selectFrom('sanctionsNames')
      .selectAll()
      .where('listId', '=', listId)
      .where('part', '=', last ? last.part + 1 : 0)
      .execute(),
  );
  for await (const [part] of parts) yield* part?.names ?? [];
}

export async function replaceList(
  tx: Db,
  list: Pick<Row<'sanctionsLists'>, 'nameCount' | 'designationCount' | 'importedAt'>,
  names: readonly ListedName[],
) {
  const { id: listId } = await tx
    .insertInto('sanctionsLists')
    .values(list)
    .returning('id')
    .executeTakeFirstOrThrow();
  const parts = Array(Math.ceil(names.length / NAMES_PER_PART)).keys();
  for await (const part of paced(parts)) {
    const some = names.slice(part * NAMES_PER_PART, (part + 1) * NAMES_PER_PART);
    await tx
      .insertInto('sanctionsNames')
      .values({ listId, part, names: json(some) })
      .execute();
  }
  await tx.deleteFrom('sanctionsLists').where('id', '<', listId).execute();
}

/** Does nothing if another process has moved on since `list` was read, or it has been replaced. */
export const saveScreeningProgress = (
  db: Db,
  list: Row<'sanctionsLists'>,
  progress: Pick<Row<'sanctionsLists'>, 'screenedUpTo' | 'screenedAt'>,
) =>
  db
    .updateTable('sanctionsLists')
    .set(progress)
    .where('id', '=', list.id)
    .where('screenedUpTo', 'is not distinct from', list.screenedUpTo)
    .execute();

/** The list's entries that a reviewer has ruled out for the user whose id is in this column. */
export const selectClearedIds = (idColumn: string) => sql<string[]>`array(
  select unique_id from customer_matches where user_id = ${sql.ref(idColumn)} and status = 'cleared'
  union all
  select screening_match ->> 'uniqueId' from kyc_checks
  where user_id = ${sql.ref(idColumn)} and result = 'passed' and screening_match is not null)`;

export async function findClearedIds(db: Db, userId: string) {
  const user = db
    .selectFrom('users')
    .select(selectClearedIds('users.id').as('ids'))
    .where('id', '=', userId);
  return (await user.executeTakeFirstOrThrow()).ids;
}
