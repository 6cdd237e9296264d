import { beforeAll, expect, test } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { postAt } from '#testing/history';
import { pagesOf } from '#testing/pdf';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const AWKWARD = 'Żółć Тест <b>&';
let ada: Customer;

const pdf = async (month: string) => pagesOf(await succeed(ada.get(`/statements?month=${month}`)));
const html = (month: string): Promise<string> =>
  succeed(ada.get(`/statements?month=${month}`, { accept: 'text/html' }));
const textOf = (page: string) => page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

beforeAll(async () => {
  ada = await api.customer({ legalName: 'Łucja Okafor' });
  await succeed(ada.post('/bank-accounts', { currency: 'GBP' }));
  await postAt(api.context, ada.id, '2025-06-10T09:00:00Z', [
    { pence: 100_000n, counterparty: AWKWARD, reference: 'a->b <3' },
    { pence: -20_500n, fee: 103n, counterparty: 'Juniper Lettings', reference: '张伟' },
  ]);
  await postAt(api.context, ada.id, '2025-06-30T22:59:59Z', [
    { pence: -1000n, counterparty: 'Last of June' },
  ]);
  await postAt(api.context, ada.id, '2025-06-30T23:00:00Z', [
    { pence: -2000n, counterparty: 'First of July' },
  ]);
  const many = Array.from({ length: 450 }, (_, n) => ({
    pence: 100n,
    counterparty: `Payer ${n};`,
  }));
  await postAt(api.context, ada.id, '2025-09-15T12:00:00Z', many);
});

test('a month is London’s, and closes where the next opens, in both forms', async () => {
  for (const read of [
    async month => (await pdf(month)).join(' '),
    async month => textOf(await html(month)),
  ]) {
    const [june, july] = [await read('2025-06'), await read('2025-07')];
    expect(june).toMatch(
      /Opening balance £0.00 Money in £1,000.00 Money out £215.00 Fees £1.03 Closing balance £783.97/i,
    );
    expect(june).toContain('30 Jun Last of June');
    expect(june).not.toContain('First of July');
    expect(july).toMatch(/Opening balance £783.97 .* Closing balance £763.97/i);
    expect(july).toContain('1 Jul First of July');
    expect(june).toMatch(/205.00 795.00 10 Jun Fee Juniper Lettings 1.03 793.97/);
  }
});

test('text shows as typed, and a script that the fonts lack is spelt out with a note', async () => {
  const [page] = await pdf('2025-06');
  for (const text of ['Łucja Okafor', AWKWARD, 'a->b <3', '[ZhangWei]', 'spelt in Latin letters'])
    expect(page).toContain(text);
  expect((await pdf('2025-07'))[0]).not.toContain('spelt in Latin letters');
  expect(await html('2025-06')).toMatch(/Żółć Тест &lt;b&gt;&amp;.*张伟/s);
});

test('an empty month has just the two balances', async () => {
  const [page, ...more] = await pdf('2025-08');
  expect(page).toMatch(
    /Opening balance £763.97 Closing balance £763.97 There were no transactions/i,
  );
  expect(more).toEqual([]);
  expect(await html('2025-08')).not.toContain('<table>');
});

test('a long month runs over pages, each with its headings, and loses no line', async () => {
  const pages = await pdf('2025-09');
  expect(pages.length).toBeGreaterThan(10);
  for (const page of pages.filter(text => text.includes('Payer')))
    expect(page).toContain('DATE DESCRIPTION');
  expect(pages.join(' ').match(/Payer \d+;/g)).toEqual(
    Array.from({ length: 450 }, (_, n) => `Payer ${n};`),
  );
  expect(pages.at(-1)).toContain('Closing balance £1,213.97');
});

test('long statements are limited by the hour, and short ones are not', async () => {
  await postAt(api.context, ada.id, '2025-10-15T12:00:00Z', Array(1001).fill({ pence: 1n }));
  await html('2025-10');
  await api.context.db
    .updateTable('throttles')
    .set({ tries: 60 })
    .where('key', '=', `statement:${ada.id}`)
    .execute();
  expect((await ada.get('/statements?month=2025-10')).body.code).toBe('rate_limited');
  expect((await ada.get('/statements?month=2025-06')).status).toBe(200);
});

test('is offered as a file', async () => {
  const { headers } = await ada.get('/statements?month=2025-06');
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toContain('florin-statement-GBP-2025-06.pdf');
});

test.each(['2025-13', '2025-6', '0000-01', '2999-01', ''])('refuses the month %j', async month => {
  expect((await ada.get(`/statements?month=${month}`)).body).toMatchObject({
    code: 'invalid_request',
    field: 'month',
  });
});

test('needs an open account, and a currency once there are two', async () => {
  const bo = await api.customer();
  const ask = (more = '') => bo.get(`/statements?month=2025-06${more}`);
  expect((await ask()).status).toBe(404);
  await succeed(bo.post('/bank-accounts', { currency: 'EUR' }));
  expect((await pagesOf((await ask()).body))[0]).toContain('€0.00');
  expect((await ask('&currency=GBP')).status).toBe(404);
  await succeed(bo.post('/bank-accounts', { currency: 'GBP' }));
  expect((await ask()).body).toMatchObject({ code: 'invalid_request', field: 'currency' });
  expect((await ask('&currency=GBP')).status).toBe(200);
});
