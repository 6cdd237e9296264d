import { expect, test } from './harness';
import { newcomer, signUp, submitIdentity } from './harness/newcomer';

const SEARCH = 'Search name, amount or reference';

test('an identity check is looked over and approved, and each view is logged', async ({
  api,
  app,
  anotherPhone,
}) => {
  const applicant = newcomer();
  await signUp(app, applicant);
  await app.tap('Start');
  await submitIdentity(app, { legalName: 'Żółć Тест <b>&' });

  const desk = await anotherPhone();
  await desk.open(await api.customer({ role: 'reviewer' }));
  await desk.tab('Review');
  await desk.choose(/^Identity/);
  await desk.field(SEARCH).fill(applicant.handle);
  await desk.shot('review-identity-queue');
  await desk.tap(/Żółć Тест <b>&/);
  await desk.see('14 Mar 1990');
  await expect(desk.page.getByRole('img', { name: 'Document' })).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  await desk.shot('review-check');
  await desk.expectAccessible();
  await desk.tap('Enlarge Selfie');
  await desk.shot('review-photo');
  await desk.tap('Close');
  await desk.tap('Reject');
  await desk.shot('review-reject-check');
  await desk.tap('Close');
  await desk.tap('Approve');
  await desk.tap('Approve identity');
  await desk.see('Nothing matches');

  await app.see('You’re verified');
  await app.visit();
  await app.unlock(applicant);
  await expect(app.button('Send')).toBeEnabled();

  await desk.tap('Log');
  await expect(desk.button(new RegExp(`@${applicant.handle}`))).toHaveText([
    /^Approved/,
    /^Viewed/,
    /^Viewed/,
  ]);
  await desk.shot('review-log');
  await desk.expectAccessible();
});

test('a flagged payment is questioned, answered and approved', async ({ api, app }) => {
  const sender = await api.customer({ legalName: 'Imogen Hartley', balances: { GBP: '30000' } });
  const payee = await api.customer({ legalName: 'Tomasz Wrona' });
  await api.pay(sender, payee, '850');
  const { id } = await api.pay(sender, payee, '12000', { reference: 'Camper van' });

  await app.open(await api.customer({ role: 'reviewer' }));
  await app.tab('Review');
  await app.choose(/^Payments/);
  await app.field(SEARCH).fill('camper');
  await app.tap(/Imogen Hartley/);
  await app.see('£12,850.00 sent in 24 hours');
  await app.see('£850.00');
  await app.shot('review-payment');
  await app.expectAccessible();

  await app.tap('Ask');
  await app.field('Question').fill('What is this payment for?');
  await app.shot('review-ask');
  await app.expectAccessible();
  await app.tap('Send question');
  await app.see('Conversation');
  await api.call(sender, `POST /transfers/${id}/answer`, { text: 'I am buying his van.' });
  await expect(app.text('I am buying his van.')).toBeVisible({ timeout: 20_000 });
  await app.shot('review-conversation');

  await app.tap('Approve');
  await app.tap('Approve payment');
  await app.see('Nothing matches');
  expect(await api.balance(payee, 'GBP')).toBe('12850.00');

  await app.tap('Books');
  await app.see('The ledger adds up');
  await app.shot('review-books');
});

test('the desk marks the overdue and groups by sender, and a rejection refunds', async ({
  api,
  app,
}) => {
  const legalName = 'Maximiliana Featherstonehaugh-Cholmondeley';
  const [sender, other] = [
    await api.customer({ legalName, balances: { GBP: '5000000' } }),
    await api.customer({ legalName: 'Owen Featherstonehaugh', balances: { GBP: '900' } }),
  ];
  const { id } = await api.pay(sender, other, '1234567.89');
  await api.call(sender, `POST /transfers/${id}/cancel-request`);
  await api.advanceClock(25 * 3600);
  await api.pay(other, { iban: 'DE89370400440532013000', name: 'Viktor Blackthorn' }, '400');
  await api.pay(sender, other, '15000');

  await app.open(await api.customer({ role: 'reviewer' }));
  await app.tab('Review');
  await app.field(SEARCH).fill('featherstonehaugh');
  await expect(app.button(/£1,234,567.89/)).toContainText('OverdueAsks to cancel');
  await expect(app.button(/Owen.*Viktor Blackthorn/)).toContainText('Sanctions match');
  await app.shot('review-queue');
  await app.expectAccessible();

  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.choose('By sender');
  await app.shot('review-senders-narrow');
  await app.tap(/Maximiliana.*2 payments/);
  await app.tap(/£1,234,567.89/);
  await app.see('The sender asks to cancel');
  await app.shot('review-payment-narrow');
  await app.tap('Reject');
  await app.field('Note').fill('Sent by mistake');
  await app.tap('Reject and refund');
  await app.see('Waiting payments');
  await expect(app.button(/£1,234,567.89/)).toBeHidden();
  expect(await api.balance(sender, 'GBP')).toBe('4985000.00');
});
