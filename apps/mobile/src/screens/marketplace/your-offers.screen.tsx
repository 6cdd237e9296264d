import { marketplaceApi, type MarketNotice } from '@florin/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '@/api/useApi';
import { OfferCard } from '@/components/marketplace/offer-card.component';
import { Notices } from '@/components/marketplace/small-print.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { showDateTime } from '@/locales/dates';

const LISTS = ['saved', 'opened'] as const;

export function YourOffersScreen() {
  const { t } = useTranslation('marketplace');
  const [shown, setShown] = useState<(typeof LISTS)[number]>('saved');
  return (
    <Screen title={t('yours.title')} scroll={false}>
      <View className="pb-3">
        <ChipChoice
          label={t('yours.title')}
          value={shown}
          onChange={setShown}
          options={LISTS.map(value => ({ value, label: t(`yours.${value}`) }))}
        />
      </View>
      {shown === 'saved' ? <Saved /> : <Opened />}
    </Screen>
  );
}

const footerOf = (page: { items: unknown[]; notices: MarketNotice[] } | undefined) =>
  !!page?.items.length && (
    <View className="gap-2 border-t border-rule pt-4">
      <Notices notices={page.notices} />
    </View>
  );

function Saved() {
  const { t } = useTranslation('marketplace');
  const saved = useApiPages(marketplaceApi.saved);
  return (
    <PagedList
      query={saved}
      keyOf={offer => offer.id}
      renderItem={offer => <OfferCard offer={offer} />}
      footer={footerOf(saved.data?.first)}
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
      keyOf={({ offer }) => offer.id}
      renderItem={({ offer, openedAt }) => (
        <OfferCard offer={offer}>
          <Text variant="caption" tone="muted">
            {t('yours.openedAt', { when: showDateTime(openedAt) })}
          </Text>
        </OfferCard>
      )}
      footer={footerOf(opened.data?.first)}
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
