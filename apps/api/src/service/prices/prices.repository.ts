import { rowsOf, type Db, type Row } from '@florin/database';
import { ASSETS, type Asset } from '@florin/money';
import { sql } from 'kysely';

/** Each asset's last price at or before a moment. */
export async function findPricesAt(db: Db, at: Date) {
  const { rows } = await sql<Row<'prices'>>`
    select latest.* from unnest(${ASSETS}::text[]) as wanted,
    lateral (select * from prices where asset = wanted and at <= ${at} order by at desc limit 1) as latest`.execute(
    db,
  );
  return rows;
}

/** One asset's last price at or before each of some moments, in their order. */
export async function findPriceSeries(db: Db, asset: Asset, moments: readonly Date[]) {
  const { rows } = await sql<{ gbp: string | null }>`
    select (select gbp from prices where asset = ${asset} and at <= moment order by at desc limit 1) as gbp
    from unnest(${moments.map(at => at.toISOString())}::timestamptz[]) with ordinality as wanted (moment, place)
    order by place`.execute(db);
  return rows.map(({ gbp }) => gbp);
}

export async function upsertPrices(db: Db, prices: readonly Row<'prices'>[]) {
  await sql`
    insert into prices (asset, at, gbp) select asset, at, gbp from ${rowsOf('prices', prices)} order by asset, at
    on conflict (asset, at) do update set gbp = excluded.gbp`.execute(db);
}
