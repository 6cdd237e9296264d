import { SECOND_MS } from '#lib/time/clock';
import { requestDecisions } from '#service/lending/decisions.service';
import { checkLoans } from '#service/lending/loan-checks.service';
import { payLenders } from '#service/lending/payouts.service';
import type { Job } from './job';

export const lendingJobs: Job[] = [
  { name: 'loan applications', everyMs: 3 * SECOND_MS, run: requestDecisions },
  { name: 'loan checks', everyMs: 5 * SECOND_MS, run: checkLoans },
  { name: 'lender payouts', everyMs: 10 * SECOND_MS, run: payLenders },
];
