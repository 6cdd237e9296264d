import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { DAY_MS, after } from '#lib/time/clock';
import { readPool } from './pool';
import { sumInterestCollected } from './pool.repository';

const DAYS = 90;

export async function readPoolReturn(context: Context) {
  const { db, clock } = context;
  const [{ staked }, interest] = await Promise.all([
    readPool(context, db),
    sumInterestCollected(db, after(clock.now(), -DAYS * DAY_MS)),
  ]);
  // Rounded down, so that the return is never overstated.
  const basisPoints = staked > 0n ? (interest * 10_000n * 365n) / (staked * BigInt(DAYS)) : 0n;
  return ok({ days: DAYS, yearlyRate: (Number(basisPoints) / 100).toFixed(2) });
}
