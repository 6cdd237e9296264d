import type { Db } from '@florin/database';
import { sql } from 'kysely';
import { sortAfterPosition } from '#lib/database/paging';
import { selectMessageCount } from '#service/conversations/conversations.service';
import { selectSupportCases } from '#service/support/answers.service';
import { matchSearch } from './queue-search';
import type { QueueFilter } from './queues.repository';

const doesNotConcern = (table: string, reviewerId: string) =>
  sql<boolean>`${sql.table(table)}.user_id <> ${reviewerId}
    and ${sql.table(table)}.other_party_id is distinct from ${reviewerId}`;

const selectReports = (db: Db, reviewerId: string) =>
  selectSupportCases(db)
    .innerJoin('users as customer', 'customer.id', 'supportCases.userId')
    .leftJoin('users as other', 'other.id', 'otherPartyId')
    .select([
      'customer.handle',
      'customer.legalName',
      'other.handle as otherHandle',
      'other.legalName as otherName',
      selectMessageCount('supportCases.id').as('messageCount'),
      sql<number>`(select count(*) from support_cases as alike
        where alike.payee_key = support_cases.payee_key and ${doesNotConcern('alike', reviewerId)})`.as(
        'payeeReports',
      ),
    ]);

const selectVisibleReports = (db: Db, reviewerId: string) =>
  selectReports(db, reviewerId).where(doesNotConcern('support_cases', reviewerId));

export type ReportRow = NonNullable<Awaited<ReturnType<typeof findReport>>>;

/** The caller checks whether it concerns the reviewer. */
export const findReport = (db: Db, reviewerId: string, id: string) =>
  selectReports(db, reviewerId).where('supportCases.id', '=', id).executeTakeFirst();

/** The subquery gives the search the `amount` that it looks for. */
const reportMatches = (q: string) =>
  sql<boolean>`exists (select from (select abs(change + fee) as amount) as paid where ${matchSearch(
    q,
    {
      text: sql`customer.handle, customer.legal_name, other.legal_name, counterparty, reference,
      case when other_party_id is null then payee_key end`,
      ids: sql`support_cases.id, transaction_id, transfer_id`,
      hasAmount: true,
    },
  )})`;

export function findWaitingReports(db: Db, { reviewerId, q, from, count }: QueueFilter) {
  let query = selectVisibleReports(db, reviewerId).where('decidedAt', 'is', null);
  if (q) query = query.where(reportMatches(q));
  return query
    .$call(sortAfterPosition(['dueAt', 'supportCases.id'], 'asc', from))
    .limit(count)
    .execute();
}

/** The newest reports about one payee, open or decided. */
export const findPayeeReports = (db: Db, reviewerId: string, payeeKey: string, count: number) =>
  selectVisibleReports(db, reviewerId)
    .where('payeeKey', '=', payeeKey)
    .orderBy('supportCases.createdAt', 'desc')
    .limit(count)
    .execute();

export const countReports = (db: Db, reviewerId: string, now: Date) =>
  db
    .selectFrom('supportCases')
    .select(({ fn }) => [
      fn.countAll<number>().as('waiting'),
      fn.countAll<number>().filterWhere('dueAt', '<', now).as('overdue'),
    ])
    .where('decidedAt', 'is', null)
    .where(doesNotConcern('support_cases', reviewerId))
    .executeTakeFirstOrThrow();
