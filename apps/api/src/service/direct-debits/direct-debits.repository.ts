import type { Db, Tables } from '@florin/database';
import type { Insertable } from 'kysely';

export const insertDebit = (tx: Db, debit: Insertable<Tables['directDebits']>) =>
  tx.insertInto('directDebits').values(debit).returningAll().executeTakeFirstOrThrow();

export const markCancelled = (db: Db, userId: string, id: string) =>
  db
    .updateTable('directDebits')
    .set({ status: 'cancelled' })
    .where(eb => eb.and({ id, userId }))
    .returningAll()
    .executeTakeFirst();

export const findDebit = (db: Db, id: string) =>
  db.selectFrom('directDebits').selectAll().where('id', '=', id).executeTakeFirst();

export const lockDebit = (tx: Db, id: string) =>
  tx
    .selectFrom('directDebits')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

/** Undefined if that collection has been made before. */
export const claimCollection = (tx: Db, directDebitId: string, collectionId: string) =>
  tx
    .insertInto('directDebitCollections')
    .values({ directDebitId, collectionId })
    .onConflict(conflict => conflict.doNothing())
    .returning('collectionId')
    .executeTakeFirst();

export const markCollected = (tx: Db, id: string, lastAmount: bigint, lastCollectedAt: Date) =>
  tx
    .updateTable('directDebits')
    .set({ lastAmount, lastCollectedAt })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
