import type { Db } from '@florin/database';
import { sql, type RawBuilder } from 'kysely';

const MAX_PROBLEMS = 100;

/** Runs a query that selects one `problem` sentence for each thing that is wrong. */
export async function findProblems(tx: Db, query: RawBuilder<unknown>) {
  const { rows } = await sql<{
    problem: string;
  }>`select * from (${query}) as found limit ${MAX_PROBLEMS}`.execute(tx);
  return rows.map(row => row.problem);
}

const CHECKS = [
  sql`select format('Posting %s is out of balance by %s in %s', posting_id, sum(change), asset) as problem
      from entries group by posting_id, asset having sum(change) <> 0`,
  sql`select format('Account %s holds %s but its entries add up to %s', coalesce(id, account_id), balance, coalesce(total, 0)) as problem
      from accounts
      full join (select account_id, sum(change) as total from entries group by 1) as totals on account_id = id
      where balance is distinct from coalesce(total, 0)`,
  sql`select format('Entry %s records a balance of %s where the entries give %s', id, balance_after, running) as problem
      from (
        select id, balance_after, sum(change) over (
          partition by account_id order by case when user_id is not null then created_at end, seq
        ) as running from entries
      ) as replayed where balance_after <> running`,
  sql`select format('Entry %s does not belong to its account', entries.id) as problem
      from entries join accounts on accounts.id = account_id
      where entries.asset <> accounts.asset
        or user_id is distinct from case when kind = 'wallet' then owner_id end`,
  sql`select format('Entry %s takes a wallet below zero', id) as problem from entries
      where user_id is not null and balance_after < 0`,
  sql`select format('Wallet %s has no owner', id) as problem from accounts
      where kind = 'wallet' and not exists (select from users where users.id = owner_id)`,
];

export async function auditLedger(tx: Db) {
  const problems: string[] = [];
  for (const check of CHECKS) problems.push(...(await findProblems(tx, check)));
  return problems;
}
