import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { ChipChoice } from './chip.component';
import { Text } from './text.component';

type Props<T> = ComponentProps<typeof ChipChoice<T>> & { className?: string };

/** A `ChipChoice` in a form, under its label. */
export function ChipField<T>({ className = '', ...choice }: Props<T>) {
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="label">{choice.label}</Text>
      <ChipChoice {...choice} />
    </View>
  );
}
