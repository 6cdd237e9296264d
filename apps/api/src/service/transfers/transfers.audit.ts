import type { Db } from '@florin/database';
import { sql } from 'kysely';
import { problemsFrom } from '#service/ledger/ledger.audit';

const HELD_MATCHES_OPEN_PAYMENTS = sql`
  select format('The held %s account differs from the open payments by %s', asset, sum(amount)) as problem
  from (
    select asset, balance as amount from accounts where kind = 'held'
    union all
    select asset, -(amount + fee) from transfers where status in ('pending', 'flagged')
    union all
    select received_asset, -received_amount from transfers
    where status in ('pending', 'flagged') and received_asset <> asset
  ) as parts group by asset having sum(amount) <> 0`;

const ENTRIES_MATCH_PAYMENTS = sql`
  select format('Payment %s is %s, which its entries do not bear out', coalesce(id, transfer_id), status) as problem
  from transfers full join (
    select transfer_id,
      coalesce(sum(change) filter (where type = 'p2p_out'), 0) as taken,
      coalesce(sum(change) filter (where type = 'p2p_in'), 0) as delivered,
      count(distinct posting_id) filter (where type = 'deposit') as refunds
    from entries where transfer_id is not null group by 1
  ) as moved on transfer_id = id
  where id is null or transfer_id is null or taken <> -(amount + fee)
    or delivered <> case when status = 'completed' and recipient_id is not null then amount else 0 end
    or refunds <> case when status in ('failed', 'rejected') then 1 else 0 end`;

export const auditTransfers = async (tx: Db) => [
  ...(await problemsFrom(tx, HELD_MATCHES_OPEN_PAYMENTS)),
  ...(await problemsFrom(tx, ENTRIES_MATCH_PAYMENTS)),
];
