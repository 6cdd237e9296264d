import { MAX_QUEUE_SEARCH_LENGTH } from '@florin/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipChoice } from '@/components/shared/chip.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { DebouncedSearchField } from '@/components/shared/search-field.component';
import { useOpenOnDesk } from '@/hooks/review/useOpenOnDesk';
import { QUEUE_VIEWS, useQueues, type QueueView } from '@/hooks/review/useQueues';
import { showNumber } from '@/locales/numbers';
import { useIsWide } from '@/state/desk.state';
import { DeskTools } from './desk-tools.component';
import { getQueueItemKey, renderQueueItem, type QueueItem } from './queue-row.component';
import { WaitingList } from './waiting-list.component';

/** The desk's tools, what waits, and the queue that is on show. */
export function DeskQueue() {
  const { t } = useTranslation(['review', 'desk']);
  const { counts, view, setView, search, setSearch, isSearching, list } = useQueues();

  const open = useOpenOnDesk();
  // A mouse cannot scroll a line of chips sideways.
  const isWide = useIsWide();

  function formatQueueLabel(queue: QueueView) {
    const label = t(`views.${queue}`);
    const total = queue !== 'senders' && counts?.[queue];
    return total ? t('counted', { label, total: showNumber(total) }) : label;
  }

  const header = (
    <View className="gap-2">
      <DeskTools />
      {counts && <WaitingList counts={counts} onShowQueue={setView} />}
      <DebouncedSearchField
        label={t('search')}
        placeholder={t(view === 'kyc' || view === 'senders' ? 'searchPeople' : 'searchPayments')}
        maxLength={MAX_QUEUE_SEARCH_LENGTH}
        onSearch={setSearch}
      />
      <ChipChoice
        wrap={isWide}
        label={t('queue')}
        value={view}
        onChange={setView}
        options={QUEUE_VIEWS.map(value => ({ value, label: formatQueueLabel(value) }))}
      />
    </View>
  );

  return (
    <PagedList<QueueItem>
      query={list}
      header={header}
      footer={
        isSearching && (
          <ListRow
            icon={Users}
            title={t('desk:searchCustomers')}
            onPress={() => open('ReviewCustomers', { q: search })}
          />
        )
      }
      keyExtractor={getQueueItemKey}
      renderItem={renderQueueItem}
      empty={
        <EmptyState
          icon={isSearching ? Search : CheckCheck}
          {...t(`empty.${isSearching ? 'search' : view}`, { returnObjects: true })}
        />
      }
    />
  );
}
