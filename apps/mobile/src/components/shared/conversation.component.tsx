import type { ReviewMessage } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showWhen } from '@/locales/dates';
import { Text } from './text.component';

interface Props {
  messages: ReviewMessage[];
  /** Given on the desk, where the reviewers' messages are the reader's own. */
  customerName?: string;
}

/** What a customer and the reviewers have written about a flagged payment or a case. */
export function Conversation({ messages, customerName }: Props) {
  const { t } = useTranslation('help');
  const reader = customerName ? 'reviewer' : 'customer';
  return (
    <View className="gap-3">
      {messages.map(({ from, text, at }, index) => (
        <View
          key={index}
          className={`max-w-[88%] gap-1 rounded p-3 ${from === reader ? 'self-end bg-link-tint' : 'self-start bg-chip'}`}
        >
          <Text variant="captionStrong">
            {t('said', {
              who: (from === 'customer' && customerName) || t(`from.${from}`),
              when: showWhen(at),
            })}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
    </View>
  );
}
