import { toRecordset, type Db, type Row } from '@florin/database';
import { sql } from 'kysely';
import { HOUSE_ID } from '#service/ledger/accounts';

export const selectPool = (db: Db) =>
  db.selectFrom('lendingPool').select(['staked', 'operatorStake', 'lent', 'yield']);

export const savePool = (tx: Db, pool: Row<'lendingPool'>) =>
  tx.updateTable('lendingPool').set(pool).execute();

export const insertStake = (tx: Db, stake: Row<'stakes'>) =>
  tx.insertInto('stakes').values(stake).execute();

export const findStakes = (db: Db, ids: string[]) =>
  db
    .selectFrom('stakes')
    .selectAll()
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();

export const openStakes = (db: Db) => db.selectFrom('stakes').where('interestPaid', 'is', null);

export async function sumStakesDue(db: Db, today: string) {
  const { total } = await openStakes(db)
    .where('dueOn', '<=', today)
    .select(sql<bigint>`coalesce(sum(amount), 0)`.as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

export async function sumInterestCollected(db: Db, since: Date) {
  const { total } = await db
    .selectFrom('entries')
    .innerJoin('accounts', 'accounts.id', 'entries.accountId')
    .where('accounts.ownerId', '=', HOUSE_ID)
    .where('accounts.kind', '=', 'interest')
    .where('entries.createdAt', '>=', since)
    .where('entries.change', '>', 0n)
    .select(sql<bigint>`coalesce(sum(change), 0)`.as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

/** Those that have waited longest come first. */
export const findStakesDue = (db: Db, today: string, atMost: bigint, limit: number) =>
  openStakes(db)
    .where('dueOn', '<=', today)
    .where('amount', '<=', atMost)
    .selectAll()
    .orderBy('dueOn')
    .orderBy('id')
    .limit(limit)
    .execute();

export const closeStakes = (tx: Db, paid: Pick<Row<'stakes'>, 'id' | 'interestPaid'>[]) =>
  sql`update stakes set interest_paid = paid.interest_paid
      from ${toRecordset('stakes', paid)} as paid where stakes.id = paid.id`.execute(tx);
