import { cardApi, type Card } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useNavigation } from '@react-navigation/native';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Toggle } from '@/components/shared/toggle.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import { useOnline } from '@/hooks/useOnline';
import { useService } from '@/hooks/useService';
import { useWallets } from '@/hooks/useWallets';

interface LinkProps {
  value: Asset;
  disabled?: boolean;
  onChange: (wallet: { id: string; asset: Asset }) => void;
}

export function LinkedWalletPicker({ onChange, ...picker }: LinkProps) {
  const { t } = useTranslation('trade');
  const wallets = useWallets().data?.items ?? [];
  return (
    <WalletPicker
      {...picker}
      label={t('card.wallet')}
      assets={wallets.map(({ asset }) => asset)}
      onChange={asset => {
        const wallet = wallets.find(own => own.asset === asset);
        if (wallet && asset !== picker.value) onChange(wallet);
      }}
    />
  );
}

export function CardControls({ card }: { card: Card }) {
  const { t } = useTranslation('trade');
  const { navigate } = useNavigation();
  const { isSandbox } = useService();
  const online = useOnline();
  const freeze = useApiMutation(cardApi.freeze);
  const unfreeze = useApiMutation(cardApi.unfreeze, {
    summary: t('card.unfreezeSummary'),
  });
  const relink = useApiMutation(cardApi.relink, { summary: t('card.relinkSummary') });
  const disabled = !online || [freeze, unfreeze, relink].some(change => change.isPending);

  if (card.status === 'requested') return <Callout message={t('card.waiting')} />;
  return (
    <View>
      <LinkedWalletPicker
        value={card.linkedAsset}
        disabled={disabled}
        onChange={({ id }) => relink.mutate({ body: { walletId: id } })}
      />
      <View className="h-2" />
      <Toggle
        icon={Snowflake}
        label={t('card.freeze')}
        subtitle={t('card.freezeHint')}
        value={card.status === 'frozen'}
        disabled={disabled}
        onChange={frozen => (frozen ? freeze : unfreeze).mutate({})}
      />
      {isSandbox && (
        <ListRow
          icon={Store}
          title={t('spend.title')}
          subtitle={t('spend.hint')}
          disabled={!online}
          onPress={() => navigate('SandboxPurchase')}
        />
      )}
    </View>
  );
}
