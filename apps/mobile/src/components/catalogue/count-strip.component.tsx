import { View } from 'react-native';
import { Text } from '@/components/shared/text.component';
import { showNumber } from '@/locales/numbers';

export function CountStrip({ counts }: { counts: { label: string; count: number }[] }) {
  return (
    <View className="flex-row flex-wrap gap-3 border-b border-rule py-4">
      {counts.map(({ label, count }) => (
        <View key={label} accessible className="grow gap-1">
          <Text variant="label">{label}</Text>
          <Text tabular variant="heading">
            {showNumber(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}
