import type { Db, Row, SanctionsMatch, Tables } from '@florin/database';
import type { Updateable } from 'kysely';

export type Check = Row<'kycChecks'>;

export const insertCheck = (tx: Db, check: Check) =>
  tx.insertInto('kycChecks').values(check).execute();

const checksNewestFirst = (db: Db, userId: string) =>
  db
    .selectFrom('kycChecks')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc');

export const findChecks = (db: Db, userId: string) => checksNewestFirst(db, userId).execute();

export const findLatestCheck = (db: Db, userId: string, purpose: Check['purpose']) =>
  checksNewestFirst(db, userId).where('purpose', '=', purpose).executeTakeFirst();

/** The latest approved check, which holds the user's current details and photos. */
export const findVerifiedCheck = (db: Db, userId: string) =>
  checksNewestFirst(db, userId)
    .where('purpose', 'in', ['identity', 'details'])
    .where('result', '=', 'passed')
    .executeTakeFirst();

export const findWaitingCheck = (db: Db, id: string) =>
  db
    .selectFrom('kycChecks')
    .selectAll()
    .where('id', '=', id)
    .where('decidedAt', 'is', null)
    .executeTakeFirst();

export const recordMatch = (db: Db, id: string, screeningMatch: SanctionsMatch) =>
  db
    .updateTable('kycChecks')
    .set({ result: 'review', screeningMatch })
    .where('id', '=', id)
    .where('decidedAt', 'is', null)
    .execute();

export const lockCheck = (tx: Db, id: string) =>
  tx.selectFrom('kycChecks').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();

export const updateCheck = (tx: Db, id: string, changes: Updateable<Tables['kycChecks']>) =>
  tx.updateTable('kycChecks').set(changes).where('id', '=', id).execute();

export const insertPhoto = (tx: Db, photo: Row<'kycPhotos'>) =>
  tx.insertInto('kycPhotos').values(photo).execute();

export const findPhoto = (db: Db, checkId: string, kind: Row<'kycPhotos'>['kind']) =>
  db
    .selectFrom('kycPhotos')
    .selectAll()
    .where('checkId', '=', checkId)
    .where('kind', '=', kind)
    .executeTakeFirst();
