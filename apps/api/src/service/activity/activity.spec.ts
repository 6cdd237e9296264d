import { toMinor } from '@florin/money';
import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { postAt } from '#testing/history';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const LANDLORD = { sortCode: '990000', accountNumber: '10000001', name: 'Juniper Lettings Ltd' };

const list = (who: Customer, query = {}) =>
  succeed(who.get(`/transactions?${new URLSearchParams(query)}`));
const amounts = async (who: Customer, query = {}) =>
  (await list(who, query)).items.map((item: any) => item.amount);
const exported = async (who: Customer, query = {}) =>
  parse(await succeed(who.get(`/transactions/export?${new URLSearchParams(query)}`)), {
    bom: true,
    columns: true,
  }) as any[];

describe('a mixed history', () => {
  let ada: Customer, zan: Customer;
  beforeAll(async () => {
    ada = await api.customer({ balances: { GBP: '2000', BTC: '0.5' } });
    zan = await api.customer({ handle: 'flat_two', legalName: 'Żółć Тест' });
    await succeed(ada.pay(zan, '40', { reference: 'gas, "May"' }));
    await succeed(ada.pay(zan, '1250', { reference: '=1+1' }));
    await succeed(ada.pay(zan, '0.015', { currency: 'BTC', reference: 'Привет 100% O’Neil' }));
    const undone = await succeed(ada.pay(LANDLORD, '205', { reference: 'Rent' }));
    await succeed(ada.post(`/transfers/${undone.id}/undo`));
    await succeed(ada.pay(LANDLORD, '10', { reference: 'Keys' }));
  });

  test('shows a payment in both logs', async () => {
    const [sent] = (await list(ada, { q: 'gas' })).items;
    expect(sent).toMatchObject({
      type: 'p2p_out',
      amount: '-40.00',
      fee: '0.00',
      status: 'completed',
    });
    expect((await list(zan, { q: 'gas' })).items).toMatchObject([
      { type: 'p2p_in', amount: '40.00', transferId: sent.transferId },
    ]);
  });

  test('adds up to the balance, with a refund as a deposit linked to its payment', async () => {
    const { items } = await list(ada, { wallet: 'GBP' });
    const total = items.reduce(
      (sum, { amount, fee }) => sum + toMinor(amount, 'GBP') - toMinor(fee, 'GBP'),
      0n,
    );
    expect(total).toBe(toMinor(await ada.balance(), 'GBP'));
    expect(items.slice(0, 3)).toMatchObject([
      { amount: '-10.00', fee: '0.50', status: 'pending' },
      { amount: '206.03', type: 'deposit', status: 'completed', transferId: items[2].transferId },
      { amount: '-205.00', fee: '1.03', status: 'failed' },
    ]);
  });

  test('filters by type and wallet', async () => {
    expect(await amounts(ada, { type: 'fee' })).toEqual(['-10.00', '-205.00']);
    expect(await amounts(ada, { type: 'p2p_out', wallet: 'btc' })).toEqual(['-0.01500000']);
    expect(await amounts(ada, { wallet: (await ada.wallet('BTC')).id })).toHaveLength(2);
    expect(await amounts(ada, { wallet: 'ADA' })).toEqual([]);
    expect((await zan.get(`/transactions?wallet=${(await ada.wallet('GBP')).id}`)).status).toBe(
      404,
    );
  });

  test.each([
    ['zolc gas', ['-40.00']],
    ['ŻÓŁĆ may', ['-40.00']],
    ['@Flat_Two =1+1', ['-1250.00']],
    ['пРИВЕТ', ['-0.01500000']],
    ["o'neil", ['-0.01500000']],
    ['%', ['-0.01500000']],
    ['£1,250', ['-1250.00']],
    ['-40,00', ['-40.00']],
    ['€40', []],
    ['0.015 btc', ['-0.01500000']],
    ['10.50', ['-10.00']],
    ['  juniper\u200B   KEYS ', ['-10.00']],
    ['zolc 40', ['-40.00']],
    ['£1,250 flat_two', ['-1250.00']],
    ['zolc 1 250,00 GBP', ['-1250.00']],
    ['zolc 40 eur', []],
    ['juniper 40', []],
    ['206', ['206.03', '-205.00']],
    ['206.00', []],
    ['20', []],
    ['Refund', ['206.03']],
    ['refunds 206', ['206.03']],
    ['exchange', []],
    ['.*', []],
    ['g_s', []],
    ['[a-z] \\ (?i) ß İ 😀 ***=', []],
  ])('a search for %j finds %j', async (q, found) => {
    expect(await amounts(ada, { q })).toEqual(found);
  });

  test('a Receipt ID finds its entry, and the same payment for its payee alone', async () => {
    const [{ id, transferId }] = (await list(ada, { q: 'gas' })).items;
    for (const q of [id, `Receipt ID ${id.toUpperCase()}`, transferId]) {
      expect(await amounts(ada, { q })).toEqual(['-40.00']);
      expect(await amounts(zan, { q })).toEqual(['40.00']);
    }
    expect(await amounts(ada, { q: id, wallet: 'BTC' })).toEqual([]);
    expect(await amounts(await api.customer(), { q: id })).toEqual([]);
  });

  test('an exchange is found by its kind', async () => {
    const who = await api.customer({ balances: { GBP: '100' } });
    const quote = { fromAsset: 'GBP', toAsset: 'EUR', fromAmount: '50' };
    const { id: quoteId } = await succeed(who.post('/quotes', quote));
    await succeed(who.post('/exchanges', { quoteId }));
    expect((await list(who, { q: 'exchange' })).items).toMatchObject([
      { asset: 'EUR' },
      { asset: 'GBP' },
    ]);
  });

  test('exports what is filtered, with text as text and amounts as numbers', async () => {
    const rows = await exported(ada, { wallet: 'GBP', q: 'zolc' });
    expect(rows).toMatchObject([
      { Name: 'Żółć Т. (@flat_two)', Reference: "'=1+1", Amount: '-1250.00', Balance: '710.00' },
      { Reference: 'gas, "May"', Amount: '-40.00', Fee: '0.00', Status: 'Completed' },
    ]);
    expect(await exported(ada, { type: 'exchange' })).toEqual([]);
  });

  test.each([
    'cursor=nonsense',
    'from=2027-02-30',
    'to=yesterday',
    'from=2027-02-02&to=2027-02-01',
    'type=gift',
    'wallet=1',
    'limit=201',
    'timeZone=Mars/Olympus',
    'q=%00',
    `q=${'a'.repeat(141)}`,
  ])('refuses %s', async query => {
    expect((await ada.get(`/transactions?${query}`)).body.code).toBe('invalid_request');
  });
});

