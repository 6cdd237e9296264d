import { reviewApi } from '@florin/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { renderQueueItem } from '@/components/review/queue-row.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import type { ScreenProps } from '@/navigation/routes';

export function SenderScreen({ route }: ScreenProps<'ReviewSender'>) {
  const { t } = useTranslation('review');
  const payments = useApiPages(reviewApi.transfers, { query: { userId: route.params.userId } });
  const handle = payments.data?.items[0]?.handle;
  return (
    <Screen title={t('sender.title')} subtitle={handle && t('handle', { handle })} scroll={false}>
      <PagedList
        query={payments}
        keyExtractor={payment => payment.id}
        renderItem={renderQueueItem}
        empty={<EmptyState icon={CheckCheck} title={t('empty.transfers.title')} />}
      />
    </Screen>
  );
}
