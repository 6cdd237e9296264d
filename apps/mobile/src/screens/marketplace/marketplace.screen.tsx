import { marketplaceApi, type MarketOffer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '@/api/useApi';
import { showChoice } from '@/components/catalogue/offer-fields';
import { CategoryTabs } from '@/components/marketplace/category-tabs.component';
import { CompareTick, CompareTray } from '@/components/marketplace/compare-controls.component';
import { CriterionLine } from '@/components/marketplace/criterion.component';
import { Filters, showSort } from '@/components/marketplace/filters.component';
import { ListFooter, ListHeader } from '@/components/marketplace/list-notes.component';
import { OfferCard } from '@/components/marketplace/offer-card.component';
import { formatEligibility } from '@/components/marketplace/offer-text';
import { PlanSentence } from '@/components/marketplace/plan-sentence.component';
import { PlanSheet } from '@/components/marketplace/plan-sheet.component';
import { Button, IconButton } from '@/components/shared/button.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { DebouncedSearchField } from '@/components/shared/search-field.component';
import { Text } from '@/components/shared/text.component';
import { useCircumstances } from '@/hooks/marketplace/useCircumstances';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { clearFilters, useMarket } from '@/state/market.state';

const PAGE_SIZE = 20;
const OFFERS = [marketplaceApi.list];
const FRESH_FOR_MS = 60_000;

const renderOffer = (offer: MarketOffer) => (
  <OfferCard offer={offer}>
    <CriterionLine outcome={offer.criteria.outcome} text={formatEligibility(offer)} />
    <CompareTick offer={offer} />
  </OfferCard>
);

export function MarketplaceScreen() {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const category = useMarket(market => market.category);
  const filters = useMarket(market => market.filters);
  const comparing = useMarket(market => market.compared.length);
  const [planning, setPlanning] = useState(false);
  /** Undefined while the search box is closed. */
  const [search, setSearch] = useState<string>();
  const q = search || undefined;
  const query = { category, q, limit: PAGE_SIZE, ...filters, ...useCircumstances(category).query };
  // Do not keep the previous list while loading: it was priced for a different amount or term.
  const offers = useApiPages(marketplaceApi.list, { query });
  useRefetchOnFocus(OFFERS, FRESH_FOR_MS);
  const list = offers.data?.first;
  const { sort = 'best', kind, isa, noFees, noBonus, meetsCriteria } = filters;
  const isFiltered =
    (category !== 'insurance' && kind) || isa || noFees || noBonus || meetsCriteria;
  const scope =
    category === 'insurance' && kind
      ? t('search.insurance', { kind: showChoice(kind) })
      : t(`categories.${category}`);

  const header = (
    <View>
      <PlanSentence category={category} onPress={() => setPlanning(true)} />
      <Filters category={category} list={list} />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="small" tone="muted" className="flex-1">
          {list &&
            [
              t(q ? 'list.countIn' : 'list.count', { count: list.total, scope }),
              showSort(sort, category),
            ].join(' · ')}
        </Text>
        <Button
          compact
          variant="link"
          label={t('ranking.title')}
          onPress={() => navigation.navigate('HowWeRank')}
        />
      </View>
      {list && <ListHeader list={list} category={category} warnsOfRate={sort === 'best'} />}
    </View>
  );

  function clearSearch() {
    setSearch(undefined);
    clearFilters();
  }

  const empty = list?.outOfRange ? (
    <EmptyState
      icon={Store}
      title={t('list.noneFitTitle')}
      message={t(isa ? 'list.noIsaFits' : 'list.noneFit')}
      action={{ label: t('plan.change'), onPress: () => setPlanning(true) }}
    />
  ) : q || isFiltered ? (
    <EmptyState
      icon={Search}
      title={t('list.noMatchTitle')}
      message={q ? t('list.noMatchIn', { scope }) : t('list.noMatch')}
      action={{ label: t('filters.clear'), onPress: clearSearch }}
    />
  ) : (
    <EmptyState icon={Store} title={t('list.emptyTitle')} message={t('list.empty')} />
  );

  return (
    <Screen
      beta
      title={t('title')}
      scroll={false}
      footer={comparing > 0 && <CompareTray count={comparing} />}
      actions={
        <>
          <IconButton
            label={t(search === undefined ? 'search.open' : 'search.close')}
            icon={search === undefined ? Search : X}
            onPress={() => setSearch(search === undefined ? '' : undefined)}
          />
          <IconButton
            label={t('yours.title')}
            icon={Bookmark}
            onPress={() => navigation.navigate('YourOffers')}
          />
        </>
      }
    >
      <CategoryTabs />
      {search !== undefined && (
        <DebouncedSearchField
          autoFocus
          className="pt-3"
          label={t('search.open')}
          placeholder={t('search.placeholder', {
            scope: category === 'insurance' && kind ? showChoice(kind) : scope,
          })}
          maxLength={100}
          onSearch={setSearch}
        />
      )}
      <PagedList
        listKey={category}
        query={offers}
        header={header}
        empty={empty}
        keyExtractor={offer => offer.id}
        renderItem={renderOffer}
        footer={list && list.total > 0 && <ListFooter list={list} category={category} />}
      />
      {planning && <PlanSheet category={category} onClose={() => setPlanning(false)} />}
    </Screen>
  );
}
