import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import PQueue from 'p-queue';

const WORKER = new URL('./photo-worker.js', import.meta.url);
const IDLE_MS = 5000;
const LONGEST_PHOTO_MS = 30_000;

/**
 * Re-encodes photos one at a time, in a child process that exits when idle. In the API's own
 * process the decoder would hold on to as much as 200 MB, and a file that crashed it would stop
 * payments.
 */
export class PhotoProcess {
  private worker?: ChildProcess;
  private deadline?: NodeJS.Timeout;
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(private readonly longestMs = LONGEST_PHOTO_MS) {}

  /** Null for a file that is not a photo, or that hangs or crashes the decoder. */
  rewrite(upload: Buffer, signal?: AbortSignal) {
    const asked = this.queue.add(() => {
      signal?.throwIfAborted();
      return this.ask(upload);
    });
    // p-queue keeps up to 100 finished tasks while it is busy, and each would keep its photo.
    return asked.finally(() => (upload = Buffer.alloc(0)));
  }

  private async ask(upload: Buffer): Promise<Buffer | null> {
    if (!this.worker?.connected || this.worker.killed) this.worker = startWorker();
    const { worker } = this;
    const answered = new AbortController();
    this.killAfter(this.longestMs);
    try {
      // A message would be copied twice on its way out, so the bytes go by the pipe.
      worker.send(upload.length);
      worker.stdin?.write(upload);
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

/**
 * The worker gets none of the API's environment. Its one variable makes glibc return freed memory.
 */
function startWorker() {
  const worker = fork(WORKER, {
    serialization: 'advanced',
    execArgv: [],
    stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
    env: { MALLOC_MMAP_THRESHOLD_: '131072' },
  });
  // A write to a worker that has just died emits an error, which would crash the API if unhandled.
  for (const channel of [worker, worker.stdin]) channel?.on('error', () => undefined);
  return worker;
}
