import type { StandingOrder, UpcomingPayment } from '@florin/contract';
import type { ListRowProps } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { i18n } from '@/locales';
import { showDate } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';

type Order = StandingOrder & Partial<UpcomingPayment>;

const t = i18n.getFixedT(null, 'bank');

function describeState({ frequency, nextDate, isRetrying, shortfall, currency, ...order }: Order) {
  const date = showDate(nextDate);
  if (shortfall) {
    const amount = showMoney(shortfall, currency);
    return t(isRetrying ? 'orders.shortToday' : 'orders.short', { amount, date });
  }
  if (isRetrying) return t('orders.waiting');
  if (order.lastProblem) return t('orders.missed');
  return frequency === 'once'
    ? date
    : t('orders.next', { frequency: t(`frequency.${frequency}`), date });
}

export const buildOrderRow = (order: Order): ListRowProps => ({
  title: [order.payee, order.reference].filter(Boolean).join(' · '),
  subtitle: describeState(order),
  trailing: <MoneyText amount={order.amount} asset={order.currency} />,
});
