import type { Db } from '@florin/database';
import { sql, type NotNull, type SqlBool } from 'kysely';
import { ENTRY_OUTCOME } from '#service/transfers/entry-status';

/** One wallet's entries between two times. */
export interface Period {
  walletId: string;
  since: Date;
  before: Date;
}

const within = (db: Db, { walletId, since, before }: Period) =>
  db
    .selectFrom('entries')
    .where('accountId', '=', walletId)
    .where('createdAt', '>=', since)
    .where('createdAt', '<', before);

export async function findOpeningBalance(db: Db, { walletId, since }: Period) {
  const last = await db
    .selectFrom('entries')
    .select('balanceAfter')
    .where('accountId', '=', walletId)
    .where('createdAt', '<', since)
    .orderBy('createdAt', 'desc')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.balanceAfter ?? 0n;
}

export const findTotals = (db: Db, period: Period) =>
  within(db, period)
    .select([
      sql<number>`count(*)`.as('count'),
      sql<bigint>`coalesce(sum(greatest(change + fee, 0)), 0)`.as('moneyIn'),
      sql<bigint>`coalesce(sum(least(change + fee, 0)), 0)`.as('moneyOut'),
      sql<bigint>`coalesce(sum(fee), 0)`.as('fees'),
    ])
    .executeTakeFirstOrThrow();

/** Oldest first. */
export const findLines = (
  db: Db,
  period: Period,
  count: number,
  after?: { createdAt: Date; seq: number },
) =>
  within(db, period)
    .selectAll()
    .select(ENTRY_OUTCOME.as('outcome'))
    .$narrowType<{ type: NotNull }>()
    .$if(after !== undefined, query =>
      query.where(sql<SqlBool>`(created_at, seq) > (${after?.createdAt}, ${after?.seq})`),
    )
    .orderBy('createdAt')
    .orderBy('seq')
    .limit(count)
    .execute();

export type StatementEntry = Awaited<ReturnType<typeof findLines>>[number];
