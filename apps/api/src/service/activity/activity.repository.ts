import type { TransactionType } from '@florin/contract';
import type { Db } from '@florin/database';
import { sql, type NotNull, type SqlBool } from 'kysely';
import { ENTRY_STATUS } from '#service/transfers/entry-status';
import type { Search } from './search';

export interface Selection {
  userId: string;
  walletId?: string;
  type?: TransactionType;
  since?: Date;
  before?: Date;
  search?: Search;
}

/** An entry's place in the log. `seq` orders those that share a time. */
type Position = [createdAt: Date, seq: number];

export const positionOf = ({ createdAt, seq }: Entry): Position => [createdAt, seq];

export const customerEntries = (db: Db) =>
  db
    .selectFrom('entries')
    .selectAll()
    .select(ENTRY_STATUS.as('status'))
    .$narrowType<{ userId: NotNull; type: NotNull }>();

export type Entry = Awaited<ReturnType<ReturnType<typeof customerEntries>['execute']>>[number];

export function findEntries(
  db: Db,
  selection: Selection,
  count: number,
  after?: Readonly<Position>,
) {
  const { userId, walletId, type, since, before, search } = selection;
  let query = customerEntries(db).where('userId', '=', userId);
  if (walletId) query = query.where('accountId', '=', walletId);
  if (type) query = type === 'fee' ? query.where('fee', '>', 0n) : query.where('type', '=', type);
  if (since) query = query.where('createdAt', '>=', since);
  if (before) query = query.where('createdAt', '<', before);
  if (search) query = query.where(matches(search));
  if (after) query = query.where(sql<SqlBool>`(created_at, seq) < (${after[0]}, ${after[1]})`);
  return query.orderBy('createdAt', 'desc').orderBy('seq', 'desc').limit(count).execute();
}

function matches({ words, amounts }: Search) {
  const inText = words.map(word => sql`(counterparty ~ ${word} or reference ~ ${word})`);
  const inAmount = amounts.map(
    ({ asset, minor }) => sql`(asset = ${asset} and ${minor} in (abs(change), abs(change + fee)))`,
  );
  return sql<SqlBool>`(${sql.join([...inAmount, sql.join(inText, sql` and `)], sql` or `)})`;
}
