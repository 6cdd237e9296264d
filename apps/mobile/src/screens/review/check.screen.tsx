import { reviewApi, type CheckCase } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import {
  AccountAge,
  CaseLogButton,
  Decided,
  Screening,
} from '@/components/review/case-parts.component';
import { DecisionBar } from '@/components/review/decision-bar.component';
import { IdentityPhotos } from '@/components/review/identity-photos.component';
import { Marks } from '@/components/review/marks.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { showCountry } from '@/locales/countries';
import { showDate, showDateTime } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

const isWaiting = ({ status }: CheckCase) => status === 'pending' || status === 'review';

export function CheckScreen({ route }: ScreenProps<'ReviewCheck'>) {
  const { t } = useTranslation('review');
  const { id } = route.params;
  const query = useApi(reviewApi.check, { params: { id } });
  const { data } = query;
  return (
    <Screen
      title={data?.legalName ?? t('check.title')}
      actions={data && <CaseLogButton caseId={id} />}
      footer={data && isWaiting(data) && <DecisionBar kind="kyc" id={id} name={data.legalName} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {check => (
          <View className="gap-4">
            {isWaiting(check) ? (
              <Marks dueAt={check.dueAt} overdue={check.overdue} />
            ) : (
              <Decided decision={check.decision} />
            )}
            <Screening kind="kyc" match={check.screeningMatch} />
            {check.hasPhotos && <IdentityPhotos key={id} id={id} needed={isWaiting(check)} />}
            <Details check={check} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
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
      <FactRow label={t('facts.country')} value={showCountry(check.country)} />
      <FactRow label={t('facts.address')} value={check.address} />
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
