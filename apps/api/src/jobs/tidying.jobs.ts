import { HOUR_MS, MINUTE_MS } from '#lib/clock';
import { refreshStatistics } from '#lib/statistics';
import { dropExpiredSessions } from '#service/auth/sessions.service';
import { dropStaleQuotes } from '#service/quotes/quotes.service';
import { dropSpentThrottles } from '#service/throttle/throttle.service';
import type { Job } from './job';

export const tidyingJobs: Job[] = [
  { name: 'expired sessions', everyMs: HOUR_MS, run: dropExpiredSessions },
  { name: 'spent throttles', everyMs: HOUR_MS, run: ({ db }) => dropSpentThrottles(db) },
  { name: 'stale quotes', everyMs: HOUR_MS, run: dropStaleQuotes },
  { name: 'planner statistics', everyMs: MINUTE_MS, run: refreshStatistics },
];
