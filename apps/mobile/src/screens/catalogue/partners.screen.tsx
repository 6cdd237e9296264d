import { catalogueApi } from '@florin/contract';
import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { Badge } from '@/components/shared/badge.component';
import { Button } from '@/components/shared/button.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import type { ScreenProps } from '@/navigation/routes';

export function PartnersScreen({ navigation }: ScreenProps<'CataloguePartners'>) {
  const { t } = useTranslation('catalogue');
  const partners = useApiPages(catalogueApi.partners);
  return (
    <Screen
      title={t('partners')}
      scroll={false}
      footer={
        <Button label={t('partner.add')} onPress={() => navigation.navigate('CataloguePartner')} />
      }
    >
      <PagedList
        query={partners}
        keyExtractor={partner => partner.id}
        renderItem={({ id, name, firmReference, publishedOffers, paused, fictional }) => (
          <ListRow
            title={name}
            subtitle={t('partner.summary', { reference: firmReference, count: publishedOffers })}
            trailing={
              paused ? (
                <Badge label={t('partner.paused')} tone="warning" />
              ) : (
                fictional && <Badge label={t('partner.fictional')} />
              )
            }
            onPress={() => navigation.navigate('CataloguePartner', { id })}
          />
        )}
        empty={
          <EmptyState
            icon={Building}
            title={t('partner.emptyTitle')}
            message={t('partner.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
