import type { Db } from '@florin/database';
import { sql } from 'kysely';

export const countSanctionsMatches = (db: Db, reviewerId: string, overdueIfBefore: Date) =>
  db
    .selectFrom('customerMatches')
    .select(({ fn }) => [
      fn.countAll<number>().as('waiting'),
      fn.countAll<number>().filterWhere('raisedAt', '<', overdueIfBefore).as('overdue'),
    ])
    .where('status', '=', sql.lit('open'))
    .where('userId', '<>', reviewerId)
    .executeTakeFirstOrThrow();

export async function countReportedOffers(db: Db) {
  const { count } = await db
    .selectFrom('marketReports')
    .select(({ fn }) => fn.count<number>('offerId').distinct().as('count'))
    .where(sql<boolean>`not resolved`)
    .executeTakeFirstOrThrow();
  return count;
}
