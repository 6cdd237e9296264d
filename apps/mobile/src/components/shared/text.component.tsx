import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeProps } from 'react-native';

const VARIANTS = {
  amount: 'font-bold text-[40px] leading-[48px] tracking-[-1px]',
  title: 'font-bold text-[32px] leading-[38px] tracking-[-0.8px]',
  heading: 'font-bold text-[20px] leading-[26px] tracking-[-0.3px]',
  strong: 'font-bold text-[16px] leading-[22px]',
  body: 'font-medium text-[16px] leading-[22px]',
  smallStrong: 'font-bold text-[14px] leading-[20px]',
  small: 'font-medium text-[14px] leading-[20px]',
  captionStrong: 'font-bold text-[12px] leading-[16px]',
  caption: 'font-medium text-[12px] leading-[16px]',
  label: 'font-bold text-[12px] leading-[16px] uppercase tracking-[0.5px]',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  positive: 'text-positive',
  negative: 'text-negative',
  warning: 'text-warning',
  ground: 'text-ground',
};

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Gives every digit the same width, so that figures line up. */
  tabular?: boolean;
}

/** Large text grows less with the system's setting, as the system's own headings do. */
const MOST_GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = {
  amount: 1.3,
  title: 1.3,
  heading: 1.5,
};

export const findMostGrowth = (variant: keyof typeof VARIANTS) => MOST_GROWTH[variant] ?? 2;

const TABULAR = { fontVariant: ['tabular-nums' as const] };

/** All text. `className` is for layout: size and colour come from `variant` and `tone`. */
export const Text = memo(function Text({
  variant = 'body',
  tone,
  tabular,
  className = '',
  style,
  maxFontSizeMultiplier = findMostGrowth(variant),
  ...text
}: TextProps) {
  // A browser has no such setting, so the tests that imitate it read the limit from the page.
  const limit = { maxFontSizeMultiplier, dataSet: { growth: maxFontSizeMultiplier } };
  return (
    <NativeText
      {...limit}
      className={`${VARIANTS[variant]} ${TONES[tone ?? (variant === 'label' ? 'muted' : 'ink')]} ${className}`}
      style={[tabular && TABULAR, style]}
      {...text}
    />
  );
});
