import { reviewApi, type TransferCase } from '@florin/contract';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import {
  CaseLogButton,
  DecisionNotice,
  ScreeningAlert,
} from '@/components/review/case-parts.component';
import { DecisionBar } from '@/components/review/decision-bar.component';
import { FlagReasons } from '@/components/review/flag-reasons.component';
import { CaseBadges } from '@/components/review/case-badges.component';
import { PartyAlerts } from '@/components/review/party-alerts.component';
import { RecentMoney } from '@/components/review/recent-money.component';
import { PaymentFacts, SenderFacts } from '@/components/review/transfer-facts.component';
import { Callout } from '@/components/shared/callout.component';
import { Conversation } from '@/components/shared/conversation.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

/** Poll, because the sender may answer or ask to cancel while the case is open. */
const REFRESH_MS = 10_000;

export function TransferScreen({ route }: ScreenProps<'ReviewTransfer'>) {
  const { t } = useTranslation('review');
  const { id } = route.params;
  const query = useApi(
    reviewApi.transfer,
    { params: { id } },
    { refetchInterval: useIsFocused() && REFRESH_MS },
  );
  const { data } = query;
  const title = data && `${t('transfer.to', { amount: showMoney(data.amount, data.currency) })}\n`;

  return (
    <Screen
      title={title ?? t('transfer.title')}
      accent={data?.payeeName}
      subtitle={data && t('transfer.from', { name: data.legalName })}
      actions={data && <CaseLogButton caseId={id} />}
      footer={
        data?.status === 'flagged' && (
          <DecisionBar
            kind="transfer"
            id={id}
            name={data.payeeName}
            version={data.version}
            payee={{
              fraudByDefault: !data.to.handle && !data.cancelRequested,
              isKnownFraud: !!data.fraudCaseId,
            }}
            cautions={
              <>
                <Cautions {...data} />
                <LastMessage {...data} />
              </>
            }
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {transfer => (
          <>
            <View className="gap-4">
              {transfer.status === 'flagged' ? (
                <CaseBadges
                  dueAt={transfer.dueAt}
                  overdue={transfer.overdue}
                  lastWord={transfer.lastWord}
                />
              ) : (
                <DecisionNotice decision={transfer.decision} />
              )}
              <Cautions {...transfer} />
            </View>
            {transfer.messages.length > 0 && (
              <Section title={t('transfer.conversation')}>
                <Conversation messages={transfer.messages} customerName={transfer.legalName} />
              </Section>
            )}
            <FlagReasons transfer={transfer} />
            <SenderFacts transfer={transfer} />
            <PaymentFacts transfer={transfer} />
            <RecentMoney {...transfer.recentMoney} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Cautions(transfer: TransferCase) {
  const { status, screeningMatch, cancelRequested } = transfer;
  const { t } = useTranslation('review');
  return (
    <>
      <ScreeningAlert kind="transfer" match={screeningMatch} />
      {status === 'flagged' && <PartyAlerts {...transfer} />}
      {status === 'flagged' && cancelRequested && (
        <Callout tone="warning" title={t('transfer.cancel')} message={t('transfer.cancelDetail')} />
      )}
    </>
  );
}

function LastMessage({ messages }: TransferCase) {
  const { t } = useTranslation('review');
  const last = messages.at(-1);
  return last && <Callout title={t(`transfer.lastMessage.${last.from}`)} message={last.text} />;
}
