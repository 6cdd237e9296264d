import { expect, type Locator } from '@playwright/test';
import type { Api, Customer } from './api';
import type { Phone } from './phone';

export const LANDLORD = {
  sortCode: '990000',
  accountNumber: '10000001',
  name: 'Juniper Lettings Ltd',
};

interface Payment {
  amount: string;
  /** As it is typed into the recipient field. */
  to: string;
  /** The name on a bank account. */
  name?: string;
  /** The town of a payee abroad. */
  town?: string;
}

/** Fills in a payment from Home, and stops on the review step. */
export async function review(app: Phone, { amount, to, name, town = 'Springfield' }: Payment) {
  await app.tap('Send');
  await app.field('Amount').fill(amount);
  await app.tap('Continue');
  await app.field('Recipient').fill(to);
  if (name) await app.field('Name on the account').fill(name);
  if (await app.field('Their town or city').isVisible())
    await app.field('Their town or city').fill(town);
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

export const expectFact = (app: Phone, label: string, value: string) =>
  expect(
    app
      .text(new RegExp(`^${label}$`))
      .locator('..')
      .last(),
  ).toContainText(value);

export const expectInView = (part: Locator) => expect(part.first()).toBeInViewport({ ratio: 1 });

export async function expectReceipt(app: Phone, status: string) {
  await expect(app.button('Done')).toBeVisible();
  await app.see(new RegExp(`^${status}$`));
}
