import { describeRecipient } from '@florin/banking';
import type { StandingOrder } from '@florin/contract';
import { toMinor } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { FactRow } from '@/components/shared/fact-row.component';
import { showDate } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';

export function OrderFacts({ order }: { order: StandingOrder }) {
  const { t } = useTranslation('bank');
  const fee = toMinor(order.fee, order.currency);
  const isOnce = order.frequency === 'once';
  return (
    <>
      <FactRow label={t('order.to')} value={describeRecipient(order.to)} />
      <FactRow label={t('order.amount')} value={showMoney(order.amount, order.currency)} />
      <FactRow
        label={t(isOnce ? 'order.feeOnce' : 'order.fee')}
        value={fee === 0n ? t('order.free') : showMoney(fee, order.currency)}
      />
      {order.recipientCurrency && (
        <FactRow
          label={t('order.theyGet')}
          value={t('order.converted', { currency: order.recipientCurrency })}
        />
      )}
      {!isOnce && <FactRow label={t('order.repeats')} value={t(`frequency.${order.frequency}`)} />}
      <FactRow label={t(isOnce ? 'order.date' : 'order.next')} value={showDate(order.nextDate)} />
      {!!order.reference && <FactRow label={t('order.reference')} value={order.reference} />}
    </>
  );
}
