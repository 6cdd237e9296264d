import { ownAccountApi, pinResetApi } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { useOnline } from '@/hooks/useOnline';
import { showDateTime } from '@/locales/dates';
import { notify } from '@/state/notice.state';
import { useSession } from '@/state/session.state';
import type { AttentionItem } from './attention-item';

const STOP_ENDPOINTS = { pinReset: pinResetApi.stop, issuedCode: ownAccountApi.stopIssuedCode };

/** Each account recovery in progress, which the owner can stop, and a missing recovery code. */
export function useSecurityAttention() {
  const { pinReset, issuedCode } = useApi(ownAccountApi.recoveries).data ?? {};
  return {
    recoveries: [
      ...useRecovery('pinReset', pinReset?.submittedAt),
      ...useRecovery('issuedCode', issuedCode?.usableAt),
    ],
    reminders: useRecoveryCodeReminder(),
  };
}

function useRecovery(kind: keyof typeof STOP_ENDPOINTS, time?: string): AttentionItem[] {
  const { t } = useTranslation('profile');
  const online = useOnline();
  const stop = useApiMutation(STOP_ENDPOINTS[kind], {
    onSuccess: () => notify({ message: t(`recovery.${kind}.stopped`), tone: 'success' }),
  });
  if (!time) return [];
  return [
    {
      key: kind,
      icon: ShieldAlert,
      tone: 'negative',
      title: t(`recovery.${kind}.title`),
      message: t(`recovery.${kind}.message`, { time: showDateTime(time) }),
      action: {
        label: t(`recovery.${kind}.stop`),
        busy: stop.isPending,
        disabled: !online,
        onPress: () => stop.mutate({}),
      },
    },
  ];
}

function useRecoveryCodeReminder(): AttentionItem[] {
  const { t } = useTranslation('access');
  const { navigate } = useNavigation();
  // A user stored by an older version of the app lacks the field until it is read again.
  const isDue = useSession(
    ({ session, savedRecoveryCode }) =>
      session?.user.recoveryCodeConfirmed === false && !savedRecoveryCode,
  );
  if (!isDue) return [];
  return [
    {
      key: 'recoveryCode',
      icon: KeyRound,
      tone: 'warning',
      title: t('reminder.title'),
      message: t('reminder.message'),
      action: { label: t('newCode.submit'), onPress: () => navigate('NewRecoveryCode') },
    },
  ];
}
