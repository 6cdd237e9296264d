import { describe, expect, it } from 'vitest';
import { inLondon } from '#lib/time/clock';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();
const GERMAN = { iban: 'DE89370400440532013000', name: 'Greta Beispiel' };

async function wealthy() {
  const [sender, payee] = [
    await api.customer({ balances: { GBP: '50000', ETH: '10' } }),
    await api.customer(),
  ];
  const pay = (amount, more?) => succeed(sender.pay(payee, amount, more));
  return {
    sender,
    payee,
    pay,
    readStatus: async (amount, more?) => (await pay(amount, more)).status,
  };
}

describe('the daily total', () => {
  it.each([
    [['10000.00'], ['completed']],
    [['10000.01'], ['flagged']],
    [
      ['6000', '4000', '0.01'],
      ['completed', 'completed', 'flagged'],
    ],
    [
      ['12000', '1'],
      ['flagged', 'flagged'],
    ],
  ])('makes %j go as %j', async (amounts, statuses) => {
    const { readStatus } = await wealthy();
    for (const [index, amount] of amounts.entries())
      expect(await readStatus(amount)).toBe(statuses[index]);
  });

  it('rolls over 24 hours, not at midnight', async () => {
    const { readStatus } = await wealthy();
    const now = inLondon(api.context.clock.now());
    await api.advance(
      Math.round(now.plus({ days: 1 }).set({ hour: 23, minute: 50 }).diff(now).as('seconds')),
    );
    expect(await readStatus('6000')).toBe('completed');
    await api.advance(20 * 60);
    expect(await readStatus('6000')).toBe('flagged');
    await api.advance(24 * 3600 - 10 * 60);
    expect(await readStatus('4000')).toBe('completed');
    expect(await readStatus('0.01')).toBe('flagged');
  });

  it('flags exactly one of two at once', async () => {
    const { readStatus } = await wealthy();
    expect((await Promise.all([readStatus('6000'), readStatus('6000')])).sort()).toEqual([
      'completed',
      'flagged',
    ]);
  });

  it('adds every asset and rail at its value when sent, without fees', async () => {
    const { sender, readStatus } = await wealthy();
    await api.holdPrice('ETH', '2000');
    expect(await readStatus('2', { currency: 'ETH' })).toBe('completed');
    await api.holdPrice('ETH', '9000');
    expect((await succeed(sender.pay(GERMAN, '6000'))).status).toBe('pending');
    expect(await readStatus('0.00000001', { currency: 'ETH' })).toBe('flagged');
  });

  it('leaves out what was undone or rejected', async () => {
    const { sender, pay, readStatus } = await wealthy();
    await succeed(sender.post(`/transfers/${(await succeed(sender.pay(GERMAN, '9000'))).id}/undo`));
    await succeed(
      (await api.reviewer()).post(`/admin/${(await pay('12000')).id}/reject`, { note: 'No.' }),
    );
    expect(await readStatus('10000')).toBe('completed');
  });
});

describe('a flagged payment', () => {
  it('is out of the sender’s balance, unseen by the payee, and never says why', async () => {
    const { sender, payee, pay } = await wealthy();
    const flagged = await pay('12000');
    expect([await sender.balance(), await payee.balance()]).toEqual(['38000.00', '0.00']);
    expect(await payee.notifications()).toEqual([]);
    expect(Date.parse(flagged.review.newsBy) - Date.parse(flagged.createdAt)).toBe(86_400_000);
    expect(JSON.stringify([flagged, await sender.notifications()])).not.toMatch(
      /daily|limit|10,000|sanction/i,
    );
    expect((await sender.post(`/transfers/${flagged.id}/undo`)).body.code).toBe('wrong_state');
    expect((await succeed(sender.post(`/transfers/${flagged.id}/cancel-request`))).status).toBe(
      'flagged',
    );
  });

  it('keeps its rate until it is approved', async () => {
    const { sender } = await wealthy();
    await api.holdPrice('EUR', '0.80');
    const { id } = await succeed(sender.pay(GERMAN, '12000', { recipientCurrency: 'EUR' }));
    await api.holdPrice('EUR', '0.90');
    await succeed((await api.reviewer()).post(`/admin/${id}/approve`, {}));
    await api.advance(600);
    await api.advance(600);
    expect(await succeed(sender.get(`/transfers/${id}`))).toMatchObject({
      status: 'completed',
      recipientGets: '15000.00',
    });
  });
});
