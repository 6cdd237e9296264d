import type { Route } from '@playwright/test';
import { expect, test, type Customer } from './harness';
import { at, confirm, expectReceipt, review, twoPeople } from './harness/paying';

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

  test('when the browser’s Back retraces the steps first', async ({ app }) => {
    await review(app, { amount: '40', to: at(sam) });
    await app.page.goBack();
    await expect(app.field('Recipient')).toHaveValue(at(sam));
    await expect(app.page).toHaveURL(/\/pay$/);
    await app.page.goBack();
    await expect(app.field('Amount')).toHaveValue('40');
    await app.tap('Continue');
    await confirm(app, ada);
  });

  test('when the browser’s Back leaves a larger one at the PIN', async ({ app }) => {
    await review(app, { amount: '55', to: at(sam) });
    await app.tap('Confirm and send');
    await expect(app.field('PIN')).toBeVisible();
    await app.page.goBack();
    await expect(app.field('PIN')).toBeHidden();
    await app.tap('Back');
    await app.field('Amount').fill('40');
    await app.tap('Continue');
    await confirm(app, ada);
  });

  test('when the browser’s Back leaves Send while it is on its way', async ({ app }) => {
    await review(app, { amount: '40', to: at(sam) });
    const held = new Promise<Route>(resolve => void app.page.route('**/transfers', resolve));
    await confirm(app, ada);
    const payment = await held;
    await app.page.goBack();
    await expect(app.field('Recipient')).toBeVisible();
    await expect(app.page).toHaveURL(/\/pay$/);
    await app.page.goBack();
    await expect(app.field('Amount')).toBeVisible();
    await expect(app.page).toHaveURL(/\/pay$/);
    await app.page.goBack();
    await app.see('Total balance');
    await payment.continue();
  });

  test('when the browser goes Back from the receipt, and Forward', async ({ app }) => {
    await review(app, { amount: '40', to: at(sam) });
    await confirm(app, ada);
    await expectReceipt(app, 'Completed');
    await expect(app.page).toHaveURL(/receipts/);
    await app.page.goBack();
    await app.see('Total balance');
    await app.page.goForward();
  });

  test('when it began in a wallet, and the browser goes Back and Forward', async ({ app }) => {
    await app.page.getByTestId('wallet').first().click();
    await review(app, { amount: '40', to: at(sam) });
    await confirm(app, ada);
    await expectReceipt(app, 'Completed');
    await expect(app.page).toHaveURL(/receipts/);
    await app.page.goBack();
    await app.see('Total balance');
    await app.page.goForward();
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
