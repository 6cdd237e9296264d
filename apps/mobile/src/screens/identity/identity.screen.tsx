import { kycApi } from '@florin/contract';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Screen } from '@/components/shared/screen.component';
import { Timeline } from '@/components/shared/timeline.component';
import { useService } from '@/hooks/useService';
import { showCountry } from '@/locales/countries';
import { showDate, showDateTime } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useResumedDraft } from '@/state/identity-draft.state';
import { useUser } from '@/state/session.state';
import { IdentityFormScreen } from './identity-form.screen';

const NEEDED = [
  { name: 'details', icon: UserRound },
  { name: 'document', icon: IdCard },
  { name: 'selfie', icon: ScanFace },
] as const;

export function IdentityScreen({ navigation }: ScreenProps<'Identity'>) {
  const { t } = useTranslation(['identity', 'common']);
  const { kycStatus, legalName, dob, country } = useUser();
  const check = useApi(kycApi.get).data;
  const earlier = useApi(kycApi.answers, {}, { enabled: kycStatus === 'failed', staleTime: 0 });
  const { isSandbox } = useService();
  const [answering, setAnswering] = useState(() => useResumedDraft.getState().draft !== null);
  const start = () => setAnswering(true);

  if (answering && (kycStatus === 'none' || kycStatus === 'failed')) {
    return (
      <IdentityFormScreen
        purpose="identity"
        earlier={earlier.data?.answers}
        onClose={() => setAnswering(false)}
      />
    );
  }

  if (kycStatus === 'none') {
    return (
      <Screen
        title={t('intro.title')}
        subtitle={t('intro.subtitle')}
        footer={
          <>
            <Button label={t('intro.start')} onPress={start} />
            <Button variant="secondary" label={t('later')} onPress={navigation.goBack} />
          </>
        }
      >
        {NEEDED.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`intro.${name}`)}
            subtitle={t(`intro.${name}Hint`)}
          />
        ))}
        {isSandbox && <Callout className="mt-5" message={t('intro.sandbox')} />}
      </Screen>
    );
  }

  return (
    <Screen
      title={t(`${kycStatus}.title`)}
      subtitle={t(`${kycStatus}.subtitle`)}
      footer={
        kycStatus === 'failed' ? (
          <Button label={t('common:tryAgain')} busy={earlier.isFetching} onPress={start} />
        ) : (
          <Button label={t('common:done')} onPress={navigation.goBack} />
        )
      }
    >
      {kycStatus === 'failed' && !!check?.reason && <Callout tone="error" message={check.reason} />}
      {kycStatus === 'pending' && (
        <Timeline
          steps={[
            {
              title: t('timeline.sent'),
              detail: check?.submittedAt ? showDateTime(check.submittedAt) : undefined,
            },
            { title: t('timeline.review'), state: 'waiting' },
            { title: t('timeline.decided'), state: 'upcoming' },
          ]}
        />
      )}
      {kycStatus === 'passed' && (
        <>
          {!!legalName && <FactRow label={t('legalName.label')} value={legalName} />}
          {!!dob && <FactRow label={t('dob.label')} value={showDate(dob)} />}
          {!!country && <FactRow label={t('country.label')} value={showCountry(country)} />}
        </>
      )}
    </Screen>
  );
}
