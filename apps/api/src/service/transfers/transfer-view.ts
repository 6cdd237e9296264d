import type { ReviewMessage, TimelineStep, Transfer } from '@florin/contract';
import { toDecimal } from '@florin/money';
import { isoOf, secondsUntil } from '#lib/clock';
import type { TransferRow } from './transfers.repository';

type Figures = Pick<
  TransferRow,
  'rail' | 'asset' | 'amount' | 'fee' | 'receivedAsset' | 'receivedAmount' | 'rate'
>;

export const figuresOf = ({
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

export const canUndo = (transfer: TransferRow) =>
  transfer.status === 'pending' && !transfer.dispatchedAt;

/** A payment as its sender sees it, which is never why it was flagged. */
export const presentTransfer = (
  transfer: TransferRow,
  now: Date,
  messages: ReviewMessage[] = [],
): Transfer => ({
  id: transfer.id,
  status: transfer.status,
  ...figuresOf(transfer),
  transactionId: transfer.entryId,
  to: transfer.payee,
  payeeName: transfer.payeeName,
  reference: transfer.reference,
  createdAt: isoOf(transfer.createdAt),
  undoSecondsLeft: canUndo(transfer) ? secondsUntil(transfer.dispatchAt ?? now, now) : 0,
  failureReason: transfer.failureReason,
  review: transfer.reviewDueAt && {
    newsBy: transfer.reviewDueAt.toISOString(),
    cancelRequested: transfer.cancelRequestedAt !== null,
    messages,
  },
  timeline: timelineOf(transfer),
});

export function timelineOf(transfer: TransferRow): TimelineStep[] {
  const steps: [TimelineStep['step'] | null, Date | null][] = [
    ['created', transfer.createdAt],
    ['in_review', transfer.reviewDueAt && transfer.createdAt],
    ['approved', transfer.status === 'rejected' ? null : transfer.decidedAt],
    ['sent_to_bank', transfer.dispatchedAt],
    ['completed', transfer.completedAt],
    [transfer.failure, transfer.failedAt],
  ];
  return steps
    .filter((step): step is [TimelineStep['step'], Date] => Boolean(step[0] && step[1]))
    .map(([step, at]) => ({ step, at: isoOf(at) }));
}
