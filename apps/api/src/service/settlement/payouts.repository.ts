import { insertAll, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Payee } from '#partners/bank-rail/bank-rail';
import { readEndToEndId } from './rail-ids';

export type Payout = Row<'payouts'> & { payee: Payee };

const selectPayouts = (db: Db) =>
  db.selectFrom('payouts').selectAll('payouts').$narrowType<{ payee: Payee }>();

/** Gives the payout a batch of its own, which is sent like any other. */
export async function insertPayout(tx: Db, payout: Insertable<Tables['payouts']>) {
  const { id, createdAt } = payout;
  await tx.insertInto('railBatches').values({ id, createdAt, submitAt: createdAt }).execute();
  await insertAll(tx, 'payouts', [payout]);
}

export const findPayouts = (db: Db, batchId: string) =>
  selectPayouts(db).where('id', '=', batchId).execute();

/** Locks the payouts that a bank's file names. The map is keyed by `readEndToEndId`. */
export async function lockPayouts(tx: Db, written: (string | undefined)[]) {
  const ids = written.flatMap(id => readEndToEndId(id) ?? []);
  const query = selectPayouts(tx)
    .where('endToEndId', '=', sql<string>`any(${ids})`)
    .orderBy('id')
    .forNoKeyUpdate();
  const found = ids.length > 0 ? await query.execute() : [];
  return new Map<string | undefined, Payout>(found.map(payout => [payout.endToEndId, payout]));
}

export const lockPayout = async (tx: Db, endToEndId: string) =>
  (await lockPayouts(tx, [endToEndId])).get(readEndToEndId(endToEndId));

const selectSentPayouts = (db: Db) =>
  selectPayouts(db)
    .innerJoin('railBatches', 'railBatches.id', 'payouts.id')
    .where('submitAt', 'is', null);

export const findPayoutsToEnquire = (db: Db, now: Date) =>
  selectSentPayouts(db).where('enquireAt', '<=', now).execute();

/** Locks the pending payouts, made by this moment, that no reviewer has been asked about. */
export const claimOverduePayouts = (tx: Db, madeBy: Date) =>
  selectSentPayouts(tx)
    .where('status', '=', 'pending')
    .where('payouts.createdAt', '<=', madeBy)
    .where(sql<boolean>`not exists (select from bank_exceptions where payout_id = payouts.id)`)
    .forNoKeyUpdate('payouts')
    .skipLocked()
    .execute();

export const updatePayout = (tx: Db, id: string, changes: Updateable<Tables['payouts']>) =>
  tx.updateTable('payouts').set(changes).where('id', '=', id).execute();
