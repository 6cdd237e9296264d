import type { Db, Tables } from '@florin/database';
import type { Insertable } from 'kysely';

export const saveIssuedCode = (tx: Db, code: Insertable<Tables['issuedRecoveryCodes']>) =>
  tx.insertInto('issuedRecoveryCodes').values(code).execute();

export const findIssuedCode = (db: Db, userId: string, now: Date) =>
  db
    .selectFrom('issuedRecoveryCodes')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

/** Returns the deleted code, so that when a use and a cancellation race, only one finds it. */
export const deleteIssuedCode = (tx: Db, userId: string) =>
  tx
    .deleteFrom('issuedRecoveryCodes')
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
