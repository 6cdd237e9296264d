import { expect, it } from 'vitest';
import { DAY_MS } from '#lib/time/clock';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const BANK = { sortCode: '089999', accountNumber: '66374958', name: 'Zoë Bright' };

const api = useTestApi();

it('does not spread a far-future date to other wallets, or let it delay a payment', async () => {
  const join = () => api.customer({ balances: { GBP: '100' } });
  const [ada, ben, cleo] = [await join(), await join(), await join()];
  api.context.clock.offsetMs = 28 * DAY_MS;
  await succeed(ada.pay(BANK, '10'));
  api.context.clock.offsetMs = 0;

  await succeed(ada.pay(ben, '1'));
  await succeed(cleo.pay(BANK, '10'));
  for (const customer of [ben, cleo]) {
    const [latest] = (await succeed(customer.get('/transactions'))).items;
    expect(Date.parse(latest.createdAt)).toBeLessThan(Date.now() + DAY_MS);
  }

  const next = await succeed(ada.pay(BANK, '5'));
  expect(next.undoSecondsLeft).toBe(15);
  await api.advance(16);
  const { timeline } = await succeed(ada.get(`/transfers/${next.id}`));
  expect(timeline.map(({ step }) => step)).toContain('sent_to_bank');
});
