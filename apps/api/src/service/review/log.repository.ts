import type { LogQuery } from '@florin/contract';
import type { Db, Tables } from '@florin/database';
import type { Asset } from '@florin/money';
import { sql, type Insertable } from 'kysely';
import { PAYEE_NAME } from './cases.repository';

interface CaseMoney {
  asset: Asset;
  amount: bigint;
  counterparty: string | null;
}

/** Read from the case itself, so that the log, which can never be erased, holds no names. */
const CASE_MONEY = sql<CaseMoney>`lateral (
  select asset, amount, ${PAYEE_NAME} as counterparty from transfers
    where case_kind = 'transfer' and transfers.id = review_log.case_id
  union all select asset, abs(change + fee), counterparty
    from support_cases join entries on entries.id = transaction_id
    where case_kind = 'report' and support_cases.id = review_log.case_id
  union all select currency, amount, counterparty from bank_exceptions
    where case_kind = 'bank_exception' and bank_exceptions.id = review_log.case_id
  union all select asset, amount, destination ->> 'name' from corrections
    where case_kind = 'correction' and corrections.id = review_log.case_id
)`;

const entries = (db: Db) =>
  db
    .selectFrom('reviewLog')
    .leftJoin('users as reviewer', 'reviewer.id', 'reviewerId')
    .leftJoin('users as customer', 'customer.id', 'customerId')
    .leftJoin(CASE_MONEY.as('money'), join => join.onTrue())
    .selectAll('reviewLog')
    .select(['money.asset', 'money.amount', 'money.counterparty'])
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

/** The latest entry that restricted this customer, if the restriction still stands. */
export const findRestrictionEntry = (db: Db, customerId: string) =>
  entries(db)
    .innerJoin('restrictions', 'restrictions.userId', 'customerId')
    .where('customerId', '=', customerId)
    .where('action', '=', sql.lit('restricted'))
    .orderBy('reviewLog.id', 'desc')
    .limit(1)
    .executeTakeFirst();

export const hasBeenWarned = async (db: Db, caseId: string, reviewerId: string, note: string) =>
  Boolean(
    await db
      .selectFrom('reviewLog')
      .select('id')
      .where(eb => eb.and({ caseId, reviewerId, note, action: 'warned' }))
      .executeTakeFirst(),
  );

interface LogFilter extends Pick<LogQuery, 'caseId' | 'about'> {
  readerId: string;
  before?: number;
}

export function findEntries(db: Db, { readerId, caseId, about, before }: LogFilter, count: number) {
  let query = entries(db)
    .where('customerId', 'is distinct from', readerId)
    .where('payeeId', 'is distinct from', readerId);
  if (caseId) query = query.where('caseId', '=', caseId);
  // A literal, so that PostgreSQL can use the partial index that leaves out the many price entries.
  if (about) query = query.where('caseKind', about === 'prices' ? '=' : '<>', sql.lit('price'));
  if (before !== undefined) query = query.where('reviewLog.id', '<', before);
  return query.orderBy('reviewLog.id', 'desc').limit(count).execute();
}
