import { classifyTransaction, customersApi, type CustomerTransaction } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { STATUS_TONES } from '@/components/activity/transaction-display';
import { CustomerAlerts, RestrictionBar } from '@/components/customers/customer-actions.component';
import { chooseMark, nameCustomer } from '@/components/customers/customer-row.component';
import { CustomerSections } from '@/components/customers/customer-sections.component';
import { CaseLogButton } from '@/components/review/case-parts.component';
import { Badge } from '@/components/shared/badge.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { useCustomerAction } from '@/hooks/customers/useCustomerAction';
import { showWhen } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

const renderTransaction = (transaction: CustomerTransaction) => <TransactionRow {...transaction} />;

export function CustomerScreen({ route }: ScreenProps<'ReviewCustomer'>) {
  const { t } = useTranslation('customers');
  const { id } = route.params;
  const query = useApiPages(customersApi.get, { params: { id } });
  const action = useCustomerAction();
  const page = query.data?.first;
  const mark = page && chooseMark(page.customer);
  const subtitle = page && [`@${page.customer.handle}`, mark && t(`marks.${mark}`)];

  return (
    <Screen
      title={page ? nameCustomer(page.customer) : t('title')}
      subtitle={subtitle && `${subtitle.filter(Boolean).join(' · ')}\n${t('logged')}`}
      actions={page && <CaseLogButton caseId={id} />}
      footer={page && <RestrictionBar page={page} action={action} />}
      scroll={false}
    >
      <PagedList
        query={query}
        header={
          page && (
            <>
              <CustomerAlerts page={page} action={action} />
              <CustomerSections page={page} />
              <Section title={t('sections.money')} />
            </>
          )
        }
        keyExtractor={transaction => transaction.id}
        renderItem={renderTransaction}
        empty={<Text tone="muted">{t('noMoney')}</Text>}
      />
    </Screen>
  );
}

function TransactionRow(transaction: CustomerTransaction) {
  const { t } = useTranslation('activity');
  const { navigate } = useNavigation();
  const { id, asset, amount, counterparty, status, outcome, createdAt } = transaction;
  const kind = t(`kinds.${classifyTransaction(transaction)}`);
  return (
    <ListRow
      title={counterparty ?? kind}
      subtitle={`${showWhen(createdAt)} · ${kind}`}
      trailing={
        <>
          <MoneyText signed amount={amount} asset={asset} />
          {status !== 'completed' && (
            <Badge label={t(`states.${outcome}`)} tone={STATUS_TONES[status]} />
          )}
        </>
      }
      onPress={() => navigate('ReviewTransaction', { id })}
    />
  );
}
