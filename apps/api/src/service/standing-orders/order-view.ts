import type { StandingOrder } from '@florin/contract';
import type { Row } from '@florin/database';
import { toDecimal } from '@florin/money';

/** A payment can fail days after it was made, so the reason is read from the payment itself. */
export const presentOrder = (
  order: Row<'standingOrders'>,
  failureReasons?: Map<string, string | null>,
): StandingOrder => ({
  id: order.id,
  bankAccountId: order.bankAccountId,
  payee: order.payeeName,
  to: order.payee,
  amount: toDecimal(order.amount, order.currency),
  fee: toDecimal(order.fee, order.currency),
  currency: order.currency,
  recipientCurrency: order.recipientCurrency === order.currency ? null : order.recipientCurrency,
  reference: order.reference,
  frequency: order.frequency,
  nextDate: order.nextDate,
  status: order.status,
  isRetrying: order.isRetrying,
  lastProblem: order.lastTransferId
    ? (failureReasons?.get(order.lastTransferId) ?? null)
    : order.lastProblem,
  version: order.version,
});
