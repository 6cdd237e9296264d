import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { HeldPriceCard } from '@/components/review/held-price.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { useHeldPrices } from '@/hooks/review/useQueues';

export function HeldPricesScreen() {
  const { t } = useTranslation('review');
  const query = useHeldPrices();
  return (
    <Screen title={t('prices.title')} subtitle={t('prices.subtitle')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(held => <HeldPriceCard key={held.id} held={held} />)
          ) : (
            <EmptyState icon={CheckCheck} {...t('prices.empty', { returnObjects: true })} />
          )
        }
      </QueryState>
    </Screen>
  );
}
