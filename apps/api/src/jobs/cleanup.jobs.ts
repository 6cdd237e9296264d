import { HOUR_MS, SECOND_MS } from '#lib/time/clock';
import { maintainEmbedded } from '#lib/database/embedded-maintenance';
import { inLongTransaction } from '#lib/database/transaction';
import { dropOldWriteKeys } from '#lib/idempotency/write-keys';
import { eraseExpiredAccounts } from '#service/account/closure.service';
import { dropExpiredSessions } from '#service/auth/sessions.service';
import { dropStaleQuotes } from '#service/quotes/quotes.service';
import { dropExpiredThrottles } from '#service/throttle/throttle.service';
import type { Job } from './job';

/**
 * An hourly delete. It has the long deadlines, since after downtime it can have a large backlog.
 */
const sweep = (name: string, drop: Job['run']): Job => ({
  name,
  everyMs: HOUR_MS,
  run: context => inLongTransaction(context.db, db => drop({ ...context, db })),
});

export const cleanupJobs: Job[] = [
  sweep('expired sessions', dropExpiredSessions),
  sweep('spent throttles', ({ db }) => dropExpiredThrottles(db)),
  sweep('stale quotes', dropStaleQuotes),
  sweep('old write keys', dropOldWriteKeys),
  { name: 'closed accounts', everyMs: HOUR_MS, run: eraseExpiredAccounts },
  { name: 'embedded upkeep', everyMs: 15 * SECOND_MS, run: maintainEmbedded },
];
