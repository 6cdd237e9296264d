import { expect, test } from './harness';
import { at, choose, confirm, expectReceipt, twoPeople } from './harness/paying';

test('a payment link is opened and paid, and the payee’s open app shows the money', async ({
  api,
  app,
  anotherPhone,
}) => {
  const [ada, sam] = await twoPeople(api);
  const samsApp = await anotherPhone();
  await samsApp.open(sam);
  await samsApp.tap('Receive');
  await samsApp.tap('Ask for an amount');
  await samsApp.field('Amount').fill('12,50');
  await samsApp.field('Reference').fill('Pizza & wine?');
  await samsApp.shot('receive-ask');
  await samsApp.tap('Update link');
  await samsApp.see(`Scan to pay £12.50 to ${at(sam)}`);
  await samsApp.shot('receive');
  await samsApp.expectAccessible();
  const link = await samsApp.text(/\/app\/pay\?/).innerText();
  await samsApp.tap('Back');

  await app.open(ada, link.split('/app/')[1]);
  await app.see(/Send £12.50\s+to Samira O\./);
  await expect(app.field('Reference')).toHaveValue('Pizza & wine?');
  await app.shot('send-review-link');
  await confirm(app, ada);
  await expectReceipt(app, 'Completed');

  await samsApp.see('You received £12.50');
  await expect(samsApp.page.getByTestId('wallet').first()).toContainText('£12.50');
});

test('Receive has bank details and deposit addresses too', async ({ api, app }) => {
  const ada = await api.customer();
  const { accountNumber } = await api.call(ada, 'POST /bank-accounts', { currency: 'GBP' });
  await app.open(ada, 'receive');
  await choose(app, 'Bank transfer');
  await app.see(accountNumber);
  await app.shot('receive-bank');
  await choose(app, 'Crypto');
  await app.see(/^tb1\w+/);
  await app.shot('receive-crypto');
  await app.expectAccessible();
});
