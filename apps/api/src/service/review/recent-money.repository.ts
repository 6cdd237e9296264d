import type { Db } from '@florin/database';
import { sql } from 'kysely';

interface Scope {
  userId: string;
  reviewerId: string;
  since: Date;
}

/** Leaves out exchanges, payments that were refunded in full, and any payment to the reviewer. */
const selectMovements = (db: Db, { userId, reviewerId, since }: Scope) =>
  db
    .selectFrom('accounts')
    .innerJoin('entries', 'accountId', 'accounts.id')
    .leftJoin('transfers', 'transfers.id', 'transferId')
    .where('ownerId', '=', userId)
    .where('kind', '=', 'wallet')
    .where('entries.createdAt', '>=', since)
    .where('type', '<>', 'exchange')
    .where('recipientId', 'is distinct from', reviewerId)
    .where(sql<boolean>`(failure is null or failure = 'returned')`);

export const sumMovements = (db: Db, scope: Scope) =>
  selectMovements(db, scope)
    .select([
      'entries.asset',
      sql<bigint>`sum(greatest(change, 0))`.as('moneyIn'),
      sql<bigint>`sum(greatest(-change, 0))`.as('moneyOut'),
    ])
    .groupBy('entries.asset')
    .orderBy('entries.asset')
    .execute();

export const findLatestMovements = (db: Db, scope: Scope, count: number) =>
  selectMovements(db, scope)
    .select(['entries.id', 'entries.asset', 'change', 'counterparty', 'entries.createdAt'])
    .orderBy('entries.createdAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(count)
    .execute();
