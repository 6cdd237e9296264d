import type { User } from '@florin/contract';
import { err, ok } from 'neverthrow';
import { DAY_MS } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { notify } from '#service/notifications/notifications.service';
import { countAttempt, type Throttle } from '#service/throttle/throttle.service';
import { readNewEmail } from './email';
import { checkOwnPassword } from './password';
import type { Caller } from './sessions.service';
import { withCredentialsLock } from './credentials-lock';
import { updateUser } from './users.repository';
import { describeUser } from './users.service';

/** Limited because each attempt reveals whether an address has an account. */
const CHANGES: Throttle = { name: 'email', tries: 10, perMs: DAY_MS, what: 'changes of email' };
const TAKEN = refuse('already_exists', 'That email already has an account.', { field: 'email' });

/** The route has confirmed the PIN. The password is checked here. */
export async function changeEmail(
  context: Context,
  caller: Caller,
  request: { email: string; password: string; pin?: string },
): Promise<Outcome<User>> {
  const address = readNewEmail(request.email);
  if (address.isErr()) return err(address.error);
  const account = await checkOwnPassword(context, caller, request.password);
  if (account.isErr()) return err(account.error);
  const email = address.value;
  if (email === account.value.email) return ok(await describeUser(context.db, caller));
  const allowed = await countAttempt(context.db, CHANGES, caller.id);
  if (allowed.isErr()) return err(allowed.error);

  const verified = { pin: request.pin, passwordHash: account.value.passwordHash };
  return withCredentialsLock(context, caller, verified, async tx => {
    await updateUser(tx, caller.id, { email });
    await notify(context, tx, [
      {
        userId: caller.id,
        type: 'email_changed',
        title: 'Your email was changed',
        body: `You now sign in with ${email}.`,
      },
    ]);
    return ok(await describeUser(tx, caller));
  }).catch((error: { constraint?: string }) => {
    if (error.constraint === 'users_email_key') return TAKEN;
    throw error;
  });
}
