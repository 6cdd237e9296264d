import { transfersApi, type ReviewMessage, type Transfer } from '@florin/contract';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Conversation } from '@/components/shared/conversation.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import type { MessageDraft } from '@/hooks/useMessage';
import { showDateTime } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import { ask } from '@/state/question.state';

interface Props {
  payment: Transfer;
  review: NonNullable<Transfer['review']>;
  answer: MessageDraft;
}

export function InReview({ payment: { id, total, currency }, review, answer }: Props) {
  const { t } = useTranslation('send');
  const [openedAt] = useState(Date.now);
  const cancel = useApiMutation(transfersApi.askToCancel);
  const isLate = Date.parse(review.newsBy) < openedAt;

  async function askToCancel() {
    if (await ask(t('progress.cancelQuestion', { returnObjects: true }))) {
      cancel.mutate({ params: { id } });
    }
  }

  return (
    <View className="mb-4 gap-3">
      <Callout
        tone="warning"
        icon={Clock}
        title={
          isLate ? t('progress.late') : t('progress.newsBy', { when: showDateTime(review.newsBy) })
        }
        message={t('progress.held', { total: showMoney(total, currency) })}
      />
      {review.messages.length > 0 && <Questions answer={answer} messages={review.messages} />}
      {review.cancelRequested ? (
        <Callout message={t('progress.cancelAsked')} />
      ) : (
        <Button
          variant="secondary"
          label={t('progress.cancel')}
          busy={cancel.isPending}
          onPress={askToCancel}
        />
      )}
    </View>
  );
}

function Questions({ messages, answer }: { messages: ReviewMessage[]; answer: MessageDraft }) {
  const { t } = useTranslation('send');
  const isAsked = messages.at(-1)?.from === 'reviewer';

  return (
    <>
      <Text role="heading" aria-level={2} variant="heading" className="pt-2">
        {t(isAsked ? 'progress.question' : 'progress.answered')}
      </Text>
      <Conversation messages={messages} />
      <TextField
        multiline
        label={t(isAsked ? 'progress.answer' : 'progress.addMore')}
        value={answer.text}
        onChangeText={answer.setText}
        readOnly={answer.isSending}
        error={answer.error}
      />
    </>
  );
}
