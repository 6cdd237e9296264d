import { defineColumns, buildInserts, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Insertable } from 'kysely';
import { MINUTE_MS, after } from '#lib/time/clock';
import type { AccountRef } from './accounts';

export type Account = Pick<
  Row<'accounts'>,
  'id' | 'ownerId' | 'kind' | 'asset' | 'balance' | 'mayGoNegative'
> & { restricted?: boolean };

/** Here `balanceAfter` is the batch's net change so far. `entriesWrite` adds the opening balance. */
export type NewEntry = Omit<Insertable<Tables['entries']>, 'createdAt'>;

/** Always in the order of their ids, so that two transactions never wait on each other. */
const LOCK = sql`order by id for no key update`;

/** Two hosts that both pass `check_clock` are always closer to each other than this. */
const MAX_CLOCK_SPREAD_MS = 2 * MINUTE_MS;

const refColumns = defineColumns({ ownerId: 'uuid', kind: 'text', asset: 'text' });

export const readAccounts = (tx: Db, refs: readonly AccountRef[], lock: boolean) =>
  tx.read(sql<Account>`
    select id, owner_id, kind, asset, balance, may_go_negative,
      exists (select from restrictions where user_id = owner_id) as restricted
    from accounts
    where (owner_id, kind, asset) in (
      select ${refColumns(refs)}
    ) ${lock ? LOCK : sql``}`);

export const accountWrites = (accounts: readonly Insertable<Tables['accounts']>[]) =>
  buildInserts('accounts', accounts);

const changeColumns = defineColumns({ id: 'uuid', change: 'numeric' });
const entryColumns = defineColumns({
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
 * are held as briefly as possible. It fails if this host's clock is wrong.
 *
 * Hosts' clocks differ a little, so the entries are dated no earlier than the latest posting on
 * any of their accounts. A date far in the future comes from a faulty clock and is ignored, except
 * on the wallet that already has it, whose entries must stay in date order for its statements.
 */
export function entriesWrite(
  changes: Map<string, bigint>,
  entries: readonly NewEntry[],
  now: Date,
  hostTime: Date,
) {
  const net = [...changes].map(([id, change]) => ({ id, change }));
  const farAhead = after(now, MAX_CLOCK_SPREAD_MS);
  return sql`
    with net as (select ${changeColumns(net)}),
    locked as (select posted_at from accounts where id = any(array(select id from net)) ${LOCK}),
    moment as (
      select greatest(${now}, max(posted_at) filter (where posted_at < ${farAhead})) as at
      from locked having check_clock(${hostTime})
    ),
    moved as (
      update accounts set balance = balance + net.change,
        posted_at = greatest(moment.at, case when kind = 'wallet' then posted_at end)
      from net, moment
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
