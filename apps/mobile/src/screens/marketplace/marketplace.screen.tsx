import { marketplaceApi, type MarketOffer, type OfferList } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '@/api/useApi';
import { CategoryTabs } from '@/components/marketplace/category-tabs.component';
import { CompareTick, CompareTray } from '@/components/marketplace/compare-controls.component';
import { CriterionLine } from '@/components/marketplace/criterion.component';
import { Filters, showSort } from '@/components/marketplace/filters.component';
import { OfferCard } from '@/components/marketplace/offer-card.component';
import { rateTrapIn, verdictOf } from '@/components/marketplace/offer-words';
import { PlanSentence } from '@/components/marketplace/plan-sentence.component';
import { PlanSheet } from '@/components/marketplace/plan-sheet.component';
import { Notices } from '@/components/marketplace/small-print.component';
import { Button, IconButton } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { SearchField } from '@/components/shared/search-field.component';
import { Text } from '@/components/shared/text.component';
import { useCircumstances } from '@/hooks/marketplace/useCircumstances';
import { useDebounced } from '@/hooks/useDebounced';
import { useRereadOnFocus } from '@/hooks/useRereadOnFocus';
import { clearFilters, useMarket } from '@/state/market.state';

const PAGE_SIZE = 20;
const OFFERS = [marketplaceApi.list];
const FRESH_FOR_MS = 60_000;

const renderOffer = (offer: MarketOffer) => (
  <OfferCard offer={offer}>
    <CriterionLine outcome={offer.criteria.outcome} text={verdictOf(offer)} />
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
  const q = useDebounced(search?.trim() || undefined);
  const query = { category, q, limit: PAGE_SIZE, ...filters, ...useCircumstances(category).query };
  // Nothing is kept from the last answer: its pounds would be for other figures than those shown.
  const offers = useApiPages(marketplaceApi.list, { query });
  useRereadOnFocus(OFFERS, FRESH_FOR_MS);
  const list = offers.data?.first;
  const { sort = 'best', ...narrowing } = filters;

  const header = (
    <View>
      <PlanSentence category={category} onPress={() => setPlanning(true)} />
      <Filters category={category} />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="small" tone="muted" className="flex-1">
          {list && [t('list.count', { count: list.total }), showSort(sort, category)].join(' · ')}
        </Text>
        <Button
          compact
          variant="link"
          label={t('ranking.title')}
          onPress={() => navigation.navigate('HowWeRank')}
        />
      </View>
      {list && <Preface list={list} showsTrap={sort === 'best'} />}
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
      message={t('list.noneFit')}
      action={{ label: t('plan.change'), onPress: () => setPlanning(true) }}
    />
  ) : q || Object.values(narrowing).some(Boolean) ? (
    <EmptyState
      icon={Search}
      title={t('list.noMatchTitle')}
      message={t('list.noMatch')}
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
        <SearchField
          autoFocus
          className="pt-3"
          label={t('search.open')}
          placeholder={t('search.placeholder')}
          maxLength={100}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <PagedList
        listKey={category}
        query={offers}
        header={header}
        empty={empty}
        keyOf={offer => offer.id}
        renderItem={renderOffer}
        footer={list && list.total > 0 && <Afterword list={list} />}
      />
      {planning && <PlanSheet category={category} onClose={() => setPlanning(false)} />}
    </Screen>
  );
}

/** What has to be read before the offers, since few people reach the foot of a list. */
function Preface({ list, showsTrap }: { list: OfferList; showsTrap: boolean }) {
  const trap = showsTrap && list.nextCursor === null && rateTrapIn(list.items);
  return (
    <View className="gap-2 pb-4">
      {!!trap && <Callout message={trap} />}
      <Notices notices={list.notices.filter(notice => notice.kind !== 'illustration')} />
    </View>
  );
}

function Afterword({ list: { outOfRange, notices } }: { list: OfferList }) {
  const { t } = useTranslation('marketplace');
  return (
    <View className="gap-2 border-t border-rule pt-4">
      {outOfRange > 0 && <Text variant="small">{t('list.outOfRange', { count: outOfRange })}</Text>}
      <Notices notices={notices.filter(notice => notice.kind === 'illustration')} />
    </View>
  );
}
