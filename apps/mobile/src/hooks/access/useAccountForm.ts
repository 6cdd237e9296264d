import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { toRefusal } from '@/api/refusal';

/** A form whose refusal shows beside the field that the API names, or else above the button. */
export function useAccountForm<Values extends FieldValues>(
  blank: Values,
  send: (values: Values) => Promise<unknown>,
) {
  const { control, handleSubmit, setError, setFocus, formState } = useForm<Values>({
    defaultValues: blank as DefaultValues<Values>,
  });

  const submit = handleSubmit(async values => {
    try {
      await send(values);
    } catch (error) {
      const { code, problem, message } = toRefusal(error);
      if (code === 'cancelled') return;
      const field = problem?.field;
      setError(field && field in blank ? (field as Path<Values>) : 'root', { message });
    }
  });

  return {
    control,
    setFocus,
    busy: formState.isSubmitting,
    refusal: formState.errors.root?.message,
    submit: () => {
      if (!formState.isSubmitting) void submit();
    },
  };
}
