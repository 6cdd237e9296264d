import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { PlanRunner } from '@florin/offers';
import PQueue from 'p-queue';
import type { Solution } from 'yalps';

const WORKER = new URL('./solver-worker.js', import.meta.url);

const models = new PQueue({ concurrency: 1 });
let worker: Worker | undefined;

/**
 * Solves models one at a time on another thread. The solver cannot pause, and a hard model would
 * hold up payments for half a second.
 */
export const solveInThread: PlanRunner['solve'] = (...problem) =>
  models.add(async () => {
    const thread = (worker ??= new Worker(WORKER, { execArgv: [] }));
    try {
      thread.ref();
      thread.postMessage(problem);
      const [solution] = (await once(thread, 'message')) as [Solution];
      return solution;
    } catch (error) {
      // An error ends the thread, so the next model needs a new one.
      worker = undefined;
      throw error;
    } finally {
      thread.unref();
    }
  });
