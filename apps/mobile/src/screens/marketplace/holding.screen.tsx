import {
  HOLDING_CATEGORIES,
  HoldingFields,
  holdingsApi,
  type Holding,
  type HoldingCategory,
} from '@florin/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { Button } from '@/components/shared/button.component';
import { ChipField } from '@/components/shared/chip-field.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { FormField } from '@/components/shared/form-field.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { Toggle } from '@/components/shared/toggle.component';
import { useHoldingForm } from '@/hooks/holdings/useHoldingForm';
import { readAmountText } from '@/hooks/useAmount';
import { readTypedDate } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';
import { ask } from '@/state/question.state';

export function HoldingScreen({ navigation, route }: ScreenProps<'Holding'>) {
  const { t } = useTranslation('holdings');
  const id = route.params?.id;
  const holdings = useApi(holdingsApi.list, undefined, { enabled: id !== undefined });
  const holding = holdings.data?.items.find(each => each.id === id);
  const category = HOLDING_CATEGORIES.find(each => each === route.params?.category) ?? 'savings';
  const leave = () => navigation.canGoBack() && navigation.goBack();

  if (!id || holding) return <HoldingForm holding={holding} category={category} onDone={leave} />;
  return (
    <Screen>
      <QueryState query={holdings}>{() => <EmptyState title={t('missing')} />}</QueryState>
    </Screen>
  );
}

interface Props {
  holding: Holding | undefined;
  category: HoldingCategory;
  onDone: () => void;
}

function HoldingForm({ holding, onDone, ...initial }: Props) {
  const { t } = useTranslation('holdings');
  const { form, save, remove, isSaving } = useHoldingForm(holding, initial.category, onDone);
  const { control, setValue } = form;
  const [category, isa] = useWatch({ control, name: ['category', 'isa'] });
  const required = t('form.needed');
  const rateField = {
    control,
    inputMode: 'decimal',
    trailing: <Text tone="muted">{t('form.rateMark')}</Text>,
  } as const;

  function checkAmount(text: unknown) {
    const { decimal, error } = readAmountText(String(text), 'GBP');
    return decimal !== undefined || (error ?? required);
  }
  const checkDate = (text: unknown) =>
    String(text).trim() === '' || readTypedDate(String(text)) !== undefined || t('form.badDate');

  async function confirmRemoval(id: string) {
    const question = { ...t('form.removing', { returnObjects: true }), destructive: true };
    if (await ask(question)) remove.mutate({ params: { id } });
  }

  return (
    <Screen
      title={holding?.name ?? t('add')}
      subtitle={t('form.private')}
      footer={<Button label={t('form.save')} busy={isSaving} onPress={save} />}
    >
      <View className="gap-4">
        <ChipField
          label={t('form.category')}
          value={category}
          onChange={value => setValue('category', value, { shouldDirty: true })}
          options={HOLDING_CATEGORIES.map(value => ({ value, label: t(`categories.${value}`) }))}
        />
        <FormField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.nameHint')}
          maxLength={HoldingFields.properties.name.maxLength}
          rules={{ required }}
        />
        <FormField
          control={control}
          name="amount"
          label={t(`form.amount.${category}`)}
          inputMode="decimal"
          leading={<Text tone="muted">{t('form.poundsMark')}</Text>}
          rules={{ validate: checkAmount }}
        />
        <FormField
          {...rateField}
          name="rate"
          label={t(`form.rate.${category}`)}
          rules={{ required }}
        />
        <FormField
          control={control}
          name="endsOn"
          label={t(`form.endsOn.${category}`)}
          hint={t(`form.endsOnHint.${category}`)}
          placeholder={t('form.datePlaceholder')}
          keyboardType="numbers-and-punctuation"
          rules={{ validate: checkDate }}
        />
        <FormField
          {...rateField}
          name="laterRate"
          label={t('form.laterRate')}
          hint={t('form.laterRateHint')}
        />
        {category === 'savings' && (
          <Toggle
            label={t('form.isa')}
            value={isa}
            onChange={value => setValue('isa', value, { shouldDirty: true })}
          />
        )}
        {holding && (
          <Button
            variant="danger"
            label={t('form.remove')}
            busy={remove.isPending}
            onPress={() => confirmRemoval(holding.id)}
          />
        )}
      </View>
    </Screen>
  );
}
