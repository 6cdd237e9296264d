import { checkReference, normaliseRecipient, railFor, readRecipient } from '@florin/banking';
import type { Frequency, NewStandingOrder } from '@florin/contract';
import { readTypedAmount, toDecimal, type FiatAsset } from '@florin/money';
import { useForm, type FieldErrors, type ResolverResult } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readTypedDate } from '@/locales/dates';
import { LOCALE } from '@/locales/numbers';

const BLANK = {
  to: '',
  name: '',
  amount: '',
  reference: '',
  frequency: 'monthly' as Frequency,
  start: '',
};
type Fields = typeof BLANK;

/** The fields of a new standing order. A valid form submits the request itself. */
export function useOrderForm(bankAccountId: string, currency: FiatAsset) {
  const { t } = useTranslation('bank');

  function resolver(fields: Fields): ResolverResult<Fields, NewStandingOrder> {
    const errors: FieldErrors<Fields> = {};
    const fault =
      (field: keyof Fields) =>
      ({ message }: { message: string }) =>
        void (errors[field] = { type: 'validate', message });
    const kept = <T>(value: T) => value;

    const found = readRecipient(fields.to).match(({ to }) => to, fault('to'));
    const to =
      found &&
      normaliseRecipient({ ...found, ...(fields.name && { name: fields.name }) }).match(
        kept,
        fault('name'),
      );
    const amount = readTypedAmount(fields.amount, { asset: currency, locale: LOCALE }).match(
      minor => toDecimal(minor, currency),
      fault('amount'),
    );
    const rail = found ? railFor(found, currency) : 'florin';
    const reference = checkReference(rail, fields.reference).match(kept, fault('reference'));
    const nextDate = readTypedDate(fields.start);
    if (fields.start.trim() && !nextDate) fault('start')({ message: t('order.startInvalid') });

    if (!to || !amount || Object.keys(errors).length > 0) return { values: {}, errors };
    const { frequency } = fields;
    return { values: { bankAccountId, to, amount, reference, frequency, nextDate }, errors: {} };
  }

  const form = useForm<Fields, unknown, NewStandingOrder>({ defaultValues: BLANK, resolver });
  const found = readRecipient(form.watch('to')).unwrapOr(undefined)?.to;
  return { form, found };
}
