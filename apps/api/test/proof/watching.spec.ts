import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { startJobs } from '#jobs/runner';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const METRICS_KEY = 'a-key-for-the-operator';
const BANK = { sortCode: '089999', accountNumber: '66374958', name: 'Zoë Bright' };

const lines: any[] = [];
const api = useTestApi(
  { LOG_LEVEL: 'info', METRICS_KEY },
  { write: line => void lines.push(JSON.parse(line)) },
);

it("logs each change of a payment's status, and nothing about its people", async () => {
  const ada = await api.customer({ balances: { GBP: '20000' } });
  const [ben, reviewer] = [await api.customer(), await api.reviewer()];
  const paid = await succeed(ada.pay(ben, '5'));
  const undone = await succeed(ada.pay(BANK, '5'));
  await succeed(ada.post(`/transfers/${undone.id}/undo`));
  const flagged = await succeed(ada.pay(ben, '11000'));
  await succeed(reviewer.post(`/admin/${flagged.id}/approve`, { note: 'Known payee' }));
  expect((await ada.pay(ben, '19000')).body.code).toBe('insufficient_funds');

  const changes = lines.filter(({ msg }) => msg === 'Payment status');
  expect(changes.map(({ level, time, pid, hostname, msg, ...fields }) => fields)).toEqual([
    { transferId: paid.id, status: 'completed' },
    { transferId: undone.id, status: 'pending' },
    { transferId: undone.id, status: 'failed', failure: 'undone' },
    { transferId: flagged.id, status: 'flagged' },
    { transferId: flagged.id, status: 'completed' },
  ]);
});

it("shows each job's duration, failures and last success", async () => {
  await sql`alter table throttles rename to away`.execute(api.context.db);
  await startJobs(api.context)();
  await sql`alter table away rename to throttles`.execute(api.context.db);
  const metrics = await succeed(
    api.anonymous.get('/metrics', { authorization: `Bearer ${METRICS_KEY}` }),
  );
  const figuresFor = (job: string) =>
    ['duration_seconds', 'failures_total', 'last_success_timestamp_seconds'].map(name =>
      Number(new RegExp(`florin_job_${name}\\{name="${job}"\\} (.+)`).exec(metrics)?.[1]),
    );
  const positive = expect.toSatisfy(figure => figure > 0);
  expect(figuresFor('spent throttles')).toEqual([positive, 1, 0]);
  expect(figuresFor('stale quotes')).toEqual([positive, 0, positive]);
});

it('answers a crowd of health checks from one probe', async () => {
  const write = vi.spyOn(api.context.db.priority, 'write');
  const replies = await Promise.all(Array.from({ length: 50 }, () => api.app.inject('/health')));
  expect(new Set(replies.map(reply => reply.body))).toEqual(new Set(['{"status":"ok"}']));
  expect(write).toHaveBeenCalledOnce();
});
