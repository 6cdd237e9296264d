import type { Db, Row } from '@florin/database';
import { ok } from 'neverthrow';
import { batcher } from '#lib/concurrency/batcher';
import { DAY_MS, after } from '#lib/time/clock';
import { perContext, type Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { refuse, type Outcome } from '#lib/refusal';
import { digest, newSecret } from '#lib/secrets/crypto';
import {
  deleteDevicesPassedBefore,
  deleteOtherKnownDevices,
  findKnownDevice,
  saveKnownDevice,
} from './known-devices.repository';
import {
  deleteExpiredSessions,
  deleteSession,
  deleteUserSessions,
  findSessions,
  insertSession,
  markUsed,
  updateSession,
  type Session,
} from './sessions.repository';
import { updateCredentials } from './users.repository';

const SESSION_MS = 30 * DAY_MS;
const KNOWN_DEVICE_MS = 365 * DAY_MS;

/** The signed-in user behind a request, and their session. */
export type Caller = Session & { token: string };

/** Where a sign-in comes from. It has a hash if the client sent a device token. */
export type Device = Pick<Row<'sessions'>, 'deviceHash' | 'deviceName'>;

export const SIGN_IN_NEEDED = refuse('unauthenticated', 'Sign in to continue.');
export const SESSION_LOCKED = refuse(
  'session_locked',
  'The PIN was wrong five times, so this session is locked. Sign in again.',
);

export async function startSession(tx: Db, userId: string, device: Device) {
  const [sessionId, token, startedAt] = [newId(), newSecret(), new Date()];
  await insertSession(tx, {
    ...device,
    id: sessionId,
    tokenHash: digest(token),
    userId,
    startedAt,
    lastUsedAt: startedAt,
    expiresAt: after(startedAt, SESSION_MS),
  });
  return { sessionId, token };
}

const requireOpen = (session?: Session): Outcome<Session> =>
  !session ? SIGN_IN_NEEDED : session.locked ? SESSION_LOCKED : ok(session);

export const findSession = async (db: Db, tokenHash: string) =>
  requireOpen((await findSessions(db, [tokenHash]))[0]);

const lookUpSession = perContext(({ db }) =>
  batcher({ maxSize: 500, bypassStalled: true }, async (tokenHashes: string[]) => {
    const found = await findSessions(db.priority, tokenHashes);
    const sessions = new Map(found.map(session => [session.tokenHash, session]));
    return tokenHashes.map(tokenHash => requireOpen(sessions.get(tokenHash)));
  }),
);

const recordUse = perContext(({ db }) =>
  batcher({ maxSize: 500 }, (tokenHashes: string[]) =>
    markUsed(db, tokenHashes).then(() => tokenHashes),
  ),
);

/** Always reads the database, so that a sign-out or lock takes effect at once in every process. */
export async function authenticate(context: Context, token: string): Promise<Outcome<Caller>> {
  const found = await lookUpSession(context)(digest(token));
  // Not awaited. If the write fails, the session's next call makes it again.
  if (found.isOk() && found.value.wasIdle)
    recordUse(context)(found.value.tokenHash).catch(() => {});
  return found.map(session => Object.assign(session, { token }));
}

/** Whether the PIN has been passed in this session, or in an earlier one on the same device. */
export const isKnownDevice = async (
  db: Db,
  { id, deviceHash, pinPassed }: Pick<Session, 'id' | 'deviceHash'> & { pinPassed?: boolean },
) => pinPassed || (deviceHash !== null && !!(await findKnownDevice(db, id, deviceHash)));

/** Records that this session has given the right PIN, and makes its device known. */
export async function markPinPassed(tx: Db, session: Session, pinVerifier: string | null) {
  await updateSession(tx, session.tokenHash, { pinPassed: true, pinVerifier, wrongPins: 0 });
  await updateCredentials(tx, session.id, { retryHash: null });
  if (session.deviceHash) await saveKnownDevice(tx, session.id, session.deviceHash);
}

/** Ends a user's sessions and forgets their devices, all but the one that is `kept`. */
export async function endSessions(
  tx: Db,
  userId: string,
  kept?: Pick<Session, 'tokenHash' | 'deviceHash'>,
) {
  await deleteUserSessions(tx, userId, kept?.tokenHash);
  await deleteOtherKnownDevices(tx, userId, kept?.deviceHash ?? null);
}

export async function signOut(db: Db, { tokenHash }: Pick<Session, 'tokenHash'>) {
  await deleteSession(db, tokenHash);
}

/** A token's hash opens nothing, so a browser can keep it after its tab has closed. */
export const signOutByHash = (db: Db, hex: string) =>
  signOut(db, { tokenHash: Buffer.from(hex, 'hex').toString('base64url') });

export async function dropExpiredSessions({ db }: Context) {
  await deleteExpiredSessions(db);
  await deleteDevicesPassedBefore(db, after(new Date(), -KNOWN_DEVICE_MS));
}
