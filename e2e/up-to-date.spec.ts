import { expect, test } from './harness';
import { LANDLORD, at, expectFact, expectInView, review, twoPeople } from './harness/paying';
import { SMALL_PHONE } from './harness/phone';

const invoice = (amount: string, reference: string) =>
  `Name: ${LANDLORD.name}\nSort code: 99-00-00\nAccount number: 10000001\nAmount: £${amount}\nReference: ${reference}`;

test('a second pasted message replaces the first', async ({ api, app }) => {
  const [ada, sam] = await twoPeople(api, '2000');
  await app.open(ada);
  await app.tap('Send');
  await app.tap('Choose who to pay');
  for (const [message, title, reference] of [
    [invoice('850', 'January'), /Send £850.00/, 'January'],
    [invoice('900', 'February'), /Send £900.00/, 'February'],
    [`${at(sam)} £20`, /Send £20.00\s+to Samira/, ''],
  ] as const) {
    await app.field('Recipient').fill(message);
    await app.tap('Continue');
    await app.see(title);
    await expect(app.field('Reference')).toHaveValue(reference);
    await app.tap('Back');
  }
});

test('a Florin account in another name stops the sender, who taps twice', async ({ api, app }) => {
  const [ada, sam] = await twoPeople(api);
  const account = await api.call(sam, 'POST /bank-accounts', { currency: 'GBP' });
  await app.open(ada);
  await app.tap('Send');
  await app.field('Amount').fill('10');
  await app.tap('Continue');
  await app.field('Recipient').fill(`${account.sortCode} ${account.accountNumber}`);
  await app.field('Name on the account').fill('Juniper Lettings');
  await app.button('Continue').dblclick({ delay: 100 });
  await app.see('The name doesn’t match');
  await app.shot('name-stop');
  await app.tap('Continue with this name');
  await expectFact(app, 'Fee', 'Free');
  await app.see('The name doesn’t match');
  await expect(app.text('Name verified by Florin')).toHaveCount(0);
});

test('an undone payment keeps its fee in Activity, and Florin refunds it', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '500' } });
  const { id } = await api.pay(ada, LANDLORD, '200');
  await api.call(ada, `POST /transfers/${id}/undo`);
  await app.open(ada, 'activity');
  await expect(app.button(/Juniper.*Undone/)).toContainText('£1.00 fee');
  await app.shot('activity-undone');
  await app.tap(/^Refund/);
  await expectFact(app, 'From', 'Florin');
  await app.see('Your payment to Juniper Lettings Ltd was undone.');
  await app.shot('refund');
});

test('a standing order to a Florin user shows as it is paid', async ({ api, app }) => {
  const [ada, sam] = await twoPeople(api);
  const { id: bankAccountId } = await api.call(ada, 'POST /bank-accounts', { currency: 'GBP' });
  await app.page.setViewportSize(SMALL_PHONE);
  await app.open(ada, 'wallets/GBP');
  await app.see('£100.00');
  const to = { handle: sam.user.handle };
  await api.call(ada, 'POST /standing-orders', {
    bankAccountId,
    to,
    amount: '30',
    frequency: 'weekly',
  });
  await api.advanceClock(1);
  await app.see('£70.00');
  await expect(app.button(/Samira O.*30\.00/)).toBeVisible();
});

test('a refusal clears when money arrives, under a banner that covers nothing', async ({
  api,
  app,
}) => {
  const [ada, sam] = await twoPeople(api);
  await app.page.setViewportSize(SMALL_PHONE);
  await app.open(sam, `pay?to=${ada.user.handle}&amount=40&currency=GBP`);
  await app.see(/insufficient funds/i);
  const reference = 'A long reference, which takes the banner to another line or two of text';
  await api.pay(ada, sam, '50', { reference });
  await expect(app.button('Confirm and send')).toBeEnabled();
  await expect(app.text(/insufficient funds/i)).toHaveCount(0);
  await expect(async () => {
    const banner = (await app.button(/You received/).boundingBox())!;
    const amount = (await app.text(/Send £40.00/).boundingBox())!;
    expect(banner.y).toBeGreaterThan(0);
    expect(banner.y + banner.height).toBeLessThanOrEqual(amount.y);
  }).toPass();
  await app.shot('banner');
});

test('a refusal goes when the form is changed', async ({ api, app }) => {
  await app.open(await api.customer({ balances: { GBP: '100' } }));
  await app.tap('Exchange');
  await app.field('Amount').fill('0.01');
  await api.fault({ route: 'POST /quotes', mode: 'fail_before', times: 1 });
  await app.tap('Get quote');
  await app.see('Florin is busy');
  await app.field('Amount').fill('10');
  await expect(app.text('Florin is busy')).toHaveCount(0);
});

test('a small phone shows the costs by Confirm and the PIN, and finds an error', async ({
  api,
  app,
}) => {
  await api.call(null, 'PUT /sandbox/prices/EUR', { gbp: '0.8' });
  await app.page.setViewportSize(SMALL_PHONE);
  await app.open(await api.customer({ balances: { GBP: '2000' } }));
  await review(app, { amount: '1200', to: 'NL91ABNA0417164300', name: 'Kim Low' });
  await app.choose('EUR');
  for (const figure of ['£6.00', '£1,206.00', '€1,500.00']) await expectInView(app.text(figure));
  await app.shot('small-review');
  await app.tap('Confirm and send');
  await expectInView(app.text('Fee £6.00 · Total £1,206.00'));
  await app.shot('small-pin');
  await app.tap('Close');

  await app.field('Reference').fill('x'.repeat(141));
  await expectInView(app.text(/can have 140 characters/));
});
