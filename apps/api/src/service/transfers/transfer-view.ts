import type { ReviewMessage, TimelineStep, Transfer } from '@florin/contract';
import { toDecimal } from '@florin/money';
import { secondsUntil } from '#lib/time/clock';
import { canUndo } from './status';
import type { TransferRow } from './transfers.repository';

export type Figures = Pick<
  TransferRow,
  'rail' | 'asset' | 'amount' | 'fee' | 'receivedAsset' | 'receivedAmount' | 'rate'
>;

export const formatFigures = ({
  rail,
  asset,
  amount,
  fee,
  receivedAsset,
  receivedAmount,
  rate,
}: Figures) => ({
  rail,
  currency: asset,
  amount: toDecimal(amount, asset),
  fee: toDecimal(fee, asset),
  total: toDecimal(amount + fee, asset),
  recipientCurrency: receivedAsset,
  recipientGets: toDecimal(receivedAmount, receivedAsset),
  rate,
});

/** A payment as its sender sees it. It never says why a payment was flagged. */
export const presentTransfer = (
  transfer: TransferRow,
  now: Date,
  messages: ReviewMessage[] = [],
): Transfer => ({
  id: transfer.id,
  status: transfer.status,
  ...formatFigures(transfer),
  transactionId: transfer.entryId,
  to: transfer.payee,
  payeeName: transfer.payeeName,
  reference: transfer.reference,
  createdAt: transfer.createdAt.toISOString(),
  undoSecondsLeft: canUndo(transfer) ? secondsUntil(transfer.dispatchAt ?? now, now) : 0,
  failureReason: transfer.failureReason,
  returned: transfer.returnedAmount
    ? toDecimal(transfer.returnedAmount, transfer.receivedAsset)
    : null,
  review: transfer.reviewDueAt && {
    newsBy: transfer.reviewDueAt.toISOString(),
    cancelRequested: transfer.cancelRequestedAt !== null,
    messages,
  },
  timeline: buildTimeline(transfer),
});

export function buildTimeline(transfer: TransferRow): TimelineStep[] {
  const steps: [TimelineStep['step'] | null, Date | null][] = [
    ['created', transfer.createdAt],
    ['in_review', transfer.reviewDueAt && transfer.createdAt],
    ['approved', transfer.status === 'rejected' ? null : transfer.decidedAt],
    ['sent_to_bank', transfer.dispatchedAt],
    ['completed', transfer.completedAt],
    [transfer.failure, transfer.failedAt],
  ];
  return steps.flatMap(([step, at]) => (step && at ? [{ step, at: at.toISOString() }] : []));
}
