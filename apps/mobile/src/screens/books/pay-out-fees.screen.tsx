import { correctionsApi, reconciliationApi } from '@florin/contract';
import { FIAT_ASSETS, type FiatAsset } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import {
  BankAccountFields,
  useBankAccount,
} from '@/components/books/bank-account-fields.component';
import { ProposalForm } from '@/components/books/proposal-form.component';
import { AmountField } from '@/components/shared/amount-field.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { useAmount } from '@/hooks/useAmount';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

export function PayOutFeesScreen({ navigation }: ScreenProps<'PayOutFees'>) {
  const { t } = useTranslation('books');
  const [currency, setCurrency] = useState<FiatAsset>('GBP');
  const amount = useAmount(currency);
  const account = useBankAccount();
  const figures = useApi(reconciliationApi.read, {});
  const earned = figures.data?.items.find(item => item.currency === currency)?.feesEarned;
  const propose = useApiMutation(correctionsApi.proposeFeePayout, {
    onError: 'inline',
    onSuccess: ({ id }) => navigation.replace('ReviewCorrection', { id }),
  });
  const { decimal } = amount;
  const { to } = account;

  return (
    <ProposalForm
      title={t('correction.kind.pay_out_fees')}
      subtitle={t('fees.subtitle')}
      mutation={propose}
      onPropose={
        decimal && to
          ? note => propose.mutate({ body: { currency, amount: decimal, to, note } })
          : undefined
      }
    >
      <ChipChoice
        wrap
        label={t('fees.currency')}
        options={FIAT_ASSETS.map(value => ({ value, label: value }))}
        value={currency}
        onChange={setCurrency}
      />
      <AmountField
        label={t('correction.amount')}
        hint={earned && t('fees.earned', { amount: showMoney(earned, currency) })}
        amount={amount}
      />
      <BankAccountFields account={account} />
    </ProposalForm>
  );
}
