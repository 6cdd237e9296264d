import type { SupportCaseSummary } from '@florin/contract';
import { toDecimal } from '@florin/money';
import type { SupportCaseRow } from './support.repository';

export const summariseSupportCase = (row: SupportCaseRow, now: Date): SupportCaseSummary => ({
  id: row.id,
  kind: row.kind,
  status: row.status,
  transaction: describeTransaction(row),
  lastWord: row.lastWord,
  createdAt: row.createdAt.toISOString(),
  dueAt: row.dueAt.toISOString(),
  overdue: !row.decidedAt && row.dueAt < now,
  decidedAt: row.decidedAt?.toISOString() ?? null,
});

function describeTransaction(row: SupportCaseRow): SupportCaseSummary['transaction'] {
  const { transactionId: id, type, asset, amount, counterparty, reference, paidAt } = row;
  if (!id || !type || !asset || amount === null || !paidAt) return null;
  return {
    id,
    type,
    amount: toDecimal(amount, asset),
    currency: asset,
    counterparty,
    // Someone else's words are left to the receipt, which hides them if that person is blocked.
    reference: type === 'p2p_in' ? null : reference,
    createdAt: paidAt.toISOString(),
  };
}
