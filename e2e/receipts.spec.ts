import { expect, test, type Phone } from './harness';
import { LANDLORD } from './harness/paying';

const COMES_BACK = { iban: 'FR1420041010050500013M02606', name: 'Camille Roux' };

async function makeLink(app: Phone) {
  await app.tap('Prove it');
  await app.shot('receipt-link-explained');
  await app.tap('Make a link');
  await expect(app.page.getByRole('img', { name: 'QR code of the receipt link' })).toBeVisible();
  return app.text(/\/r\/[\da-f]{32}$/).innerText();
}

const rows = (app: Phone) => app.button(/, [+−]\S*\d/);

test('a stranger checks a receipt until its sender turns the link off', async ({
  api,
  app,
  anotherPhone,
}) => {
  const ada = await api.customer({ legalName: 'Adaeze Okafor', balances: { GBP: '500' } });
  const bo = await api.customer({ legalName: 'Żółć Тест' });
  const { transactionId } = await api.pay(ada, bo, '240', { reference: 'Bike <b>& lock' });
  await app.open(ada, `receipts/${transactionId}`);
  await app.see('To Żółć Т.');
  await app.see('Bike <b>& lock');
  await app.shot('receipt');
  await app.expectAccessible();
  expect((await app.download('Share PDF')).text).toMatch(/^%PDF/);

  const url = await makeLink(app);
  await app.shot('receipt-link');
  const stranger = await anotherPhone();
  await stranger.page.goto(url);
  for (const words of ['Payment completed', '£240.00', 'Adaeze O.', 'Żółć Т.'])
    await stranger.see(words);
  await expect(stranger.text(/Okafor|Bike/)).toHaveCount(0);
  await stranger.shot('receipt-checked');
  await stranger.expectAccessible();
  expect(await app.page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(url);

  const details = app.page.getByRole('switch', { name: 'Show my full name and the reference' });
  await details.click();
  await expect(details).toBeChecked();
  await stranger.page.reload();
  for (const words of ['Adaeze Okafor', 'Bike <b>& lock']) await stranger.see(words);

  await app.tap('Turn off link');
  await app.tap('Turn it off');
  await app.see('The link no longer works');
  await stranger.page.reload();
  await stranger.see('No payment to show');
});

test('a payment that comes back stops being proof, in the app and on its link', async ({
  api,
  app,
  anotherPhone,
}) => {
  const ada = await api.customer({ legalName: 'Adaeze Okafor', balances: { GBP: '900' } });
  const { transactionId } = await api.pay(ada, COMES_BACK, '850', { recipientCurrency: 'EUR' });
  await app.open(ada, `receipts/${transactionId}`);
  await api.advanceClock(20);
  const url = await makeLink(app);
  await app.tap('Close');

  await api.advanceClock(3700);
  await app.see('Not proof of payment');
  await app.shot('receipt-returned');
  const stranger = await anotherPhone();
  await stranger.page.emulateMedia({ colorScheme: 'dark' });
  await stranger.page.goto(url);
  await stranger.see('Payment returned');
  await stranger.shot('receipt-checked-returned');
  await stranger.expectAccessible();

  await app.tap(/^Refund, \+€/);
  await expect(app.page.getByRole('heading', { name: 'Refund' })).toBeVisible();
});

test('the payee sends a payment back', async ({ api, app }) => {
  const ada = await api.customer({ legalName: 'Adaeze Okafor', balances: { GBP: '50' } });
  const bo = await api.customer();
  await api.pay(ada, bo, '50');
  await app.open(bo);
  await app.tap(/^Adaeze O\./);
  await app.tap('Send it back');
  await app.see('£50.00');
  await app.tap('Confirm and send');
  await app.enterPin(bo.pin);
  await expect(app.button('Pay again')).toBeVisible();
  expect(await api.balance(ada, 'GBP')).toBe('50.00');
});

test('Activity filters, searches and exports what it shows', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '15000', BTC: '0.5' } });
  const bo = await api.customer({
    legalName: 'Bogumił Żak',
    handle: 'bogumil',
    balances: { GBP: '20' },
  });
  await api.pay(ada, LANDLORD, '850', { reference: 'Rent' });
  await api.advanceClock(20);
  await api.pay(ada, bo, '42.10', { reference: 'gas, "May"' });
  await api.pay(bo, ada, '12.50', { reference: '=1+1' });
  await api.pay(ada, bo, '0.015', { currency: 'BTC' });
  await api.pay(ada, bo, '12000', { reference: 'Deposit for the flat on Alder Road' });
  await app.open(ada);
  await app.tab('Activity');
  await expect(rows(app)).toHaveCount(7);
  await app.shot('activity');
  await app.expectAccessible();

  await app.tap('Type');
  await app.choose(/With a fee/);
  await expect(rows(app)).toHaveText([/Juniper Lettings.*£4\.25 fee/]);
  await app.tap('Clear');
  await app.field('Search activity').fill('bogumil');
  await expect(rows(app)).toHaveCount(4);
  await app.tap('Wallet');
  await app.choose(/British pound/);
  await expect(rows(app)).toHaveCount(3);

  const { name, text } = await app.download('Export CSV');
  expect(name).toBe('florin-activity.csv');
  expect(text.trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining('In review'),
    expect.stringContaining(",'=1+1,GBP,12.50,"),
    expect.stringContaining('"gas, ""May""",GBP,-42.10,'),
  ]);

  await app.tap('Dates');
  await app.field('Last day').fill('31/02/2020');
  await app.tap('Show these dates');
  await app.see('Enter a real date');
  await app.shot('activity-dates');
  await app.field('Last day').fill('29/2/2020');
  await app.tap('Show these dates');
  await app.see('Nothing matches');
  await app.shot('activity-no-match');
  await app.tap('Show everything');
  await expect(rows(app)).toHaveCount(7);
});

