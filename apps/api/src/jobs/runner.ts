import { setTimeout as sleep } from 'node:timers/promises';
import { perContext, type Context } from '#lib/context';
import { followClock } from '#service/sandbox/clock.service';
import { bankJobs } from './bank.jobs';
import type { Job } from './job';
import { lendingJobs } from './lending.jobs';
import { marketplaceJobs } from './marketplace.jobs';
import { tidyingJobs } from './tidying.jobs';
import { tradeJobs } from './trade.jobs';

const JOBS = [...bankJobs, ...lendingJobs, ...tradeJobs, ...marketplaceJobs, ...tidyingJobs];

const latestRuns = perContext(() => new Map<Job, Promise<unknown>>());

/** After any run still under way here, whose claimed rows this one would skip and so not await. */
function runInTurn(context: Context, job: Job) {
  const runs = latestRuns(context);
  const start = () => job.run(context);
  const run = (runs.get(job) ?? Promise.resolve()).then(start, start);
  runs.set(job, run);
  return run;
}

/** Runs every job now, in order. */
export async function runDueWork(context: Context) {
  for (const job of JOBS) await runInTurn(context, job);
}

/** Keeps every job running until stopped. One that fails is tried again at its next turn. */
export function startJobs(context: Context) {
  const stopping = new AbortController();
  const loops = JOBS.map(async job => {
    const signal = AbortSignal.any([stopping.signal]);
    while (!signal.aborted) {
      await followClock(context)
        .then(() => runInTurn(context, job))
        .catch((err: unknown) => context.log.error({ err, job: job.name }, 'A job failed'));
      await sleep(job.everyMs, null, { signal }).catch(() => null);
    }
  });
  return async function stop() {
    stopping.abort();
    await Promise.all(loops);
  };
}
