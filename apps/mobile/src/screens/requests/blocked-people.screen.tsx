import { blocksApi } from '@florin/contract';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { PersonRow } from '@/components/requests/person-row.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';

export function BlockedPeopleScreen() {
  const { t } = useTranslation('requests');
  const query = useApiPages(blocksApi.list, { query: {} });
  return (
    <Screen scroll={false} title={t('blocked.title')}>
      <PagedList
        query={query}
        keyExtractor={({ handle }) => handle}
        renderItem={person => <PersonRow {...person} />}
        empty={<EmptyState icon={Ban} title={t('blocked.empty')} message={t('blocked.hint')} />}
      />
    </Screen>
  );
}
