import { holdingsApi, type Holding, type HoldingCategory } from '@florin/contract';
import { toMinor } from '@florin/money';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Refusal } from '@/api/refusal';
import { useApiMutation } from '@/api/useApiMutation';
import { readRefusedFields } from '@/hooks/catalogue/refused-fields';
import { formatForEditing, readAmountText } from '@/hooks/useAmount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { readTypedDate } from '@/locales/dates';
import { notify } from '@/state/notice.state';

const TEXT_FIELDS = ['name', 'amount', 'rate', 'endsOn', 'laterRate'] as const;

/** The form for a new holding of this category, or for an existing one. */
export function useHoldingForm(
  holding: Holding | undefined,
  category: HoldingCategory,
  onDone: () => void,
) {
  // The version that the form shows, which a refetch must not replace.
  const [version] = useState(holding?.version);
  const form = useForm({
    defaultValues: {
      category: holding?.category ?? category,
      name: holding?.name ?? '',
      amount: holding ? formatForEditing(toMinor(holding.amount, 'GBP'), 'GBP') : '',
      rate: holding?.rate ?? '',
      endsOn: holding?.endsOn?.split('-').reverse().join('/') ?? '',
      laterRate: holding?.laterRate ?? '',
      isa: holding?.isa ?? false,
    },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const outcome = {
    onSuccess() {
      markSaved();
      onDone();
    },
    onError(refusal: Refusal) {
      const [problem] = readRefusedFields(refusal, TEXT_FIELDS).problems;
      if (problem)
        form.setError(problem.field, { message: problem.message }, { shouldFocus: true });
      else notify({ message: refusal.message, tone: 'error' });
    },
  };
  const add = useApiMutation(holdingsApi.add, outcome);
  const edit = useApiMutation(holdingsApi.edit, outcome);
  const remove = useApiMutation(holdingsApi.remove, outcome);

  const save = form.handleSubmit(typed => {
    const body = {
      ...typed,
      amount: readAmountText(typed.amount, 'GBP').decimal ?? '',
      endsOn: readTypedDate(typed.endsOn),
      laterRate: typed.laterRate.trim() || undefined,
    };
    if (holding) edit.mutate({ params: { id: holding.id }, body: { ...body, version } });
    else add.mutate({ body });
  });

  return { form, save, remove, isSaving: add.isPending || edit.isPending };
}
