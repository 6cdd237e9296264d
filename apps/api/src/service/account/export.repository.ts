import type { Db, Row } from '@florin/database';
import { sql } from 'kysely';

/** Oldest first, by the index that the 24-hour totals use. */
export const findPayments = (db: Db, senderId: string, count: number, last?: Row<'transfers'>) =>
  db
    .selectFrom('transfers')
    .selectAll()
    .where('senderId', '=', senderId)
    .$if(last !== undefined, query =>
      query
        .where('createdAt', '>=', last?.createdAt as Date)
        .where(sql<boolean>`(created_at, id) > (${last?.createdAt}, ${last?.id})`),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .limit(count)
    .execute();

export const findMessages = (db: Db, senderId: string) =>
  db
    .selectFrom('caseMessages')
    .innerJoin('transfers', 'transfers.id', 'caseId')
    .select(['caseId as transferId', 'author as from', 'text', 'caseMessages.createdAt as at'])
    .where('senderId', '=', senderId)
    .orderBy('caseMessages.id')
    .execute();

export const findSavedPayees = (db: Db, userId: string) =>
  db
    .selectFrom('savedPayees')
    .select(['payeeName as name', 'payee as to'])
    .where('userId', '=', userId)
    .execute();

export const findDevices = (db: Db, userId: string) =>
  db
    .selectFrom('sessions')
    .select(['deviceName', 'startedAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .execute();

export async function findOfferActivity(db: Db, userId: string) {
  const { rows } = await sql`
    select action, fields ->> 'title' as offer, at, note from (
      select 'saved' as action, offer_id, at, round(amount / 100, 2) || ' GBP' || coalesce(' over ' || term_months || ' months', '') as note
        from market_saves where user_id = ${userId}
      union all select 'viewed', offer_id, day::timestamp at time zone 'Europe/London', null from market_views where user_id = ${userId}
      union all select 'opened', offer_id, at, null from market_opens where user_id = ${userId}
      union all select 'reported', offer_id, at, note from market_reports where user_id = ${userId}
    ) as activity join market_offers on id = offer_id order by at`.execute(db);
  return rows;
}
