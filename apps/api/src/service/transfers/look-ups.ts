import { HOUR_MS } from '#lib/clock';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { spendTry, type Throttle } from '#service/throttle/throttle.service';

const LOOK_UPS: Throttle = { name: 'look-up', tries: 60, perMs: HOUR_MS, what: 'payee look-ups' };

/** Stops anyone from reading off the customer list, one handle or account at a time. */
export const countLookUp = ({ db }: Context, userId: string) => spendTry(db, LOOK_UPS, userId);

/** A payment or preview counts as a look-up only when it finds nobody. */
export async function countIfNobody<T>(
  context: Context,
  userId: string,
  outcome: Outcome<T>,
): Promise<Outcome<T>> {
  if (outcome.isOk() || outcome.error.code !== 'recipient_not_found') return outcome;
  return (await countLookUp(context, userId)).andThen(() => outcome);
}
