import {
  PARTNER_FIELDS,
  PartnerFields,
  catalogueApi,
  formatPartnerField,
  type EditConflict,
  type MarketPartner,
  type PartnerField,
} from '@florin/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import type { Refusal } from '@/api/refusal';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { ConflictSheet } from '@/components/catalogue/conflict-sheet.component';
import { Button } from '@/components/shared/button.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { FormField } from '@/components/shared/form-field.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Toggle } from '@/components/shared/toggle.component';
import { readRefusedFields } from '@/hooks/catalogue/refused-fields';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { readTypedDate } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';
import { ask } from '@/state/question.state';

type Typed = Record<PartnerField, string>;

const FIRM_REFERENCE = new RegExp(PartnerFields.properties.firmReference.pattern ?? '');

const KEYBOARDS: Partial<Record<keyof Typed, TextInputProps>> = {
  firmReference: { inputMode: 'numeric' },
  domains: { autoCapitalize: 'none', autoCorrect: false },
  registerCheckedOn: { keyboardType: 'numbers-and-punctuation' },
};

export function PartnerScreen({ navigation, route }: ScreenProps<'CataloguePartner'>) {
  const { t } = useTranslation('catalogue');
  const id = route.params?.id;
  const partners = useApi(catalogueApi.partners);
  const partner = partners.data?.items.find(each => each.id === id);
  const leave = () => navigation.canGoBack() && navigation.goBack();

  if (!id || partner) return <PartnerForm partner={partner} onSaved={leave} />;
  return (
    <Screen>
      <QueryState query={partners}>{() => <EmptyState title={t('partner.missing')} />}</QueryState>
    </Screen>
  );
}

function PartnerForm({ partner, onSaved }: { partner?: MarketPartner; onSaved: () => void }) {
  const { t } = useTranslation('catalogue');
  // The details that the reviewer's edits are made against, which a refetch must not replace.
  const [opened, setOpened] = useState(
    () =>
      Object.fromEntries(
        PARTNER_FIELDS.map(name => [name, formatPartnerField(partner?.[name] ?? '')]),
      ) as Typed,
  );
  const [conflicts, setConflicts] = useState<EditConflict<PartnerField>[]>([]);
  const [conflict] = conflicts;
  const { control, handleSubmit, setError, getValues, setValue, formState } = useForm<Typed>({
    defaultValues: opened,
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const outcome = {
    onSuccess() {
      markSaved();
      notify({ message: t('saved'), tone: 'success' });
      onSaved();
    },
    onError(refusal: Refusal) {
      const refused = readRefusedFields(refusal, PARTNER_FIELDS);
      const [problem] = refused.problems;
      setConflicts(refused.conflicts);
      if (problem) setError(problem.field, { message: problem.message }, { shouldFocus: true });
      else if (refused.conflicts.length === 0) notify({ message: refusal.message, tone: 'error' });
    },
  };
  const add = useApiMutation(catalogueApi.addPartner, outcome);
  const edit = useApiMutation(catalogueApi.editPartner, outcome);

  const save = handleSubmit(typed => {
    const body = {
      ...typed,
      firmReference: typed.firmReference.trim(),
      domains: typed.domains.split(/[\s,;]+/).filter(Boolean),
      registerCheckedOn: readTypedDate(typed.registerCheckedOn) ?? '',
    };
    const edited = PARTNER_FIELDS.filter(name => typed[name] !== opened[name]);
    const expected = Object.fromEntries(edited.map(name => [name, opened[name]]));
    if (partner) edit.mutate({ params: { id: partner.id }, body: { ...body, expected } });
    else add.mutate({ body });
  });

  function resolve({ field, to }: EditConflict<PartnerField>, keepsTheirs: boolean) {
    setOpened({ ...opened, [field]: to });
    if (keepsTheirs) setValue(field, to);
    setConflicts(conflicts.filter(other => other.field !== field));
  }

  const checks: Partial<Record<keyof Typed, (text: string) => true | string>> = {
    firmReference: text => FIRM_REFERENCE.test(text.trim()) || t('partner.badReference'),
    registerCheckedOn: text => readTypedDate(text) !== undefined || t('partner.badDate'),
  };

  return (
    <Screen
      title={partner?.name ?? t('partner.add')}
      footer={<Button label={t('save')} busy={add.isPending || edit.isPending} onPress={save} />}
    >
      <View className="gap-4">
        {partner && <PauseToggle partner={partner} />}
        {PARTNER_FIELDS.map(name => (
          <FormField
            {...KEYBOARDS[name]}
            key={name}
            control={control}
            name={name}
            label={t(`partner.fields.${name}`)}
            hint={t(`partner.hints.${name}`)}
            rules={{ required: t('partner.needed'), validate: checks[name] }}
          />
        ))}
      </View>
      {conflict && (
        <ConflictSheet
          label={t(`partner.fields.${conflict.field}`)}
          values={{ was: conflict.from, theirs: conflict.to, mine: getValues(conflict.field) }}
          onChoose={keepsTheirs => resolve(conflict, keepsTheirs)}
          onClose={() => setConflicts([])}
        />
      )}
    </Screen>
  );
}

function PauseToggle({ partner }: { partner: MarketPartner }) {
  const { t } = useTranslation('catalogue');
  const pause = useApiMutation(catalogueApi.pausePartner);
  async function change(paused: boolean) {
    const question = { ...t('partner.pausing', { returnObjects: true }), destructive: true };
    if (paused && !(await ask(question))) return;
    pause.mutate({ params: { id: partner.id }, body: { paused } });
  }
  return (
    <Toggle
      label={t('partner.paused')}
      subtitle={t('partner.pausedHelp')}
      value={partner.paused}
      disabled={pause.isPending}
      onChange={change}
    />
  );
}
