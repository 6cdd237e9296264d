import { arrayOf, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Insertable, type Updateable } from 'kysely';

export const insertSession = (tx: Db, session: Insertable<Tables['sessions']>) =>
  tx.insertInto('sessions').values(session).execute();

type Session = Pick<Row<'sessions'>, 'tokenHash' | 'deviceKeyHash' | 'locked'> &
  Pick<
    Row<'users'>,
    'id' | 'handle' | 'legalName' | 'country' | 'homeCurrency' | 'kycStatus' | 'role'
  >;

/** The sandbox's clock comes along, which spares each signed-in call a query of its own for it. */
export const findSessions = (db: Db, tokenHashes: readonly string[]) =>
  db.read(sql<Session & Pick<Row<'instance'>, 'clockOffsetMs'>>`
    select token_hash, device_key_hash, locked,
      id, handle, legal_name, country, home_currency, kyc_status, role,
      (select clock_offset_ms from instance)
    from sessions join users on id = user_id
    where token_hash = any(${arrayOf('text', tokenHashes)}) and expires_at > ${new Date()}`);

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
