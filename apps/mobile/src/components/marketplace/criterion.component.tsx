import type { Criterion } from '@florin/contract';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';

export const OUTCOME_STYLES = {
  met: { icon: Check, tone: 'positive' },
  missed: { icon: X, tone: 'negative' },
  unknown: { icon: CircleDashed, tone: 'muted' },
} as const;

export function CriterionLine({ outcome, text }: Pick<Criterion, 'outcome' | 'text'>) {
  const { icon, tone } = OUTCOME_STYLES[outcome];
  return (
    <View className="flex-1 flex-row gap-1.5">
      <Icon icon={icon} tone={tone} size={16} />
      <Text variant="caption" tone={outcome === 'missed' ? tone : 'muted'} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
