import { marketplaceApi, type MarketNotice, type MarketOffer } from '@florin/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '@/api/useApi';
import { HoldingList } from '@/components/holdings/holding-list.component';
import { OfferCard } from '@/components/marketplace/offer-card.component';
import { Notices } from '@/components/marketplace/small-print.component';
import { Button } from '@/components/shared/button.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { showDateTime, showTerm } from '@/locales/dates';
import { showPounds } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

const LISTS = ['saved', 'opened', 'held'] as const;

export function YourOffersScreen({ navigation, route }: ScreenProps<'YourOffers'>) {
  const { t } = useTranslation(['marketplace', 'holdings']);
  const shown = LISTS.find(list => list === route.params?.list) ?? 'saved';
  const footer = shown === 'held' && (
    <Button label={t('holdings:add')} onPress={() => navigation.navigate('Holding')} />
  );
  return (
    <Screen title={t('yours.title')} scroll={false} footer={footer}>
      <View className="pb-3">
        <ChipChoice
          label={t('yours.title')}
          value={shown}
          onChange={list => navigation.setParams({ list })}
          options={LISTS.map(value => ({
            value,
            label: t(value === 'held' ? 'holdings:list' : `yours.${value}`),
          }))}
        />
      </View>
      {shown === 'saved' ? <Saved /> : shown === 'opened' ? <Opened /> : <HoldingList />}
    </Screen>
  );
}

const renderFooter = (page: { items: unknown[]; notices: MarketNotice[] } | undefined) =>
  !!page?.items.length && (
    <View className="gap-2 border-t border-rule pt-4">
      <Notices notices={page.notices} />
    </View>
  );

function SavedOffer({ offer }: { offer: MarketOffer }) {
  const { t } = useTranslation('holdings');
  const { amount, termMonths } = offer.pricedFor ?? {};
  return (
    <OfferCard asSaved offer={offer}>
      {!!amount && !!termMonths && (
        <Text variant="caption" tone="muted">
          {t('savedFor', { amount: showPounds(amount), term: showTerm(termMonths) })}
        </Text>
      )}
    </OfferCard>
  );
}

function Saved() {
  const { t } = useTranslation('marketplace');
  const saved = useApiPages(marketplaceApi.saved);
  return (
    <PagedList
      query={saved}
      keyExtractor={offer => offer.id}
      renderItem={offer => <SavedOffer offer={offer} />}
      footer={renderFooter(saved.data?.first)}
      empty={
        <EmptyState
          icon={Bookmark}
          title={t('yours.savedEmptyTitle')}
          message={t('yours.savedEmpty')}
        />
      }
    />
  );
}

function Opened() {
  const { t } = useTranslation('marketplace');
  const opened = useApiPages(marketplaceApi.opened);
  return (
    <PagedList
      query={opened}
      keyExtractor={({ offer }) => offer.id}
      renderItem={({ offer, openedAt }) => (
        <OfferCard offer={offer}>
          <Text variant="caption" tone="muted">
            {t('yours.openedAt', { when: showDateTime(openedAt) })}
          </Text>
        </OfferCard>
      )}
      footer={renderFooter(opened.data?.first)}
      empty={
        <EmptyState
          icon={ExternalLink}
          title={t('yours.openedEmptyTitle')}
          message={t('yours.openedEmpty')}
        />
      }
    />
  );
}
