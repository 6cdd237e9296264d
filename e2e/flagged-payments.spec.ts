import { expect, test, type Api, type Phone } from './harness';
import { at, confirm, expectReceipt, review, twoPeople } from './harness/paying';

async function flaggedPayment(api: Api, app: Phone) {
  const [ada, sam] = await twoPeople(api, '15000');
  const reviewer = await api.customer({ role: 'reviewer' });
  await app.open(ada);
  await review(app, { amount: '12000', to: at(sam) });
  await app.see('Large payments may be checked');
  await confirm(app, ada);
  await expectReceipt(app, 'In review');
  const { items } = await api.call(ada, 'GET /transactions?type=p2p_out');
  const decide = (action: string, body: object) =>
    api.call(reviewer, `POST /admin/${items[0].transferId}/${action}`, body);
  return { ada, sam, decide };
}

test('12,000 pounds is flagged, questioned and approved', async ({ api, app }) => {
  const { sam, decide } = await flaggedPayment(api, app);
  await app.see(/Expect news by \d+ \w+ \d{4}/);
  await expect(app.page.locator('body')).not.toContainText('10,000');
  expect(await api.balance(sam, 'GBP')).toBe('0.00');

  await app.tap('Done');
  await decide('ask', { text: 'What is this payment for?' });
  await app.tap(/A question about your payment/);
  await app.see('What is this payment for?');
  await app.shot('send-question');
  await app.expectAccessible();
  await app.field('Your answer').fill('The deposit on a flat.');
  await app.tap('Send answer');
  await app.see('Thanks, we have your answer');

  await decide('approve', { note: 'Explained' });
  await expectReceipt(app, 'Completed');
  expect(await api.balance(sam, 'GBP')).toBe('12000.00');
});

test('another is rejected at its sender’s request, and refunded', async ({ api, app }) => {
  const { ada, sam, decide } = await flaggedPayment(api, app);
  expect(await api.balance(ada, 'GBP')).toBe('3000.00');
  await app.tap('Ask to cancel');
  await app.tap('Yes, ask to cancel');
  await app.see('You asked to cancel');

  await decide('reject', { note: 'For reviewers only' });
  await expectReceipt(app, 'Rejected');
  await expect(app.page.locator('body')).not.toContainText('For reviewers only');
  expect(await api.balance(ada, 'GBP')).toBe('15000.00');
  expect(await api.balance(sam, 'GBP')).toBe('0.00');
});
