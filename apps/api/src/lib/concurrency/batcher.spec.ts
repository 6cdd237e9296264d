import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { STALLED_MS, batcher } from './batcher';

it('runs together what arrives together, within its size', async () => {
  const batches = [];
  const double = batcher({ maxSize: 2 }, async (items: number[]) => {
    batches.push(items);
    return items.map(item => item * 2);
  });
  expect(await Promise.all([1, 2, 3].map(double))).toEqual([2, 4, 6]);
  expect(batches).toEqual([[1, 2], [3]]);
});

it('runs a batch beside others only if it is full or as large as they are, and strands none', async () => {
  const [batches, finish] = [[], []];
  const echo = batcher({ maxSize: 3, concurrency: 5 }, (items: number[]) => {
    batches.push(items);
    return new Promise(resolve => finish.push(() => resolve(items)));
  });
  const [items, answers] = [[1, 2, 3, 4, 5, 6, 7, 8, 9], []];
  for (const item of items) {
    answers.push(echo(item));
    await setImmediate();
  }
  expect(batches).toEqual([[1], [2], [3, 4], [5, 6, 7]]);
  while (finish.length > 0) await setImmediate(finish.shift()());
  expect(await Promise.all(answers)).toEqual(items);
});

it('lets one bad item fail alone', async () => {
  const check = batcher({ maxSize: 10 }, async (items: string[]) => {
    if (items.includes('bad')) throw new Error('bad');
    return items;
  });
  const results = await Promise.allSettled(['a', 'bad', 'b'].map(check));
  expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

it('refuses at once when too many wait, and recovers', async () => {
  const echo = batcher({ maxSize: 10, maxWaiting: 2 }, async (items: number[]) => items);
  const results = await Promise.allSettled([1, 2, 3].map(echo));
  expect(results[2]).toMatchObject({ reason: { refusal: { code: 'unavailable' } } });
  expect(await echo(4)).toBe(4);
});

it('fails a whole batch at once when the database is out of reach', async () => {
  const run = vi.fn().mockRejectedValue(new Error('timeout exceeded when trying to connect'));
  const results = await Promise.allSettled([1, 2, 3].map(batcher({ maxSize: 10 }, run)));
  expect(results.map(result => result.status)).toEqual(['rejected', 'rejected', 'rejected']);
  expect(run).toHaveBeenCalledTimes(1);
});

it('tries a lone item once more after a silent connection, and only once', async () => {
  const silence = Object.assign(new Error('The database did not answer'), { code: 'ETIMEDOUT' });
  const run = vi.fn().mockRejectedValue(silence);
  run.mockRejectedValueOnce(silence).mockResolvedValueOnce(['paid']);
  const pay = batcher({ maxSize: 10 }, run);
  expect(await pay(1)).toBe('paid');
  await expect(pay(2)).rejects.toBe(silence);
  expect(run).toHaveBeenCalledTimes(4);
});

it('serves the items behind a stalled batch, and carries on after it ends', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  let answer: (() => void) | undefined;
  const echo = batcher({ maxSize: 1, bypassStalled: true }, async (items: string[]) => {
    if (items[0] === 'stalled') await new Promise<void>(resolve => (answer = resolve));
    return items;
  });
  const [stalled, behind] = [echo('stalled'), echo('behind')];
  await setImmediate();
  vi.advanceTimersByTime(STALLED_MS);
  expect(await behind).toBe('behind');
  answer!();
  expect([await stalled, await echo('later')]).toEqual(['stalled', 'later']);
  vi.useRealTimers();
});
