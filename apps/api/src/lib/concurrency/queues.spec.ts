import { setImmediate as settle } from 'node:timers/promises';
import { afterEach, expect, it, vi } from 'vitest';
import { FairQueue, KeyedQueue } from './queues';

const LIMITS = {
  running: { total: 1, perCaller: 1 },
  accepted: { total: 4, perCaller: 3 },
  maxWaitMs: 60_000,
};

afterEach(() => vi.useRealTimers());

/** A queue whose tasks end only when told to. Each gives its name, or the code of its refusal. */
function openQueue() {
  const queue = new FairQueue(LIMITS);
  const started: string[] = [];
  const ends: (() => void)[] = [];
  const add = (name: string, signal = new AbortController().signal) =>
    queue
      .add(
        name[0]!,
        () => new Promise(resolve => (started.push(name), ends.push(() => resolve(name)))),
        signal,
      )
      .catch(error => error.refusal.code);
  async function finishAll() {
    for (await settle(); ends.length > 0; await settle()) ends.shift()!();
  }
  return { queue, started, add, finishAll };
}

it('serves a caller with one task before the rest of a caller with many', async () => {
  const { started, add, finishAll } = openQueue();
  for (const name of ['a1', 'a2', 'a3', 'b1']) void add(name);
  await finishAll();
  expect(started).toEqual(['a1', 'b1', 'a2', 'a3']);
});

it("refuses past a caller's share, and past its own size", async () => {
  const { queue, add, finishAll } = openQueue();
  const results = Promise.all(['a1', 'a2', 'a3', 'a4', 'b1', 'c1'].map(name => add(name)));
  await finishAll();
  expect(await results).toEqual(['a1', 'a2', 'a3', 'rate_limited', 'b1', 'unavailable']);
  expect(queue.size).toBe(0);
});

it('drops waiting tasks whose caller has gone, but lets a running one keep its place', async () => {
  const { queue, started, add, finishAll } = openQueue();
  const gone = new AbortController();
  for (const name of ['a1', 'a2', 'b1']) void add(name, gone.signal);
  void add('c1');
  gone.abort();
  await settle();
  expect([started, queue.size]).toEqual([['a1'], 2]);
  await finishAll();
  expect(started).toEqual(['a1', 'c1']);
});

it('refuses a task that has waited too long, and never one that has begun', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const { add, finishAll } = openQueue();
  const results = Promise.all([add('a1'), add('b1')]);
  vi.advanceTimersByTime(LIMITS.maxWaitMs);
  await finishAll();
  expect(await results).toEqual(['a1', 'unavailable']);
});

it("runs one key's tasks in order, past a failure, and beside another key's", async () => {
  const mutex = new KeyedQueue<string>();
  const events: string[] = [];
  const run = (name: string) =>
    mutex.add(name[0]!, async () => {
      events.push(`${name} starts`);
      await settle();
      events.push(`${name} ends`);
      if (name === 'a1') throw new Error('failed');
    });
  await Promise.allSettled(['a1', 'a2', 'b1'].map(run));
  expect(events.slice(0, 4)).toEqual(['a1 starts', 'b1 starts', 'a1 ends', 'a2 starts']);
});
