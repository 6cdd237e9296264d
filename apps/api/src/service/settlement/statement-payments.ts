import type { Db } from '@florin/database';
import { formatMoney } from '@florin/money';
import type { Context } from '#lib/context';
import type { BankEntry } from '#partners/bank-rail/camt-053';
import { bankReturn, settlement } from '#service/transfers/postings';
import { bookReturn, bookSettlements } from './outcomes';
import { fromRailId } from './rail-ids';
import { lockPayments, updatePayments, type SentPayment } from './rail-payments.repository';

/** The payments that some entries name. Each entry sees those before it, then all are booked. */
export class StatementPayments {
  private readonly debited = new Set<SentPayment>();
  private readonly settled = new Set<SentPayment>();
  private readonly returned = new Map<SentPayment, { reason: string; amount: bigint }>();

  private constructor(private readonly byId: Map<string | undefined, SentPayment>) {}

  static async lock(tx: Db, entries: BankEntry[]) {
    const ids = entries.flatMap(entry => fromRailId(entry.endToEndId) ?? []);
    const payments = await lockPayments(tx, ids);
    return new StatementPayments(new Map(payments.map(payment => [payment.id, payment])));
  }

  /** Takes a debit or a return, or says why it belongs to no payment. */
  match(entry: BankEntry): 'settled' | 'returned' | { why: string } {
    const { direction, returnReason: reason, amount, endToEndId } = entry;
    if (direction === 'debit' && reason)
      return { why: 'The bank took back money that it had credited.' };
    const payment = this.byId.get(fromRailId(endToEndId));
    if (!payment)
      return { why: `It ${reason ? 'returns' : 'matches'} no payment that Florin sent.` };
    const why = this.disagreement(entry, payment);
    if (why) return { why };

    if (reason) {
      this.returned.set(payment, { reason, amount });
      return 'returned';
    }
    this.debited.add(payment);
    if (payment.status === 'pending' && !this.returned.has(payment)) this.settled.add(payment);
    return 'settled';
  }

  /** Every leg that booking may post. */
  legs() {
    const returns = [...this.returned].flatMap(([payment, { amount }]) =>
      bankReturn(payment, amount),
    );
    return [...[...this.settled, ...this.returned.keys()].flatMap(settlement), ...returns];
  }

  async book(context: Context, tx: Db) {
    const debitedIds = [...this.debited].map(({ id }) => id);
    await updatePayments(tx, debitedIds, { debited: true });
    await bookSettlements(context, tx, [...this.settled]);
    for (const [payment, { reason, amount }] of this.returned) {
      const status = this.settled.has(payment) ? 'completed' : payment.status;
      await bookReturn(context, tx, { ...payment, status }, reason, amount);
    }
  }

  private disagreement({ returnReason, amount, currency }: BankEntry, payment: SentPayment) {
    const { receivedAmount: sent, receivedAsset } = payment;
    // Banks may keep a charge out of what they return.
    if (currency !== receivedAsset || (returnReason ? amount > sent : amount !== sent)) {
      return `The payment with this id was for ${formatMoney(sent, receivedAsset)}.`;
    }
    if (returnReason) {
      const refunded = payment.failure || this.returned.has(payment);
      return refunded ? 'The sender of this payment has already been refunded.' : undefined;
    }
    if (payment.debited || this.debited.has(payment))
      return 'The bank has now paid this payment twice.';
    // A return may be listed before its debit; any other refund said that the money never left.
    return payment.failure === 'failed'
      ? 'The bank paid this after its sender was refunded.'
      : undefined;
  }
}
