import { PartnerFields, catalogueApi, type MarketPartner } from '@florin/contract';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import type { Refusal } from '@/api/refusal';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { FormField } from '@/components/shared/form-field.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Toggle } from '@/components/shared/toggle.component';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { readTypedDate } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';
import { ask } from '@/state/question.state';

type Typed = Record<keyof PartnerFields, string>;

const NAMES = Object.keys(PartnerFields.properties) as (keyof Typed)[];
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
  const { control, handleSubmit, setError, formState } = useForm<Typed>({
    defaultValues: Object.fromEntries(
      NAMES.map(name => [name, [partner?.[name] ?? ''].flat().join(', ')]),
    ),
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const outcome = {
    onSuccess() {
      markSaved();
      notify({ message: t('saved'), tone: 'success' });
      onSaved();
    },
    onError({ problem, message }: Refusal) {
      const name = NAMES.find(each => problem?.field?.startsWith(each));
      if (name) setError(name, { message }, { shouldFocus: true });
      else notify({ message, tone: 'error' });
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
    if (partner) edit.mutate({ params: { id: partner.id }, body });
    else add.mutate({ body });
  });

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
        {NAMES.map(name => (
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
