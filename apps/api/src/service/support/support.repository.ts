import type { Db, Row, Tables } from '@florin/database';
import { sql, type Insertable } from 'kysely';
import { sortAfterPosition } from '#lib/database/paging';
import { selectLastAuthor } from '#service/conversations/conversations.service';

/** Cases with the transactions that they are about. */
export const selectSupportCases = (db: Db) =>
  db
    .selectFrom('supportCases')
    .leftJoin('entries', 'entries.id', 'transactionId')
    .selectAll('supportCases')
    .select([
      'entries.type',
      'entries.asset',
      'entries.counterparty',
      'entries.reference',
      'entries.createdAt as paidAt',
      sql<bigint | null>`entries.change + entries.fee`.as('amount'),
      // A case is opened with its first message.
      selectLastAuthor('supportCases.id').$notNull().as('lastWord'),
    ]);

export type SupportCaseRow = NonNullable<Awaited<ReturnType<typeof findSupportCase>>>;

export const findSupportCase = (db: Db, id: string) =>
  selectSupportCases(db).where('supportCases.id', '=', id).executeTakeFirst();

interface OwnCaseFilter {
  userId: string;
  transactionId?: string;
  before?: readonly [Date, string];
}

/** Newest first. */
export function findOwnCases(
  db: Db,
  { userId, transactionId, before }: OwnCaseFilter,
  count: number,
) {
  let query = selectSupportCases(db).where('supportCases.userId', '=', userId);
  if (transactionId) query = query.where('transactionId', '=', transactionId);
  return query
    .$call(sortAfterPosition(['supportCases.createdAt', 'supportCases.id'], 'desc', before))
    .limit(count)
    .execute();
}

export const findOpenCases = (db: Db, userId: string) =>
  db
    .selectFrom('supportCases')
    .select(['id', 'kind', 'transactionId'])
    .where('userId', '=', userId)
    .where('decidedAt', 'is', null)
    .execute();

/** One of the customer's own transactions, with its payment if it has one. */
export const findOwnTransaction = (db: Db, userId: string, id: string) =>
  db
    .selectFrom('entries')
    .leftJoin('transfers', 'transfers.id', 'transferId')
    .select(['entries.id', 'type', 'counterparty', 'payeeKey', 'senderId', 'recipientId'])
    .where('entries.id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();

export type OwnTransaction = NonNullable<Awaited<ReturnType<typeof findOwnTransaction>>>;

export const insertSupportCase = (tx: Db, row: Insertable<Tables['supportCases']>) =>
  tx.insertInto('supportCases').values(row).execute();

export const markDecided = (
  tx: Db,
  id: string,
  decision: Pick<Row<'supportCases'>, 'status' | 'decidedAt'>,
) => tx.updateTable('supportCases').set(decision).where('id', '=', id).execute();
