import { describeRecipient } from '@florin/banking';
import { FREQUENCIES, standingOrdersApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { CheckedPayee } from '@/components/bank/checked-payee.component';
import { OrderFacts } from '@/components/bank/order-facts.component';
import { ChipField } from '@/components/shared/chip-field.component';
import { FormField } from '@/components/shared/form-field.component';
import { MoneyAction } from '@/components/shared/money-action.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { useOrderForm } from '@/hooks/bank/useOrderForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';

export function NewStandingOrderScreen({ navigation, route }: ScreenProps<'NewStandingOrder'>) {
  const { t } = useTranslation('bank');
  const { bankAccountId, currency } = route.params;
  const { form, found } = useOrderForm(bankAccountId, currency);
  const { control } = form;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const preview = useApiMutation(standingOrdersApi.preview, { refreshes: [], onError: 'inline' });
  const create = useMoneyCall(standingOrdersApi.create, {
    onDone() {
      notify({ message: t('order.created'), tone: 'success' });
      allowLeaving();
      navigation.goBack();
    },
  });

  if (preview.isSuccess) {
    const { body } = preview.variables;
    const terms = { reference: '', ...body, ...preview.data };
    const lead = t(`order.summary.${body.frequency}`, { amount: showMoney(body.amount, currency) });
    return (
      <Screen
        title={
          <>
            {`${lead} `}
            <Text variant="title" tone="link">
              {terms.payee}
            </Text>
          </>
        }
        onBack={() => {
          create.reset();
          preview.reset();
        }}
        footer={
          <MoneyAction
            call={create}
            label={t('order.confirm')}
            onPress={() => create.send({ body }, `${lead} ${terms.payee}`)}
          />
        }
      >
        <CheckedPayee to={body.to} />
        <OrderFacts order={terms} />
        <Text variant="small" tone="muted" className="pt-4">
          {t('order.shortFunds')}
        </Text>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('orders.add')}
      footer={
        <MoneyAction
          call={preview}
          label={t('order.review')}
          onPress={form.handleSubmit(body => preview.mutate({ body }))}
        />
      }
    >
      <View className="gap-4">
        <FormField
          control={control}
          name="to"
          label={t('order.to')}
          hint={found ? describeRecipient(found) : t('order.toHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {found && !('handle' in found) && (
          <FormField
            control={control}
            name="name"
            label={t('order.name')}
            placeholder={found.name}
            autoCapitalize="words"
          />
        )}
        <FormField
          control={control}
          name="amount"
          label={t('order.amount')}
          inputMode="decimal"
          trailing={
            <Text variant="smallStrong" tone="muted">
              {currency}
            </Text>
          }
        />
        <FormField control={control} name="reference" label={t('order.referenceOptional')} />
        <ChipField
          label={t('order.repeats')}
          options={FREQUENCIES.map(value => ({ value, label: t(`frequency.${value}`) }))}
          value={form.watch('frequency')}
          onChange={frequency => form.setValue('frequency', frequency)}
        />
        <FormField
          control={control}
          name="start"
          label={t('order.start')}
          placeholder={t('order.startPlaceholder')}
          hint={t('order.startHint')}
          keyboardType="numbers-and-punctuation"
        />
      </View>
    </Screen>
  );
}
