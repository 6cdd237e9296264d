import { SECOND_MS } from '#lib/time/clock';
import { screenCustomers } from '#service/review/matches.service';
import type { Job } from './job';

export const reviewJobs: Job[] = [
  { name: 'customer-screening', everyMs: SECOND_MS, run: screenCustomers },
];
