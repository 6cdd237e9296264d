import { lendingApi, type LoanApplication } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { LoanAdvice, LoanBadge } from '@/components/lending/loan-status.component';
import { LoanTerms } from '@/components/lending/loan-terms.component';
import { Button } from '@/components/shared/button.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { useMoneyBlock } from '@/hooks/useMoneyBlock';
import { showDate, showTerm } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

const REFRESH_MS: Partial<Record<LoanApplication['status'], number>> = {
  submitted: 2000,
  active: 15_000,
};

function LoanFacts({ loan }: { loan: LoanApplication }) {
  const { t } = useTranslation('lending');
  const { currency, owed, collateralAsset: asset, collateralAmount, liquidationPrice } = loan;
  const isBorrowed = loan.product === 'crypto_backed';
  const fact = (label: string, value: string | null) =>
    value !== null && <FactRow label={label} value={value} />;
  return (
    <>
      <View className="gap-1 pb-4">
        <Text variant="label">{t(isBorrowed ? 'loan.owed' : 'apply.amount')}</Text>
        <MoneyText
          variant="amount"
          amount={isBorrowed ? (owed ?? '0.00') : loan.amount}
          asset={currency}
        />
      </View>
      <LoanAdvice loan={loan} />
      <FactRow label={t('facts.status')} value={<LoanBadge loan={loan} />} />
      {fact(t('facts.borrowed'), isBorrowed ? showMoney(loan.amount, currency) : null)}
      {fact(t('facts.collateral'), asset && collateralAmount && showMoney(collateralAmount, asset))}
      {asset && liquidationPrice && (
        <LoanTerms
          asset={asset}
          ltv={loan.ltv}
          price={loan.price}
          liquidationPrice={liquidationPrice}
        />
      )}
      {fact(
        t(asset ? 'facts.interestCharged' : 'facts.interestEarned'),
        loan.interest && showMoney(loan.interest, currency),
      )}
      <FactRow
        label={t('facts.term')}
        value={showTerm(loan.termMonths)}
        note={
          loan.dueOn && loan.status === 'active'
            ? t('facts.until', { date: showDate(loan.dueOn) })
            : undefined
        }
      />
      {fact(t('facts.purpose'), loan.purpose)}
      {fact(t('facts.reference'), loan.partnerRef)}
      {fact(t('facts.applied'), showDate(loan.createdAt))}
    </>
  );
}

export function LoanScreen({ route, navigation }: ScreenProps<'Loan'>) {
  const { t } = useTranslation('lending');
  const { id } = route.params;
  const blocked = useMoneyBlock() !== null;
  const query = useApi(
    lendingApi.get,
    { params: { id } },
    { refetchInterval: ({ state }) => state.data && REFRESH_MS[state.data.status] },
  );
  const { product = 'loan', owed, transactionId } = query.data ?? {};
  return (
    <Screen
      title={query.data && t(`products.${product}`)}
      onRefresh={query.refetch}
      footer={
        transactionId && (
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              inRow
              label={t('loan.receipt')}
              onPress={() => navigation.navigate('Receipt', { transactionId })}
            />
            {!!owed && (
              <Button
                inRow
                label={t('loan.repay')}
                disabled={blocked}
                onPress={() => navigation.navigate('Repay', { id })}
              />
            )}
          </View>
        )
      }
    >
      <QueryState query={query}>{loan => <LoanFacts loan={loan} />}</QueryState>
    </Screen>
  );
}
