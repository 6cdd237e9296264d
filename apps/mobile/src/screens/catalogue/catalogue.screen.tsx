import {
  OFFER_STATUSES,
  catalogueApi,
  type CatalogueOffer,
  type OfferStatus,
} from '@florin/contract';
import Building from 'lucide-react-native/icons/building';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callForBytes } from '@/api/call';
import { useApiPages } from '@/api/useApi';
import { CatalogueRow } from '@/components/catalogue/catalogue-row.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { QuickAction } from '@/components/shared/quick-action.component';
import { Screen } from '@/components/shared/screen.component';
import { DebouncedSearchField } from '@/components/shared/search-field.component';
import { useTask } from '@/hooks/useTask';
import type { ScreenProps } from '@/navigation/routes';
import { shareFile } from '@/platform/files';

type Shown = 'all' | 'reported' | OfferStatus;

const buildFilter = (shown: Shown) =>
  shown === 'all' ? {} : shown === 'reported' ? { reported: true } : { status: shown };

const renderOffer = (offer: CatalogueOffer) => <CatalogueRow offer={offer} />;

export function CatalogueScreen({ navigation, route }: ScreenProps<'Catalogue'>) {
  const { t } = useTranslation('catalogue');
  const [shown, setShown] = useState<Shown>(
    route.params?.shown === 'reported' ? 'reported' : 'all',
  );
  const [q, setSearch] = useState('');
  const query = { q, ...buildFilter(shown) };
  const offers = useApiPages(catalogueApi.offers, { query }, { keepPrevious: true });
  const exporting = useTask(async () => {
    const content = await callForBytes(catalogueApi.export);
    await shareFile({ name: t('exportFile'), mediaType: 'text/csv', content });
  });
  const empty = q || shown !== 'all' ? 'noMatch' : 'none';

  const header = (
    <View className="gap-2">
      <View className="flex-row pb-3">
        <QuickAction
          primary
          label={t('newOffer')}
          icon={Plus}
          onPress={() => navigation.navigate('CatalogueEditor')}
        />
        <QuickAction
          label={t('import')}
          icon={Upload}
          onPress={() => navigation.navigate('CatalogueImport')}
        />
        <QuickAction
          label={t('export')}
          icon={Download}
          disabled={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
        <QuickAction
          label={t('partners')}
          icon={Building}
          onPress={() => navigation.navigate('CataloguePartners')}
        />
      </View>
      <DebouncedSearchField
        label={t('search')}
        placeholder={t('searchHint')}
        maxLength={100}
        onSearch={setSearch}
      />
      <ChipChoice<Shown>
        label={t('show')}
        value={shown}
        onChange={setShown}
        options={[
          { value: 'all', label: t('all') },
          { value: 'reported', label: t('reported') },
          ...OFFER_STATUSES.map(value => ({ value, label: t(`choices.${value}`) })),
        ]}
      />
    </View>
  );

  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={offers}
        header={header}
        keyExtractor={offer => offer.id}
        renderItem={renderOffer}
        empty={
          <EmptyState icon={Store} title={t(`${empty}.title`)} message={t(`${empty}.message`)} />
        }
      />
    </Screen>
  );
}
