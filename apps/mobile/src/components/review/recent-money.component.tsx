import type { TransferCase } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureStrip } from '@/components/shared/figure-strip.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Section } from '@/components/shared/section.component';
import { showWhen } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';

export function RecentMoney({ totals, latest }: TransferCase['recentMoney']) {
  const { t } = useTranslation('customers');
  const { navigate } = useNavigation();
  if (totals.length === 0) return null;
  return (
    <Section title={t('flagged.recent')}>
      <View className="gap-3 rounded bg-chip p-3">
        {totals.map(({ asset, moneyIn, moneyOut }) => (
          <FigureStrip
            key={asset}
            figures={[
              { label: t('flagged.moneyIn'), value: showMoney(moneyIn, asset) },
              { label: t('flagged.moneyOut'), value: showMoney(moneyOut, asset) },
            ]}
          />
        ))}
      </View>
      {latest.map(({ id, asset, amount, counterparty, createdAt }) => (
        <ListRow
          key={id}
          title={counterparty ?? t('transaction.title')}
          subtitle={showWhen(createdAt)}
          trailing={<MoneyText signed amount={amount} asset={asset} />}
          onPress={() => navigate('ReviewTransaction', { id })}
        />
      ))}
    </Section>
  );
}
