import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { start } from '#start';
import { sandboxAt, succeed } from '#testing/client';
import { runFlorin } from '#testing/spawn-florin';
import { TEST_ENV } from '#testing/test-api';

it('fails to reconcile while the bank is short', { timeout: 180_000 }, async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'florin-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const env = { ...TEST_ENV, DATA_DIR };
  const { address, stop } = await start(env, { jobs: false });
  const api = sandboxAt(address);
  await api.customer({ balances: { GBP: '100' } });
  await succeed(api.sandbox.put('/sandbox/bank-shortfalls/GBP', { amount: '1' }));
  await stop();

  const { code, stdout, stderr } = await runFlorin(['reconcile'], env);
  expect(stdout).toMatch(/GBP: bank 99.00 \(.+\), ledger 100.00, difference -1.00/);
  expect([code, stderr]).toEqual([1, expect.stringContaining('differ in GBP.')]);
});
