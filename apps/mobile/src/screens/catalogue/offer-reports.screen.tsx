import { catalogueApi } from '@florin/contract';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { Badge } from '@/components/shared/badge.component';
import { Button } from '@/components/shared/button.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { showDateTime } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

export function OfferReportsScreen({ route }: ScreenProps<'CatalogueReports'>) {
  const { t } = useTranslation('catalogue');
  const params = { id: route.params.id };
  const reports = useApiPages(catalogueApi.reports, { params });
  const resolve = useApiMutation(catalogueApi.resolveReports);
  const newestOpen = reports.data?.items.find(report => !report.resolved);

  const footer = newestOpen && (
    <Button
      label={t('reports.resolve')}
      busy={resolve.isPending}
      onPress={() => resolve.mutate({ params, body: { upTo: newestOpen.id } })}
    />
  );

  return (
    <Screen title={t('offer.reports')} scroll={false} footer={footer}>
      <PagedList
        query={reports}
        keyExtractor={report => report.id}
        renderItem={({ reason, note, at, resolved }) => (
          <ListRow
            title={t(`reports.reasons.${reason}`)}
            subtitle={[note, showDateTime(at)].filter(Boolean).join('\n')}
            trailing={resolved && <Badge label={t('reports.resolved')} />}
          />
        )}
        empty={
          <EmptyState
            icon={Flag}
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
