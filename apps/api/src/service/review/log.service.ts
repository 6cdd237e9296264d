import type { LogEntry, LogQuery, Page } from '@florin/contract';
import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import { readCursor, rowsFor, toPage } from '#lib/paging';
import type { Outcome } from '#lib/refusal';
import { appendEntry, findDecision, findEntries, type LogRow } from './log.repository';

/** Written in the transaction of the deed itself, so that neither happens without the other. */
export async function record(
  { clock }: Context,
  tx: Db,
  subject: Pick<LogRow, 'caseKind' | 'caseId' | 'reviewerId' | 'customerId' | 'payeeId'>,
  action: LogEntry['action'],
  note?: string,
) {
  return present(
    await appendEntry(tx, {
      ...subject,
      action,
      note: note?.trim() || null,
      createdAt: clock.now(),
    }),
  );
}

export async function decisionOn(db: Db, caseId: string) {
  const decision = await findDecision(db, caseId);
  return decision ? present(decision) : null;
}

export async function readLog(
  { db }: Context,
  readerId: string,
  { cursor, limit, caseId }: LogQuery,
): Promise<Outcome<Page<LogEntry>>> {
  return readCursor(cursor, ['number']).asyncMap(async position => {
    const rows = await findEntries(db, { readerId, caseId, before: position?.[0] }, rowsFor(limit));
    return toPage(rows, limit, row => [row.id], present);
  });
}

const present = (row: LogRow): LogEntry => ({
  id: String(row.id),
  action: row.action,
  caseKind: row.caseKind,
  caseId: row.caseId,
  reviewerHandle: row.reviewerHandle,
  customerHandle: row.customerHandle,
  note: row.note,
  at: row.createdAt.toISOString(),
});
