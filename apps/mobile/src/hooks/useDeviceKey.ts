import { meApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { biometrics } from '@/platform/biometrics';
import { notify } from '@/state/notice.state';
import { updateUser, useUser } from '@/state/session.state';

/** Asks for a face or finger and gives the `Confirmation`. Undefined while biometrics are off. */
export function useDeviceKey() {
  const { t } = useTranslation();
  if (!useUser().biometricEnabled || !biometrics.supported) return undefined;

  return async (prompt: string = t('pin.biometricPrompt')) => {
    const released = await biometrics.release(prompt);
    if (released === 'gone') {
      updateUser({ biometricEnabled: false });
      notify(t('pin.biometricsChanged'));
      // A failure is harmless: the device has destroyed the key, so nobody can use it.
      await call(meApi.removeDeviceKey).catch(() => {});
    }
    return typeof released === 'object' ? `device ${released.deviceKey}` : undefined;
  };
}
