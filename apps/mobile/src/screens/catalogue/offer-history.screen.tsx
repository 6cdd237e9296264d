import { catalogueApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '@/api/useApi';
import { FieldChanges } from '@/components/catalogue/field-changes.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { RailItem } from '@/components/shared/timeline.component';
import { showDateTime } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

export function OfferHistoryScreen({ route }: ScreenProps<'CatalogueHistory'>) {
  const { t } = useTranslation('catalogue');
  const history = useApiPages(catalogueApi.history, { params: { id: route.params.id } });
  return (
    <Screen title={t('offer.history')} scroll={false}>
      <PagedList
        query={history}
        keyExtractor={revision => revision.id}
        // The list is never empty: an offer's creation is its first entry.
        empty={null}
        renderItem={({ created, source, by, at, changes }, index) => (
          <RailItem first={index === 0} last={created}>
            <View className="gap-0.5 py-3">
              <Text variant="strong">
                {t(created ? 'history.created' : 'history.changed')}{' '}
                {by === null ? t('history.schedule') : t(`history.${source}`, { by })}
              </Text>
              <FieldChanges changes={changes} />
              <Text variant="caption" tone="muted">
                {showDateTime(at)}
              </Text>
            </View>
          </RailItem>
        )}
      />
    </Screen>
  );
}
