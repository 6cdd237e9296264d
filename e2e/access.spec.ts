import { expect, test, type Api, type Customer, type Phone } from './harness';
import { ANY_PHOTO, newcomer, readRecoveryCode } from './harness/newcomer';

const NEW_PIN = '902817';

async function signInAfresh(app: Phone, customer: Pick<Customer, 'email' | 'password'>) {
  await app.visit();
  await app.signIn(customer);
  await app.see('Enter your PIN');
}

async function choosePin(app: Phone, pin = NEW_PIN) {
  await app.see('Choose a PIN');
  await app.enterPin(pin);
  await app.see('Enter it again');
  await app.enterPin(pin);
}

async function givePassword(app: Phone, password: string) {
  await app.field('Password').fill(password);
  await app.field('Password').press('Enter');
}

async function signOut(app: Phone, label = 'Sign out') {
  await app.button(label).press('Enter');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

/** Lets the next call to `path` reach the API, and drops its reply. */
const loseReply = (app: Phone, path: string) =>
  app.page.route(
    `**${path}`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

const newCode = async (api: Api, who: Customer): Promise<string> =>
  (await api.call(who, 'POST /me/recovery-code', { password: who.password })).recoveryCode;

test('a lost phone is signed out from another, and is then a stranger', async ({
  api,
  app,
  anotherPhone,
}) => {
  const ada = await api.customer({ balances: { GBP: '100' } });
  const watching = app.page.waitForRequest(/notifications\/latest\?after/);
  await app.open(ada);
  await watching;
  const lost = await anotherPhone();
  await signInAfresh(lost, ada);
  await expect(app.page.getByRole('status')).toContainText('New sign-in');
  await lost.unlock(ada);
  await lost.see('£100.00');

  await app.tab('Profile');
  await app.tap('Devices');
  await app.see('This device');
  await app.shot('devices');
  await app.expectAccessible();
  await app.tap(/Last used/);
  await app.enterPin(ada.pin);
  await app.see('was signed out');
  await expect(app.text(/Last used/)).toHaveCount(0);

  await signInAfresh(lost, ada);
  await lost.tap('Forgot your PIN?');
  await givePassword(lost, ada.password);
  await lost.see('your password isn’t enough');
});

test('a forgotten PIN is reset with the password on a known device', async ({ api, app }) => {
  const ada = await api.customer();
  await app.open(ada);
  await app.page.reload();
  for (let tries = 0; tries < 5; tries += 1) await app.enterPin('000001');
  await app.see('session is locked');

  await app.signIn(ada);
  await app.tap('Forgot your PIN?');
  await givePassword(app, 'not the password');
  await app.see('That password is wrong');
  await app.shot('forgot-pin');
  await givePassword(app, ada.password);
  await choosePin(app);
  await app.see('Total balance');
});

test('a forgotten PIN is reset with the recovery code on a new device', async ({ api, app }) => {
  const ada = await api.customer();
  const code = await newCode(api, ada);
  await signInAfresh(app, ada);
  await app.tap('Forgot your PIN?');
  await givePassword(app, ada.password);
  await app.see('Show that it’s you');
  await app.shot('new-device');
  await app.expectAccessible();
  await app.tap(/^Use your recovery code/);
  await app.field('Recovery code').fill('ABCD');
  await app.field('Recovery code').press('Enter');
  await app.see('That recovery code is wrong');
  await app.field('Recovery code').fill(code);
  await app.field('Recovery code').press('Enter');
  await choosePin(app);
  expect(await readRecoveryCode(app)).not.toBe(code);
  await app.tap('I’ve saved it');
  await app.see('Total balance');
  await expect(app.text('Keep a recovery code')).toHaveCount(0);
});

test('a forgotten PIN is reset with a selfie on a new device', async ({ api, app }) => {
  const [ada, reviewer] = [await api.customer(), await api.customer({ role: 'reviewer' })];
  await signInAfresh(app, ada);
  await app.tap('Forgot your PIN?');
  await givePassword(app, ada.password);
  await app.tap(/^Take a selfie/);
  await app.shot('selfie-reset');
  const [camera] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.button('Take photo').press('Enter'),
  ]);
  await camera.setFiles(ANY_PHOTO);
  await app.button('Continue').press('Enter');
  await choosePin(app);
  await app.see('We’re checking your selfie');
  await app.page.reload();
  await app.see('We’re checking your selfie');
  await app.shot('selfie-waiting');
  await app.expectAccessible();

  const { kyc } = await api.call(reviewer, `GET /admin/queues?q=${ada.user.handle}`);
  await api.call(reviewer, `POST /admin/${kyc.items[0].id}/approve`, { note: 'The same face' });
  await app.see('Your selfie was approved');
  await app.unlock({ pin: NEW_PIN });
  await app.see('Total balance');
});

