import type { Row } from '@florin/database';
import { toDecimal } from '@florin/money';
import { londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { inTransaction, lockUsers } from '#lib/transaction';
import { findUser } from '#service/auth/users.repository';
import { notify } from '#service/notifications/notifications.service';
import { readOrder, sendWithin } from '#service/transfers/transfers.service';
import { dateAfter } from './schedule';
import { claimRun, findDueOrders, updateOrder } from './standing-orders.repository';

const ORDERS_AT_A_TIME = 200;

/** Makes every payment that is due, including any whose day passed while Florin was stopped. */
export async function runStandingOrders(context: Context) {
  for (let progressed = true; progressed;) {
    progressed = false;
    for (const order of await findDueOrders(
      context.db,
      londonDay(context.clock.now()),
      ORDERS_AT_A_TIME,
    )) {
      try {
        await run(context, order);
        progressed = true;
      } catch (err) {
        context.log.error({ err, standingOrderId: order.id }, 'A standing order failed');
      }
    }
  }
}

/** The payment and the move to the next date commit together, so each date pays at most once. */
async function run(context: Context, order: Row<'standingOrders'>) {
  const { userId, payee: to, currency, reference } = order;
  const request = { to, amount: toDecimal(order.amount, currency), currency, reference };
  const payment = await readOrder(context, await findUser(context.db, userId), request);

  await inTransaction(context.db, async tx => {
    await lockUsers(tx, [userId]);
    if (!(await claimRun(tx, order, dateAfter(order.nextDate, order.firstDate, order.frequency))))
      return;
    const sent = payment.isOk() ? await sendWithin(context, tx, payment.value) : payment;
    if (sent.isOk()) return;
    await updateOrder(tx, order, { lastProblem: sent.error.detail });
    await notify(context, tx, [
      {
        userId,
        type: 'standing_order_failed',
        title: `Your standing order to ${order.payeeName} was not paid`,
        body: sent.error.detail,
        subject: { kind: 'bank_account', id: order.bankAccountId },
      },
    ]);
  });
}
