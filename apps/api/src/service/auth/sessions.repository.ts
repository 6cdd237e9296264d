import type { Db, Tables } from '@florin/database';
import { sql, type Insertable, type Updateable } from 'kysely';

export const insertSession = (tx: Db, session: Insertable<Tables['sessions']>) =>
  tx.insertInto('sessions').values(session).execute();

export const findSessions = (db: Db, tokenHashes: readonly string[]) =>
  db.read(
    db
      .selectFrom('sessions')
      .innerJoin('users', 'id', 'userId')
      .select([
        'tokenHash',
        'deviceKeyHash',
        'locked',
        'id',
        'handle',
        'legalName',
        'country',
        'homeCurrency',
        'kycStatus',
        'role',
      ])
      .where('tokenHash', '=', sql<string>`any(${tokenHashes})`)
      .where('expiresAt', '>', new Date()),
  );

export const findSessionStart = (db: Db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .select('startedAt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();

export const updateSession = (db: Db, tokenHash: string, changes: Updateable<Tables['sessions']>) =>
  db.updateTable('sessions').set(changes).where('tokenHash', '=', tokenHash).execute();

export const deleteSession = (db: Db, tokenHash: string) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const deleteSessionsOf = (tx: Db, userId: string, exceptTokenHash = '') =>
  tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '<>', exceptTokenHash)
    .execute();

export const deleteDeviceKeysOf = (tx: Db, userId: string) =>
  tx.updateTable('sessions').set({ deviceKeyHash: null }).where('userId', '=', userId).execute();

export const deleteExpiredSessions = (db: Db) =>
  db.deleteFrom('sessions').where('expiresAt', '<', new Date()).execute();
