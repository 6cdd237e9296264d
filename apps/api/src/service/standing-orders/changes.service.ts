import type { StandingOrder } from '@florin/contract';
import type { Row } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { requireUnrestricted } from '#service/restrictions/restrictions.service';
import type { Sender } from '#service/transfers/payment-request';
import { pricePayment } from '#service/transfers/pricing';
import { presentOrder } from './order-view';
import { parseOrderPayment } from './runs.service';
import { moveOn } from './schedule';
import { findOrder, lockOrder, updateOrder, type OrderChanges } from './standing-orders.repository';

type Order = Row<'standingOrders'>;

const NOT_FOUND = notFound('standing order');

/** The row lock makes a change wait for a run of the order, and then see what the run did. */
const changeOrder = (
  { db }: Context,
  userId: string,
  id: string,
  decide: (order: Order) => Outcome<OrderChanges>,
) =>
  inTransaction(db, async (tx): Promise<Outcome<StandingOrder>> => {
    const order = await lockOrder(tx, userId, id);
    if (!order) return NOT_FOUND;
    return decide(order).asyncMap(async changes =>
      presentOrder(await updateOrder(tx, order, changes)),
    );
  });

function checkUnchanged(order: Order, version: number): Outcome {
  if (order.status !== 'active') return refuse('wrong_state', 'It has no more payments to make.');
  return order.version === version
    ? ok()
    : refuse('terms_changed', 'This has changed since you saw it. Check it again.');
}

export const cancelStandingOrder = (context: Context, userId: string, id: string) =>
  changeOrder(context, userId, id, ({ status }) =>
    status === 'finished'
      ? refuse('wrong_state', 'Its date has come, so it is too late to cancel. See Activity.')
      : ok({ status: 'cancelled', isRetrying: false }),
  );

export const skipNextPayment = (context: Context, userId: string, id: string, version: number) =>
  changeOrder(context, userId, id, order =>
    checkUnchanged(order, version).map(() => ({
      ...moveOn(order, order.nextDate),
      isRetrying: false,
      lastProblem: null,
    })),
  );

/** The new amount is checked and priced as a new order's would be. */
export async function changeOrderAmount(
  context: Context,
  caller: Sender,
  id: string,
  { amount, version }: { amount: string; version: number },
): Promise<Outcome<StandingOrder>> {
  const found = await findOrder(context.db, caller.id, id);
  if (!found) return NOT_FOUND;
  const allowed = await requireUnrestricted(context.db, caller.id);
  if (allowed.isErr()) return err(allowed.error);
  const request = await parseOrderPayment(context, caller, found, amount);
  if (request.isErr()) return err(request.error);
  const priced = await pricePayment(context, request.value);
  return changeOrder(context, caller.id, id, order =>
    checkUnchanged(order, version)
      .andThen(() => priced)
      .map(payment => ({ amount: payment.amount, fee: payment.fee, warnedFor: null })),
  );
}
