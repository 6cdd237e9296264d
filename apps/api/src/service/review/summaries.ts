import type { QueuedCheck, QueuedTransfer } from '@florin/contract';
import type { Row } from '@florin/database';
import { toDecimal } from '@florin/money';
import { DAY_MS, after } from '#lib/time/clock';
import type { CheckRow, TransferRow } from './cases.repository';

export const CHECK_DUE_MS = DAY_MS;

export const describeDeadline = (dueAt: Date, now: Date) => ({
  dueAt: dueAt.toISOString(),
  overdue: dueAt < now,
});

export const summariseCheck = (check: CheckRow, now: Date): QueuedCheck => ({
  ...describeDeadline(after(check.submittedAt, CHECK_DUE_MS), now),
  id: check.id,
  userId: check.userId,
  handle: check.handle,
  legalName: check.legalName,
  purpose: check.purpose,
  country: check.country,
  submittedAt: check.submittedAt.toISOString(),
  screened: check.screeningMatch !== null,
});

export const summarisePayment = (payment: Row<'transfers'> & { fullPayeeName: string }) => ({
  id: payment.id,
  payeeName: payment.fullPayeeName,
  amount: toDecimal(payment.amount, payment.asset),
  currency: payment.asset,
  gbpValue: toDecimal(payment.gbpValue, 'GBP'),
  createdAt: payment.createdAt.toISOString(),
});

export const summariseTransfer = (
  transfer: Omit<TransferRow, 'messageCount' | 'fraudCaseId'>,
  now: Date,
): QueuedTransfer => ({
  ...summarisePayment(transfer),
  ...describeDeadline(transfer.reviewDueAt, now),
  userId: transfer.senderId,
  handle: transfer.handle,
  legalName: transfer.legalName,
  rules: [...new Set(transfer.flagReasons.map(reason => reason.rule))],
  lastWord: transfer.lastWord,
  cancelRequested: transfer.cancelRequestedAt !== null,
});
