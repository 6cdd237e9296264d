import type { Db } from '@florin/database';
import { formatMoney } from '@florin/money';
import type { Context } from '#lib/context';
import { orThrow } from '#lib/refusal';
import type { BankEntry } from '#partners/bank-rail/camt-053';
import { Books } from '#service/ledger/books';
import { credit, outOf } from '#service/ledger/legs';
import { notify } from '#service/notifications/notifications.service';

export type Incoming = Pick<BankEntry, 'amount' | 'currency' | 'counterparty' | 'reference'> & {
  userId: string;
};

const payerOf = ({ counterparty }: Incoming) => counterparty || 'Bank transfer';

export function incomingLegs(payment: Incoming) {
  const { userId, currency: asset, amount, reference } = payment;
  const line = { type: 'deposit' as const, counterparty: payerOf(payment), reference };
  return [outOf('clearing', { asset, amount }), credit(userId, { asset, amount }, line)];
}

/** Adds money that the operator's bank has received to its owners' wallets, and tells them. */
export async function creditCustomers(context: Context, tx: Db, payments: Incoming[]) {
  if (payments.length === 0) return;
  const accounts = payments.flatMap(incomingLegs).map(leg => leg.account);
  const books = await Books.open(context, tx, accounts);
  const news = payments.map(payment => ({
    userId: payment.userId,
    type: 'payment_received',
    title: `You received ${formatMoney(payment.amount, payment.currency)}`,
    body: [payerOf(payment), payment.reference].filter(Boolean).join(': '),
    subject: {
      kind: 'transaction' as const,
      id: orThrow(books.post(incomingLegs(payment))).transactionId,
    },
  }));
  await books.save();
  await notify(context, tx, news);
}
