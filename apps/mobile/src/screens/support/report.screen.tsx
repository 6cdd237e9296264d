import { reportsApi, type ReportCase } from '@florin/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { CaseLogButton } from '@/components/review/case-parts.component';
import { ReportBadges } from '@/components/review/case-badges.component';
import { QueueRow } from '@/components/review/queue-row.component';
import { Avatar } from '@/components/shared/avatar.component';
import { Callout } from '@/components/shared/callout.component';
import { Conversation } from '@/components/shared/conversation.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { TransactionRow } from '@/components/support/case-row.component';
import { ReportActions } from '@/components/support/report-actions.component';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

/** Poll, because the customer may write while the case is open. */
const REFRESH_MS = 10_000;

export function ReportScreen({ route }: ScreenProps<'ReviewReport'>) {
  const { t } = useTranslation(['desk', 'help']);
  const { id } = route.params;
  const refetchInterval = useIsFocused() && REFRESH_MS;
  const query = useApi(reportsApi.get, { params: { id } }, { refetchInterval });
  const { data } = query;
  const name = data && (data.legalName ?? `@${data.handle}`);
  return (
    <Screen
      title={t(data ? `help:kinds.${data.kind}` : 'report.title')}
      subtitle={name && t('report.from', { name })}
      actions={data && <CaseLogButton caseId={id} />}
      footer={data?.status === 'open' && <ReportActions key={id} report={data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {report => (
          <>
            <View className="gap-4 pb-2">
              <ReportBadges {...report} />
              <WaitingReimbursement {...report} />
            </View>
            {report.transaction && <ReportedTransaction of={report.transaction} />}
            <Section title={t('help:conversation')}>
              <Conversation messages={report.messages} customerName={name} />
            </Section>
            <People {...report} />
            {report.samePayee.length > 0 && (
              <Section title={t('report.samePayee')}>
                {report.samePayee.map(other => (
                  <QueueRow key={other.id} item={other} />
                ))}
              </Section>
            )}
            <CopyRow label={t('help:caseId')} value={id} />
            {report.transaction && (
              <CopyRow label={t('report.receiptId')} value={report.transaction.id} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function ReportedTransaction({ of }: { of: NonNullable<ReportCase['transaction']> }) {
  const { navigate } = useNavigation();
  return <TransactionRow of={of} onPress={() => navigate('ReviewTransaction', { id: of.id })} />;
}

function WaitingReimbursement({ reimbursements }: ReportCase) {
  const { t } = useTranslation('desk');
  const { navigate } = useNavigation();
  const waiting = reimbursements.find(({ status }) => status === 'proposed');
  return (
    waiting && (
      <Callout
        tone="warning"
        title={t('report.proposed', { amount: showMoney(waiting.amount, waiting.currency) })}
        message={t('report.proposedBy', { handle: waiting.proposedBy })}
        action={{
          label: t('report.seeProposal'),
          onPress: () => navigate('ReviewCorrection', { id: waiting.id }),
        }}
      />
    )
  );
}

function People({ userId, handle, legalName, otherParty, transaction }: ReportCase) {
  const { t } = useTranslation('desk');
  const { navigate } = useNavigation();
  const otherRole = transaction?.type === 'p2p_in' ? 'payer' : 'payee';
  const people = [
    { id: userId, handle, legalName, role: 'reporter' } as const,
    ...(otherParty ? [{ ...otherParty, role: otherRole } as const] : []),
  ];
  return (
    <Section title={t('report.people')}>
      {people.map(person => (
        <ListRow
          key={person.id}
          leading={<Avatar name={person.legalName ?? person.handle} />}
          title={person.legalName ?? `@${person.handle}`}
          subtitle={t(`report.${person.role}`, { handle: person.handle })}
          onPress={() => navigate('ReviewCustomer', { id: person.id })}
        />
      ))}
    </Section>
  );
}
