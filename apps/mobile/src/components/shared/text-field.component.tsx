import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/theme/themed.component';
import { useRevealedError } from './revealing-scroll.component';
import { Text } from './text.component';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a search box, whose placeholder says enough to the eye. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  className = '',
  ...input
}: TextFieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-negative' : focused ? 'border-ink' : 'border-chip';
  const ref = useRevealedError(error);
  return (
    <View ref={ref} className={`gap-2 ${className}`}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View className={`flex-row items-center gap-2 rounded border bg-chip px-3 ${border}`}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 font-medium text-[16px] text-ink web:text-ellipsis web:outline-none ${input.multiline ? 'min-h-24' : 'min-h-[50px]'}`}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="small" tone="negative">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
