import { View } from 'react-native';
import { Text } from './text.component';

const GROUNDS = {
  muted: 'bg-chip',
  link: 'bg-link-tint',
  positive: 'bg-positive-tint',
  negative: 'bg-negative-tint',
  warning: 'bg-warning-tint',
};

export type BadgeTone = keyof typeof GROUNDS;

export function Badge({ label, tone = 'muted' }: { label: string; tone?: BadgeTone }) {
  return (
    <View className="flex-row">
      <View className={`shrink rounded px-2 py-1 ${GROUNDS[tone]}`}>
        <Text variant="captionStrong" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}
