import { blocksApi, type Person } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { Callout } from '@/components/shared/callout.component';
import { QuickAction } from '@/components/shared/quick-action.component';
import { useMoneyBlock } from '@/hooks/useMoneyBlock';
import { useOnline } from '@/hooks/useOnline';
import { ask } from '@/state/question.state';

export function PersonActions({ person: { handle, blocked } }: { person: Person }) {
  const { t } = useTranslation('requests');
  const { navigate } = useNavigation();
  const offline = !useOnline();
  const cannotPay = useMoneyBlock() !== null;
  const block = useApiMutation(blocksApi.block);
  const unblock = useApiMutation(blocksApi.unblock);

  async function confirmBlock() {
    const agreed = await ask({
      title: t('person.blockTitle', { handle }),
      body: t('person.blockBody'),
      confirmLabel: t('person.block'),
      destructive: true,
    });
    if (agreed) block.mutate({ body: { handle } });
  }

  return (
    <View className="gap-4 pt-4">
      <View className="flex-row">
        <QuickAction
          primary
          label={t('person.pay')}
          icon={ArrowUp}
          disabled={cannotPay}
          onPress={() => navigate('PayAgain', { to: { handle } })}
        />
        <QuickAction
          label={t('person.request')}
          icon={ArrowDown}
          disabled={offline}
          onPress={() => navigate('NewRequest', { handle })}
        />
        <QuickAction
          label={t(blocked ? 'person.unblock' : 'person.block')}
          icon={Ban}
          disabled={offline || block.isPending || unblock.isPending}
          onPress={() => (blocked ? unblock.mutate({ params: { handle } }) : void confirmBlock())}
        />
      </View>
      {blocked && <Callout icon={Ban} message={t('person.blocked', { handle })} />}
    </View>
  );
}
