import { meApi } from '@florin/contract';
import { useQuery } from '@tanstack/react-query';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { withConfirmation } from '@/api/confirmation';
import { Toggle } from '@/components/shared/toggle.component';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { biometrics } from '@/platform/biometrics';
import { notify } from '@/state/notice.state';
import { updateUser, useUser } from '@/state/session.state';

/** Shown only where the device has a face or finger enrolled. */
export function BiometricsToggle() {
  const { t } = useTranslation('profile');
  const { biometricEnabled } = useUser();
  const online = useOnline();
  const { data: kind } = useQuery({
    queryKey: ['biometrics'],
    queryFn: () => biometrics.kind(),
    networkMode: 'always',
  });
  const name = t(`biometrics.${kind ?? 'other'}`);

  async function turnOff() {
    await biometrics.forget();
    await call(meApi.removeDeviceKey);
    updateUser({ biometricEnabled: false });
  }

  async function turnOn() {
    const summary = t('biometricsSummary', { name });
    const { deviceKey } = await withConfirmation(
      meApi.addDeviceKey,
      confirmation => call(meApi.addDeviceKey, {}, { confirmation }),
      summary,
    );
    if (await biometrics.keep(deviceKey, summary)) return updateUser({ biometricEnabled: true });
    notify(t('biometricsDeclined', { name }));
    await turnOff();
  }

  const change = useTask((on: boolean) => (on ? turnOn() : turnOff()));

  if (!kind) return null;
  return (
    <Toggle
      label={name}
      subtitle={t('biometricsHint')}
      icon={kind === 'faceId' ? ScanFace : FingerprintPattern}
      value={biometricEnabled}
      disabled={!online || change.isPending}
      onChange={change.mutate}
    />
  );
}
