import type { Transfer, TransferRequest } from '@florin/contract';
import type { Db } from '@florin/database';
import { Result, err, ok } from 'neverthrow';
import { batcher } from '#lib/batcher';
import { perContext, type Context } from '#lib/context';
import { Keys, type Operation } from '#lib/idempotency';
import { readAmount, type Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/transaction';
import type { Caller } from '#service/auth/sessions.service';
import type { Party } from '#service/auth/users.repository';
import { screenName } from '#service/sanctions/sanctions.service';
import { countIfNobody } from './look-ups';
import { PaymentRun } from './payment-run';
import { planOrders, type Order, type Plan } from './plans';
import { readInstruction } from './terms';

type Sender = Pick<Caller, 'id' | 'handle' | 'legalName'>;

/** Reads a request and screens its payee. It calls out, so it comes before any transaction. */
export async function readOrder(
  context: Context,
  { id, handle, legalName }: Sender,
  request: TransferRequest,
): Promise<Outcome<Order>> {
  const read = Result.combine([
    readAmount(request.amount, request.currency),
    readInstruction(context, request),
  ]);
  if (read.isErr()) return err(read.error);
  const [amount, instruction] = read.value;
  const sender: Party = { id, handle, legalName: legalName ?? handle };
  const screening =
    'name' in instruction.to ? await screenName(context, instruction.to.name) : undefined;
  return ok({
    ...instruction,
    sender,
    amount,
    screening,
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
  return countIfNobody(context, sender.id, await queue(context)({ operation, order: order.value }));
}

/** Makes one payment inside the caller's transaction, which has locked the sender. */
export async function sendWithin(
  context: Context,
  tx: Db,
  order: Order,
): Promise<Outcome<Transfer>> {
  const [planned] = (await planOrders(context, tx, [order])) as [Outcome<Plan>];
  if (planned.isErr()) return err(planned.error);
  const run = await PaymentRun.open(context, tx, [planned.value]);
  const paid = run.pay(planned.value);
  await run.save();
  return paid;
}

interface Call {
  operation: Operation;
  order: Order;
}

// A batch whose commit is in doubt runs again, and its keys then tell what was done.
const queue = perContext(context =>
  batcher({ maxSize: 250 }, (calls: Call[]) =>
    inTransaction(context.db, tx => sendAll(context, tx, calls)),
  ),
);

async function sendAll(context: Context, tx: Db, calls: Call[]) {
  const keys = await Keys.claim(
    tx,
    calls.map(call => call.operation),
  );
  const plans = await planOrders(
    context,
    tx,
    calls.map(call => call.order),
  );
  const run = await PaymentRun.open(
    context,
    tx,
    plans.flatMap(plan => (plan.isOk() ? [plan.value] : [])),
  );
  const outcomes = calls.map(
    ({ operation }, index) =>
      keys.earlierAnswer<Transfer>(operation) ??
      (plans[index] as Outcome<Plan>)
        .andThen(plan => run.pay(plan))
        .andTee(response => keys.spend({ ...operation, response })),
  );
  await run.save();
  await keys.save();
  return outcomes;
}
