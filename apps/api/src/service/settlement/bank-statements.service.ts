import { describeRecipient } from '@florin/banking';
import type { StatementReport } from '@florin/contract';
import { insertAll, type Db } from '@florin/database';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { orMalformed } from '#lib/import-file';
import { refuse, type Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/transaction';
import { readCamt053, type BankEntry } from '#partners/bank-rail/camt-053';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import { findFlorinAccounts } from '#service/bank-accounts/bank-accounts.service';
import { Books } from '#service/ledger/books';
import { claimEntries } from './bank-entries.repository';
import { creditCustomers, incomingLegs, type Incoming } from './incoming';
import { StatementPayments } from './statement-payments';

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
  const payments = await StatementPayments.lock(tx, entries);

  function judge(entry: BankEntry): Verdict {
    if (!unbooked.delete(entry.key)) return 'alreadyBooked';
    // A payer chooses their own end-to-end id, so only the bank's mark makes a credit a return.
    if (entry.direction === 'debit' || entry.returnReason) return payments.match(entry);
    if (!entry.paidTo) return { why: 'It names no account that it was paid to.' };
    const account = accounts[addressees.indexOf(entry.paidTo)];
    const paidTo = `It was paid to ${describeRecipient(entry.paidTo)}`;
    if (!account) return { why: `${paidTo}, which is not a customer's account.` };
    if (account.currency !== entry.currency)
      return { why: `${paidTo}, which is a ${account.currency} account.` };
    incoming.push({ ...entry, userId: account.owner.id });
    return 'credited';
  }

  const verdicts = entries.map(judge);
  // Locked all at once: one posting at a time would deadlock with the payments going on meanwhile.
  const legs = [...payments.legs(), ...incoming.flatMap(incomingLegs)];
  await Books.open(
    context,
    tx,
    legs.map(leg => leg.account),
  );
  await payments.book(context, tx);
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
