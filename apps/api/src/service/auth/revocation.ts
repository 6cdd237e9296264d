import type { Db } from '@florin/database';
import { deleteIssuedCode } from './issued-codes.repository';
import { endSessions } from './sessions.service';
import { findClosedUsers, updateCredentials } from './users.repository';

export { findClosedUsers };

export const isClosed = async (db: Db, userId: string) =>
  (await findClosedUsers(db, [userId])).size > 0;

/** Erases every secret and ends every session. The caller holds the lock on the credentials. */
export async function revokeAccess(tx: Db, userId: string) {
  const erased = { passwordHash: '', recoveryHash: '', pinHash: null, retryHash: null };
  await updateCredentials(tx, userId, erased);
  await deleteIssuedCode(tx, userId);
  await endSessions(tx, userId);
}
