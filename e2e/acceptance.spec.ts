import { expect, test } from './harness';
import { newcomer, signUp, submitIdentity } from './harness/newcomer';
import { confirm, review } from './harness/paying';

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

test('2. The reviewer approves a pending check, and Send is enabled', async ({
  api,
  app,
  anotherPhone,
}) => {
  const applicant = newcomer();
  await signUp(app, applicant);
  await app.tap('Start');
  await submitIdentity(app, { legalName: 'Imogen Farrow' });
  await app.tap('Done');
  await app.see('We’re checking your identity');
  await expect(app.button('Send')).toBeDisabled();

  const reviewer = await anotherPhone();
  await reviewer.open(await api.customer({ role: 'reviewer' }));
  await reviewer.tab('Review');
  await reviewer.choose(/^Identity/);
  await reviewer.tap(/Imogen Farrow/);
  await reviewer.tap('Approve');
  await reviewer.tap('Approve identity');

  await expect(app.button('Send')).toBeEnabled();
  const { user } = await api.call(null, 'POST /auth/signin', {
    email: applicant.email,
    password: applicant.password,
  });
  expect(user.kycStatus).toBe('passed');
});

test('3. Sending 40 of 100 GBP leaves 60 and 40, with no fee, in both logs', async ({
  api,
  app,
  anotherPhone,
}) => {
  const ada = await api.customer({ legalName: 'Ada Moss', balances: { GBP: '100' } });
  const ben = await api.customer({ legalName: 'Ben Oduya' });
  await app.open(ada);
  await review(app, { amount: '40', to: `@${ben.user.handle}` });
  await app.see(/^Free$/);
  await confirm(app, ada);
  await app.see('Completed');
  await app.tap('Done');

  expect([await api.balance(ada, 'GBP'), await api.balance(ben, 'GBP')]).toEqual([
    '60.00',
    '40.00',
  ]);
  await app.tab('Activity');
  await expect(app.button(/^Ben.*−£40\.00/)).toBeVisible();
  const bens = await anotherPhone();
  await bens.open(ben, 'activity');
  await expect(bens.button(/^Ada.*\+£40\.00/)).toBeVisible();
});

test('4. Sending all of 10 GBP to an IBAN is blocked: "insufficient funds including fee"', async ({
  api,
  app,
}) => {
  const ada = await api.customer({ balances: { GBP: '10' } });
  await app.open(ada);
  await review(app, { amount: '10', to: 'DE89 3704 0044 0532 0130 00', name: 'Lena Vogel' });

  await app.see(/insufficient funds including fee/i);
  await expect(app.button('Confirm and send')).toBeDisabled();
  expect(await api.balance(ada, 'GBP')).toBe('10.00');
});

test('5. Confirming a quote after 31 seconds asks for a refresh, and no balance changes', async ({
  api,
  app,
}) => {
  const ada = await api.customer({ balances: { GBP: '100' } });
  await app.open(ada);
  await app.tap('Exchange');
  await app.field('Amount').fill('10');
  await app.tap('Get quote');
  await app.see(/This rate holds for/);

  await api.advanceClock(31);
  await app.tap('Confirm');
  await app.see(/quote has expired/);
  await expect(app.button('Refresh quote')).toBeVisible();
  expect([await api.balance(ada, 'GBP'), await api.balance(ada, 'EUR')]).toEqual([
    '100.00',
    '0.00',
  ]);
});

test('6. A loan at 60% loan-to-value is refused, stating the 50% maximum', async ({ api, app }) => {
  await api.call(null, 'PUT /sandbox/prices/ETH', { gbp: '2000' });
  await app.open(await api.customer({ balances: { ETH: '1' } }));
  await app.tap(/^Borrow/);
  await app.field('Collateral to lock').fill('1');
  await app.field('Amount to borrow').fill('1200');

  await app.see('The maximum loan-to-value is 50%');
  await expect(app.button('Borrow £1,200.00')).toBeDisabled();
});

test('7. Opening a EUR account shows an IBAN that passes mod-97', async ({ api, app }) => {
  await app.open(await api.customer());
  await app.tap(/^Bank account/);
  await app.choose('EUR');
  await app.tap('Open EUR account');

  const iban = (await app.text(/^[A-Z]{2}\d\d [A-Z\d ]+$/).innerText()).replaceAll(' ', '');
  const digits = [...iban.slice(4), ...iban.slice(0, 4)].map(character => parseInt(character, 36));
  expect(BigInt(digits.join('')) % 97n).toBe(1n);
});

test('8. The current month’s statement is saved as a PDF', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '100' } });
  await api.call(ada, 'POST /bank-accounts', { currency: 'GBP' });
  await app.open(ada);
  await app.tap(/^Bank account/);
  await app.tap(/^Download statement/);
  const saved = await app.download('Save PDF', 'latin1');

  expect(saved.name).toMatch(/^florin-statement-GBP-\d{4}-\d\d\.pdf$/);
  expect(saved.text).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('9. A user in France sees no Card or Marketplace', async ({ api, app }) => {
  const card = app.button(/^Card/);
  const marketplace = app.page.getByRole('tab', { name: 'Marketplace' });
  await app.open(await api.customer({ country: 'GB' }));
  await expect(card).toBeVisible();
  await expect(marketplace).toBeVisible();

  await app.open(await api.customer({ country: 'FR' }));
  await expect(app.button(/^Borrow/)).toBeVisible();
  await expect(card).toHaveCount(0);
  await expect(marketplace).toHaveCount(0);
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
