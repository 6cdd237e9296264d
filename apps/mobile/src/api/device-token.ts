import { deviceStorage } from '@/platform/device-storage';
import { randomKey } from '@/platform/random';

const NAME = 'florin.device';

async function readDeviceToken() {
  const stored = await deviceStorage.getItem(NAME).catch(() => null);
  if (stored) return stored;
  const deviceToken = randomKey();
  await deviceStorage.setItem(NAME, deviceToken);
  return deviceToken;
}

/** Adds the secret by which the API knows this device once the PIN has been passed on it. */
export const withDeviceToken = async <Body extends object>(body: Body) => ({
  // A device that can store nothing still signs in, as a new one each time.
  body: { ...body, deviceToken: await readDeviceToken().catch(() => undefined) },
});
