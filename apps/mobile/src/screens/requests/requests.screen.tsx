import { requestsApi, type MoneyRequest } from '@florin/contract';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { RequestRow } from '@/components/requests/request-row.component';
import { Button } from '@/components/shared/button.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import type { ScreenProps } from '@/navigation/routes';

const FILTERS = ['open', 'all'] as const;

const renderRequest = (request: MoneyRequest) => <RequestRow request={request} />;

export function RequestsScreen({ navigation }: ScreenProps<'Requests'>) {
  const { t } = useTranslation('requests');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const query = useApiPages(requestsApi.list, {
    query: { status: filter === 'open' ? filter : undefined },
  });
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('split')}
        onPress={() => navigation.navigate('NewSplit')}
      />
      <Button label={t('request')} onPress={() => navigation.navigate('NewRequest')} />
    </>
  );
  return (
    <Screen scroll={false} title={t('title')} footer={footer}>
      <PagedList
        query={query}
        listKey={filter}
        keyExtractor={({ id }) => id}
        renderItem={renderRequest}
        header={
          <ChipChoice
            label={t('filter')}
            options={FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={
          <EmptyState icon={HandCoins} title={t(`empty.${filter}`)} message={t('empty.message')} />
        }
      />
    </Screen>
  );
}
