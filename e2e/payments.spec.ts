import { expect, test, type Api, type Customer, type Phone } from './harness';
import { confirm, review } from './harness/paying';

/** The sandbox's bank takes this one, and sends it back an hour later. */
const RETURNS = { to: 'FR14 2004 1010 0505 0001 3M02 606', name: 'Camille Roux' };

const at = ({ user }: Customer) => `@${user.handle}`;

const twoPeople = (api: Api, balance = '100') =>
  Promise.all([
    api.customer({ legalName: 'Ada Byron', balances: { GBP: balance } }),
    api.customer({ legalName: 'Samira Okafor' }),
  ]);

const choose = (app: Phone, name: string) =>
  app.page.getByRole('radio', { name, exact: true }).click();

const expectFact = (app: Phone, label: string, value: string) =>
  expect(
    app
      .text(new RegExp(`^${label}$`))
      .locator('..')
      .last(),
  ).toContainText(value);

async function expectReceipt(app: Phone, status: string) {
  await expect(app.button('Done')).toBeVisible();
  await app.see(new RegExp(`^${status}$`));
}

async function flaggedPayment(api: Api, app: Phone) {
  const [ada, sam] = await twoPeople(api, '15000');
  const reviewer = await api.customer({ role: 'reviewer' });
  await app.open(ada);
  await review(app, { amount: '12000', to: at(sam) });
  await app.see('Large payments may be checked');
  await confirm(app, ada);
  await expectReceipt(app, 'In review');
  const { items } = await api.call(ada, 'GET /transactions?type=p2p_out');
  const decide = (action: string, body: object) =>
    api.call(reviewer, `POST /admin/${items[0].transferId}/${action}`, body);
  return { ada, sam, decide };
}

test('rent to a sort code is undone, then sent again', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '1000' } });
  await app.open(ada);
  await app.tap('Send');
  for (const digit of '850') await app.tap(digit);
  await app.shot('send-amount');
  await app.expectAccessible();
  await app.tap('Continue');
  await app.shot('send-recipient-empty');
  await app
    .field('Recipient')
    .fill('Name: Juniper Lettings Ltd\nSort code: 99-00-00\nAccount number: 10000001');
  await app.see('UK bank account');
  await app.shot('send-recipient');
  await app.expectAccessible();
  await app.tap('Continue');

  await app.see('Name matches the account');
  await app.see('first payment to them');
  await app.field('Reference').fill('Rent for flat 2, January');
  await app.see('can have 18 characters, and has 24');
  await app.tap('Confirm and send');
  await expect(app.field('Reference')).toBeFocused();
  await app.field('Reference').fill('Flat 2 rent');
  await expectFact(app, 'Fee', '£4.25');
  await expectFact(app, 'Total', '£854.25');
  await app.shot('send-review');
  await app.expectAccessible();
  await confirm(app, ada);

  await app.see(/Leaves in \d+ seconds/);
  await app.shot('send-undo');
  await app.tap('Undo payment');
  await expectReceipt(app, 'Undone');
  expect(await api.balance(ada, 'GBP')).toBe('1000.00');

  await app.tap('Pay again');
  await expect(app.field('Reference')).toHaveValue('Flat 2 rent');
  await confirm(app, ada);
  await expect(app.button('Undo payment')).toBeVisible();
  await api.advanceClock(20);
  await expectReceipt(app, 'Completed');
  await expect(app.button('Undo payment')).toBeHidden();
  await expectFact(app, 'Total', '£854.25');
  expect(await api.balance(ada, 'GBP')).toBe('145.75');
});

test('pounds go to a euro IBAN, and are later returned', async ({ api, app }) => {
  await api.call(null, 'PUT /sandbox/prices/EUR', { gbp: '0.8' });
  const ada = await api.customer({ balances: { GBP: '500' } });
  await app.open(ada);
  await review(app, { amount: '200', ...RETURNS });
  await choose(app, 'EUR');
  await expectFact(app, 'They get', '€250.00');

  await app.tap('Change amount');
  await choose(app, 'They get');
  await app.field('Amount').fill('300');
  await expectFact(app, 'Total', '£241.20');
  await app.shot('send-amount-abroad');
  await app.tap('Continue');
  await app.see(/Send £240.00\s+to Camille Roux/);
  await app.see('1 GBP = 1.25 EUR');
  await app.see(/Held for \d+ seconds/);
  await app.shot('send-review-abroad');
  await confirm(app, ada);
  await expect(app.button('Undo payment')).toBeVisible();

  await api.advanceClock(20);
  await expectReceipt(app, 'Completed');
  await api.advanceClock(3700);
  await expectReceipt(app, 'Returned');
  expect(await api.balance(ada, 'GBP')).toBe('260.00');
  expect(await api.balance(ada, 'EUR')).toBe('300.00');
});

