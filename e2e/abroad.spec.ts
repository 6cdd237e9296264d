import { expect, test } from './harness';
import { at, confirm, expectFact, expectReceipt, review, twoPeople } from './harness/paying';

test.beforeEach(async ({ api }) => {
  for (const asset of ['EUR', 'USD'])
    await api.call(null, `PUT /sandbox/prices/${asset}`, { gbp: '0.8' });
});

test('pounds go to a US account, which is then one tap away', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '500' } });
  await app.open(ada);
  await app.tap('Send');
  await app.field('Amount').fill('200');
  await app.tap('Continue');
  await app.field('Recipient').fill('Name: Maya Torres\nRouting: 990000013\nAccount: 10000001');
  await app.see('US bank account');
  await app.tap('Continue');
  await app.see('Enter the town or city');
  await app.shot('abroad-recipient');
  await app.expectAccessible();
  await app.field('Their town or city').fill('Austin');
  await app.tap('Continue');

  await app.see('Name matches the account');
  await expectFact(app, 'They get', 'US$250.00');
  await expectFact(app, 'Total', '£201.00');
  await app.shot('abroad-review');
  await confirm(app, ada);
  await expect(app.button('Undo payment')).toBeVisible();
  await api.advanceClock(20);
  await expectReceipt(app, 'Completed');
  await app.see('Routing 990000013, account 10000001');
  expect(await api.balance(ada, 'GBP')).toBe('299.00');

  await app.tap('Done');
  await app.tap('Send');
  await app.field('Amount').fill('8');
  await expect(app.button(/^Pay Maya Torres/)).toBeVisible();
  await app.shot('abroad-recent');
  await app.expectAccessible();
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.shot('abroad-recent-small');
  await app.tap(/^Pay Maya Torres/);
  await expectFact(app, 'They get', 'US$10.00');
});

test('a euro invoice is paid from pounds, and again at another rate', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '500' } });
  await app.open(ada);
  await app.tap('Send');
  await app.tap('Choose who to pay');
  await app.field('Recipient').fill('Payee: Kim Low\nIBAN NL91ABNA0417164300\nTotal due: 200 EUR');
  await app.tap('Continue');
  await app.see('Enter the town or city');
  await app.field('Their town or city').fill('Utrecht');
  await app.tap('Continue');
  await app.see('for about £160.80 with the fee. They still get €200.00.');
  await app.shot('abroad-other-wallet');
  await app.tap('Pay from GBP');
  await expectFact(app, 'Total', '£160.80');
  await app.shot('abroad-warnings');
  await confirm(app, ada);
  await expect(app.button('Undo payment')).toBeVisible();
  await api.advanceClock(20);
  await expectReceipt(app, 'Completed');

  await api.call(null, 'PUT /sandbox/prices/EUR', { gbp: '0.9' });
  await app.tap('Pay again');
  await app.see(/Send £180.00\s+to Kim Low/);
  await expectFact(app, 'They get', '€200.00');
});

test('a friend on Florin gets euros for pounds', async ({ api, app }) => {
  const [ada, sam] = await twoPeople(api);
  await app.open(ada);
  await review(app, { amount: '40', to: at(sam) });
  await app.tap('They receive: British pound');
  await app.choose('Euro');
  await expectFact(app, 'They get', '€50.00');
  await expectFact(app, 'Fee', '£0.40');
  await app.shot('abroad-friend');
  await app.expectAccessible();
  await confirm(app, ada);
  await expectReceipt(app, 'Completed');
  expect(await api.balance(sam, 'EUR')).toBe('50.00');
});
