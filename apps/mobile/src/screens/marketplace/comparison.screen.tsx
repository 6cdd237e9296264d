import { marketplaceApi } from '@florin/contract';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { ComparisonTable } from '@/components/marketplace/comparison-table.component';
import { PlanSentence } from '@/components/marketplace/plan-sentence.component';
import { PlanSheet } from '@/components/marketplace/plan-sheet.component';
import {
  Notices,
  RepresentativeExample,
  SharedWarnings,
} from '@/components/marketplace/small-print.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { useCircumstances } from '@/hooks/marketplace/useCircumstances';
import { useMarket } from '@/state/market.state';

export function ComparisonScreen() {
  const { t } = useTranslation('marketplace');
  const { category, compared } = useMarket();
  const [planning, setPlanning] = useState(false);
  const query = { ids: compared.join(','), ...useCircumstances(category).query };
  const comparison = useApi(marketplaceApi.compare, { query }, { enabled: compared.length > 0 });

  if (compared.length === 0) {
    return (
      <Screen title={t('compare.title')}>
        <EmptyState icon={Scale} title={t('compare.emptyTitle')} message={t('compare.empty')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('compare.title')} onRefresh={comparison.refetch}>
      <View className="-mt-4">
        <PlanSentence category={category} onPress={() => setPlanning(true)} />
      </View>
      <QueryState query={comparison}>
        {({ items, notices }) => (
          <View className="gap-3">
            <SharedWarnings offers={items} />
            <ComparisonTable offers={items} />
            {items.map(offer => (
              <RepresentativeExample named key={offer.id} offer={offer} />
            ))}
            <Notices notices={notices} />
          </View>
        )}
      </QueryState>
      {planning && <PlanSheet category={category} onClose={() => setPlanning(false)} />}
    </Screen>
  );
}
