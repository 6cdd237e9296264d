import type { Db, Row } from '@florin/database';
import type { Asset } from '@florin/money';
import { readCursor, countRowsToRead, toPage } from '#lib/database/paging';

type Arrangements = 'standingOrders' | 'directDebits';

export interface AccountQuery {
  bankAccountId?: string;
  currency?: Asset;
  limit?: number;
  cursor?: string;
}

/** A user's standing orders or direct debits, newest first, which is the order of their ids. */
export const pageOfArrangements = <Table extends Arrangements, Item>(
  db: Db,
  table: Table,
  userId: string,
  { bankAccountId, currency, limit, cursor }: AccountQuery,
  present: (row: Row<Table>) => Item,
) =>
  readCursor(cursor, ['id']).asyncMap(async position => {
    const rows = await db
      .selectFrom<Arrangements>(table)
      .selectAll()
      .where(eb => eb.and({ userId, bankAccountId, currency }))
      .where(eb => (position ? eb('id', '<', position[0]) : eb.lit(true)))
      .orderBy('id', 'desc')
      .limit(countRowsToRead(limit))
      .execute();
    return toPage(
      rows,
      limit,
      row => [row.id],
      row => present(row as unknown as Row<Table>),
    );
  });
