import { meApi, type DeviceSession } from '@florin/contract';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { ListRow } from '@/components/shared/list-row.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { useSignOut } from '@/hooks/access/useSignOut';
import { useOnline } from '@/hooks/useOnline';
import { showWhen } from '@/locales/dates';
import { notify } from '@/state/notice.state';

const HANDHELD = /iOS|Android/;

function DeviceRow({ session }: { session: DeviceSession }) {
  const { t } = useTranslation('access');
  const { id, current, device, pinPassed, lastUsedAt } = session;
  const name = device ?? t('devices.unknown');
  const offline = !useOnline();
  const signOutHere = useSignOut();
  const end = useApiMutation(meApi.endSession, {
    summary: t('devices.summary', { name }),
    onSuccess: () => notify({ message: t('devices.ended', { name }), tone: 'success' }),
  });
  const lastUse = t(pinPassed ? 'devices.lastUsed' : 'devices.withoutPin', {
    when: showWhen(lastUsedAt),
  });
  const disabled = !current && (offline || end.isPending);

  return (
    <ListRow
      icon={HANDHELD.test(name) ? Smartphone : Monitor}
      title={name}
      subtitle={current ? t('devices.current') : lastUse}
      trailing={
        <Text variant="smallStrong" tone={disabled ? 'muted' : 'link'}>
          {t('signOut.label')}
        </Text>
      }
      disabled={disabled}
      onPress={current ? signOutHere : () => end.mutate({ params: { id } })}
    />
  );
}

const renderDevice = (session: DeviceSession) => <DeviceRow key={session.id} session={session} />;

export function DevicesScreen() {
  const { t } = useTranslation('access');
  const sessions = useApiPages(meApi.sessions);
  return (
    <Screen scroll={false} title={t('devices.title')}>
      <PagedList
        query={sessions}
        keyExtractor={session => session.id}
        renderItem={renderDevice}
        // The list is never empty: it includes this device.
        empty={null}
        footer={
          <Text variant="small" tone="muted" className="pt-4">
            {t('devices.advice')}
          </Text>
        }
      />
    </Screen>
  );
}
