import type { Wallet } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LatestActivity } from './latest-activity.component';

/** One wallet's latest transactions, with their heading, inside Wallet Detail's scroll view. */
export function WalletActivity({ wallet: { asset } }: { wallet: Wallet }) {
  const { t } = useTranslation('activity');
  const { navigate } = useNavigation();
  return (
    <LatestActivity
      title={t('transactions')}
      empty={t('empty.wallet')}
      query={{ limit: 10, wallet: asset }}
      onSeeAll={() => navigate('WalletLog', { asset })}
    />
  );
}
