// What customers have done with offers, as reviewers see it. The marketplace writes these rows.
import type { Db } from '@florin/database';
import { sql } from 'kysely';

export const findSavers = (db: Db, offerIds: readonly string[]) =>
  db
    .selectFrom('marketSaves')
    .select(['userId', 'offerId'])
    .where('offerId', '=', sql<string>`any(${offerIds})`)
    .execute();

export const findReports = (
  db: Db,
  offerId: string,
  count: number,
  before = Number.MAX_SAFE_INTEGER,
) =>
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

export const NO_COUNTS = { views: 0, opens: 0, reports: 0, openReports: 0 };

export async function findEngagementCounts(db: Db, offerIds: readonly string[]) {
  const { rows } = await sql<typeof NO_COUNTS & { offer: string }>`
    select offer,
      (select count(*) from market_views where offer_id = offer) as views,
      (select count(*) from market_opens where offer_id = offer) as opens,
      (select count(*) from market_reports where offer_id = offer) as reports,
      (select count(*) from market_reports where offer_id = offer and not resolved) as open_reports
    from unnest(${offerIds}::uuid[]) as offer`.execute(db);
  return new Map(rows.map(({ offer, ...counts }) => [offer, counts]));
}
