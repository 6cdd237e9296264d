import type { Customer } from './api';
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
