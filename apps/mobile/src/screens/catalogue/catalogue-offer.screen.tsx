import {
  catalogueApi,
  formatCell,
  type CatalogueOfferDetail,
  type OfferFields,
  type OfferStatus,
} from '@florin/contract';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { Obstacles } from '@/components/catalogue/obstacles.component';
import { fieldGroups, showCell } from '@/components/catalogue/offer-fields';
import { StatusBadge } from '@/components/catalogue/status-badge.component';
import { CountStrip } from '@/components/catalogue/count-strip.component';
import { Button, IconButton } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { showWhen } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';
import { ask } from '@/state/question.state';

export function CatalogueOfferScreen({ navigation, route }: ScreenProps<'CatalogueOffer'>) {
  const { t } = useTranslation('catalogue');
  const params = { id: route.params.id };
  const query = useApi(catalogueApi.offer, { params });
  const edit = () => navigation.navigate('CatalogueEditor', params);

  return (
    <Screen
      title={query.data?.fields.title}
      onRefresh={query.refetch}
      actions={query.data && <IconButton label={t('offer.edit')} icon={Pencil} onPress={edit} />}
      footer={query.data && <StatusActions offer={query.data} />}
    >
      <QueryState query={query}>
        {offer => (
          <>
            <StatusBadge offer={offer} />
            {offer.heldBack && (
              <Callout className="mt-4" message={t(`offer.heldBack.${offer.heldBack}`)} />
            )}
            <Obstacles
              obstacles={offer.obstacles}
              isLive={offer.fields.status === 'published'}
              onEdit={edit}
            />
            <CountStrip
              counts={(['views', 'opens', 'reports'] as const).map(name => ({
                label: t(`offer.${name}`),
                count: offer[name],
              }))}
            />
            <ListRow
              icon={Flag}
              title={t('offer.reports')}
              subtitle={
                offer.openReports > 0
                  ? t('openReports', { count: offer.openReports })
                  : t('offer.noReports')
              }
              onPress={() => navigation.navigate('CatalogueReports', params)}
            />
            <ListRow
              icon={Clock}
              title={t('offer.history')}
              subtitle={t('offer.changed', { when: showWhen(offer.updatedAt) })}
              onPress={() => navigation.navigate('CatalogueHistory', params)}
            />
            <Facts offer={offer.fields} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Facts({ offer }: { offer: OfferFields }) {
  const { t } = useTranslation('catalogue');
  return fieldGroups(offer.category).map(({ group, fields }) => {
    const filled = fields.filter(field => field !== 'title' && offer[field] !== undefined);
    return (
      filled.length > 0 && (
        <Section key={group} title={t(`groups.${group}`)}>
          {filled.map(field => (
            <FactRow
              key={field}
              label={t(`fields.${field}`)}
              value={showCell(field, formatCell(offer[field]))}
            />
          ))}
        </Section>
      )
    );
  });
}

function StatusActions({ offer }: { offer: CatalogueOfferDetail }) {
  const { t } = useTranslation('catalogue');
  const { id, revision, fields, obstacles } = offer;
  const change = useApiMutation(catalogueApi.editOffer, {
    onSuccess: saved => notify({ message: t(`offer.now.${saved.fields.status}`), tone: 'success' }),
  });
  const moveTo = (status: OfferStatus) =>
    change.mutate({ params: { id }, body: { revision, cells: { status } } });

  async function close(status: 'paused' | 'ended', confirmLabel: string) {
    const body = t(fields.status === 'draft' ? 'offer.closing.draftBody' : 'offer.closing.body');
    const question = { title: t(`offer.closing.${status}`), body, confirmLabel, destructive: true };
    if (await ask(question)) moveTo(status);
  }

  return (
    <View className="flex-row gap-2">
      {fields.status !== 'ended' && (
        <Button
          inRow
          variant="danger"
          label={t('offer.end')}
          disabled={change.isPending}
          onPress={() => close('ended', t('offer.end'))}
        />
      )}
      {fields.status === 'published' ? (
        <Button
          inRow
          variant="secondary"
          label={t('offer.pause')}
          busy={change.isPending}
          onPress={() => close('paused', t('offer.pause'))}
        />
      ) : (
        <Button
          inRow
          label={t('offer.publish')}
          disabled={obstacles.length > 0}
          busy={change.isPending}
          onPress={() => moveTo('published')}
        />
      )}
    </View>
  );
}
