import type { Job } from './job';

export const tradeJobs: Job[] = [];
