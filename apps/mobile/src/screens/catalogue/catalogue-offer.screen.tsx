import {
  catalogueApi,
  cellText,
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
import { fieldGroups, showCell } from '@/components/catalogue/offer-fields';
import { StatusBadge } from '@/components/catalogue/status-badge.component';
import { Tallies } from '@/components/catalogue/tallies.component';
import { Button, IconButton } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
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
            {offer.obstacles.length > 0 && (
              <Callout
                tone="warning"
                className="mt-4"
                title={t('offer.obstacles')}
                action={{ label: t('offer.edit'), onPress: edit }}
              >
                {offer.obstacles.map(({ field, message }, index) => (
                  <Text key={index} variant="small" className="pt-1">
                    {t(`fields.${field}`)}: {message}
                  </Text>
                ))}
              </Callout>
            )}
            <Tallies
              tallies={(['views', 'opens', 'reports'] as const).map(tally => ({
                label: t(`offer.${tally}`),
                count: offer[tally],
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
              value={showCell(field, cellText(offer[field]))}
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
    const question = { title: t(`offer.closing.${status}`), body: t('offer.closing.body') };
    const isLive = fields.status === 'published';
    if (!isLive || (await ask({ ...question, confirmLabel, destructive: true }))) moveTo(status);
  }

  return (
    <View className="flex-row gap-2">
      {fields.status !== 'ended' && (
        <Button
          className="flex-1"
          variant="danger"
          label={t('offer.end')}
          disabled={change.isPending}
          onPress={() => close('ended', t('offer.end'))}
        />
      )}
      {fields.status === 'published' ? (
        <Button
          className="flex-1"
          variant="secondary"
          label={t('offer.pause')}
          busy={change.isPending}
          onPress={() => close('paused', t('offer.pause'))}
        />
      ) : (
        <Button
          className="flex-1"
          label={t('offer.publish')}
          disabled={obstacles.length > 0}
          busy={change.isPending}
          onPress={() => moveTo('published')}
        />
      )}
    </View>
  );
}
