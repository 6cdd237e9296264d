import type { Db, Tables } from '@florin/database';
import { sql, type Insertable } from 'kysely';

type New<T extends keyof Tables> = Insertable<Tables[T]>;

const NEWEST = Number.MAX_SAFE_INTEGER;

export async function findSavedIds(db: Db, userId: string) {
  const saves = db.selectFrom('marketSaves').select('offerId').where('userId', '=', userId);
  return (await saves.orderBy('at', 'desc').execute()).map(save => save.offerId);
}

export const findSavers = (db: Db, offerIds: readonly string[]) =>
  db
    .selectFrom('marketSaves')
    .select(['userId', 'offerId'])
    .where('offerId', '=', sql<string>`any(${offerIds})`)
    .execute();

export const insertSave = (db: Db, save: New<'marketSaves'>) =>
  db
    .insertInto('marketSaves')
    .values(save)
    .onConflict(conflict => conflict.doNothing())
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

export const findOpened = (db: Db, userId: string, count: number, before = NEWEST) =>
  db
    .selectFrom('marketOpens')
    .select(({ fn }) => ['offerId', fn.max('id').as('latestId'), fn.max('at').as('openedAt')])
    .where('userId', '=', userId)
    .groupBy('offerId')
    .having(({ fn }) => fn.max('id'), '<', before)
    .orderBy('latestId', 'desc')
    .limit(count)
    .execute();

/** A customer's second report on an offer takes the place of one that is still open. */
export const putReport = (db: Db, report: New<'marketReports'>) =>
  sql`
    insert into market_reports (offer_id, user_id, reason, note, at)
    values (${report.offerId}, ${report.userId}, ${report.reason}, ${report.note}, ${report.at})
    on conflict (offer_id, user_id) where not resolved
    do update set id = default, reason = excluded.reason, note = excluded.note, at = excluded.at`.execute(
    db,
  );

export const findReports = (db: Db, offerId: string, count: number, before = NEWEST) =>
  db
    .selectFrom('marketReports')
    .selectAll()
    .where('offerId', '=', offerId)
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(count)
    .execute();

export const markReportsResolved = (db: Db, offerId: string, upTo: string) =>
  db
    .updateTable('marketReports')
    .set({ resolved: true })
    .where('offerId', '=', offerId)
    .where('id', '<=', sql<number>`${upTo}`)
    .execute();

export async function findReportedIds(db: Db) {
  const open = db
    .selectFrom('marketReports')
    .select('offerId')
    .distinct()
    .where(sql<boolean>`not resolved`);
  return new Set((await open.execute()).map(report => report.offerId));
}

export const NO_TALLIES = { views: 0, opens: 0, reports: 0, openReports: 0 };

export async function findTallies(db: Db, offerIds: readonly string[]) {
  const { rows } = await sql<typeof NO_TALLIES & { offer: string }>`
    select offer,
      (select count(*) from market_views where offer_id = offer) as views,
      (select count(*) from market_opens where offer_id = offer) as opens,
      (select count(*) from market_reports where offer_id = offer) as reports,
      (select count(*) from market_reports where offer_id = offer and not resolved) as open_reports
    from unnest(${offerIds}::uuid[]) as offer`.execute(db);
  return new Map(rows.map(({ offer, ...tallies }) => [offer, tallies]));
}
