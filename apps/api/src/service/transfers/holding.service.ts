import { json, type Db, type FlagReason } from '@florin/database';
import { DAY_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { notify } from '#service/notifications/notifications.service';
import { lockUnsentTransfers, type PaymentParty } from './flagging.repository';
import { failTransfer } from './lifecycle.service';
import { buildSenderNotification } from './notifications';
import { applyTransition, isInReview } from './status';
import { updateTransfer, type TransferRow } from './transfers.repository';

/**
 * Puts in review each payment from this sender, or to this payee, that has not left Florin. If the
 * caller holds the sender's lock, no new payment can slip past.
 */
export async function holdUnsentPayments(
  context: Context,
  tx: Db,
  party: PaymentParty,
  reason: FlagReason,
) {
  for (const transfer of await lockUnsentTransfers(tx, party))
    await holdPayment(context, tx, transfer, reason);
}

/** Puts in review a payment that is locked and has not left Florin. */
export async function holdPayment(
  context: Context,
  tx: Db,
  transfer: TransferRow,
  reason: FlagReason,
) {
  const flagReasons = json([...(transfer.flagReasons ?? []), reason]);
  if (isInReview(transfer)) {
    await updateTransfer(tx, transfer.id, { flagReasons });
  } else if (transfer.decidedAt) {
    // A case is decided only once, so one approved a moment ago is refunded instead.
    await failTransfer(context, tx, transfer, 'We could not make this payment.');
  } else {
    const reviewDueAt = after(context.clock.now(), DAY_MS);
    await applyTransition(tx, [transfer.id], 'hold', {
      flagReasons,
      reviewDueAt,
      dispatchAt: null,
    });
    await notify(context, tx, [buildSenderNotification('payment_in_review', transfer)]);
  }
}
