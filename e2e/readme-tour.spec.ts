import { expect, test } from './harness';
import { demoCustomer } from './harness/demo';
import { confirm, expectReceipt } from './harness/paying';

test.use({ demoData: true });

test('the README’s tour: pay, split, report and plan', async ({ api, app }) => {
  test.slow();
  const amara = await demoCustomer(api, 'amara');
  await app.open(amara);
  await app.see('British pound');
  await app.shot('tour-home');

  await app.tap('Send');
  await app.field('Amount').fill('40');
  await app.tap('Continue');
  await app.tap(/^Ben W\..*@ben/);
  await expect(app.button('Confirm and send')).toBeEnabled();
  await app.shot('tour-review');
  await confirm(app, amara);
  await expectReceipt(app, 'Completed');
  await app.shot('tour-receipt');

  await app.tap('Split');
  await app.field('Handle or name').fill('@chloe');
  await app.tap('Add @chloe');
  await app.see('Chloé M.');
  await app.field('Handle or name').fill('Dev');
  await app.tap('Add Dev by link');
  await app.tap('Send 2 requests');
  await app.see('0 of 2 paid');
  await app.shot('tour-split');

  await app.open(amara, 'activity');
  await app
    .button(/Ben W\..*40\.00/)
    .first()
    .click();
  await app.tap('Something wrong?');
  await app.choose('I think it was a scam');
  await app.field('Tell us more').fill('I am trying the tour.');
  await app.tap('Send');
  await app.see(/We’ll answer by/);
  await app.shot('tour-case');

  await app.open(amara, 'marketplace');
  await app.tap(/^Save £/);
  await app.field('Amount to save').fill('300,000');
  await app.choose('1 year');
  await app.choose('Higher rate');
  await app.tap('Show the figures');
  await app.tap('Split it over several accounts');
  await app.see('All of it is protected by the FSCS, interest included.');
  await app.shot('tour-plan');
});
