import type { Db, Tables } from '@florin/database';
import type { Insertable } from 'kysely';

const entries = (db: Db) =>
  db
    .selectFrom('reviewLog')
    .innerJoin('users as reviewer', 'reviewer.id', 'reviewerId')
    .leftJoin('users as customer', 'customer.id', 'customerId')
    .selectAll('reviewLog')
    .select(['reviewer.handle as reviewerHandle', 'customer.handle as customerHandle']);

export type LogRow = Awaited<ReturnType<typeof appendEntry>>;

export async function appendEntry(tx: Db, entry: Insertable<Tables['reviewLog']>) {
  const { id } = await tx
    .insertInto('reviewLog')
    .values(entry)
    .returning('id')
    .executeTakeFirstOrThrow();
  return entries(tx).where('reviewLog.id', '=', id).executeTakeFirstOrThrow();
}

export const findDecision = (db: Db, caseId: string) =>
  entries(db)
    .where('caseId', '=', caseId)
    .where('action', 'in', ['approved', 'rejected'])
    .executeTakeFirst();

interface Wanted {
  readerId: string;
  caseId?: string;
  before?: number;
}

export function findEntries(db: Db, { readerId, caseId, before }: Wanted, count: number) {
  let query = entries(db)
    .where('customerId', 'is distinct from', readerId)
    .where('payeeId', 'is distinct from', readerId);
  if (caseId) query = query.where('caseId', '=', caseId);
  if (before !== undefined) query = query.where('reviewLog.id', '<', before);
  return query.orderBy('reviewLog.id', 'desc').limit(count).execute();
}
