import type { Job } from './job';

export const lendingJobs: Job[] = [];
