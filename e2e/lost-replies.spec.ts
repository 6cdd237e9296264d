import { expect, test, type Api, type Phone } from './harness';
import { LANDLORD, at, confirm, expectReceipt, review, twoPeople } from './harness/paying';

/**
 * Makes the next call to `route` fail and blocks `abandon`, so that its outcome stays unknown.
 * Returns a function that unblocks it.
 */
async function loseReply(api: Api, app: Phone, route: string, mode: any = 'fail_after') {
  await api.fault({ route, mode, times: 1 });
  await app.page.route('**/abandon', request => request.abort());
  return () => app.page.unroute('**/abandon');
}

async function openQuestion(api: Api, app: Phone) {
  const [ada, sam] = await twoPeople(api, '15000');
  const { id } = await api.pay(ada, sam, '12000');
  const reviewer = await api.customer({ role: 'reviewer' });
  await api.call(reviewer, `POST /admin/${id}/ask`, { text: 'What is it for?' });
  await app.open(ada, 'activity');
  await app.tap(/Answer needed/);
  await app.field('Your answer').fill('A car');
  return async () => (await api.call(ada, `GET /transfers/${id}`)).review.messages.length - 1;
}

test('a conversion stays unconfirmed past its quote, and after a reload', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '500' } });
  await app.page.clock.install();
  await app.open(ada);
  await review(app, { amount: '200', to: 'DE89370400440532013000', name: 'Lena Vogel' });
  await app.choose('EUR');
  await app.see(/Held for/);
  const repair = await loseReply(api, app, 'POST /transfers');
  await confirm(app, ada);
  await app.see('Payment unconfirmed');
  await app.page.clock.fastForward(35_000);
  await app.see('Payment unconfirmed');
  await expect(app.text(/expired|Refresh the rate/)).toHaveCount(0);
  await app.shot('unconfirmed-conversion');

  await app.page.reload();
  await app.unlock(ada);
  await expect(app.field('Amount')).toBeVisible();
  await app.see('Payment unconfirmed');
  await repair();
  await app.see('Your payment is on its way');
});

for (const [to, amount, words, status] of [
  ['990000 10000003', '50', 'Your payment failed', 'Failed'],
  ['990000 10000003', '12000', 'Your payment is in review', 'In review'],
]) {
  test(`a payment with a lost reply ends on "${words}"`, async ({ api, app }) => {
    const ada = await api.customer({ balances: { GBP: '15000' } });
    await app.open(ada);
    await review(app, { amount, to, name: 'Olive Marsh' });
    const repair = await loseReply(api, app, 'POST /transfers');
    await confirm(app, ada);
    await app.see('Payment unconfirmed');
    await api.advanceClock(20);
    await repair();
    await app.see(words);
    await expectReceipt(app, status);
  });
}

test('an undo is unconfirmed, and then known not to have happened', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '100' } });
  const { transactionId } = await api.pay(ada, LANDLORD, '50');
  await app.open(ada, `receipts/${transactionId}`);
  const repair = await loseReply(api, app, 'POST /transfers/:id/undo', 'fail_before');
  await app.tap('Undo payment');
  await app.see('Undo unconfirmed');
  await expect(app.text('On its way')).toHaveCount(0);
  await app.shot('unconfirmed-undo');
  await repair();
  await app.see('nothing has changed');
  await expect(app.text(/unconfirmed/)).toHaveCount(0);
});

test('an undo whose reply is lost ends as undone', async ({ api, app }) => {
  const ada = await api.customer({ balances: { GBP: '100' } });
  await app.open(ada);
  await review(app, { amount: '50', to: '990000 10000001', name: LANDLORD.name });
  await confirm(app, ada);
  await expect(app.button('Undo payment')).toBeVisible();
  const repair = await loseReply(api, app, 'POST /transfers/:id/undo');
  await app.tap('Undo payment');
  await app.see('Change unconfirmed');
  await repair();
  await expectReceipt(app, 'Undone');
  await expect(app.text(/unconfirmed/)).toHaveCount(0);
});

test('a link that may be off is not offered', async ({ api, app }) => {
  const [ada, sam] = await twoPeople(api);
  const { transactionId } = await api.pay(ada, sam, '5');
  await app.open(ada, `receipts/${transactionId}`);
  await app.tap('Prove it');
  await app.tap('Make a link');
  const repair = await loseReply(api, app, 'DELETE /transactions/:id/link');
  await app.tap('Turn off link');
  await app.tap('Turn it off');
  await app.see('whether the link was turned off');
  await expect(app.button('Share link')).toBeHidden();
  await repair();
  await app.see('The link no longer works');
});

test('an answer is posted once, though tapped twice and unanswered', async ({ api, app }) => {
  const countAnswers = await openQuestion(api, app);
  await app.shot('answer-owed');
  await api.fault({ route: 'POST /transfers/:id/answer', mode: 'fail_after', times: 1 });
  await app.button('Send answer').dblclick({ delay: 25 });
  await app.see('Thanks, we have your answer');
  await expect(app.field('Anything to add')).toHaveValue('');
  expect(await countAnswers()).toBe(1);
});

test('Done asks before it throws a typed answer away', async ({ api, app }) => {
  const countAnswers = await openQuestion(api, app);
  await app.tap('Done');
  await app.tap('Keep editing');
  await app.tap('Send answer');
  await app.see('Thanks, we have your answer');
  await app.tap('Done');
  await expect(app.button(/In review/).first()).toBeVisible();
  expect(await countAnswers()).toBe(1);
});

test('a second tap on Continue lands on nothing', async ({ api, app }) => {
  const [ada, sam] = await twoPeople(api);
  await app.open(ada);
  await review(app, { amount: '40', to: at(sam) });
  await app.tap('Change amount');
  await app.button('Continue').dblclick({ delay: 100 });
  await app.tap('Confirm and send');
  await app.enterPin(ada.pin);
  await expect(app.button('Done')).toBeVisible();
  await app.button('Done').dblclick({ delay: 100 });
  await app.see('Total balance');
});
