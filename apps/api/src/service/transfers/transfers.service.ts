import type { Transfer, TransferRequest } from '@florin/contract';
import type { Db } from '@florin/database';
import { err } from 'neverthrow';
import type { Context } from '#lib/context';
import type { Operation } from '#lib/idempotency/operations';
import type { Outcome } from '#lib/refusal';
import { countIfRefused } from './look-ups';
import { PaymentBatch } from './payment-batch';
import { parsePaymentRequest, type PaymentRequest, type Sender } from './payment-request';
import { loadPricer } from './pricing';
import { schedulePayment } from './scheduler';
import { IS_IN_REVIEW, IS_PENDING } from './status';
import { countTransfers } from './transfers.repository';

export type { TransferRow } from './transfers.repository';

/** Makes a payment, at most once for its idempotency key. */
export async function send(
  context: Context,
  sender: Sender,
  operation: Operation,
  body: TransferRequest,
): Promise<Outcome<Transfer>> {
  const request = await parsePaymentRequest(context, sender, body);
  if (request.isErr()) return err(request.error);
  const outcome = await schedulePayment(context, { operation, request: request.value });
  return countIfRefused(context, sender.id, request.value.to, outcome);
}

/**
 * Makes each item's payment, in order, inside a transaction that has already locked the senders.
 * Returns the items with their outcomes. A request that was already refused stays refused.
 */
export async function sendWithin<Item extends { request: Outcome<PaymentRequest> }>(
  context: Context,
  tx: Db,
  items: readonly Item[],
) {
  const requests = items.flatMap(({ request }) => (request.isOk() ? [request.value] : []));
  const price = await loadPricer(context, tx, requests);
  const priced = items.map(item => ({ item, payment: item.request.andThen(price) }));
  const payments = priced.map(({ payment }) => payment);
  const batch = await PaymentBatch.open(context, tx, payments);
  const results = priced.map(({ item, payment }) => ({ ...item, outcome: batch.pay(payment) }));
  await tx.write(batch.writes());
  return results;
}

export const countOpenPayments = async ({ db }: Context) => ({
  pending: await countTransfers(db, IS_PENDING),
  flagged: await countTransfers(db, IS_IN_REVIEW),
});
