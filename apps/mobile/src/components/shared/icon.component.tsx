import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { useColors } from '@/theme/themed.component';

/** The default export of `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  size?: number;
  tone?: ColorName;
}

export const Icon = memo(function Icon({ icon: Drawing, size = 20, tone = 'ink' }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[tone]} strokeWidth={2} />
    </View>
  );
});
