import { buildInserts, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Insertable, type Updateable } from 'kysely';
import { sortAfterPosition } from '#lib/database/paging';
import { HOUSE_ID } from '#service/ledger/accounts';
import { END_TO_END_LENGTH, toEndToEndId } from '#service/settlement/rail-ids';
import { IS_IN_SUSPENSE } from '#service/settlement/suspense';

export type CorrectionRow = Row<'corrections'>;

const selectCorrections = (db: Db) =>
  db
    .selectFrom('corrections')
    .innerJoin('users as proposer', 'proposer.id', 'proposedBy')
    .leftJoin('users as decider', 'decider.id', 'decidedBy')
    .leftJoin('users as customer', 'customer.id', 'customerId')
    .leftJoin('payouts', 'payouts.id', 'corrections.id')
    .selectAll('corrections')
    .select([
      'proposer.handle as proposerHandle',
      'decider.handle as deciderHandle',
      'customer.handle as customerHandle',
      'customer.legalName as customerName',
      'payouts.status as payoutStatus',
    ]);

export type ShownCorrection = NonNullable<Awaited<ReturnType<typeof findCorrection>>>;

const doesNotConcern = (reviewerId: string) =>
  sql<boolean>`customer_id is distinct from ${reviewerId} and payee_id is distinct from ${reviewerId}`;

export const findCorrection = (db: Db, id: string) =>
  selectCorrections(db).where('corrections.id', '=', id).executeTakeFirst();

export const lockCorrection = (tx: Db, id: string) =>
  tx
    .selectFrom('corrections')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

export const findCaseCorrections = (db: Db, caseId: string) =>
  selectCorrections(db).where('caseId', '=', caseId).orderBy('proposedAt').execute();

/** Lists those that wait oldest first, or those decided newest first. */
export function findCorrections(
  db: Db,
  reviewerId: string,
  isWaiting: boolean,
  limit: number,
  after?: readonly [Date, string],
) {
  const time = isWaiting ? 'proposedAt' : 'decidedAt';
  const direction = isWaiting ? 'asc' : 'desc';
  return selectCorrections(db)
    .where('decidedAt', isWaiting ? 'is' : 'is not', null)
    .where(doesNotConcern(reviewerId))
    .$call(sortAfterPosition([time, 'corrections.id'], direction, after))
    .limit(limit)
    .execute();
}

export async function countWaitingCorrections(db: Db, reviewerId: string) {
  const { count } = await db
    .selectFrom('corrections')
    .select(sql<number>`count(*)`.as('count'))
    .where('decidedAt', 'is', null)
    .where(doesNotConcern(reviewerId))
    .executeTakeFirstOrThrow();
  return count;
}

/** Returns false if another correction of the same subject is waiting. */
export async function insertCorrection(tx: Db, correction: Insertable<Tables['corrections']>) {
  const [insert] = buildInserts('corrections', [correction]);
  return (await sql`${insert} on conflict do nothing returning id`.execute(tx)).rows.length > 0;
}

export const updateCorrection = (tx: Db, id: string, changes: Updateable<Tables['corrections']>) =>
  tx.updateTable('corrections').set(changes).where('id', '=', id).execute();

/** A wallet's entry, with how much of it approved corrections have already put right. */
export const findWalletEntry = (db: Db, id: string) =>
  db
    .selectFrom('entries')
    .selectAll()
    .select([
      sql<bigint>`(select coalesce(sum(amount), 0) from corrections
        where subject_id = entries.id and status = 'approved')`.as('corrected'),
      sql<boolean>`exists (select from corrections where transaction_id = entries.id)`.as(
        'isCorrection',
      ),
      sql<boolean>`exists (select from accounts join entries as leg on leg.account_id = accounts.id
        where owner_id = ${HOUSE_ID} and kind = 'pool'
        and leg.created_at = entries.created_at and leg.posting_id = entries.posting_id)`.as(
        'isFromPool',
      ),
      sql<boolean>`exists (select from entries as bought where bought.user_id = entries.user_id
        and bought.type = 'card_buy' and bought.created_at = entries.created_at
        and bought.counterparty = entries.counterparty)`.as('isCardCharge'),
    ])
    .where('id', '=', id)
    .where('userId', 'is not', null)
    .$narrowType<{ userId: string }>()
    .executeTakeFirst();

export type WalletEntry = NonNullable<Awaited<ReturnType<typeof findWalletEntry>>>;

/** The lock keeps a bank's return of the payment waiting until the transaction ends. */
export const lockTransfer = (tx: Db, id: string) =>
  tx
    .selectFrom('transfers')
    .selectAll()
    .select(
      sql<boolean>`exists (select from rail_payments
        where transfer_id = transfers.id and enquire_at is not null)`.as('awaitsBank'),
    )
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

/** Whether money that came back for a payment is in suspense, so that its row does not show it. */
export async function hasReturnInSuspense(db: Db, { id, senderId }: Row<'transfers'>) {
  const exception = await db
    .selectFrom('bankExceptions')
    .select('id')
    .where('kind', '=', 'unmatched_credit')
    .where('customerId', '=', senderId)
    .where(sql<boolean>`lower(left(end_to_end_id, ${END_TO_END_LENGTH})) = ${toEndToEndId(id)}`)
    .where(IS_IN_SUSPENSE)
    .executeTakeFirst();
  return exception !== undefined;
}
