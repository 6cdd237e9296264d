import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field.component';

export type FormFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values, FieldPath<Values>>, 'control' | 'name' | 'rules'>;

/** A `TextField` held by react-hook-form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  error,
  ...text
}: FormFieldProps<Values>) {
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
