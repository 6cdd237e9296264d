import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type Tone } from './text.component';

interface Props {
  label: string;
  /** Text, or an element such as a `Badge`. */
  value: ReactNode;
  note?: string;
  tone?: Tone;
}

export function FactRow({ label, value, note, tone }: Props) {
  return (
    <View className="min-h-12 flex-row items-center gap-4 border-b border-rule py-3">
      <Text variant="label" className="max-w-[50%]">
        {label}
      </Text>
      <View className="flex-1 items-end">
        {typeof value === 'object' ? (
          value
        ) : (
          <Text
            selectable
            tabular
            variant="smallStrong"
            tone={tone}
            className="max-w-full text-right"
          >
            {value}
          </Text>
        )}
        {!!note && (
          <Text variant="caption" tone="muted" className="text-right">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}
