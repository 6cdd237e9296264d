import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/shared/text-field.component';
import type { TypedRange } from '@/hooks/activity/useTypedRange';

export function RangeFields({ range, onSubmit }: { range: TypedRange; onSubmit: () => void }) {
  const { t } = useTranslation('activity');
  return (
    <View className="flex-row gap-3">
      {(['from', 'to'] as const).map(end => (
        <TextField
          {...range.bind(end)}
          key={end}
          className="flex-1"
          label={t(end === 'from' ? 'dates.first' : 'dates.last')}
          placeholder={t('dates.format')}
          keyboardType="numbers-and-punctuation"
          onSubmitEditing={onSubmit}
        />
      ))}
    </View>
  );
}
