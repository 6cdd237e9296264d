import { Pressable, View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { guardPress } from '@/state/double-tap.state';
import { Icon, type Glyph } from './icon.component';
import { Text } from './text.component';

interface Props {
  label: string;
  icon: Glyph;
  onPress: () => void;
  /** The first of a row is black. */
  primary?: boolean;
  disabled?: boolean;
}

/** One of a row of round actions. Put them in a `flex-row`. */
export function QuickAction({ label, icon, onPress, primary, disabled }: Props) {
  const isBlack = primary && !disabled;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={guardPress(() => {
        haptics.tap();
        onPress();
      })}
      className={`flex-1 items-center gap-2 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${isBlack ? 'bg-ink' : 'bg-chip'}`}
      >
        <Icon icon={icon} tone={isBlack ? 'ground' : 'ink'} />
      </View>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3} className="-mx-1 text-center">
        {label}
      </Text>
    </Pressable>
  );
}
