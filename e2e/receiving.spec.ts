import { expect, test } from './harness';
import { at, confirm, expectReceipt, twoPeople } from './harness/paying';

test('a payment link is opened and paid, and the payee’s open app shows the money', async ({
  api,
  app,
  anotherPhone,
}) => {
  const [ada, sam] = await twoPeople(api);
  const samsApp = await anotherPhone();
  await samsApp.open(sam);
  await samsApp.tap('Receive');
  await samsApp.see(`Scan to pay ${at(sam)}`);
  await samsApp.shot('receive');
  await samsApp.expectAccessible();
  await samsApp.tap('Back');

  await app.visit(
    `pay?to=${sam.user.handle}&amount=12.50&currency=GBP&reference=Pizza%20%26%20wine%3F`,
  );
  await app.see(`A link to pay £12.50 to ${at(sam)}`);
  await app.shot('welcome-link');
  await app.signIn(ada);
  await app.unlock(ada);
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
  await app.choose('Bank transfer');
  await app.see(accountNumber);
  await app.shot('receive-bank');
  await app.choose('Crypto');
  await app.see(/^tb1\w+/);
  await app.shot('receive-crypto');
  await app.expectAccessible();
});

test('the link from Receive shows bank details to someone with no account', async ({
  api,
  app,
  anotherPhone,
  context,
}) => {
  const [ada, sam] = await twoPeople(api);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open(sam, 'receive');
  await app.tap('Share link');
  const link = await app.page.evaluate(() => navigator.clipboard.readText());

  const friend = await anotherPhone();
  await friend.page.goto(link);
  await friend.see('Pay from your bank');
  await friend.see((await api.call(sam, 'GET /pay-in-details')).reference);
  await friend.shot('handle-page');
  await friend.expectAccessible();
  await friend.page.getByRole('link', { name: 'Pay with Florin' }).click();
  await friend.signIn(ada);
  await friend.unlock(ada);
  await expect(friend.field('Amount')).toBeVisible();
});
