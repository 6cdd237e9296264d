import { classifyTransaction, receiptsApi, transfersApi, type Receipt } from '@florin/contract';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { ActivityRows } from '@/components/activity/activity-row.component';
import { PaymentTimeline } from '@/components/activity/payment-timeline.component';
import { ReceiptActions } from '@/components/activity/receipt-actions.component';
import { ReceiptFacts } from '@/components/activity/receipt-facts.component';
import { STATUS_TONES, isVoid } from '@/components/activity/transaction-display';
import { NothingHere } from '@/components/frame/gate.component';
import { PersonRow } from '@/components/requests/person-row.component';
import { PaymentProgress } from '@/components/send/payment-progress.component';
import { Badge } from '@/components/shared/badge.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Deferred } from '@/components/shared/deferred.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Awaiting, Staleness } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { useMessage } from '@/hooks/useMessage';
import type { ScreenProps } from '@/navigation/routes';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation(['activity', 'common', 'send', 'help']);
  const query = useApi(receiptsApi.get, { params: { id: route.params.transactionId } });
  const receipt = query.data;
  const answer = useMessage(
    transfersApi.answer,
    receipt?.status === 'flagged' ? receipt.transferId : undefined,
  );
  if (query.error?.code === 'not_found') return <NothingHere />;

  const isAnswering = receipt?.answerOwed || answer.isWritten;
  const footer = (
    <View className="flex-row gap-2">
      <Button
        className="flex-1"
        variant={isAnswering ? 'secondary' : 'primary'}
        label={t('common:done')}
        onPress={() => navigation.navigate('Tabs', undefined, { pop: true })}
      />
      {isAnswering && (
        <Button
          className="flex-[2]"
          label={t('send:progress.sendAnswer')}
          disabled={!answer.isWritten}
          busy={answer.isSending}
          onPress={answer.send}
        />
      )}
    </View>
  );
  if (!receipt)
    return (
      <Screen footer={footer}>
        <Awaiting query={query} />
      </Screen>
    );

  const { type, transferId, failureReason, refundReason, related } = receipt;
  const handle = receipt.repeat?.to.handle;
  return (
    <Screen footer={footer} onRefresh={query.refetch}>
      <Staleness query={query} />
      <Headline receipt={receipt} />
      {type === 'p2p_out' && transferId && (
        <PaymentProgress transferId={transferId} answer={answer} />
      )}
      {!!failureReason && <Callout tone="error" className="mb-4" message={failureReason} />}
      {!!refundReason && <Callout className="mb-4" message={refundReason} />}
      <ReceiptActions receipt={receipt} />
      <ReceiptFacts receipt={receipt} />
      <Deferred>
        {' '}
        <ListRow
          icon={LifeBuoy}
          title={t('help:somethingWrong')}
          onPress={() => navigation.navigate('NewCase', { transactionId: receipt.id })}
        />
        {!!handle && (
          <PersonRow name={receipt[type === 'p2p_in' ? 'from' : 'to'].name} handle={handle} />
        )}
        <Section title={t('receipt.timeline')}>
          <PaymentTimeline transaction={receipt} />
        </Section>
        {related.length > 0 && (
          <Section title={t('receipt.related')}>
            <ActivityRows transactions={related} />
          </Section>
        )}
      </Deferred>
    </Screen>
  );
}

/** The status stays beside the amount, so that no screenshot has one without the other. */
function Headline({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('activity');
  const { amount, asset, status, outcome, from, to } = receipt;
  const kind = classifyTransaction(receipt);
  const isProof = status === 'completed';
  const title =
    kind === 'p2p_out' || kind === 'card_spend'
      ? t('receipt.titleTo', { name: to.name })
      : kind === 'p2p_in'
        ? t('receipt.titleFrom', { name: from.name })
        : t(`kinds.${kind}`);
  return (
    <View className="items-center gap-2 pb-6 pt-2">
      <Text role="heading" variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      <MoneyText
        signed
        variant="amount"
        amount={amount}
        asset={asset}
        tone={isProof ? undefined : 'muted'}
        className={isVoid(receipt) ? 'line-through' : ''}
      />
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <Badge label={t(`states.${outcome}`)} tone={STATUS_TONES[status]} />
        {!isProof && (
          <Text variant="captionStrong" tone={STATUS_TONES[status]}>
            {t('receipt.notProof')}
          </Text>
        )}
      </View>
    </View>
  );
}
