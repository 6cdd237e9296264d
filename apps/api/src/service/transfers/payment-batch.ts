import { UNDO_SECONDS, type Transfer } from '@florin/contract';
import type { Db, FlagReason } from '@florin/database';
import { err } from 'neverthrow';
import { DAY_MS, SECOND_MS, after, later } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import type { Outcome } from '#lib/refusal';
import { LedgerBatch } from '#service/ledger/ledger-batch';
import {
  buildNotificationWrites,
  type NewNotification,
} from '#service/notifications/notifications.service';
import { QUOTE_USED, usedQuoteWrites } from '#service/quotes/quotes.service';
import { findFlagReasons, loadPartyFlags, readSenderTotals } from './flagging';
import { buildRecipientNotification, buildSenderNotification } from './notifications';
import { debitSender, hold, listAccounts, payRecipient } from './postings';
import type { PricedPayment } from './pricing';
import { RequestedPayments } from './requested-payments';
import { isInReview, logStatus } from './status';
import { presentTransfer } from './transfer-view';
import { transferWrites, type SenderTotals, type TransferRow } from './transfers.repository';

/**
 * The payments of one database transaction. Each is decided in memory, against the balances and
 * totals that the earlier ones left, and then all are written together.
 */
export class PaymentBatch {
  private readonly transfers: TransferRow[] = [];
  private readonly notifications: NewNotification[] = [];
  private readonly usedQuoteIds: string[] = [];

  private constructor(
    private readonly context: Context,
    private readonly tx: Db,
    private readonly ledger: LedgerBatch,
    private readonly totals: Map<string, SenderTotals>,
    private readonly findPartyFlags: (payment: PricedPayment) => FlagReason[],
    private readonly requested: RequestedPayments,
  ) {}

  /** The senders must already be locked. */
  static async open(context: Context, tx: Db, priced: readonly Outcome<PricedPayment>[]) {
    const payments = priced.flatMap(payment => (payment.isOk() ? [payment.value] : []));
    const senderIds = payments.map(({ request }) => request.sender.id);
    const [totals, findPartyFlags, ledger, requested] = await Promise.all([
      readSenderTotals(tx, senderIds, context.clock.now()),
      loadPartyFlags(tx, payments),
      LedgerBatch.openUnlocked(context, tx, payments.flatMap(listAccounts)),
      RequestedPayments.lock(tx, payments),
    ]);
    return new PaymentBatch(context, tx, ledger, totals, findPartyFlags, requested);
  }

  /** Makes one of the payments that the batch was opened with. A refusal changes nothing. */
  pay(priced: Outcome<PricedPayment>): Outcome<Transfer> {
    if (priced.isErr()) return err(priced.error);
    const { sender, quoteId, requestId } = priced.value.request;
    if (quoteId && this.usedQuoteIds.includes(quoteId)) return QUOTE_USED;
    const payable = this.requested.check(priced.value);
    if (payable.isErr()) return err(payable.error);
    const totals = this.totals.get(sender.id);
    if (!totals) throw new Error('The payment batch was opened without this sender');
    const partyFlags = this.findPartyFlags(priced.value);
    const transfer = buildTransfer(priced.value, totals, partyFlags, this.ledger.now);
    const paidUserId = isInReview(transfer) ? null : transfer.recipientId;
    const legs = paidUserId ? payRecipient(transfer, sender, paidUserId) : hold(transfer);

    return this.ledger.post([debitSender(transfer), ...legs]).map(posted => {
      const [, recipientEntryId] = posted.entryIds;
      transfer.entryId = posted.transactionId;
      totals.lastSentAt = transfer.createdAt;
      totals.recentGbp += transfer.gbpValue;
      totals.runningGbp = transfer.runningGbp;
      this.transfers.push(transfer);
      this.requested.record(requestId, transfer);
      logStatus(this.tx, transfer.id, transfer);
      if (quoteId) this.usedQuoteIds.push(quoteId);
      if (isInReview(transfer))
        this.notifications.push(buildSenderNotification('payment_in_review', transfer));
      if (paidUserId && recipientEntryId)
        this.notifications.push(
          buildRecipientNotification(transfer, sender, paidUserId, recipientEntryId),
        );
      return presentTransfer(transfer, this.ledger.now);
    });
  }

  /** The ledger goes last, because it takes the account locks that other batches wait for. */
  writes() {
    return [
      ...transferWrites(this.transfers),
      ...buildNotificationWrites(this.context, this.notifications),
      ...usedQuoteWrites(this.usedQuoteIds),
      ...this.requested.writes(),
      ...this.ledger.writes(),
    ];
  }
}

/** A payment's third stage: its row. Fields are copied one by one, as spreading is slower here. */
function buildTransfer(
  payment: PricedPayment,
  totals: SenderTotals,
  partyFlags: FlagReason[],
  now: Date,
): TransferRow {
  const { request, payee, gbpValue } = payment;
  const reasons = findFlagReasons(totals, gbpValue).concat(partyFlags);
  // Running totals need a sender's payments in date order, even if a clock has gone back.
  // The deadlines below count from `now`, so that a date in the future cannot delay them.
  const createdAt = later(now, totals.lastSentAt);
  const status = reasons.length > 0 ? 'flagged' : payee.user ? 'completed' : 'pending';
  return {
    id: newId(),
    senderId: request.sender.id,
    recipientId: payee.user?.id ?? null,
    entryId: '',
    rail: payment.rail,
    payee: payee.to,
    payeeKey: payee.key,
    payeeName: payee.name,
    reference: payment.reference,
    asset: payment.asset,
    amount: payment.amount,
    fee: payment.fee,
    receivedAsset: payment.receivedAsset,
    receivedAmount: payment.receivedAmount,
    rate: payment.rate,
    fixedSide: request.fixedSide ?? 'sent',
    gbpValue: gbpValue ?? 0n,
    runningGbp: totals.runningGbp + (gbpValue ?? 0n),
    status,
    flagReasons: status === 'flagged' ? reasons : null,
    reviewDueAt: status === 'flagged' ? after(now, DAY_MS) : null,
    cancelRequestedAt: null,
    decidedAt: null,
    dispatchAt: status === 'pending' ? after(now, UNDO_SECONDS * SECOND_MS) : null,
    dispatchedAt: null,
    completedAt: status === 'completed' ? createdAt : null,
    failure: null,
    failureReason: null,
    failedAt: null,
    returnedAmount: null,
    createdAt,
  };
}
