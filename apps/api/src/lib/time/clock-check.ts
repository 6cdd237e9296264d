import { sql } from 'kysely';
import { SECOND_MS } from './clock';
import { perContext, type Context } from '#lib/context';

const RECHECK_MS = 10 * SECOND_MS;

const latestCheck = perContext(() => ({ at: -Infinity, result: Promise.resolve<unknown>(null) }));

/**
 * Rejects if this host's clock disagrees with the database's. A passed check is cached for ten
 * seconds by this host's clock, so a jump in either direction expires it at once.
 */
export function checkClock(context: Context) {
  // The embedded database tells the time by this host's clock.
  if (!context.config.database.url) return Promise.resolve();
  const check = latestCheck(context);
  const now = Date.now();
  if (Math.abs(now - check.at) > RECHECK_MS) {
    check.at = now;
    check.result = context.db.priority.read(sql`select check_clock(${new Date(now)})`);
    check.result.catch(() => (check.at = -Infinity));
  }
  return check.result;
}
