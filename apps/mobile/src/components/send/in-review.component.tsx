import { transfersApi, type ReviewMessage, type Transfer } from '@florin/contract';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import { showDateTime, showWhen } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import { ask } from '@/state/question.state';

interface Props {
  payment: Transfer;
  review: NonNullable<Transfer['review']>;
}

export function InReview({ payment: { id, total, currency }, review }: Props) {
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
      {review.messages.length > 0 && <Conversation id={id} messages={review.messages} />}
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

function Conversation({ id, messages }: { id: string; messages: ReviewMessage[] }) {
  const { t } = useTranslation('send');
  const [text, setText] = useState('');
  const answer = useApiMutation(transfersApi.answer, {
    onError: 'inline',
    onSuccess: () => setText(''),
  });
  const isAsked = messages.at(-1)?.from === 'reviewer';

  return (
    <>
      <Text role="heading" aria-level={2} variant="heading" className="pt-2">
        {t(isAsked ? 'progress.question' : 'progress.answered')}
      </Text>
      {messages.map((message, index) => (
        <View
          key={index}
          className={`max-w-[88%] gap-1 rounded p-3 ${message.from === 'customer' ? 'self-end bg-link-tint' : 'self-start bg-chip'}`}
        >
          <Text variant="captionStrong">
            {t('progress.said', {
              who: t(`progress.from.${message.from}`),
              when: showWhen(message.at),
            })}
          </Text>
          <Text selectable>{message.text}</Text>
        </View>
      ))}
      <TextField
        multiline
        label={t(isAsked ? 'progress.answer' : 'progress.addMore')}
        value={text}
        onChangeText={setText}
        error={answer.error?.message}
      />
      <Button
        label={t('progress.sendAnswer')}
        disabled={!text.trim()}
        busy={answer.isPending}
        onPress={() => answer.mutate({ params: { id }, body: { text } })}
      />
    </>
  );
}
