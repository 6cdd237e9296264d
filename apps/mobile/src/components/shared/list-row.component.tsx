import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { PixelRatio, Pressable, View } from 'react-native';
import { guardPress } from '@/state/double-tap.state';
import { FittedText, estimateRoom } from './fitted-text.component';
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
/** The widths of what stands beside the text, with the gap. */
const [AVATAR, ICON] = [52, 34];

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
  const beside = (leading ? AVATAR : icon ? ICON : 0) + (isChoice || !trailing ? ICON : 0);
  // A browser measures this itself, as `min-content`.
  const longestWord = Math.max(
    estimateRoom(title, 'strong'),
    estimateRoom(subtitle ?? '', 'small'),
  );
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} size={22} tone={shade} />)}
      {/* A wide amount drops to a line of its own, rather than squeeze the text or break a word. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <View
          className={`shrink grow web:!basis-[min-content] ${subtitle ? 'min-w-[50%]' : 'min-w-[30%]'}`}
          style={{ flexBasis: longestWord * PixelRatio.getFontScale() }}
        >
          <FittedText variant="strong" tone={shade} beside={beside}>
            {title}
          </FittedText>
          {!!subtitle && (
            <FittedText variant="small" tone="muted" beside={beside}>
              {subtitle}
            </FittedText>
          )}
        </View>
        {!!trailing && (
          <View className="max-w-full items-end">
            {typeof trailing === 'string' ? (
              <Text variant="small" tone="muted" className="text-right">
                {trailing}
              </Text>
            ) : (
              trailing
            )}
          </View>
        )}
      </View>
      {isChoice && (
        <Icon
          icon={selected ? CircleCheck : Circle}
          size={22}
          tone={selected ? 'link' : 'outline'}
        />
      )}
      {onPress && !trailing && !isChoice && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={guardPress(onPress)}
      className={`${ROW} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
