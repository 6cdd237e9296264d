import type { Row } from '@florin/database';
import { ok } from 'neverthrow';
import { DAY_MS } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { abandon } from '#lib/idempotency/operations';
import { countAttempt, type Throttle } from '#service/throttle/throttle.service';

const UNVERIFIED_ABANDONS: Throttle = {
  name: 'abandon',
  tries: 10,
  perMs: DAY_MS,
  what: 'abandoned calls',
};

/** Abandoned keys are never deleted, so a user who cannot yet move money may abandon only a few. */
export async function abandonOperation(
  context: Context,
  caller: Pick<Row<'users'>, 'id' | 'kycStatus' | 'role'>,
  key: string,
) {
  const isKnown = caller.kycStatus === 'passed' || caller.role === 'reviewer';
  const allowed = isKnown ? ok() : await countAttempt(context.db, UNVERIFIED_ABANDONS, caller.id);
  return allowed.asyncMap(() => abandon(context, { userId: caller.id, key }));
}
