import { PIN_LENGTH, isAcceptablePin, isWellFormedPin } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import { MINUTE_MS } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { invalidField, refuse, type Outcome } from '#lib/refusal';
import { notify } from '#service/notifications/notifications.service';
import { confirm, readConfirmation } from './confirmation.service';
import { checkOwnPassword } from './password';
import { makePinVerifier } from './pin-verifier';
import { hashRecoveryCode, replaceRecoveryCode } from './recovery-code';
import { clearPinProofs, findSessionStart, type Session } from './sessions.repository';
import {
  endSessions,
  findSession,
  isKnownDevice,
  markPinPassed,
  type Caller,
} from './sessions.service';
import { slowHash } from './slow-hash';
import { withCredentialsLock, type VerifiedSecrets } from './credentials-lock';
import { lockCredentials, updateCredentials } from './users.repository';

const FRESH_SESSION_MS = 10 * MINUTE_MS;

/** The notification's text for each way of replacing a PIN. */
const PIN_CHANGE_MESSAGES = {
  pin: 'It was changed with your old PIN.',
  password: 'It was reset with your password, and your other devices were signed out.',
  recoveryCode:
    'It was reset with your password and recovery code, and your other devices were signed out.',
  selfie: 'It was reset with your password and a selfie, and your other devices were signed out.',
};

interface Proof {
  /** How the old PIN is being replaced. Undefined when setting a first PIN. */
  by?: keyof typeof PIN_CHANGE_MESSAGES;
  verified: VerifiedSecrets;
}

interface Reset {
  password: string;
  recoveryCode?: string;
}

interface PinChange extends Partial<Reset> {
  pin: string;
  confirmation?: string;
}

export function checkNewPin(pin: string): Outcome {
  if (!isWellFormedPin(pin)) return invalidField('pin', `A PIN is ${PIN_LENGTH} digits.`);
  return isAcceptablePin(pin) ? ok() : refuse('weak_pin', 'A PIN may not be all the same digit.');
}

export async function setPin(
  context: Context,
  caller: Caller,
  change: PinChange,
): Promise<Outcome> {
  const acceptable = checkNewPin(change.pin);
  if (acceptable.isErr()) return acceptable;
  const proof = await proveOwner(context, caller, change);
  if (proof.isErr()) return err(proof.error);

  const { by, verified } = proof.value;
  const pinHash = await slowHash(context, change.pin);
  const pinVerifier = makePinVerifier(context, caller, change.pin);
  return withCredentialsLock(context, caller, verified, async (tx, session) =>
    ok(await savePin(context, tx, session, { by, pinHash, pinVerifier })),
  );
}

/** Sets the PIN that came with an approved selfie. False if the session that asked has ended. */
export async function completePinReset(
  context: Context,
  tx: Db,
  { userId, pinHash, tokenHash }: { userId: string; pinHash: string; tokenHash: string },
) {
  await lockCredentials(tx, [userId]);
  const session = await findSession(tx, tokenHash);
  if (session.isOk())
    await savePin(context, tx, session.value, { by: 'selfie', pinHash, pinVerifier: null });
  return session.isOk();
}

async function savePin(
  context: Context,
  tx: Db,
  session: Session,
  { by, pinHash, pinVerifier }: Pick<Proof, 'by'> & { pinHash: string; pinVerifier: string | null },
) {
  const userId = session.id;
  // A recovery code works once. Its replacement is never shown, so Home reminds the user to get a
  // new one.
  const spentCode = by === 'recoveryCode' && replaceRecoveryCode().columns;
  await updateCredentials(tx, userId, { pinHash, ...spentCode });
  await clearPinProofs(tx, userId);
  await markPinPassed(tx, session, pinVerifier);
  if (!by) return;
  if (by !== 'pin') await endSessions(tx, userId, session);
  await notify(context, tx, [
    { userId, type: 'pin_changed', title: 'Your PIN has changed', body: PIN_CHANGE_MESSAGES[by] },
  ]);
}

async function proveOwner(
  context: Context,
  caller: Caller,
  { password, recoveryCode, confirmation }: PinChange,
): Promise<Outcome<Proof>> {
  if (password !== undefined) return proveReset(context, caller, { password, recoveryCode });
  if (caller.hasPin) {
    const { pin } = readConfirmation(confirmation);
    const confirmed = await confirm(context, caller, confirmation, 'pin');
    return confirmed.map(() => ({ by: 'pin', verified: { pin } }));
  }
  const session = await findSessionStart(context.db, caller.tokenHash);
  return session && Date.now() - session.startedAt.getTime() < FRESH_SESSION_MS
    ? ok({ verified: { pinHash: null } })
    : refuse('confirmation_required', 'Enter your password to set a PIN.');
}

/** The password is enough on a known device. Anywhere else it needs the recovery code too. */
export async function proveReset(
  context: Context,
  caller: Caller,
  { password, recoveryCode }: Reset,
): Promise<Outcome<Proof>> {
  const account = await checkOwnPassword(context, caller, password);
  if (account.isErr()) return err(account.error);
  const { passwordHash, pinHash, recoveryHash } = account.value;
  const verified = { passwordHash, pinHash };
  if (!pinHash) return ok({ verified });
  if (await isKnownDevice(context.db, caller)) return ok({ by: 'password', verified });
  const field = 'recoveryCode';
  if (recoveryCode === undefined) {
    const detail = 'This device is new, so a reset also needs your recovery code or a selfie.';
    return refuse('confirmation_required', detail, { field });
  }
  return hashRecoveryCode(recoveryCode) === recoveryHash
    ? ok({ by: 'recoveryCode', verified: { ...verified, recoveryHash } })
    : refuse('confirmation_required', 'That recovery code is wrong, or has been used.', { field });
}
