import { PIN_LENGTH, isAcceptablePin, isWellFormedPin } from '@florin/contract';
import { ok } from 'neverthrow';
import { MINUTE_MS } from '#lib/clock';
import type { Context } from '#lib/context';
import { invalidField, refuse, type Outcome } from '#lib/refusal';
import { digest, newSecret } from '#lib/secrets';
import { inTransaction } from '#lib/transaction';
import { notify } from '#service/notifications/notifications.service';
import { confirm } from './confirmation.service';
import { checkPassword } from './password';
import {
  deleteDeviceKeysOf,
  deleteSessionsOf,
  findSessionStart,
  updateSession,
} from './sessions.repository';
import type { Caller } from './sessions.service';
import { slowHash } from './slow-hash';
import { findUser, lockCredentials, updateCredentials } from './users.repository';

const FRESH_SESSION_MS = 10 * MINUTE_MS;

interface PinChange {
  pin: string;
  password?: string;
  confirmation?: string;
}

export async function setPin(
  context: Context,
  caller: Caller,
  change: PinChange,
): Promise<Outcome> {
  if (!isWellFormedPin(change.pin)) return invalidField('pin', `A PIN is ${PIN_LENGTH} digits.`);
  if (!isAcceptablePin(change.pin))
    return refuse('weak_pin', 'A PIN may not be all the same digit.');
  const user = await findUser(context.db, caller.id);
  const proof = await proveOwner(context, caller, user, change);
  if (proof.isErr()) return proof;

  const pinHash = await slowHash(context, change.pin);
  return inTransaction(context.db, async tx => {
    const [current] = await lockCredentials(tx, [caller.id]);
    if (current?.pinHash !== user.pinHash || current.passwordHash !== user.passwordHash) {
      return refuse('confirmation_required', 'Your PIN or password has just changed. Try again.');
    }
    await updateCredentials(tx, caller.id, { pinHash, wrongPins: 0 });
    await deleteDeviceKeysOf(tx, caller.id);
    if (change.password !== undefined && user.pinHash) {
      await deleteSessionsOf(tx, caller.id, caller.tokenHash);
      await notify(context, tx, [
        {
          userId: caller.id,
          type: 'pin_changed',
          title: 'Your PIN was changed',
          body: 'It was reset with your password, and your other devices were signed out.',
        },
      ]);
    }
    return ok();
  });
}

async function proveOwner(
  context: Context,
  caller: Caller,
  user: { email: string; pinHash: string | null },
  { password, confirmation }: PinChange,
): Promise<Outcome> {
  if (password !== undefined) {
    const checked = await checkPassword(context, user.email, password);
    return checked.andThen(owner =>
      owner ? ok() : refuse('wrong_password', 'That password is wrong.', { field: 'password' }),
    );
  }
  if (user.pinHash) return confirm(context, caller, confirmation, 'pin');
  const session = await findSessionStart(context.db, caller.tokenHash);
  return session && Date.now() - session.startedAt.getTime() < FRESH_SESSION_MS
    ? ok()
    : refuse('confirmation_required', 'Enter your password to set a PIN.');
}

export async function addDeviceKey({ db }: Context, caller: Caller) {
  const deviceKey = newSecret();
  await updateSession(db, caller.tokenHash, { deviceKeyHash: digest(deviceKey) });
  return { deviceKey };
}

export async function removeDeviceKey({ db }: Context, caller: Caller) {
  await updateSession(db, caller.tokenHash, { deviceKeyHash: null });
}
