import { toRecordset, type Db, type Row } from '@florin/database';
import { ASSETS, type Asset } from '@florin/money';
import { sql } from 'kysely';

export type Price = Row<'prices'>;

interface LatestPrice {
  asset: Asset;
  at: Date | null;
  gbp: string | null;
  heldAt: Date | null;
  heldGbp: string | null;
}

/** Other calls wait while a statement's rows are encoded. */
const PRICES_PER_STATEMENT = 500;

function* splitIntoStatements(prices: readonly Price[]) {
  for (let start = 0; start < prices.length; start += PRICES_PER_STATEMENT)
    yield prices.slice(start, start + PRICES_PER_STATEMENT);
}

/** Each asset's last price at or before a moment, and the one that is held now. */
export async function findPricesAt(db: Db, at: Date) {
  const { rows } = await sql<LatestPrice>`
    select wanted as asset, latest.at, latest.gbp, held.at as held_at, held.gbp as held_gbp
    from unnest(${ASSETS}::text[]) as wanted
    left join lateral (
      select at, gbp from prices where asset = wanted and at <= ${at} order by at desc limit 1
    ) as latest on true
    left join held_prices as held on held.asset = wanted`.execute(db);
  return rows;
}

/** For each given price, in order, the latest stored price of its asset at or before its time. */
export async function findPricesBefore(db: Db, prices: readonly Price[]) {
  const found = [];
  for (const some of splitIntoStatements(prices)) found.push(...(await readPricesBefore(db, some)));
  return found;
}

async function readPricesBefore(db: Db, prices: readonly Price[]) {
  const { rows } = await sql<Pick<LatestPrice, 'at' | 'gbp'>>`
    select stored.at, stored.gbp from ${toRecordset('prices', prices)} with ordinality as fed
    left join lateral (
      select at, gbp from prices where asset = fed.asset and at <= fed.at order by at desc limit 1
    ) as stored on true
    order by ordinality`.execute(db);
  return rows.map(({ at, gbp }) => (at && gbp ? { at, gbp } : undefined));
}

/** For each given time, in order, the asset's latest price at or before it. */
export async function findPriceSeries(db: Db, asset: Asset, moments: readonly Date[]) {
  const { rows } = await sql<{ gbp: string | null }>`
    select (select gbp from prices where asset = ${asset} and at <= moment order by at desc limit 1) as gbp
    from unnest(${moments.map(at => at.toISOString())}::timestamptz[]) with ordinality as wanted (moment, place)
    order by place`.execute(db);
  return rows.map(({ gbp }) => gbp);
}

export async function upsertPrices(db: Db, prices: readonly Price[]) {
  for (const some of splitIntoStatements(prices)) {
    await sql`
      insert into prices (asset, at, gbp) select asset, at, gbp from ${toRecordset('prices', some)} order by asset, at
      on conflict (asset, at) do update set gbp = excluded.gbp`.execute(db);
  }
}

/** Makes price feeds and reviewers' decisions run one at a time. Reads are not blocked. */
export const lockFeed = (tx: Db) => sql`lock table held_prices in exclusive mode`.execute(tx);

export const findHeldPrices = (db: Db) =>
  db
    .selectFrom('heldPrices')
    .leftJoin('users', 'users.id', 'fedBy')
    .selectAll('heldPrices')
    .select('handle as fedByHandle')
    .orderBy('heldPrices.id')
    .execute();

/** When a later jump replaces a held price, the id stays, since the review log refers to it. */
export const upsertHeldPrice = (tx: Db, { id, asset, ...price }: Row<'heldPrices'>) =>
  tx
    .insertInto('heldPrices')
    .values({ id, asset, ...price })
    .onConflict(conflict => conflict.column('asset').doUpdateSet(price))
    .execute();

/** Deletes each asset's held price, unless it is newer than the given price. */
export const deleteHeldPrices = (tx: Db, prices: readonly Price[]) =>
  sql`delete from held_prices as held using ${toRecordset('prices', prices)} as later
      where held.asset = later.asset and held.at <= later.at`.execute(tx);
