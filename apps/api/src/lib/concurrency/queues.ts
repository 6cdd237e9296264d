import PQueue from 'p-queue';
import { BUSY, RefusalError, type Refusal } from '#lib/refusal';

type Task<T> = () => Promise<T>;

/** A queue for each key, dropped when it is idle. With the default concurrency, each is a mutex. */
export class KeyedQueue<Key> {
  private readonly queues = new Map<Key, PQueue>();

  constructor(private readonly concurrency = 1) {}

  /** How many of this key's tasks are running or waiting. */
  count(key: Key) {
    const queue = this.queues.get(key);
    return queue ? queue.pending + queue.size : 0;
  }

  add<T>(key: Key, task: Task<T>, signal?: AbortSignal): Promise<T> {
    let queue = this.queues.get(key);
    if (!queue) {
      queue = new PQueue({ concurrency: this.concurrency });
      this.queues.set(key, queue);
      queue.once('idle', () => this.queues.delete(key));
    }
    return queue.add(task, { signal });
  }
}

export interface QueueLimits {
  /** Tasks that run at once: in all, and for one caller. */
  running: { total: number; perCaller: number };
  /** Tasks that are running or waiting. Any more are refused at once. */
  accepted: { total: number; perCaller: number };
  maxWaitMs: number;
}

const SHARE_USED: Refusal = {
  code: 'rate_limited',
  detail: 'You have too many of these under way. Wait for them to finish, then try again.',
  extra: { retryAfter: 1 },
};

/**
 * A bounded queue that callers share. A task waits in its caller's own queue before it joins the
 * common one, so a caller with many tasks cannot get ahead of a caller with one.
 */
export class FairQueue {
  private readonly common: PQueue;
  private readonly byCaller: KeyedQueue<string>;
  private accepted = 0;

  constructor(private readonly limits: QueueLimits) {
    this.common = new PQueue({ concurrency: limits.running.total });
    this.byCaller = new KeyedQueue(limits.running.perCaller);
  }

  /** How many tasks are running or waiting. */
  get size() {
    return this.accepted;
  }

  /** `signal` cancels a task that is still waiting. A running task keeps its slot until it ends. */
  async add<T>(caller: string, task: Task<T>, signal: AbortSignal): Promise<T> {
    const { accepted, maxWaitMs } = this.limits;
    signal.throwIfAborted();
    if (this.byCaller.count(caller) >= accepted.perCaller) throw new RefusalError(SHARE_USED);
    if (this.accepted >= accepted.total) throw new RefusalError(BUSY);

    // p-queue frees a running task's slot if its signal aborts, so it gets a separate signal that
    // aborts only while the task is waiting.
    const waiting = new AbortController();
    const giveUp = () => waiting.abort(new RefusalError(BUSY));
    const deadline = setTimeout(giveUp, maxWaitMs);
    signal.addEventListener('abort', giveUp);
    function stopWaiting() {
      clearTimeout(deadline);
      signal.removeEventListener('abort', giveUp);
    }
    function begin() {
      stopWaiting();
      return task();
    }

    this.accepted += 1;
    try {
      const joinCommon = () => this.common.add(begin, { signal: waiting.signal });
      return await this.byCaller.add(caller, joinCommon, waiting.signal);
    } finally {
      stopWaiting();
      this.accepted -= 1;
    }
  }
}
