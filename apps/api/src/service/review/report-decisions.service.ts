import type { FinalAnswer, ReimbursementProposal } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { formatMoney } from '@florin/money';
import { ok, safeTry } from 'neverthrow';
import type { Context } from '#lib/context';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { orThrow, refuse, type Outcome, type Refusal } from '#lib/refusal';
import { listCaseCorrections } from '#service/corrections/corrections.service';
import { proposeReimbursement } from '#service/corrections/proposals.service';
import { closeSupportCase, writeToCustomer } from '#service/support/answers.service';
import { logAction } from './log.service';
import type { ReportRow } from './reports.repository';
import { openReport } from './reports.service';

interface ReportRef {
  id: string;
  reviewerId: string;
}

const describeSubject = (report: ReportRow, reviewerId: string) => ({
  caseKind: 'report' as const,
  caseId: report.id,
  reviewerId,
  customerId: report.userId,
  payeeId: report.otherPartyId,
});

/** Runs `work` in a transaction, on a report that is open and stays as it was read. */
const withOpenReport = <T>(
  { db }: Context,
  { id, reviewerId }: ReportRef,
  work: (tx: Db, report: ReportRow) => Promise<Outcome<T>>,
) =>
  inTransaction(db, async tx =>
    safeTry<T, Refusal>(async function* () {
      const { userId } = yield* await openReport(tx, reviewerId, id);
      await lockUsers(tx, [userId]);
      const report = yield* await openReport(tx, reviewerId, id);
      if (report.decidedAt)
        return refuse('already_decided', `This case has already been ${report.status}.`);
      return work(tx, report);
    }),
  );

/** As `withOpenReport`, once the reviewer has seen every message and no reimbursement waits. */
const withDecidableReport = <T>(
  context: Context,
  ref: ReportRef,
  version: string | undefined,
  work: (tx: Db, report: ReportRow) => Promise<Outcome<T>>,
) =>
  withOpenReport<T>(context, ref, async (tx, report) => {
    if (version !== undefined && version !== String(report.messageCount))
      return refuse('case_changed', 'This case has a new message. Read it before you decide.');
    if ((await listCaseCorrections(tx, report.id)).some(({ status }) => status === 'proposed'))
      return refuse('wrong_state', 'A reimbursement is waiting. Approve or withdraw it first.');
    return work(tx, report);
  });

export const writeOnReport = (context: Context, ref: ReportRef, text: string) =>
  withOpenReport(context, ref, async (tx, report) => {
    await writeToCustomer(context, tx, report, text);
    return ok(await logAction(context, tx, describeSubject(report, ref.reviewerId), 'wrote', text));
  });

export const closeReport = (
  context: Context,
  ref: ReportRef,
  status: 'answered' | 'declined',
  { text, version }: FinalAnswer,
) =>
  withDecidableReport(context, ref, version, async (tx, report) => {
    await closeSupportCase(context, tx, report, status, text);
    return ok(await logAction(context, tx, describeSubject(report, ref.reviewerId), status, text));
  });

/** The customer hears nothing until a second reviewer approves. */
export const proposeToReimburse = (
  context: Context,
  ref: ReportRef,
  { amount, note, version }: ReimbursementProposal,
) =>
  withDecidableReport(context, ref, version, async (tx, report) => {
    const { id: caseId, transactionId, otherPartyId: payeeId } = report;
    const { reviewerId } = ref;
    if (!transactionId) return refuse('wrong_state', 'This case is not about a payment.');
    const proposal = { reviewerId, caseId, transactionId, payeeId, amount, note };
    return (await proposeReimbursement(context, tx, proposal)).asyncMap(async correction => {
      await logAction(context, tx, describeSubject(report, reviewerId), 'proposed', note);
      return correction;
    });
  });

/** Call in the transaction that decided a correction, which holds its customer's lock. */
export async function closeIfReimbursed(
  context: Context,
  tx: Db,
  { caseId, status, amount, asset }: Row<'corrections'>,
  reviewerId: string,
) {
  if (!caseId || status !== 'approved') return;
  const report = orThrow(await openReport(tx, reviewerId, caseId));
  const text = `We have reimbursed you. ${formatMoney(amount, asset)} has been paid into your ${asset} wallet.`;
  await closeSupportCase(context, tx, report, 'reimbursed', text);
  await logAction(context, tx, describeSubject(report, reviewerId), 'reimbursed', text);
}
