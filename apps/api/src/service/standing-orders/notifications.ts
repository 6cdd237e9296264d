import type { Row } from '@florin/database';
import { formatMoney } from '@florin/money';
import type { NewNotification } from '#service/notifications/notifications.service';

type Order = Row<'standingOrders'>;

const nameKind = ({ frequency }: Order) => (frequency === 'once' ? 'payment' : 'standing order');

const aboutOrder = ({ userId, id }: Order) =>
  ({ userId, subject: { kind: 'standing_order', id } }) as const;

/** This notification is also how an open app learns that the balance has changed. */
export const buildSentNotification = (order: Order, transferId: string): NewNotification => ({
  userId: order.userId,
  type: 'standing_order_sent',
  title: order.frequency === 'once' ? 'Scheduled payment sent' : 'Standing order sent',
  body: `${formatMoney(order.amount, order.currency)} to ${order.payeeName}`,
  subject: { kind: 'transfer', id: transferId },
});

export function buildWarningNotification(order: Order & { shortfall: bigint }): NewNotification {
  const { amount, fee, currency, payeeName, shortfall } = order;
  const show = (minor: bigint) => formatMoney(minor, currency);
  const cost = fee > 0n ? `${show(amount + fee)} with its ${show(fee)} fee` : show(amount);
  return {
    ...aboutOrder(order),
    type: 'standing_order_warning',
    title: `Add money for tomorrow’s payment to ${payeeName}`,
    body: `It needs ${cost}. Your ${currency} wallet is ${show(shortfall)} short of what is due by then.`,
  };
}

export const buildRetryNotification = (order: Order, problem: string): NewNotification => ({
  ...aboutOrder(order),
  type: 'standing_order_retrying',
  title: `Your ${nameKind(order)} to ${order.payeeName} is waiting`,
  body: `${problem} We’ll keep trying until midnight, London time.`,
});

export const buildUnpaidNotification = (order: Order, problem: string): NewNotification => ({
  ...aboutOrder(order),
  type: 'standing_order_failed',
  title: `Your ${nameKind(order)} to ${order.payeeName} was not paid`,
  body: problem,
});
