import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FittedText } from './fitted-text.component';
import { Text, type Tone } from './text.component';

interface Props {
  label: string;
  /** Text, or an element such as a `Badge`. */
  value: ReactNode;
  note?: string;
  tone?: Tone;
}

/** The value drops to a line of its own rather than break in the middle of a figure. */
export function FactRow({ label, value, note, tone }: Props) {
  return (
    <View className="min-h-12 justify-center border-b border-rule py-3">
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        <View className="shrink grow items-end">
          {typeof value !== 'string' ? (
            value
          ) : (
            <FittedText
              selectable
              tabular
              variant="smallStrong"
              tone={tone}
              className="max-w-full text-right"
            >
              {value}
            </FittedText>
          )}
        </View>
      </View>
      {!!note && (
        <Text variant="caption" tone="muted" className="text-right">
          {note}
        </Text>
      )}
    </View>
  );
}
