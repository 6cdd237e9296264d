import type { Db } from '@florin/database';
import { sql, type RawBuilder } from 'kysely';
import { matchWords } from '#lib/database/text-search';

/** The tables whose ids a customer can see, each with the column that names that customer. */
const OWNER_COLUMNS = {
  users: 'id',
  accounts: 'owner_id',
  bank_accounts: 'user_id',
  card_purchases: 'user_id',
  cards: 'user_id',
  direct_debits: 'user_id',
  kyc_checks: 'user_id',
  loan_applications: 'user_id',
  payment_requests: 'asker_id',
  quotes: 'user_id',
  saved_payees: 'user_id',
  sessions: 'user_id',
  splits: 'user_id',
  standing_orders: 'user_id',
  support_cases: 'user_id',
};

/** Whose record this is, and its transaction if it has one. A payment to the reviewer is not found. */
export async function findOwner(db: Db, reviewerId: string, id: string) {
  const others = Object.entries(OWNER_COLUMNS).map(
    ([table, owner]) =>
      sql`select ${sql.ref(owner)}, null from ${sql.table(table)} where id = ${id}`,
  );
  const { rows } = await sql<{ userId: string; transactionId: string | null }>`
    select user_id, entries.id as transaction_id from entries left join transfers on transfers.id = transfer_id
    where entries.id = ${id} and user_id is not null and recipient_id is distinct from ${reviewerId}
    union all
    select sender_id, entry_id from transfers where id = ${id} and recipient_id is distinct from ${reviewerId}
    union all ${sql.join(others, sql` union all `)}
    limit 1`.execute(db);
  return rows[0];
}

export const isUser = (userId: string) => sql<boolean>`users.id = ${userId}`;

/** `code` is the search without spaces or punctuation, which is how bank details are stored. */
export const matchCustomer = (words: string[], code: string) => sql<boolean>`(
  ${matchWords(sql`concat_ws(' ', '@' || handle, users.email, account_closures.email, legal_name, ${UNVERIFIED_NAME})`, words)}
  or users.id in (
    select user_id from bank_accounts
      where ${code.toUpperCase()} in (iban, account_number, sort_code || account_number)
    union all select user_id from personal_references where reference = ${code.toUpperCase()}
    union all select asker_id from payment_requests where bank_reference = ${code.toUpperCase()}
    union all select user_id from deposit_addresses where lower(address) = ${code.toLowerCase()}
  ))`;

/** Someone who is waiting to be verified, or has failed, is known by the name that they gave. */
const UNVERIFIED_NAME = sql`case when legal_name is null then (
  select legal_name from kyc_checks where user_id = users.id order by submitted_at desc limit 1) end`;

/** Ids begin with the time, so this is newest first. */
export const findCustomers = (
  db: Db,
  filter: RawBuilder<boolean>,
  count: number,
  beforeId?: string,
) =>
  db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .leftJoin('accountClosures', 'accountClosures.userId', 'users.id')
    .selectAll('users')
    .select([
      'recoveryConfirmed',
      'accountClosures.email as closedEmail',
      sql<boolean>`pin_hash is not null`.as('hasPin'),
      sql<boolean>`closed_at is not null`.as('closed'),
      sql<boolean>`exists (select from restrictions where user_id = users.id)`.as('restricted'),
      sql<boolean>`exists (select from sessions where user_id = users.id and device_key_hash is not null)`.as(
        'biometricEnabled',
      ),
    ])
    .where(filter)
    .where(beforeId ? sql<boolean>`users.id < ${beforeId}` : sql<boolean>`true`)
    .orderBy('users.id', 'desc')
    .limit(count)
    .execute();

export type CustomerRow = Awaited<ReturnType<typeof findCustomers>>[number];
