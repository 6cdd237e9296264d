import { expect, test } from './harness';

test('a price that jumps is shown on the desk, to discard or confirm', async ({ api, app }) => {
  const rita = await api.customer({ role: 'reviewer' });
  await api.call(null, 'PUT /sandbox/prices/AUD', { gbp: '0.5012' });
  await api.call(null, 'PUT /sandbox/prices/UNI', { gbp: '5.4' });
  await api.call(rita, 'PUT /admin/prices/AUD', { gbp: '0.05012' });
  await api.call(rita, 'PUT /admin/prices/UNI', { gbp: '7.25' });
  const rate = async (fromAsset: string) =>
    (await api.call(rita, 'POST /quotes', { fromAsset, toAsset: 'GBP', fromAmount: '1' })).rate;

  await app.open(rita, 'review');
  await app.tap('Held prices: 2');
  await app.see('£0.05012');
  await app.see('−90.00%');
  await app.shot('held-prices');
  await app.expectAccessible();
  await app.tap('Discard AUD');
  await expect(app.text('£0.05012')).toBeHidden();
  await app.tap('Confirm UNI');
  await app.see('Is 1 UNI worth £7.25?');
  await app.shot('held-price-confirm');
  await app.tap('Use this price');
  await app.see('No prices are held');
  expect([await rate('AUD'), await rate('UNI')]).toEqual(['0.5012', '7.25']);

  await app.open(rita, 'review/log');
  await app.choose('Prices');
  await app.see('Confirmed a price');
  await app.see('UNI at £7.25, after £5.4');
  await app.shot('log-prices');
  await app.expectAccessible();
});

test('Approve shows the match, stops once for a change, and logs its own note', async ({
  api,
  app,
}) => {
  const sender = await api.customer({ balances: { GBP: '900' } });
  const to = { iban: 'DE89370400440532013000', name: 'Viktor Blackthorn' };
  const { id } = await api.call(sender, 'POST /transfers', { to, amount: '400', currency: 'GBP' });
  for (let count = 1; count <= 12; count += 1)
    await api.call(sender, `POST /transfers/${id}/answer`, { text: `Any news? (${count})` });
  const rita = await api.customer({ role: 'reviewer' });
  const match = app.text('The payee matches the sanctions list');

  await app.open(rita, `review/payments/${id}`);
  await expect(match).toBeInViewport();
  await app.shot('case-long-conversation');
  await app.tap('Reject');
  await app.field('Note').fill('Looks like a mule');
  await app.tap('Close');
  await app.tap('Approve');
  await expect(app.field('Note (optional)')).toHaveValue('');
  await expect(match).toHaveCount(2);

  await api.call(sender, `POST /transfers/${id}/cancel-request`);
  await app.tap('Approve payment');
  await app.see('this case has just changed');
  await expect(app.text('The sender asks to cancel')).toHaveCount(2);
  await app.shot('approve-changed');
  await app.expectAccessible();
  expect((await api.call(sender, `GET /transfers/${id}`)).status).toBe('flagged');

  await app.field('Note (optional)').fill('Spoke to the sender');
  await app.tap('Approve payment');
  await expect
    .poll(async () => (await api.call(rita, `GET /admin/transfers/${id}`)).decision)
    .toMatchObject({ action: 'approved', note: 'Spoke to the sender' });
});

test('news of a euro direct debit opens the euro account', async ({ api, app }) => {
  const ada = await api.customer();
  await api.call(ada, 'POST /bank-accounts', { currency: 'GBP' });
  const { id: bankAccountId } = await api.call(ada, 'POST /bank-accounts', { currency: 'EUR' });
  const mandate = { bankAccountId, originator: 'Stadtwerke Nord', reference: 'SN-7' };
  await api.call(null, 'POST /sandbox/direct-debits', mandate);
  await app.open(ada, 'inbox');
  await app.tap(/New direct debit to Stadtwerke Nord/);
  await expect(app.radio('EUR')).toBeChecked();
  await expect(app.button(/^Stadtwerke Nord/)).toBeVisible();
});

test('a standing order shows its bank’s refusal', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '100' } });
  const { id: bankAccountId } = await api.call(ada, 'POST /bank-accounts', { currency: 'GBP' });
  const to = { sortCode: '990000', accountNumber: '10000003', name: 'Olive Marsh' };
  const order = { bankAccountId, to, amount: '20', frequency: 'weekly' };
  await api.call(ada, 'POST /standing-orders', order);
  await api.advanceClock(1);
  await api.advanceClock(60);
  await app.open(ada, 'bank');
  await app.tap(/^Olive Marsh.*The last payment wasn’t made/);
  await app.see(/closed/);
  await app.shot('standing-order-refused');
});
