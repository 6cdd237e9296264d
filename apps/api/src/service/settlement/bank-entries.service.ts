import type { BankExceptionKind, StatementReport } from '@florin/contract';
import { insertAll, type Db } from '@florin/database';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { inTransaction } from '#lib/database/transaction';
import { LedgerBatch } from '#service/ledger/ledger-batch';
import { postAll } from '#service/ledger/ledger.service';
import { claimEntries } from './bank-entries.repository';
import { findCreditOwners } from './credit-owners';
import type { BankEntry } from './entry-keys';
import { creditCustomers, incomingLegs, type IncomingPayment } from './incoming';
import { screenPayers, type Hold } from './payer-screening';
import { StatementPayments } from './statement-payments';
import { StatementPayouts } from './statement-payouts';
import { suspenseLegs } from './suspense';

/** Why an entry goes to suspense, for a reviewer. */
interface Unmatched {
  why: string;
  kind?: BankExceptionKind;
  /** The customer whom a held credit was meant for, or whose payment the entry names. */
  customerId?: string;
}

type EntryResult = 'settled' | 'credited' | 'returned' | 'alreadyBooked' | Unmatched;

export const emptyReport = (): StatementReport => ({
  settled: 0,
  credited: 0,
  returned: 0,
  rejected: 0,
  unmatched: 0,
  alreadyBooked: 0,
  discrepancies: 0,
  skippedAccounts: [],
  unknownRejections: [],
});

/** Books a few hundred entries at most, in one transaction, and counts them into `report`. */
export async function bookEntries(context: Context, entries: BankEntry[], report = emptyReport()) {
  const holds = await screenPayers(context, entries.filter(isMoneyIn));
  for (const result of await inTransaction(context.db, tx => book(context, tx, entries, holds))) {
    report[typeof result === 'string' ? result : 'unmatched'] += 1;
  }
  return report;
}

// A payer can write any end-to-end id, so a credit is a return only if the bank marks it as one.
const isMoneyIn = (entry: BankEntry) => entry.direction === 'credit' && !entry.returnReason;

async function book(context: Context, tx: Db, entries: BankEntry[], holds: Map<string, Hold>) {
  const unbooked = await claimEntries(tx, entries);
  const owners = await findCreditOwners(tx, entries.filter(isMoneyIn));
  const payments = await StatementPayments.lock(context, tx, entries);
  const payouts = await StatementPayouts.lock(tx, entries);
  const incoming: IncomingPayment[] = [];

  function classify(entry: BankEntry): EntryResult {
    if (!unbooked.delete(entry.key)) return 'alreadyBooked';
    const owner = owners.get(entry);
    if (!owner) return payouts.match(entry) ?? payments.match(entry);
    const hold = holds.get(entry.counterparty);
    if ('why' in owner) return hold?.kind === 'listed_payer' ? hold : owner;
    if (hold) return { ...hold, customerId: owner.userId };
    incoming.push({ ...entry, ...owner, source: 'clearing' });
    return 'credited';
  }

  const results = entries.map(classify);
  const unmatched = entries.flatMap((entry, at) => {
    const result = results[at];
    return typeof result === 'object' ? { entry, ...result } : [];
  });
  const suspended = unmatched.map(({ entry }) => suspenseLegs(entry));
  // Lock every account now. Locking them posting by posting could deadlock with live payments.
  const legs = [
    payments.legs(),
    payouts.legs(),
    ...incoming.map(incomingLegs),
    ...suspended,
  ].flat();
  await LedgerBatch.open(
    context,
    tx,
    legs.map(leg => leg.account),
  );
  await payments.book(context, tx);
  await payouts.book(context, tx);
  await creditCustomers(context, tx, incoming);
  if (suspended.length > 0) await postAll(context, tx, suspended);
  const createdAt = context.clock.now();
  await insertAll(
    tx,
    'bankExceptions',
    unmatched.map(each => describeUnmatched(each, createdAt)),
  );
  return results;
}

const describeUnmatched = (
  { entry, kind, why, customerId }: Unmatched & { entry: BankEntry },
  createdAt: Date,
) => ({
  id: newId(),
  kind: kind ?? (`unmatched_${entry.direction}` as const),
  why,
  customerId,
  entryKey: entry.key,
  currency: entry.currency,
  amount: entry.amount,
  counterparty: entry.counterparty,
  counterpartyAccount: entry.counterpartyAccount,
  reference: entry.reference,
  endToEndId: entry.endToEndId,
  createdAt,
});
