import { beforeAll, describe, expect, it } from 'vitest';
import { house } from '#service/ledger/accounts';
import { readBalance } from '#service/ledger/ledger.service';
import { camt053, type Line } from '#testing/camt-053';
import { succeed, type Customer } from '#testing/client';
import { useFileBank } from '#testing/file-bank';
import { useTestApi } from '#testing/test-api';
import { dispatchPayments } from './dispatch.service';

const api = useTestApi();
const { liveProcess, duePayment } = useFileBank(api);
let rita: Customer;
beforeAll(async () => void (rita = await api.reviewer()));

const upload = (xml: string) =>
  rita.post('/admin/bank-statements', xml, { 'content-type': 'application/xml' });
const book = (...lines: Line[]) => succeed(upload(camt053(lines)));
const openException = async (amount: string) =>
  (await succeed(rita.get('/admin/bank-exceptions?limit=200'))).items.findLast(
    (item: any) => item.amount === amount,
  );
const resolve = async (amount: string, decision: object) =>
  rita.post(`/admin/bank-exceptions/${(await openException(amount)).id}/resolve`, {
    note: 'Checked',
    ...decision,
  });

async function accountHolder(currency = 'GBP') {
  const ada = await api.customer();
  return { ada, paidTo: await succeed(ada.post('/bank-accounts', { currency })) };
}

async function sentPayment() {
  const payment = await duePayment();
  await dispatchPayments(liveProcess().context);
  return payment;
}

