import type { Transfer } from '@florin/contract';
import { err } from 'neverthrow';
import { batcher } from '#lib/concurrency/batcher';
import { perContext, type Context } from '#lib/context';
import { IdempotencyKeys, type Operation } from '#lib/idempotency/operations';
import { BUSY, type Outcome } from '#lib/refusal';
import { inTransaction, lockUsersThenRead } from '#lib/database/transaction';
import { PaymentBatch } from './payment-batch';
import type { PaymentRequest } from './payment-request';
import { loadPricer } from './pricing';

interface QueueItem {
  operation: Operation;
  request: PaymentRequest;
}

/**
 * The non-blocking queue skips a sender whose lock is held elsewhere, so that one busy sender does
 * not hold up a whole batch. The blocking queue waits for the locks.
 */
const getQueues = perContext(context => ({
  nonBlocking: batcher({ maxSize: 64, concurrency: 3, bypassStalled: true }, (items: QueueItem[]) =>
    runBatch(context, items, { wait: false }),
  ),
  blocking: batcher({ maxSize: 250 }, (items: QueueItem[]) =>
    runBatch(context, items, { wait: true }),
  ),
}));

/** Makes a payment in a batch with any others that arrive at the same moment. */
export async function schedulePayment(
  context: Context,
  item: QueueItem,
): Promise<Outcome<Transfer>> {
  const { nonBlocking, blocking } = getQueues(context);
  // The blocking queue is the last resort, because it runs only one batch at a time.
  for (const enqueue of [nonBlocking, nonBlocking, blocking]) {
    const outcome = await enqueue(item);
    if (outcome) return outcome;
  }
  return err(BUSY);
}

/**
 * Takes three round trips, however many payments there are. A skipped payment has no outcome. It is
 * safe to run again when a commit is in doubt, because the idempotency keys show what was made.
 */
function runBatch(context: Context, items: QueueItem[], { wait }: { wait: boolean }) {
  const operations = items.map(item => item.operation);
  const requests = items.map(item => item.request);
  const userIds = requests.map(request => request.sender.id);

  return inTransaction(context.db.priority, async (tx, writeLast) => {
    // 1. Lock the senders, then read their idempotency keys, payees and quotes.
    const { skipped, found } = await lockUsersThenRead(tx, { userIds, wait }, () =>
      Promise.all([IdempotencyKeys.readLocked(tx, operations), loadPricer(context, tx, requests)]),
    );
    const [keys, price] = found;
    const priced = items.map(({ operation, request }) => ({ operation, payment: price(request) }));

    // 2. Read the balances and the 24-hour totals, then decide each payment in memory.
    const payments = priced.map(item => item.payment);
    const batch = await PaymentBatch.open(context, tx, payments);
    const outcomes = priced.map(({ operation, payment }) => {
      if (skipped.has(operation.userId)) return undefined;
      return (
        keys.replay<Transfer>(operation) ??
        batch.pay(payment).andTee(transfer => keys.record(operation, transfer))
      );
    });

    // 3. Write everything and commit.
    writeLast([...keys.writes(), ...batch.writes()]);
    return outcomes;
  });
}
