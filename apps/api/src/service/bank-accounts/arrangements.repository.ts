import type { Db, Row } from '@florin/database';
import { readCursor, rowsFor, toPage } from '#lib/paging';

type Arrangements = 'standingOrders' | 'directDebits';

export interface AccountQuery {
  bankAccountId?: string;
  limit?: number;
  cursor?: string;
}

/** A user's standing orders or direct debits, newest first, which is the order of their ids. */
export const pageOfArrangements = <Table extends Arrangements, Item>(
  db: Db,
  table: Table,
  userId: string,
  { bankAccountId, limit, cursor }: AccountQuery,
  present: (row: Row<Table>) => Item,
) =>
  readCursor(cursor, ['id']).asyncMap(async position => {
    const rows = await db
      .selectFrom(table as Arrangements)
      .selectAll()
      .where(eb => eb.and({ userId, bankAccountId }))
      .where(eb => (position ? eb('id', '<', position[0]) : eb.lit(true)))
      .orderBy('id', 'desc')
      .limit(rowsFor(limit))
      .execute();
    return toPage(
      rows,
      limit,
      row => [row.id],
      row => present(row as unknown as Row<Table>),
    );
  });
