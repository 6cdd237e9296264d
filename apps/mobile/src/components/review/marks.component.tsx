import type { QueuedTransfer } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/shared/badge.component';
import { Text } from '@/components/shared/text.component';
import { showWhen } from '@/locales/dates';

type Marked = Pick<QueuedTransfer, 'dueAt' | 'overdue'> &
  Partial<Pick<QueuedTransfer, 'rules' | 'lastWord' | 'cancelRequested'>> & { screened?: boolean };

/** What a reviewer should notice about a waiting case, and when it is due. */
export function Marks({ dueAt, overdue, rules, screened, lastWord, cancelRequested }: Marked) {
  const { t } = useTranslation('review');
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {overdue && <Badge tone="negative" label={t('marks.overdue')} />}
      {(screened || rules?.includes('sanctions')) && (
        <Badge tone="negative" label={t('marks.sanctions')} />
      )}
      {cancelRequested && <Badge tone="warning" label={t('marks.cancel')} />}
      {lastWord && (
        <Badge tone={lastWord === 'customer' ? 'link' : 'muted'} label={t(`marks.${lastWord}`)} />
      )}
      <Text variant="caption" tone={overdue ? 'negative' : 'muted'}>
        {t('due', { when: showWhen(dueAt) })}
      </Text>
    </View>
  );
}
