import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { invalidField, type Outcome } from '#lib/refusal';
import { notify } from '#service/notifications/notifications.service';
import { checkOwnPassword } from './password';
import { hashRecoveryCode, replaceRecoveryCode } from './recovery-code';
import { endSessions, type Caller } from './sessions.service';
import { slowHash } from './slow-hash';
import { withCredentialsLock } from './credentials-lock';
import { findUserWithCredentials, updateCredentials } from './users.repository';

/** The route has confirmed the PIN. The password is checked here. */
interface PinAndPassword {
  pin?: string;
  password: string;
}

export async function changePassword(
  context: Context,
  caller: Caller,
  { pin, password, newPassword }: PinAndPassword & { newPassword: string },
): Promise<Outcome> {
  const account = await checkOwnPassword(context, caller, password);
  if (account.isErr()) return err(account.error);
  const passwordHash = await slowHash(context, newPassword);
  const verified = { pin, passwordHash: account.value.passwordHash };
  return withCredentialsLock(context, caller, verified, async tx => {
    await updateCredentials(tx, caller.id, { passwordHash, retryHash: null });
    await endSessions(tx, caller.id, caller);
    await notify(context, tx, [
      {
        userId: caller.id,
        type: 'password_changed',
        title: 'Your password has changed',
        body: 'Your other devices were signed out.',
      },
    ]);
    return ok();
  });
}

export async function renewRecoveryCode(
  context: Context,
  caller: Caller,
  { pin, password }: PinAndPassword,
) {
  const account = await checkOwnPassword(context, caller, password);
  if (account.isErr()) return err(account.error);
  const verified = { pin, passwordHash: account.value.passwordHash };
  return withCredentialsLock(context, caller, verified, async tx => {
    const { recoveryCode, columns } = replaceRecoveryCode();
    await updateCredentials(tx, caller.id, { ...columns, retryHash: null });
    await notify(context, tx, [
      {
        userId: caller.id,
        type: 'recovery_code_changed',
        title: 'You have a new recovery code',
        body: 'The one before it no longer works.',
      },
    ]);
    return ok({ recoveryCode });
  });
}

/**
 * Records that the user has saved their code. The code is compared, because another device may have
 * replaced the one that they wrote down.
 */
export const confirmRecoveryCode = (context: Context, caller: Caller, recoveryCode: string) =>
  withCredentialsLock(context, caller, {}, async (tx): Promise<Outcome> => {
    if (
      (await findUserWithCredentials(tx, caller.id)).recoveryHash !== hashRecoveryCode(recoveryCode)
    )
      return invalidField('recoveryCode', 'That is not your current recovery code. Get a new one.');
    await updateCredentials(tx, caller.id, { recoveryConfirmed: true, retryHash: null });
    return ok();
  });
