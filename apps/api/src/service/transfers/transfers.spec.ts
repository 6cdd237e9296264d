import { describe, expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const pair = (GBP = '100') =>
  Promise.all([
    api.customer({ balances: { GBP, BTC: '1' } }),
    api.customer({ legalName: 'Ben Whitlock' }),
  ]);
const many = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));

describe('paying by handle', () => {
  it('moves the money for free, and both logs and the payee’s inbox show it', async () => {
    const [sender, payee] = await pair();
    const reference = 'Żółć Тест <b>&';
    const paid = await succeed(
      sender.pay({ handle: `@${payee.handle.toUpperCase()}` }, '40', { reference }),
    );
    expect(paid).toMatchObject({
      status: 'completed',
      amount: '40.00',
      fee: '0.00',
      total: '40.00',
      recipientGets: '40.00',
      payeeName: 'Ben W.',
    });
    expect(await succeed(sender.get(`/transfers/${paid.id}`))).toEqual(paid);
    expect([await sender.balance(), await payee.balance()]).toEqual(['60.00', '40.00']);
    const latest = async user => (await succeed(user.get('/transactions'))).items[0];
    expect(await latest(sender)).toMatchObject({
      type: 'p2p_out',
      amount: '-40.00',
      transferId: paid.id,
      reference,
    });
    expect(await latest(payee)).toMatchObject({
      type: 'p2p_in',
      amount: '40.00',
      transferId: paid.id,
      reference,
    });
    expect((await payee.notifications())[0]).toMatchObject({
      type: 'payment_received',
      title: 'You received £40.00',
    });
  });

  it('wakes the payee’s waiting app', async () => {
    const [sender, payee] = await pair();
    const waiting = payee.get('/notifications/latest?after=0');
    await succeed(sender.pay(payee, '1'));
    expect((await waiting).body.latest.type).toBe('payment_received');
  });

  it('opens an ADA wallet only when ADA arrives', async () => {
    const [sender, payee] = [await api.customer({ balances: { ADA: '5' } }), await api.customer()];
    await sender.pay(payee, '6', { currency: 'ADA' });
    expect(await payee.wallet('ADA')).toBeUndefined();
    await succeed(sender.pay(payee, '0.5', { currency: 'ADA' }));
    expect(await payee.balance('ADA')).toBe('0.50000000');
  });

  it.each([
    ['100.01', {}, 'insufficient_funds'],
    ['0', {}, 'invalid_amount'],
    ['-5', {}, 'invalid_amount'],
    ['1.001', {}, 'invalid_amount'],
    ['9'.repeat(40), {}, 'invalid_amount'],
    [0.1, {}, 'invalid_amount'],
    ['0.000000001', { currency: 'BTC' }, 'invalid_amount'],
    ['1', { currency: 'XYZ' }, 'invalid_request'],
    ['1', { reference: 'a\0b' }, 'invalid_request'],
    ['1', { to: { handle: 'nobody_here' } }, 'recipient_not_found'],
    ['1', { to: {} }, 'invalid_recipient'],
    ['1', { recipientCurrency: 'BTC' }, 'invalid_recipient'],
    ['1', { expected: { fee: '0.50', recipientGets: '1.00' } }, 'terms_changed'],
  ])('refuses %j with %j as %s, and moves nothing', async (amount, more, code) => {
    const [sender, payee] = await pair();
    const reply = await sender.pay(payee, amount, more);
    expect(reply.body.code).toBe(code);
    expect(reply.headers.get('content-type')).toContain('application/problem+json');
    expect(await sender.balance()).toBe('100.00');
  });

  it('refuses oneself, the unverified on either side, and a token alone', async () => {
    const [[sender, payee], newcomer] = [await pair(), await api.newcomer()];
    expect((await sender.pay(sender, '1')).body.code).toBe('self_payment');
    expect((await sender.pay(newcomer, '1')).body.code).toBe('recipient_not_found');
    expect((await newcomer.pay(payee, 'nonsense')).body.code).toBe('kyc_required');
    expect((await sender.pay(payee, '1', {}, { confirmation: undefined })).body.code).toBe(
      'confirmation_required',
    );
    expect((await sender.pay(payee, '1', {}, { confirmation: 'pin 000001' })).body).toMatchObject({
      code: 'wrong_pin',
      attemptsLeft: 4,
    });
    expect(await sender.balance()).toBe('100.00');
  });

  it('counts only payments to nobody as look-ups', async () => {
    const [sender, payee] = await pair();
    const misses = await many(65, index => sender.pay({ handle: `nobody_${index}` }, '1'));
    expect(misses.filter(reply => reply.body.code === 'rate_limited')).toHaveLength(5);
    await succeed(sender.pay(payee, '1'));
  });
});

describe('payments at the same moment', () => {
  it('lets exactly 10 of 100 through a balance that fits 10', async () => {
    const [sender, payee] = await pair();
    const replies = await many(100, () => sender.pay(payee, '10'));
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(10);
    expect(replies.filter(reply => reply.body.code === 'insufficient_funds')).toHaveLength(90);
    expect([await sender.balance(), await payee.balance()]).toEqual(['0.00', '100.00']);
  });

  it('makes one payment of 50 calls with one key', async () => {
    const [sender, payee] = await pair();
    const replies = await many(50, () => sender.pay(payee, '10', {}, { 'idempotency-key': 'one' }));
    expect(
      new Set(replies.map(reply => `${reply.status} ${JSON.stringify(reply.body)}`)).size,
    ).toBe(1);
    expect(await payee.balance()).toBe('10.00');
  });
});

describe('idempotency keys', () => {
  const key = { 'idempotency-key': 'k/1' };
  const abandon = (user, name = 'k/1') =>
    succeed(user.post(`/operations/${encodeURIComponent(name)}/abandon`));

  it('are their user’s own, stay free after a refusal, and fit one request', async () => {
    const [sender, payee] = await pair();
    expect((await sender.pay(payee, '500', {}, key)).body.code).toBe('insufficient_funds');
    await succeed(sender.pay(payee, '5', {}, key));
    expect((await sender.pay(payee, '6', {}, key)).body.code).toBe('idempotency_key_reused');
    await succeed(payee.pay(sender, '1', {}, key));
    expect((await sender.pay(payee, '5', {}, { 'idempotency-key': undefined })).body.code).toBe(
      'invalid_request',
    );
  });

  it('tell a lost reply from a lost request', async () => {
    const [sender, payee] = await pair();
    await api.sandbox.post('/sandbox/faults', {
      route: 'POST /transfers',
      mode: 'fail_after',
      times: 1,
    });
    expect((await sender.pay(payee, '5', {}, key)).status).toBe(503);
    expect(await abandon(sender)).toMatchObject({ outcome: 'done', result: { amount: '5.00' } });

    expect(await abandon(sender, 'late')).toEqual({ outcome: 'abandoned' });
    expect((await sender.pay(payee, '5', {}, { 'idempotency-key': 'late' })).body.code).toBe(
      'operation_abandoned',
    );
    expect(await payee.balance()).toBe('5.00');
  });

  it('go to exactly one of a payment and its abandon', async () => {
    const [sender, payee] = await pair();
    const races = await many(30, index =>
      Promise.all([
        sender.pay(payee, '1', {}, { 'idempotency-key': `r${index}` }),
        abandon(sender, `r${index}`),
      ]),
    );
    for (const [paid, settled] of races)
      expect(settled.outcome).toBe(paid.status === 200 ? 'done' : 'abandoned');
    expect(Number(await payee.balance())).toBe(
      races.filter(([paid]) => paid.status === 200).length,
    );
  });
});
