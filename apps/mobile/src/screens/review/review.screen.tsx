import { MAX_QUEUE_SEARCH_LENGTH } from '@florin/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeskTools } from '@/components/review/desk-tools.component';
import { keyOfQueued, renderQueued, type Queued } from '@/components/review/queue-row.component';
import { Callout } from '@/components/shared/callout.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { SearchField } from '@/components/shared/search-field.component';
import { QUEUE_VIEWS, useQueues, type QueueView } from '@/hooks/review/useQueues';
import { showNumber } from '@/locales/numbers';

export function ReviewScreen() {
  const { t } = useTranslation('review');
  const { counts, view, setView, search, setSearch, isSearching, list } = useQueues();

  function labelOf(queue: QueueView) {
    const label = t(`views.${queue}`);
    const total = queue !== 'senders' && counts?.[queue];
    return total ? t('counted', { label, total: showNumber(total) }) : label;
  }

  const header = (
    <View className="gap-2">
      <DeskTools />
      {!!counts?.overdue && (
        <Callout tone="warning" title={t('overdueCount', { count: counts.overdue })} />
      )}
      <SearchField
        label={t('search')}
        placeholder={t(view === 'kyc' || view === 'senders' ? 'searchPeople' : 'searchPayments')}
        maxLength={MAX_QUEUE_SEARCH_LENGTH}
        value={search}
        onChangeText={setSearch}
      />
      <ChipChoice
        label={t('queue')}
        value={view}
        onChange={setView}
        options={QUEUE_VIEWS.map(value => ({ value, label: labelOf(value) }))}
      />
    </View>
  );

  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList<Queued>
        query={list}
        header={header}
        keyOf={keyOfQueued}
        renderItem={renderQueued}
        empty={
          <EmptyState
            icon={isSearching ? Search : CheckCheck}
            {...t(`empty.${isSearching ? 'search' : view}`, { returnObjects: true })}
          />
        }
      />
    </Screen>
  );
}
