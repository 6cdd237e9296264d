import { exchangeApi } from '@florin/contract';
import { isFiat } from '@florin/money';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { call } from '@/api/call';
import { AmountField } from '@/components/shared/amount-field.component';
import { Button, IconButton } from '@/components/shared/button.component';
import { MoneyAction } from '@/components/shared/money-action.component';
import { QueryState } from '@/components/shared/query-state.component';
import { RiskWarning } from '@/components/shared/risk-warning.component';
import { Screen } from '@/components/shared/screen.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import { QuoteReview } from '@/components/trade/quote-review.component';
import { useExchangeForm } from '@/hooks/trade/useExchangeForm';
import { useQuotedCall } from '@/hooks/trade/useQuotedCall';
import { showMoney } from '@/locales/numbers';
import { showFeeRate } from '@/locales/rates';
import type { ScreenProps } from '@/navigation/routes';

export function ExchangeScreen({ route }: ScreenProps<'Exchange'>) {
  const { t } = useTranslation(['trade', 'common']);
  const form = useExchangeForm(route.params?.from);
  const { assets, from, to, amount, most, isShort } = form;
  const { quote, quoting, payment, discard } = useQuotedCall(exchangeApi.exchange, () =>
    call(exchangeApi.quote, {
      body: { fromAsset: from, toAsset: to, fromAmount: amount.decimal ?? '' },
    }),
  );

  if (quote) {
    return (
      <QuoteReview
        lead={t('exchange.review', { amount: showMoney(quote.fromAmount, quote.fromAsset) })}
        feeKind="exchange"
        quote={quote}
        quoting={quoting}
        payment={payment}
        onConfirm={() => void payment.send({ body: { quoteId: quote.id } })}
        onBack={discard}
      />
    );
  }

  const limit = { amount: showMoney(most, from) };
  const shortfall = most > 0n ? t('exchange.short', limit) : t('exchange.empty');
  return (
    <Screen
      title={t('exchange.title')}
      footer={
        <MoneyAction
          call={quoting}
          terms={[from, to, amount.text]}
          label={t('quote.get')}
          disabled={!amount.decimal || isShort}
          onPress={() => quoting.mutate()}
        />
      }
    >
      {!isFiat(to) && <RiskWarning kind="crypto" />}
      <QueryState query={form.wallets}>
        {() => (
          <>
            <WalletPicker
              label={t('exchange.from')}
              assets={assets}
              value={from}
              onChange={form.setFrom}
            />
            <View className="z-10 -mb-5 items-center pt-1">
              <IconButton label={t('exchange.swap')} icon={ArrowUpDown} onPress={form.swap} />
            </View>
            <WalletPicker
              label={t('exchange.to')}
              assets={assets}
              value={to}
              onChange={form.setTo}
            />
            <AmountField
              className="pt-5"
              label={t('common:amount')}
              amount={amount}
              hint={t('exchange.hint', { percent: showFeeRate('exchange') })}
              error={isShort ? shortfall : undefined}
            />
            {most > 0n && (
              <Button
                compact
                variant="link"
                label={t('exchange.most', limit)}
                onPress={() => amount.set(most)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
