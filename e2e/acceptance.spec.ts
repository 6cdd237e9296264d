import { expect, test } from './harness';
import { newcomer, signUp } from './harness/newcomer';

test('1. A new user sees 16 empty wallets, and Send is disabled with "Verify identity"', async ({
  app,
}) => {
  await signUp(app, newcomer());
  await app.tap('Do this later');

  const wallets = app.page.getByTestId('wallet');
  const empty = (count: number) => Array(count).fill(/[^\d.,]0\.00/);
  await expect(wallets).toHaveText(empty(5));
  await app.shot('home-unverified');
  await app.tab('Crypto');
  await expect(wallets).toHaveText(empty(11));
  await expect(app.button('Send')).toBeDisabled();
  await expect(app.button('Verify identity')).toBeVisible();
});

test('10. Five wrong PINs lock the session, and the user must sign in again', async ({
  api,
  app,
}) => {
  const ada = await api.customer();
  await app.open(ada);
  await app.page.reload();

  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await app.enterPin('135799');
    await app.see(`Wrong PIN. ${left} left.`);
  }
  await app.enterPin('135799');
  await app.see('the session is locked');
  await expect(api.call(ada, 'GET /me')).rejects.toThrow('401');

  await app.signIn(ada);
  await app.unlock(ada);
  await app.see('Total balance');
});

test('11. Offline, Exchange is disabled and the balances say when they were last updated', async ({
  api,
  app,
  context,
}) => {
  await app.open(await api.customer({ balances: { GBP: '100' } }));
  await app.see('£100.00');
  await expect(app.button('Exchange')).toBeEnabled();

  await context.setOffline(true);
  await expect(app.button('Exchange')).toBeDisabled();
  await app.button('Exchange').click({ force: true });
  await app.see(/Last updated \d\d:\d\d/);
  await app.see('£100.00');
  await app.shot('home-offline');

  await context.setOffline(false);
  await expect(app.button('Exchange')).toBeEnabled();
});
