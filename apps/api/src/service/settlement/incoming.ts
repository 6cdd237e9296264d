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

/** Adds money that the operator's bank has received to its owners' wallets, and tells them. */
export async function creditCustomers(context: Context, tx: Db, payments: Incoming[]) {
  if (payments.length === 0) return;
  const postings = payments.map(({ userId, currency: asset, amount, counterparty, reference }) => {
    const money = { asset, amount };
    const line = {
      type: 'deposit' as const,
      counterparty: counterparty || 'Bank transfer',
      reference,
    };
    return { userId, money, line, legs: [outOf('clearing', money), credit(userId, money, line)] };
  });
  const books = await Books.open(
    context,
    tx,
    postings.flatMap(({ legs }) => legs.map(leg => leg.account)),
  );
  const news = postings.map(({ userId, money, line, legs }) => ({
    userId,
    type: 'payment_received',
    title: `You received ${formatMoney(money.amount, money.asset)}`,
    body: [line.counterparty, line.reference].filter(Boolean).join(': '),
    subject: { kind: 'transaction' as const, id: orThrow(books.post(legs)).transactionId },
  }));
  await books.save();
  await notify(context, tx, news);
}
