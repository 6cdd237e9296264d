import { err, ok } from 'neverthrow';
import { MINUTE_MS } from '#lib/time/clock';
import { perContext, type Context } from '#lib/context';
import { KeyedQueue } from '#lib/concurrency/queues';
import { refuse, type Outcome } from '#lib/refusal';
import { newSecret } from '#lib/secrets/crypto';
import { resetThrottle, countAttempt, type Throttle } from '#service/throttle/throttle.service';
import { isKnownDevice, type Caller } from './sessions.service';
import { matchesSlowHash, slowHash } from './slow-hash';
import { findUserWithCredentials, findUserByEmail } from './users.repository';

export type Account = Awaited<ReturnType<typeof findUserWithCredentials>>;

export const PASSWORD_THROTTLE: Throttle = {
  name: 'password',
  tries: 10,
  perMs: 15 * MINUTE_MS,
  what: 'wrong passwords',
};

/** Checked for an unknown email, so that the time taken does not tell who has an account. */
const decoyHash = perContext(context => slowHash(context, newSecret()));

const passwordQueues = perContext(() => new KeyedQueue<string>());

/**
 * Returns the account if the password is right, and undefined if it is wrong. Every password check
 * goes through this throttle. A known device has its own count, so a stranger cannot lock it out.
 * All other devices share one count for the email.
 */
export async function checkPassword(
  context: Context,
  { email, password }: { email: string; password: string },
  deviceHash: string | null,
): Promise<Outcome<Account | undefined>> {
  const { db } = context;
  const account = await findUserByEmail(db, email);
  const isKnown = account && (await isKnownDevice(db, { id: account.id, deviceHash }));
  const throttleKey = isKnown ? `${email} ${deviceHash}` : email;
  // An attempt is counted first and cleared once it proves right. Checks run one at a time, or a
  // burst of right passwords could reach the limit.
  return passwordQueues(context).add(throttleKey, async () => {
    const allowed = await countAttempt(db, PASSWORD_THROTTLE, throttleKey);
    if (allowed.isErr()) return err(allowed.error);
    const passwordHash = account?.passwordHash ?? (await decoyHash(context));
    if (!(await matchesSlowHash(context, passwordHash, password))) return ok(undefined);
    await resetThrottle(db, PASSWORD_THROTTLE, throttleKey);
    return ok(account);
  });
}

/** For a signed-in user who is asked for their password again. */
export async function checkOwnPassword(context: Context, caller: Caller, password: string) {
  const { email } = await findUserWithCredentials(context.db, caller.id);
  const checked = await checkPassword(context, { email, password }, caller.deviceHash);
  return checked.andThen((account): Outcome<Account> =>
    account
      ? ok(account)
      : refuse('wrong_password', 'That password is wrong.', { field: 'password' }),
  );
}
