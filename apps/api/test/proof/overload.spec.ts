import { describe, expect, it } from 'vitest';
import { client, sandboxAt, succeed } from '#testing/client';
import { spawnFlorin } from '#testing/spawn-florin';
import { TEST_ENV, useTestApi } from '#testing/test-api';

const METRICS_KEY = 'a-key-for-the-operator';
const slowDown = (api, times) =>
  api.sandbox.post('/sandbox/faults', {
    route: 'POST /transfers',
    mode: 'delay',
    delayMs: 2000,
    times,
  });

describe('past its limits', () => {
  const api = useTestApi({ MAX_CALLS_AT_ONCE: '10', RATE_LIMIT_PER_MINUTE: '100', METRICS_KEY });

  it('refuses what it has no room for, moves only what it accepted, and recovers', async () => {
    const [sender, payee] = [
      await api.customer({ balances: { GBP: '100' } }),
      await api.customer(),
    ];
    await slowDown(api, 10);
    const replies = await Promise.all(Array.from({ length: 60 }, () => sender.pay(payee, '1')));
    const refused = replies.filter(reply => reply.status !== 200);
    expect(refused.length).toBeGreaterThan(0);
    for (const { status, headers } of refused)
      expect([status, headers.get('retry-after')]).toEqual([503, '1']);
    await succeed(sender.pay(payee, '1'));
    expect(Number(await payee.balance())).toBe(61 - refused.length);
  });

  it('slows one user without slowing another', async () => {
    const [eager, other] = [await api.customer(), await api.customer()];
    for (let call = 0; call < 100; call += 1) await succeed(eager.get('/me'));
    const limited = await eager.get('/me');
    expect(limited.body.code).toBe('rate_limited');
    expect(Number(limited.headers.get('retry-after'))).toBeGreaterThan(0);
    await succeed(other.get('/me'));
  });

  it('shows it in metrics that only the operator can read', async () => {
    expect((await (await api.reviewer()).get('/metrics')).status).toBe(403);
    const metrics = await succeed(
      client(api.address).get('/metrics', { authorization: `Bearer ${METRICS_KEY}` }),
    );
    expect(metrics).toContain('florin_call_seconds_count{route="GET /me",status="429"} 1');
    expect(metrics).toContain('florin_open_payments{status="flagged"} 0');
  });
});

it('finishes what it has accepted when told to stop', async () => {
  const florin = await spawnFlorin({ ...TEST_ENV, DATA_DIR: 'memory://', METRICS_KEY });
  const api = sandboxAt(florin.address);
  const [sender, payee] = [await api.customer({ balances: { GBP: '100' } }), await api.customer()];
  await slowDown(api, 1);
  // One of the two is delayed, so it is under way once the other is back.
  const payments = [sender.pay(payee, '1'), sender.pay(payee, '2')];
  await Promise.race(payments);
  const exitCode = florin.stop('SIGTERM');
  expect((await Promise.all(payments)).map(reply => reply.body.status)).toEqual([
    'completed',
    'completed',
  ]);
  expect(await exitCode).toBe(0);
});
