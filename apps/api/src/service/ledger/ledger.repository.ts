import { insertAll, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Insertable } from 'kysely';
import type { AccountRef } from './accounts';

export type Account = Omit<Row<'accounts'>, 'depositAddress'>;
export type NewEntry = Insertable<Tables['entries']>;

/** Locks in the order of their ids, so that two transactions never wait on each other. */
export async function lockAccounts(tx: Db, refs: readonly AccountRef[]) {
  const { rows } = await sql<Account>`
    select id, owner_id, kind, asset, balance, may_go_negative, posted_at from accounts
    where (owner_id, kind, asset) in (
      select * from unnest(
        ${refs.map(ref => ref.ownerId)}::uuid[], ${refs.map(ref => ref.kind)}::text[], ${refs.map(ref => ref.asset)}::text[]
      )
    )
    order by id for no key update`.execute(tx);
  return rows;
}

export const insertAccounts = (tx: Db, accounts: readonly Insertable<Tables['accounts']>[]) =>
  insertAll(tx, 'accounts', accounts);

export const insertEntries = (tx: Db, entries: readonly NewEntry[]) =>
  insertAll(tx, 'entries', entries);

export async function updateBalances(tx: Db, accounts: readonly Account[], postedAt: Date) {
  if (accounts.length === 0) return;
  await sql`
    update accounts set balance = changed.balance, posted_at = ${postedAt}
    from unnest(
      ${accounts.map(account => account.id)}::uuid[], ${accounts.map(account => account.balance)}::numeric[]
    ) as changed (id, balance)
    where accounts.id = changed.id`.execute(tx);
}

export const findAccounts = (db: Db, ownerId: string, kind: AccountRef['kind']) =>
  db
    .selectFrom('accounts')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('kind', '=', kind)
    .execute();
