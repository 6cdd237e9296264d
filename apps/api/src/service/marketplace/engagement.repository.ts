import type { Db, Tables } from '@florin/database';
import { sql, type Insertable } from 'kysely';

type New<T extends keyof Tables> = Insertable<Tables[T]>;

export const findSaves = (db: Db, userId: string) =>
  db
    .selectFrom('marketSaves')
    .select(['offerId', 'amount', 'termMonths'])
    .where('userId', '=', userId)
    .orderBy('at', 'desc')
    .execute();

/** Saving an offer again replaces its amount and term. */
export const upsertSave = (db: Db, save: New<'marketSaves'>) =>
  db
    .insertInto('marketSaves')
    .values(save)
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'offerId'])
        .doUpdateSet({ amount: save.amount, termMonths: save.termMonths }),
    )
    .execute();

export const deleteSave = (db: Db, userId: string, offerId: string) =>
  db
    .deleteFrom('marketSaves')
    .where('userId', '=', userId)
    .where('offerId', '=', offerId)
    .execute();

export const insertView = (db: Db, view: New<'marketViews'>) =>
  db
    .insertInto('marketViews')
    .values(view)
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const insertOpen = (db: Db, open: New<'marketOpens'>) =>
  db.insertInto('marketOpens').values(open).execute();

export const findOpened = (
  db: Db,
  userId: string,
  count: number,
  before = Number.MAX_SAFE_INTEGER,
) =>
  db
    .selectFrom('marketOpens')
    .select(({ fn }) => ['offerId', fn.max('id').as('latestId'), fn.max('at').as('openedAt')])
    .where('userId', '=', userId)
    .groupBy('offerId')
    .having(({ fn }) => fn.max('id'), '<', before)
    .orderBy('latestId', 'desc')
    .limit(count)
    .execute();

export const findOpenReports = (db: Db, userId: string, offerId: string) =>
  db
    .selectFrom('marketReports')
    .select(['reason', 'note'])
    .where('offerId', '=', offerId)
    .where('userId', '=', userId)
    .where(sql<boolean>`not resolved`)
    .execute();

export const insertReport = (db: Db, report: New<'marketReports'>) =>
  db.insertInto('marketReports').values(report).execute();
