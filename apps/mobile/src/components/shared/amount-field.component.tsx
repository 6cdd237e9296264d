import type { TypedAmount } from '@/hooks/useAmount';
import { TextField, type TextFieldProps } from './text-field.component';
import { Text } from './text.component';

/** An amount within a form. Its state comes from `useAmount`. */
export function AmountField({
  amount,
  error,
  ...field
}: TextFieldProps & { amount: Omit<TypedAmount, 'set'> }) {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      value={amount.text}
      onChangeText={amount.setText}
      error={amount.error ?? error}
      trailing={
        <Text variant="smallStrong" tone="muted">
          {amount.asset}
        </Text>
      }
      {...field}
    />
  );
}
