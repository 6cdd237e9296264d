import { kycApi, ownAccountApi, type SubmittedCheck } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callForBytes } from '@/api/call';
import { useApi } from '@/api/useApi';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { showCountry } from '@/locales/countries';
import { showDate } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';
import { shareFile } from '@/platform/files';
import { useUser } from '@/state/session.state';

async function downloadData() {
  const content = await callForBytes(ownAccountApi.exportData);
  await shareFile({ name: 'florin-data.json', mediaType: 'application/json', content });
}

export function YourDetailsScreen({ navigation }: ScreenProps<'YourDetails'>) {
  const { t } = useTranslation('profile');
  const { email, kycStatus } = useUser();
  const offline = !useOnline();
  const download = useTask(downloadData);

  return (
    <Screen title={t('details.title')}>
      {kycStatus === 'passed' && <VerifiedDetails />}
      <Section title={t('details.account')}>
        <ListRow
          icon={AtSign}
          title={t('email.title')}
          subtitle={email}
          disabled={offline}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon={Download}
          title={t('details.download')}
          subtitle={t(download.isPending ? 'details.downloading' : 'details.downloadHint')}
          disabled={offline || download.isPending}
          onPress={() => download.mutate()}
        />
        <ListRow
          icon={UserRoundX}
          title={t('close.title')}
          disabled={offline}
          onPress={() => navigation.navigate('CloseAccount')}
        />
      </Section>
    </Screen>
  );
}

function VerifiedDetails() {
  const { t } = useTranslation(['profile', 'identity']);
  const { navigate } = useNavigation();
  const offline = !useOnline();
  const query = useApi(kycApi.details);
  return (
    <QueryState query={query}>
      {({ verified, change }) => (
        <View>
          {change && <ChangeStatus change={change} />}
          <FactRow label={t('identity:legalName.label')} value={verified.legalName} />
          <FactRow label={t('identity:dob.label')} value={showDate(verified.dob)} />
          <FactRow label={t('identity:address.label')} value={verified.address} />
          <FactRow label={t('identity:country.label')} value={showCountry(verified.country)} />
          {change?.status !== 'pending' && (
            <ListRow
              icon={Pencil}
              title={t('details.change')}
              subtitle={t('details.changeHint')}
              disabled={offline}
              onPress={() => navigate('ChangeDetails')}
            />
          )}
        </View>
      )}
    </QueryState>
  );
}

function ChangeStatus({ change: { status, reason, answers } }: { change: SubmittedCheck }) {
  const { t } = useTranslation('profile');
  return status === 'pending' ? (
    <Callout
      className="mb-2"
      title={t('details.pendingTitle')}
      message={t('details.pending', {
        name: answers.legalName,
        address: answers.address.replace(/,?\s*\n\s*/g, ', '),
        country: showCountry(answers.country),
      })}
    />
  ) : (
    <Callout
      className="mb-2"
      tone="warning"
      title={t('details.refusedTitle')}
      message={reason ?? undefined}
    />
  );
}
