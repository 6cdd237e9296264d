import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { notFound, orThrow, refuse, type Outcome } from '#lib/refusal';
import { isClosed } from '#service/auth/revocation';
import { findUser } from '#service/auth/users.service';
import { addReviewerMessage } from '#service/conversations/conversations.service';
import { post, postAll } from '#service/ledger/ledger.service';
import type { Money } from '#service/ledger/legs';
import { notify } from '#service/notifications/notifications.service';
import {
  buildReturnNotification,
  buildRecipientNotification,
  buildSenderNotification,
} from './notifications';
import { bankReturn, delivery, refund, settlement } from './postings';
import { resolveRequestInReview } from './requested-payments';
import { applyTransition, canTransition, isInReview, isPending } from './status';
import { lockTransfers, updateTransfer, type TransferRow } from './transfers.repository';

// What happens to a payment after it is made. A function that takes a row expects it to be locked.

/** The bank has paid these. Any that is no longer pending is left as it is. */
export async function completeTransfers(
  context: Context,
  tx: Db,
  transfers: readonly TransferRow[],
) {
  const pending = transfers.filter(transfer => canTransition(transfer, 'settle'));
  if (pending.length === 0) return;
  await postAll(context, tx, pending.map(settlement));
  const ids = pending.map(({ id }) => id);
  await applyTransition(tx, ids, 'settle', { completedAt: context.clock.now() });
  await notify(
    context,
    tx,
    pending.map(transfer => buildSenderNotification('payment_completed', transfer)),
  );
}

/** Refunds a payment that the bank refused. Does nothing unless it is pending. */
export async function failTransfer(
  context: Context,
  tx: Db,
  transfer: TransferRow,
  reason: string,
) {
  if (!canTransition(transfer, 'fail')) return;
  await refundTransfer(context, tx, transfer, 'fail', reason);
  await notify(context, tx, [buildSenderNotification('payment_failed', transfer)]);
}

/** How much of a payment is still with the banks, and so could yet come back. */
export function returnableAmount(transfer: TransferRow) {
  if (transfer.recipientId || !canTransition(transfer, 'return')) return 0n;
  return transfer.receivedAmount - (transfer.returnedAmount ?? 0n);
}

/**
 * Refunds what the payee's bank sent back, which may be only a part. Returns the updated row.
 * `cameBack` is how much of the payment that is, in the currency that was sent. `credited` is the
 * money that arrived, which differs if a bank converted it on the way.
 */
export async function returnTransfer(
  context: Context,
  tx: Db,
  transfer: TransferRow,
  reason: string,
  cameBack: bigint,
  credited: Money = { asset: transfer.receivedAsset, amount: cameBack },
): Promise<TransferRow> {
  if (cameBack > returnableAmount(transfer))
    throw new Error(`More came back of payment ${transfer.id} than was sent`);
  // A return can arrive before the bank has confirmed the payment, which is then settled first.
  const unsettled = isPending(transfer) ? settlement(transfer) : [];
  orThrow(await post(context, tx, [...unsettled, ...bankReturn(transfer, credited)]));
  const changes = {
    failureReason: transfer.failureReason ?? reason,
    failedAt: transfer.failedAt ?? context.clock.now(),
    returnedAmount: (transfer.returnedAmount ?? 0n) + cameBack,
  };
  const state = await applyTransition(tx, [transfer.id], 'return', changes);
  await notify(context, tx, [buildReturnNotification(transfer, cameBack, credited)]);
  return { ...transfer, ...changes, ...state };
}

/** Gives back the amount and the fee of a payment that is still held. */
export async function refundTransfer(
  context: Context,
  tx: Db,
  transfer: TransferRow,
  transition: 'undo' | 'fail' | 'reject',
  failureReason: string,
) {
  orThrow(await post(context, tx, refund(transfer)));
  await applyTransition(tx, [transfer.id], transition, {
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
  { approve, ...reviewCase }: Case & { approve: boolean },
) {
  const locked = await lockCase(tx, reviewCase);
  const payeeId = locked.unwrapOr(undefined)?.recipientId;
  if (approve && payeeId && (await isClosed(tx, payeeId)))
    return refuse('wrong_state', 'The payee has closed their account. Reject this to refund it.');
  return locked.asyncMap(async transfer => {
    await updateTransfer(tx, transfer.id, { decidedAt: context.clock.now() });
    await resolveRequestInReview(tx, transfer.id, approve, context.clock.now());
    await (approve ? approveTransfer : rejectTransfer)(context, tx, transfer);
    return transfer;
  });
}

export async function askSender(
  context: Context,
  tx: Db,
  { text, ...reviewCase }: Case & { text: string },
) {
  return (await lockCase(tx, reviewCase)).asyncMap(async transfer => {
    await addReviewerMessage(context, tx, transfer.id, text);
    await notify(context, tx, [buildSenderNotification('payment_question', transfer)]);
    return transfer;
  });
}

async function lockCase(tx: Db, { id, reviewerId }: Case): Promise<Outcome<TransferRow>> {
  const [transfer] = await lockTransfers(tx, [id]);
  if (!transfer?.reviewDueAt) return notFound('payment');
  if ([transfer.senderId, transfer.recipientId].includes(reviewerId)) {
    return refuse('forbidden', 'Another reviewer must decide a payment from or to you.');
  }
  return isInReview(transfer)
    ? ok(transfer)
    : refuse('already_decided', 'This payment has already been decided.');
}

async function approveTransfer(context: Context, tx: Db, transfer: TransferRow) {
  const { id, senderId, recipientId } = transfer;
  const now = context.clock.now();
  const notifications = [buildSenderNotification('payment_approved', transfer)];
  if (recipientId) {
    const { handle, legalName } = await findUser(tx, senderId);
    const sender = { id: senderId, handle, legalName: legalName ?? handle };
    const { transactionId } = orThrow(
      await post(context, tx, delivery(transfer, sender, recipientId)),
    );
    notifications.push(buildRecipientNotification(transfer, sender, recipientId, transactionId));
  }
  if (recipientId) await applyTransition(tx, [id], 'approveInApp', { completedAt: now });
  else await applyTransition(tx, [id], 'approveForBank', { dispatchAt: now });
  await notify(context, tx, notifications);
}

async function rejectTransfer(context: Context, tx: Db, transfer: TransferRow) {
  const reason = transfer.cancelRequestedAt
    ? 'Cancelled, as you asked.'
    : 'We could not make this payment.';
  await refundTransfer(context, tx, transfer, 'reject', reason);
  await notify(context, tx, [buildSenderNotification('payment_rejected', transfer)]);
}
