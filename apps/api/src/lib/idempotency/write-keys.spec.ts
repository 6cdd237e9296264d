import { expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const ANSWER = 'POST /transfers/:id/answer';

async function inReview() {
  const [ada, sam] = await Promise.all([
    api.customer({ balances: { GBP: '20000' } }),
    api.customer(),
  ]);
  const { id } = await succeed(ada.pay(sam, '12000'));
  return {
    ada,
    sam,
    id,
    answer: (key: string, text = 'A deposit') =>
      ada.post(`/transfers/${id}/answer`, { text }, { 'idempotency-key': key }),
    abandon: (key: string) => succeed(ada.post(`/operations/writes/${key}/abandon`)),
    messages: async () => (await succeed(ada.get(`/transfers/${id}`))).review.messages,
  };
}

const fault = (mode: string) =>
  succeed(api.sandbox.post('/sandbox/faults', { route: ANSWER, mode, times: 1 }));

it('posts a message once, however often and however fast its key is sent', async () => {
  const { answer, messages } = await inReview();
  const replies = await Promise.all([answer('k'), answer('k'), answer('k')]);
  const first = replies.find(({ status }) => status === 200);
  expect((await answer('k')).body).toEqual(first?.body);
  expect((await answer('k', 'Something else')).body.code).toBe('idempotency_key_reused');
  expect(await messages()).toHaveLength(1);
});

it('gives the lost reply of a write that was done, to its own user alone', async () => {
  const { ada, sam, id, answer, abandon } = await inReview();
  await fault('fail_after');
  expect((await answer('k')).status).toBe(503);
  const result = await succeed(ada.get(`/transfers/${id}`));
  expect(await abandon('k')).toEqual({ outcome: 'done', result });
  expect(await succeed(sam.post('/operations/writes/k/abandon'))).toEqual({ outcome: 'abandoned' });
});

it('refuses a write that arrives after it was abandoned', async () => {
  const { answer, abandon, messages } = await inReview();
  expect(await abandon('k')).toEqual({ outcome: 'abandoned' });
  expect((await answer('k')).body.code).toBe('operation_abandoned');
  expect(await messages()).toEqual([]);
});

it('leaves the key of a refused write free', async () => {
  const { ada, answer } = await inReview();
  const refused = await ada.delete(`/payees/${ada.id}`, undefined, { 'idempotency-key': 'k' });
  expect(refused.status).toBe(404);
  expect((await answer('k')).status).toBe(200);
});

it('never runs again a write whose process died, and says that its outcome is unknown', async () => {
  const { ada, answer, abandon, messages } = await inReview();
  await answer('k');
  const interrupt = (createdAt: Date) =>
    api.context.db
      .updateTable('writeKeys')
      .set({ state: 'running', sealedReply: null, createdAt })
      .where('userId', '=', ada.id)
      .execute();
  await interrupt(new Date());
  expect(await abandon('k')).toEqual({ outcome: 'running' });
  await interrupt(new Date(Date.now() - 600_000));
  expect(await abandon('k')).toEqual({ outcome: 'unknown' });
  expect((await answer('k')).body.code).toBe('wrong_state');
  expect(await messages()).toHaveLength(1);
});

it('stores no reply that holds a secret', async () => {
  const ada = await api.customer();
  const headers = { 'idempotency-key': 'k', confirmation: `pin ${ada.pin}` };
  await succeed(ada.post('/me/device-key', undefined, headers));
  expect(await succeed(ada.post('/operations/writes/k/abandon'))).toEqual({ outcome: 'done' });
  expect((await ada.post('/me/device-key', undefined, headers)).body.code).toBe('already_exists');
  const rows = api.context.db.selectFrom('writeKeys').select('sealedReply');
  expect(await rows.where('userId', '=', ada.id).execute()).toEqual([{ sealedReply: null }]);
});
