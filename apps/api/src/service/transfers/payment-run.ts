import { UNDO_SECONDS, type Transfer } from '@florin/contract';
import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import { DAY_MS, SECOND_MS, after, later } from '#lib/clock';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { Books } from '#service/ledger/books';
import { notify, type News } from '#service/notifications/notifications.service';
import { markQuotesUsed } from '#service/quotes/quotes.repository';
import { QUOTE_USED } from '#service/quotes/quotes.service';
import { flagReasons, readDailyTotals } from './flagging';
import { tellRecipient, tellSender } from './news';
import type { Plan } from './plans';
import { fromSender, hold, toRecipient } from './postings';
import { presentTransfer } from './transfer-view';
import { insertTransfers, type Sent, type TransferRow } from './transfers.repository';

/** The payments of one transaction: decided in turn, each seeing those before it, then saved together. */
export class PaymentRun {
  private readonly transfers: TransferRow[] = [];
  private readonly news: News[] = [];
  private readonly usedQuoteIds: string[] = [];

  private constructor(
    private readonly context: Context,
    private readonly tx: Db,
    private readonly books: Books,
    private readonly totals: Map<string, Sent>,
  ) {}

  /** The senders must already be locked. */
  static async open(context: Context, tx: Db, plans: readonly Plan[]) {
    const totals = await readDailyTotals(
      tx,
      plans.map(plan => plan.order.sender.id),
      context.clock.now(),
    );
    const books = await Books.open(context, tx, accountsFor(plans, totals));
    return new PaymentRun(context, tx, books, totals);
  }

  pay(plan: Plan): Outcome<Transfer> {
    const { order, terms, quote, gbpValue } = plan;
    if (quote && this.usedQuoteIds.includes(quote.id)) return QUOTE_USED;
    const sent = this.totals.get(order.sender.id) as Sent;
    const reasons = flagReasons(sent, gbpValue, order.screening);
    const flagged = reasons.length > 0;
    const recipientId = terms.payee.user?.id ?? null;
    const status = flagged ? 'flagged' : recipientId ? 'completed' : 'pending';

    return this.books
      .post(legsOf(plan, flagged))
      .andThen(({ entryIds: [entryId = '', recipientEntryId] }) => {
        const now = later(this.books.now, sent.lastSentAt);
        sent.lastSentAt = now;
        sent.recentGbp += gbpValue ?? 0n;
        sent.runningGbp += gbpValue ?? 0n;
        const transfer: TransferRow = {
          ...paymentOf(plan),
          ...NOT_YET,
          recipientId,
          entryId,
          rail: terms.rail,
          payeeKey: terms.payee.key,
          gbpValue: gbpValue ?? 0n,
          runningGbp: sent.runningGbp,
          status,
          flagReasons: flagged ? reasons : null,
          reviewDueAt: flagged ? after(now, DAY_MS) : null,
          dispatchAt: status === 'pending' ? after(now, UNDO_SECONDS * SECOND_MS) : null,
          completedAt: status === 'completed' ? now : null,
          createdAt: now,
        };
        this.transfers.push(transfer);
        if (quote) this.usedQuoteIds.push(quote.id);
        if (flagged) this.news.push(tellSender('payment_in_review', transfer));
        if (recipientId && recipientEntryId)
          this.news.push(tellRecipient(transfer, order.sender, recipientId, recipientEntryId));
        return ok(presentTransfer(transfer, now));
      });
  }

  async save() {
    await this.books.save();
    await insertTransfers(this.tx, this.transfers);
    await notify(this.context, this.tx, this.news);
    await markQuotesUsed(this.tx, this.usedQuoteIds);
  }
}

const NOT_YET = {
  cancelRequestedAt: null,
  decidedAt: null,
  dispatchedAt: null,
  failure: null,
  failureReason: null,
  failedAt: null,
};

const paymentOf = ({ id, order, terms }: Plan) => ({
  id,
  senderId: order.sender.id,
  payee: terms.payee.to,
  payeeName: terms.payee.name,
  reference: terms.reference,
  asset: terms.asset,
  amount: terms.amount,
  fee: terms.fee,
  receivedAsset: terms.receivedAsset,
  receivedAmount: terms.receivedAmount,
  rate: terms.rate,
});

function legsOf(plan: Plan, flagged: boolean) {
  const payment = paymentOf(plan);
  const { user } = plan.terms.payee;
  return [
    fromSender(payment),
    ...(user && !flagged ? [toRecipient(payment, plan.order.sender, user.id)] : hold(payment)),
  ];
}

/** Everyone shares the held account, so it is locked only if one of these payments may need it. */
function accountsFor(plans: readonly Plan[], totals: Map<string, Sent>) {
  const ifAllGo = new Map(
    [...totals].map(([senderId, { recentGbp }]) => [senderId, { recentGbp }]),
  );
  return plans.flatMap(plan => {
    const sent = ifAllGo.get(plan.order.sender.id) as Pick<Sent, 'recentGbp'>;
    const mayBeFlagged = flagReasons(sent, plan.gbpValue, plan.order.screening).length > 0;
    sent.recentGbp += plan.gbpValue ?? 0n;
    return [...legsOf(plan, false), ...(mayBeFlagged ? legsOf(plan, true) : [])].map(
      leg => leg.account,
    );
  });
}
