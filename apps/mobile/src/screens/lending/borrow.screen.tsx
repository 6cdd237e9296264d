import { lendingApi, type Wallet } from '@florin/contract';
import { CRYPTO_ASSETS, LOAN_TERMS, isFiat, type CryptoAsset } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoanTerms } from '@/components/lending/loan-terms.component';
import { LoansLink } from '@/components/lending/loans-link.component';
import { PreviewState, findFieldRefusal } from '@/components/lending/preview-state.component';
import { TermChoice, defaultTerm } from '@/components/lending/term-choice.component';
import { AmountField } from '@/components/shared/amount-field.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { MoneyAction } from '@/components/shared/money-action.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import { useTypedPreview } from '@/hooks/lending/useTypedPreview';
import { useAmount } from '@/hooks/useAmount';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { useWallets } from '@/hooks/useWallets';
import { showDate } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import { finishOn } from '@/navigation/navigator';
import type { ScreenProps } from '@/navigation/routes';

function largestHolding(wallets: Wallet[]) {
  let largest = { asset: 'ETH' as CryptoAsset, worth: 0 };
  for (const { asset, homeValue } of wallets) {
    const worth = Number(homeValue);
    if (!isFiat(asset) && worth > largest.worth) largest = { asset, worth };
  }
  return largest.asset;
}

export function BorrowScreen({ navigation }: ScreenProps<'Borrow'>) {
  const { t } = useTranslation('lending');
  const wallets = useWallets();
  const held = wallets.data?.items ?? [];
  const [chosen, choose] = useState<CryptoAsset>();
  const asset = chosen ?? largestHolding(held);
  const collateral = useAmount(asset);
  const amount = useAmount('GBP');
  const [termMonths, setTermMonths] = useState<number>(defaultTerm('crypto_backed'));

  const pledge = collateral.decimal && {
    product: 'crypto_backed' as const,
    collateralWalletId: held.find(wallet => wallet.asset === asset)?.id,
    collateralAmount: collateral.decimal,
    termMonths,
  };
  const preview = useTypedPreview(
    lendingApi.preview,
    pledge ? { body: { ...pledge, amount: amount.decimal } } : undefined,
  );
  const borrow = useMoneyCall(lendingApi.apply, { onDone: ({ id }) => finishOn('Loan', { id }) });
  const body = pledge && amount.decimal && { ...pledge, amount: amount.decimal };
  const label = amount.minor
    ? t('borrow.confirm', { amount: showMoney(amount.minor, 'GBP') })
    : t('borrow.submit');

  return (
    <Screen
      title={t('borrow.title')}
      subtitle={t('borrow.subtitle')}
      footer={
        <MoneyAction
          call={borrow}
          terms={body}
          label={label}
          disabled={!body || !preview.data}
          onPress={() => body && borrow.send({ body }, label)}
        />
      }
    >
      <LoansLink kind="crypto_backed" onPress={() => navigation.navigate('Loans')} />
      <QueryState query={wallets}>
        {() => (
          <View className="gap-4">
            <WalletPicker
              label={t('borrow.wallet')}
              assets={CRYPTO_ASSETS.filter(code => held.some(wallet => wallet.asset === code))}
              value={asset}
              onChange={choose}
            />
            <AmountField
              label={t('borrow.collateral')}
              amount={collateral}
              error={findFieldRefusal(preview, 'collateralAmount')}
              // Pin the default wallet, so that a price change cannot switch it while the user
              // types.
              onFocus={() => choose(asset)}
            />
            <AmountField
              label={t('borrow.amount')}
              amount={amount}
              error={findFieldRefusal(preview, 'amount')}
              hint={
                preview.data &&
                t('borrow.upTo', {
                  amount: showMoney(preview.data.largest, 'GBP'),
                  maximum: Number(LOAN_TERMS.maximum),
                })
              }
            />
            <TermChoice product="crypto_backed" months={termMonths} onChange={setTermMonths} />
            {!!body && (
              <PreviewState preview={preview} fields={['amount', 'collateralAmount']}>
                {terms => (
                  <View>
                    <LoanTerms asset={asset} {...terms} />
                    <FactRow
                      label={t('facts.owedAtTerm')}
                      value={showMoney(terms.owedAtTerm, 'GBP')}
                      note={t('facts.dueNote', { date: showDate(terms.dueOn) })}
                    />
                    <Callout
                      tone="warning"
                      className="mt-4"
                      message={t('borrow.risk', { asset })}
                    />
                  </View>
                )}
              </PreviewState>
            )}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
