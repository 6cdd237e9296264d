import type { Db, Row } from '@florin/database';

export type HoldingRow = Row<'marketHoldings'>;

export const findHoldings = (db: Db, userId: string) =>
  db
    .selectFrom('marketHoldings')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export const lockHolding = (tx: Db, userId: string, id: string) =>
  tx
    .selectFrom('marketHoldings')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();

export const upsertHolding = (tx: Db, holding: HoldingRow) =>
  tx
    .insertInto('marketHoldings')
    .values(holding)
    .onConflict(conflict => conflict.column('id').doUpdateSet(holding))
    .execute();

export const deleteHolding = (db: Db, userId: string, id: string) =>
  db
    .deleteFrom('marketHoldings')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();

/** Clears the due reminders that it returns, so the caller must send them in this transaction. */
export const claimDueReminders = (tx: Db, today: string, count: number) =>
  tx
    .updateTable('marketHoldings')
    .set({ remindOn: null })
    .where('id', 'in', query =>
      query
        .selectFrom('marketHoldings')
        .select('id')
        .where('remindOn', '<=', today)
        .limit(count)
        .forUpdate()
        .skipLocked(),
    )
    .returningAll()
    .execute();
