import { expect, test } from './harness';
import { newcomer, signUp, submitIdentity } from './harness/newcomer';

test('sign-up names each mistake beside its field', async ({ api, app }) => {
  const taken = await api.customer();
  await app.visit();
  await app.see('in one place');
  await app.shot('welcome');
  await app.expectAccessible();
  await app.tap('Create account');
  await app.field('Email').fill('ada');
  await app.field('Handle').fill('a!');
  await app.field('Password').fill('short');
  await app.tap('Create account');
  for (const message of ['Enter an email address', 'Use 3 to 20', 'Use at least 8'])
    await app.see(message);
  await app.shot('sign-up-errors');
  await app.expectAccessible();

  await app.field('Email').fill(newcomer().email);
  await app.field('Handle').fill(taken.user.handle.toUpperCase());
  await app.field('Password').fill('three plain words');
  await app.tap('Create account');
  await expect(app.field('Handle')).toHaveAttribute('aria-invalid', 'true');
  await expect(app.page.getByRole('alert')).toHaveCount(1);
});

test('a forgotten password is reset with the recovery code', async ({ app, anotherPhone }) => {
  const me = newcomer();
  const code = await signUp(app, me);

  const other = await anotherPhone();
  await other.visit();
  await other.tap('Sign in');
  await other.tap('Forgot your password?');
  await other.field('Email').fill(me.email);
  await other.field('Recovery code').fill(code);
  await other.field('New password').fill('four other plain words');
  await other.tap('Reset password');
  await other.tap('I’ve saved it');
  await other.unlock(me);
  await other.see('Total balance');

  await app.page.reload();
  await expect(app.button('Sign in')).toBeVisible();
});

test('a failed identity check gives its reason and can be tried again', async ({ app }) => {
  await signUp(app, newcomer());
  await app.shot('identity-intro');
  await app.expectAccessible();
  await app.tap('Start');
  await submitIdentity(app, { legalName: 'Young Person', dob: '01/01/2020' });
  await app.see('We couldn’t verify you');
  await expect(app.page.getByRole('alert')).toContainText('18');
  await app.shot('identity-failed');

  await app.tap('Try again');
  await submitIdentity(app, { legalName: 'Older Person' });
  await app.see('We’re checking your details');
  await app.shot('identity-pending');
});

test('a link waits through sign-in, and signing out leaves nothing behind', async ({
  api,
  app,
}) => {
  const ada = await api.customer({ balances: { EUR: '75.25' } });
  await app.visit('wallets/EUR');
  await app.signIn(ada);
  await app.see('Enter your PIN');
  await app.expectAccessible();
  await app.unlock(ada);
  await expect(app.page.getByRole('heading', { name: 'Euro' })).toBeVisible();
  await app.see('€75.25');

  await app.tap('Back');
  await app.tab('Profile');
  await app.tap('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.see('in one place');
  await expect
    .poll(() => app.page.evaluate(() => Object.keys({ ...sessionStorage, ...localStorage })))
    .toEqual(['florin.device']);
});

test('settings change the home currency and the PIN', async ({ api, app }) => {
  const ada = await api.customer({ balances: { EUR: '50' } });
  await app.open(ada, 'profile');
  await app.expectAccessible();
  await app.tap(/^Home currency/);
  await app.choose(/Euro/);
  await expect(app.button(/^Home currency/)).toContainText('EUR');

  await app.tap('Change PIN');
  await app.enterPin(ada.pin);
  await app.see('Choose a PIN');
  await app.enterPin('902817');
  await app.enterPin('902818');
  await app.see('Those didn’t match');
  await app.enterPin('902817');
  await app.enterPin('902817');
  await app.see('Your PIN has changed');

  await app.open({ ...ada, pin: '902817' });
  await expect(app.text('Total balance').locator('..')).toContainText('€50.00');
});

test('play money is typed on the keypad and ends on a receipt', async ({ api, app }) => {
  const ada = await api.customer();
  await app.open(ada);
  await app.see('Your wallets are empty');
  await app.shot('home-empty');
  await app.expectAccessible();
  await app.tap('Add money');
  await app.shot('add-money');
  await app.tap('Add play money');
  for (const key of ['1', '2', 'Decimal point', '5', '0', '9']) await app.tap(key);
  await app.expectAccessible();
  await app.button('Add £12.50').dblclick();
  await expect(app.page).toHaveURL(/\/receipts\//);
  expect(await api.balance(ada, 'GBP')).toBe('12.50');
});

test('money that arrives shows at once, and silencing banners keeps the inbox', async ({
  api,
  app,
}) => {
  const [ada, ben] = await Promise.all([
    api.customer(),
    api.customer({ balances: { GBP: '100' } }),
  ]);
  const payAda = (amount: string) =>
    api.call(ben, 'POST /transfers', { to: { handle: ada.user.handle }, amount, currency: 'GBP' });
  const banner = app.page.getByRole('status');

  const watching = app.page.waitForRequest(/notifications\/latest\?after/);
  await app.open(ada);
  await watching;
  await payAda('12');
  await expect(banner).toContainText('£12.00');
  await expect(app.text('Total balance').locator('..')).toContainText('£12.00');
  await app.shot('banner');

  await app.tab('Profile');
  await Promise.all([
    app.page.waitForResponse(reply => reply.request().method() === 'PATCH'),
    app.page.getByRole('switch', { name: 'Notifications' }).click(),
  ]);
  await app.tab('Wallets');
  await payAda('5');
  await expect(app.text('Total balance').locator('..')).toContainText('£17.00');
  await expect(banner).not.toContainText('£5.00');

  await app.tap('Inbox, new messages');
  await app.see('£5.00');
  await app.shot('inbox');
  await app.expectAccessible();
  await app.tap('Back');
  await expect(app.button('Inbox')).toBeVisible();
});
