import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { succeed, type Customer } from '#testing/client';
import { DAY } from '#testing/lending';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const GERMAN = { iban: 'DE89370400440532013000', name: 'Jürgen Weiß' };

let rita: Customer, zoe: Customer, account, sent, toRita, flagged;

beforeAll(async () => {
  rita = await api.reviewer();
  zoe = await api.customer({
    handle: 'zoe_w',
    legalName: 'Zoë Żółć-O’Neil',
    balances: { GBP: '1000' },
  });
  await api.advance(31 * DAY);
  await succeed(zoe.post('/sandbox/deposits', { asset: 'GBP', amount: '50000' }));
  account = await succeed(zoe.post('/bank-accounts', { currency: 'GBP' }));
  sent = await succeed(zoe.pay(GERMAN, '200'));
  toRita = await succeed(zoe.pay(rita, '11111.11'));
  flagged = await succeed(zoe.pay(GERMAN, '12000'));
});

const search = async (path: string, q: string) =>
  (await succeed(rita.get(`${path}?${new URLSearchParams({ q })}`))).items;

it('finds a customer by anything that they could read out', async () => {
  const { reference } = await succeed(zoe.get('/pay-in-details'));
  const request = await succeed(zoe.post('/payment-requests', { amount: '5', currency: 'GBP' }));
  const searches = [
    'zoe zolc',
    "ZÓŁĆ-o'neil",
    'Zoe\u0308',
    '@Zoe_W',
    ' ZOE_W@example.com ',
    account.iban.toLowerCase().replace(/.{4}/g, '$& '),
    `Sort code ${account.sortCode.replace(/\d\d(?=\d)/g, '$&-')}, account ${account.accountNumber}`,
    account.accountNumber,
    reference.toLowerCase(),
    request.bankReference,
    (await succeed(zoe.get('/deposit-addresses/ETH'))).address,
    zoe.id,
    account.id,
    (await zoe.wallet('EUR')).id,
    (await succeed(zoe.get('/kyc'))).id,
  ];
  for (const q of searches)
    expect(await search('/admin/customers', q), q).toMatchObject([
      { ...zoe.user, restricted: false },
    ]);
  for (const q of ['zoe smith', '%', '.*', '(', randomUUID()])
    expect(await search('/admin/customers', q), q).toEqual([]);
});

it.each([
  ['Σοφία Παπαδόπουλος', 'ΣΟΦΙΑ ΠΑΠΑΔΟΠΟΥΛΟΣ'],
  ['Jens Strauß', 'strauss'],
  ['Rene\u0301e Durand', 'renée'],
  ['Nguyễn Thị Hoa', 'nguyen thi'],
])('finds %s by %s', async (legalName, q) => {
  const { id } = await api.customer({ legalName });
  expect(await search('/admin/customers', q)).toMatchObject([{ id }]);
});

it('leads from a Receipt ID to the payment and its timeline, and logs each view', async () => {
  const { transactionId } = sent;
  for (const q of [`Receipt ID: ${transactionId.toUpperCase()}`, sent.id.replaceAll('-', '')])
    expect(await search('/admin/customers', q)).toMatchObject([{ id: zoe.id, transactionId }]);
  const { transaction } = await succeed(rita.get(`/admin/transactions/${transactionId}`));
  expect(transaction).toMatchObject({ amount: '-200.00', timeline: [{ step: 'created' }] });

  expect(await succeed(rita.get(`/admin/customers/${zoe.id}`))).toMatchObject({
    balances: [{ asset: 'GBP', balance: await zoe.balance() }],
    bankAccounts: [account],
    cases: [
      { id: flagged.id, open: true },
      { kind: 'kyc', open: false },
    ],
    devices: [{ pinPassed: true }],
    items: [{ caseId: flagged.id }, { id: transactionId }, { amount: '50000.00' }, {}],
  });
  const log = await succeed(rita.get(`/admin/log?caseId=${zoe.id}`));
  expect(log.items.map(({ action }) => action)).toEqual(['viewed_customer', 'viewed_customer']);
});

it('shows a flagged payment’s last 30 days', async () => {
  const { recentMoney } = await succeed(rita.get(`/admin/transfers/${flagged.id}`));
  expect(recentMoney.totals).toEqual([{ asset: 'GBP', moneyIn: '50000.00', moneyOut: '12261.00' }]);
  expect(recentMoney.latest).toHaveLength(3);
});

it('never shows a reviewer a payment to themselves, or their own page', async () => {
  const paths = [
    `customers/${zoe.id}`,
    `transfers/${flagged.id}`,
    `queues/transfers?userId=${zoe.id}`,
  ];
  for (const path of [
    ...paths,
    `customers?q=${toRita.id}`,
    `customers?q=${toRita.transactionId}`,
  ]) {
    const text = JSON.stringify(await succeed(rita.get(`/admin/${path}`)));
    expect(text).not.toMatch(new RegExp(`11111\\.11|${toRita.id}|${toRita.transactionId}`));
  }
  expect((await rita.get(`/admin/transactions/${toRita.transactionId}`)).status).toBe(404);
  expect((await rita.get(`/admin/customers/${rita.id}`)).status).toBe(403);
});

it('finds a waiting payment without accents, by handle and amount, and by Receipt ID', async () => {
  const found = ['zoe zolc', 'jurgen weiss', '@zoe_w 12000', '£12,000.00 zoe_w', 'zoe_w 12000 GBP'];
  for (const q of [...found, flagged.transactionId]) {
    expect(await search('/admin/queues/transfers', q), q).toMatchObject([{ id: flagged.id }]);
    expect(await search('/admin/queues/senders', q), q).toMatchObject([{ userId: zoe.id }]);
  }
  expect(await search('/admin/queues/transfers', 'zoe_w 12001')).toEqual([]);
});
