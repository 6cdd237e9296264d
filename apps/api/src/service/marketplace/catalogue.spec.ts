import { expect, it } from 'vitest';
import { inLondon } from '#lib/clock';
import { succeed } from '#testing/client';
import { useTestMarket } from '#testing/test-market';
import { readCatalogue } from './catalogue-cache';

const market = useTestMarket();
const { api, search, kept, edit } = market;
const inDays = (days: number) => inLondon(api.context.clock.now()).plus({ days }).toISODate();

async function saverOf(code: string) {
  const [saver, { id }] = [await api.customer(), await kept(code)];
  await succeed(saver.put(`/market-offers/${id}/saved`));
  const news = async () => (await saver.notifications()).filter(each => each.subject?.id === id);
  return { ...saver, news, offerId: id, open: () => saver.post(`/market-offers/${id}/open`) };
}

const partnerNamed = async (name: string) =>
  (await succeed(market.reviewer.get('/admin/market-partners'))).items.find(
    (partner: any) => partner.name === name,
  );

it('keeps a draft from customers until it is fit to publish and has started', async () => {
  const { fields } = await kept('savings-05');
  const cells = {
    ...fields,
    code: 'new-1',
    title: 'Newcomer',
    status: '',
    url: 'http://a.example',
  };
  const draft = await succeed(market.reviewer.post('/admin/market-offers', { cells }));
  const read = async () => (await market.customer.get(`/market-offers/${draft.id}`)).status;
  expect(draft).toMatchObject({ fields: { status: 'draft' }, obstacles: [{ field: 'url' }] });
  expect(await read()).toBe(404);

  expect((await edit('new-1', { status: 'published' })).body).toMatchObject({
    code: 'not_publishable',
    problems: [{ field: 'url', message: 'The link must start with https://.' }],
  });
  const scheduled = await edit('new-1', {
    status: 'published',
    url: fields.url,
    startsOn: inDays(1),
  });
  expect([scheduled.body.heldBack, await read()]).toEqual(['not_started', 404]);
  await api.advance(25 * 3600);
  expect(await search('q=newcomer')).toHaveLength(1);
  expect((await edit('new-1', { status: 'draft' })).body.field).toBe('status');
  expect((await edit('new-1', { code: 'savings-01' })).body.field).toBe('code');
});

it('tells savers of a new rate, not of new wording, and keeps the history', async () => {
  const saver = await saverOf('savings-11');
  await succeed(edit('savings-11', { summary: 'Locked for two years.', commission: '500' }));
  await succeed(edit('savings-11', { aer: '4.45%' }));
  await succeed(edit('savings-11', { aer: '4.2' }));
  const history = await succeed(
    market.reviewer.get(`/admin/market-offers/${saver.offerId}/history`),
  );

  expect(await saver.news()).toMatchObject([
    { type: 'offer_changed', body: expect.stringContaining('AER from 4.45% to 4.20%') },
  ]);
  expect(history.items).toMatchObject([
    { by: market.reviewer.handle, changes: [{ field: 'aer', from: '4.45', to: '4.20' }] },
    { changes: [{ field: 'summary' }, { field: 'commission', from: null }] },
    { created: true },
  ]);
});

it('lets only one of two edits of the same revision through', async () => {
  const { id, revision } = await kept('savings-09');
  const replies = await Promise.all(
    ['4.01', '4.02'].map(aer =>
      market.reviewer.patch(`/admin/market-offers/${id}`, { revision, cells: { aer } }),
    ),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

it('shows a change at once in another process that has the catalogue in memory', async () => {
  const other = { ...api.context };
  const { id } = await kept('savings-04');
  await readCatalogue(other);
  await succeed(edit('savings-04', { aer: '5.5' }));
  expect((await readCatalogue(other)).offer(id)?.fields.aer).toBe('5.50');
});

it('keeps a paused offer readable but shut', async () => {
  const saver = await saverOf('loan-03');
  await succeed(edit('loan-03', { status: 'paused' }));

  expect(await search('q=flex+loan')).toEqual([]);
  expect((await saver.open()).body.code).toBe('wrong_state');
  expect((await saver.get('/market-offers/saved')).body.items).toMatchObject([
    { availability: 'paused', url: null, saved: true },
  ]);
  expect(await saver.news()).toMatchObject([{ type: 'offer_closed' }]);
  await succeed(saver.delete(`/market-offers/${saver.offerId}/saved`));
  expect((await saver.get('/market-offers/saved')).body.items).toEqual([]);
});

it('ends an offer after its last day, and says so once', async () => {
  const saver = await saverOf('insurance-01');
  await succeed(edit('insurance-01', { endsOn: inDays(0) }));
  expect((await saver.open()).status).toBe(200);
  await api.advance(25 * 3600);
  await api.advance(25 * 3600);

  expect((await kept('insurance-01')).fields.status).toBe('ended');
  expect((await saver.open()).body.detail).toMatch(/has ended/);
  expect(await saver.news()).toMatchObject([{ type: 'offer_closed' }]);
});

it('pauses and resumes a partner’s offers with the partner', async () => {
  const saver = await saverOf('investment-01');
  const { id } = await partnerNamed('Marlspire');
  const pause = (paused: boolean) =>
    succeed(market.reviewer.put(`/admin/market-partners/${id}/paused`, { paused }));
  await pause(true);
  await pause(true);

  expect(await search('q=marlspire')).toEqual([]);
  expect((await kept('investment-01')).heldBack).toBe('partner_paused');
  expect(await saver.news()).toHaveLength(1);
  await pause(false);
  expect(await search('q=marlspire')).toHaveLength(2);
});

it('checks a partner’s details, and carries a new name to its offers', async () => {
  const partner = await partnerNamed('Selkwater');
  const put = (change: object) =>
    market.reviewer.put(`/admin/market-partners/${partner.id}`, { ...partner, ...change });
  for (const change of [
    { firmReference: '12345' },
    { name: 'TARNWOLD' },
    { domains: ['selkwater.example', 'co.uk'] },
    { domains: ['other.example'] },
    { registerCheckedOn: inDays(1) },
  ]) {
    expect((await put(change)).body.field).toBe(Object.keys(change)[0]);
  }

  const renamed = await put({ name: 'Selk', domains: ['https://www.Selkwater.example/home'] });
  expect(renamed.body).toMatchObject({ domains: ['selkwater.example'], publishedOffers: 3 });
  expect((await kept('insurance-02')).fields.partner).toBe('Selk');
});

it('sends a customer to a real partner’s own link', async () => {
  const details = { ...(await partnerNamed('Fenlarrow')), name: 'Aldercroft' };
  const partner = await succeed(market.reviewer.post('/admin/market-partners', details));
  const url = 'https://fenlarrow.example/save?product=1#top';
  const { id } = await succeed(edit('savings-05', { partner: 'aldercroft', url }));
  const opened = await succeed(market.customer.post(`/market-offers/${id}/open`));

  expect(partner.fictional).toBe(false);
  expect(opened.url).toBe(`https://fenlarrow.example/save?product=1&ref=${opened.reference}#top`);
});
