import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/shared/amount-field.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { TextField } from '@/components/shared/text-field.component';
import type { Bill } from '@/hooks/requests/useBill';
import { useWallets } from '@/hooks/useWallets';

export function BillFields({ bill, amountLabel }: { bill: Bill; amountLabel: string }) {
  const { t } = useTranslation('requests');
  const { amount, reference } = bill;
  const assets = useWallets().data?.items.map(wallet => wallet.asset) ?? [amount.asset];
  return (
    <>
      <ChipChoice
        label={t('form.currency')}
        options={assets.map(value => ({ value, label: value }))}
        value={amount.asset}
        onChange={bill.setCurrency}
      />
      <AmountField label={amountLabel} amount={amount} />
      <TextField
        label={t('form.reference')}
        placeholder={t('form.optional')}
        autoComplete="off"
        value={reference.text}
        onChangeText={reference.setText}
        error={reference.error}
      />
    </>
  );
}
