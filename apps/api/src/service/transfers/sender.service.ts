import type { Transfer } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import { addCustomerMessage, findMessages } from '#service/conversations/conversations.service';
import { refundTransfer } from './lifecycle.service';
import { canUndo, isInReview } from './status';
import { presentTransfer } from './transfer-view';
import {
  findTransfer,
  lockTransfers,
  updateTransfer,
  type TransferRow,
} from './transfers.repository';

// What a sender can do with a payment that they have made.

const NOT_IN_REVIEW = refuse('already_decided', 'This payment is not in review any more.');

export async function readTransfer(
  { clock }: Context,
  db: Db,
  senderId: string,
  id: string,
): Promise<Outcome<Transfer>> {
  const transfer = await findTransfer(db, id);
  if (transfer?.senderId !== senderId) return notFound('payment');
  return ok(
    presentTransfer(transfer, clock.now(), transfer.reviewDueAt ? await findMessages(db, id) : []),
  );
}

export const undoTransfer = (context: Context, senderId: string, id: string) =>
  changeOwnTransfer(context, senderId, id, async (tx, transfer) => {
    if (transfer.failure === 'undone') return ok();
    if (isInReview(transfer))
      return refuse('wrong_state', 'This payment is in review. You can ask to cancel it.');
    if (!canUndo(transfer))
      return refuse('already_decided', 'It is too late to undo this payment.');
    return ok(await refundTransfer(context, tx, transfer, 'undo', 'You undid this payment.'));
  });

export const answerReviewer = (context: Context, senderId: string, id: string, text: string) =>
  changeOwnTransfer(context, senderId, id, async (tx, transfer) => {
    if (!isInReview(transfer)) return NOT_IN_REVIEW;
    return addCustomerMessage(context, tx, id, text);
  });

export const askToCancel = (context: Context, senderId: string, id: string) =>
  changeOwnTransfer(context, senderId, id, async (tx, transfer) => {
    if (!isInReview(transfer)) return NOT_IN_REVIEW;
    return ok(
      await updateTransfer(tx, id, {
        cancelRequestedAt: transfer.cancelRequestedAt ?? context.clock.now(),
      }),
    );
  });

/** Runs `work` on the sender's locked payment, and returns the payment as it then stands. */
const changeOwnTransfer = (
  context: Context,
  senderId: string,
  id: string,
  work: (tx: Db, transfer: TransferRow) => Promise<Outcome<unknown>>,
) =>
  inTransaction(context.db, async (tx): Promise<Outcome<Transfer>> => {
    const [transfer] = await lockTransfers(tx, [id]);
    if (transfer?.senderId !== senderId) return notFound('payment');
    const done = await work(tx, transfer);
    return done.isErr() ? err(done.error) : readTransfer(context, tx, senderId, id);
  });
