import { describeRecipient } from '@florin/banking';
import type { StatementReport } from '@florin/contract';
import { insertAll, type Db } from '@florin/database';
import { formatMoney } from '@florin/money';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { orMalformed } from '#lib/import-file';
import { refuse, type Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/transaction';
import { readCamt053, type BankEntry } from '#partners/bank-rail/camt-053';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import { findFlorinAccounts } from '#service/bank-accounts/bank-accounts.service';
import { claimEntries } from './bank-entries.repository';
import { creditCustomers, type Incoming } from './incoming';
import { bookReturn, bookSettlement } from './outcomes';
import { fromRailId } from './rail-ids';
import { lockPayment, updatePayments, type SentPayment } from './rail-payments.repository';

const ENTRIES_PER_TRANSACTION = 250;

/** What became of an entry, or why it matches nobody. */
type Verdict = Exclude<keyof StatementReport, 'unmatched'> | { why: string };

/** Reads the whole file before booking any of it. One cut short later can simply be imported again. */
export async function importStatement(
  context: Context,
  file: AsyncIterable<Uint8Array>,
): Promise<Outcome<StatementReport>> {
  const rail = configuredRail(context);
  if (!rail) return refuse('feature_unavailable', "The operator's bank accounts are not set up.");
  const entries = await orMalformed(readCamt053(file, rail.holds));
  return entries.asyncMap(read => bookEntries(context, read));
}

export async function bookEntries(context: Context, entries: BankEntry[]) {
  const report: StatementReport = {
    settled: 0,
    credited: 0,
    returned: 0,
    unmatched: 0,
    alreadyBooked: 0,
  };
  for (let from = 0; from < entries.length; from += ENTRIES_PER_TRANSACTION) {
    const some = entries.slice(from, from + ENTRIES_PER_TRANSACTION);
    for (const verdict of await inTransaction(context.db, tx => book(context, tx, some))) {
      report[typeof verdict === 'string' ? verdict : 'unmatched'] += 1;
    }
  }
  return report;
}

async function book(context: Context, tx: Db, entries: BankEntry[]) {
  const unbooked = await claimEntries(tx, entries);
  const addressees = entries.flatMap(({ paidTo }) => paidTo ?? []);
  const accounts = await findFlorinAccounts(tx, addressees);
  const incoming: Incoming[] = [];

  async function judge(entry: BankEntry): Promise<Verdict> {
    if (!unbooked.delete(entry.key)) return 'alreadyBooked';
    // A payer chooses their own end-to-end id, so only the bank's mark makes a credit a return.
    if (entry.direction === 'debit' || entry.returnReason)
      return applyToPayment(context, tx, entry);
    if (!entry.paidTo) return { why: 'It names no account that it was paid to.' };
    const account = accounts[addressees.indexOf(entry.paidTo)];
    const paidTo = `It was paid to ${describeRecipient(entry.paidTo)}`;
    if (!account) return { why: `${paidTo}, which is not a customer's account.` };
    if (account.currency !== entry.currency)
      return { why: `${paidTo}, which is a ${account.currency} account.` };
    incoming.push({ ...entry, userId: account.owner.id });
    return 'credited';
  }

  const verdicts: Verdict[] = [];
  for (const entry of entries) verdicts.push(await judge(entry));
  await creditCustomers(context, tx, incoming);
  const createdAt = context.clock.now();
  await insertAll(
    tx,
    'bankExceptions',
    entries.flatMap((entry, at) => {
      const verdict = verdicts[at];
      if (typeof verdict !== 'object') return [];
      const {
        key: entryKey,
        direction,
        currency,
        amount,
        counterparty,
        reference,
        endToEndId,
      } = entry;
      const kind = `unmatched_${direction}` as const;
      return {
        id: newId(),
        kind,
        why: verdict.why,
        entryKey,
        currency,
        amount,
        counterparty,
        reference,
        endToEndId,
        createdAt,
      };
    }),
  );
  return verdicts;
}

async function applyToPayment(context: Context, tx: Db, entry: BankEntry): Promise<Verdict> {
  if (entry.direction === 'debit' && entry.returnReason)
    return { why: 'The bank took back money that it had credited.' };
  const transferId = fromRailId(entry.endToEndId);
  const payment = transferId && (await lockPayment(tx, transferId));
  if (!payment)
    return { why: `It ${entry.returnReason ? 'returns' : 'matches'} no payment that Florin sent.` };
  const why = disagreement(entry, payment);
  if (why) return { why };

  if (entry.returnReason) {
    await bookReturn(context, tx, payment, entry.returnReason, entry.amount);
    return 'returned';
  }
  await updatePayments(tx, [payment.id], { debited: true });
  await bookSettlement(context, tx, payment);
  return 'settled';
}

function disagreement({ returnReason, amount, currency }: BankEntry, payment: SentPayment) {
  const { receivedAmount: sent, receivedAsset } = payment;
  // Banks may keep a charge out of what they return.
  if (currency !== receivedAsset || (returnReason ? amount > sent : amount !== sent)) {
    return `The payment with this id was for ${formatMoney(sent, receivedAsset)}.`;
  }
  if (returnReason)
    return payment.failure ? 'The sender of this payment has already been refunded.' : undefined;
  if (payment.debited) return 'The bank has now paid this payment twice.';
  // A return may be listed before its debit; any other refund said that the money never left.
  return payment.failure === 'failed'
    ? 'The bank paid this after its sender was refunded.'
    : undefined;
}
