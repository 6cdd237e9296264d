import { bankAccountsApi } from '@florin/contract';
import { useQueryClient } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { AccountDetails } from '@/components/bank/account-details.component';
import { DirectDebits } from '@/components/bank/direct-debits.component';
import { StandingOrders } from '@/components/bank/standing-orders.component';
import { Button } from '@/components/shared/button.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { useOnline } from '@/hooks/useOnline';
import { useService } from '@/hooks/useService';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';

const CURRENCIES = ['GBP', 'EUR'] as const;

export function BankAccountScreen({ navigation, route }: ScreenProps<'BankAccount'>) {
  const { t } = useTranslation('bank');
  const client = useQueryClient();
  const online = useOnline();
  const { has } = useService();
  const accounts = useApi(bankAccountsApi.list);
  const accountIn = (wanted: string) => accounts.data?.items.find(at => at.currency === wanted);
  const named = accounts.data?.items.find(({ id }) => id === route.params?.accountId);
  const currency =
    CURRENCIES.find(code => code === route.params?.currency) ??
    named?.currency ??
    CURRENCIES.find(accountIn) ??
    'GBP';
  const account = accountIn(currency);
  const open = useApiMutation(bankAccountsApi.open, {
    onSuccess: opened => notify({ message: t('opened', opened), tone: 'success' }),
  });

  return (
    <Screen
      title={t('title')}
      onRefresh={() => client.refetchQueries({ type: 'active' })}
      footer={
        accounts.data &&
        !account && (
          <Button
            label={t('open', { currency })}
            busy={open.isPending}
            disabled={!online}
            onPress={() => open.mutate({ body: { currency } })}
          />
        )
      }
    >
      <QueryState query={accounts}>
        {() => (
          <>
            <ChipChoice
              label={t('currency')}
              options={CURRENCIES.map(value => ({ value, label: value }))}
              value={currency}
              onChange={chosen => navigation.setParams({ currency: chosen })}
            />
            {account ? (
              <>
                <AccountDetails account={account} />
                <ListRow
                  icon={FileText}
                  title={t('statement')}
                  onPress={() => navigation.navigate('Statement', { currency })}
                />
                <StandingOrders currency={currency} />
                {has('directDebits') && <DirectDebits bankAccountId={account.id} />}
              </>
            ) : (
              <EmptyState
                icon={Landmark}
                title={t('unopened.title', { currency })}
                message={t(`unopened.${currency}`)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
