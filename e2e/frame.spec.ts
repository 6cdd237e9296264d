import { expect, test, type Phone } from './harness';
import { newcomer, signUp } from './harness/newcomer';

const setVisibility = (app: Phone, state: 'hidden' | 'visible') =>
  app.page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);

async function pressWithKeyboard(app: Phone, name: string) {
  const button = app.button(name);
  await expect(button).toBeEnabled();
  for (let tabs = 0; tabs < 40; tabs += 1) {
    if (await button.evaluate(element => element === document.activeElement)) break;
    await app.page.keyboard.press('Tab');
  }
  await expect(button).toBeFocused();
  await app.page.keyboard.press('Enter');
}

test('signing in and adding money need only a keyboard', async ({ api, app }) => {
  const ada = await api.customer();
  const typeInto = async (label: string, text: string) => {
    await expect(app.field(label)).toBeFocused();
    await app.page.keyboard.type(text);
  };
  await app.visit();
  await pressWithKeyboard(app, 'Sign in');
  await typeInto('Email', `${ada.email}\n`);
  await typeInto('Password', `${ada.password}\n`);
  await typeInto('PIN', ada.pin);
  await pressWithKeyboard(app, 'Add money');
  await pressWithKeyboard(app, 'Add play money');
  await typeInto('Amount', '1,250.50\n');
  await expect(app.page).toHaveURL(/\/receipts\//);
  expect(await api.balance(ada, 'GBP')).toBe('1250.50');
});

test('a hidden tab locks, and what was typed is there after the PIN', async ({ api, app }) => {
  const ada = await api.customer();
  await app.open(ada, 'add-money');
  await app.tap('Add play money');
  await app.field('Amount').fill('45');

  await setVisibility(app, 'hidden');
  await expect(app.text('£45')).toHaveCount(0);
  await setVisibility(app, 'visible');
  await app.unlock(ada);
  await expect(app.button('Add £45.00')).toBeVisible();
});

test('a call left unconfirmed blocks money, and is settled after a restart', async ({
  api,
  app,
}) => {
  const ada = await api.customer();
  await app.open(ada, 'add-money');
  await app.page.route('**/abandon', route => route.abort());
  await api.fault({ route: 'POST /sandbox/deposits', mode: 'fail_after', times: 1 });
  await app.tap('Add play money');
  await app.field('Amount').fill('30');
  await app.tap('Add £30.00');
  await app.see('Payment unconfirmed');
  await expect(app.button('Add £30.00')).toBeDisabled();
  await app.shot('unconfirmed');

  await app.open(ada);
  await app.see('Payment unconfirmed');
  await expect(app.button('Send')).toBeDisabled();
  await app.page.unroute('**/abandon');
  await expect(app.page).toHaveURL(/\/receipts\//);
  expect(await api.balance(ada, 'GBP')).toBe('30.00');
});

test('a link to what an unverified user cannot use asks them to verify', async ({ app }) => {
  const me = newcomer();
  await signUp(app, me);
  await app.visit('pay?to=ada&amount=5&currency=GBP');
  await app.unlock(me);
  await app.shot('gate');
  await app.tap('Verify identity');
  await expect(app.button('Start')).toBeVisible();
});

test('a link to nothing, or to what is not on offer, leads back to the wallets', async ({
  api,
  app,
}) => {
  const french = await api.customer({ country: 'FR' });
  for (const path of ['wallets/DOGE', 'card', 'catalogue']) {
    await app.open(french, path);
    await app.tap('Go to your wallets');
    await app.see('Total balance');
  }
  for (const path of ['no/such/page', 'marketplace', 'review']) {
    await app.open(french, path);
    await app.see('Total balance');
  }
});

test('a tab that was left is out of the keyboard’s way', async ({ api, app }) => {
  await app.open(await api.customer());
  await app.see('British pound');
  await app.tab('Profile');
  await app.see('Security');
  await expect(app.text('Total balance')).toHaveCount(0);
  await app.expectAccessible();
});
