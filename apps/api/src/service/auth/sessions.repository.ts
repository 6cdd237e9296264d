import { PIN_TRIES } from '@florin/contract';
import { toSqlArray, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Insertable, type Updateable } from 'kysely';
import { sortAfterPosition } from '#lib/database/paging';

export const insertSession = (tx: Db, session: Insertable<Tables['sessions']>) =>
  tx.insertInto('sessions').values(session).execute();

export type Session = Pick<
  Row<'sessions'>,
  'tokenHash' | 'deviceHash' | 'deviceKeyHash' | 'locked' | 'pinPassed' | 'pinVerifier'
> &
  Pick<
    Row<'users'>,
    'id' | 'handle' | 'legalName' | 'country' | 'homeCurrency' | 'kycStatus' | 'role'
  > &
  Pick<Row<'instance'>, 'clockOffsetMs'> & { hasPin: boolean; wasIdle: boolean };

/** A session's last use is written no more often than this. */
const LAST_USE_STEP_MS = 5 * 60_000;

/** Also reads the sandbox clock's offset, which saves each signed-in call a second query. */
export const findSessions = (db: Db, tokenHashes: readonly string[], now = new Date()) =>
  db.read(sql<Session>`
    select token_hash, device_hash, device_key_hash, locked, pin_passed, pin_verifier,
      last_used_at < ${new Date(now.getTime() - LAST_USE_STEP_MS)} as was_idle,
      (select pin_hash is not null from credentials where user_id = users.id) as has_pin,
      users.id, handle, legal_name, country, home_currency, kyc_status, role,
      (select clock_offset_ms from instance)
    from sessions join users on users.id = user_id
    where token_hash = any(${toSqlArray('text', tokenHashes)}) and expires_at > ${now}`);

/** Skips a locked session instead of waiting. That session's next call records its use. */
export const markUsed = (db: Db, tokenHashes: readonly string[]) =>
  db.write([
    sql`update sessions set last_used_at = ${new Date()} where token_hash in (
      select token_hash from sessions where token_hash = any(${toSqlArray('text', tokenHashes)})
      for no key update skip locked)`,
  ]);

export type PinVerdict =
  | { verdict: 'right' | 'untested' | 'locked' | 'ended' }
  | { verdict: 'wrong'; attemptsLeft: number };

export interface PinGuess {
  tokenHash: string;
  /** Compared with the session's `pinVerifier`. Null counts a PIN that is known to be wrong. */
  verifier: string | null;
}

export function tryPins(db: Db, guesses: readonly PinGuess[]) {
  const tokenHashes = guesses.map(guess => guess.tokenHash);
  const verifiers = guesses.map(guess => guess.verifier);
  return db.read(sql<PinVerdict>`
    select verdict, attempts_left
    from try_pins(${toSqlArray('text', tokenHashes)}, ${toSqlArray('text', verifiers)}, ${PIN_TRIES})`);
}

export const findSessionStart = (db: Db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .select('startedAt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();

export const findOpenSessions = (
  db: Db,
  userId: string,
  count: number,
  before?: readonly [Date, string],
) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .where('locked', '=', false)
    .where('expiresAt', '>', new Date())
    .$call(sortAfterPosition(['startedAt', 'id'], 'desc', before))
    .limit(count)
    .execute();

export const updateSession = (db: Db, tokenHash: string, changes: Updateable<Tables['sessions']>) =>
  db.updateTable('sessions').set(changes).where('tokenHash', '=', tokenHash).execute();

export const deleteSession = (db: Db, tokenHash: string) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const deleteSessionById = (tx: Db, userId: string, id: string) =>
  tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .returning('deviceHash')
    .executeTakeFirst();

export const deleteDeviceSessions = (tx: Db, userId: string, deviceHash: string) =>
  tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('deviceHash', '=', deviceHash)
    .execute();

export const deleteUserSessions = (tx: Db, userId: string, exceptTokenHash = '') =>
  tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '<>', exceptTokenHash)
    .execute();

/** Device keys and PIN verifiers are valid only for the PIN that created them. */
export const clearPinProofs = (tx: Db, userId: string) =>
  tx
    .updateTable('sessions')
    .set({ deviceKeyHash: null, pinVerifier: null })
    .where('userId', '=', userId)
    .execute();

export const deleteExpiredSessions = (db: Db) =>
  db.deleteFrom('sessions').where('expiresAt', '<', new Date()).execute();
