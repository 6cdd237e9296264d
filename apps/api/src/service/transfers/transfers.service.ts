import type { Transfer, TransferRequest } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import { batcher } from '#lib/batcher';
import { perContext, type Context } from '#lib/context';
import { Keys, type Operation } from '#lib/idempotency';
import { readAmount, type Outcome } from '#lib/refusal';
import { inTransaction, lockFreeUsers, lockUsers } from '#lib/transaction';
import type { Caller } from '#service/auth/sessions.service';
import { screenName } from '#service/sanctions/sanctions.service';
import { countIfRefused } from './look-ups';
import { PaymentRun } from './payment-run';
import { planOrders, type Order, type Plan } from './plans';
import { readInstruction } from './terms';
import { countWithStatus } from './transfers.repository';

export type Sender = Pick<Caller, 'id' | 'handle' | 'legalName'>;

/** Reads a request and screens its payee. It calls out, so it comes before any transaction. */
export async function readOrder(
  context: Context,
  { id, handle, legalName }: Sender,
  request: TransferRequest,
): Promise<Outcome<Order>> {
  const amount = readAmount(request.amount, request.currency);
  if (amount.isErr()) return err(amount.error);
  const instruction = readInstruction(context, request);
  if (instruction.isErr()) return err(instruction.error);
  const { to } = instruction.value;
  return ok({
    sender: { id, handle, legalName: legalName ?? handle },
    instruction: instruction.value,
    amount: amount.value,
    screening: 'name' in to ? await screenName(context, to.name) : undefined,
    quoteId: request.quoteId?.toLowerCase(),
    expected: request.expected,
  });
}

/** Makes a payment, together with any others that arrive at the same moment. */
export async function send(
  context: Context,
  sender: Sender,
  operation: Operation,
  request: TransferRequest,
): Promise<Outcome<Transfer>> {
  const order = await readOrder(context, sender, request);
  if (order.isErr()) return err(order.error);
  const call = { operation, order: order.value };
  const { ifFree, inTurn } = queues(context);
  const outcome =
    (await ifFree(call)) ?? (await ifFree(call)) ?? ((await inTurn(call)) as Outcome<Transfer>);
  return countIfRefused(context, sender.id, order.value.instruction.to, outcome);
}

/** Makes payments in turn inside the caller's transaction, which has locked their senders. */
export async function sendWithin(context: Context, tx: Db, orders: readonly Order[]) {
  const plans = await planOrders(context, tx, orders);
  const run = await PaymentRun.open(context, tx, plans);
  const outcomes = plans.map(planned => planned.andThen(plan => run.pay(plan)));
  await tx.write(run.writes());
  return outcomes;
}

export const countOpenPayments = async ({ db }: Context) => ({
  pending: await countWithStatus(db, 'pending'),
  flagged: await countWithStatus(db, 'flagged'),
});

interface Call {
  operation: Operation;
  order: Order;
}

/**
 * A batch leaves out any sender who is busy in another, rather than keep the rest waiting; one who
 * stays busy joins the queue that waits. A batch whose commit is in doubt runs again, and its keys
 * then tell what was done.
 */
const queues = perContext(context => ({
  ifFree: batcher({ maxSize: 64, concurrency: 3, worthAnother: 40 }, (calls: Call[]) =>
    sendAll(context, calls, lockFreeUsers),
  ),
  inTurn: batcher({ maxSize: 250 }, (calls: Call[]) => sendAll(context, calls, waitForTurns)),
}));

const waitForTurns: typeof lockFreeUsers = (tx, userIds) =>
  lockUsers(tx, userIds).then(() => new Set());

/** Three round trips, however many payments. A call whose sender was busy gets no outcome. */
function sendAll(context: Context, calls: Call[], takeTurns: typeof lockFreeUsers) {
  const operations = calls.map(call => call.operation);
  const orders = calls.map(call => call.order);
  const senderIds = orders.map(order => order.sender.id);
  return inTransaction(context.db, async (tx, writeLast) => {
    // The turns come first, so that the reads see all that their last holders committed.
    const [busy, keys, plans] = await Promise.all([
      takeTurns(tx, senderIds),
      Keys.ofLockedUsers(tx, operations),
      planOrders(context, tx, orders),
    ]);
    const run = await PaymentRun.open(context, tx, plans);
    const outcomes = operations.map((operation, index) =>
      busy.has(operation.userId)
        ? undefined
        : (keys.earlierAnswer<Transfer>(operation) ??
          (plans[index] as Outcome<Plan>)
            .andThen(plan => run.pay(plan))
            .andTee(response => keys.spend(operation, response))),
    );
    writeLast([...keys.writes(), ...run.writes()]);
    return outcomes;
  });
}
