import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { oneAtATime } from '#lib/long-work';

const WORKER = new URL('./photo-worker.js', import.meta.url);
const IDLE_MS = 5000;
const LONGEST_PHOTO_MS = 30_000;

/**
 * Rewrites photos one at a time, in a process that ends when idle. In the API's own process the
 * decoder would keep up to 200 MB for good, and a file that crashed it would stop payments.
 */
export class PhotoProcess {
  private worker?: ChildProcess;
  private deadline?: NodeJS.Timeout;
  private readonly inTurn = oneAtATime();

  constructor(private readonly longestMs = LONGEST_PHOTO_MS) {}

  /** Null for a file that is not a photo, or that hangs or crashes the decoder. */
  rewrite(upload: Buffer) {
    return this.inTurn(() => this.ask(upload));
  }

  private async ask(upload: Buffer): Promise<Buffer | null> {
    if (!this.worker?.connected || this.worker.killed) this.worker = startWorker();
    const { worker } = this;
    const answered = new AbortController();
    this.killAfter(this.longestMs);
    try {
      worker.send(upload);
      return await Promise.race([
        once(worker, 'message', answered).then(([jpeg]) => jpeg as Buffer | null),
        once(worker, 'exit', answered).then(([code, signal]) => {
          if (signal) return null;
          throw new Error(`The photo process ended with code ${code}`);
        }),
      ]);
    } finally {
      answered.abort();
      this.killAfter(IDLE_MS);
    }
  }

  private killAfter(ms: number) {
    clearTimeout(this.deadline);
    this.deadline = setTimeout(() => this.worker?.kill('SIGKILL'), ms);
  }
}

/** It is given none of the API's settings. The one that it has makes glibc return freed memory. */
const startWorker = () =>
  fork(WORKER, {
    serialization: 'advanced',
    execArgv: [],
    env: { MALLOC_MMAP_THRESHOLD_: '131072' },
    // A write to a worker that has just died fails later, and unheard would end the API.
  }).on('error', () => undefined);
