import type { Db, Row, Tables } from '@florin/database';
import type { Updateable } from 'kysely';

export type Check = Row<'kycChecks'>;

export const insertCheck = (tx: Db, check: Check) =>
  tx.insertInto('kycChecks').values(check).execute();

export const findLatestCheck = (db: Db, userId: string) =>
  db
    .selectFrom('kycChecks')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc')
    .executeTakeFirst();

export const lockCheck = (tx: Db, id: string) =>
  tx.selectFrom('kycChecks').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();

export const updateCheck = (tx: Db, id: string, changes: Updateable<Tables['kycChecks']>) =>
  tx.updateTable('kycChecks').set(changes).where('id', '=', id).execute();
