import { expect, test } from './harness';
import type { Api, Customer } from './harness/api';
import { LANDLORD, at, expectFact, review, twoPeople } from './harness/paying';
import type { Phone } from './harness/phone';

const [HOUR, DAY] = [3600, 86_400];
const DATE = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** Moves the clock to the next 09:00 UTC, when London has the same date, and gives that time. */
async function advanceToMorning(api: Api, who: Customer) {
  const now = Math.floor(Date.parse((await api.call(who, 'GET /wallets')).asOf) / 1000);
  const wait = DAY - ((now - 9 * HOUR) % DAY);
  await api.advanceClock(wait);
  return now + wait;
}

async function pickDay(app: Phone, seconds: number) {
  const day = DATE.format(seconds * 1000);
  await app.button('Next month').waitFor();
  if (!(await app.radio(day).isVisible())) await app.tap('Next month');
  await app.choose(day);
  return day;
}

test('rent is dated, short, warned of, and paid the day that wages arrive', async ({
  api,
  app,
}) => {
  const ada = await api.customer({ balances: { GBP: '852' } });
  const now = await advanceToMorning(api, ada);
  await app.open(ada);
  await review(app, { amount: '850', to: '99-00-00 10000001', name: LANDLORD.name });
  await app.see(/£2.25 is missing/);
  await app.tap('When: Now');
  await app.choose('On a date');
  const day = await pickDay(app, now + 2 * DAY);
  await app.shot('when-sheet');
  await app.expectAccessible();
  await app.tap('Done');
  await app.field('Reference').fill('Flat 2');
  await expectFact(app, 'Total', '£854.25');
  await app.shot('when-review');
  await app.tap('Schedule payment');
  await app.enterPin(ada.pin);
  await expect(app.button(new RegExp(`^Juniper Lettings.*${day}.*£850.00`))).toBeVisible();

  await api.advanceClock(DAY);
  await app.see('Add money for tomorrow’s payment to Juniper Lettings Ltd');
  await app.tab('Wallets');
  await app.see('Add £2.25 to pay Juniper Lettings Ltd');
  await app.shot('home-strip');
  await app.expectAccessible();
  await app.tap(/^Add £2.25/);

  await api.advanceClock(DAY);
  await app.see('Due today · £2.25 short');
  await app.shot('upcoming');
  expect(await api.balance(ada, 'GBP')).toBe('852.00');

  await api.call(ada, 'POST /sandbox/deposits', { asset: 'GBP', amount: '2000' });
  await api.advanceClock(60);
  await expect(app.text(/^Upcoming$/)).toHaveCount(0);
  await expect(app.button(/Juniper Lettings.*850\.00/)).toBeVisible();
  await api.advanceClock(DAY);
  expect(await api.balance(ada, 'GBP')).toBe('1997.75');
  await app.tab('Wallets');
  await expect(app.page.getByRole('region', { name: 'Needs you' })).toHaveCount(0);
});

test('more than the balance can be paid later, then changed and skipped', async ({ api, app }) => {
  const [ada, sam] = await twoPeople(api);
  const now = await advanceToMorning(api, ada);
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open(ada);
  await app.tap('Send');
  await app.field('Amount').fill('300');
  await app.shot('amount-short');
  await app.page.getByRole('checkbox', { name: 'Pay later' }).click();
  await app.tap('Continue');
  await app.field('Recipient').fill(at(sam));
  await app.tap('Continue');
  await app.tap(/^When: /);
  await app.choose('Weekly');
  await pickDay(app, now + 3 * DAY);
  await app.shot('when-sheet-narrow');
  await app.tap('Done');
  await app.tap('Set up standing order');
  await app.enterPin(ada.pin);

  await app.tap(/Weekly · next/);
  await app.shot('order-sheet-narrow');
  await app.expectAccessible();
  await app.tap('Change amount');
  await app.field('Amount').fill('40');
  await app.tap('Save amount');
  await app.enterPin(ada.pin);
  await expectFact(app, 'Amount', '£40.00');
  await app.tap('Skip next');
  await app.tap('Skip it');
  await app.see(`Weekly · next ${DATE.format((now + 10 * DAY) * 1000)}`);

  await api.advanceClock(10 * DAY);
  expect(await api.balance(sam, 'GBP')).toBe('40.00');
});
