import { isConnectTimeout, isSilentConnection } from '#lib/database/errors';
import { BUSY, RefusalError } from '#lib/refusal';

interface Limits {
  maxSize: number;
  /**
   * Batches in flight at once. Small batches waste round trips, so one starts beside others only if
   * it is full, or as large as they are together.
   */
  concurrency?: number;
  /** Past this many waiting, callers are refused at once. */
  maxWaiting?: number;
  /** One batch that stalls, as on a silent connection, gives its place to those behind it. */
  bypassStalled?: boolean;
}

export const STALLED_MS = 100;

interface Waiter<In, Out> {
  item: In;
  resolve(result: Out): void;
  reject(error: unknown): void;
}

/**
 * Makes a queue that passes its items to `run` in batches. Items that arrive together run together,
 * and none waits for a batch to fill. If a batch throws, each item is run again alone, so one bad
 * item cannot fail the others. `run` must be safe to repeat, and return one result for each item.
 */
export function batcher<In, Out>(
  { maxSize, concurrency = 1, maxWaiting = 2000, bypassStalled }: Limits,
  run: (items: In[]) => Promise<Out[]>,
): (item: In) => Promise<Out> {
  const waiting: Waiter<In, Out>[] = [];
  let workers = 0;
  let itemsInFlight = 0;
  let stalled: Waiter<In, Out>[] | undefined;

  /** Returns the error if the database is unreachable, so that the other items can fail at once. */
  async function settle(batch: Waiter<In, Out>[], isRetry = false): Promise<unknown> {
    try {
      const results = await run(batch.map(waiter => waiter.item));
      if (results.length !== batch.length) throw new Error('A batch needs one result per item');
      results.forEach((result, index) => batch[index]?.resolve(result));
      return undefined;
    } catch (error) {
      let outage: unknown = isConnectTimeout(error) ? error : undefined;
      // A silent connection has been dropped, so even a lone item is worth a try on a new one.
      const canRetry = !isRetry && (batch.length > 1 || isSilentConnection(error));
      for (const waiter of batch) {
        if (outage || !canRetry) waiter.reject(outage ?? error);
        else outage = await settle([waiter], true);
      }
      return outage;
    }
  }

  const shouldStart = () =>
    waiting.length > 0 &&
    waiting.length >= Math.min(maxSize, itemsInFlight - (stalled?.length ?? 0));

  async function work() {
    while (shouldStart()) {
      const batch = waiting.splice(0, maxSize);
      const timer = bypassStalled ? setInterval(bypass, STALLED_MS, batch) : undefined;
      itemsInFlight += batch.length;
      await settle(batch);
      itemsInFlight -= batch.length;
      clearInterval(timer);
      if (stalled === batch) return void (stalled = undefined);
    }
    workers -= 1;
  }

  /** The batch's worker stops counting as one, and ends with its batch. */
  function bypass(batch: Waiter<In, Out>[]) {
    if (stalled) return;
    stalled = batch;
    workers -= 1;
    addWorker();
  }

  function addWorker() {
    if (workers >= concurrency || !shouldStart()) return;
    workers += 1;
    setImmediate(() => void work());
  }

  return item =>
    new Promise((resolve, reject) => {
      if (waiting.length >= maxWaiting) throw new RefusalError(BUSY);
      waiting.push({ item, resolve, reject });
      addWorker();
    });
}
