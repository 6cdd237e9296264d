import { json, type AccountKind, type Db, type Row } from '@florin/database';
import { FIAT_ASSETS, type FiatAsset } from '@florin/money';
import { sql } from 'kysely';
import { HOUSE_ID } from '#service/ledger/accounts';

export interface StatementBalance {
  account: string;
  userId: string | null;
  currency: FiatAsset;
  balance: bigint;
  day: string;
}

const HOLDS_OWN_MONEY = sql`account not in (select account from virtual_accounts)`;

/**
 * The latest closing balance of each account that holds money of its own. It steps through the index
 * from one account to the next, so years of daily statements add no work.
 */
export async function findLatestClosings(db: Db) {
  const { rows } = await sql<StatementBalance>`
    with recursive held as (
      (select account, currency from bank_statements order by account, currency limit 1)
      union all select next.* from held, lateral (
        select account, currency from bank_statements
        where (account, currency) > (held.account, held.currency) order by account, currency limit 1
      ) as next
    )
    select * from held, lateral (
      select user_id, closing_balance as balance, closed_on as day
      from bank_statements
      where account = held.account and currency = held.currency and closing_balance is not null
      order by closed_on desc, sequence desc nulls last, position desc limit 1
    ) as latest
    where ${HOLDS_OWN_MONEY}`.execute(db);
  return rows;
}

/** The balance that each account's first statement opens with, if it gives one. */
export async function findFirstOpenings(db: Db, currency: FiatAsset) {
  const { rows } = await sql<StatementBalance>`
    select distinct on (account)
      account, user_id, currency, coalesce(opening_balance, 0) as balance, opened_on as day
    from bank_statements where currency = ${currency} and ${HOLDS_OWN_MONEY}
    order by account, opened_on, sequence nulls last, position`.execute(db);
  return rows;
}

const SIGNED_AMOUNT = sql`case when direction = 'credit' then amount else -amount end`;
const BOOKED_OPENINGS = sql`select asset, amount from corrections
  where kind = 'opening_balance' and status = 'approved'`;

/**
 * What the ledger has of the money that was at the bank before this day: the opening balances that
 * were booked, and the entries of release 0.1.0, which kept neither their account nor any balance.
 */
export async function sumBookedBefore(db: Db, currency: FiatAsset, day: string | null) {
  const { rows } = await sql<{ total: bigint }>`
    select coalesce(sum(amount), 0) as total from (
      ${BOOKED_OPENINGS} union all
      select currency, ${SIGNED_AMOUNT} from bank_entries where account is null and booked_on < ${day}
    ) as parts where asset = ${currency}`.execute(db);
  return rows[0]?.total ?? 0n;
}

export const findClearingBalances = (db: Db) =>
  db
    .selectFrom('accounts')
    .select(['asset', 'balance'])
    .where('ownerId', '=', HOUSE_ID)
    .where('kind', '=', 'clearing')
    .execute();

export async function sumAccountsByKind(db: Db) {
  const { rows } = await sql<{ asset: FiatAsset; kind: AccountKind; total: bigint }>`
    select asset, kind, sum(balance) as total from accounts
    where asset = any(${FIAT_ASSETS}) group by 1, 2`.execute(db);
  return rows;
}

/** What the sandbox's bank does not hold: money from imported statements, and planted shortfalls. */
export async function sumOutsideSandboxBank(db: Db) {
  const { rows } = await sql<{ currency: FiatAsset; total: bigint }>`
    select currency, sum(amount) as total from (
      select currency, ${SIGNED_AMOUNT} as amount from bank_entries where account is not null
      union all ${BOOKED_OPENINGS}
      union all select currency, amount from sandbox_shortfalls
    ) as parts group by 1`.execute(db);
  return rows;
}

export const saveShortfall = (db: Db, { currency, amount }: Row<'sandboxShortfalls'>) =>
  db
    .insertInto('sandboxShortfalls')
    .values({ currency, amount })
    .onConflict(conflict => conflict.column('currency').doUpdateSet({ amount }))
    .execute();

const selectSignOffs = (db: Db) =>
  db
    .selectFrom('reconciliations')
    .innerJoin('users', 'users.id', 'signedBy')
    .selectAll('reconciliations')
    .select('handle');

export const findSignOff = (db: Db, day: string) =>
  selectSignOffs(db).where('day', '=', day).executeTakeFirst();

export const findSignOffs = (db: Db, limit: number, before?: Date) =>
  selectSignOffs(db)
    .where(before ? sql<boolean>`signed_at < ${before}` : sql.lit(true))
    .orderBy('signedAt', 'desc')
    .limit(limit)
    .execute();

/** Does nothing if the day has been signed off already. */
export const insertSignOff = (tx: Db, row: Row<'reconciliations'>) =>
  tx
    .insertInto('reconciliations')
    .values({ ...row, items: json(row.items) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