test('12,000 pounds is flagged, questioned and approved', async ({ api, app }) => {
  const { sam, decide } = await flaggedPayment(api, app);
  await app.see(/Expect news by \d+ \w+ \d{4}/);
  await expect(app.page.locator('body')).not.toContainText('10,000');
  expect(await api.balance(sam, 'GBP')).toBe('0.00');

  await app.tap('Done');
  await decide('ask', { text: 'What is this payment for?' });
  await app.tap(/A question about your payment/);
  await app.see('What is this payment for?');
  await app.shot('send-question');
  await app.expectAccessible();
  await app.field('Your answer').fill('The deposit on a flat.');
  await app.tap('Send answer');
  await app.see('Thanks, we have your answer');

  await decide('approve', { note: 'Explained' });
  await expectReceipt(app, 'Completed');
  expect(await api.balance(sam, 'GBP')).toBe('12000.00');
});

test('another is rejected at its sender’s request, and refunded', async ({ api, app }) => {
  const { ada, sam, decide } = await flaggedPayment(api, app);
  expect(await api.balance(ada, 'GBP')).toBe('3000.00');
  await app.tap('Ask to cancel');
  await app.tap('Yes, ask to cancel');
  await app.see('You asked to cancel');

  await decide('reject', { note: 'For reviewers only' });
  await expectReceipt(app, 'Rejected');
  await expect(app.page.locator('body')).not.toContainText('For reviewers only');
  expect(await api.balance(ada, 'GBP')).toBe('15000.00');
  expect(await api.balance(sam, 'GBP')).toBe('0.00');
});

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

test.describe('one payment is made, and its receipt shows,', () => {
  let ada: Customer;
  let sam: Customer;

  test.beforeEach(async ({ api, app }) => {
    [ada, sam] = await twoPeople(api);
    await app.open(ada);
  });

  test.afterEach(async ({ api, app }) => {
    await expectReceipt(app, 'Completed');
    expect(await api.balance(ada, 'GBP')).toBe('60.00');
    expect(await api.balance(sam, 'GBP')).toBe('40.00');
  });

  test('when the reply is lost after the commit', async ({ api, app }) => {
    await review(app, { amount: '40', to: at(sam) });
    await api.fault({ route: 'POST /transfers', mode: 'fail_after', times: 1 });
    await confirm(app, ada);
  });

  test('when the reply is lost, and the app is closed and opened', async ({ api, app }) => {
    await review(app, { amount: '40', to: at(sam) });
    await api.fault({ route: 'POST /transfers', mode: 'fail_after', times: 1 });
    await app.page.route('**/abandon', route => route.abort());
    await confirm(app, ada);
    await app.see('Payment unconfirmed');
    await expect(app.button('Confirm and send')).toBeDisabled();

    await app.page.reload();
    await app.page.unroute('**/abandon');
    await app.unlock(ada);
  });

  test('when the first try fails before the work', async ({ api, app }) => {
    await review(app, { amount: '40', to: at(sam) });
    await api.fault({ route: 'POST /transfers', mode: 'fail_before', times: 1 });
    await confirm(app, ada);
    await app.see('no money has moved');
    await app.tap('Try again');
    await app.enterPin(ada.pin);
  });

  test('when Confirm is tapped twice', async ({ app }) => {
    await review(app, { amount: '40', to: at(sam) });
    await expect(app.button('Confirm and send')).toBeEnabled();
    await app.button('Confirm and send').dblclick({ delay: 25 });
    await app.enterPin(ada.pin);
  });

  test('by keyboard alone', async ({ app }) => {
    const { keyboard } = app.page;
    async function press(name: string) {
      await expect(app.button(name)).toBeEnabled();
      await expect(async () => {
        await keyboard.press('Tab');
        await expect(app.button(name)).toBeFocused({ timeout: 50 });
      }).toPass({ intervals: [0], timeout: 30_000 });
      await keyboard.press('Enter');
    }
    async function enter(label: string, text: string) {
      await expect(app.field(label)).toBeFocused();
      await keyboard.type(text);
    }

    await press('Send');
    await enter('Amount', '40\n');
    await enter('Recipient', `${at(sam)}\n`);
    await press('Confirm and send');
    await enter('PIN', ada.pin);
  });
});

test('a small phone fits a long name and a large amount, and keeps the payee', async ({
  api,
  app,
}) => {
  const name = 'Wolfeschlegelsteinhausen-Bergerdorff Property Management International Ltd';
  const ada = await api.customer({ balances: { GBP: '99999999' } });
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open(ada);
  await review(app, { amount: '12345678.90', to: 'NL91ABNA0417164300', name });
  await app.see('We couldn’t check the name');
  await choose(app, 'EUR');
  await app.see(/Held for/);
  await app.shot('send-small-review');
  await expect(app.button('Confirm and send')).toBeInViewport({ ratio: 1 });
  await app.tap(`Save ${name}`);
  await expect(app.button(`Remove ${name} from saved`)).toBeVisible();

  await app.tap('Change amount');
  await app.see(/Held for/);
  await app.shot('send-small-amount');
  await expect(app.button('1')).toBeInViewport();
  await app.tap(`Send to ${name}. Change`);
  await app.field('Recipient').fill('');
  await app.see('Saved');
  await app.see('NL91 ABNA 0417 1643 00');
  await app.shot('send-small-payees');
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

test('the fees page shows what a payment is charged', async ({ api, app }) => {
  await app.open(await api.customer(), 'fees');
  await app.field('Work it out for').fill('205');
  await app.see('£1.03 on £205.00');
  await app.shot('fees');
  await app.expectAccessible();
});
