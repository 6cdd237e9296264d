import { json, type Db, type Row } from '@florin/database';

const latest = (db: Db) => db.selectFrom('sanctionsLists').orderBy('id', 'desc').limit(1);

export const findListSummary = (db: Db) =>
  latest(db).select(['id', 'nameCount', 'designationCount', 'importedAt']).executeTakeFirst();

export const findListedNames = async (db: Db) =>
  (await latest(db).select('names').executeTakeFirstOrThrow()).names;

export async function replaceList(db: Db, list: Omit<Row<'sanctionsLists'>, 'id'>) {
  const { id } = await db
    .insertInto('sanctionsLists')
    .values({ ...list, names: json(list.names) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.deleteFrom('sanctionsLists').where('id', '<', id).execute();
}
