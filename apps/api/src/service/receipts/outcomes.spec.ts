import { expect, it } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const bank = (accountNumber: string) => ({ sortCode: '990000', accountNumber, name: 'Kim Low' });
const newest = async (who: Customer, type: string) =>
  (await succeed(who.get(`/transactions?type=${type}`))).items[0];

it.each([
  ['undone', 'failed', 'Undone', '10000001', '200', /^Your payment to Kim Low was undone\.$/],
  ['failed', 'failed', 'Failed', '10000003', '200', /Kim Low failed\. .*closed/],
  ['returned', 'failed', 'Returned', '10000004', '200', /Kim Low was returned\. ./],
  ['rejected', 'rejected', 'Rejected', '10000001', '12000', /was rejected\. We could not make/],
])('calls a payment %s everywhere, and refunds it from Florin', async (...row) => {
  const [outcome, status, word, account, amount, reason] = row;
  const ada = await api.customer({ balances: { GBP: '20000' } });
  const { id } = await succeed(ada.pay(bank(account), amount));
  if (outcome === 'undone') await succeed(ada.post(`/transfers/${id}/undo`));
  if (outcome === 'rejected')
    await succeed((await api.reviewer()).post(`/admin/${id}/reject`, { note: 'For the desk' }));
  await api.advance(20);
  await api.advance(3700);

  expect(await newest(ada, 'p2p_out')).toMatchObject({ status, outcome });
  expect(await succeed(ada.get('/transactions/export'))).toContain(`,${word},`);
  const refund = await succeed(ada.get(`/transactions/${(await newest(ada, 'deposit')).id}`));
  expect(refund.from).toEqual({ name: 'Florin', detail: null });
  expect(refund.refundReason).toMatch(reason);
});

it('shows that an answer is owed, from the question until the answer', async () => {
  const ada = await api.customer({ balances: { GBP: '20000' } });
  const { id } = await succeed(ada.pay(bank('10000001'), '12000'));
  const isOwed = async () => (await newest(ada, 'p2p_out')).answerOwed;
  expect(await isOwed()).toBeUndefined();
  await succeed((await api.reviewer()).post(`/admin/${id}/ask`, { text: 'What is it for?' }));
  expect(await isOwed()).toBe(true);
  await succeed(ada.post(`/transfers/${id}/answer`, { text: 'A car' }));
  expect(await isOwed()).toBeUndefined();
});
