import { beforeAll, describe, expect, it } from 'vitest';
import { toEndToEndId, toRailId } from '#service/settlement/rail-ids';
import { BUSINESS, PAYER_IBAN, note, useBankDesk } from '#testing/bank-desk';
import { succeed, type Customer } from '#testing/client';
import { pain002 } from '#testing/pain-002';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const {
  upload,
  book,
  listOpen,
  findOpen,
  readPounds,
  readCode,
  decide,
  resolve,
  proposeReturn,
  strayCredit,
  sendFiles,
  duePayment,
  wait,
} = useBankDesk(api, () => rita);
let rita: Customer;
let omar: Customer;
beforeAll(async () => void ([rita, omar] = [await api.reviewer(), await api.reviewer()]));

async function creditedCustomer(amount: string, payer = 'Nora Quill', who?: Customer) {
  const ada = who ?? (await api.customer());
  const paidTo = await succeed(ada.post('/bank-accounts', { currency: 'GBP' }));
  await book({ amount, paidTo, payer, payerIban: PAYER_IBAN });
  return { ada, transactionId: (await succeed(ada.get('/transactions'))).items[0]?.id };
}

describe('a return to the payer', () => {
  it('needs a second reviewer, reaches the bank once, and settles by statement', async () => {
    const credit = await strayCredit('75.00');
    expect(await readPounds()).toMatchObject({ suspense: '75.00', inFlight: '0.00' });
    expect(await readCode(proposeReturn(credit, BUSINESS))).toBe('invalid_request');
    const proposed = await succeed(proposeReturn(credit));
    expect(proposed.to).toEqual({ iban: PAYER_IBAN, name: 'Nora Quill' });
    expect(await readCode(proposeReturn(credit))).toBe('already_decided');
    expect(await readCode(resolve(credit, 'fund_conversions'))).toBe('wrong_state');
    expect(await readCode(decide(rita, proposed))).toBe('forbidden');

    const replies = await Promise.all([decide(omar, proposed), decide(omar, proposed)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await readPounds()).toMatchObject({ suspense: '0.00', inFlight: '75.00' });

    const endToEndId = toEndToEndId(proposed.id);
    expect(await sendFiles()).toEqual([
      expect.stringMatching(`${endToEndId}[^]*75.00[^]*55555555`),
    ]);
    expect(await book({ amount: '75', mark: 'DBIT', endToEndId })).toMatchObject({ settled: 1 });
    expect(await readPounds()).toMatchObject({ inFlight: '0.00', ledgerBalance: '0.00' });
    expect((await succeed(rita.get(`/admin/corrections/${proposed.id}`))).payoutStatus).toBe(
      'paid',
    );
    const { items } = await succeed(rita.get(`/admin/log?caseId=${proposed.id}`));
    expect(items.map(({ action }) => action)).toEqual(['approved', 'proposed']);
  });

  it('sends euros back to the GB IBAN that they came from', async () => {
    const credit = await strayCredit('70.00', { currency: 'EUR', payerIban: PAYER_IBAN });
    const { id } = await succeed(decide(omar, await succeed(proposeReturn(credit))));
    await api.advance(1);
    expect((await succeed(rita.get(`/admin/corrections/${id}`))).payoutStatus).toBe('paid');
  });

  it('frees the money when it is rejected', async () => {
    const credit = await strayCredit('76.00');
    await succeed(decide(rita, await succeed(proposeReturn(credit)), 'reject'));
    await succeed(resolve(credit, 'fund_conversions'));
  });

  it('goes back to suspense if the bank rejects its file', async () => {
    const proposed = await succeed(proposeReturn(await strayCredit('77.00')));
    await succeed(decide(omar, proposed));
    await sendFiles();
    const rejection = pain002({
      file: { id: toRailId(proposed.id), status: 'RJCT', reason: 'AC04' },
    });
    expect(await upload(rejection)).toMatchObject({ rejected: 1 });
    expect(await upload(rejection)).toMatchObject({ rejected: 0, alreadyBooked: 1 });
    expect((await findOpen('77.00')).why).toMatch(/could not be returned.*closed/);
  });

  it('takes an account where the bank gave none, and follows the sandbox’s bank', async () => {
    const credit = await strayCredit('78.00', {});
    expect(await readCode(proposeReturn(credit))).toBe('invalid_request');
    const comesBack = { ...BUSINESS, accountNumber: '10000004' };
    await succeed(decide(omar, await succeed(proposeReturn(credit, comesBack))));
    await api.advance(1);
    expect(await findOpen('78.00')).toBeUndefined();
    await api.advance(3600);
    expect((await findOpen('78.00')).why).toMatch(/sent back/);
  });

  it('can follow a dismissal, once the exception is opened again', async () => {
    const credit = await strayCredit('79.00');
    expect((await succeed(resolve(credit, 'dismiss'))).actions).toEqual(['reopen']);
    expect(await readCode(proposeReturn(credit))).toBe('already_decided');
    await succeed(resolve(credit, 'reopen'));
    await succeed(resolve(credit, 'fund_conversions'));
    expect(await readCode(resolve(credit, 'reopen'))).toBe('already_decided');
  });
});

describe('money from a listed payer', () => {
  it('is held unseen, never returned, and can be frozen or credited', async () => {
    const { ada } = await creditedCustomer('80.00', 'Viktor Blackthorn');
    expect([await ada.balance(), await ada.notifications()]).toEqual([
      '0.00',
      expect.not.arrayContaining([expect.objectContaining({ type: 'payment_received' })]),
    ]);
    const held = await findOpen('80.00');
    expect(held).toMatchObject({ kind: 'listed_payer', customerHandle: ada.handle });
    expect(await readCode(proposeReturn(held))).toBe('wrong_state');
    expect(await readCode(resolve(held, 'fund_conversions'))).toBe('invalid_request');
    await succeed(resolve(held, 'freeze'));
    await succeed(resolve(held, 'reopen'));
    await succeed(resolve(held, 'credit_customer'));
    expect(await ada.balance()).toBe('80.00');

    const [{ id: transactionId }] = (await succeed(ada.get('/transactions'))).items;
    const reversal = rita.post('/admin/corrections/reversals', { transactionId, note });
    await succeed(decide(omar, await succeed(reversal)));
    expect(await readCode(proposeReturn(await findOpen('80.00')))).toBe('wrong_state');
  });

  it('is hidden from a reviewer whom it was meant for', async () => {
    const { ada: sam } = await creditedCustomer('81.00', 'Viktor Blackthorn', await api.reviewer());
    const { id } = await findOpen('81.00');
    expect((await listOpen(sam)).map((item: any) => item.id)).not.toContain(id);
  });
});

describe('a reversal', () => {
  const reverse = (transactionId: string, amount?: string) =>
    rita.post('/admin/corrections/reversals', { transactionId, amount, note });

  it('never takes a wallet below zero, or more than was credited', async () => {
    const { ada, transactionId } = await creditedCustomer('100.00');
    const whole = await succeed(reverse(transactionId));
    expect(await readCode(reverse(transactionId, '1'))).toBe('already_exists');
    const spent = await succeed(ada.pay(await api.customer(), '40'));
    expect(await readCode(decide(omar, whole))).toBe('insufficient_funds');
    await succeed(decide(omar, whole, 'reject'));
    expect(await readCode(reverse(spent.transactionId))).toBe('wrong_state');

    await succeed(decide(omar, await succeed(reverse(transactionId, '60'))));
    expect(await ada.balance()).toBe('0.00');
    expect((await ada.notifications())[0].title).toBe('We took back £60.00');
    await succeed(ada.post('/sandbox/deposits', { asset: 'GBP', amount: '500' }));
    expect(await readCode(reverse(transactionId, '40.01'))).toBe('limit_exceeded');

    const taken = await findOpen('60.00');
    expect(taken.counterpartyAccount).toEqual({ iban: PAYER_IBAN });
    const ben = await api.customer();
    await succeed(resolve(taken, 'credit_customer', ben.handle));
    expect(await ben.balance()).toBe('60.00');
  });

  it('reopens the request that the credit paid, unless another credit pays it too', async () => {
    const ada = await api.customer();
    const request = await succeed(ada.post('/payment-requests', { amount: '30', currency: 'GBP' }));
    async function pay(amount: string) {
      await book({ amount, reference: request.bankReference });
      return (await succeed(ada.get('/transactions'))).items[0].id;
    }
    async function takeBack(transactionId: string, amount?: string) {
      await succeed(decide(omar, await succeed(reverse(transactionId, amount))));
      const { status, otherAmounts } = await succeed(ada.get(`/payment-requests/${request.id}`));
      return [status, ...otherAmounts.map(other => other.amount)];
    }
    const [first, second] = [await pay('30'), await pay('30')];
    expect(await takeBack(first)).toEqual(['paid']);
    expect(await takeBack(second, '10')).toEqual(['open', '20.00']);
    expect(await takeBack(second)).toEqual(['open']);
    expect(await takeBack(await pay('300'), '270')).toEqual(['paid']);
  });

  it('leaves alone what the lenders’ pool gave back', async () => {
    const ada = await api.customer({ balances: { GBP: '500' } });
    const savings = { product: 'savings', amount: '500', currency: 'GBP', termMonths: 12 };
    await succeed(
      ada.post('/loan-applications', { ...savings, income: '40000', purpose: 'Please decline' }),
    );
    await api.advance(0);
    const [refund] = (await succeed(ada.get('/transactions'))).items;
    expect(refund.reference).toBe('Application rejected');
    expect(await readCode(reverse(refund.id))).toBe('wrong_state');
  });

  it('is kept from the reviewer whose credit it is', async () => {
    const { transactionId } = await creditedCustomer('12.00', 'Jo', omar);
    const proposed = await succeed(reverse(transactionId));
    expect(await readCode(decide(omar, proposed, 'reject'))).toBe('forbidden');
    expect((await succeed(omar.get('/admin/corrections'))).items).toEqual([]);
  });
});

describe('the fees earned', () => {
  const payOut = (amount: string, to = BUSINESS) =>
    rita.post('/admin/corrections/fee-payouts', { currency: 'GBP', amount, to, note });

  it('are paid out once, and a later return still refunds its fee', async () => {
    const { debit, endToEndId, state } = await duePayment();
    await sendFiles();
    await book(debit);
    expect(await readCode(payOut('1.01'))).toBe('insufficient_funds');
    expect(await readCode(payOut('1', { ...BUSINESS, name: 'Viktor Blackthorn' }))).toBe(
      'wrong_state',
    );
    const [first, second] = [await succeed(payOut('1')), await succeed(payOut('1'))];
    await succeed(decide(omar, first));
    expect(await readCode(decide(omar, second))).toBe('insufficient_funds');

    await book({ amount: '200', endToEndId, returnReason: 'AC04' });
    expect(await state()).toEqual(['failed', '1000.00']);
    expect((await readPounds()).feesEarned).toBe('-1.00');
  });

  it('bear a bank charge', async () => {
    await book({ amount: '3', mark: 'DBIT' });
    await succeed(resolve(await findOpen('3.00'), 'write_off'));
    expect((await readPounds()).feesEarned).toBe('-4.00');
  });
});

describe('a reimbursement', () => {
  async function scamPayment() {
    const { ada, debit, endToEndId } = await duePayment();
    const [{ id: transactionId }] = (await succeed(ada.get('/transactions'))).items;
    async function reimburse(amount?: string) {
      const { id } = await succeed(
        ada.post('/cases', { kind: 'scam', text: 'A scam', transactionId }),
      );
      return rita.post(`/admin/cases/${id}/reimburse`, { amount, note });
    }
    return { ada, debit, endToEndId, reimburse };
  }

  it('repays what has not come back, and a later return goes to a reviewer', async () => {
    const { ada, debit, endToEndId, reimburse } = await scamPayment();
    expect(await readCode(reimburse())).toBe('wrong_state');
    await sendFiles();
    await book(debit);
    await book({ amount: '50', endToEndId, returnReason: 'MS03' });
    expect(await readCode(reimburse('150.01'))).toBe('limit_exceeded');

    await succeed(decide(omar, await succeed(reimburse())));
    expect(await readCode(reimburse())).toBe('already_decided');
    expect(await book({ amount: '150', endToEndId, returnReason: 'MS03' })).toMatchObject({
      unmatched: 1,
    });
    expect(await readCode(resolve(await findOpen('150.00'), 'credit_customer', ada.handle))).toBe(
      'wrong_state',
    );
    expect(await ada.balance()).toBe('1000.00');
  });

  it('waits for a return that is in suspense, and then leaves out what was credited', async () => {
    const { ada, debit, endToEndId, reimburse } = await scamPayment();
    await sendFiles();
    await book(debit);
    await succeed(decide(omar, await succeed(reimburse('50'))));
    const rest = await succeed(reimburse());
    await book({ amount: '120', endToEndId, returnReason: 'MS03' });
    expect(await readCode(decide(omar, rest))).toBe('wrong_state');

    await succeed(resolve(await findOpen('120.00'), 'credit_customer', ada.handle));
    expect(await readCode(decide(omar, rest))).toBe('limit_exceeded');
    await succeed(decide(omar, rest, 'reject'));
    await succeed(decide(omar, await succeed(reimburse())));
    expect(await ada.balance()).toBe('1000.00');
  });
});

it('keeps a reviewer from writing off a second debit of their own payment', async () => {
  const sam = await api.customer({ role: 'reviewer', balances: { GBP: '100' } });
  const { id } = await succeed(sam.pay(BUSINESS, '43'));
  wait(16);
  await sendFiles();
  const debit = { amount: '43', mark: 'DBIT', endToEndId: toEndToEndId(id) } as const;
  await book(debit);
  await book(debit);
  const twice = await findOpen('43.00');
  expect(twice).toMatchObject({ kind: 'unmatched_debit', customerHandle: sam.handle });
  const writeOff = sam.post(`/admin/bank-exceptions/${twice.id}/resolve`, {
    action: 'write_off',
    note,
  });
  expect(await readCode(writeOff)).toBe('not_found');
});
