import { expect, test } from './harness';
import { expectInView } from './harness/paying';

const LAPTOP = { width: 1440, height: 900 };
const ABOVE_A_KEYBOARD = { width: 320, height: 360 };

test('a scam is reported, its payee restricted and the victim reimbursed', async ({
  api,
  app,
  anotherPhone,
}) => {
  const mule = await api.customer({ legalName: 'Milo Quickbuck' });
  const victim = await api.customer({ legalName: 'Vera Linden', balances: { GBP: '500' } });
  const other = await api.customer({ legalName: 'Otto Brandt', balances: { GBP: '90' } });
  const [rita, sam] = [
    await api.customer({ role: 'reviewer' }),
    await api.customer({ role: 'reviewer' }),
  ];
  const paid = await api.pay(victim, mule, '240', { reference: 'Two tickets' });
  const { transactionId } = await api.pay(other, mule, '90');
  await api.call(other, 'POST /cases', { kind: 'scam', text: 'No ticket came.', transactionId });

  await app.open(victim, `receipts/${paid.transactionId}`);
  await app.tap('Something wrong?');
  await app.choose('I think it was a scam');
  await app.tap('Send');
  await app.see('Write a few words first.');
  await app.field('Tell us more').fill('He sold me tickets on a forum, then blocked me.');
  await app.shot('report-scam');
  await app.tap('Send');
  await app.see(/We’ll answer by/);

  const desk = await anotherPhone();
  await desk.page.setViewportSize(LAPTOP);
  await desk.open(rita, 'review');
  await desk.see('Choose a case');
  await desk.tap(/^Reports and questions: \d/);
  await desk.tap(/Vera Linden.*2 reports about this payee/);
  await desk.see('Other reports about this payee');
  await expect(desk.button(/^Reports and questions/)).toBeVisible();
  await desk.shot('desk-wide');
  await desk.expectAccessible();
  await desk.tap('Write');
  await desk.field('Message').fill('Which forum was it?');
  await desk.tap('Send message');

  await app.see('Which forum was it?');
  await app.field('Your message').fill('Gig Swap.');
  await app.shot('case-open');
  await app.tap('Send message');
  await expect(app.field('Your message')).toHaveValue('');

  await desk.tap(/Milo Quickbuck.*Was paid/);
  await desk.tap('Restrict');
  await desk.field('Note').fill('Two scam reports');
  await desk.tap('Restrict account');
  await expect(desk.button('Restrict account')).toBeHidden();
  await expect(api.pay(mule, other, '1')).rejects.toThrow('account_restricted');

  await desk.tap('Back');
  await desk.see('Gig Swap.');
  await desk.tap('Reimburse');
  await desk.field('Note').fill('The payee is a mule');
  await desk.shot('desk-reimburse');
  await desk.tap('Propose reimbursement');
  await desk.see('£240.00 is waiting for a second reviewer');
  expect(await api.balance(victim, 'GBP')).toBe('260.00');

  await desk.open(sam, 'review');
  await desk.tap(/^Corrections: \d/);
  await desk.tap(/Reimburse a customer/);
  await desk.tap('Approve');
  await desk.tap('Approve and post');

  await app.see('£240.00 has been paid into your GBP wallet');
  await app.shot('case-reimbursed');
  await app.expectAccessible();
  expect(await api.balance(victim, 'GBP')).toBe('500.00');

  await desk.tap('Log');
  await desk.see(/£240\.00 · Milo/);
  await desk.shot('desk-log');
  await desk.tap(/^Reimbursed/);
  await desk.see('He sold me tickets');
  expect((await api.call(rita, 'GET /admin/audit')).ok).toBe(true);
});

test('a complaint from Help is declined, and names the Ombudsman', async ({
  api,
  app,
  anotherPhone,
}) => {
  const ada = await api.customer({ legalName: 'Ada Marlowe' });
  await app.open(ada, 'profile');
  await app.tap('Help');
  await app.see('No cases yet');
  await app.tap(/^Make a complaint/);
  await app.field('Your message').fill('The bank fee is too high.');
  await app.tap('Send');
  await app.see(/We’ll answer by/);

  const desk = await anotherPhone();
  await desk.open(await api.customer({ role: 'reviewer' }), 'review');
  await desk.tap(/^Reports and questions: \d/);
  await desk.shot('desk-phone');
  await desk.tap(/Ada Marlowe/);
  await desk.see('The bank fee is too high.');
  await desk.shot('desk-complaint');
  await desk.tap('Decline');
  await desk.page.setViewportSize(ABOVE_A_KEYBOARD);
  await desk.tap('Decline and close');
  await expectInView(desk.text('Write this first.'));
  await desk.shot('desk-sheet-error');
  await desk.field('Reason').fill('The fee was shown before you paid.');
  await desk.tap('Decline and close');
  await expect(desk.button(/Ada Marlowe/)).toBeHidden();

  await app.see(/Financial Ombudsman.*six months/);
  await app.shot('complaint-declined');
  await app.tap('Back');
  await expect(app.button(/^Complaint.*Declined/)).toBeVisible();
  await app.shot('help');
  await app.expectAccessible();
});

test('beside the queue, another case replaces the open one, but never a typed note', async ({
  api,
  app,
}) => {
  for (const legalName of ['Una First', 'Duo Second']) {
    const body = { kind: 'question', text: `A question from ${legalName}` };
    await api.call(await api.customer({ legalName }), 'POST /cases', body);
  }
  await app.page.setViewportSize(LAPTOP);
  await app.open(await api.customer({ role: 'reviewer' }), 'review');
  await app.tap(/^Reports and questions: \d/);
  await app.tap(/^(UF)?\s*Una First.*Question/);
  await app.tap('Answer');
  await app.field('Answer').fill('Half written');
  await app.tap('Close');
  await app.tap(/^(DS)?\s*Duo Second.*Question/);
  await app.tap('Discard');
  await app.see('A question from Duo Second');
  await app.tap('Answer');
  await expect(app.field('Answer')).toHaveValue('');
  await app.tap('Close');
  await app.tap('Back');
  await app.see('Choose a case');
  await app.tab('Profile');
  await expect(app.button(/^Reports and questions/)).toBeHidden();
});
