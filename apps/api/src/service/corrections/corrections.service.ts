import type { Correction, CorrectionQuery } from '@florin/contract';
import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import type { Context } from '#lib/context';
import { countRowsToRead, readCursor, toPage } from '#lib/database/paging';
import { notFound, type Outcome } from '#lib/refusal';
import { requireImpartial } from '#service/auth/impartiality';
import {
  findCaseCorrections,
  findCorrection,
  findCorrections,
  type ShownCorrection,
} from './corrections.repository';

export { countWaitingCorrections } from './corrections.repository';

export async function readCorrection(
  db: Db,
  reviewerId: string,
  id: string,
): Promise<Outcome<Correction>> {
  const row = await findCorrection(db, id);
  return row ? requireImpartial(reviewerId, row).map(() => present(row)) : notFound('correction');
}

export const listCorrections = (
  { db }: Context,
  reviewerId: string,
  { status, limit, cursor }: CorrectionQuery,
) =>
  readCursor(cursor, ['time', 'id']).asyncMap(async position => {
    const count = countRowsToRead(limit);
    const rows = await findCorrections(db, reviewerId, status !== 'decided', count, position);
    return toPage(rows, limit, row => [row.decidedAt ?? row.proposedAt, row.id], present);
  });

/** The reimbursements proposed for a customer's report, oldest first. */
export const listCaseCorrections = async (db: Db, caseId: string) =>
  (await findCaseCorrections(db, caseId)).map(present);

const present = ({ customerId, customerHandle, ...row }: ShownCorrection): Correction => ({
  id: row.id,
  kind: row.kind,
  status: row.status,
  amount: toDecimal(row.amount, row.asset),
  currency: row.asset,
  customer:
    customerId && customerHandle
      ? { id: customerId, handle: customerHandle, legalName: row.customerName ?? customerHandle }
      : null,
  to: row.destination,
  subjectId: row.subjectId,
  caseId: row.caseId,
  note: row.note,
  proposedBy: row.proposerHandle,
  proposedAt: row.proposedAt.toISOString(),
  decision:
    row.deciderHandle && row.decidedAt
      ? { by: row.deciderHandle, at: row.decidedAt.toISOString(), note: row.decisionNote ?? '' }
      : null,
  payoutStatus: row.payoutStatus,
});
