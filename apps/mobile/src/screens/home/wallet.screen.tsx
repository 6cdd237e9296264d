import { isAsset, isFiat } from '@florin/money';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WalletActivity } from '@/components/activity/wallet-activity.component';
import { NothingHere } from '@/components/frame/gate.component';
import { DayChange } from '@/components/home/day-change.component';
import { MoneyActions } from '@/components/home/money-actions.component';
import { TokenReserve } from '@/components/lending/token-reserve.component';
import { AssetIcon } from '@/components/shared/asset-icon.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Awaiting, Staleness } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { PriceChart } from '@/components/trade/price-chart.component';
import { useWallets } from '@/hooks/useWallets';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/state/session.state';

export function WalletScreen({ navigation, route }: ScreenProps<'Wallet'>) {
  const { t } = useTranslation(['home', 'common']);
  const { asset } = route.params;
  const wallets = useWallets();
  const isVerified = useUser().kycStatus === 'passed';

  if (!wallets.data)
    return (
      <Screen>
        <Awaiting query={wallets} />
      </Screen>
    );
  const { items, homeCurrency } = wallets.data;
  const wallet = items.find(item => item.asset === asset);
  if (!wallet || !isAsset(asset)) return <NothingHere />;
  const { balance, homeValue, change24h } = wallet;

  return (
    <Screen onRefresh={wallets.refetch}>
      <Staleness query={wallets} />
      <View className="flex-row items-center gap-3 pb-3">
        <AssetIcon asset={asset} />
        <Text role="heading" variant="heading" className="flex-1">
          {t(`common:assets.${asset}`)}
        </Text>
      </View>
      <MoneyText variant="amount" amount={balance} asset={asset} />
      {asset !== homeCurrency && homeValue !== null && (
        <View className="flex-row flex-wrap gap-x-2">
          <MoneyText variant="smallStrong" amount={homeValue} asset={homeCurrency} />
          {change24h !== null && (
            <>
              <DayChange change={change24h} />
              <Text aria-hidden variant="small" tone="muted">
                {t('change.period')}
              </Text>
            </>
          )}
        </View>
      )}
      <MoneyActions asset={asset} />
      {!isFiat(asset) && <PriceChart asset={asset} />}
      {asset === 'FLN' && <TokenReserve />}
      {isVerified && (
        <>
          <WalletActivity wallet={wallet} />
          <ListRow
            icon={FileText}
            title={t('statement')}
            onPress={() => navigation.navigate('Statement', { currency: asset })}
          />
        </>
      )}
    </Screen>
  );
}
