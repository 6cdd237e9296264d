import { PIN_LENGTH, isAcceptablePin, isWellFormedPin } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { err, ok } from 'neverthrow';
import { MINUTE_MS } from '#lib/clock';
import type { Context } from '#lib/context';
import { invalidField, refuse, type Outcome } from '#lib/refusal';
import { digest, newSecret } from '#lib/secrets';
import { inTransaction } from '#lib/transaction';
import { notify } from '#service/notifications/notifications.service';
import { confirm, readConfirmation } from './confirmation.service';
import { checkPassword } from './password';
import {
  deleteDeviceKeysOf,
  deleteSessionsOf,
  findSessionStart,
  updateSession,
} from './sessions.repository';
import { findCallers, type Caller } from './sessions.service';
import { matchesSlowHash, slowHash } from './slow-hash';
import { findUser, lockCredentials, updateCredentials } from './users.repository';

const FRESH_SESSION_MS = 10 * MINUTE_MS;
const JUST_CHANGED = refuse(
  'confirmation_required',
  'Your PIN or password has just changed. Try again.',
);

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
  return unlessOvertaken(context, caller, user, async tx => {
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
  });
}

/**
 * Secrets are checked before the lock is taken, since that is slow. So `work` runs only if the
 * session still stands and the secrets are still those that were checked.
 */
const unlessOvertaken = <T>(
  { db }: Context,
  caller: Caller,
  checked: Pick<Row<'credentials'>, 'pinHash' | 'passwordHash'> | undefined,
  work: (tx: Db) => Promise<T>,
) =>
  inTransaction(db, async (tx): Promise<Outcome<T>> => {
    const [current] = await lockCredentials(tx, [caller.id]);
    const [session] = await findCallers(tx, [caller.tokenHash]);
    if (session?.isErr()) return err(session.error);
    return checked &&
      current?.pinHash === checked.pinHash &&
      current.passwordHash === checked.passwordHash
      ? ok(await work(tx))
      : JUST_CHANGED;
  });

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

/** The route has confirmed this PIN, but it may have been changed since, and a key would outlive it. */
export async function addDeviceKey(context: Context, caller: Caller, confirmation?: string) {
  const user = await findUser(context.db, caller.id);
  const { secret: pin } = readConfirmation(confirmation);
  const isCurrent = user.pinHash && (await matchesSlowHash(context, user.pinHash, pin));
  return unlessOvertaken(context, caller, isCurrent ? user : undefined, tx =>
    issueDeviceKey(tx, caller),
  );
}

export async function issueDeviceKey(db: Db, caller: Caller) {
  const deviceKey = newSecret();
  await updateSession(db, caller.tokenHash, { deviceKeyHash: digest(deviceKey) });
  return { deviceKey };
}

export async function removeDeviceKey({ db }: Context, caller: Caller) {
  await updateSession(db, caller.tokenHash, { deviceKeyHash: null });
}
