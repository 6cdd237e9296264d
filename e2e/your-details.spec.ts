import { expect, test } from './harness';
import { applicant, readAnyPhoto, submitIdentity, takePhotos } from './harness/newcomer';
import { createPhone } from './harness/phone';
import { startServer } from './harness/server';

test('closes an account once its wallet is empty', async ({ api, app }) => {
  const [ada, bob] = [await api.customer({ balances: { GBP: '25' } }), await api.customer()];
  await app.open(ada, 'details');
  const download = await app.download(/^Download my data/);
  const data = JSON.parse(download.text);
  expect(data).toMatchObject({
    account: { email: ada.email },
    transactions: [{ amount: '25.00' }],
  });

  await app.tap('Close account');
  await app.see('Empty these wallets');
  await app.see('£25.00');
  await expect(app.button('Close my account')).toBeHidden();
  await app.shot('close-not-yet');

  await api.pay(ada, bob, '25');
  await app.tap('Back');
  await app.tap('Close account');
  await app.field('Password').fill(ada.password);
  await app.shot('close');
  await app.tap('Close my account');
  await app.enterPin(ada.pin);
  await app.see('Your account is closed.');
  await expect(api.pay(bob, ada, '25')).rejects.toThrow('recipient_not_found');
  await app.signIn(ada);
  await app.see('That email and password do not match.');
});

test('changes a name once a reviewer has seen old beside new', async ({
  api,
  app,
  anotherPhone,
}) => {
  const ada = await api.customer({ legalName: 'Ada Okafor' });
  await app.open(ada, 'details');
  await app.shot('your-details');
  await app.tap(/^Change name, address or country/);
  await expect(app.field('Legal name')).toHaveValue('Ada Okafor');
  await app.field('Legal name').fill('Ada Lindqvist');
  await app.tap('Continue');
  await app.shot('change-country');
  await app.field('Search countries').fill('Scotland');
  await app.choose('United Kingdom');
  await app.field('Address').fill('4 Canal Walk\nGlasgow G1 1AA');
  await app.tap('Continue');
  await takePhotos(app);
  await app.tap('Submit');
  await app.enterPin(ada.pin);
  await app.see('We’re checking your change');
  await app.see('Ada Okafor');
  await app.shot('change-pending');

  const desk = await anotherPhone();
  const { change } = await api.call(ada, 'GET /me/details');
  await desk.open(await api.customer({ role: 'reviewer' }), `review/identity/${change.id}`);
  await desk.see('Ada Okafor');
  await desk.see('Ada Lindqvist');
  await desk.shot('review-change');
  await desk.expectAccessible();
  await desk.tap('Approve');
  await desk.tap('Approve change');

  await app.see('Your details have changed');
  await expect(app.text('Ada Okafor')).toHaveCount(0);
  expect((await api.call(ada, 'GET /me')).legalName).toBe('Ada Lindqvist');
});

test('changes the email to a pasted one', async ({ api, app }) => {
  const ada = await api.customer();
  const email = `new.${ada.email}`;
  await app.open(ada, 'details');
  await app.tap(/^Change email/);
  await app.field('New email').fill(`Ada <${email}>`);
  await app.field('Password').fill(ada.password);
  await app.shot('change-email');
  await app.tap('Save email');
  await app.enterPin(ada.pin);
  await app.see(`You now sign in with ${email}.`);
});

test('starts again from the earlier answers after a failed check', async ({ api, app }) => {
  await app.open(await applicant(api), 'identity');
  await app.tap('Start');
  await submitIdentity(app, { legalName: 'Kit Young', dob: '14/03/2020' });
  await app.tap('Try again');
  await expect(app.field('Legal name')).toHaveValue('Kit Young');
  await app.tap('Continue');
  await app.field('Date of birth').fill('14/03/2002');
  await app.tap('Continue');
  await app.tap('Keep United Kingdom');
  await expect(app.field('Address')).toHaveValue(/1 Mill Lane\s+Leeds/);
});

test("stops a stranger's PIN reset from Home", async ({ api, app, anotherPhone }) => {
  const ada = await api.customer();
  const { email, password } = ada;
  const stranger = { ...(await api.call(null, 'POST /auth/signin', { email, password })), pin: '' };
  const form = new FormData();
  form.append('password', password);
  form.append('pin', '917364');
  form.append('selfie', await readAnyPhoto(), 'selfie.png');
  await api.call(stranger, 'POST /me/pin-reset', form);

  const [desk, reviewer] = [await anotherPhone(), await api.customer({ role: 'reviewer' })];
  const { items } = await api.call(reviewer, `GET /admin/queues/kyc?q=${ada.user.handle}`);
  await desk.open(reviewer, `review/identity/${items[0].id}`);
  await desk.see('There is no selfie on file to compare with.');
  await desk.shot('review-pin-reset');

  await app.open(ada);
  await app.see('Is this you, resetting your PIN?');
  await app.shot('home-pin-reset');
  await app.tap('Stop the reset');
  await expect(app.button('Stop the reset')).toBeHidden();
  await expect(api.call(stranger, 'GET /me')).rejects.toThrow('unauthenticated');
});

test("links sign-up to the operator's terms and privacy notice", async ({ browser }) => {
  const settings = {
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_URL: 'https://example.com/privacy',
  };
  const server = await startServer({ settings });
  try {
    const context = await browser.newContext();
    await context.route('https://example.com/*', route => route.fulfill({ body: 'A page' }));
    const app = createPhone(await context.newPage(), server.url);
    await app.visit();
    await app.tap('Create account');
    for (const [name, url] of [
      ['Terms', settings.TERMS_URL],
      ['Privacy notice', settings.PRIVACY_URL],
    ]) {
      const [opened] = await Promise.all([context.waitForEvent('page'), app.tap(name!)]);
      await expect(opened).toHaveURL(url!);
      await opened.close();
    }
    await app.shot('sign-up-terms');
    await context.close();
  } finally {
    await server.stop();
  }
});
