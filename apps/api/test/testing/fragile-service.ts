import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';
import { cuttingProxy } from './cutting-proxy';
import { collectFiles } from './file-bank';
import { liveSettings, spawnLive } from './live';
import { startLocalPostgres } from './local-postgres';

/** Live Florin processes on their own PostgreSQL, behind one address, with ways to break each. */
export async function startFragileService(processCount: number) {
  const postgres = await startLocalPostgres();
  const outbox = mkdtempSync(join(tmpdir(), 'florin-outbox-'));
  const toDatabase = await cuttingProxy(() => postgres.port);
  const settings = liveSettings(
    `postgres://postgres@127.0.0.1:${toDatabase.port}/postgres`,
    outbox,
  );
  const running: Awaited<ReturnType<typeof spawnLive>>[] = [];
  const starting: Promise<unknown>[] = [];
  let connections = 0;
  const front = await cuttingProxy(() => running[connections++ % running.length]!.port);

  // Only what the test kills is replaced. A start can itself meet a fault, so it is tried again.
  function startProcess(tries = 5): Promise<unknown> {
    return spawnLive(settings).then(
      started => running.push(started),
      error => (tries > 1 ? startProcess(tries - 1) : Promise.reject(error)),
    );
  }

  const collected: string[] = [];
  const collect = () => collected.push(...collectFiles(outbox));
  const collector = setInterval(collect, 20);

  for (let count = 0; count < processCount; count += 1) starting.push(startProcess());

  return {
    address: `http://127.0.0.1:${front.port}`,
    databaseUrl: postgres.url,
    settings,
    collect,
    collected,
    allStarted: () => Promise.all(starting).then(() => running),
    faults: {
      async killProcess() {
        await vi.waitUntil(() => running.length > 1, { timeout: 60_000 });
        await running.shift()!.stop('SIGKILL');
        starting.push(startProcess());
      },
      crashDatabase: postgres.crashAndRestart,
      loseCommit: () => toDatabase.cut('commit\0', 'request'),
      loseCommitReply: () => toDatabase.cut('commit\0', 'reply'),
      // The bank has its file by then, and Florin never records that it has.
      loseHandOver: () => toDatabase.cut('update "rail_payments"', 'request'),
      loseHttpReply: () => front.cut('POST /transfers', 'reply'),
    },
    async stop() {
      clearInterval(collector);
      front.close();
      await Promise.allSettled(starting);
      await Promise.all(running.map(({ stop }) => stop('SIGKILL')));
      toDatabase.close();
      await postgres.stop();
      rmSync(outbox, { recursive: true });
    },
  };
}
