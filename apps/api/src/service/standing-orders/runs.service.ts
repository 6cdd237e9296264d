import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import { batcher } from '#lib/batcher';
import { londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { inTransaction, lockUsers } from '#lib/transaction';
import { notify, type News } from '#service/notifications/notifications.service';
import type { Order } from '#service/transfers/plans';
import { readOrder, sendWithin } from '#service/transfers/transfers.service';
import { earliestRuns, type Run } from './schedule';
import {
  findDueOrders,
  lockOrders,
  moveOrdersOn,
  type DueOrder,
} from './standing-orders.repository';

const RUNS_AT_A_TIME = 500;

/** One order's share of a batch. */
interface Turn {
  order: DueOrder;
  runs: Run<DueOrder>[];
  payment: Outcome<Order>;
}

/** Makes every payment that is due, oldest first, including any missed while Florin was stopped. */
export async function runStandingOrders(context: Context) {
  const today = londonDay(context.clock.now());
  const take = batcher({ maxSize: RUNS_AT_A_TIME }, (turns: Turn[]) =>
    inTransaction(context.db, tx => payAll(context, tx, turns)).then(() => turns),
  );
  // One that cannot be run waits for the job's next turn, and holds no other up.
  const stuckIds: string[] = [];
  const setAside = (standingOrderId: string) => (err: unknown) => {
    stuckIds.push(standingOrderId);
    context.log.error({ err, standingOrderId }, 'A standing order failed');
  };

  for (;;) {
    const due = await findDueOrders(context.db, today, stuckIds, RUNS_AT_A_TIME);
    if (due.length === 0) return;
    const turns: Turn[] = [];
    for (const [order, runs] of earliestRuns(due, today, RUNS_AT_A_TIME)) {
      await paymentOf(context, order).then(
        payment => turns.push({ order, runs, payment }),
        setAside(order.id),
      );
    }
    await Promise.all(turns.map(turn => take(turn).catch(setAside(turn.order.id))));
  }
}

function paymentOf(context: Context, order: DueOrder) {
  const { userId: id, handle, legalName, payee: to, currency, reference } = order;
  const amount = toDecimal(order.amount, currency);
  return readOrder(context, { id, handle, legalName }, { to, amount, currency, reference });
}

/** The payments and the moves to the next dates commit together, so each date pays at most once. */
async function payAll(context: Context, tx: Db, turns: Turn[]) {
  const orders = turns.map(({ order }) => order);
  await lockUsers(
    tx,
    orders.map(({ userId }) => userId),
  );
  const nextDates = await lockOrders(tx, orders);
  const runs = turns
    .filter(({ order }) => nextDates.get(order.id) === order.nextDate)
    .flatMap(({ runs, payment }) => runs.map(run => ({ ...run, payment })))
    .sort((a, b) => a.place - b.place);
  if (runs.length === 0) return;

  const payable = runs.flatMap(({ payment }) => (payment.isOk() ? [payment.value] : []));
  const sent = await sendWithin(context, tx, payable);
  const results = runs.map(({ order, nextDate, payment }) => {
    const outcome = payment.isOk() ? sent.shift() : payment;
    return { order, nextDate, lastProblem: outcome?.isErr() ? outcome.error.detail : null };
  });
  const latest = new Map(results.map(({ order: { id }, ...state }) => [id, { id, ...state }]));
  await moveOrdersOn(tx, [...latest.values()]);
  await notify(
    context,
    tx,
    results.flatMap(({ order, lastProblem }) => (lastProblem ? notPaid(order, lastProblem) : [])),
  );
}

const notPaid = ({ userId, payeeName, bankAccountId }: DueOrder, body: string): News => ({
  userId,
  type: 'standing_order_failed',
  title: `Your standing order to ${payeeName} was not paid`,
  body,
  subject: { kind: 'bank_account', id: bankAccountId },
});
