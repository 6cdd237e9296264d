import { MAX_OPEN_REPORTS } from '@florin/contract';
import { expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { useTestMarket } from '#testing/test-market';

const market = useTestMarket();

it('prices a saved offer for the amount and term that it was saved with', async () => {
  const { customer, kept } = market;
  const [bond, loan] = [await kept('savings-10'), await kept('loan-02')];
  await succeed(customer.put(`/market-offers/${loan.id}/saved`));
  await succeed(customer.put(`/market-offers/${bond.id}/saved?amount=8000&termMonths=12`));
  const asSaved = {
    pricedFor: { amount: '8000.00', termMonths: 12 },
    illustration: { earnings: '372.00' },
  };

  const { items } = await succeed(customer.get('/market-offers/saved'));
  expect(items).toMatchObject([asSaved, { pricedFor: null, illustration: null }]);
  expect(await succeed(customer.get(`/market-offers/${bond.id}`))).toMatchObject(asSaved);
  const asked = await succeed(customer.get(`/market-offers/${bond.id}?amount=1000&termMonths=12`));
  expect(asked.illustration.earnings).toBe('46.50');
});

it('keeps each different report, up to a limit', async () => {
  const { id } = await market.kept('loan-03');
  const report = (note: string) =>
    market.customer.post(`/market-offers/${id}/reports`, { reason: 'other', note });
  for (const note of ['First', 'Second', 'First']) await succeed(report(note));
  const { items } = await succeed(market.reviewer.get(`/admin/market-offers/${id}/reports`));
  expect(items).toMatchObject([{ note: 'Second' }, { note: 'First' }]);

  for (let count = 2; count < MAX_OPEN_REPORTS; count += 1) await succeed(report(`${count}`));
  expect((await report('One more')).body.code).toBe('limit_exceeded');
});
