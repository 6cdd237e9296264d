import { isFiat, type Asset } from '@florin/money';
import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/shared/callout.component';
import { UnconfirmedCallout } from '@/components/shared/money-action.component';
import { QuickAction } from '@/components/shared/quick-action.component';
import { useMoneyBlock } from '@/hooks/useMoneyBlock';
import { useService } from '@/hooks/useService';
import { useUser } from '@/state/session.state';

/** The money actions for one wallet or for all, and the reason if they are disabled. */
export function MoneyActions({ asset }: { asset?: Asset }) {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  const { has } = useService();
  const { kycStatus } = useUser();
  const block = useMoneyBlock();
  const blocked = block !== null;

  return (
    <View className="gap-5 py-5">
      <View className="flex-row">
        <QuickAction
          primary
          label={t('send')}
          icon={ArrowUp}
          disabled={blocked}
          onPress={() => navigate('Send', asset && { asset })}
        />
        <QuickAction
          label={t('receive')}
          icon={ArrowDown}
          disabled={kycStatus !== 'passed'}
          onPress={() => navigate('Receive', asset && { asset })}
        />
        {has('exchange') && (
          <QuickAction
            label={t('exchange')}
            icon={ArrowLeftRight}
            disabled={blocked}
            onPress={() => navigate('Exchange', asset && { from: asset })}
          />
        )}
        {asset && !isFiat(asset) ? (
          <QuickAction
            label={t('buy')}
            icon={CreditCard}
            disabled={blocked}
            onPress={() => navigate('BuyWithCard', { asset })}
          />
        ) : (
          <QuickAction
            label={t('addMoney')}
            icon={Plus}
            disabled={blocked}
            onPress={() => navigate('AddMoney', asset && { asset })}
          />
        )}
      </View>
      {block === 'unconfirmed' && <UnconfirmedCallout />}
      {kycStatus !== 'passed' && (
        <Callout
          tone={kycStatus === 'failed' ? 'warning' : 'info'}
          icon={ShieldCheck}
          title={t(`prompts.${kycStatus}.title`)}
          message={t(`prompts.${kycStatus}.message`)}
          action={{ label: t(`prompts.${kycStatus}.action`), onPress: () => navigate('Identity') }}
        />
      )}
    </View>
  );
}
