import { SECOND_MS } from '#lib/time/clock';
import { reverseOverduePurchases } from '#service/card-purchases/reversal.service';
import { issueRequestedCards } from '#service/cards/cards.service';
import type { Job } from './job';

export const tradeJobs: Job[] = [
  { name: 'unfinished card purchases', everyMs: 15 * SECOND_MS, run: reverseOverduePurchases },
  { name: 'requested cards', everyMs: 15 * SECOND_MS, run: issueRequestedCards },
];
