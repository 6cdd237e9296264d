import { expect } from '@playwright/test';
import type { Api, Customer } from './api';
import type { Phone } from './phone';

interface Payment {
  amount: string;
  /** As it is typed into the recipient field. */
  to: string;
  /** The name on a bank account. */
  name?: string;
}

/** From Home, as far as the review. */
export async function review(app: Phone, { amount, to, name }: Payment) {
  await app.tap('Send');
  await app.field('Amount').fill(amount);
  await app.tap('Continue');
  await app.field('Recipient').fill(to);
  if (name) await app.field('Name on the account').fill(name);
  await app.tap('Continue');
  await app.field('Reference').waitFor();
}

export async function confirm(app: Phone, { pin }: Customer) {
  await app.tap('Confirm and send');
  await app.enterPin(pin);
}

export const at = ({ user }: Customer) => `@${user.handle}`;

export const twoPeople = (api: Api, balance = '100') =>
  Promise.all([
    api.customer({ legalName: 'Ada Byron', balances: { GBP: balance } }),
    api.customer({ legalName: 'Samira Okafor' }),
  ]);

export const choose = (app: Phone, name: string) =>
  app.page.getByRole('radio', { name, exact: true }).click();

export const expectFact = (app: Phone, label: string, value: string) =>
  expect(
    app
      .text(new RegExp(`^${label}$`))
      .locator('..')
      .last(),
  ).toContainText(value);

export async function expectReceipt(app: Phone, status: string) {
  await expect(app.button('Done')).toBeVisible();
  await app.see(new RegExp(`^${status}$`));
}
