import { setTimeout as sleep } from 'node:timers/promises';
import { perContext } from '#lib/context';
import { findLatestIds } from './notifications.repository';

const POLL_MS = 400;
const WAIT_MS = 20_000;
const MAX_WATCHERS = 10_000;

interface Watcher {
  userId: string;
  seenId: number;
  until: number;
  wake(): void;
}

/**
 * The long polls that are waiting for a notification. One query serves them all, and sees what any
 * process wrote. PostgreSQL's NOTIFY would also work, but takes a database-wide lock at every
 * payment's commit.
 */
export const watchers = perContext(({ db, log }) => {
  const waiting = new Set<Watcher>();
  let polling = false;
  let closed = false;

  async function poll() {
    polling = true;
    while (waiting.size > 0) {
      const asked = [...waiting];
      const latest = await findLatestIds(
        db,
        asked.map(watcher => watcher.userId),
      ).catch((err: unknown) => log.warn({ err }, 'Could not look for notifications'));
      for (const watcher of asked) {
        if ((latest?.get(watcher.userId) ?? 0) > watcher.seenId || Date.now() > watcher.until)
          watcher.wake();
      }
      await sleep(POLL_MS);
    }
    polling = false;
  }

  return {
    waitForNewer: (userId: string, seenId: number) =>
      new Promise<void>(resolve => {
        if (closed || waiting.size >= MAX_WATCHERS) return resolve();
        const wake = () => {
          waiting.delete(watcher);
          resolve();
        };
        const watcher = { userId, seenId, until: Date.now() + WAIT_MS, wake };
        waiting.add(watcher);
        if (!polling) void poll();
      }),
    close() {
      closed = true;
      for (const watcher of waiting) watcher.wake();
    },
  };
});
