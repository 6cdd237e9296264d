import { expect, test } from './harness';
import { expectInView } from './harness/paying';
import { SMALL_PHONE } from './harness/phone';

const RISK_WARNING = /prepared to lose all the money you invest/;

test('charts a coin over 7 and 30 days, and reads the price under a finger', async ({
  api,
  app,
}) => {
  await app.open(await api.customer({ balances: { ETH: '1.5' } }), 'wallets/ETH');
  await app.see(/% in 7 days/);
  await app.choose('30 days');
  await app.see(/% in 30 days/);
  await app.shot('price-chart');
  await app.expectAccessible();

  await app.page.getByRole('img', { name: /Ether went from £/ }).hover();
  await app.page.mouse.down();
  await app.see(/\d{4}, \d\d:\d\d/);
});

test('exchanges pounds for ADA, after refreshing an expired quote', async ({ api, app }) => {
  await api.call(null, 'PUT /sandbox/prices/ADA', { gbp: '0.4' });
  const ada = await api.customer({ balances: { GBP: '100' } });
  await app.open(ada);
  await app.tap('Exchange');
  await app.field('Amount').fill('12,50');
  await expect(app.text(RISK_WARNING)).toBeHidden();
  await app.shot('exchange');
  await app.expectAccessible();
  await app.tap('To: Euro');
  await app.choose(/Cardano/);
  await app.see(RISK_WARNING);
  await app.tap('Get quote');
  await app.see('1 ADA = 0.4 GBP');
  await app.see('£12.63');
  await app.shot('exchange-quote');
  await app.expectAccessible();

  await api.advanceClock(31);
  await app.tap('Confirm');
  await app.see(/That quote has expired/);
  await app.shot('exchange-expired');
  expect(await api.balance(ada, 'GBP')).toBe('100.00');

  await app.tap('Refresh quote');
  await app.button('Confirm').dblclick();
  await expect.poll(() => api.balance(ada, 'ADA')).toBe('31.25000000');
  expect(await api.balance(ada, 'GBP')).toBe('87.37');
  await expect(app.button('Share PDF')).toBeVisible();
  await app.shot('exchange-receipt');
});

test('buys gold with a second card after the first is declined', async ({ api, app }) => {
  await api.call(null, 'PUT /sandbox/prices/PMGT', { gbp: '3200' });
  const ada = await api.customer();
  await app.open(ada, 'wallets/PMGT');
  await app.tap('Buy with card');
  await app.tap('Take 2 mins to learn more');
  await app.see('You could lose everything you put in');
  await app.shot('risk-summary');
  await app.tap('Close');

  await app.field('Amount').fill('80');
  await app.tap('Use a sandbox test card');
  await app.choose(/Visa, declined/);
  await app.shot('buy');
  await app.expectAccessible();
  await app.tap('Get quote');
  await app.tap('Confirm');
  await app.see(/Your bank declined this card/);
  await app.shot('buy-declined');

  await app.tap('Use another card');
  await app.field('Card number').fill('378282246310005');
  await app.tap('Get quote');
  await app.see('We take Visa and Mastercard only.');
  await app.field('Card number').fill('5555555555554444');
  await app.tap('Get quote');
  await app.see('Mastercard •••• 4444');
  await app.see('£82.00');
  await app.tap('Confirm');
  await expect.poll(() => api.balance(ada, 'PMGT')).toBe('0.02500000');
  await expect(app.button('Share PDF')).toBeVisible();
  await app.shot('buy-receipt');
});

test('a small phone shows a card purchase’s fee and total beside Confirm', async ({ api, app }) => {
  await app.page.setViewportSize(SMALL_PHONE);
  await app.open(await api.customer(), 'buy');
  await app.field('Amount').fill('80');
  await app.tap('Use a sandbox test card');
  await app.choose(/5555 5555 5555 4444/);
  await app.tap('Get quote');
  for (const part of [app.button('Confirm'), app.text('£2.00'), app.text('£82.00')])
    await expectInView(part);
  await app.shot('buy-small');
});

test('spends FLN with the card, but not while it is frozen', async ({ api, app }) => {
  const ada = await api.customer({
    legalName: 'Wilhelmina Featherstonehaugh-Cholmondeley',
    balances: { FLN: '50' },
  });
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.open(ada, 'card');
  await app.tap('Spends from: British pound');
  await app.choose(/Florin token/);
  await app.shot('card-request');
  await app.tap('Request card');
  await app.enterPin(ada.pin);
  await app.see(/••••\s+\d{4}/);

  const freeze = app.page.getByRole('switch', { name: 'Freeze card' });
  async function pay() {
    await app.tap(/Sandbox purchase/);
    await app.field('Amount').fill('20');
    await app.tap('Pay by card');
    await app.enterPin(ada.pin);
  }
  await freeze.click();
  await expect(freeze).toBeChecked();
  await app.page.setViewportSize({ width: 390, height: 844 });
  await app.shot('card-frozen');
  await app.expectAccessible();
  await pay();
  await app.see('Declined. Your card is frozen.');
  await app.shot('card-declined');

  await app.tap('Back');
  await freeze.click();
  await app.enterPin(ada.pin);
  await expect(freeze).not.toBeChecked();
  await pay();
  await expect.poll(() => api.balance(ada, 'FLN')).toBe('29.80000000');
  await expect(app.button('Share PDF')).toBeVisible();
  await app.shot('card-receipt');
});