describe('a statement', () => {
  it('credits each booked entry once, across overlapping and simultaneous imports', async () => {
    const { ada, paidTo } = await accountHolder();
    const [first, second] = ['A', 'B'].map(mark => ({
      amount: '10',
      paidTo,
      payer: 'Jo',
      bankReference: mark + ada.handle,
    }));

    expect(await book(first!, { ...second!, status: 'PDNG' })).toMatchObject({ credited: 1 });
    const reports = await Promise.all([book(first!, second!), book(second!, first!, second!)]);

    expect(reports[0].credited + reports[1].credited).toBe(1);
    expect(await ada.balance()).toBe('20.00');
    expect((await ada.notifications())[0]).toMatchObject({
      title: 'You received £10.00',
      body: 'Jo',
    });
  });

  it('books nothing when any part is malformed', async () => {
    const { ada, paidTo } = await accountHolder();
    const { body } = await upload(
      camt053([...Array(600).fill({ amount: '1', paidTo }), { amount: 'x' }]),
    );
    expect(body).toMatchObject({
      code: 'invalid_file',
      detail: expect.stringMatching(/^Line 604/),
    });
    expect(await ada.balance()).toBe('0.00');
  });

  it('settles a payment, then returns what came back and the fee', async () => {
    const { debit, endToEndId, state } = await sentPayment();
    expect(await book(debit)).toMatchObject({ settled: 1 });
    expect(await state()).toEqual(['completed', '799.00']);

    const comesBack = { amount: '195', endToEndId, returnReason: 'AC01' };
    expect(await book(debit, comesBack)).toMatchObject({ alreadyBooked: 1, returned: 1 });
    expect(await book({ ...comesBack, bookedOn: '2027-01-08' })).toMatchObject({ unmatched: 1 });
    expect(await state()).toEqual(['failed', '995.00']);
  });

  it('credits each part of a return, the fee once, and never more than was sent', async () => {
    const { ada, id, debit, endToEndId, state } = await sentPayment();
    const part = (amount: string) => ({ amount, endToEndId, returnReason: 'AC04' });
    await book(debit, part('0.01'), part('174.99'));
    expect(await state()).toEqual(['failed', '975.00']);

    expect(await book(part('25.01'), part('25'))).toMatchObject({ unmatched: 1, returned: 1 });
    expect((await openException('25.01')).why).toBe(
      'Only £25.00 of this payment had not come back.',
    );
    expect(await state()).toEqual(['failed', '1000.00']);
    expect((await succeed(ada.get(`/transfers/${id}`))).returned).toBe('200.00');
    const sentBack = 'of your payment of £200.00 to Zoë & Co was sent back by their bank.';
    expect((await ada.notifications()).slice(0, 3).map(({ body }) => body)).toEqual([
      `The rest ${sentBack} £25.00 is in your GBP wallet.`,
      `More ${sentBack} £174.99 is in your GBP wallet. £25.00 has not come back.`,
      `Part ${sentBack} £0.01 is in your GBP wallet. The £1.00 fee is back in your GBP wallet. £199.99 has not come back.`,
    ]);
  });

  it.each([
    ['50', '9850', 'completed'],
    ['50', '9850.01', 'flagged'],
    ['200', '10000', 'completed'],
  ])('counts what did not come back: after %s returns, %s is %s', async (amount, next, status) => {
    const { ada, endToEndId } = await sentPayment();
    await book({ amount, endToEndId, returnReason: 'AC04' });
    await succeed(ada.post('/sandbox/deposits', { asset: 'GBP', amount: '10000' }));
    expect((await succeed(ada.pay(await api.customer(), next))).status).toBe(status);
  });

  it.each([31, 32])(
    'matches a payment that left with 32 characters by %i of them',
    async length => {
      const { id, debit, state } = await sentPayment();
      const endToEndId = id.replaceAll('-', '');
      await api.context.db
        .updateTable('railPayments')
        .set({ endToEndId })
        .where('transferId', '=', id)
        .execute();
      await book({ ...debit, endToEndId: endToEndId.slice(0, length).toUpperCase() });
      expect(await state()).toEqual(['completed', '799.00']);
    },
  );

  it('takes a return that is listed before its debit', async () => {
    const { debit, endToEndId, state } = await sentPayment();
    const report = await book({ amount: '200', endToEndId, returnReason: 'RR04' }, debit);
    expect(report).toMatchObject({ returned: 1, settled: 1, unmatched: 0 });
    expect(await state()).toEqual(['failed', '1000.00']);
  });

  it('settles several payments together, and refunds once one that it returns twice', async () => {
    const [kept, lost] = [await sentPayment(), await sentPayment()];
    const comesBack = { amount: '200', endToEndId: lost.endToEndId, returnReason: 'AC04' };
    const again = { ...comesBack, bookedOn: '2027-01-08' };
    const report = await book(lost.debit, comesBack, kept.debit, again);
    expect(report).toMatchObject({ settled: 2, returned: 1, unmatched: 1 });
    expect(await kept.state()).toEqual(['completed', '799.00']);
    expect(await lost.state()).toEqual(['failed', '1000.00']);
  });

  it('moves no money for entries that disagree with their payment', async () => {
    const { debit, endToEndId, state } = await sentPayment();
    const report = await book(
      { ...debit, amount: '199' },
      { amount: '201', endToEndId, returnReason: 'AC01' },
      { amount: '200', endToEndId },
      { ...debit, endToEndId: 'other' },
    );
    expect(report.unmatched).toBe(4);
    expect(await state()).toEqual(['pending', '799.00']);
    expect(await book(debit, { ...debit, bookedOn: '2027-01-07' })).toMatchObject({
      settled: 1,
      unmatched: 1,
    });
  });

  it("takes a late payment off the reviewers' queue, and reports one paid after its refund", async () => {
    const [late, refunded] = [await sentPayment(), await sentPayment()];
    await api.advance(30 * 86_400);
    const queue = async () => (await succeed(rita.get('/admin/bank-exceptions?limit=200'))).items;
    const findCase = async ({ endToEndId }: any) =>
      (await queue()).find((item: any) => item.endToEndId === endToEndId);
    expect(await findCase(late)).toMatchObject({ kind: 'unsettled' });
    await succeed(
      rita.post(`/admin/bank-exceptions/${(await findCase(refunded)).id}/resolve`, {
        action: 'refund',
        note: 'Lost',
      }),
    );

    await book(late.debit, refunded.debit);

    expect(await findCase(late)).toBeUndefined();
    expect((await findCase(refunded)).why).toMatch(/after its sender was refunded/);

    await book({ amount: '198', endToEndId: refunded.endToEndId, returnReason: 'AC04' });
    const twice = await resolve('198.00', {
      action: 'credit_customer',
      handle: refunded.ada.handle,
    });
    expect([twice.body.code, await refunded.ada.balance()]).toEqual(['wrong_state', '1000.00']);
  });
});

