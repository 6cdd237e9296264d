import { lendingApi, type LoanApplication, type LoanKind } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { LoanBadge } from '@/components/lending/loan-status.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { showDay } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';

function LoanList({ kind, form }: { kind: LoanKind; form: 'Borrow' | 'Apply' }) {
  const { t } = useTranslation('lending');
  const navigation = useNavigation();
  const query = useApiPages(lendingApi.list, { query: { kind } });

  function showAmount(loan: LoanApplication) {
    const amount = showMoney(loan.amount, loan.currency);
    return kind === 'crypto_backed' ? t('lists.borrowed', { amount }) : amount;
  }

  return (
    <Screen title={t(`lists.${kind}.title`)} scroll={false}>
      <PagedList
        query={query}
        keyExtractor={loan => loan.id}
        renderItem={loan => (
          <ListRow
            title={showAmount(loan)}
            subtitle={`${t(`products.${loan.product}`)} · ${showDay(loan.createdAt)}`}
            trailing={<LoanBadge loan={loan} />}
            onPress={() => navigation.navigate('Loan', { id: loan.id })}
          />
        )}
        empty={
          <EmptyState
            icon={HandCoins}
            title={t(`lists.${kind}.empty`)}
            message={t(`lists.${kind}.next`)}
            action={{ label: t(`lists.${kind}.start`), onPress: () => navigation.navigate(form) }}
          />
        }
      />
    </Screen>
  );
}

export const LoansScreen = () => <LoanList kind="crypto_backed" form="Borrow" />;

export const ApplicationsScreen = () => <LoanList kind="partner" form="Apply" />;
