import { MINUTE_MS } from '#lib/clock';
import { endExpiredOffers } from '#service/marketplace/catalogue.service';
import type { Job } from './job';

export const marketplaceJobs: Job[] = [
  { name: 'end-expired-offers', everyMs: MINUTE_MS, run: endExpiredOffers },
];
