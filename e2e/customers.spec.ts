import { expect, test } from './harness';

const GERMAN = { iban: 'DE89370400440532013000', name: 'Greta Beispiel' };
const SEARCH = 'Search customers';

test('“where is my money?” is answered from a Receipt ID', async ({ api, app, anotherPhone }) => {
  const zoe = await api.customer({ legalName: 'Zoë Żółć', balances: { GBP: '900', EUR: '40' } });
  await api.call(zoe, 'POST /bank-accounts', { currency: 'GBP' });
  const { transactionId } = await api.pay(zoe, GERMAN, '250', { reference: 'Deposit' });
  await api.advanceClock(86_400);
  await api.advanceClock(86_400);
  await app.open(zoe, `receipts/${transactionId}`);
  const receiptId = await app.page.getByText(/^[\da-f-]{36}$/).innerText();

  const desk = await anotherPhone();
  await desk.open(await api.customer({ role: 'reviewer' }), 'review/customers');
  await desk.field(SEARCH).fill(receiptId);
  await desk.see('Zoë Żółć');
  await desk.shot('customers-search');
  await desk.tap('Open this transaction');
  await desk.see('The bank confirmed that it paid this account.');
  await desk.see('Sent to the bank');
  await desk.see('DE89 3704 0044 0532 0130 00');
  await desk.shot('customers-transaction');
  await desk.expectAccessible();

  await desk.tap(/Zoë Żółć/);
  await desk.see('£648.75');
  await desk.shot('customers-page');
  await desk.expectAccessible();
  await desk.tap('Log of this case');
  await desk.see(`Receipt ID ${receiptId}`);
});

test('a fraud is rejected and its sender restricted, until a reviewer lifts it', async ({
  api,
  app,
}) => {
  // No other test pays this account, which stays marked as a fraud on the shared server.
  const mule = { iban: 'IT60X0542811101000000123456', name: 'Mo Mule' };
  const ada = await api.customer({ legalName: 'Ada Fairweather', balances: { GBP: '30000' } });
  const flagged = await api.pay(ada, mule, '12000');
  await app.open(await api.customer({ role: 'reviewer' }), `review/payments/${flagged.id}`);
  await app.page.getByText('£12,060.00', { exact: true }).scrollIntoViewIfNeeded();
  await app.shot('customers-30-days');
  await app.tap('Reject');
  await app.field('Note').fill('The payee is a mule');
  await app.shot('customers-reject');
  await app.tap('Reject and restrict');
  await app.see('Rejected, and the sender is restricted');
  await expect(api.pay(ada, mule, '9900')).rejects.toThrow('account_restricted');

  await app.open(await api.customer({ role: 'reviewer' }), 'review/customers');
  await app.field(SEARCH).fill('fairweather');
  await app.tap(/Ada Fairweather/);
  await app.see(/The payee is a mule/);
  await app.shot('customers-restricted');
  await app.tap('Lift restriction');
  await app.tap('Lift it now');
  await app.see('Say why, for the log.');
  await app.field('Note').fill('She was the victim');
  await app.tap('Lift it now');
  await app.see('Restriction lifted');
  expect((await api.pay(ada, mule, '9900')).status).toBe('flagged');
});

test('a customer on a new sanctions list is cleared', async ({ api, app }) => {
  const reviewer = await api.customer({ role: 'reviewer' });
  const ilya = await api.customer({ legalName: 'Ilya Morvane', balances: { GBP: '50' } });
  await api.addToSanctionsList(reviewer, 'Ilya Morvane');
  await app.open(reviewer, 'review/matches');
  await app.see('Ilya Morvane');
  await app.shot('customers-matches');
  await app.tap(/Ilya Morvane/);
  await app.see('This customer matches the sanctions list');
  await app.shot('customers-match');
  await app.tap('Clear match');
  await app.field('Note').fill('Born in another country');
  await app.tap('Clear this match');
  await app.see('Match cleared');
  expect((await api.pay(ilya, GERMAN, '5')).status).toBe('pending');
});
