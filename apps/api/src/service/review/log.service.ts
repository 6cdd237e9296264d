import type { LogEntry, LogQuery, Page } from '@florin/contract';
import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import type { Context } from '#lib/context';
import { readCursor, countRowsToRead, toPage } from '#lib/database/paging';
import type { Outcome } from '#lib/refusal';
import {
  appendEntry,
  findDecision,
  findEntries,
  findRestrictionEntry,
  type LogRow,
} from './log.repository';

/** Call it in the transaction of the action itself, so that neither commits without the other. */
export async function logAction(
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

export async function readDecision(db: Db, caseId: string) {
  const decision = await findDecision(db, caseId);
  return decision ? present(decision) : null;
}

export async function readRestriction(db: Db, customerId: string) {
  const entry = await findRestrictionEntry(db, customerId);
  return entry ? present(entry) : null;
}

export async function readLog(
  { db }: Context,
  readerId: string,
  { cursor, limit, caseId, about }: LogQuery,
): Promise<Outcome<Page<LogEntry>>> {
  return readCursor(cursor, ['number']).asyncMap(async position => {
    const rows = await findEntries(
      db,
      { readerId, caseId, about, before: position?.[0] },
      countRowsToRead(limit),
    );
    return toPage(rows, limit, row => [row.id], present);
  });
}

const present = ({ asset, amount, counterparty, ...row }: LogRow): LogEntry => ({
  id: String(row.id),
  action: row.action,
  caseKind: row.caseKind,
  caseId: row.caseId,
  reviewerHandle: row.reviewerHandle,
  customerHandle: row.customerHandle,
  money:
    asset && amount !== null
      ? { amount: toDecimal(amount, asset), currency: asset, counterparty: counterparty || null }
      : null,
  note: row.note,
  at: row.createdAt.toISOString(),
});
