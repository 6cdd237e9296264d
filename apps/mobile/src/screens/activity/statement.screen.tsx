import { activityApi, type StatementQuery } from '@florin/contract';
import { isAsset } from '@florin/money';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callForBytes, callForText } from '@/api/call';
import { RangeFields } from '@/components/activity/range-fields.component';
import { NothingHere } from '@/components/frame/gate.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { ChipField } from '@/components/shared/chip-field.component';
import { Awaiting } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Select } from '@/components/shared/select.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import { listTaxYears, monthsBetween } from '@/hooks/activity/calendar';
import { useTypedRange } from '@/hooks/activity/useTypedRange';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { useWallets } from '@/hooks/useWallets';
import { showMonth } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';
import { sharePrinted } from '@/platform/files';
import { useUser } from '@/state/session.state';

const PERIODS = ['month', 'taxYear', 'dates'] as const;

function saveStatement(query: StatementQuery) {
  const { currency, month, taxYear, from, to } = query;
  const period =
    month ?? (taxYear ? `tax-year-${taxYear}-${Number(taxYear) + 1}` : `${from}-to-${to}`);
  return sharePrinted({
    name: `florin-statement-${currency}-${period}.pdf`,
    html: () => callForText(activityApi.statement, { query }, { accept: 'text/html' }),
    pdf: () => callForBytes(activityApi.statement, { query }),
  });
}

export function StatementScreen({ navigation, route }: ScreenProps<'Statement'>) {
  const { t } = useTranslation('activity', { keyPrefix: 'statement' });
  const { currency } = route.params;
  const online = useOnline();
  const { createdAt } = useUser();
  const wallets = useWallets();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const [chosen, setChosen] = useState<Pick<StatementQuery, 'month' | 'taxYear'>>({});
  const range = useTypedRange({}, true);
  const saving = useTask(saveStatement);

  if (!isAsset(currency)) return <NothingHere />;
  const heading = { title: t('title', { currency }), subtitle: t('subtitle') };
  if (!wallets.data)
    return (
      <Screen {...heading}>
        <Awaiting query={wallets} />
      </Screen>
    );

  // Take the current day from the server, because the phone's clock may be wrong.
  const { items, asOf } = wallets.data;
  const choices = {
    month: monthsBetween(createdAt, asOf).map((value, index) => ({
      value,
      label: showMonth(value),
      subtitle: index === 0 ? t('soFar') : undefined,
    })),
    taxYear: listTaxYears(createdAt, asOf).map((start, index) => ({
      value: String(start),
      label: t('taxYearName', { start, end: start + 1 }),
      subtitle: t(index === 0 ? 'taxYearSoFar' : 'taxYearDays', { start, end: start + 1 }),
    })),
  };
  const readChoice = (kind: keyof typeof choices) => chosen[kind] ?? choices[kind][0]?.value;
  const save = () =>
    period === 'dates'
      ? range.submit(days => saving.mutate({ currency, ...days }))
      : saving.mutate({ currency, [period]: readChoice(period) });

  return (
    <Screen
      {...heading}
      footer={
        <>
          {!online && <Callout tone="warning" icon={WifiOff} message={t('offline')} />}
          <Button label={t('save')} busy={saving.isPending} disabled={!online} onPress={save} />
        </>
      }
    >
      <View className="gap-4">
        <WalletPicker
          label={t('wallet')}
          assets={items.map(({ asset }) => asset)}
          value={currency}
          onChange={asset => navigation.setParams({ currency: asset })}
        />
        <ChipField
          label={t('period')}
          options={PERIODS.map(value => ({ value, label: t(value) }))}
          value={period}
          onChange={setPeriod}
        />
        {period === 'dates' ? (
          <RangeFields range={range} onSubmit={save} />
        ) : (
          <Select
            label={t(period)}
            options={choices[period]}
            value={readChoice(period)}
            onChange={value => setChosen({ ...chosen, [period]: value })}
          />
        )}
      </View>
    </Screen>
  );
}
