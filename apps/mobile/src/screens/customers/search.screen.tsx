import { MAX_QUEUE_SEARCH_LENGTH, customersApi, type FoundCustomer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '@/api/useApi';
import { CustomerRow } from '@/components/customers/customer-row.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { DebouncedSearchField } from '@/components/shared/search-field.component';
import type { ScreenProps } from '@/navigation/routes';

const renderResult = (customer: FoundCustomer) => <Result customer={customer} />;

export function CustomerSearchScreen({ route }: ScreenProps<'ReviewCustomers'>) {
  const { t } = useTranslation('customers');
  const [q, setSearch] = useState(route.params?.q?.trim() ?? '');
  const found = useApiPages(
    customersApi.search,
    { query: { q } },
    { enabled: !!q, keepPrevious: true },
  );
  const explain = (state: 'start' | 'none') => (
    <EmptyState icon={Search} {...t(`search.${state}`, { returnObjects: true })} />
  );
  return (
    <Screen title={t('search.title')} scroll={false}>
      <DebouncedSearchField
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        maxLength={MAX_QUEUE_SEARCH_LENGTH}
        defaultValue={q}
        onSearch={setSearch}
      />
      {q ? (
        <PagedList
          query={found}
          listKey={q}
          keyExtractor={customer => customer.id}
          renderItem={renderResult}
          empty={explain('none')}
        />
      ) : (
        explain('start')
      )}
    </Screen>
  );
}

function Result({ customer }: { customer: FoundCustomer }) {
  const { t } = useTranslation('customers');
  const { navigate } = useNavigation();
  const { transactionId: id } = customer;
  return (
    <View>
      <CustomerRow customer={customer} />
      {!!id && (
        <ListRow
          icon={ReceiptText}
          tone="link"
          title={t('search.transaction')}
          onPress={() => navigate('ReviewTransaction', { id })}
        />
      )}
    </View>
  );
}
