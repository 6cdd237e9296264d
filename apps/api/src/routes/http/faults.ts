import { setTimeout as sleep } from 'node:timers/promises';
import type { Fault } from '@florin/contract';
import { BUSY, RefusalError } from '#lib/refusal';
import { QUOTE_EXPIRED } from '#service/quotes/quotes.service';

const DEFAULT_DELAY_MS = 3000;

/** Runs a route's handler with a fault that was requested through the sandbox's controls. */
export async function withFault({ mode, delayMs = DEFAULT_DELAY_MS }: Fault, work: () => unknown) {
  if (mode === 'quote_expired') return QUOTE_EXPIRED;
  if (mode === 'delay') return sleep(delayMs).then(work);
  if (mode === 'fail_after') await work();
  throw new RefusalError(BUSY);
}
