import type { Wallet, Wallets } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AssetIcon } from '@/components/shared/asset-icon.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { Text } from '@/components/shared/text.component';
import { DayChange } from './day-change.component';

const KINDS = ['fiat', 'crypto'] as const;

const WalletRow = memo(function WalletRow({
  wallet,
  homeCurrency,
}: { wallet: Wallet } & Pick<Wallets, 'homeCurrency'>) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { asset, balance, homeValue, change24h } = wallet;
  return (
    <Pressable
      role="button"
      testID="wallet"
      onPress={() => navigation.navigate('Wallet', { asset })}
      className="flex-row items-center gap-3 border-b border-rule py-3 active:opacity-60"
    >
      <AssetIcon asset={asset} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong">{t(`common:assets.${asset}`)}</Text>
          <MoneyText amount={balance} asset={asset} className="shrink" />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <View className="flex-row gap-2">
            <Text variant="small" tone="muted">
              {asset}
            </Text>
            {change24h !== null && asset !== homeCurrency && <DayChange change={change24h} />}
          </View>
          {homeValue === null ? (
            <Text variant="small" tone="muted">
              {t('noPrice')}
            </Text>
          ) : (
            asset !== homeCurrency && (
              <MoneyText variant="small" tone="muted" amount={homeValue} asset={homeCurrency} />
            )
          )}
        </View>
      </View>
    </Pressable>
  );
});

export function WalletList({ wallets, withCrypto }: { wallets: Wallets; withCrypto: boolean }) {
  const { t } = useTranslation('home');
  const [shown, setShown] = useState<Wallet['kind']>('fiat');
  const listed = useDeferredValue(shown);
  return (
    <View>
      {withCrypto && (
        <View role="tablist" className="flex-row gap-5">
          {KINDS.map(kind => (
            <Pressable
              key={kind}
              role="tab"
              aria-selected={kind === shown}
              onPress={() => setShown(kind)}
              className="min-h-11 min-w-11 items-start justify-center active:opacity-60"
            >
              <View
                className={`border-b-2 pb-1 ${kind === shown ? 'border-accent' : 'border-transparent'}`}
              >
                <Text variant="heading" tone={kind === shown ? 'ink' : 'muted'}>
                  {t(kind)}
                </Text>
              </View>
            </Pressable>
          ))}
        </View>
      )}
      {wallets.items
        .filter(wallet => wallet.kind === listed)
        .map(wallet => (
          <WalletRow key={wallet.id} wallet={wallet} homeCurrency={wallets.homeCurrency} />
        ))}
    </View>
  );
}
