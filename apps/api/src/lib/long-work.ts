import { setImmediate } from 'node:timers/promises';

const TURN_MS = 2;
const PIECE_BYTES = 16 * 1024;

/** Hands the items over in turns of a few milliseconds, between which other calls are served. */
export async function* paced<T>(items: Iterable<T> | AsyncIterable<T>) {
  let turnEnds = performance.now() + TURN_MS;
  for await (const item of items) {
    yield item;
    if (performance.now() < turnEnds) continue;
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }
}

/** A file in paced pieces, each small enough to be parsed within a turn. */
export const pacedBytes = (file: Iterable<Uint8Array> | AsyncIterable<Uint8Array>) =>
  paced(piecesOf(file));

async function* piecesOf(file: Iterable<Uint8Array> | AsyncIterable<Uint8Array>) {
  for await (const chunk of file) {
    for (let start = 0; start < chunk.length; start += PIECE_BYTES)
      yield chunk.subarray(start, start + PIECE_BYTES);
  }
}

/**
 * A long list from the database, of which `read` gives up to `size` rows after the last. The next
 * batch is fetched while this one is worked on, and no connection is held between them.
 */
export async function* inBatches<Row>(size: number, read: (last?: Row) => Promise<Row[]>) {
  let next: Promise<Row[]> | undefined = read();
  while (next) {
    const rows: Row[] = await next;
    next = rows.length === size ? read(rows.at(-1)) : undefined;
    // A reader that stops early never awaits it, and its failure would end the process.
    next?.catch(() => undefined);
    yield rows;
  }
}

/** Gives a function that runs tasks one at a time, in the order they came. */
export function oneAtATime() {
  let latest: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>) => {
    const result = latest.then(task);
    latest = result.catch(() => undefined);
    return result;
  };
}

const downloadReads = oneAtATime();

/**
 * `inBatches` for a download. However many are under way, they share one connection and leave the
 * rest to payments. Never inside a transaction, which on the embedded database would wait for itself.
 */
export const downloadBatches = <Row>(size: number, read: (last?: Row) => Promise<Row[]>) =>
  inBatches<Row>(size, last => downloadReads(() => read(last)));
