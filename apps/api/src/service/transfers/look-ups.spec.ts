import { expect, it } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const many = <T>(count: number, each: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => each(index)));
const someAccount = (index: number) => ({
  sortCode: '990000',
  accountNumber: String(20_000_000 + index),
  name: 'Jo',
});

/** A customer with £10, and each way in which they can learn of a payee without paying them. */
async function prober() {
  const ada = await api.customer({ balances: { GBP: '10' } });
  const { id: bankAccountId } = await succeed(ada.post('/bank-accounts', { currency: 'GBP' }));
  const order = { bankAccountId, amount: '1', frequency: 'weekly' };
  const ways = {
    preview: to => ada.post('/transfers/preview', { to, amount: '1', currency: 'GBP' }),
    'refused preview': to => ada.post('/transfers/preview', { to, amount: '99', currency: 'GBP' }),
    'short payment': to => ada.pay(to, '99'),
    'payment in the wrong currency': to => ada.pay(to, '1', { recipientCurrency: 'BTC' }),
    'standing order preview': to => ada.post('/standing-orders/preview', { ...order, to }),
    'standing order': to => ada.post('/standing-orders', { ...order, to }),
  };
  const codesFor = async (to: object) =>
    (await Promise.all(Object.values(ways).map(way => way(to)))).map(({ body }) => body.code);
  return { ada, ways, codesFor };
}

const useUp = (ada: Customer, count = 60) =>
  many(count, index => ada.post('/recipients/check', { to: { handle: `nobody_${index}` } }));

it('past the limit, answers alike for payees that exist and that do not', async () => {
  const [{ ada, codesFor }, bob] = [await prober(), await api.customer()];
  const { sortCode, accountNumber } = await succeed(
    bob.post('/bank-accounts', { currency: 'GBP' }),
  );
  await useUp(ada);

  const [handle, account] = [{ handle: bob.handle }, { sortCode, accountNumber, name: 'Jo' }];
  for (const to of [handle, { handle: 'no_such_one' }, account, someAccount(0)])
    expect(await codesFor(to)).toEqual(Array(6).fill('rate_limited'));

  await succeed(ada.pay(bob, '1'));
  expect(await codesFor(handle)).not.toContain('rate_limited');
  // Knowing a handle gives no way to search for its account number.
  expect(await codesFor(account)).toEqual(Array(6).fill('rate_limited'));
});

it.each(['preview', 'short payment', 'standing order preview'])(
  'counts a %s to each new payee',
  async way => {
    const { ways } = await prober();
    const replies = await many(65, index => ways[way](someAccount(index)));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(5);
  },
);

it('counts one payee once, from the check through any number of previews', async () => {
  const [{ ada, ways }, bob, cy] = [await prober(), await api.customer(), await api.customer()];
  await useUp(ada, 58);
  await succeed(ada.post('/recipients/check', { to: { handle: bob.handle } }));
  for (const { handle } of [bob, cy]) await many(10, () => succeed(ways.preview({ handle })));
  expect((await ways.preview(someAccount(0))).body.code).toBe('rate_limited');
});

it('still says past the limit that a key was abandoned', async () => {
  const { ada } = await prober();
  await useUp(ada);
  await succeed(ada.post('/operations/gone/abandon'));
  const reply = await ada.pay(someAccount(0), '1', {}, { 'idempotency-key': 'gone' });
  expect(reply.body.code).toBe('operation_abandoned');
});
