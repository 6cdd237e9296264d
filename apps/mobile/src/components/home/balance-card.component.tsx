import type { Wallets } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@/components/shared/logo.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { PearlCard } from '@/components/shared/pearl-card.component';
import { Text } from '@/components/shared/text.component';
import { useUser } from '@/state/session.state';

export function BalanceCard({ wallets }: { wallets: Wallets | undefined }) {
  const { t } = useTranslation('home');
  const { handle, legalName } = useUser();
  return (
    <PearlCard
      strip={
        <>
          {!!legalName && (
            <Text variant="smallStrong" numberOfLines={1} className="shrink">
              {legalName}
            </Text>
          )}
          <Text variant="small">@{handle}</Text>
        </>
      }
    >
      <Logo size={32} />
      <View>
        <Text role="heading" variant="label">
          {t('total')}
        </Text>
        {wallets ? (
          <MoneyText variant="amount" amount={wallets.total} asset={wallets.homeCurrency} />
        ) : (
          <View className="my-2 h-8 w-40 rounded bg-ink opacity-5" />
        )}
      </View>
    </PearlCard>
  );
}
