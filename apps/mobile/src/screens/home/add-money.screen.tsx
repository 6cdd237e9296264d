import { bankAccountsApi } from '@florin/contract';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { AccountDetails } from '@/components/bank/account-details.component';
import { Button } from '@/components/shared/button.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { useService } from '@/hooks/useService';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/state/session.state';

const ACCOUNT_CURRENCIES = ['GBP', 'EUR'] as const;

export function AddMoneyScreen({ navigation, route }: ScreenProps<'AddMoney'>) {
  const { t } = useTranslation(['home', 'bank']);
  const { handle } = useUser();
  const { isSandbox } = useService();
  const accounts = useApi(bankAccountsApi.list);
  const addPlayMoney = () => navigation.navigate('PlayMoney', route.params);

  return (
    <Screen
      title={t('addMoney')}
      subtitle={t('add.subtitle')}
      footer={isSandbox && <Button label={t('add.play')} onPress={addPlayMoney} />}
    >
      <CopyRow label={t('add.handle')} value={`@${handle}`} />
      <QueryState quiet query={accounts}>
        {({ items }) =>
          ACCOUNT_CURRENCIES.map(currency => {
            const account = items.find(open => open.currency === currency);
            return (
              <Section key={currency} title={t('add.fromBank', { currency })}>
                {account ? (
                  <AccountDetails account={account} />
                ) : (
                  <ListRow
                    icon={Landmark}
                    title={t('bank:open', { currency })}
                    subtitle={t('add.noAccountHint')}
                    onPress={() => navigation.navigate('BankAccount', { currency })}
                  />
                )}
              </Section>
            );
          })
        }
      </QueryState>
    </Screen>
  );
}
