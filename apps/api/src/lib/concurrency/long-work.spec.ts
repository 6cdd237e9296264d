import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { downloadBatches, inBatches, paced } from './long-work';

it('lets other work in, however much there is to do', async () => {
  let served = false;
  setImmediate(() => (served = true));
  function* untilServed() {
    while (!served) yield 'waiting';
    yield 'served';
  }
  const seen = new Set();
  for await (const state of paced(untilServed())) seen.add(state);
  expect([...seen]).toEqual(['waiting', 'served']);
});

it.each([0, 2, 3, 6, 7])('gives each of %i rows once, in batches of 3', async length => {
  const rows = Array.from({ length }, (_, index) => index);
  const seen: number[] = [];
  const read = async (last = -1) => rows.slice(last + 1, last + 4);
  for await (const batch of inBatches(3, read)) seen.push(...batch);
  expect(seen).toEqual(rows);
});

it('reports a failed read only to a reader who goes on', async () => {
  const read = async (last?: number) => (last ? Promise.reject(new Error('lost')) : [1]);
  const [stopping, goingOn] = [inBatches(1, read), inBatches(1, read)];
  await Promise.all([stopping.next(), goingOn.next()]);
  await expect(stopping.return()).resolves.toMatchObject({ done: true });
  await expect(goingOn.next()).rejects.toThrow('lost');
});

it('runs one download read at a time, and goes on after one fails', async () => {
  const events: string[] = [];
  async function download(name: string) {
    const read = async (last = 0) => {
      events.push(`${name} asks`);
      await nextTurn();
      events.push('answered');
      return name === 'broken' ? Promise.reject(new Error('lost')) : last ? [] : [1];
    };
    for await (const batch of downloadBatches(1, read)) expect(batch.length).toBeLessThan(2);
  }
  await Promise.allSettled(['a', 'broken', 'b'].map(download));
  expect(events).toEqual(
    ['a', 'broken', 'b', 'a', 'b'].flatMap(name => [`${name} asks`, 'answered']),
  );
});
