import { lendingApi } from '@florin/contract';
import { FIAT_ASSETS, type FiatAsset } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { PreviewState, findFieldRefusal } from '@/components/lending/preview-state.component';
import { AmountField } from '@/components/shared/amount-field.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { MoneyAction } from '@/components/shared/money-action.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import { useTypedPreview } from '@/hooks/lending/useTypedPreview';
import { useAmount } from '@/hooks/useAmount';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

export function RepayScreen({ route }: ScreenProps<'Repay'>) {
  const { t } = useTranslation('lending');
  const params = { id: route.params.id };
  const loan = useApi(lendingApi.get, { params });
  const owed = loan.data?.owed;
  const [everything, setEverything] = useState(true);
  const [from, setFrom] = useState<FiatAsset>('GBP');
  const amount = useAmount('GBP');

  const body = { from, amount: everything ? undefined : amount.decimal };
  const input = everything || body.amount ? { params, body } : undefined;
  const preview = useTypedPreview(lendingApi.previewRepayment, input);
  const shown = preview.data;
  const repay = useMoneyCall(lendingApi.repay, { onRefused: () => void preview.refetch() });

  return (
    <Screen
      title={t('repay.title')}
      subtitle={owed ? t('repay.subtitle', { amount: showMoney(owed, 'GBP') }) : undefined}
      footer={
        <MoneyAction
          call={repay}
          terms={[from, everything, amount.text]}
          label={
            shown ? t('repay.submit', { amount: showMoney(shown.repaid, 'GBP') }) : t('loan.repay')
          }
          disabled={!shown}
          onPress={() => repay.send({ params, body: { ...body, atMost: shown?.total } })}
        />
      }
    >
      <QueryState query={loan}>
        {() => (
          <View className="gap-4">
            <ChipChoice
              label={t('repay.howMuch')}
              options={[
                { value: true, label: t('repay.all') },
                { value: false, label: t('repay.part') },
              ]}
              value={everything}
              onChange={setEverything}
            />
            {!everything && (
              <AmountField
                autoFocus
                label={t('repay.amount')}
                amount={amount}
                error={findFieldRefusal(preview, 'amount')}
              />
            )}
            <WalletPicker
              label={t('repay.wallet')}
              assets={FIAT_ASSETS}
              value={from}
              onChange={setFrom}
            />
            {input && (
              <PreviewState preview={preview} fields={everything ? [] : ['amount']}>
                {({ fee, total, owedAfter }) => (
                  <View>
                    {from !== 'GBP' && (
                      <FactRow label={t('repay.fee')} value={showMoney(fee, from)} />
                    )}
                    <FactRow label={t('repay.total')} value={showMoney(total, from)} />
                    <FactRow label={t('repay.owedAfter')} value={showMoney(owedAfter, 'GBP')} />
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
