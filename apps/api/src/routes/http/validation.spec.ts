import { expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';

const api = useTestApi();

it('takes a blank filter as no filter', async () => {
  const ada = await api.customer({ balances: { GBP: '10' } });
  const { items } = await succeed(ada.get('/transactions?type&wallet=&from=&to=&limit=&cursor='));
  expect(items).toHaveLength(1);
});

it('still asks for a required field that is blank', async () => {
  const ada = await api.customer();
  expect((await ada.get('/prices?asset=')).body).toMatchObject({ status: 400, field: 'asset' });
});

it('never takes a bare dryRun for a real import', async () => {
  const rita = await api.reviewer();
  const reply = await rita.post('/admin/market-offers/import?dryRun', 'code,title', {
    'content-type': 'text/csv',
  });
  expect(reply.body).toMatchObject({ status: 400, field: 'dryRun' });
});
