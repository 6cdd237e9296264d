import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { Icon, type Glyph } from './icon.component';
import { Text } from './text.component';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: Glyph;
  disabled?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  disabled,
  role = 'button',
}: ChipProps) {
  const tone = disabled ? 'muted' : selected ? 'ground' : 'ink';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded px-3 ${selected && !disabled ? 'bg-ink' : 'bg-chip'}`}
      >
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text variant="smallStrong" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface RowProps {
  wrap?: boolean;
  /** Centres wrapped lines. */
  centred?: boolean;
  children: ReactNode;
}

/** Chips on one line that scrolls to the screen's edges, or wrapped over several. */
export function ChipRow({ wrap, centred, children }: RowProps) {
  if (wrap)
    return (
      <View className={`flex-row flex-wrap gap-x-2 ${centred ? 'justify-center' : ''}`}>
        {children}
      </View>
    );
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface ChoiceProps<T> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
  wrap?: boolean;
}

/** Chips of which one is chosen. */
export function ChipChoice<T>({ label, options, value, onChange, wrap }: ChoiceProps<T>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow wrap={wrap}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