test('a wallet’s log scrolls to its first entry on a small phone', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '98765432109.87' } });
  const bo = await api.customer({ legalName: 'Wolfeschlegelsteinhausenbergerdorff Senior' });
  await Promise.all(Array.from({ length: 110 }, () => api.pay(ada, bo, '1')));
  const huge = await api.pay(ada, bo, '12345678901.23');
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open(ada, 'wallets/GBP');
  await app.tap('See all');
  await app.see('GBP activity');

  await app.page.mouse.move(160, 450);
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.button(/^Play money/)).toBeInViewport({ timeout: 300 });
  }).toPass();

  // While a receipt covers the list, it keeps its scroll position and renders no extra rows.
  const drawn = () => app.page.locator('[aria-label*="−£1.00"]').count();
  await app.tap(/^Play money/);
  await expect(app.button('Done')).toBeVisible();
  expect(await drawn()).toBeLessThan(40);
  await app.tap('Back');
  await expect(app.button(/^Play money/)).toBeInViewport();

  await app.open(ada, `receipts/${huge.transactionId}`);
  await expect(app.text('Not proof of payment')).toBeInViewport();
  await app.shot('receipt-small');
});

test('a statement is saved for the chosen month', async ({ api, app }) => {
  const ada = await api.customer({ balances: { EUR: '75' } });
  await api.call(ada, 'POST /bank-accounts', { currency: 'EUR' });
  await app.open(ada, 'statement/EUR');
  await app.tap(/^Month: /);
  await app.choose(/The month so far/);
  await app.shot('statement');
  await app.expectAccessible();
  const { name, text } = await app.download('Save PDF');
  expect(name).toMatch(/^florin-statement-EUR-\d{4}-\d\d\.pdf$/);
  expect(text).toMatch(/^%PDF/);
});

test('any wallet has a statement, for a tax year or any dates', async ({ api, app }) => {
  await app.open(await api.customer({ balances: { USD: '75' } }), 'wallets/USD');
  await app.tap('Download statement');
  await app.choose('Tax year');
  await app.shot('statement-tax-year');
  expect((await app.download('Save PDF')).name).toMatch(/^florin-statement-USD-tax-year-/);

  await app.choose('Any dates');
  await app.field('First day').fill('1/2/2025');
  await app.tap('Save PDF');
  await app.see(/^Enter a real date/);
  await app.field('Last day').fill('15/03/2025');
  const { name, text } = await app.download('Save PDF');
  expect(name).toBe('florin-statement-USD-2025-02-01-to-2025-03-15.pdf');
  expect(text).toMatch(/^%PDF/);
});
