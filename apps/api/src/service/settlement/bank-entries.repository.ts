import { toRecordset, type Db } from '@florin/database';
import { sql } from 'kysely';
import type { BankEntry } from './entry-keys';

/** Stores the entries, and returns the keys of those that had not been booked before. */
export async function claimEntries(tx: Db, entries: BankEntry[]) {
  const formerKeys = entries.flatMap(({ formerKey }) => formerKey ?? []);
  const earlier = await tx
    .selectFrom('bankEntries')
    .select('key')
    .where('key', '=', sql<string>`any(${formerKeys})`)
    .execute();
  const booked = new Set<string | undefined>(earlier.map(({ key }) => key));
  const fresh = entries
    .filter(({ formerKey }) => !booked.has(formerKey))
    .map(entry => ({
      key: entry.key,
      direction: entry.direction,
      currency: entry.currency,
      amount: entry.amount,
      bookedOn: entry.bookedOn,
      account: entry.account?.id,
      counterparty: entry.counterparty,
      counterpartyAccount: entry.counterpartyAccount,
      reference: entry.reference,
      endToEndId: entry.endToEndId,
    }));
  const { rows } = await sql<{ key: string }>`
    insert into bank_entries select * from ${toRecordset('bankEntries', fresh)} order by key
    on conflict do nothing returning key`.execute(tx);
  const claimed = new Set(rows.map(({ key }) => key));
  const repeats = fresh.filter(({ key }) => !claimed.has(key));
  // An entry on both a customer's statement and the operator's is the same money, shown twice.
  if (repeats.length > 0) {
    await sql`
      insert into virtual_accounts
      select distinct iban from bank_entries as stored
      join ${toRecordset('bankEntries', repeats)} as seen using (key)
      join bank_accounts on iban in (stored.account, seen.account)
      where stored.account <> seen.account order by iban
      on conflict do nothing`.execute(tx);
  }
  return claimed;
}

/** The account that a wallet's credit came from, if the bank named it. */
export async function findPayerAccount(db: Db, transactionId: string) {
  const credit = await db
    .selectFrom('bankCredits')
    .select('counterpartyAccount')
    .where('transactionId', '=', transactionId)
    .executeTakeFirst();
  return credit?.counterpartyAccount ?? null;
}
