import type { Db, Row } from '@florin/database';
import { ASSETS } from '@florin/money';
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

export async function upsertPrice(db: Db, price: Row<'prices'>) {
  await db
    .insertInto('prices')
    .values(price)
    .onConflict(conflict => conflict.columns(['asset', 'at']).doUpdateSet({ gbp: price.gbp }))
    .execute();
}
