import type { QueueCounts } from '@florin/contract';
import type { Context } from '#lib/context';
import { after } from '#lib/time/clock';
import { countWaitingCorrections } from '#service/corrections/corrections.service';
import { listHeldPrices } from '#service/prices/feed.service';
import { countDiscrepancies } from '#service/reconciliation/reconciliation.service';
import { countOpenExceptions } from '#service/settlement/exceptions.service';
import { countChecks, countTransfers } from './queues.repository';
import { countReports } from './reports.repository';
import { CHECK_DUE_MS } from './summaries';
import { countReportedOffers, countSanctionsMatches } from './waiting.repository';

/** Everything that waits for this reviewer, without the cases that concern them. */
export async function countWaiting(context: Context, reviewerId: string): Promise<QueueCounts> {
  const { db, clock } = context;
  const now = clock.now();
  const checks = await countChecks(db, reviewerId, after(now, -CHECK_DUE_MS));
  const transfers = await countTransfers(db, reviewerId, now);
  const reports = await countReports(db, reviewerId, now);
  const matches = await countSanctionsMatches(db, reviewerId, after(now, -CHECK_DUE_MS));
  const { differences, staleStatements } = await countDiscrepancies(context);
  return {
    transfers: transfers.waiting,
    kyc: checks.waiting,
    reports: reports.waiting,
    sanctionsMatches: matches.waiting,
    bankExceptions: await countOpenExceptions(db, reviewerId),
    heldPrices: (await listHeldPrices(context, db)).length,
    corrections: await countWaitingCorrections(db, reviewerId),
    differences,
    staleStatements,
    offerReports: await countReportedOffers(db),
    replied: transfers.replied,
    overdue: checks.overdue + transfers.overdue + reports.overdue + matches.overdue,
  };
}