describe('money that matches nobody', () => {
  it('reaches a customer only when a reviewer, who is not that customer, says so', async () => {
    const { ada, paidTo } = await accountHolder('EUR');
    await book({ amount: '31', paidTo });
    expect((await openException('31.00')).why).toMatch(/which is a EUR account/);

    const whose = (handle: string) => rita.get(`/admin/bank-exceptions/customer?handle=${handle}`);
    expect((await whose(`@${ada.handle.toUpperCase()}`)).body).toEqual({
      id: ada.id,
      handle: ada.handle,
      legalName: (await succeed(ada.get('/me'))).legalName,
    });
    expect((await whose(rita.handle)).body.code).toBe('forbidden');

    const credit = (handle: string) => resolve('31.00', { action: 'credit_customer', handle });
    expect((await resolve('31.00', { action: 'refund' })).body.code).toBe('invalid_request');
    expect((await credit('nobody_here')).body.code).toBe('recipient_not_found');
    expect((await credit(rita.handle)).body.code).toBe('forbidden');
    expect((await credit(`@${ada.handle}`)).body.resolution).toMatchObject({
      by: `@${rita.handle}`,
    });
    expect(await ada.balance()).toBe('31.00');
  });

  it.each([
    ['that is more than was sent', { amount: '203.00', returnReason: 'AC04' }, '200.00', '1003.00'],
    ['that the bank did not mark as one', { amount: '188.00' }, '188.00', '988.00'],
  ])(
    'is booked as the return %s, once credited to its sender',
    async (_, line, returned, balance) => {
      const { ada, id, debit, endToEndId, state } = await sentPayment();
      expect(await book(debit, { ...line, endToEndId })).toMatchObject({ unmatched: 1 });
      await succeed(resolve(line.amount, { action: 'credit_customer', handle: ada.handle }));
      expect(await state()).toEqual(['failed', balance]);
      const transfer = await succeed(ada.get(`/transfers/${id}`));
      expect([transfer.returned, transfer.timeline.at(-1).step]).toEqual([returned, 'returned']);
    },
  );

  it('can fund conversions', async () => {
    await book({ amount: '5000', currency: 'SGD' });
    await succeed(resolve('5000.00', { action: 'fund_conversions' }));
    expect(await readBalance(api.context.db, house('liquidity', 'SGD'))).toBe(500_000n);
  });

  it('puts each decision in the review log, but for the eyes of the customer', async () => {
    const sam = await api.reviewer();
    await book({ amount: '41' }, { amount: '42' });
    const dismissed = await succeed(resolve('41.00', { action: 'dismiss', note: 'Interest' }));
    await resolve('42.00', { action: 'credit_customer', handle: 'nobody_here' });
    const paid = await succeed(resolve('42.00', { action: 'credit_customer', handle: sam.handle }));

    const latest = async (reader: Customer) => (await succeed(reader.get('/admin/log'))).items;
    const common = { caseKind: 'bank_exception', reviewerHandle: rita.handle };
    expect((await latest(rita)).slice(0, 2)).toMatchObject([
      { ...common, caseId: paid.id, action: 'credit_customer', customerHandle: sam.handle },
      {
        ...common,
        caseId: dismissed.id,
        action: 'dismiss',
        customerHandle: null,
        note: 'Interest',
      },
    ]);
    expect((await latest(sam))[0].caseId).toBe(dismissed.id);
  });

  it.each(['open', 'resolved'])('is listed page by page while %s', async status => {
    const page = (query: string) =>
      succeed(rita.get(`/admin/bank-exceptions?status=${status}&${query}`));
    const first = await page('limit=1');
    const rest = await page(`cursor=${first.nextCursor}`);
    expect([...first.items, ...rest.items]).toEqual((await page('')).items);
  });
});
