import {
  MAX_PURPOSE_LENGTH,
  PARTNER_PRODUCTS,
  fundsPool,
  lendingApi,
  type PartnerProduct,
} from '@florin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoansLink } from '@/components/lending/loans-link.component';
import { TermChoice, defaultTerm } from '@/components/lending/term-choice.component';
import { AmountField } from '@/components/shared/amount-field.component';
import { MoneyAction } from '@/components/shared/money-action.component';
import { RiskWarning } from '@/components/shared/risk-warning.component';
import { Screen } from '@/components/shared/screen.component';
import { Select } from '@/components/shared/select.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import { useAmount } from '@/hooks/useAmount';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { useWallet } from '@/hooks/useWallets';
import { showMoney } from '@/locales/numbers';
import { finishOn } from '@/navigation/navigator';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/state/session.state';

export function ApplyScreen({ navigation }: ScreenProps<'Apply'>) {
  const { t } = useTranslation('lending');
  const { homeCurrency } = useUser();
  const pounds = useWallet('GBP');
  const [product, setProduct] = useState<PartnerProduct>('loan');
  const [termMonths, setTermMonths] = useState<number>(defaultTerm(product));
  const [purpose, setPurpose] = useState('');
  const lends = fundsPool(product);
  const currency = lends ? 'GBP' : homeCurrency;
  const amount = useAmount(currency);
  const income = useAmount(currency);
  const yearlyIncome = income.decimalOrZero;
  const apply = useMoneyCall(lendingApi.apply, { onDone: ({ id }) => finishOn('Loan', { id }) });

  function submit() {
    if (!amount.decimal) return;
    const figures = { amount: amount.decimal, income: yearlyIncome, currency };
    void apply.send(
      { body: { product, termMonths, purpose, ...figures } },
      t('apply.confirm', {
        product: t(`products.${product}`),
        amount: showMoney(amount.decimal, currency),
      }),
    );
  }

  return (
    <Screen
      title={t('apply.title')}
      footer={
        <MoneyAction
          call={apply}
          label={t('apply.submit')}
          disabled={!amount.decimal || !yearlyIncome || !purpose.trim()}
          onPress={submit}
        />
      }
    >
      {lends && <RiskWarning kind="peer-to-peer" />}
      <LoansLink kind="partner" onPress={() => navigation.navigate('Applications')} />
      <View className="gap-4">
        <View className="gap-2">
          <Select
            label={t('apply.product')}
            options={PARTNER_PRODUCTS.map(value => ({ value, label: t(`products.${value}`) }))}
            value={product}
            onChange={next => {
              setProduct(next);
              setTermMonths(defaultTerm(next));
              apply.reset();
            }}
          />
          <Text variant="small" tone="muted">
            {t(lends ? 'apply.aboutPool' : 'apply.aboutBorrowing')}
          </Text>
        </View>
        <AmountField
          label={t('apply.amount')}
          amount={amount}
          hint={
            lends && pounds
              ? t('apply.balance', { amount: showMoney(pounds.balance, 'GBP') })
              : undefined
          }
        />
        <TermChoice product={product} months={termMonths} onChange={setTermMonths} />
        <AmountField label={t('apply.income')} amount={income} />
        <TextField
          label={t('apply.purpose')}
          value={purpose}
          maxLength={MAX_PURPOSE_LENGTH}
          onChangeText={setPurpose}
        />
      </View>
    </Screen>
  );
}
