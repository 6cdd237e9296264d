import { arrayOf, columns, insertsOf, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Insertable } from 'kysely';
import type { AccountRef } from './accounts';

export type Account = Pick<
  Row<'accounts'>,
  'id' | 'ownerId' | 'kind' | 'asset' | 'balance' | 'mayGoNegative'
>;

/** Its `balanceAfter` counts from its account's balance before the batch, which is added later. */
export type NewEntry = Omit<Insertable<Tables['entries']>, 'createdAt'>;

/** Always in the order of their ids, so that two transactions never wait on each other. */
const LOCK = sql`order by id for no key update`;

const refColumns = columns({ ownerId: 'uuid', kind: 'text', asset: 'text' });

export const readAccounts = (tx: Db, refs: readonly AccountRef[], lock: boolean) =>
  tx.read(sql<Account>`
    select id, owner_id, kind, asset, balance, may_go_negative from accounts
    where (owner_id, kind, asset) in (
      select ${refColumns(refs)}
    ) ${lock ? LOCK : sql``}`);

export const accountWrites = (accounts: readonly Insertable<Tables['accounts']>[]) =>
  insertsOf('accounts', accounts);

const entryColumns = columns({
  id: 'uuid',
  postingId: 'uuid',
  accountId: 'uuid',
  asset: 'text',
  change: 'numeric',
  balanceAfter: 'numeric',
  userId: 'uuid',
  type: 'text',
  fee: 'numeric',
  counterparty: 'text',
  reference: 'text',
  rate: 'text',
  transferId: 'uuid',
});

/**
 * Locks the accounts, moves their balances and writes the entries in one statement, so the locks
 * are held for as little time as can be. Entries are never dated before an account's last, which
 * keeps them in order whatever a host's clock says.
 */
export function entriesWrite(
  changes: Map<string, bigint>,
  entries: readonly NewEntry[],
  now: Date,
) {
  const ids = arrayOf('uuid', [...changes.keys()]);
  return sql`
    with locked as (select posted_at from accounts where id = any(${ids}) ${LOCK}),
    moment as (select greatest(${now}, max(posted_at)) as at from locked),
    moved as (
      update accounts set balance = balance + net.change, posted_at = moment.at
      from unnest(${ids}, ${arrayOf('numeric', [...changes.values()])}) as net (id, change), moment
      where accounts.id = net.id
      returning accounts.id, balance - net.change as opening, posted_at
    )
    insert into entries (
      id, posting_id, account_id, asset, change, balance_after, created_at,
      user_id, type, fee, counterparty, reference, rate, transfer_id
    )
    select new.id, posting_id, account_id, asset, change, opening + balance_after, posted_at,
      user_id, type, fee, counterparty, reference, rate, transfer_id
    from (
      select ${entryColumns(entries)},
        generate_series(1, (select ${entries.length}::integer)) as position
    ) as new
    left join moved on moved.id = account_id
    order by position`;
}

export const findAccounts = (db: Db, ownerId: string, kind: AccountRef['kind']) =>
  db
    .selectFrom('accounts')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('kind', '=', kind)
    .execute();
