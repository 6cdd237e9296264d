import { MINUTE_MS, SECOND_MS } from '#lib/time/clock';
import { dispatchPayments } from '#service/settlement/dispatch.service';
import { raiseOverduePayments } from '#service/settlement/overdue.service';
import { enquirePayouts } from '#service/settlement/payout-enquiries.service';
import { runStandingOrders } from '#service/standing-orders/runs.service';
import { warnOfShortfalls } from '#service/standing-orders/warnings.service';
import type { Job } from './job';

export const bankJobs: Job[] = [
  { name: 'standing-orders', everyMs: 5 * SECOND_MS, run: runStandingOrders },
  { name: 'standing-order-warnings', everyMs: MINUTE_MS, run: warnOfShortfalls },
  { name: 'bank-dispatch', everyMs: SECOND_MS, run: dispatchPayments },
  { name: 'bank-payouts', everyMs: 2 * SECOND_MS, run: enquirePayouts },
  { name: 'bank-overdue', everyMs: MINUTE_MS, run: raiseOverduePayments },
];
