import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { notFound, orThrow, refuse, type Outcome } from '#lib/refusal';
import { findUser } from '#service/auth/users.repository';
import { post, postAll } from '#service/ledger/ledger.service';
import { notify } from '#service/notifications/notifications.service';
import { tellRecipient, tellSender } from './news';
import { bankReturn, delivery, refund, settlement } from './postings';
import {
  insertMessage,
  lockTransfers,
  updateTransfers,
  type TransferRow,
} from './transfers.repository';

// What becomes of a payment after it is made. Each takes rows that its caller has locked.

/** The bank has paid these. Any that is no longer pending is left as it is. */
export async function completeTransfers(
  context: Context,
  tx: Db,
  transfers: readonly TransferRow[],
) {
  const pending = transfers.filter(({ status }) => status === 'pending');
  if (pending.length === 0) return;
  await postAll(context, tx, pending.map(settlement));
  await updateTransfers(
    tx,
    pending.map(({ id }) => id),
    { status: 'completed', completedAt: context.clock.now() },
  );
  await notify(
    context,
    tx,
    pending.map(transfer => tellSender('payment_completed', transfer)),
  );
}

/** The bank would not make this payment, so all of it goes back. Does nothing unless it is pending. */
export async function failTransfer(
  context: Context,
  tx: Db,
  transfer: TransferRow,
  reason: string,
) {
  if (transfer.status !== 'pending') return;
  await refundTransfer(context, tx, transfer, 'failed', reason);
  await notify(context, tx, [tellSender('payment_failed', transfer)]);
}

/** The payee's bank has sent this payment back. Does nothing if it has already been refunded. */
export async function returnTransfer(
  context: Context,
  tx: Db,
  transfer: TransferRow,
  reason: string,
  cameBack = transfer.receivedAmount,
) {
  if (transfer.recipientId || !['pending', 'completed'].includes(transfer.status)) return;
  // A return can be the first that we hear of a payment having left.
  const unsettled = transfer.status === 'pending' ? settlement(transfer) : [];
  orThrow(await post(context, tx, [...unsettled, ...bankReturn(transfer, cameBack)]));
  await updateTransfers(tx, [transfer.id], {
    status: 'failed',
    failure: 'returned',
    failureReason: reason,
    failedAt: context.clock.now(),
  });
  await notify(context, tx, [tellSender('payment_returned', transfer)]);
}

/** Gives back the amount and the fee of a payment that is still held. */
export async function refundTransfer(
  context: Context,
  tx: Db,
  transfer: TransferRow,
  failure: 'undone' | 'failed' | 'rejected',
  failureReason: string,
) {
  orThrow(await post(context, tx, refund(transfer)));
  const status = failure === 'rejected' ? failure : 'failed';
  await updateTransfers(tx, [transfer.id], {
    status,
    failure,
    failureReason,
    failedAt: context.clock.now(),
  });
}

interface Case {
  id: string;
  reviewerId: string;
}

export async function decideTransfer(
  context: Context,
  tx: Db,
  { approve, ...which }: Case & { approve: boolean },
) {
  return (await lockCase(tx, which)).asyncMap(async transfer => {
    await updateTransfers(tx, [transfer.id], { decidedAt: context.clock.now() });
    await (approve ? approveTransfer : rejectTransfer)(context, tx, transfer);
    return transfer;
  });
}

export async function askSender(
  context: Context,
  tx: Db,
  { text, ...which }: Case & { text: string },
) {
  return (await lockCase(tx, which)).asyncMap(async transfer => {
    await insertMessage(tx, {
      transferId: transfer.id,
      author: 'reviewer',
      text,
      createdAt: context.clock.now(),
    });
    await notify(context, tx, [tellSender('payment_question', transfer)]);
    return transfer;
  });
}

async function lockCase(tx: Db, { id, reviewerId }: Case): Promise<Outcome<TransferRow>> {
  const [transfer] = await lockTransfers(tx, [id]);
  if (!transfer?.reviewDueAt) return notFound('payment');
  if ([transfer.senderId, transfer.recipientId].includes(reviewerId)) {
    return refuse('forbidden', 'Another reviewer must decide a payment from or to you.');
  }
  return transfer.status === 'flagged'
    ? ok(transfer)
    : refuse('already_decided', 'This payment has already been decided.');
}

async function approveTransfer(context: Context, tx: Db, transfer: TransferRow) {
  const { id, senderId, recipientId } = transfer;
  const now = context.clock.now();
  const news = [tellSender('payment_approved', transfer)];
  if (recipientId) {
    const { handle, legalName } = await findUser(tx, senderId);
    const sender = { id: senderId, handle, legalName: legalName ?? handle };
    const { transactionId } = orThrow(
      await post(context, tx, delivery(transfer, sender, recipientId)),
    );
    news.push(tellRecipient(transfer, sender, recipientId, transactionId));
  }
  await updateTransfers(
    tx,
    [id],
    recipientId
      ? { status: 'completed', completedAt: now }
      : { status: 'pending', dispatchAt: now },
  );
  await notify(context, tx, news);
}

async function rejectTransfer(context: Context, tx: Db, transfer: TransferRow) {
  const reason = transfer.cancelRequestedAt
    ? 'Cancelled, as you asked.'
    : 'We could not make this payment.';
  await refundTransfer(context, tx, transfer, 'rejected', reason);
  await notify(context, tx, [tellSender('payment_rejected', transfer)]);
}
