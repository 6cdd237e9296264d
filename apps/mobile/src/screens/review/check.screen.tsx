import { reviewApi, type CheckCase } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import {
  AccountAge,
  CaseLogButton,
  DecisionNotice,
  ScreeningAlert,
} from '@/components/review/case-parts.component';
import { ChangedDetails } from '@/components/review/changed-details.component';
import { DecisionBar } from '@/components/review/decision-bar.component';
import { IdentityPhotos, type CasePhoto } from '@/components/review/identity-photos.component';
import { CaseBadges } from '@/components/review/case-badges.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { showCountry } from '@/locales/countries';
import { showDate, showDateTime } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

const isWaiting = ({ status }: CheckCase) => status === 'pending' || status === 'review';

export function CheckScreen({ route }: ScreenProps<'ReviewCheck'>) {
  const { t } = useTranslation(['review', 'identity']);
  const { id } = route.params;
  const query = useApi(reviewApi.check, { params: { id } });
  const { data } = query;
  return (
    <Screen
      title={data?.legalName ?? t('check.title')}
      subtitle={
        data && data.purpose !== 'identity' ? t(`identity:review.${data.purpose}`) : undefined
      }
      actions={data && <CaseLogButton caseId={id} />}
      footer={
        data &&
        isWaiting(data) && (
          <DecisionBar
            kind="kyc"
            id={id}
            name={data.legalName}
            version={data.version}
            purpose={data.purpose}
            cautions={<ScreeningAlert kind="kyc" match={data.screeningMatch} />}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {check => (
          <View className="gap-4">
            {isWaiting(check) ? (
              <CaseBadges dueAt={check.dueAt} overdue={check.overdue} />
            ) : check.purpose === 'pin_reset' && !check.decision ? (
              <Callout title={t('identity:review.stopped')} />
            ) : (
              <DecisionNotice decision={check.decision} />
            )}
            {check.purpose === 'pin_reset' ? (
              <Callout
                tone="warning"
                message={t(
                  check.previous?.hasPhotos
                    ? 'identity:review.compare'
                    : 'identity:review.noSelfieOnFile',
                )}
              />
            ) : (
              <ScreeningAlert kind="kyc" match={check.screeningMatch} />
            )}
            {check.purpose === 'details' && check.previous && (
              <ChangedDetails before={check.previous} after={check} />
            )}
            {check.hasPhotos && <Photos key={id} check={check} />}
            <Details check={check} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

function Photos({ check }: { check: CheckCase }) {
  const { t } = useTranslation(['review', 'identity']);
  const { id, purpose, previous } = check;
  const photos: CasePhoto[] = [];
  if (purpose !== 'pin_reset') photos.push({ id, kind: 'document', name: t('check.document') });
  photos.push({ id, kind: 'selfie', name: t('check.selfie') });
  if (previous?.hasPhotos)
    photos.push({ id: previous.id, kind: 'selfie', name: t('identity:review.selfieOnFile') });
  return <IdentityPhotos photos={photos} needed={isWaiting(check)} />;
}

function Details({ check }: { check: CheckCase }) {
  const { t } = useTranslation('review');
  return (
    <View>
      <FactRow
        label={t('facts.dob')}
        value={showDate(check.dob)}
        note={t('facts.age', { age: check.age })}
      />
      {check.purpose !== 'details' && (
        <>
          <FactRow label={t('facts.country')} value={showCountry(check.country)} />
          <FactRow label={t('facts.address')} value={check.address} />
        </>
      )}
      <FactRow label={t('facts.handle')} value={t('handle', { handle: check.handle })} />
      <FactRow label={t('facts.email')} value={check.email} />
      <AccountAge of={check} />
      {check.earlierFailures > 0 && (
        <FactRow
          tone="warning"
          label={t('facts.earlierFailures')}
          value={t('facts.times', { count: check.earlierFailures })}
        />
      )}
      <FactRow label={t('facts.submitted')} value={showDateTime(check.submittedAt)} />
    </View>
  );
}
