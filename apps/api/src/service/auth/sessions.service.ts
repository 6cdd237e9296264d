import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import { batcher } from '#lib/batcher';
import { DAY_MS, after } from '#lib/clock';
import { perContext, type Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { digest, newSecret } from '#lib/secrets';
import {
  deleteExpiredSessions,
  deleteSession,
  findSessions,
  insertSession,
} from './sessions.repository';

const SESSION_MS = 30 * DAY_MS;

/** The signed-in user behind a request, and their session. */
export type Caller = Awaited<ReturnType<typeof findSessions>>[number];

export const SIGN_IN_NEEDED = refuse('unauthenticated', 'Sign in to continue.');
export const SESSION_LOCKED = refuse(
  'session_locked',
  'The PIN was wrong five times, so this session is locked. Sign in again.',
);

export async function startSession(tx: Db, userId: string) {
  const token = newSecret();
  const startedAt = new Date();
  await insertSession(tx, {
    tokenHash: digest(token),
    userId,
    startedAt,
    expiresAt: after(startedAt, SESSION_MS),
  });
  return token;
}

export async function findCallers(
  db: Db,
  tokenHashes: readonly string[],
): Promise<Outcome<Caller>[]> {
  const sessions = new Map(
    (await findSessions(db, tokenHashes)).map(session => [session.tokenHash, session]),
  );
  return tokenHashes.map(tokenHash => {
    const session = sessions.get(tokenHash);
    return !session ? SIGN_IN_NEEDED : session.locked ? SESSION_LOCKED : ok(session);
  });
}

const lookUp = perContext(({ db }) =>
  batcher({ maxSize: 500 }, (tokenHashes: string[]) => findCallers(db, tokenHashes)),
);

/** Always asks the database, so that a sign-out or lock holds at once in every process. */
export const authenticate = (context: Context, token: string) => lookUp(context)(digest(token));

export async function signOut({ db }: Context, caller: Caller) {
  await deleteSession(db, caller.tokenHash);
}

export async function dropExpiredSessions({ db }: Context) {
  await deleteExpiredSessions(db);
}
