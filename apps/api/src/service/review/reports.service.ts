import type { QueuedReport, ReportCase } from '@florin/contract';
import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import { notFound, type Outcome } from '#lib/refusal';
import { requireImpartial } from '#service/auth/impartiality';
import { findMessages } from '#service/conversations/conversations.service';
import { listCaseCorrections } from '#service/corrections/corrections.service';
import { summariseSupportCase } from '#service/support/case-view';
import { defineQueue } from './queues.service';
import {
  findReport,
  findPayeeReports,
  findWaitingReports,
  type ReportRow,
} from './reports.repository';

// On the desk, every case that a customer opens is called a report.

const MAX_RELATED_SHOWN = 50;

const summariseReport = (row: ReportRow, now: Date): QueuedReport => ({
  ...summariseSupportCase(row, now),
  userId: row.userId,
  handle: row.handle,
  legalName: row.legalName,
  payeeReports: row.payeeReports,
});

export const listReports = defineQueue(
  'reports',
  findWaitingReports,
  report => [report.dueAt, report.id],
  summariseReport,
);

/** Refuses a report that is the reviewer's own, or is about a payment to or from them. */
export async function openReport(
  db: Db,
  reviewerId: string,
  id: string,
): Promise<Outcome<ReportRow>> {
  const report = await findReport(db, reviewerId, id);
  if (!report) return notFound('case');
  const parties = { customerId: report.userId, payeeId: report.otherPartyId };
  return requireImpartial(reviewerId, parties).map(() => report);
}

export const readReport = async (
  { db, clock }: Context,
  reviewerId: string,
  id: string,
): Promise<Outcome<ReportCase>> =>
  (await openReport(db, reviewerId, id)).asyncMap(async report => {
    const { payeeKey, otherPartyId, otherHandle, otherName } = report;
    const now = clock.now();
    const aboutPayee = payeeKey
      ? await findPayeeReports(db, reviewerId, payeeKey, MAX_RELATED_SHOWN)
      : [];
    return {
      ...summariseReport(report, now),
      messages: await findMessages(db, id),
      version: String(report.messageCount),
      otherParty:
        otherPartyId && otherHandle
          ? { id: otherPartyId, handle: otherHandle, legalName: otherName }
          : null,
      samePayee: aboutPayee
        .filter(row => row.id !== report.id)
        .map(row => summariseReport(row, now)),
      reimbursements: await listCaseCorrections(db, id),
    };
  });
