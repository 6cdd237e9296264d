import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type Glyph } from './icon.component';
import { Text, type Tone } from './text.component';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
  icon?: Glyph;
  /** In place of the icon: an `Avatar` or an `AssetIcon`. */
  leading?: ReactNode;
  /** In place of the chevron: text, an amount, a badge. A control only if the row is not one. */
  trailing?: ReactNode;
  /** Makes the row one of a set of choices. */
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

const ROW = 'min-h-[60px] flex-row items-center gap-3 border-b border-rule py-3';

export function ListRow({
  title,
  subtitle,
  tone,
  icon,
  leading,
  trailing,
  selected,
  disabled,
  onPress,
}: ListRowProps) {
  const isChoice = selected !== undefined;
  const shade = disabled ? 'muted' : tone;
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} size={22} tone={shade} />)}
      <View className="flex-1">
        <Text variant="strong" tone={shade}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {!!trailing && (
        <View className="max-w-[55%] items-end">
          {typeof trailing === 'string' ? (
            <Text variant="small" tone="muted" className="text-right">
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </View>
      )}
      {selected && <Icon icon={Check} tone="link" />}
      {onPress && !trailing && !isChoice && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`${ROW} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
