import { gotNoConnection } from './database-errors';
import { BUSY, RefusalError } from './refusal';

interface Limits {
  maxSize: number;
  /** Batches in flight at once. */
  concurrency?: number;
  /** A batch runs beside another only once this many wait, since each has a cost of its own. */
  worthAnother?: number;
  /** Past this many waiting, callers are refused at once. */
  maxWaiting?: number;
}

interface Waiter<In, Out> {
  item: In;
  resolve(result: Out): void;
  reject(error: unknown): void;
}

/**
 * Turns work on a list into a function of one item. Items that arrive together run together, and
 * none waits for a batch to fill. If a batch throws, its items run singly, so one cannot harm
 * another: `run` must be safe to repeat, and answer in the order it was asked.
 */
export function batcher<In, Out>(
  { maxSize, concurrency = 1, worthAnother = 1, maxWaiting = 2000 }: Limits,
  run: (items: In[]) => Promise<Out[]>,
): (item: In) => Promise<Out> {
  const waiting: Waiter<In, Out>[] = [];
  let workers = 0;

  /** Gives the error back if the database is out of reach, so that the rest need not wait too. */
  async function settle(batch: Waiter<In, Out>[]): Promise<unknown> {
    try {
      const results = await run(batch.map(waiter => waiter.item));
      batch.forEach((waiter, index) => waiter.resolve(results[index] as Out));
      return undefined;
    } catch (error) {
      let outage: unknown = gotNoConnection(error) ? error : undefined;
      for (const waiter of batch) {
        if (outage || batch.length === 1) waiter.reject(outage ?? error);
        else outage = await settle([waiter]);
      }
      return outage;
    }
  }

  const enoughWait = (running: number) => waiting.length >= (running === 0 ? 1 : worthAnother);

  async function work() {
    while (enoughWait(workers - 1)) await settle(waiting.splice(0, maxSize));
    workers -= 1;
  }

  return item =>
    new Promise((resolve, reject) => {
      if (waiting.length >= maxWaiting) throw new RefusalError(BUSY);
      waiting.push({ item, resolve, reject });
      if (workers < concurrency && enoughWait(workers)) {
        workers += 1;
        setImmediate(work);
      }
    });
}
