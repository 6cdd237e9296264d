import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field.component';

export type FormFieldProps<Values extends FieldValues, Output = Values> = TextFieldProps &
  Pick<UseControllerProps<Values, FieldPath<Values>, Output>, 'control' | 'name' | 'rules'>;

/** A `TextField` held by react-hook-form. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  error,
  ...text
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      {...text}
    />
  );
}