test('days are London’s unless a zone is given, and both ends count', async () => {
  const ada = await api.customer();
  await postAt(api.context, ada.id, '2090-06-30T22:59:59Z', [{ pence: 100n }]);
  await postAt(api.context, ada.id, '2090-06-30T23:00:00Z', [{ pence: 200n }]);
  const day = { from: '2090-06-30', to: '2090-06-30' };
  expect(await amounts(ada, day)).toEqual(['1.00']);
  expect(await amounts(ada, { from: '2090-07-01' })).toEqual(['2.00']);
  expect(await amounts(ada, { ...day, timeZone: 'America/Los_Angeles' })).toEqual(['2.00', '1.00']);
  expect(await exported(ada, day)).toMatchObject([
    { 'Date (Europe/London)': '2090-06-30 23:59:59' },
  ]);
});

test('lists each of 45 entries that share a time once, though another arrives meanwhile', async () => {
  const ada = await api.customer();
  const at = '2090-08-01T12:00:00Z';
  await postAt(
    api.context,
    ada.id,
    at,
    Array.from({ length: 45 }, (_, n) => ({ pence: BigInt(n + 1) })),
  );
  let page = await list(ada, { limit: 20 });
  await postAt(api.context, ada.id, at, [{ pence: 999n }]);
  const seen = [...page.items];
  while (page.nextCursor) {
    page = await list(ada, { limit: 20, cursor: page.nextCursor });
    seen.push(...page.items);
  }
  expect(seen.map(({ amount }) => Number(toMinor(amount, 'GBP')))).toEqual(
    Array.from({ length: 45 }, (_, n) => 45 - n),
  );
});

test('exports a history longer than one batch whole', async () => {
  const ada = await api.customer();
  await postAt(api.context, ada.id, '2090-08-02T12:00:00Z', Array(2000).fill({ pence: 1n }));
  const rows = await exported(ada);
  expect(rows).toHaveLength(2000);
  expect(new Set(rows.map(row => row['Receipt ID'])).size).toBe(2000);
});
