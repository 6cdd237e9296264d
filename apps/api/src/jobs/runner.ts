import { setTimeout as sleep } from 'node:timers/promises';
import { checkClock } from '#lib/time/clock-check';
import { perContext, type Context } from '#lib/context';
import { KeyedQueue } from '#lib/concurrency/queues';
import { followClock } from '#service/sandbox/clock.service';
import { bankJobs } from './bank.jobs';
import type { Job } from './job';
import { lendingJobs } from './lending.jobs';
import { marketplaceJobs } from './marketplace.jobs';
import { cleanupJobs } from './cleanup.jobs';
import { reviewJobs } from './review.jobs';
import { tradeJobs } from './trade.jobs';

const JOBS = [
  ...reviewJobs,
  ...bankJobs,
  ...lendingJobs,
  ...tradeJobs,
  ...marketplaceJobs,
  ...cleanupJobs,
];

const runs = perContext(() => new KeyedQueue<Job>());

export type JobRecord = ReturnType<typeof jobRecords>[number];

/** Each job's metrics in this process. */
export const jobRecords = perContext(() =>
  JOBS.map(job => ({ job, lastSeconds: 0, failures: 0, lastSuccessMs: 0 })),
);

async function runAndRecord(context: Context, record: JobRecord) {
  const { job } = record;
  const started = performance.now();
  try {
    await checkClock(context);
    await followClock(context);
    await runExclusively(context, job);
    record.lastSuccessMs = Date.now();
  } catch (err) {
    record.failures += 1;
    context.log.error({ err, job: job.name }, 'A job failed');
  }
  record.lastSeconds = (performance.now() - started) / 1000;
}

/**
 * Waits for this process's current run of the job. Otherwise the new run would skip the rows that
 * it has locked, and return before their work was done.
 */
const runExclusively = (context: Context, job: Job) =>
  runs(context).add(job, () => job.run(context));

/** Runs every job now, in order. */
export async function runDueWork(context: Context) {
  for (const job of JOBS) await runExclusively(context, job);
}

/** Runs every job on its timer until stopped. A job that fails is tried again at its next tick. */
export function startJobs(context: Context) {
  const stopping = new AbortController();
  const loops = jobRecords(context).map(async record => {
    const signal = AbortSignal.any([stopping.signal]);
    while (!signal.aborted) {
      await runAndRecord(context, record);
      await sleep(record.job.everyMs, null, { signal }).catch(() => null);
    }
  });
  return async function stop() {
    stopping.abort();
    await Promise.all(loops);
  };
}
