import type { OpenItemKind } from '@florin/contract';
import type { Db } from '@florin/database';
import { sql } from 'kysely';
import { IS_OPEN } from '#service/transfers/status';

/** A flagged payment to this user is not counted, since its payee must not learn of it. */
export async function countOpenItems(db: Db, userId: string) {
  const { rows } = await sql<{ kind: OpenItemKind; count: number }>`
    select kind, count(*) from (
      select 'payments' as kind from transfers where sender_id = ${userId} and (
        ${IS_OPEN} or id in (select transfer_id from rail_payments where enquire_at is not null))
      union all select 'standingOrders' from standing_orders where user_id = ${userId} and status = 'active'
      union all select 'requests' from payment_requests where asker_id = ${userId} and status = 'open'
      union all select 'directDebits' from direct_debits where user_id = ${userId} and status = 'active'
      union all select 'loans' from loans where user_id = ${userId} and principal > 0
      union all select 'investments' from stakes where user_id = ${userId} and interest_paid is null
      union all select 'applications' from loan_applications where user_id = ${userId} and status = 'submitted'
      union all select 'cardPurchases' from card_purchases where user_id = ${userId} and reverse_at is not null
      union all select 'cases' from support_cases where user_id = ${userId} and decided_at is null
      union all select 'identityChecks' from kyc_checks where user_id = ${userId} and decided_at is null and purpose <> 'pin_reset'
    ) as items group by kind order by kind`.execute(db);
  return rows;
}

/**
 * Only a verified user can be paid, so clearing the KYC status stops every kind of payment to the
 * account. The handle stays taken, so that a payment meant for it can never reach a stranger.
 */
export const recordClosure = (tx: Db, userId: string, closedAt: Date) =>
  tx.write([
    sql`insert into account_closures (user_id, email, closed_at)
      select id, email, ${closedAt} from users where id = ${userId}`,
    sql`update users set email = id::text, kyc_status = 'none', role = 'customer' where id = ${userId}`,
    sql`update bank_accounts set status = 'closed' where user_id = ${userId}`,
    sql`update cards set status = 'frozen' where user_id = ${userId}`,
    sql`delete from receipt_links where transfer_id in (select id from transfers where sender_id = ${userId})`,
    // Requests to the user are declined, or anyone could keep an account open by asking for money.
    sql`update payment_requests set status = 'declined', closed_at = ${closedAt}
      where payer_id = ${userId} and status = 'open'`,
    sql`delete from saved_payees where user_id = ${userId}`,
    sql`delete from market_saves where user_id = ${userId}`,
    sql`delete from market_holdings where user_id = ${userId}`,
  ]);

export const claimClosureToErase = (tx: Db, closedBy: Date) =>
  tx
    .selectFrom('accountClosures')
    .select('userId')
    .where('erasedAt', 'is', null)
    .where('closedAt', '<=', closedBy)
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();

/**
 * Keeps the ledger and the reviewers' log, which are append-only, and the payments, which are also
 * their payees' records.
 */
export const erasePersonalData = (tx: Db, userId: string, erasedAt: Date) =>
  tx.write([
    sql`delete from kyc_photos where check_id in (select id from kyc_checks where user_id = ${userId})`,
    sql`delete from case_messages where case_id in (
      select id from transfers where sender_id = ${userId}
      union all select id from support_cases where user_id = ${userId})`,
    ...[
      'kyc_checks',
      'customer_matches',
      'support_cases',
      'splits',
      'blocks',
      'notifications',
      'inbox_reads',
      'operations',
      'standing_orders',
      'cards',
      'market_views',
      'market_opens',
      'market_reports',
    ].map(table => sql`delete from ${sql.table(table)} where user_id = ${userId}`),
    sql`update rail_payments set payer_name = '' where transfer_id in (select id from transfers where sender_id = ${userId})`,
    sql`delete from payment_requests where asker_id = ${userId}`,
    sql`update direct_debits set originator = '', reference = '' where user_id = ${userId}`,
    sql`update card_purchases set brand = null, last4 = null where user_id = ${userId}`,
    sql`update loan_applications set income = null, purpose = null where user_id = ${userId}`,
    // The handle stands in for the name on other people's receipts.
    sql`update users set legal_name = '@' || handle, dob = null, country = null where id = ${userId}`,
    sql`update account_closures set email = null, erased_at = ${erasedAt} where user_id = ${userId}`,
  ]);
