import { bankAccountsApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { BankPayIn } from '@/components/bank/bank-pay-in.component';
import { Button } from '@/components/shared/button.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { useService } from '@/hooks/useService';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/state/session.state';

export function AddMoneyScreen({ navigation, route }: ScreenProps<'AddMoney'>) {
  const { t } = useTranslation('home');
  const { handle } = useUser();
  const { isSandbox } = useService();
  const accounts = useApi(bankAccountsApi.list);
  const payIn = useApi(bankAccountsApi.payInDetails);
  const addPlayMoney = () => navigation.navigate('PlayMoney', route.params);

  return (
    <Screen
      title={t('addMoney')}
      subtitle={t('add.subtitle')}
      footer={isSandbox && <Button label={t('add.play')} onPress={addPlayMoney} />}
    >
      <CopyRow label={t('add.handle')} value={`@${handle}`} />
      <QueryState quiet query={payIn}>
        {details => (
          <QueryState quiet query={accounts}>
            {({ items }) => <BankPayIn details={details} ownAccounts={items} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
