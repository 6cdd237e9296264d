import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { client, sandboxAt, signedIn, succeed } from '#testing/client';
import { runFlorin, spawnFlorin } from '#testing/spawn-florin';
import { TEST_ENV, useTestApi } from '#testing/test-api';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'florin-'));
const env = { ...TEST_ENV, DATA_DIR };
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

describe('on the embedded database', () => {
  it('keeps every acknowledged payment through kill -9', async () => {
    const first = await spawnFlorin(env);
    const api = sandboxAt(first.address);
    const [sender, payee, reviewer] = [
      await api.customer({ balances: { GBP: '9000' } }),
      await api.customer(),
      await api.reviewer(),
    ];
    const acknowledged: string[] = [];
    const payUntilKilled = async () => {
      while (acknowledged.length < 2000) {
        acknowledged.push((await succeed(sender.pay(payee, '1'))).id);
        if (acknowledged.length === 150) void first.stop('SIGKILL');
      }
    };
    await Promise.allSettled(Array.from({ length: 16 }, payUntilKilled));
    await first.stop('SIGKILL');

    const second = await spawnFlorin(env);
    try {
      expect(acknowledged.length).toBeGreaterThanOrEqual(150);
      for (const id of acknowledged)
        await succeed(signedIn(second.address, sender).get(`/transfers/${id}`));
      expect(await succeed(signedIn(second.address, reviewer).get('/admin/audit'))).toEqual({
        ok: true,
        problems: [],
      });
    } finally {
      await second.stop();
    }
  });

  it.runIf(process.platform === 'linux')('says why and exits when it cannot write', async () => {
    const florin = await spawnFlorin(env);
    onTestFinished(() => florin.stop('SIGKILL'));
    const api = sandboxAt(florin.address);
    const [sender, payee] = [await api.customer({ balances: { GBP: '9' } }), await api.customer()];
    await succeed(sender.pay(payee, '1'));
    // A write that has to grow a table fails before it reaches the log, and Florin stays up. This
    // first sign-out gives its tables a page with room, so the one below always reaches the log.
    await succeed(payee.post('/auth/signout'));
    const lastWords = new Promise(resolve =>
      florin.lines.on('line', line => line.includes('has stopped') && resolve(line)),
    );
    // A quota on this one process stands in for a full disk.
    execFileSync('prlimit', [`--pid=${florin.pid}`, '--fsize=0']);
    await expect(succeed(sender.pay(payee, '1'))).rejects.toThrow();
    await expect(succeed(sender.post('/auth/signout'))).rejects.toThrow();
    expect(await lastWords).toContain('The embedded database has stopped: could not');
    expect((await florin.exited)[0]).toBe(1);
  });

  it('says in one line that the data folder or the port is in use', async () => {
    const running = await spawnFlorin(env);
    const sameFolder = await runFlorin(['serve', '--api-only'], env);
    const samePort = await runFlorin(['serve', '--api-only'], {
      ...env,
      DATA_DIR: 'memory://',
      PORT: new URL(running.address).port,
    });
    expect(await running.stop()).toBe(0);
    expect(sameFolder).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^florin: The data folder .* is in use.*\n$/),
    });
    expect(samePort).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^florin: Port \d+ is in use.*\n$/),
    });
  });
});

describe('the sandbox', () => {
  const api = useTestApi({ DEMO_DATA: 'true' });

  it('comes with demo customers who have a history', async () => {
    const account = await succeed(
      api.anonymous.post('/auth/signin', { email: 'amara@example.com', password: 'florin-demo' }),
    );
    const amara = signedIn(api.address, account);
    const { items } = await succeed(amara.get('/transactions', { confirmation: 'pin 246810' }));
    expect(new Set(items.map(entry => entry.createdAt.slice(0, 10))).size).toBeGreaterThan(5);
    await succeed(amara.pay({ handle: 'ben' }, '40', {}, { confirmation: 'pin 246810' }));
  });

  it('describes every route at /docs', async () => {
    const { paths } = await succeed(client(api.address).get('/docs/json'));
    expect(paths['/transfers'].post.parameters.map(({ name }) => name)).toEqual([
      'Idempotency-Key',
      'Confirmation',
    ]);
    expect((await api.anonymous.get('/docs')).status).toBe(200);
  });
});
