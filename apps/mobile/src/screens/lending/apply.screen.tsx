import {
  LONGEST_TERM_MONTHS,
  MAX_PURPOSE_LENGTH,
  PARTNER_PRODUCTS,
  fundsPool,
  lendingApi,
  type PartnerProduct,
} from '@florin/contract';
import { parseAmount, type FiatAsset } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MarketplaceLink, PoolReturn } from '@/components/lending/apply-notes.component';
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

const useFigures = (currency: FiatAsset, amount?: bigint) => ({
  amount: useAmount(currency, amount),
  income: useAmount(currency),
});

/** The figures that the screen was opened with. A link can carry anything, so each is checked. */
function readStart(params: ScreenProps<'Apply'>['route']['params']) {
  const product = PARTNER_PRODUCTS.find(each => each === params?.product) ?? 'loan';
  const months = Number(params?.termMonths);
  const isOffered =
    Number.isInteger(months) && months >= 1 && months <= LONGEST_TERM_MONTHS[product];
  const pence = parseAmount(String(params?.amount), 'GBP').unwrapOr(undefined);
  return { product, pence, termMonths: isOffered ? months : defaultTerm(product) };
}

export function ApplyScreen({ navigation, route }: ScreenProps<'Apply'>) {
  const { t } = useTranslation('lending');
  const { homeCurrency } = useUser();
  const pounds = useWallet('GBP');
  const start = readStart(route.params);
  const [product, setProduct] = useState<PartnerProduct>(start.product);
  const [termMonths, setTermMonths] = useState(start.termMonths);
  const [purpose, setPurpose] = useState('');
  const lends = fundsPool(product);
  const currency = lends || start.pence ? 'GBP' : homeCurrency;
  // Each currency has its own inputs, so that changing the product never turns euros into pounds.
  const inPounds = useFigures('GBP', start.pence);
  const inHomeCurrency = useFigures(homeCurrency);
  const { amount, income } = currency === 'GBP' ? inPounds : inHomeCurrency;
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
          terms={[product, termMonths, purpose, amount.text, income.text]}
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
          {lends && <PoolReturn />}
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
        <View>
          <TermChoice
            product={product}
            months={termMonths}
            extra={product === start.product ? start.termMonths : undefined}
            onChange={setTermMonths}
          />
          <MarketplaceLink product={product} amount={amount} termMonths={termMonths} />
        </View>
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
