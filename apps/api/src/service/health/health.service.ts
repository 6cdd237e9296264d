import { setTimeout as sleep } from 'node:timers/promises';
import { err, ok } from 'neverthrow';
import { SECOND_MS } from '#lib/time/clock';
import { checkClock } from '#lib/time/clock-check';
import { perContext, type Context } from '#lib/context';
import { wasDiskJustFull } from '#lib/database/errors';
import { BUSY, type Outcome } from '#lib/refusal';
import { newSecret } from '#lib/secrets/crypto';
import { authenticate } from '#service/auth/sessions.service';
import { writeLikeAPayment } from './health.repository';

const SHARED_MS = SECOND_MS;
const DEADLINE_MS = 5 * SECOND_MS;

type Health = Outcome<{ status: 'ok' }>;

const latestProbe = perContext((): { health?: Promise<Health> } => ({}));

/** Whether a payment could be made. Every phone asks, so callers share one probe and its answer. */
export function checkHealth(context: Context) {
  const latest = latestProbe(context);
  if (!latest.health) {
    const probed = probe(context);
    latest.health = awaitProbe(context, probed);
    // No new probe starts until this one ends, so stuck probes cannot use up the payments'
    // connections.
    const forget = () => setTimeout(() => (latest.health = undefined), SHARED_MS).unref();
    probed.then(forget, forget);
  }
  return latest.health;
}

/** Takes the same steps as a payment: the clock check, a session look-up and a committed write. */
async function probe(context: Context) {
  if (wasDiskJustFull(context.db)) throw new Error("The database's disk is full");
  await checkClock(context);
  // The made-up token is always refused. All that matters is that the look-up finishes.
  void (await authenticate(context, newSecret()));
  await writeLikeAPayment(context.db.priority);
}

async function awaitProbe({ log }: Context, probed: Promise<void>): Promise<Health> {
  const overdue = sleep(DEADLINE_MS, null, { ref: false }).then(() => {
    throw new Error('The database is too slow to answer');
  });
  try {
    await Promise.race([probed, overdue]);
    return ok({ status: 'ok' });
  } catch (error) {
    log.error({ err: error }, 'The health check failed');
    return err(BUSY);
  }
}
