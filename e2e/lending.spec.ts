import { expect, test, type Api, type Phone } from './harness';

const holdPrice = (api: Api, gbp: string) => api.call(null, 'PUT /sandbox/prices/ETH', { gbp });

async function fillLoan(app: Phone, amount: string) {
  await app.field('Collateral to lock').fill('1');
  await app.field('Amount to borrow').fill(amount);
}

async function chooseProduct(app: Phone, product: string) {
  await app.tap(/^Product/);
  await app.choose(product);
}

async function fillApplication(app: Phone, product: string, amount: string) {
  await chooseProduct(app, product);
  await app.field('Amount').fill(amount);
  await app.field('Yearly income').fill('40,000');
  await app.field('Purpose').fill('A new roof');
}

test('a customer borrows at up to 50%, then repays and gets the collateral back', async ({
  api,
  app,
}) => {
  await holdPrice(api, '2000');
  const ada = await api.customer({ balances: { ETH: '1' } });
  await app.open(ada, 'borrow');
  await app.field('Collateral to lock').fill('1');
  await app.see('Up to £1,000.00');
  await fillLoan(app, '1200');
  await app.see('The maximum loan-to-value is 50%');
  await expect(app.button('Borrow £1,200.00')).toBeDisabled();
  await app.shot('borrow-refused');

  await fillLoan(app, '900');
  await app.see('45%');
  await app.see('£1,000.00');
  await app.text('your collateral is sold').scrollIntoViewIfNeeded();
  await app.shot('borrow');
  await app.expectAccessible();
  await app.tap('Borrow £900.00');
  await app.enterPin(ada.pin);
  await app.see('Left to repay');
  await app.shot('loan');
  await app.expectAccessible();
  expect(await api.balance(ada, 'GBP')).toBe('900.00');

  await app.tap('Repay');
  await app.choose('Part of it');
  await app.field('Amount to repay').fill('900.01');
  await app.see('more than the £900.00 left');
  await app.field('Amount to repay').fill('400');
  await app.see('£500.00');
  await app.shot('repay');
  await app.choose('Everything');
  await app.tap('Repay £900.00');
  await expect.poll(() => api.balance(ada, 'ETH')).toBe('1.00000000');
});

test('a falling price shows on the loan: at risk, then liquidated', async ({ api, app }) => {
  await holdPrice(api, '2000');
  const ada = await api.customer({ balances: { ETH: '1' } });
  await app.open(ada, 'borrow');
  await fillLoan(app, '900');
  await app.tap('Borrow £900.00');
  await app.enterPin(ada.pin);
  await app.see('Left to repay');

  await holdPrice(api, '1100');
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open(ada, 'borrow');
  await app.see('£900.00 · At risk');
  await app.shot('borrow-small');
  await app.tap(/^Your loans/);
  await app.see('Crypto-backed loan');
  await app.shot('loans');
  await app.tap(/Crypto-backed loan/);
  await app.see('Repay some of the loan now');
  await app.shot('loan-at-risk');

  await holdPrice(api, '990');
  await app.see('£90.00 came back to you');
  await expect(app.button('Repay')).toBeHidden();
  await expect(app.text('Left to repay').locator('..')).toHaveText('Left to repay£0.00');
  await app.shot('loan-closed');
});

test('a refusal in Borrow or Repay goes when the form is changed', async ({ api, app }) => {
  await holdPrice(api, '2000');
  const ada = await api.customer({ balances: { ETH: '1' } });
  await app.open(ada, 'borrow');
  await fillLoan(app, '900');
  await app.tap('Borrow £900.00');
  await holdPrice(api, '1000');
  await app.enterPin(ada.pin);
  const refusal = app.page.getByRole('alert').filter({ hasText: 'maximum loan-to-value is 50%' });
  await expect(refusal.last()).toBeVisible();
  await fillLoan(app, '400');
  await expect(app.button('Borrow £400.00')).toBeEnabled();
  await expect(refusal).toHaveCount(0);

  await app.tap('Borrow £400.00');
  await app.enterPin(ada.pin);
  await app.tap('Repay');
  // The money leaves after the preview, just before the repayment reaches the API.
  await app.page.route('**/repayments', async request => {
    await api.pay(ada, await api.customer(), '300');
    await request.continue();
  });
  await app.tap('Repay £400.00');
  await app.see(/insufficient funds/i);
  await app.choose('Part of it');
  await expect(app.text(/insufficient funds/i)).toHaveCount(0);
});

test('changing the product never turns typed euros into pounds', async ({ api, app }) => {
  const ada = await api.customer();
  await api.call(ada, 'PATCH /me', { homeCurrency: 'EUR' });
  await app.open(ada, 'apply');
  await app.field('Amount').fill('5000');
  await app.field('Yearly income').fill('40000');
  await chooseProduct(app, 'Savings');
  await expect(app.field('Amount')).toHaveValue('');
  await expect(app.field('Yearly income')).toHaveValue('');
  await chooseProduct(app, 'Mortgage');
  await expect(app.field('Amount')).toHaveValue('5000');
});

test('an application shows the partner’s decision', async ({ api, app }) => {
  const ada = await api.customer();
  await app.open(ada, 'apply');
  await fillApplication(app, 'Mortgage', '250000');
  await app.shot('apply');
  await app.expectAccessible();
  await app.tap('Submit application');
  await app.enterPin(ada.pin);
  await app.see('at most 4.5 times your yearly income');
  await app.shot('application-rejected');
});

test('savings join the pool, under the risk warning for a UK customer', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '500' } });
  await app.open(ada, 'apply');
  await fillApplication(app, 'Savings', '200');
  await app.field('Yearly income').fill('0');
  await app.see(/prepared to lose money/);
  await app.shot('apply-savings');
  await app.tap('Submit application');
  await app.enterPin(ada.pin);
  await app.see('Interest earned');
  await app.shot('savings');
  expect(await api.balance(ada, 'GBP')).toBe('300.00');
});

test('offline, a loan cannot be taken', async ({ api, app, context }) => {
  await app.open(await api.customer({ balances: { ETH: '1' } }), 'borrow');
  await fillLoan(app, '10');
  await expect(app.button('Borrow £10.00')).toBeEnabled();
  await context.setOffline(true);
  await expect(app.button('Borrow £10.00')).toBeDisabled();
});

test('FLN shows its reserve, and a crypto wallet its deposit address', async ({ api, app }) => {
  const ada = await api.customer({ balances: { FLN: '250' } });
  await app.open(ada, 'wallets/FLN');
  await app.text('Reserve').last().scrollIntoViewIfNeeded();
  await app.see('What backs FLN');
  await app.shot('token');

  await app.open(ada, 'wallets/BCH');
  await app.tap('Receive');
  await app.see('Never send real coins here');
  await expect(app.button(/^Copy Deposit address, bchtest:q/)).toBeVisible();
  await app.shot('deposit-address');
});
