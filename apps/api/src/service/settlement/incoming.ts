import type { ToFields } from '@florin/contract';
import { insertAll, type Db } from '@florin/database';
import { formatMoney } from '@florin/money';
import type { Context } from '#lib/context';
import { orThrow } from '#lib/refusal';
import type { StatementEntry } from '#partners/bank-rail/camt-entry';
import { LedgerBatch } from '#service/ledger/ledger-batch';
import { credit, debitHouse } from '#service/ledger/legs';
import { notify } from '#service/notifications/notifications.service';
import { lockQuotedRequests, recordRequestCredits } from '#service/requests/bank-payments';

export interface IncomingPayment extends Pick<
  StatementEntry,
  'amount' | 'currency' | 'counterparty' | 'reference'
> {
  userId: string;
  narrative?: string;
  counterpartyAccount?: ToFields | null;
  /** Straight from the bank, or from where it waited for a reviewer. */
  source: 'clearing' | 'suspense';
}

const namePayer = ({ counterparty }: IncomingPayment) => counterparty || 'Bank transfer';

export function incomingLegs(payment: IncomingPayment) {
  const { userId, currency: asset, amount, reference, source } = payment;
  const details = { type: 'deposit' as const, counterparty: namePayer(payment), reference };
  return [debitHouse(source, { asset, amount }), credit(userId, { asset, amount }, details)];
}

/** Adds money that the operator's bank has received to its owners' wallets, and tells them. */
export async function creditCustomers(context: Context, tx: Db, payments: IncomingPayment[]) {
  if (payments.length === 0) return;
  const texts = payments.map(({ narrative, reference }) => narrative ?? reference);
  const quoted = await lockQuotedRequests(tx, texts);
  const accounts = payments.flatMap(incomingLegs).map(leg => leg.account);
  const ledger = await LedgerBatch.open(context, tx, accounts);
  const credits = payments.map((payment, at) => ({
    ...payment,
    quoted: quoted[at],
    transactionId: orThrow(ledger.post(incomingLegs(payment))).transactionId,
  }));
  await ledger.save();
  await recordRequestCredits(context, tx, credits);
  await insertAll(
    tx,
    'bankCredits',
    credits.flatMap(({ transactionId, counterpartyAccount }) =>
      counterpartyAccount ? { transactionId, counterpartyAccount } : [],
    ),
  );
  await notify(
    context,
    tx,
    credits.map(payment => ({
      userId: payment.userId,
      type: 'payment_received' as const,
      title: `You received ${formatMoney(payment.amount, payment.currency)}`,
      body: [namePayer(payment), payment.reference].filter(Boolean).join(': '),
      subject: { kind: 'transaction' as const, id: payment.transactionId },
    })),
  );
}
