import { MINUTE_MS } from '#lib/time/clock';
import { endExpiredOffers } from '#service/catalogue/catalogue.service';
import { sendHoldingReminders } from '#service/holdings/reminders.service';
import type { Job } from './job';

export const marketplaceJobs: Job[] = [
  { name: 'end-expired-offers', everyMs: MINUTE_MS, run: endExpiredOffers },
  { name: 'remind-of-holdings', everyMs: MINUTE_MS, run: sendHoldingReminders },
];
