import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { digest, newSecret } from '#lib/secrets/crypto';
import { withCredentialsLock } from './credentials-lock';
import { updateSession } from './sessions.repository';
import type { Caller } from './sessions.service';

// A device key is a secret that a phone keeps behind biometrics and sends in place of the PIN.

/** The PIN is compared again under the lock, or a key could outlive a PIN that has just changed. */
export const addDeviceKey = (context: Context, caller: Caller, pin?: string) =>
  withCredentialsLock(context, caller, { pin }, async tx => ok(await issueDeviceKey(tx, caller)));

export async function issueDeviceKey(db: Db, caller: Caller) {
  const deviceKey = newSecret();
  await updateSession(db, caller.tokenHash, { deviceKeyHash: digest(deviceKey) });
  return { deviceKey };
}

export async function removeDeviceKey({ db }: Context, caller: Caller) {
  await updateSession(db, caller.tokenHash, { deviceKeyHash: null });
}
