import { toRecordset, type Db, type Row } from '@florin/database';
import { sql } from 'kysely';

export async function findRevision(db: Db) {
  return (await db.selectFrom('marketCatalogue').selectAll().executeTakeFirstOrThrow()).revision;
}

/** The update also locks the row, so no other transaction can change the catalogue meanwhile. */
export async function incrementRevision(tx: Db) {
  const raised = tx
    .updateTable('marketCatalogue')
    .set(eb => ({ revision: eb('revision', '+', 1) }));
  return (await raised.returning('revision').executeTakeFirstOrThrow()).revision;
}

/** Ordered by revision, so that an offer changed between two pages appears in a later page. */
export const findOffersChangedSince = (
  db: Db,
  revision: number,
  count: number,
  last?: Pick<Row<'marketOffers'>, 'revision' | 'id'>,
) =>
  db
    .selectFrom('marketOffers')
    .selectAll()
    .where(
      last
        ? sql<boolean>`(revision, id) > (${last.revision}, ${last.id})`
        : sql<boolean>`revision > ${revision}`,
    )
    .orderBy('revision')
    .orderBy('id')
    .limit(count)
    .execute();

export const findPartners = (db: Db) =>
  db
    .selectFrom('marketPartners')
    .selectAll()
    .orderBy(sql`lower(name)`)
    .execute();

export const upsertPartner = (tx: Db, partner: Row<'marketPartners'>) =>
  tx
    .insertInto('marketPartners')
    .values(partner)
    .onConflict(conflict => conflict.column('id').doUpdateSet(partner))
    .execute();

export const upsertOffers = (tx: Db, offers: readonly Row<'marketOffers'>[]) =>
  sql`
    insert into market_offers select * from ${toRecordset('marketOffers', offers)}
    on conflict (id) do update set
      partner_id = excluded.partner_id, fields = excluded.fields,
      was_published = excluded.was_published, revision = excluded.revision,
      updated_at = excluded.updated_at`.execute(tx);

export const findChanges = (
  db: Db,
  offerId: string,
  count: number,
  before = Number.MAX_SAFE_INTEGER,
) =>
  db
    .selectFrom('marketOfferChanges as change')
    .leftJoin('users', 'users.id', 'change.reviewerId')
    .selectAll('change')
    .select('users.handle')
    .where('change.offerId', '=', offerId)
    .where('change.id', '<', before)
    .orderBy('change.id', 'desc')
    .limit(count)
    .execute();
