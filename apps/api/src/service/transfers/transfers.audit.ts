import type { Db } from '@florin/database';
import { sql } from 'kysely';
import { findProblems } from '#service/ledger/ledger.audit';
import { IS_OPEN, IS_REFUNDED } from './status';

const HELD_MATCHES_OPEN_PAYMENTS = sql`
  select format('The held %s account differs from the open payments by %s', asset, sum(amount)) as problem
  from (
    select asset, balance as amount from accounts where kind = 'held'
    union all
    select asset, -(amount + fee) from transfers where ${IS_OPEN}
    union all
    select received_asset, -received_amount from transfers
    where ${IS_OPEN} and received_asset <> asset
  ) as parts group by asset having sum(amount) <> 0`;

// Of a returned payment, `as_sent` came back in the currency that was sent and `converted` in
// others. Amounts in different currencies cannot be compared, so only the sign of `converted`
// counts: there must be some exactly when `as_sent` is less than the returned amount.
const ENTRIES_MATCH_PAYMENTS = sql`
  select format('Payment %s is %s, which its entries do not bear out', coalesce(id, transfer_id), status) as problem
  from transfers full join (
    select transfer_id,
      coalesce(sum(change) filter (where type = 'p2p_out'), 0) as taken,
      coalesce(sum(change) filter (where type = 'p2p_in'), 0) as delivered,
      coalesce(sum(change) filter (where type = 'deposit' and entries.asset = sent.asset), 0) as refunded,
      coalesce(sum(change) filter (where type = 'deposit' and entries.asset <> sent.asset), 0) as refunded_elsewhere,
      coalesce(sum(change) filter (where type = 'deposit' and entries.asset = sent.received_asset), 0) as refunded_received
    from entries left join transfers as sent on sent.id = transfer_id
    where transfer_id is not null group by 1
  ) as moved on transfer_id = id,
  lateral (select refunded_received - case when asset = received_asset then fee else 0 end as as_sent) as direct,
  lateral (select refunded + refunded_elsewhere - fee - as_sent as converted) as indirect
  where id is null or transfer_id is null or taken <> -(amount + fee)
    or delivered <> case when status = 'completed' and recipient_id is not null then received_amount else 0 end
    or (failure is not distinct from 'returned') <> (returned_amount is not null)
    or returned_amount > received_amount
    or case when failure = 'returned'
      then refunded < fee or as_sent > returned_amount or sign(converted) <> sign(returned_amount - as_sent)
      else refunded_elsewhere <> 0
        or refunded <> case when ${IS_REFUNDED} then amount + fee else 0 end end`;

export const auditTransfers = async (tx: Db) => [
  ...(await findProblems(tx, HELD_MATCHES_OPEN_PAYMENTS)),
  ...(await findProblems(tx, ENTRIES_MATCH_PAYMENTS)),
];
