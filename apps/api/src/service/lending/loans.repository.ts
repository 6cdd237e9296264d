import { toRecordset, type Db } from '@florin/database';
import type { Priced } from '@florin/money';
import { sql } from 'kysely';
import type { Loan } from './loan';

export const insertLoan = (tx: Db, loan: Loan) => tx.insertInto('loans').values(loan).execute();

export const findLoans = (db: Db, ids: string[]) =>
  db
    .selectFrom('loans')
    .selectAll()
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();

/**
 * Finds the open loans whose trigger price has been reached, or that are due by a day. It is a
 * union so that each condition uses its own index.
 */
export async function findLoanIdsToCheck(db: Db, prices: Priced[], dueBy: string) {
  const { rows } = await sql<{ id: string }>`
    with latest (asset, gbp) as (
      select * from unnest(
        ${prices.map(price => price.asset)}::text[], ${prices.map(price => price.gbp)}::float8[]
      )
    )
    select id from loans join latest using (asset) where principal > 0 and watch_price >= gbp
    union
    select id from loans join latest using (asset) where principal > 0 and recovery_price <= gbp
    union
    select id from loans where principal > 0 and due_on <= ${dueBy}`.execute(db);
  return rows.map(row => row.id);
}

export const updateLoans = (tx: Db, loans: Loan[]) =>
  sql`update loans
      set (
        principal, pence_days, counted_to, interest_paid, warned, last_day, watch_price,
        recovery_price
      ) = (
        new.principal, new.pence_days, new.counted_to, new.interest_paid, new.warned,
        new.last_day, new.watch_price, new.recovery_price
      )
      from ${toRecordset('loans', loans)} as new where loans.id = new.id`.execute(tx);
