import { describe, expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();

const sandboxBank = (accountNumber: string, name: string) => ({
  sortCode: '990000',
  accountNumber,
  name,
});
const LANDLORD = sandboxBank('10000001', 'Juniper Lettings Ltd');
const listPayees = async (who: any) => (await succeed(who.get('/payees'))).items;

describe('reading a recipient', () => {
  it.each([
    ['de89\u00A03704 0044 0532 0130 00\n', { iban: 'DE89370400440532013000' }],
    ['\u202D08\u201399\u201399\u202C 66374958', { sortCode: '089999', accountNumber: '66374958' }],
    [
      'Hi!\nSort code: 08-99-99\nAccount number: 66374958\nThanks',
      { sortCode: '089999', accountNumber: '66374958' },
    ],
    [' @Flat_Two\u200B', { handle: 'flat_two' }],
  ])('normalises %j, without asking whether they exist', async (text, to) => {
    const ada = await api.customer();
    expect(await succeed(ada.post('/recipients/resolve', { text }))).toEqual({ to });
  });

  it('reads what a payment link asks for', async () => {
    const ada = await api.customer();
    const text = 'https://pay.example/app/pay?to=sam&amount=12.5&currency=EUR&reference=Lunch';
    expect(await succeed(ada.post('/recipients/resolve', { text }))).toEqual({
      to: { handle: 'sam' },
      amount: '12.50',
      currency: 'EUR',
      reference: 'Lunch',
    });
  });

  it.each([
    ['stray marks', 'DE89#3704?0044 0532 0130 00'],
    ['a look-alike letter', '@fl\u0430t_two'],
    ['nothing', ''],
    ['a whole document', 'x '.repeat(5000)],
  ])('refuses %s', async (_, text) => {
    const { status, body } = await (await api.customer()).post('/recipients/resolve', { text });
    expect([status, body.code]).toEqual([400, 'invalid_recipient']);
  });
});

describe('checking a payee', () => {
  it('shows a shortened name for a handle and for a Florin bank account', async () => {
    const ada = await api.customer();
    const sam = await api.customer({ legalName: 'Samira Jane Okafor' });
    const { iban } = await succeed(sam.post('/bank-accounts', { currency: 'EUR' }));

    for (const to of [
      { handle: sam.handle },
      { iban, name: 'Samira Jane Okafor' },
      { iban, name: 'Samira O.' },
    ]) {
      const check = await succeed(ada.post('/recipients/check', { to }));
      expect(check).toEqual({ to, result: 'florin', name: 'Samira O.', accountName: null });
    }
    for (const [name, result, accountName] of [
      ['Somebody Else', 'no_match', null],
      ['Samira Smith', 'no_match', null],
      ['S Okafor', 'close_match', 'Samira O.'],
    ]) {
      const to = { iban, name };
      const check = await succeed(ada.post('/recipients/check', { to }));
      expect(check).toEqual({ to, name, result, accountName, onFlorin: true });
    }
  });

  it.each([
    [sandboxBank('10000005', 'Katherine Doyle'), 'match', null],
    [sandboxBank('10000005', 'Katharine Doyle'), 'close_match', 'Katherine Doyle'],
    [sandboxBank('10000005', 'Somebody Else'), 'no_match', null],
    [{ sortCode: '089999', accountNumber: '66374958', name: 'Kim Low' }, 'unavailable', null],
  ])("gives the bank's answer about %j", async (to, result, accountName) => {
    const ada = await api.customer();
    const check = await succeed(ada.post('/recipients/check', { to }));
    expect(check).toEqual({ to, result, name: to.name, accountName });
  });

  it('refuses yourself, and finds no one who is unverified', async () => {
    const [ada, newcomer] = await Promise.all([api.customer(), api.newcomer()]);
    const codeFor = async (who: any, handle: string) =>
      (await who.post('/recipients/check', { to: { handle } })).body.code;
    expect(await codeFor(ada, ada.handle)).toBe('self_payment');
    expect(await codeFor(ada, newcomer.handle)).toBe('recipient_not_found');
    expect(await codeFor(newcomer, ada.handle)).toBe('kyc_required');
  });

  it('limits look-ups, saving included, but never of someone already paid', async () => {
    const ada = await api.customer({ balances: { GBP: '10' } });
    const [friend, stranger] = await Promise.all([api.customer(), api.customer()]);
    await succeed(ada.pay(friend, '1'));
    const to = { handle: stranger.handle };
    for (let tries = 0; tries < 60; tries += 1)
      await succeed(ada.post('/recipients/check', { to }));

    const refused = await ada.post('/recipients/check', { to });
    expect(refused.body.code).toBe('rate_limited');
    expect(refused.headers.get('retry-after')).toMatch(/^\d+$/);
    expect((await ada.post('/payees', { to })).body.code).toBe('rate_limited');
    await succeed(ada.post('/recipients/check', { to: { handle: friend.handle } }));
  });
});

describe('the list of payees', () => {
  it('has each payee once, newest first, with their last reference', async () => {
    const ada = await api.customer({ balances: { GBP: '100' } });
    const sam = await api.customer({ legalName: 'Sam Tan' });
    await succeed(ada.pay(LANDLORD, '1', { reference: 'May' }));
    await succeed(ada.pay(sam, '1'));
    await succeed(ada.pay({ ...LANDLORD, sortCode: '99-00-00' }, '1', { reference: 'June' }));

    const recent = { savedId: null, lastPaidAt: expect.stringMatching(/Z$/) };
    expect(await listPayees(ada)).toEqual([
      { ...recent, to: LANDLORD, name: LANDLORD.name, lastReference: 'June' },
      { ...recent, to: { handle: sam.handle }, name: 'Sam T.', lastReference: '' },
    ]);
    expect(await listPayees(sam)).toEqual([]);
  });

  it('puts a saved payee first, once, until their owner removes them', async () => {
    const ada = await api.customer({ balances: { GBP: '100' } });
    const sam = await api.customer();
    await succeed(ada.pay(LANDLORD, '1', { reference: 'Rent' }));
    await succeed(ada.pay(sam, '1'));
    const { id } = await succeed(ada.post('/payees', { to: LANDLORD }));
    const renamed = { ...LANDLORD, name: 'Juniper Lettings' };
    expect(await succeed(ada.post('/payees', { to: renamed }))).toEqual({ id });

    expect(await listPayees(ada)).toMatchObject([
      { savedId: id, to: renamed, lastReference: 'Rent' },
      { savedId: null },
    ]);
    expect((await sam.delete(`/payees/${id}`)).status).toBe(404);
    expect((await ada.delete(`/payees/${id}`)).status).toBe(204);
    expect(await listPayees(ada)).toMatchObject([
      { savedId: null },
      { savedId: null, to: LANDLORD },
    ]);
  });

  it('holds 200 saved payees and no more', async () => {
    const ada = await api.customer();
    const rows = Array.from({ length: 199 }, (_, index) => ({
      id: crypto.randomUUID(),
      userId: ada.id,
      payeeKey: `key ${index}`,
      payee: { handle: `payee_${index}` },
      payeeName: `Payee ${index}`,
    }));
    await api.context.db.insertInto('savedPayees').values(rows).execute();

    const replies = await Promise.all(
      ['10000001', '10000002'].map(number =>
        ada.post('/payees', { to: sandboxBank(number, 'Jo') }),
      ),
    );
    expect(replies.map(({ body }) => body.code).sort()).toEqual(['limit_exceeded', undefined]);
    expect(await listPayees(ada)).toHaveLength(200);
  });
});
