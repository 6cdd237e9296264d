import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { post } from '#service/ledger/ledger.service';
import { debit, creditHouse } from '#service/ledger/legs';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();

async function mandate(GBP: string) {
  const ada = await api.customer({ balances: { GBP } });
  const { id: bankAccountId } = await succeed(ada.post('/bank-accounts', { currency: 'GBP' }));
  const { id } = await succeed(
    api.sandbox.post('/sandbox/direct-debits', {
      bankAccountId,
      originator: 'Brightwell',
      reference: 'BW-1',
    }),
  );
  const collect = (amount: string, collectionId?: string) =>
    api.sandbox.post(`/sandbox/direct-debits/${id}/collections`, { amount, collectionId });
  return { ada, id, collect };
}

it('collects once for each id, free and never flagged', async () => {
  const { ada, collect } = await mandate('15000');
  await Promise.all([succeed(collect('12000', 'jan')), succeed(collect('12000', 'jan'))]);
  expect(await ada.balance()).toBe('3000.00');
  expect((await ada.get('/direct-debits')).body.items).toMatchObject([
    { lastCollection: { amount: '12000.00' } },
  ]);
});

it('refuses a collection that the balance cannot cover, and tells the customer', async () => {
  const { ada, collect } = await mandate('10');
  expect((await collect('10.01', 'jan')).body.code).toBe('insufficient_funds');
  expect((await ada.notifications())[0].type).toBe('direct_debit_failed');
  await succeed(collect('10', 'jan'));
  expect(await ada.balance()).toBe('0.00');
});

it("waits for the customer's lock, so a payment under way keeps its funds", async () => {
  const { ada, collect } = await mandate('10');
  const all = { asset: 'GBP', amount: 10_00n } as const;
  const { collecting } = await inTransaction(api.context.db, async tx => {
    await lockUsers(tx, [ada.id]);
    const collecting = collect('10');
    await sleep(200);
    await post(api.context, tx, [
      debit(ada.id, all, { type: 'p2p_out' }),
      creditHouse('clearing', all),
    ]);
    return { collecting };
  });
  expect((await collecting).body.code).toBe('insufficient_funds');
});

it("takes the customer's lock before the mandate's, like every other money call", async () => {
  const { ada, id, collect } = await mandate('10');
  const { collecting } = await inTransaction(api.context.db, async tx => {
    await lockUsers(tx, [ada.id]);
    const collecting = collect('10');
    await sleep(200);
    const mandates = tx.selectFrom('directDebits').select('id').where('id', '=', id);
    expect(await mandates.forUpdate().skipLocked().execute()).toEqual([{ id }]);
    return { collecting };
  });
  await succeed(collecting);
});

it('refuses collections once its owner, and nobody else, has cancelled it', async () => {
  const { ada, id, collect } = await mandate('10');
  expect((await (await api.customer()).post(`/direct-debits/${id}/cancel`)).status).toBe(404);
  expect((await ada.post(`/direct-debits/${id}/cancel`)).body.status).toBe('cancelled');
  expect((await collect('1')).body.code).toBe('wrong_state');
  expect(await ada.balance()).toBe('10.00');
});
