import type { Db } from '@florin/database';

export const findRestriction = (db: Db, userId: string) =>
  db.selectFrom('restrictions').selectAll().where('userId', '=', userId).executeTakeFirst();

export const saveRestriction = (tx: Db, userId: string, restrictedAt: Date) =>
  tx
    .insertInto('restrictions')
    .values({ userId, restrictedAt })
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const deleteRestriction = (tx: Db, userId: string) =>
  tx.deleteFrom('restrictions').where('userId', '=', userId).execute();
