import type { PinReset } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import { DAY_MS } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { checkOwnPassword } from '#service/auth/password';
import { checkNewPin, completePinReset } from '#service/auth/pin.service';
import { signOut, type Caller } from '#service/auth/sessions.service';
import { slowHash } from '#service/auth/slow-hash';
import { withCredentialsLock } from '#service/auth/credentials-lock';
import { notify } from '#service/notifications/notifications.service';
import { countAttempt, type Throttle } from '#service/throttle/throttle.service';
import { buildCheck, pickDetails, presentCheck, saveCheck } from './checks';
import { findVerifiedCheck, updateCheck, type Check } from './kyc.repository';
import { cleanPhoto } from './photos';
import {
  clearNewPin,
  findReset,
  findSessionReset,
  findWaitingReset,
  insertReset,
  lockWaitingResets,
} from './pin-reset.repository';

const REQUESTS: Throttle = { name: 'pin reset', tries: 10, perMs: DAY_MS, what: 'PIN resets' };
const NOTHING_ON_FILE = refuse(
  'kyc_required',
  'We have no verified selfie to compare with. Use your recovery code, or ask us for a new one.',
);

/** Queues a selfie for review and notifies every device. The old PIN keeps working meanwhile. */
export async function requestPinReset(
  context: Context,
  caller: Caller,
  request: { password: string; pin: string; selfie: Buffer },
  signal?: AbortSignal,
): Promise<Outcome<PinReset>> {
  const acceptable = checkNewPin(request.pin);
  if (acceptable.isErr()) return err(acceptable.error);
  const account = await checkOwnPassword(context, caller, request.password);
  if (account.isErr()) return err(account.error);
  const onFile = await findVerifiedCheck(context.db, caller.id);
  if (!onFile) return NOTHING_ON_FILE;
  const allowed = await countAttempt(context.db, REQUESTS, caller.id);
  if (allowed.isErr()) return err(allowed.error);
  const selfie = await cleanPhoto('selfie', request.selfie, signal);
  if (selfie.isErr()) return err(selfie.error);
  const pinHash = await slowHash(context, request.pin);

  const { id: userId, tokenHash } = caller;
  const check: Check = {
    ...buildCheck(userId, pickDetails(onFile), context.clock.now()),
    purpose: 'pin_reset',
    previousId: onFile.id,
  };
  const verified = { passwordHash: account.value.passwordHash };
  return withCredentialsLock(context, caller, verified, async tx => {
    for (const earlier of await lockWaitingResets(tx, userId)) {
      if (earlier.tokenHash === tokenHash) await withdraw(context, tx, earlier.checkId);
    }
    await saveCheck(context, tx, check, { selfie: selfie.value });
    await insertReset(tx, { checkId: check.id, tokenHash, pinHash });
    await notify(context, tx, [
      {
        userId,
        type: 'pin_reset_requested',
        title: 'Someone asked to reset your PIN',
        body: 'They have your password. If this was not you, stop the reset and change your password.',
        subject: { kind: 'recovery', id: check.id },
      },
    ]);
    return ok(presentReset(check));
  });
}

export async function readPinReset({ db }: Context, caller: Caller): Promise<PinReset> {
  const reset = await findSessionReset(db, caller.tokenHash);
  return reset ? presentReset(reset) : { status: 'none', reason: null, submittedAt: null };
}

export async function findWaitingPinReset(db: Db, userId: string) {
  const reset = await findWaitingReset(db, userId);
  return reset ? { submittedAt: reset.submittedAt.toISOString() } : null;
}

/** If a reviewer approves first, that ends this session and the call is refused. */
export const stopPinResets = (context: Context, caller: Caller) =>
  withCredentialsLock(context, caller, {}, async tx => {
    for (const { tokenHash } of await withdrawPinResets(context, tx, caller.id)) {
      if (tokenHash !== caller.tokenHash) await signOut(tx, { tokenHash });
    }
    return ok();
  });

/** Takes every waiting reset of this user's out of the queue. */
export async function withdrawPinResets(context: Context, tx: Db, userId: string) {
  const waiting = await lockWaitingResets(tx, userId);
  for (const { checkId } of waiting) await withdraw(context, tx, checkId);
  return waiting;
}

async function withdraw({ clock }: Context, tx: Db, checkId: string) {
  const reason = 'This reset was stopped.';
  await updateCheck(tx, checkId, { result: 'failed', reason, decidedAt: clock.now() });
  await clearNewPin(tx, checkId);
}

export async function applyPinResetDecision(
  context: Context,
  tx: Db,
  { id, userId }: Check,
  approve: boolean,
): Promise<Outcome> {
  const { pinHash, tokenHash } = await findReset(tx, id);
  await clearNewPin(tx, id);
  if (!approve) {
    await notify(context, tx, [
      {
        userId,
        type: 'pin_reset_refused',
        title: 'We refused a reset of your PIN',
        body: 'Your PIN is as it was. If you did not ask for the reset, change your password.',
      },
    ]);
    return ok();
  }
  if (!pinHash || !(await completePinReset(context, tx, { userId, pinHash, tokenHash })))
    return refuse('wrong_state', 'The device that asked has been signed out. Reject this reset.');
  await withdrawPinResets(context, tx, userId);
  return ok();
}

function presentReset(check: Check): PinReset {
  const { status, reason, submittedAt } = presentCheck(check);
  return { status, reason, submittedAt };
}