test('Home reminds until a code is saved, and the password can be changed', async ({
  api,
  app,
}) => {
  const ada = await api.customer();
  await newCode(api, ada);
  await app.open(ada);
  await app.see('Keep a recovery code');
  await app.shot('reminder');
  await app.tap('Get a new code');
  await givePassword(app, ada.password);
  await app.enterPin(ada.pin);
  await app.tap('I’ve saved it');
  await app.see('Total balance');
  await expect.poll(async () => (await api.call(ada, 'GET /me')).recoveryCodeConfirmed).toBe(true);
  await expect(app.text('Keep a recovery code')).toHaveCount(0);

  await app.tab('Profile');
  await app.shot('profile');
  await app.tap('Change password');
  await app.field('Current password').fill(ada.password);
  await app.field('New password').fill('four other plain words');
  await app.shot('change-password');
  await app.tap('Save password');
  await app.enterPin(ada.pin);
  await app.see('Your password has changed');
  await api.call(null, 'POST /auth/signin', {
    email: ada.email,
    password: 'four other plain words',
  });
});

test('a change of PIN whose reply is lost is confirmed on the next try', async ({ api, app }) => {
  const ada = await api.customer();
  await app.open(ada, 'profile');
  await app.tap('Change PIN');
  await app.enterPin(ada.pin);
  await loseReply(app, '/me/pin');
  await choosePin(app);
  await expect(app.page.getByRole('alert')).toBeVisible();
  await app.enterPin(NEW_PIN);
  await app.see('Your PIN has changed');
});

test('a sign-up and a recovery whose replies are lost still give a code', async ({ app }) => {
  async function submitTwice(path: string, field: string) {
    await loseReply(app, path);
    await app.field(field).press('Enter');
    await expect(app.page.getByRole('alert')).toBeVisible();
    await app.field(field).press('Enter');
    const code = await readRecoveryCode(app);
    await app.tap('I’ve saved it');
    return code;
  }
  const { email, handle, password } = newcomer();
  await app.visit();
  await app.tap('Create account');
  await app.field('Email').fill(email);
  await app.field('Handle').fill(handle);
  await app.field('Password').fill(password);
  const code = await submitTwice('/auth/signup', 'Password');

  // The API gives this answer once a session is ten minutes old.
  const json = { status: 403, code: 'confirmation_required', detail: 'Enter your password.' };
  await app.page.route('**/me/pin', route => route.fulfill({ status: 403, json }), { times: 1 });
  await expect(app.button('Sign out')).toBeVisible();
  await app.shot('first-pin');
  await choosePin(app);
  await expect(app.button('Back')).toBeVisible();
  await signOut(app, 'Forgot your password?');

  await app.field('Email').fill(email);
  await app.field('Recovery code').fill(code);
  await app.field('New password').fill('four other plain words');
  await submitTwice('/auth/recover', 'New password');
  await choosePin(app);
  await app.see('Total balance');
});

test('signing out offline ends the token on reconnecting', async ({ api, app, context }) => {
  const ada = await api.customer();
  const isSignedIn = () => api.call(ada, 'GET /me').then(Boolean, () => false);
  await app.open(ada, 'profile');
  await app.see('Security');
  await context.setOffline(true);
  await signOut(app);
  await app.see('in one place');
  expect(await isSignedIn()).toBe(true);
  await context.setOffline(false);
  await expect.poll(isSignedIn).toBe(false);
});

test('signing out offline ends the token even if the tab closes first', async ({
  api,
  app,
  context,
}) => {
  const ada = await api.customer();
  await app.open(ada, 'profile');
  await app.see('Security');
  await context.setOffline(true);
  await signOut(app);
  await app.see('in one place');
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ada.token);
  const address = app.page.url();
  await app.page.evaluate(() => sessionStorage.clear());
  await app.page.goto('about:blank');
  await context.setOffline(false);
  await app.page.goto(address);
  await expect.poll(() => api.call(ada, 'GET /me').then(Boolean, () => false)).toBe(false);
});
