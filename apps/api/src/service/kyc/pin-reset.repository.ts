import type { Db, Row } from '@florin/database';

const resets = (db: Db) =>
  db
    .selectFrom('pinResets')
    .innerJoin('kycChecks', 'kycChecks.id', 'checkId')
    .selectAll()
    .orderBy('submittedAt', 'desc')
    .orderBy('checkId', 'desc');

export const insertReset = (tx: Db, reset: Row<'pinResets'>) =>
  tx.insertInto('pinResets').values(reset).execute();

export const findReset = (db: Db, checkId: string) =>
  resets(db).where('checkId', '=', checkId).executeTakeFirstOrThrow();

export const findSessionReset = (db: Db, tokenHash: string) =>
  resets(db).where('tokenHash', '=', tokenHash).executeTakeFirst();

const waiting = (db: Db, userId: string) =>
  resets(db).where('userId', '=', userId).where('decidedAt', 'is', null);

export const findWaitingReset = (db: Db, userId: string) => waiting(db, userId).executeTakeFirst();

export const lockWaitingResets = (tx: Db, userId: string) =>
  waiting(tx, userId).forUpdate('kycChecks').execute();

export const clearNewPin = (tx: Db, checkId: string) =>
  tx.updateTable('pinResets').set({ pinHash: null }).where('checkId', '=', checkId).execute();
