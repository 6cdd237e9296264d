import { UNDO_SECONDS, type Transfer } from '@florin/contract';
import type { Db } from '@florin/database';
import { DAY_MS, SECOND_MS, after, later } from '#lib/clock';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { Books } from '#service/ledger/books';
import { newsWrites, type News } from '#service/notifications/notifications.service';
import { usedQuoteWrites } from '#service/quotes/quotes.repository';
import { QUOTE_USED } from '#service/quotes/quotes.service';
import { flagReasons, readDailyTotals } from './flagging';
import { tellRecipient, tellSender } from './news';
import type { Plan } from './plans';
import { accountsOf, fromSender, hold, toRecipient } from './postings';
import { presentTransfer } from './transfer-view';
import { transferWrites, type Sent, type TransferRow } from './transfers.repository';

/** The payments of one transaction: decided in turn, each seeing those before it, then saved. */
export class PaymentRun {
  private readonly transfers: TransferRow[] = [];
  private readonly news: News[] = [];
  private readonly usedQuoteIds: string[] = [];

  private constructor(
    private readonly context: Context,
    private readonly books: Books,
    private readonly totals: Map<string, Sent>,
  ) {}

  /** The senders must already be locked. */
  static async open(context: Context, tx: Db, planned: readonly Outcome<Plan>[]) {
    const plans = planned.flatMap(plan => (plan.isOk() ? [plan.value] : []));
    const senderIds = plans.map(plan => plan.order.sender.id);
    const accounts = plans.flatMap(({ order, terms }) => accountsOf(order.sender.id, terms));
    const [totals, books] = await Promise.all([
      readDailyTotals(tx, senderIds, context.clock.now()),
      Books.openUnlocked(context, tx, accounts),
    ]);
    return new PaymentRun(context, books, totals);
  }

  pay(plan: Plan): Outcome<Transfer> {
    const {
      order: { sender },
      quote,
    } = plan;
    if (quote && this.usedQuoteIds.includes(quote.id)) return QUOTE_USED;
    const sent = this.totals.get(sender.id) as Sent;
    const transfer = decide(plan, sent, later(this.books.now, sent.lastSentAt));
    const paidNow = transfer.status === 'completed' && transfer.recipientId;
    const legs = paidNow ? [toRecipient(transfer, sender, paidNow)] : hold(transfer);

    return this.books.post([fromSender(transfer), ...legs]).map(({ transactionId, entryIds }) => {
      transfer.entryId = transactionId;
      sent.lastSentAt = transfer.createdAt;
      sent.recentGbp += transfer.gbpValue;
      sent.runningGbp = transfer.runningGbp;
      this.transfers.push(transfer);
      if (quote) this.usedQuoteIds.push(quote.id);
      if (transfer.flagReasons) this.news.push(tellSender('payment_in_review', transfer));
      if (paidNow) this.news.push(tellRecipient(transfer, sender, paidNow, entryIds[1] as string));
      return presentTransfer(transfer, transfer.createdAt);
    });
  }

  /** The books go last, since they take the locks that other batches wait for. */
  writes() {
    return [
      ...transferWrites(this.transfers),
      ...newsWrites(this.context, this.news),
      ...usedQuoteWrites(this.usedQuoteIds),
      ...this.books.writes(),
    ];
  }
}

/** Written out field by field, since spreading objects here costs more than all the rules do. */
function decide({ id, order, terms, gbpValue }: Plan, sent: Sent, now: Date): TransferRow {
  const { payee } = terms;
  const reasons = flagReasons(sent, gbpValue, order.screening);
  const status = reasons.length > 0 ? 'flagged' : payee.user ? 'completed' : 'pending';
  return {
    id,
    senderId: order.sender.id,
    recipientId: payee.user?.id ?? null,
    entryId: '',
    rail: terms.rail,
    payee: payee.to,
    payeeKey: payee.key,
    payeeName: payee.name,
    reference: terms.reference,
    asset: terms.asset,
    amount: terms.amount,
    fee: terms.fee,
    receivedAsset: terms.receivedAsset,
    receivedAmount: terms.receivedAmount,
    rate: terms.rate,
    gbpValue: gbpValue ?? 0n,
    runningGbp: sent.runningGbp + (gbpValue ?? 0n),
    status,
    flagReasons: status === 'flagged' ? reasons : null,
    reviewDueAt: status === 'flagged' ? after(now, DAY_MS) : null,
    cancelRequestedAt: null,
    decidedAt: null,
    dispatchAt: status === 'pending' ? after(now, UNDO_SECONDS * SECOND_MS) : null,
    dispatchedAt: null,
    completedAt: status === 'completed' ? now : null,
    failure: null,
    failureReason: null,
    failedAt: null,
    createdAt: now,
  };
}
