import { beforeAll, describe, expect, it, vi } from 'vitest';
import { sandboxCardIssuer } from '#partners/card-issuer/sandbox-card-issuer';
import { succeed, type Customer } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();

beforeAll(async () => {
  await api.holdPrice('EUR', '0.85');
  await api.holdPrice('BTC', '70000');
});

const linkTo = async (who: Customer, asset: string) => ({ walletId: (await who.wallet(asset)).id });

async function holder(asset = 'GBP', balance = '100') {
  const who = await api.customer({ balances: { [asset]: balance } });
  await succeed(who.post('/card', await linkTo(who, asset)));
  return who;
}

const spend = (who: Customer, amount: string, currency = 'GBP', headers = {}) =>
  who.post('/sandbox/card-spends', { merchant: 'Corner Shop', amount, currency }, headers);

describe('the card', () => {
  it('is issued once, however often it is requested', async () => {
    const ada = await api.customer();
    expect(await succeed(ada.get('/card'))).toEqual({ card: null });
    const link = await linkTo(ada, 'GBP');
    const [first, second] = await Promise.all([1, 2].map(() => succeed(ada.post('/card', link))));
    expect(first).toMatchObject({ status: 'active', last4: expect.stringMatching(/^\d{4}$/) });
    expect(second).toEqual(first);
    expect((await ada.post('/card', await linkTo(ada, 'EUR'))).body.code).toBe('already_exists');
  });

  it('stays requested while the issuer is away, and is issued afterwards', async () => {
    vi.spyOn(sandboxCardIssuer, 'issue').mockRejectedValueOnce(new Error('Away'));
    const ada = await holder();
    expect((await ada.get('/card')).body.card).toMatchObject({ status: 'requested', last4: null });
    expect((await ada.post('/card/unfreeze')).body.code).toBe('wrong_state');
    expect((await spend(ada, '1')).body.code).toBe('card_declined');
    await api.advance(0);
    expect((await ada.get('/card')).body.card.status).toBe('active');
  });

  it.each(['FR', 'JE'])('is not offered in %s', async country => {
    const who = await api.customer({ country });
    const { body } = await who.post('/card', await linkTo(who, 'GBP'));
    expect(body.code).toBe('region_not_supported');
  });

  it('freezes on a token alone, and needs a confirmation for all else', async () => {
    const ada = await holder();
    const link = await linkTo(ada, 'EUR');
    const tokenAlone = { confirmation: undefined };
    expect((await ada.post('/card/freeze', {}, tokenAlone)).body.status).toBe('frozen');
    const replies = [
      await ada.post('/card', link, tokenAlone),
      await ada.post('/card/unfreeze', {}, tokenAlone),
      await ada.put('/card/wallet', link, tokenAlone),
      await spend(ada, '1', 'GBP', tokenAlone),
    ];
    expect(replies.map(({ body }) => body.code)).toEqual(Array(4).fill('confirmation_required'));
  });

  it("links to the holder's own wallets only", async () => {
    const [ada, bo] = [await holder(), await api.customer()];
    expect((await ada.put('/card/wallet', await linkTo(bo, 'GBP'))).status).toBe(404);
    expect((await bo.post('/card', await linkTo(ada, 'GBP'))).status).toBe(404);
    expect((await ada.put('/card/wallet', await linkTo(ada, 'FLN'))).body.linkedAsset).toBe('FLN');
  });
});

describe('a purchase with the card', () => {
  it.each([
    ['GBP', '100', '12.34', 'GBP', '87.66'],
    // 10.01 EUR costs 8.5085, so 8.51, and the fee is 0.09.
    ['GBP', '100', '10.01', 'EUR', '91.40'],
    ['FLN', '100', '20', 'GBP', '79.80000000'],
    // 0.000142857… rounds up to 0.00014286, and the fee is 0.00000143.
    ['BTC', '1', '10', 'GBP', '0.99985571'],
  ])('from %s %s, of %s %s, leaves %s', async (asset, balance, amount, currency, left) => {
    const ada = await holder(asset, balance);
    await succeed(spend(ada, amount, currency));
    expect(await ada.balance(asset)).toBe(left);
  });

  it('is declined while the card is frozen, and the holder is told', async () => {
    const ada = await holder();
    await succeed(ada.post('/card/freeze'));
    expect((await spend(ada, '5')).body).toMatchObject({
      code: 'card_declined',
      detail: 'Declined. Your card is frozen.',
    });
    expect((await ada.notifications())[0].type).toBe('card_declined');
    await succeed(ada.post('/card/unfreeze'));
    await succeed(spend(ada, '5'));
    expect(await ada.balance()).toBe('95.00');
  });

  it('is declined when the fee does not fit', async () => {
    const ada = await holder('FLN', '100');
    expect((await spend(ada, '100')).body.detail).toMatch(/insufficient funds including fee/);
    expect(await ada.balance('FLN')).toBe('100.00000000');
  });

  it('never overdraws, and happens once for a key', async () => {
    const ada = await holder();
    const sameKey = { 'idempotency-key': 'once' };
    await Promise.all([1, 2, 3].map(() => succeed(spend(ada, '10', 'GBP', sameKey))));
    const replies = await Promise.all(Array.from({ length: 8 }, () => spend(ada, '30')));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(await ada.balance()).toBe('0.00');
  });
});
