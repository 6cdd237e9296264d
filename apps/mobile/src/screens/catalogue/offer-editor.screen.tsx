import { OFFER_KINDS, catalogueApi, type OfferField } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { CellInput } from '@/components/catalogue/cell-input.component';
import { ConflictSheet } from '@/components/catalogue/conflict-sheet.component';
import { Obstacles } from '@/components/catalogue/obstacles.component';
import { fieldGroups, showCell, showTypedCell } from '@/components/catalogue/offer-fields';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Awaiting, QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { useOfferEditor } from '@/hooks/catalogue/useOfferEditor';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';

export function OfferEditorScreen({ navigation, route }: ScreenProps<'CatalogueEditor'>) {
  const { t } = useTranslation('catalogue');
  const id = route.params?.id ?? '';
  const offer = useApi(catalogueApi.offer, { params: { id } }, { enabled: id !== '' });
  const partners = useApi(catalogueApi.partners);
  const editor = useOfferEditor(offer.data, savedId => {
    notify({ message: t('saved'), tone: 'success' });
    if (id) navigation.popTo('CatalogueOffer', { id });
    else navigation.replace('CatalogueOffer', { id: savedId });
  });
  const { category, problems, obstacles, conflict } = editor;
  const isLive = offer.data?.fields.status === 'published';
  const refusedFields = [...new Set(problems.map(({ field }) => field))];
  const title = id ? t('offer.edit') : t('newOffer');

  if (id && !offer.data) {
    return (
      <Screen title={title}>
        <Awaiting query={offer} />
      </Screen>
    );
  }

  const choices: Partial<Record<OfferField, readonly string[]>> = {
    partner: partners.data?.items.map(partner => partner.name),
    kind: category && OFFER_KINDS[category],
  };
  const renderInput = (field: OfferField) =>
    (field !== 'kind' || category) && (
      <CellInput
        key={field}
        field={field}
        value={editor.readValue(field)}
        onChange={value => editor.change(field, value)}
        choices={choices[field]}
        error={(refusedFields.includes(field) ? problems : obstacles)
          .filter(problem => problem.field === field)
          .map(({ message }) => message)
          .join(' ')}
      />
    );

  const footer = (
    <>
      {problems.length > 0 && (
        <Callout
          tone="error"
          title={t('editor.fix', { count: refusedFields.length })}
          message={refusedFields
            .slice(0, 4)
            .map(field => t(`fields.${field}`))
            .join(', ')}
        />
      )}
      <Button
        label={id ? t('save') : t('editor.saveDraft')}
        busy={editor.isPending}
        onPress={editor.save}
      />
    </>
  );

  return (
    <Screen title={title} subtitle={offer.data?.fields.title} footer={footer}>
      <QueryState query={partners}>
        {({ items }) => (
          <>
            {isLive && <Callout message={t('editor.live')} />}
            <Obstacles obstacles={obstacles} isLive={isLive} />
            {items.length === 0 && (
              <Callout
                message={t('editor.noPartners')}
                action={{
                  label: t('partner.add'),
                  onPress: () => navigation.navigate('CataloguePartner'),
                }}
              />
            )}
            {fieldGroups(category)
              .filter(({ fields }) => fields.length > 0)
              .map(({ group, fields }) => (
                <Section key={group} title={t(`groups.${group}`)}>
                  <View className="gap-4 pt-1">{fields.map(renderInput)}</View>
                </Section>
              ))}
          </>
        )}
      </QueryState>
      {conflict && (
        <ConflictSheet
          label={t(`fields.${conflict.field}`)}
          values={{
            was: showCell(conflict.field, conflict.from || null),
            theirs: showCell(conflict.field, conflict.to || null),
            mine: showTypedCell(conflict.field, editor.readValue(conflict.field)),
          }}
          onChoose={keepsTheirs => editor.resolve(conflict, keepsTheirs)}
          onClose={editor.dismissConflicts}
        />
      )}
    </Screen>
  );
}
