import { ActivityIndicator, Pressable } from 'react-native';
import { guardPress } from '@/state/double-tap.state';
import { useColors } from '@/theme/themed.component';
import { Icon, type Glyph } from './icon.component';
import { Text } from './text.component';

const LOOKS = {
  primary: { box: 'bg-ink', tone: 'ground' },
  secondary: { box: 'bg-chip', tone: 'ink' },
  danger: { box: 'bg-negative-tint', tone: 'negative' },
  link: { box: '', tone: 'link' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  /** 44 high and as wide as its label. */
  compact?: boolean;
  /** Shares a `flex-row` equally with other buttons. Its label then grows less, to stay whole. */
  inRow?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  inRow,
  disabled,
  busy,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const look = LOOKS[variant];
  const tone = disabled ? 'muted' : look.tone;
  const box = disabled && look.box ? 'bg-chip' : look.box;
  const size = compact
    ? `min-h-11 min-w-11 max-w-full self-start ${look.box && 'px-4'}`
    : `min-h-[52px] ${inRow ? 'flex-1 px-1' : 'px-4'}`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={guardPress(onPress)}
      className={`flex-row items-center justify-center gap-2 rounded py-2 active:opacity-70 ${size} ${box} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} size={18} tone={tone} />
      )}
      <Text
        variant={compact ? 'smallStrong' : 'strong'}
        tone={tone}
        maxFontSizeMultiplier={inRow ? 1.3 : undefined}
        className={compact ? 'shrink' : 'shrink text-center'}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  /** Draws it in the accent, as for a saved offer. */
  active?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  active,
  disabled,
  className = '',
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={guardPress(onPress)}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-chip ${className}`}
    >
      <Icon icon={icon} size={22} tone={disabled ? 'outline' : active ? 'link' : 'ink'} />
    </Pressable>
  );
}
