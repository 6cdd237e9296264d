import type { RefusalCode, Transfer } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { toDecimal } from '@florin/money';
import { batcher } from '#lib/concurrency/batcher';
import { londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { notify, type NewNotification } from '#service/notifications/notifications.service';
import {
  parsePaymentRequest,
  type PaymentRequest,
  type Sender,
} from '#service/transfers/payment-request';
import { sendWithin } from '#service/transfers/transfers.service';
import {
  buildRetryNotification,
  buildSentNotification,
  buildUnpaidNotification,
} from './notifications';
import { earliestRuns, moveOn, type Run } from './schedule';
import {
  findDueOrders,
  lockOrders,
  saveRunStates,
  type DueOrder,
  type RunState,
} from './standing-orders.repository';

const RUNS_AT_A_TIME = 500;

/** These can clear up within the day. Any other refusal skips the date at once. */
const RETRIED: RefusalCode[] = ['insufficient_funds', 'price_unavailable', 'liquidity_short'];

/** An order, the dates that it pays in this batch, and the payment that it makes on each. */
interface BatchItem {
  order: DueOrder;
  runs: Run<DueOrder>[];
  request: Outcome<PaymentRequest>;
}

/**
 * Makes every payment that is due, oldest first, including any missed while Florin was stopped.
 * It finds the orders to retry by their wallets' balances, so money that arrives does no extra work.
 */
export async function runStandingOrders(context: Context) {
  const today = londonDay(context.clock.now());
  const enqueue = batcher({ maxSize: RUNS_AT_A_TIME }, (items: BatchItem[]) =>
    inTransaction(context.db, tx => payAll(context, tx, items, today)).then(() => items),
  );
  // An order that throws or has been retried waits for the job's next tick, and holds up no other.
  const setAsideIds: string[] = [];
  const setAside = (standingOrderId: string) => (err: unknown) => {
    setAsideIds.push(standingOrderId);
    context.log.error({ err, standingOrderId }, 'A standing order failed');
  };

  for (;;) {
    const due = await findDueOrders(context.db, today, setAsideIds, RUNS_AT_A_TIME);
    if (due.length === 0) return;
    const items: BatchItem[] = [];
    for (const [order, runs] of earliestRuns(due, today, RUNS_AT_A_TIME)) {
      if (isRetryingOn(order, today)) setAsideIds.push(order.id);
      await parseOrderPayment(context, { ...order, id: order.userId }, order).then(
        request => items.push({ order, runs, request }),
        setAside(order.id),
      );
    }
    await Promise.all(items.map(item => enqueue(item).catch(setAside(item.order.id))));
  }
}

const isRetryingOn = ({ isRetrying, nextDate }: DueOrder, date: string) =>
  isRetrying && nextDate === date;

export function parseOrderPayment(
  context: Context,
  sender: Sender,
  order: Row<'standingOrders'>,
  amount = toDecimal(order.amount, order.currency),
) {
  const { payee: to, currency, recipientCurrency, reference } = order;
  const body = { to, amount, currency, recipientCurrency, reference };
  return parsePaymentRequest(context, sender, body);
}

/**
 * The payments and the moves to the next dates commit together, so each date pays at most once. An
 * order that was run or changed since it was read has a new version, and is left to be read again.
 */
async function payAll(context: Context, tx: Db, items: BatchItem[], today: string) {
  const orders = items.map(({ order }) => order);
  await lockUsers(
    tx,
    orders.map(({ userId }) => userId),
  );
  const versions = await lockOrders(tx, orders);
  const runs = items
    .filter(({ order }) => versions.get(order.id) === order.version)
    .flatMap(({ runs, request }) => runs.map(run => ({ ...run, request })))
    .sort((a, b) => a.place - b.place);
  if (runs.length === 0) return;

  const results = await sendWithin(context, tx, runs);
  const changes = results.flatMap(run => decideRun(run, run.outcome, today) ?? []);
  if (changes.length === 0) return;
  // An order that paid several dates keeps the state of the last.
  await saveRunStates(tx, [...new Map(changes.map(({ state }) => [state.id, state])).values()]);
  await notify(
    context,
    tx,
    changes.flatMap(({ notification }) => notification ?? []),
  );
}

/** What a run leaves its order as, and tells its owner. A retry that fails changes nothing. */
function decideRun(
  { order, date }: Run<DueOrder>,
  outcome: Outcome<Transfer>,
  today: string,
): { state: RunState; notification?: NewNotification } | undefined {
  const movedOn = { id: order.id, ...moveOn(order, date), isRetrying: false };
  if (outcome.isOk()) {
    const { id, status } = outcome.value;
    return {
      state: { ...movedOn, lastProblem: null, lastTransferId: id },
      notification: status === 'flagged' ? undefined : buildSentNotification(order, id),
    };
  }
  const { code, detail } = outcome.error;
  const unpaid = { ...movedOn, lastProblem: detail, lastTransferId: null };
  if (date < today || !RETRIED.includes(code))
    return { state: unpaid, notification: buildUnpaidNotification(order, detail) };
  if (isRetryingOn(order, date)) return undefined;
  return {
    state: { ...unpaid, status: 'active', nextDate: date, isRetrying: true },
    notification: buildRetryNotification(order, detail),
  };
}
