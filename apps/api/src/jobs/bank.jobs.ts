import type { Job } from './job';

export const bankJobs: Job[] = [];
