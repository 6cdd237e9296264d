import { expect, test } from './harness';
import { confirm, expectFact, expectReceipt, review } from './harness/paying';

/** The sandbox's bank accepts a payment to this account, and returns it an hour later. */
const RETURNS = { to: 'FR14 2004 1010 0505 0001 3M02 606', name: 'Camille Roux' };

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
  await app.choose('EUR');
  await expectFact(app, 'They get', '€250.00');

  await app.tap('Change amount');
  await app.choose('They get');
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
  await app.choose('EUR');
  await app.see(/Held for/);
  await app.shot('send-small-review');
  await expect(app.button('Confirm and send')).toBeInViewport({ ratio: 1 });
  await app.tap(`Save ${name}`);
  await expect(app.button(`Remove ${name} from saved`)).toBeVisible();

  await app.tap('Change amount');
  await app.see(/Held for/);
  await app.shot('send-small-amount');
  for (const key of ['1', '0']) await expect(app.button(key)).toBeInViewport({ ratio: 1 });
  await app.tap(`Send to ${name}. Change`);
  await app.field('Recipient').fill('');
  await app.see('Saved');
  await app.see('NL91 ABNA 0417 1643 00');
  await app.shot('send-small-payees');
});

test('a small phone shows a conversion and the whole keypad together', async ({ api, app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open(await api.customer({ balances: { GBP: '1500' } }));
  await review(app, { amount: '200', ...RETURNS });
  await app.choose('EUR');
  await app.tap('Change amount');
  for (const part of [app.field('Amount'), app.text(/Held for/), app.button('0')])
    await expect(part).toBeInViewport({ ratio: 1 });
  await app.shot('send-small-conversion');
});

test('the fees page shows what a payment is charged', async ({ api, app }) => {
  await app.open(await api.customer(), 'fees');
  await app.field('Work it out for').fill('205');
  await app.see('£1.03 on £205.00');
  await app.shot('fees');
  await app.expectAccessible();
});
