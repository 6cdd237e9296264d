import { beforeAll, describe, expect, it } from 'vitest';
import { BUSINESS, note, useBankDesk } from '#testing/bank-desk';
import { succeed, type Customer } from '#testing/client';
import { pain002 } from '#testing/pain-002';
import { useTestApi } from '#testing/test-api';
import { raiseOverduePayments } from './overdue.service';
import { toEndToEndId, toRailId } from './rail-ids';

const api = useTestApi();
const {
  upload,
  book,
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

describe('a payout that the bank does not confirm', () => {
  async function sendPayout(amount: string) {
    const proposed = await succeed(proposeReturn(await strayCredit(amount)));
    await succeed(decide(omar, proposed));
    await sendFiles();
    return {
      debit: { amount, mark: 'DBIT', endToEndId: toEndToEndId(proposed.id) } as const,
      file: toRailId(proposed.id),
      readStatus: async () =>
        (await succeed(rita.get(`/admin/corrections/${proposed.id}`))).payoutStatus,
    };
  }

  it('goes to a reviewer after three days, who confirms or cancels it', async () => {
    const [paid, lost, late] = [
      await sendPayout('71.00'),
      await sendPayout('72.00'),
      await sendPayout('73.00'),
    ];
    wait(2 * 86_400);
    await raiseOverduePayments(api.context);
    expect(await findOpen('71.00')).toBeUndefined();
    wait(86_400);
    await raiseOverduePayments(api.context);

    await succeed(resolve(await findOpen('71.00'), 'confirm_paid'));
    expect(await book(paid.debit)).toMatchObject({ settled: 1 });
    expect(await book(paid.debit)).toMatchObject({ unmatched: 1 });
    await succeed(resolve(await findOpen('72.00'), 'cancel_payout'));
    expect(await findOpen('72.00')).toMatchObject({ kind: 'unmatched_credit' });
    await book(late.debit);
    expect(await findOpen('73.00')).toBeUndefined();
    expect(await Promise.all([paid, lost, late].map(payout => payout.readStatus()))).toEqual([
      'paid',
      'refused',
      'paid',
    ]);
  });

  async function decideOverdue(amount: string, action: string) {
    const payout = await sendPayout(amount);
    wait(3 * 86_400);
    await raiseOverduePayments(api.context);
    await succeed(resolve(await findOpen(amount), action));
    return payout;
  }

  it.each([
    ['open', '61.00'],
    ['dismissed', '62.00'],
  ])('leaves suspense if the bank makes it once cancelled and %s', async (state, amount) => {
    const before = await readPounds();
    const { debit, readStatus } = await decideOverdue(amount, 'cancel_payout');
    const credit = await findOpen(amount);
    if (state === 'dismissed') await succeed(resolve(credit, 'dismiss'));
    expect(await book(debit)).toMatchObject({ settled: 1 });
    expect([await readStatus(), await findOpen(amount)]).toEqual(['paid', undefined]);
    expect(await readCode(proposeReturn(credit, BUSINESS))).toBe('already_decided');
    expect(await readCode(resolve(credit, 'reopen'))).toBe('already_decided');
    expect((await readPounds()).ledgerBalance).toBe(before.ledgerBalance);
  });

  it('is not returned again if the bank makes it while a second return waits', async () => {
    const { debit } = await decideOverdue('63.00', 'cancel_payout');
    const second = await succeed(proposeReturn(await findOpen('63.00'), BUSINESS));
    await book(debit);
    expect(await readCode(decide(omar, second))).toBe('wrong_state');
    await succeed(decide(omar, second, 'reject'));
  });

  it('is a loss for a reviewer if the bank makes it after its money was given out', async () => {
    const { debit, readStatus } = await decideOverdue('64.00', 'cancel_payout');
    const { handle } = await api.customer();
    await succeed(resolve(await findOpen('64.00'), 'credit_customer', handle));
    await book(debit);
    expect([(await findOpen('64.00')).kind, await readStatus()]).toEqual([
      'unmatched_debit',
      'refused',
    ]);
  });

  it('goes back to suspense if the bank rejects it after a reviewer confirmed it', async () => {
    const { file, debit, readStatus } = await decideOverdue('65.00', 'confirm_paid');
    const reject = (reason: string) =>
      upload(pain002({ file: { id: file, status: 'RJCT', reason } }));
    expect(await reject('DU01')).toMatchObject({ alreadyBooked: 1 });
    expect(await reject('AC04')).toMatchObject({ rejected: 1 });
    expect([(await findOpen('65.00')).kind, await readStatus()]).toEqual([
      'unmatched_credit',
      'refused',
    ]);
    await book(debit);
    expect(await reject('AC04')).toMatchObject({ alreadyBooked: 1 });
    expect(await readStatus()).toBe('paid');
  });

  it('goes to a reviewer at once if the bank calls it a second copy', async () => {
    const { file, debit, readStatus } = await sendPayout('74.00');
    await upload(pain002({ file: { id: file, status: 'RJCT', reason: 'DU01' } }));
    expect([(await findOpen('74.00')).kind, await readStatus()]).toEqual([
      'unsettled_payout',
      'pending',
    ]);
    await book(debit);
  });
});

it('takes a cancelled payout of fees out of the fees again if the bank makes it', async () => {
  const ada = await api.customer({ balances: { GBP: '9000000' } });
  const large = await succeed(ada.pay(BUSINESS, '900000'));
  await succeed(rita.post(`/admin/${large.id}/approve`, {}));
  await api.advance(1);
  const proposal = { currency: 'GBP', amount: '66', to: BUSINESS, note };
  const proposed = await succeed(rita.post('/admin/corrections/fee-payouts', proposal));
  await succeed(decide(omar, proposed));
  await sendFiles();
  const { feesEarned } = await readPounds();
  wait(3 * 86_400);
  await raiseOverduePayments(api.context);
  await succeed(resolve(await findOpen('66.00'), 'cancel_payout'));
  await book({ amount: '66', mark: 'DBIT', endToEndId: toEndToEndId(proposed.id) });
  expect(await readPounds()).toMatchObject({ feesEarned });
});

it.each([
  ['refunds', false, ['failed', '1000.00']],
  ['leaves to a reviewer, if reimbursed,', true, ['completed', '1000.00']],
])(
  '%s a payment that a reviewer confirmed and the bank then rejects',
  async (_, isReimbursed, end) => {
    const { ada, endToEndId, state } = await duePayment();
    await sendFiles();
    wait(3 * 86_400);
    await raiseOverduePayments(api.context);
    await succeed(resolve(await findOpen('200.00'), 'confirm_paid'));
    if (isReimbursed) {
      const [{ id: transactionId }] = (await succeed(ada.get('/transactions'))).items;
      const { id } = await succeed(
        ada.post('/cases', { kind: 'scam', text: 'A scam', transactionId }),
      );
      await succeed(
        decide(omar, await succeed(rita.post(`/admin/cases/${id}/reimburse`, { note }))),
      );
    }
    const rejection = pain002({ payments: [{ id: endToEndId, reason: 'AC04' }] });
    await Promise.all([upload(rejection), upload(rejection)]);
    expect(await state()).toEqual(end);
    // Money that leaves the bank after a refund must not pass unnoticed.
    const { unmatched } = await book({ amount: '200', mark: 'DBIT', endToEndId });
    expect(unmatched).toBe(isReimbursed ? 0 : 1);
  },
);
