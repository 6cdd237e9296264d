import type { CustomerCase } from '@florin/contract';
import type { Db } from '@florin/database';
import { sql } from 'kysely';
import { selectCustomerEntries } from '#service/activity/customer-entries';
import { IS_IN_REVIEW } from '#service/transfers/status';

/** Open ones first, then the newest. It leaves out any case that concerns the reviewer. */
export async function findCases(db: Db, reviewerId: string, userId: string, count: number) {
  const { rows } = await sql<Omit<CustomerCase, 'openedAt'> & { openedAt: Date }>`
    select id, 'kyc' as kind, purpose as subject, decided_at is null as open, submitted_at as opened_at
      from kyc_checks where user_id = ${userId}
    union all select id, 'transfer', payee_name, ${IS_IN_REVIEW}, created_at from transfers
      where sender_id = ${userId} and review_due_at is not null and recipient_id is distinct from ${reviewerId}
    union all select id, 'report', kind, decided_at is null, created_at from support_cases
      where user_id = ${userId} and other_party_id is distinct from ${reviewerId}
    union all select id, 'match', listed_name, status = 'open', raised_at from customer_matches
      where user_id = ${userId}
    order by open desc, opened_at desc limit ${count}`.execute(db);
  return rows;
}

export const findWalletEntry = (db: Db, id: string) =>
  selectCustomerEntries(db).where('id', '=', id).where('userId', 'is not', null).executeTakeFirst();

export const findTransfers = (db: Db, ids: string[]) =>
  db
    .selectFrom('transfers')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
