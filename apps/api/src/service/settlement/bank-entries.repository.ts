import { rowsOf, type Db } from '@florin/database';
import { sql } from 'kysely';
import type { BankEntry } from '#partners/bank-rail/camt-053';

/** Records entries, and gives the keys of those that no earlier statement had. */
export async function claimEntries(tx: Db, entries: BankEntry[]) {
  const fresh = entries.map(({ key, direction, currency, amount, bookedOn }) => ({
    key,
    direction,
    currency,
    amount,
    bookedOn,
  }));
  const { rows } = await sql<{ key: string }>`
    insert into bank_entries select * from ${rowsOf('bankEntries', fresh)} order by key
    on conflict do nothing returning key`.execute(tx);
  return new Set(rows.map(({ key }) => key));
}
