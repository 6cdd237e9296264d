import { UNDO_SECONDS, transfersApi, type Transfer } from '@florin/contract';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Conversation } from '@/components/shared/conversation.component';
import { Text } from '@/components/shared/text.component';
import { useLivePayment } from '@/hooks/send/useLivePayment';
import { useCountdown } from '@/hooks/useCountdown';
import type { MessageDraft } from '@/hooks/useMessage';
import { showMoney } from '@/locales/numbers';
import { notify } from '@/state/notice.state';
import { InReview } from './in-review.component';

/** A pending or flagged payment's state and actions. Any other shows only its conversation. */
export function PaymentProgress({
  transferId,
  answer,
}: {
  transferId: string;
  answer: MessageDraft;
}) {
  const { data: payment, isFetchedAfterMount } = useLivePayment(transferId);
  if (payment?.status === 'flagged' && payment.review) {
    return <InReview payment={payment} review={payment.review} answer={answer} />;
  }
  if (payment?.review?.messages.length && payment.status !== 'pending') {
    return (
      <View className="mb-4">
        <Conversation messages={payment.review.messages} />
      </View>
    );
  }
  // Wait for a fresh read, because a cached undo countdown would be out of date.
  return payment?.status === 'pending' && isFetchedAfterMount && <Pending payment={payment} />;
}

function Pending({ payment }: { payment: Transfer }) {
  const { t } = useTranslation('send');
  const secondsLeft = useCountdown(payment.undoSecondsLeft);
  const undo = useApiMutation(transfersApi.undo, {
    onSuccess: ({ total, currency }) =>
      notify({
        message: t('progress.undone', { total: showMoney(total, currency) }),
        tone: 'success',
      }),
  });

  if (undo.isSuccess) return null;
  if (undo.isUnconfirmed) {
    return (
      <Callout
        className="mb-4"
        icon={Undo2}
        title={t('progress.undoUnconfirmed')}
        message={t('progress.undoUnconfirmedHint')}
      />
    );
  }
  if (secondsLeft === 0 && !undo.isPending) {
    return (
      <Callout
        className="mb-4"
        icon={Clock}
        title={t('progress.withBank')}
        message={t('progress.withBankHint')}
      />
    );
  }
  return (
    <View className="mb-4 gap-3 rounded border border-rule p-4">
      <View>
        <Text role="timer" tabular variant="strong">
          {t('progress.leaving', { count: secondsLeft })}
        </Text>
        <Text variant="small" tone="muted">
          {t('progress.undoHint')}
        </Text>
      </View>
      <View className="h-1 overflow-hidden rounded bg-chip">
        <View
          className="h-1 bg-accent"
          style={{ width: `${(secondsLeft / UNDO_SECONDS) * 100}%` }}
        />
      </View>
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('progress.undo')}
        busy={undo.isPending}
        onPress={() => undo.mutate({ params: { id: payment.id } })}
      />
    </View>
  );
}
