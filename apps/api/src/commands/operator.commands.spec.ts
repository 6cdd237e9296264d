import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { start } from '#start';
import { sandboxAt, succeed } from '#testing/client';
import { runFlorin } from '#testing/spawn-florin';
import { TEST_ENV } from '#testing/test-api';

it('prints a recovery code that works a day later', { timeout: 180_000 }, async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'florin-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  const env = { ...TEST_ENV, DATA_DIR };
  const first = await start(env, { jobs: false });
  const { email } = await sandboxAt(first.address).customer();
  await first.stop();

  const { code, stdout } = await runFlorin(['issue-recovery-code', email, '--note', 'Seen'], env);
  expect(code).toBe(0);

  const second = await start(env, { jobs: false });
  onTestFinished(second.stop);
  const api = sandboxAt(second.address);
  await api.advance(86_400);
  const request = { email, recoveryCode: stdout.trim(), password: 'a new long password' };
  await succeed(api.anonymous.post('/auth/recover', request));
});
