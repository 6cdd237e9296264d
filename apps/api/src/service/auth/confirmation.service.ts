import { isWellFormedPin } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import { batcher } from '#lib/concurrency/batcher';
import { DAY_MS } from '#lib/time/clock';
import { perContext, type Context } from '#lib/context';
import { KeyedQueue } from '#lib/concurrency/queues';
import { refuse, type Outcome } from '#lib/refusal';
import { digest } from '#lib/secrets/crypto';
import {
  requireAttemptLeft,
  countAttempt,
  type Throttle,
} from '#service/throttle/throttle.service';
import { makePinVerifier } from './pin-verifier';
import { tryPins, type PinGuess, type PinVerdict, type Session } from './sessions.repository';
import {
  SESSION_LOCKED,
  SIGN_IN_NEEDED,
  findSession,
  isKnownDevice,
  markPinPassed,
  type Caller,
} from './sessions.service';
import { matchesSlowHash } from './slow-hash';
import { withCredentialsLock } from './credentials-lock';
import { findUserWithCredentials } from './users.repository';

/**
 * One count for all of a user's devices that have never passed the PIN. Signing in again does not
 * reset it.
 */
const NEW_DEVICE_PINS: Throttle = {
  name: 'new-device-pin',
  tries: 20,
  perMs: DAY_MS,
  what: 'wrong PINs on new devices',
};

const refuseUnconfirmed = (detail: string) => refuse('confirmation_required', detail);

export function readConfirmation(header = '') {
  const [kind = '', secret = ''] = header.split(/ +/);
  return kind.toLowerCase() === 'device'
    ? { deviceKey: secret }
    : { pin: kind.toLowerCase() === 'pin' && secret ? secret : undefined };
}

/** Checks a `Confirmation` header: `pin 246810`, or `device KEY` where that is allowed. */
export async function confirm(
  context: Context,
  caller: Caller,
  header: string | undefined,
  allowed: true | 'pin' = true,
): Promise<Outcome> {
  const { pin, deviceKey } = readConfirmation(header);
  if (pin) return checkPin(context, caller, pin);
  if (deviceKey === undefined || allowed === 'pin')
    return refuseUnconfirmed('Confirm this with your PIN.');
  return digest(deviceKey) === caller.deviceKeyHash
    ? ok()
    : refuseUnconfirmed('Biometrics are no longer set up here. Use your PIN.');
}

const tryVerifier = perContext(({ db }) =>
  batcher({ maxSize: 500, bypassStalled: true }, (guesses: PinGuess[]) =>
    tryPins(db.priority, guesses),
  ),
);

const pinHashQueues = perContext(() => new KeyedQueue<string>());

/**
 * Compares the PIN with the session's verifier, which is fast. A session without one falls back to
 * Argon2, and a right PIN then stores a verifier.
 */
async function checkPin(context: Context, caller: Caller, pin: string): Promise<Outcome> {
  const { tokenHash } = caller;
  const guess = { tokenHash, verifier: makePinVerifier(context, caller, pin) };
  let outcome = caller.pinVerifier
    ? interpretVerdict(await tryVerifier(context)(guess))
    : undefined;
  while (!outcome) {
    outcome =
      (await pinHashQueues(context).add(tokenHash, () => tryPinHash(context, caller, pin))) ??
      interpretVerdict(await tryVerifier(context)(guess));
  }
  return outcome;
}

/**
 * Argon2 is slow, so it runs with no lock or connection held. Its result is then applied under the
 * user's lock, provided that an attempt is still left. Returns undefined if another call has stored
 * a verifier meanwhile.
 */
async function tryPinHash(context: Context, caller: Caller, pin: string) {
  const { db } = context;
  const before = await findSession(db, caller.tokenHash);
  if (before.isErr()) return err(before.error);
  if (before.value.pinVerifier) return undefined;
  const { pinHash } = await findUserWithCredentials(db, caller.id);
  if (!pinHash) return refuseUnconfirmed('Set a PIN first.');
  const allowed = await requireDeviceAttemptLeft(db, before.value);
  if (allowed.isErr()) return allowed;

  const isRight = isWellFormedPin(pin) && (await matchesSlowHash(context, pinHash, pin));
  // The refusal of a wrong PIN is wrapped in `ok`, because an error would roll back the count.
  const counted = await withCredentialsLock(context, caller, { pinHash }, async (tx, session) => {
    if (session.pinVerifier) return ok(undefined);
    return (await requireDeviceAttemptLeft(tx, session)).asyncMap(async () => {
      if (!isRight) return countWrongPin(tx, session);
      await markPinPassed(tx, session, makePinVerifier(context, caller, pin));
      return ok();
    });
  });
  return counted.isOk() ? counted.value : err(counted.error);
}

const requireDeviceAttemptLeft = async (db: Db, session: Session): Promise<Outcome> =>
  (await isKnownDevice(db, session)) ? ok() : requireAttemptLeft(db, NEW_DEVICE_PINS, session.id);

async function countWrongPin(tx: Db, session: Session) {
  // Never refused: the caller holds the user's lock, and has just seen that an attempt is left.
  if (!(await isKnownDevice(tx, session)))
    void (await countAttempt(tx, NEW_DEVICE_PINS, session.id));
  const [counted] = await tryPins(tx, [{ tokenHash: session.tokenHash, verifier: null }]);
  return counted && interpretVerdict(counted);
}

/** Returns undefined if the session had no verifier to compare with. */
function interpretVerdict(tried: PinVerdict): Outcome | undefined {
  if (tried.verdict !== 'wrong')
    return { right: ok(), locked: SESSION_LOCKED, ended: SIGN_IN_NEEDED, untested: undefined }[
      tried.verdict
    ];
  const { attemptsLeft } = tried;
  const left = `${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left`;
  return refuse('wrong_pin', `That PIN is wrong. ${left}.`, { attemptsLeft });
}
