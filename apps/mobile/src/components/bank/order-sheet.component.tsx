import { standingOrdersApi, type StandingOrder, type UpcomingPayment } from '@florin/contract';
import { toMinor } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { AmountField } from '@/components/shared/amount-field.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Text } from '@/components/shared/text.component';
import { useAmount } from '@/hooks/useAmount';
import { useOnline } from '@/hooks/useOnline';
import { showDate } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';
import { notify } from '@/state/notice.state';
import { ask } from '@/state/question.state';
import { OrderFacts } from './order-facts.component';

interface Props {
  order: StandingOrder & Partial<UpcomingPayment>;
  onClose: () => void;
}

/** An active order, with all that its owner can do to it. */
export function OrderSheet({ order, onClose }: Props) {
  const { t } = useTranslation('bank', { keyPrefix: 'orders' });
  const online = useOnline();
  const [isEditing, setEditing] = useState(false);
  const { id, payee, version, frequency, nextDate } = order;
  const kind = frequency === 'once' ? 'once' : 'repeating';
  const skip = useApiMutation(standingOrdersApi.skip, {
    onError: 'inline',
    onSuccess(skipped) {
      onClose();
      notify({ message: t('skipped', { date: showDate(skipped.nextDate) }), tone: 'success' });
    },
  });
  const cancel = useApiMutation(standingOrdersApi.cancel, {
    onSuccess() {
      onClose();
      notify(t(`cancelled.${kind}`));
    },
  });

  async function confirmSkip() {
    const title = t('skipTitle', { date: showDate(nextDate) });
    if (await ask({ title, body: t('skipBody', { payee }), confirmLabel: t('skipConfirm') }))
      skip.mutate({ params: { id }, body: { version } });
  }

  if (isEditing) return <AmountSheet order={order} onClose={() => setEditing(false)} />;
  return (
    <Sheet
      open
      title={payee}
      onClose={onClose}
      footer={
        <>
          {skip.error && <Callout tone="error" message={skip.error.message} />}
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              inRow
              label={t('changeAmount')}
              disabled={!online}
              onPress={() => setEditing(true)}
            />
            {kind === 'repeating' && (
              <Button
                variant="secondary"
                inRow
                label={t('skip')}
                busy={skip.isPending}
                disabled={!online}
                onPress={() => void confirmSkip()}
              />
            )}
          </View>
          <Button
            variant="danger"
            label={t(`cancel.${kind}`)}
            busy={cancel.isPending}
            disabled={!online}
            onPress={() => cancel.mutate({ params: { id } })}
          />
        </>
      }
    >
      <OrderProblem order={order} />
      <OrderFacts order={order} />
      {kind === 'repeating' && (
        <Text variant="small" tone="muted" className="pt-4">
          {t('cancelBody', { payee })}
        </Text>
      )}
    </Sheet>
  );
}

function OrderProblem({ order }: Pick<Props, 'order'>) {
  const { t } = useTranslation('bank', { keyPrefix: 'orders' });
  const { shortfall, currency, isRetrying, lastProblem } = order;
  const advice = shortfall && t('addMoney', { amount: showMoney(shortfall, currency), currency });
  if (isRetrying)
    return (
      <Callout
        tone="warning"
        title={t('waiting')}
        message={`${advice ?? lastProblem} ${t('retrying')}`}
      />
    );
  return (
    <View className="gap-2">
      {!!advice && <Callout tone="warning" message={advice} />}
      {!!lastProblem && <Callout tone="warning" title={t('missed')} message={lastProblem} />}
    </View>
  );
}

function AmountSheet({ order: { id, payee, currency, version, ...order }, onClose }: Props) {
  const { t } = useTranslation('bank');
  const online = useOnline();
  const amount = useAmount(currency, toMinor(order.amount, currency));
  const change = useApiMutation(standingOrdersApi.changeAmount, {
    summary:
      amount.decimal &&
      t('orders.changeSummary', { payee, amount: showMoney(amount.decimal, currency) }),
    onError: 'inline',
    onSuccess() {
      onClose();
      notify({ message: t('orders.changed'), tone: 'success' });
    },
  });
  const save = () =>
    amount.decimal && change.mutate({ params: { id }, body: { amount: amount.decimal, version } });

  return (
    <Sheet
      open
      title={t('orders.changeAmount')}
      onClose={onClose}
      footer={
        <Button
          label={t('orders.saveAmount')}
          busy={change.isPending}
          disabled={!online || !amount.decimal}
          onPress={save}
        />
      }
    >
      <AmountField
        autoFocus
        label={t('order.amount')}
        amount={amount}
        error={change.variables?.body.amount === amount.decimal ? change.error?.message : undefined}
        hint={t(order.frequency === 'once' ? 'orders.changeOnce' : 'orders.changeAll')}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
