import type { Transaction } from '@florin/contract';
import type { Asset } from '@florin/money';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UpcomingPayments } from '@/components/bank/upcoming-payments.component';
import { Button } from '@/components/shared/button.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { useActivity } from '@/hooks/activity/useActivity';
import { useOnline } from '@/hooks/useOnline';
import { showDate, showDay, showTime } from '@/locales/dates';
import { ActivityFilters } from './activity-filters.component';
import { ActivityRow } from './activity-row.component';

const sameDay = (one: Transaction, other?: Transaction) =>
  other !== undefined && showDate(one.createdAt) === showDate(other.createdAt);

function renderEntry(transaction: Transaction, index: number, all: Transaction[]) {
  const first = !sameDay(transaction, all[index - 1]);
  return (
    <View>
      {first && (
        <Text role="heading" aria-level={2} variant="label" className="pt-4">
          {showDay(transaction.createdAt)}
        </Text>
      )}
      <ActivityRow
        transaction={transaction}
        when={showTime(transaction.createdAt)}
        first={first}
        last={!sameDay(transaction, all[index + 1])}
      />
    </View>
  );
}

/** The full activity screen, for all wallets or for one. */
export function ActivityLog({ asset }: { asset?: Asset }) {
  const { t } = useTranslation('activity');
  const activity = useActivity(asset);
  const online = useOnline();
  const { log, saving, isNarrowed } = activity;

  return (
    <Screen
      scroll={false}
      title={asset ? t('walletTitle', { asset }) : t('title')}
      actions={
        <View>
          <Button
            compact
            variant="link"
            className="px-3"
            icon={Download}
            label={t('export')}
            busy={saving.isPending}
            disabled={!online || !log.data?.items.length}
            onPress={saving.mutate}
          />
        </View>
      }
    >
      <ActivityFilters activity={activity} withWallets={!asset} />
      <PagedList
        listKey={activity.listKey}
        query={log}
        header={!asset && !isNarrowed && <UpcomingPayments />}
        keyExtractor={transaction => transaction.id}
        renderItem={renderEntry}
        empty={
          isNarrowed ? (
            <EmptyState
              icon={SearchX}
              title={t('noMatch.title')}
              message={t('noMatch.message')}
              action={{ label: t('noMatch.action'), onPress: activity.clear }}
            />
          ) : (
            <EmptyState icon={ReceiptText} title={t('empty.title')} message={t('empty.message')} />
          )
        }
      />
    </Screen>
  );
}
