import { reviewApi, type TransferCase } from '@florin/contract';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { CaseLogButton, Decided } from '@/components/review/case-parts.component';
import { DecisionBar } from '@/components/review/decision-bar.component';
import { FlagReasons } from '@/components/review/flag-reasons.component';
import { Marks } from '@/components/review/marks.component';
import { PaymentFacts, SenderFacts } from '@/components/review/transfer-facts.component';
import { Callout } from '@/components/shared/callout.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { RailItem } from '@/components/shared/timeline.component';
import { showWhen } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

/** The sender may answer, or ask to cancel, while the case is open. */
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
  const title = data && (
    <>
      {t('transfer.to', { amount: showMoney(data.amount, data.currency) })}
      {'\n'}
      <Text variant="title" tone="link">
        {data.payeeName}
      </Text>
    </>
  );

  return (
    <Screen
      title={title ?? t('transfer.title')}
      subtitle={data && t('transfer.from', { name: data.legalName })}
      actions={data && <CaseLogButton caseId={id} />}
      footer={
        data?.status === 'flagged' && <DecisionBar kind="transfer" id={id} name={data.payeeName} />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {transfer => (
          <>
            {transfer.status === 'flagged' ? (
              <Waiting {...transfer} />
            ) : (
              <Decided decision={transfer.decision} />
            )}
            {transfer.messages.length > 0 && <Conversation {...transfer} />}
            <FlagReasons transfer={transfer} />
            <SenderFacts transfer={transfer} />
            <PaymentFacts transfer={transfer} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Waiting({ dueAt, overdue, lastWord, cancelRequested }: TransferCase) {
  const { t } = useTranslation('review');
  return (
    <View className="gap-4">
      <Marks dueAt={dueAt} overdue={overdue} lastWord={lastWord} />
      {cancelRequested && (
        <Callout title={t('transfer.cancel')} message={t('transfer.cancelDetail')} />
      )}
    </View>
  );
}

function Conversation({ messages, legalName }: TransferCase) {
  const { t } = useTranslation('review');
  return (
    <Section title={t('transfer.conversation')}>
      {messages.map(({ from, text, at }, index) => (
        <RailItem
          key={index}
          state={from === 'customer' ? 'done' : 'plain'}
          first={index === 0}
          last={index === messages.length - 1}
        >
          <View className="py-3">
            <Text selectable>{text}</Text>
            <Text variant="small" tone="muted">
              {`${from === 'customer' ? legalName : t('transfer.reviewer')} · ${showWhen(at)}`}
            </Text>
          </View>
        </RailItem>
      ))}
    </Section>
  );
}
