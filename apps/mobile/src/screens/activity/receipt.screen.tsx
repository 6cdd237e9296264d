import { kindOf, receiptsApi, type Receipt } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { ActivityRows } from '@/components/activity/activity-row.component';
import { ReceiptActions } from '@/components/activity/receipt-actions.component';
import { ReceiptFacts } from '@/components/activity/receipt-facts.component';
import { STATUS_TONES, isUnderWay, isVoid } from '@/components/activity/transaction-look';
import { NothingHere } from '@/components/frame/gate.component';
import { PaymentProgress } from '@/components/send/payment-progress.component';
import { Badge } from '@/components/shared/badge.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Awaiting, Staleness } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { Timeline, type Step } from '@/components/shared/timeline.component';
import { showDateTime } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation(['activity', 'common']);
  const query = useApi(receiptsApi.get, { params: { id: route.params.transactionId } });
  const receipt = query.data;
  if (query.error?.code === 'not_found') return <NothingHere />;

  const done = (
    <Button
      label={t('common:done')}
      onPress={() => navigation.navigate('Tabs', undefined, { pop: true })}
    />
  );
  if (!receipt)
    return (
      <Screen footer={done}>
        <Awaiting query={query} />
      </Screen>
    );

  const { type, transferId, failureReason, related } = receipt;
  return (
    <Screen footer={done} onRefresh={query.refetch}>
      <Staleness query={query} />
      <Headline receipt={receipt} />
      {type === 'p2p_out' && transferId && <PaymentProgress transferId={transferId} />}
      {!!failureReason && <Callout tone="error" className="mb-4" message={failureReason} />}
      <ReceiptActions receipt={receipt} />
      <ReceiptFacts receipt={receipt} />
      <Section title={t('receipt.timeline')}>
        <ReceiptTimeline receipt={receipt} />
      </Section>
      {related.length > 0 && (
        <Section title={t('receipt.related')}>
          <ActivityRows transactions={related} />
        </Section>
      )}
    </Screen>
  );
}

/** The status stays beside the amount, so that no screenshot has one without the other. */
function Headline({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('activity');
  const { amount, asset, status, outcome, from, to } = receipt;
  const kind = kindOf(receipt);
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

function ReceiptTimeline({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('activity');
  const latest = isVoid(receipt) ? 'failed' : isUnderWay(receipt) ? 'waiting' : 'positive';
  const steps = receipt.timeline.map(({ step, at }, index, all): Step => ({
    title: t(`states.${step}`),
    detail: showDateTime(at),
    state: index === all.length - 1 ? latest : 'done',
  }));
  if (isUnderWay(receipt)) steps.push({ title: t('receipt.arrival'), state: 'upcoming' });
  return <Timeline steps={steps} />;
}
