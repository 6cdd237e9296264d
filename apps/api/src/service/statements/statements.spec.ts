import { beforeAll, expect, test } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { postAt } from '#testing/history';
import { readPages } from '#testing/pdf';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const AWKWARD = 'Żółć Тест <b>&';
let ada: Customer;

const pdf = async (month: string) =>
  readPages(await succeed(ada.get(`/statements?month=${month}`)));
const html = (month: string): Promise<string> =>
  succeed(ada.get(`/statements?month=${month}`, { accept: 'text/html' }));
const stripTags = (page: string) => page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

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
    async month => stripTags(await html(month)),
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

test('needs a currency unless exactly one account is open', async () => {
  const bo = await api.customer();
  const ask = (more = '') => bo.get(`/statements?month=2025-06${more}`);
  expect((await ask()).status).toBe(404);
  await succeed(bo.post('/bank-accounts', { currency: 'EUR' }));
  expect((await readPages((await ask()).body))[0]).toContain('€0.00');
  expect((await readPages((await ask('&currency=GBP')).body))[0]).toContain(`@${bo.handle}`);
  await succeed(bo.post('/bank-accounts', { currency: 'GBP' }));
  expect((await ask()).body).toMatchObject({ code: 'invalid_request', field: 'currency' });
  expect((await ask('&currency=GBP')).status).toBe(200);
});

const fetchText = async (who: Customer, query: string) =>
  stripTags(await succeed(who.get(`/statements?${query}`, { accept: 'text/html' })));

test('covers any days, both ends included, and dates each line with its year', async () => {
  const text = await fetchText(ada, 'from=2025-06-30&to=2025-07-01');
  expect(text).toMatch(/Opening balance £793.97 .* Closing balance £763.97/);
  expect(text).toMatch(/30 Jun 2025 Last of June.*1 Jul 2025 First of July/);
});

test('a tax year runs from 6 April to 5 April in London', async () => {
  const bo = await api.customer();
  for (const [at, pence] of [
    ['2024-04-05T22:59:59Z', 100n],
    ['2024-04-05T23:00:00Z', 200n],
    ['2025-04-05T22:59:59Z', 400n],
    ['2025-04-05T23:00:00Z', 800n],
  ] as const)
    await postAt(api.context, bo.id, at, [{ pence }]);
  expect(await fetchText(bo, 'taxYear=2024&currency=GBP')).toMatch(
    /6 April 2024 to 5 April 2025.*Opening balance £1.00 Money in £6.00 .* Closing balance £7.00/,
  );
});

test('is given for a crypto wallet', async () => {
  const bo = await api.customer({ balances: { BTC: '0.5' } });
  const pages = await readPages(
    await succeed(bo.get('/statements?from=2025-01-01&to=2999-01-01&currency=BTC')),
  );
  expect(pages[0]).toMatch(/\(so far\).*Closing balance 0\.50* BTC/i);
});

test.each([
  ['from=2025-06-02&to=2025-06-01', 'to'],
  ['from=2025-06-02', 'to'],
  ['from=2025-02-30&to=2025-06-01', 'from'],
  ['taxYear=2999', 'taxYear'],
  ['month=2025-06&taxYear=2025', 'month'],
])('refuses %s', async (query, field) => {
  const { body } = await ada.get(`/statements?${query}`);
  expect(body).toMatchObject({ code: 'invalid_request', field });
});
