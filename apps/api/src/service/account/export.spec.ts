import { expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { identityForm, verifiedApplicant } from '#testing/identity';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();

it('holds the details and history, and nothing that only reviewers may see', async () => {
  const [nadia, reviewer] = [
    await verifiedApplicant(api, { dob: '1968-03-14' }),
    await api.reviewer(),
  ];
  await succeed(nadia.post('/sandbox/deposits', { asset: 'GBP', amount: '20000' }));
  await succeed(nadia.post('/bank-accounts', { currency: 'GBP' }));
  const listed = { iban: 'DE89370400440532013000', name: 'Viktor Blackthorn' };
  const payment = await succeed(nadia.pay(listed, '10001', { reference: 'Rent' }));
  const change = await succeed(
    nadia.post('/me/details', await identityForm({ legalName: listed.name })),
  );
  const { screeningMatch } = await succeed(reviewer.get(`/admin/kyc/${change.id}`));
  await succeed(reviewer.post(`/admin/${payment.id}/ask`, { text: 'What is it for?' }));
  await succeed(reviewer.post(`/admin/${payment.id}/reject`, { note: 'Private suspicion' }));

  const { body, headers } = await nadia.get('/me/data');
  expect(headers.get('content-disposition')).toContain('florin-data.json');
  expect(body).toMatchObject({
    account: { email: nadia.email },
    verifiedDetails: { address: '1 Example Street, London' },
    identityChecks: [{ purpose: 'details', status: 'pending' }, { status: 'passed' }],
    bankAccounts: [{ currency: 'GBP' }],
    payments: [{ id: payment.id, status: 'rejected', reference: 'Rent' }],
    paymentMessages: [{ text: 'What is it for?' }],
  });
  expect(body.transactions).toHaveLength(3);
  const text = JSON.stringify(body);
  expect(text).not.toMatch(/Private suspicion|daily_total|sanction|screening|flagReason|hash/i);
  expect(text).not.toContain(screeningMatch.uniqueId);
});

it('lists each record of a long history once', { timeout: 120_000 }, async () => {
  const [ada, bob] = [await api.customer({ balances: { GBP: '100' } }), await api.customer()];
  for (let round = 0; round < 21; round += 1)
    await Promise.all(Array.from({ length: 50 }, () => succeed(ada.pay(bob, '0.01'))));
  const { payments, transactions } = await succeed(ada.get('/me/data'));
  const countIds = (items: { id: string }[]) => [
    items.length,
    new Set(items.map(({ id }) => id)).size,
  ];
  expect(countIds(payments)).toEqual([1050, 1050]);
  expect(countIds(transactions)).toEqual([1051, 1051]);
});

it('is open to someone who is not verified', async () => {
  const user = await api.newcomer();
  expect(await succeed(user.get('/me/data'))).toMatchObject({
    verifiedDetails: null,
    payments: [],
  });
});
