import type { StatementReport } from '@florin/contract';
import { paced } from '#lib/concurrency/long-work';
import type { Context } from '#lib/context';
import { orMalformed } from '#lib/imports/import-file';
import { refuse, type Outcome } from '#lib/refusal';
import { readBankFile } from '#partners/bank-rail/bank-file';
import type { StatementFile } from '#partners/bank-rail/camt-053';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import { findHeldAccount } from '#service/bank-accounts/bank-accounts.service';
import { bookEntries, emptyReport } from './bank-entries.service';
import { keyEntries, type BankEntry } from './entry-keys';
import { bookRejections } from './rejections.service';
import { recordBalances } from './statement-balances.service';

/** Payments wait for the wallets that a transaction locks, and for the time spent building it. */
const ENTRIES_PER_TRANSACTION = 100;

/**
 * Imports a statement or a status report. The whole file is parsed before anything is booked. If
 * booking is interrupted, importing the file again books the rest.
 */
export async function importBankFile(
  context: Context,
  bytes: AsyncIterable<Uint8Array>,
): Promise<Outcome<StatementReport>> {
  if (!configuredRail(context))
    return refuse('feature_unavailable', "The operator's bank accounts are not set up.");
  const read = await orMalformed(readBankFile(bytes, name => findHeldAccount(context, name)));
  return read.asyncMap(file =>
    'rejections' in file ? bookRejections(context, file.rejections) : bookStatements(context, file),
  );
}

async function bookStatements(context: Context, file: StatementFile) {
  const report = { ...emptyReport(), skippedAccounts: file.skippedAccounts };
  for await (const entries of keyInBatches(file)) await bookEntries(context, entries, report);
  // Balances are stored last, so that a closing balance never includes entries that are unbooked.
  report.discrepancies = await recordBalances(context, file.statements);
  return report;
}

async function* keyInBatches({ statements, entries }: StatementFile): AsyncGenerator<BankEntry[]> {
  let current: { index: number; key: ReturnType<typeof keyEntries> } | undefined;
  const batch: BankEntry[] = [];
  for (const page of entries.pages()) {
    for await (const { statement: index, ...entry } of paced(page)) {
      const statement = statements[index];
      if (!statement) throw new Error(`An entry belongs to no statement`);
      if (current?.index !== index) current = { index, key: keyEntries(statement) };
      if (batch.push(current.key(entry)) === ENTRIES_PER_TRANSACTION) yield batch.splice(0);
    }
  }
  if (batch.length > 0) yield batch;
}
