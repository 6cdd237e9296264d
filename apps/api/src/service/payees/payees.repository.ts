import { json, type Db, type Row } from '@florin/database';

/** Recent payees come from this many payments, however long the history is. */
const RECENT_PAYMENTS = 500;

export const findSaved = (db: Db, userId: string) =>
  db.selectFrom('savedPayees').selectAll().where('userId', '=', userId).execute();

/** The latest payment to each payee, newest first. */
export function findLastPayments(db: Db, senderId: string) {
  const recent = db
    .selectFrom('transfers')
    .select(['payeeKey', 'payee', 'payeeName', 'reference', 'createdAt', 'runningGbp'])
    .where('senderId', '=', senderId)
    .orderBy('createdAt', 'desc')
    .orderBy('runningGbp', 'desc')
    .limit(RECENT_PAYMENTS);
  const latest = db
    .selectFrom(recent.as('recent'))
    .selectAll()
    .distinctOn('payeeKey')
    .orderBy('payeeKey')
    .orderBy('createdAt', 'desc')
    .orderBy('runningGbp', 'desc');
  return db
    .selectFrom(latest.as('latest'))
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('runningGbp', 'desc')
    .execute();
}

export function upsertSaved(tx: Db, { payee, payeeName, ...identity }: Row<'savedPayees'>) {
  const details = { payee: json(payee), payeeName };
  return tx
    .insertInto('savedPayees')
    .values({ ...identity, ...details })
    .onConflict(conflict => conflict.columns(['userId', 'payeeKey']).doUpdateSet(details))
    .returning('id')
    .executeTakeFirstOrThrow();
}

export const deleteSaved = (db: Db, userId: string, id: string) =>
  db
    .deleteFrom('savedPayees')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
