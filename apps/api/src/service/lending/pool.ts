import type { Db, Row } from '@florin/database';
import type { Context } from '#lib/context';
import { orThrow } from '#lib/refusal';
import { post } from '#service/ledger/ledger.service';
import { into, outOf, type Leg, type Money } from '#service/ledger/legs';
import type { Repayment } from './loan';
import { selectPool, sumStakesDue } from './pool.repository';

export type Pool = Row<'lendingPool'>;

export const POOL_NAME = 'Lenders’ pool';

const SANDBOX_STAKE = 1_000_000_00n;
const YIELD_SCALE = 10n ** 24n;

export const pounds = (amount: bigint): Money => ({ asset: 'GBP', amount });

/** The sandbox's pool starts with play money, which is posted when the pool is first locked. */
const seeded = ({ config }: Context, pool: Pool): Pool =>
  config.sandbox && pool.operatorStake === 0n
    ? { ...pool, operatorStake: SANDBOX_STAKE, staked: pool.staked + SANDBOX_STAKE }
    : pool;

export const readPool = async (context: Context, db: Db) =>
  seeded(context, await selectPool(db).executeTakeFirstOrThrow());

/** Holds the pool, and with it every loan and stake. End with `savePool`, or roll back. */
export async function lockPool(context: Context, tx: Db) {
  const stored = await selectPool(tx).forUpdate().executeTakeFirstOrThrow();
  const pool = seeded(context, stored);
  if (pool !== stored) {
    const seed = pounds(pool.operatorStake);
    orThrow(await post(context, tx, [outOf('clearing', seed), into('pool', seed)]));
  }
  return pool;
}

export const cashIn = (pool: Pool) => pool.staked - pool.lent;

/** Money that lenders are already due back is not lent again. */
export const freeToLend = async (db: Db, pool: Pool, today: string) =>
  cashIn(pool) - (await sumStakesDue(db, today));

/** One running figure shares interest among any number of lenders, without visiting them. */
export const collect = (pool: Pool, { principal, interest }: Repayment): Pool => ({
  ...pool,
  lent: pool.lent - principal,
  yield: pool.yield + (interest * YIELD_SCALE) / pool.staked,
});

export const collectionLegs = ({ principal, interest }: Repayment): Leg[] => [
  into('pool', pounds(principal)),
  into('interest', pounds(interest)),
];

export const shareOf = (stake: Pick<Row<'stakes'>, 'amount' | 'yieldAtStart'>, pool: Pool) =>
  (stake.amount * (pool.yield - stake.yieldAtStart)) / YIELD_SCALE;
