import { ok } from 'neverthrow';
import { DAY_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { invalidField, notFound } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import { lockAccountByEmail } from '#service/auth/email';
import {
  deleteIssuedCode,
  formatUsableTime,
  findIssuedCode,
  saveIssuedCode,
} from '#service/auth/issued-codes.service';
import { hashRecoveryCode, newRecoveryCode } from '#service/auth/recovery-code';
import type { Caller } from '#service/auth/sessions.service';
import { withCredentialsLock } from '#service/auth/credentials-lock';
import { findWaitingPinReset } from '#service/kyc/pin-reset.service';
import { notify } from '#service/notifications/notifications.service';
import { logAction } from '#service/review/log.service';

/** Time for the owner to stop a code that someone else has talked the operator into issuing. */
const WAIT_MS = DAY_MS;
const USABLE_MS = 7 * DAY_MS;

/** For a customer who has lost both password and code. It replaces any issued before. */
export async function issueRecoveryCode(context: Context, email: string, note: string) {
  if (!note.trim()) return invalidField('note', 'Say how you checked who they are.');
  const recoveryCode = newRecoveryCode();
  const issuedAt = context.clock.now();
  const usableAt = after(issuedAt, WAIT_MS);
  const start = formatUsableTime({ usableAt });
  return inTransaction(context.db, async tx => {
    const userId = await lockAccountByEmail(tx, email);
    if (!userId) return notFound('email address');
    await deleteIssuedCode(tx, userId);
    await saveIssuedCode(tx, {
      userId,
      codeHash: hashRecoveryCode(recoveryCode),
      issuedAt,
      usableAt,
      expiresAt: after(usableAt, USABLE_MS),
    });
    const id = newId();
    const subject = { caseId: id, reviewerId: null, customerId: userId, payeeId: null };
    await logAction(
      context,
      tx,
      { ...subject, caseKind: 'recovery' },
      'issued_recovery_code',
      note,
    );
    await notify(context, tx, [
      {
        userId,
        type: 'recovery_code_issued',
        title: 'We issued a recovery code for your account',
        body: `It can set a new password from ${start}. If you did not ask us for it, stop it now.`,
        subject: { kind: 'recovery', id },
      },
    ]);
    return ok({ recoveryCode, start });
  });
}

/** If the code is used first, that ends this session and the call is refused. */
export const stopIssuedCode = (context: Context, caller: Caller) =>
  withCredentialsLock(context, caller, {}, async tx => ok(await deleteIssuedCode(tx, caller.id)));

export async function listRecoveries(context: Context, userId: string) {
  const code = await findIssuedCode(context.db, userId, context.clock.now());
  return {
    pinReset: await findWaitingPinReset(context.db, userId),
    issuedCode: code
      ? { issuedAt: code.issuedAt.toISOString(), usableAt: code.usableAt.toISOString() }
      : null,
  };
}
