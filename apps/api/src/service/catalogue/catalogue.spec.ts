import { expect, it } from 'vitest';
import { inLondon } from '#lib/time/clock';
import { succeed } from '#testing/client';
import { useTestMarket } from '#testing/test-market';
import { readCatalogue } from './catalogue-cache';

const market = useTestMarket();
const { api, search, kept, edit } = market;
const inDays = (days: number) => inLondon(api.context.clock.now()).plus({ days }).toISODate();

async function createSaver(code: string) {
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
  const saver = await createSaver('savings-11');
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

it('keeps both of two edits, and refuses only one that changes the same field', async () => {
  const { id, fields } = await kept('savings-08');
  const patch = (field: string, value: string) =>
    market.reviewer.patch(`/admin/market-offers/${id}`, {
      cells: { [field]: value },
      expected: { [field]: fields[field] },
    });
  await succeed(patch('aer', '4.3'));
  await succeed(patch('summary', 'Give notice.'));
  await succeed(patch('aer', '4.30%'));

  expect((await patch('aer', '4.5')).body).toMatchObject({
    code: 'terms_changed',
    conflicts: [{ field: 'aer', from: '4.35', to: '4.30' }],
  });
  expect((await kept('savings-08')).fields).toMatchObject({ aer: '4.30', summary: 'Give notice.' });
});

it('keeps a colleague’s change to a partner', async () => {
  const partner = await partnerNamed('Wendlecote');
  const put = (field: string, value: string) =>
    market.reviewer.put(`/admin/market-partners/${partner.id}`, {
      ...partner,
      [field]: value,
      expected: { [field]: partner[field] },
    });
  await succeed(put('legalName', 'Wendlecote plc'));
  await succeed(put('firmReference', '0000777'));

  expect((await put('legalName', 'Other plc')).body.conflicts).toMatchObject([
    { field: 'legalName', to: 'Wendlecote plc' },
  ]);
  expect(await partnerNamed('Wendlecote')).toMatchObject({
    legalName: 'Wendlecote plc',
    firmReference: '0000777',
  });
});

it('tells a saver what changes while an offer is closed, and that it is back', async () => {
  const saver = await createSaver('savings-12');
  await succeed(edit('savings-12', { status: 'paused', aer: '4' }));
  await succeed(edit('savings-12', { status: 'ended' }));
  await succeed(edit('savings-12', { aer: '3.5' }));
  await succeed(edit('savings-12', { status: 'published', protection: 'unprotected' }));

  const told = (await saver.news()).map(({ type, body }) => `${type}: ${body}`).reverse();
  expect(told.map(line => line.replace('Five Year Fixed Bond from Tarnwold ', ''))).toEqual([
    'offer_changed: has changed its AER from 4.30% to 4.00%.',
    'offer_closed: is not available for now.',
    'offer_closed: is no longer available.',
    'offer_changed: has changed its AER from 4.00% to 3.50%. It is no longer available.',
    'offer_reopened: is available again.',
    'offer_changed: is no longer protected by the FSCS.',
  ]);
});

it('shows a change at once in another process that has the catalogue in memory', async () => {
  const other = { ...api.context };
  const { id } = await kept('savings-04');
  await readCatalogue(other);
  await succeed(edit('savings-04', { aer: '5.5' }));
  expect((await readCatalogue(other)).offer(id)?.fields.aer).toBe('5.50');
});

it('keeps a paused offer readable, but does not let it be opened', async () => {
  const saver = await createSaver('loan-03');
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
  const saver = await createSaver('insurance-01');
  await succeed(edit('insurance-01', { endsOn: inDays(0) }));
  expect((await saver.open()).status).toBe(200);
  await api.advance(25 * 3600);
  await api.advance(25 * 3600);

  expect((await kept('insurance-01')).fields.status).toBe('ended');
  expect((await saver.open()).body.detail).toMatch(/has ended/);
  expect(await saver.news()).toMatchObject([{ type: 'offer_closed' }]);
});

it('pauses and resumes a partner’s offers with the partner', async () => {
  const saver = await createSaver('investment-01');
  const { id } = await partnerNamed('Marlspire');
  const pause = (paused: boolean) =>
    succeed(market.reviewer.put(`/admin/market-partners/${id}/paused`, { paused }));
  await pause(true);
  await pause(true);

  expect(await search('q=marlspire')).toEqual([]);
  expect((await kept('investment-01')).heldBack).toBe('partner_paused');
  expect(await saver.news()).toHaveLength(1);
  await pause(false);
  await pause(false);
  expect(await search('q=marlspire')).toHaveLength(2);
  expect(await saver.news()).toMatchObject([{ type: 'offer_reopened' }, { type: 'offer_closed' }]);
});

it('checks a partner’s details, and carries a new name to its offers', async () => {
  const partner = await partnerNamed('Selkwater');
  const put = (change: object) =>
    market.reviewer.put(`/admin/market-partners/${partner.id}`, { ...partner, ...change });
  for (const change of [
    { firmReference: '12345' },
    { name: 'TARNWOLD' },
    { domains: ['selkwater.example', 'co.uk'] },
    { domains: ['selkwater.example', 'github.io'] },
    { domains: ['selkwater.example', 'https://bit.ly/selk'] },
    { name: 'Pay Day Selkwater' },
    { domains: ['other.example'] },
    { registerCheckedOn: inDays(1) },
  ]) {
    expect((await put(change)).body.field).toBe(Object.keys(change)[0]);
  }

  const renamed = await put({ name: 'Selk', domains: ['https://www.Selkwater.example/home'] });
  expect(renamed.body).toMatchObject({ domains: ['selkwater.example'], publishedOffers: 3 });
  expect((await kept('insurance-02')).fields.partner).toBe('Selk');
});

it('refuses to rename a lender to a promise that its live loans could not make', async () => {
  const partner = await partnerNamed((await kept('loan-04')).fields.partner);
  const { body } = await market.reviewer.put(`/admin/market-partners/${partner.id}`, {
    ...partner,
    name: 'No Credit Check Loans',
  });
  expect(body).toMatchObject({ field: 'name', detail: expect.stringContaining('promise') });
  expect((await kept('loan-04')).fields.partner).toBe(partner.name);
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
