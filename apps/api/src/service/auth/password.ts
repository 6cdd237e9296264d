import { err, ok } from 'neverthrow';
import { MINUTE_MS } from '#lib/clock';
import { perContext, type Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { newSecret } from '#lib/secrets';
import { forgiveTries, spendTry, type Throttle } from '#service/throttle/throttle.service';
import { matchesSlowHash, slowHash } from './slow-hash';
import { findUserByEmail } from './users.repository';

export const PASSWORD_TRIES: Throttle = {
  name: 'password',
  tries: 10,
  perMs: 15 * MINUTE_MS,
  what: 'wrong passwords',
};

/** Checked for an unknown email, so that the time taken does not tell who has an account. */
const decoyHash = perContext(context => slowHash(context, newSecret()));

/** The last check in line for each email. */
const lastChecks = perContext(() => new Map<string, Promise<unknown>>());

/**
 * The user if the password is theirs. Every password check goes through this one throttle. A try
 * counts until it proves right, so an email's checks take turns, or right ones could spend it all.
 */
export function checkPassword(context: Context, email: string, password: string) {
  const last = lastChecks(context);
  const start = () => tryPassword(context, email, password);
  const check = (last.get(email) ?? Promise.resolve()).then(start, start);
  last.set(email, check);
  return check.finally(() => last.get(email) === check && last.delete(email));
}

async function tryPassword(
  context: Context,
  email: string,
  password: string,
): Promise<Outcome<Awaited<ReturnType<typeof findUserByEmail>>>> {
  const allowed = await spendTry(context.db, PASSWORD_TRIES, email);
  if (allowed.isErr()) return err(allowed.error);
  const user = await findUserByEmail(context.db, email);
  if (!(await matchesSlowHash(context, user?.passwordHash ?? (await decoyHash(context)), password)))
    return ok(undefined);
  await forgiveTries(context.db, PASSWORD_TRIES, email);
  return ok(user);
}
