import { TRANSACTION_TYPES } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import type { NotNull } from 'kysely';
import { selectCustomerEntries, type Entry } from '#service/activity/customer-entries';
import { HOUSE_ID } from '#service/ledger/accounts';

export const findOwnEntry = (db: Db, userId: string, id: string) =>
  selectCustomerEntries(db).where('id', '=', id).where('userId', '=', userId).executeTakeFirst();

/** A posting's entries share one time, so the indexes by time find them. */
export const findSiblings = (db: Db, { id, userId, postingId, createdAt }: Entry) =>
  selectCustomerEntries(db)
    .where('userId', '=', userId)
    .where('type', 'in', TRANSACTION_TYPES)
    .where('createdAt', '=', createdAt)
    .where('postingId', '=', postingId)
    .where('id', '<>', id)
    .orderBy('seq')
    .execute();

/** The operator's side of a conversion, in the order in which it was posted. */
export const findConversionLegs = (db: Db, { postingId, createdAt }: Entry) =>
  db
    .selectFrom('entries')
    .select(['asset', 'change'])
    .where('accountId', 'in', accounts =>
      accounts
        .selectFrom('accounts')
        .select('accounts.id')
        .where('ownerId', '=', HOUSE_ID)
        .where('kind', 'in', ['liquidity', 'issuance']),
    )
    .where('createdAt', '=', createdAt)
    .where('postingId', '=', postingId)
    .orderBy('seq')
    .execute();

export const findRefunds = (db: Db, { id, senderId, createdAt }: Row<'transfers'>) =>
  selectCustomerEntries(db)
    .where('userId', '=', senderId)
    .where('type', '=', 'deposit')
    .where('createdAt', '>=', createdAt)
    .where('transferId', '=', id)
    .orderBy('seq')
    .execute();

const transfers = (db: Db) =>
  db
    .selectFrom('transfers')
    .innerJoin('users as sender', 'sender.id', 'senderId')
    .leftJoin('receiptLinks', 'receiptLinks.transferId', 'transfers.id')
    .selectAll('transfers')
    .select([
      'sender.legalName as senderName',
      'sender.handle as senderHandle',
      'sealedToken',
      'showsDetails',
    ])
    .$narrowType<{ senderName: NotNull }>();

export const findPayment = (db: Db, id: string) =>
  transfers(db).where('transfers.id', '=', id).executeTakeFirstOrThrow();

export type Payment = Awaited<ReturnType<typeof findPayment>>;

export const findLinkedPayment = (db: Db, tokenHash: string) =>
  transfers(db).where('tokenHash', '=', tokenHash).executeTakeFirst();

/** A payment that has a link keeps its token, and takes only the choice of what it shows. */
export const saveLink = (db: Db, link: Row<'receiptLinks'>) =>
  db
    .insertInto('receiptLinks')
    .values(link)
    .onConflict(conflict =>
      conflict.column('transferId').doUpdateSet({ showsDetails: link.showsDetails }),
    )
    .returning('sealedToken')
    .executeTakeFirstOrThrow();

export const deleteLink = (db: Db, transferId: string) =>
  db.deleteFrom('receiptLinks').where('transferId', '=', transferId).execute();
