import { toSqlArray, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Insertable, type Updateable } from 'kysely';

/** Undefined if the email or the handle is taken. */
export const insertUser = (tx: Db, user: Insertable<Tables['users']>) =>
  tx
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

export const updateUser = (db: Db, userId: string, changes: Updateable<Tables['users']>) =>
  db.updateTable('users').set(changes).where('id', '=', userId).execute();

export const findUser = (db: Db, userId: string) =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();

const withCredentials = (db: Db) =>
  db.selectFrom('users').innerJoin('credentials', 'userId', 'id').selectAll();

export const findUserWithCredentials = (db: Db, userId: string) =>
  withCredentials(db).where('id', '=', userId).executeTakeFirstOrThrow();

export const findUserByEmail = (db: Db, email: string) =>
  withCredentials(db).where('email', '=', email).executeTakeFirst();

/** Who a payment is from or to. */
export interface Party extends Pick<Row<'users'>, 'id' | 'handle'> {
  legalName: string;
}

export const findVerifiedByHandles = (db: Db, handles: readonly string[]): Promise<Party[]> =>
  db.read(sql<Party>`
    select id, handle, legal_name from users where handle = any(${toSqlArray('text', handles)}) and kyc_status = 'passed'`);

export const insertCredentials = (tx: Db, credentials: Insertable<Tables['credentials']>) =>
  tx.insertInto('credentials').values(credentials).execute();

export const updateCredentials = (
  tx: Db,
  userId: string,
  changes: Updateable<Tables['credentials']>,
) => tx.updateTable('credentials').set(changes).where('userId', '=', userId).execute();

/** Take this lock before changing a user's credentials or sessions. */
export const lockCredentials = (tx: Db, userIds: readonly string[]) =>
  tx
    .selectFrom('credentials')
    .selectAll()
    .where('userId', 'in', userIds)
    .orderBy('userId')
    .forNoKeyUpdate()
    .execute();

/** Which of these users have closed their account. */
export async function findClosedUsers(db: Db, userIds: readonly string[]) {
  const closures = await db
    .selectFrom('accountClosures')
    .select('userId')
    .where('userId', '=', sql<string>`any(${userIds})`)
    .execute();
  return new Set(closures.map(({ userId }) => userId));
}
