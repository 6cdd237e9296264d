import type { Job } from './job';

export const marketplaceJobs: Job[] = [];
