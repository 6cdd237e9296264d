import type { Db } from '@florin/database';
import { sql } from 'kysely';
import { findProblems } from '#service/ledger/ledger.audit';
import { IS_IN_SUSPENSE } from './suspense';

const SUSPENSE_MATCHES_EXCEPTIONS = sql`
  select format('The suspense %s account differs from its exceptions by %s', asset, sum(amount)) as problem
  from (
    select asset, balance as amount from accounts where kind = 'suspense'
    union all
    select currency, case when kind = 'unmatched_debit' then amount else -amount end from bank_exceptions
    where ${IS_IN_SUSPENSE}
  ) as parts group by asset having sum(amount) <> 0`;

const PAYOUTS_MATCH_THOSE_PENDING = sql`
  select format('The payouts %s account differs from the pending payouts by %s', asset, sum(amount)) as problem
  from (
    select asset, balance as amount from accounts where kind = 'payouts'
    union all
    select currency, -amount from payouts where status = 'pending'
  ) as parts group by asset having sum(amount) <> 0`;

export const auditSettlement = async (tx: Db) => [
  ...(await findProblems(tx, SUSPENSE_MATCHES_EXCEPTIONS)),
  ...(await findProblems(tx, PAYOUTS_MATCH_THOSE_PENDING)),
];
