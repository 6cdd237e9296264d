import type { Db, Row } from '@florin/database';
import type { Context } from '#lib/context';
import { orThrow } from '#lib/refusal';
import { post } from '#service/ledger/ledger.service';
import { creditHouse, debitHouse, type Leg, type Money } from '#service/ledger/legs';
import type { Repayment } from './loan';
import { selectPool, sumStakesDue } from './pool.repository';

export type Pool = Row<'lendingPool'>;

export const POOL_NAME = 'Lenders’ pool';

const SANDBOX_STAKE = 1_000_000_00n;
const YIELD_SCALE = 10n ** 24n;

export const pounds = (amount: bigint): Money => ({ asset: 'GBP', amount });

/** The sandbox's pool starts with play money, which is posted when the pool is first locked. */
const withSandboxStake = ({ config }: Context, pool: Pool): Pool =>
  config.sandbox && pool.operatorStake === 0n
    ? { ...pool, operatorStake: SANDBOX_STAKE, staked: pool.staked + SANDBOX_STAKE }
    : pool;

export const readPool = async (context: Context, db: Db) =>
  withSandboxStake(context, await selectPool(db).executeTakeFirstOrThrow());

/**
 * Locks the pool's row, which is also the lock for every loan and stake. The caller must then call
 * `savePool` or roll back.
 */
export async function lockPool(context: Context, tx: Db) {
  const stored = await selectPool(tx).forUpdate().executeTakeFirstOrThrow();
  const pool = withSandboxStake(context, stored);
  if (pool !== stored) {
    const seed = pounds(pool.operatorStake);
    orThrow(await post(context, tx, [debitHouse('clearing', seed), creditHouse('pool', seed)]));
  }
  return pool;
}

export const computePoolCash = (pool: Pool) => pool.staked - pool.lent;

/** The pool's cash, less the stakes that are already due back to their lenders. */
export const readLendableCash = async (db: Db, pool: Pool, today: string) =>
  computePoolCash(pool) - (await sumStakesDue(db, today));

/**
 * Adds a repayment to the pool. `yield` is the running total of interest for each penny staked, so
 * a lender's share can be computed later and no stake's row is updated.
 */
export const collectRepayment = (pool: Pool, { principal, interest }: Repayment): Pool => ({
  ...pool,
  lent: pool.lent - principal,
  yield: pool.yield + (interest * YIELD_SCALE) / pool.staked,
});

export const collectionLegs = ({ principal, interest }: Repayment): Leg[] => [
  creditHouse('pool', pounds(principal)),
  creditHouse('interest', pounds(interest)),
];

export const computeInterestShare = (
  stake: Pick<Row<'stakes'>, 'amount' | 'yieldAtStart'>,
  pool: Pool,
) => (stake.amount * (pool.yield - stake.yieldAtStart)) / YIELD_SCALE;
