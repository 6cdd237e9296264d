import { MINUTE_MS, SECOND_MS } from '#lib/clock';
import { dispatchPayments } from '#service/settlement/dispatch.service';
import { raiseOverduePayments } from '#service/settlement/exceptions.service';
import { runStandingOrders } from '#service/standing-orders/runs.service';
import type { Job } from './job';

export const bankJobs: Job[] = [
  { name: 'standing-orders', everyMs: 5 * SECOND_MS, run: runStandingOrders },
  { name: 'bank-dispatch', everyMs: SECOND_MS, run: dispatchPayments },
  { name: 'bank-overdue', everyMs: MINUTE_MS, run: raiseOverduePayments },
];
