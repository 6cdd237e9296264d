import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';

const SLICE_MS = 0.5;
const PIECE_BYTES = 4 * 1024;

const slices = new PQueue({ concurrency: 1 });

/** Waits for a time slice. All long work shares one slice in each pass of the event loop. */
export const waitForSlice = () => slices.add(() => setImmediate());

/** Yields the items, pausing after each time slice so that other requests are served. */
export async function* paced<T>(items: Iterable<T> | AsyncIterable<T>) {
  let sliceEnds = performance.now() + SLICE_MS;
  for await (const item of items) {
    yield item;
    if (performance.now() < sliceEnds) continue;
    await waitForSlice();
    sliceEnds = performance.now() + SLICE_MS;
  }
}

/** Like `paced`, for steps so short that an `await` for each would cost more than the work. */
export async function forEachPaced<T>(items: Iterable<T>, visit: (item: T) => void) {
  let sliceEnds = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < sliceEnds) continue;
    await waitForSlice();
    sliceEnds = performance.now() + SLICE_MS;
  }
}

/** Yields a file in pieces that take about one time slice each to parse. */
export const pacedBytes = (file: Iterable<Uint8Array> | AsyncIterable<Uint8Array>) =>
  paced(splitChunks(file));

async function* splitChunks(file: Iterable<Uint8Array> | AsyncIterable<Uint8Array>) {
  for await (const chunk of file) {
    for (let start = 0; start < chunk.length; start += PIECE_BYTES)
      yield chunk.subarray(start, start + PIECE_BYTES);
  }
}

/**
 * Reads a long list in batches: `read` returns up to `size` rows after `last`. The next batch is
 * fetched while the caller works on this one, and no connection is held between batches.
 */
export async function* inBatches<Row>(size: number, read: (last?: Row) => Promise<Row[]>) {
  let next: Promise<Row[]> | undefined = read();
  while (next) {
    const rows: Row[] = await next;
    next = rows.length === size ? read(rows.at(-1)) : undefined;
    // If the caller stops early, nobody awaits this, and an unhandled rejection would crash Node.
    next?.catch(() => undefined);
    yield rows;
  }
}

const downloadReads = new PQueue({ concurrency: 1 });

/**
 * `inBatches` for downloads, which together use one connection at a time. Do not call it inside a
 * transaction: the embedded database has a single connection, so the two could deadlock.
 */
export const downloadBatches = <Row>(size: number, read: (last?: Row) => Promise<Row[]>) =>
  inBatches<Row>(size, last => downloadReads.add(() => read(last)));
