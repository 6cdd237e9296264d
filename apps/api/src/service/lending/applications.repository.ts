import type { LoanKind } from '@florin/contract';
import { toRecordset, type Db, type Row, type Tables } from '@florin/database';
import { sql, type Insertable } from 'kysely';

export type Application = Row<'loanApplications'>;

export const insertApplication = (tx: Db, application: Insertable<Tables['loanApplications']>) =>
  tx.insertInto('loanApplications').values(application).returningAll().executeTakeFirstOrThrow();

const selectApplications = (db: Db, userId: string) =>
  db.selectFrom('loanApplications').selectAll().where('userId', '=', userId);

export const findApplication = (db: Db, userId: string, id: string) =>
  selectApplications(db, userId).where('id', '=', id).executeTakeFirst();

export function findApplications(
  db: Db,
  userId: string,
  { kind, before, limit }: { kind?: LoanKind; before?: number; limit: number },
) {
  let query = selectApplications(db, userId).orderBy('seq', 'desc').limit(limit);
  if (kind) query = query.where('product', kind === 'partner' ? '<>' : '=', 'crypto_backed');
  if (before !== undefined) query = query.where('seq', '<', before);
  return query.execute();
}

/** Claims applications that await a decision. Other processes skip them until `retryAt`. */
export const claimUndecided = (db: Db, now: Date, retryAt: Date, limit: number) =>
  db
    .with(
      cte => cte('due').materialized(),
      query =>
        query
          .selectFrom('loanApplications')
          .select('id')
          .where('status', '=', 'submitted')
          .where('askAfter', '<=', now)
          .orderBy('askAfter')
          .limit(limit)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('loanApplications')
    .set({ askAfter: retryAt })
    .where('id', 'in', query => query.selectFrom('due').select('id'))
    .returningAll()
    .execute();

/** Returns undefined if the application was already decided. */
export const saveDecision = (
  tx: Db,
  id: string,
  decision: Pick<Application, 'status' | 'partnerRef' | 'reason'>,
) =>
  tx
    .updateTable('loanApplications')
    .set({ ...decision, askAfter: null })
    .where('id', '=', id)
    .where('status', '=', 'submitted')
    .returning('id')
    .executeTakeFirst();

export const closeApplications = (
  tx: Db,
  closed: Pick<Application, 'id' | 'status' | 'reason'>[],
) =>
  sql`update loan_applications set status = closed.status, reason = closed.reason
      from ${toRecordset('loanApplications', closed)} as closed
      where loan_applications.id = closed.id`.execute(tx);
