import { View } from 'react-native';
import { Text } from '@/components/shared/text.component';
import { showNumber } from '@/locales/numbers';

export function Tallies({ tallies }: { tallies: { label: string; count: number }[] }) {
  return (
    <View className="flex-row gap-3 border-b border-rule py-4">
      {tallies.map(({ label, count }) => (
        <View key={label} accessible className="flex-1 gap-1">
          <Text variant="label">{label}</Text>
          <Text tabular variant="heading">
            {showNumber(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}
