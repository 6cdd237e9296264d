import { newSecret } from '#lib/secrets/crypto';
import { signedIn, succeed, type Customer } from './client';
import type { TestApi } from './test-api';

export const withPin = (pin: string) => ({ confirmation: `pin ${pin}` });

export const unlock = (session: Customer, pin: string) =>
  session.post('/auth/unlock', undefined, withPin(pin));

/** A session that has only the password behind it. Signing in again from it keeps its device. */
export async function signInAgain(
  api: Pick<TestApi, 'address' | 'anonymous'>,
  { email, password }: Pick<Customer, 'email' | 'password'>,
  deviceToken = newSecret(),
) {
  const session = await succeed(
    api.anonymous.post('/auth/signin', { email, password, deviceToken }),
  );
  return { ...signedIn(api.address, { ...session, email, password }), deviceToken };
}

/** Another device of this customer's, on which the PIN has been passed. */
export async function knownDevice(api: Pick<TestApi, 'address' | 'anonymous'>, owner: Customer) {
  const device = await signInAgain(api, owner);
  await succeed(unlock(device, owner.pin));
  return device;
}
