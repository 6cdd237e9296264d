import { bankAccountsApi } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { AccountDetails } from '@/components/bank/account-details.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Section } from '@/components/shared/section.component';

/** The user's own bank accounts, or a prompt to open one. */
export function BankDetails() {
  const { t } = useTranslation(['send', 'common']);
  const { navigate } = useNavigation();
  const accounts = useApi(bankAccountsApi.list, {});
  return (
    <QueryState query={accounts}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={Landmark}
            title={t('receive.noAccountTitle')}
            message={t('receive.noAccount')}
            action={{ label: t('receive.openAccount'), onPress: () => navigate('BankAccount') }}
          />
        ) : (
          items.map(account => (
            <Section key={account.id} title={t(`common:assets.${account.currency}`)}>
              <AccountDetails account={account} />
            </Section>
          ))
        )
      }
    </QueryState>
  );
}
