import type { Db, Row } from '@florin/database';
import type { Updateable } from 'kysely';

export type CardRow = Row<'cards'>;

const selectCard = (db: Db, userId: string) =>
  db.selectFrom('cards').selectAll().where('userId', '=', userId);

export const findCard = (db: Db, userId: string) => selectCard(db, userId).executeTakeFirst();

/** Locks the card, so that a freeze or a change of wallet waits until the transaction ends. */
export const lockCard = (tx: Db, userId: string) =>
  selectCard(tx, userId).forUpdate().executeTakeFirst();

export const insertFirstCard = (db: Db, card: CardRow) =>
  db
    .insertInto('cards')
    .values(card)
    .onConflict(conflict => conflict.column('userId').doNothing())
    .execute();

export const updateCard = (
  db: Db,
  userId: string,
  from: CardRow['status'][],
  change: Updateable<CardRow>,
) =>
  db
    .updateTable('cards')
    .set(change)
    .where('userId', '=', userId)
    .where('status', 'in', from)
    .returningAll()
    .executeTakeFirst();

export const findRequestedCards = (db: Db, limit: number) =>
  db
    .selectFrom('cards')
    .selectAll()
    .where('status', '=', 'requested')
    .orderBy('createdAt')
    .limit(limit)
    .execute();
