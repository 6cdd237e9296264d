import type { Db } from '@florin/database';
import { formatMoney, sum } from '@florin/money';
import type { Context } from '#lib/context';
import { findClosedUsers } from '#service/auth/revocation';
import type { Money } from '#service/ledger/legs';
import { readPrices, type CurrentPrices } from '#service/prices/prices.service';
import { returnableAmount } from '#service/transfers/lifecycle.service';
import { bankReturn, settlement } from '#service/transfers/postings';
import { canTransition } from '#service/transfers/status';
import type { TransferRow } from '#service/transfers/transfers.service';
import type { BankEntry } from './entry-keys';
import { findReimbursed } from './exceptions.repository';
import { bookReturn, bookSettlements } from './outcomes';
import { readEndToEndId } from './rail-ids';
import { findByEndToEndIds, updatePayments, type SentPayment } from './rail-payments.repository';
import { valueReturn } from './returns';

type Match = 'settled' | 'returned' | { why: string; customerId?: string };

interface Return {
  reason: string;
  /** How much of the payment it is, in the currency that was sent. */
  amount: bigint;
  /** The money that arrived. */
  credited: Money;
}

/**
 * Matches statement entries to the payments that they name. `match` keeps its results in memory, so
 * that each entry takes account of those before it. `book` then writes them all.
 */
export class StatementPayments {
  private readonly debited = new Set<SentPayment>();
  private readonly settled = new Set<SentPayment>();
  private readonly returned = new Map<SentPayment, Return[]>();

  private constructor(
    private readonly byId: Map<string | undefined, SentPayment>,
    private readonly closedSenders: Set<string>,
    private readonly reimbursed: Map<string | null, bigint>,
    private readonly prices: CurrentPrices,
  ) {}

  static async lock(context: Context, tx: Db, entries: BankEntry[]) {
    const ids = entries.map(entry => entry.endToEndId);
    const byId = await findByEndToEndIds(tx, ids, { lock: true });
    const senderIds = new Set([...byId.values()].map(payment => payment.senderId));
    const closedSenders = await findClosedUsers(tx, [...senderIds]);
    const reimbursed = await findReimbursed(tx, [...byId.values()]);
    return new StatementPayments(byId, closedSenders, reimbursed, await readPrices(context, tx));
  }

  /** Matches a debit or a return to its payment, or says why it cannot be matched. */
  match(entry: BankEntry): Match {
    const { direction, returnReason: reason, endToEndId } = entry;
    if (direction === 'debit' && reason)
      return { why: 'The bank took back money that it had credited.' };
    const payment = this.byId.get(readEndToEndId(endToEndId));
    if (!payment)
      return { why: `It ${reason ? 'returns' : 'matches'} no payment that Florin sent.` };
    const match = reason
      ? this.matchReturn(entry, payment, reason)
      : this.matchDebit(entry, payment);
    // Naming the sender keeps the exception from them, should they be a reviewer.
    return typeof match === 'string' ? match : { ...match, customerId: payment.senderId };
  }

  /** Every leg that `book` may post, so that the caller can lock their accounts first. */
  legs() {
    const returns = [...this.returned].flatMap(([payment, parts]) =>
      parts.flatMap(({ credited }) => bankReturn(payment, credited)),
    );
    return [...[...this.settled, ...this.returned.keys()].flatMap(settlement), ...returns];
  }

  async book(context: Context, tx: Db) {
    const debitedIds = [...this.debited].map(({ id }) => id);
    await updatePayments(tx, debitedIds, { debited: true });
    await bookSettlements(context, tx, [...this.settled]);
    for (const [payment, parts] of this.returned) {
      let transfer: TransferRow = this.settled.has(payment)
        ? { ...payment, status: 'completed' }
        : payment;
      for (const { reason, amount, credited } of parts)
        transfer = await bookReturn(context, tx, transfer, reason, amount, credited);
    }
  }

  private matchDebit({ amount, currency }: BankEntry, payment: SentPayment): Match {
    if (currency !== payment.receivedAsset || amount !== payment.receivedAmount)
      return describeMismatch(payment);
    if (payment.debited || this.debited.has(payment))
      return { why: 'The bank has now paid this payment twice.' };
    // A return may be listed before its debit. But a payment that failed or was rejected was
    // refunded as never paid.
    if (payment.failure === 'failed' || (payment.failure && payment.rejected))
      return { why: 'The bank paid this after its sender was refunded.' };

    this.debited.add(payment);
    if (canTransition(payment, 'settle') && !this.returned.has(payment)) this.settled.add(payment);
    return 'settled';
  }

  /** A bank may return a payment in parts, keep a charge out of it, or convert it. */
  private matchReturn(entry: BankEntry, payment: SentPayment, reason: string): Match {
    const credited = { asset: entry.currency, amount: entry.amount };
    const amount = valueReturn(credited, payment, this.prices).unwrapOr(undefined);
    const show = (minor: bigint) => formatMoney(minor, payment.receivedAsset);
    if (amount === undefined) {
      const sent = show(payment.receivedAmount);
      return {
        why: `It returns a payment of ${sent} in another currency, and no current price compares the two.`,
      };
    }
    if (amount > payment.receivedAmount) return describeMismatch(payment);
    if (this.closedSenders.has(payment.senderId))
      return { why: 'It returns a payment whose sender has closed their account.' };
    if (this.reimbursed.has(payment.entryId))
      return { why: 'It returns a payment that the operator has reimbursed, in whole or in part.' };
    const parts = this.returned.get(payment) ?? [];
    const left = returnableAmount(payment) - sum(parts.map(part => part.amount));
    if (left === 0n) return { why: 'The sender of this payment has already been refunded.' };
    if (amount > left) return { why: `Only ${show(left)} of this payment had not come back.` };

    this.returned.set(payment, [...parts, { reason, amount, credited }]);
    return 'returned';
  }
}

const describeMismatch = ({ receivedAmount, receivedAsset }: SentPayment) => ({
  why: `The payment with this id was for ${formatMoney(receivedAmount, receivedAsset)}.`,
});
