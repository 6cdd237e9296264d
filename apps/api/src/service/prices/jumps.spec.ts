import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { importPrices, setPrice } from '#service/review/price-decisions.service';
import { succeed, type Customer } from '#testing/client';
import { takeLoan } from '#testing/lending';
import { useTestApi } from '#testing/test-api';
import { isJump } from './jumps';
import { readPrices } from './prices.service';

const api = useTestApi();
const GRETA = { iban: 'DE89370400440532013000', name: 'Greta Beispiel' };
let rita: Customer;
beforeAll(async () => void (rita = await api.reviewer()));
beforeEach(async () => {
  await api.advance(24 * 3600);
  await api.holdPrice('EUR', '0.8612');
  await api.holdPrice('ETH', '2400');
});

const feed = (asset: string, gbp: string) => succeed(rita.put(`/admin/prices/${asset}`, { gbp }));
const upload = (file: string) =>
  succeed(rita.post('/admin/prices/import', file, { 'content-type': 'text/csv' }));
const listHeld = async () => (await succeed(rita.get('/admin/held-prices'))).items;
const decide = async (verdict: string, asset: string, gbp: string, who = rita) =>
  (await who.post(`/admin/held-prices/${asset}/${verdict}`, { gbp })).body;
const hoursAgo = (hours: number) => after(api.context.clock.now(), -hours * HOUR_MS).toISOString();

async function quote(fromAsset: string) {
  const { body } = await rita.post('/quotes', { fromAsset, toAsset: 'GBP', fromAmount: '1' });
  return body.rate ?? body.code;
}

it.each([
  ['EUR', '0.84', '0.8', false],
  ['EUR', '0.840001', '0.8', true],
  ['EUR', '0.76', '0.8', false],
  ['EUR', '0.759999', '0.8', true],
  ['ETH', '2600', '2000', false],
  ['ETH', '2600.01', '2000', true],
  ['ETH', '1400', '2000', false],
  ['ETH', '1399.99', '2000', true],
  ['AUD', '1.5', undefined, false],
  ['AUD', '1.51', undefined, true],
  ['AUD', '0.17', undefined, false],
  ['AUD', '0.16', undefined, true],
  ['ETH', '2.4', undefined, false],
] as const)('%s at %s after %s is a jump: %s', (asset, gbp, before, jumps) => {
  expect(isJump({ asset, gbp }, before)).toBe(jumps);
});

describe('while a price is held', () => {
  it('nothing is converted, however often it is fed, until one in range arrives', async () => {
    const ada = await api.customer({ balances: { GBP: '100' } });
    await feed('EUR', '0.08612');
    const held = { gbp: '0.08612', previous: '0.8612', change: '-90.00', fedByHandle: rita.handle };
    expect(await feed('EUR', '0.08612')).toMatchObject({ imported: 0, held: [held] });
    expect(await listHeld()).toMatchObject([held]);
    expect(await quote('EUR')).toBe('price_unavailable');
    const converted = await ada.pay(GRETA, '10', { recipientCurrency: 'EUR' });
    expect(converted.body.code).toBe('price_unavailable');

    expect(await feed('EUR', '0.87')).toEqual({ imported: 1, held: [], skipped: [] });
    expect([await quote('EUR'), await listHeld()]).toEqual(['0.87', []]);
  });

  it.each([
    ['0.08612', '11611', 'pending'],
    ['0.08612', '11612', 'flagged'],
    ['2', '5000', 'pending'],
    ['2', '5000.01', 'flagged'],
  ])('the 24-hour total uses the higher: at %s, %s EUR is %s', async (gbp, amount, status) => {
    const ada = await api.customer({ balances: { EUR: '20000' } });
    await feed('EUR', gbp);
    expect((await succeed(ada.pay(GRETA, amount, { currency: 'EUR' }))).status).toBe(status);
  });

  it('no collateral is sold, until a reviewer confirms it', async () => {
    const loan = await takeLoan(await api.customer({ balances: { ETH: '1' } }), '1000');
    expect((await upload('asset,gbp\nETH,2.400\nEUR,0.86')).imported).toBe(1);
    await api.advance(10);
    expect((await loan.now()).status).toBe('active');

    await feed('ETH', '1000');
    expect((await decide('confirm', 'ETH', '2.4')).code).toBe('case_changed');
    await feed('ETH', '1010');
    expect((await decide('confirm', 'ETH', '1000')).action).toBe('confirmed_price');
    expect((await decide('discard', 'ETH', '1000')).code).toBe('already_decided');
    await api.advance(10);
    expect([await quote('ETH'), (await loan.now()).status]).toEqual(['1010', 'liquidated']);
  });

  it('discarding it, or the sandbox’s control, ends the hold', async () => {
    await feed('EUR', '8.612');
    await decide('discard', 'EUR', '8.612');
    expect(await quote('EUR')).toBe('0.8612');
    await feed('EUR', '8.612');
    await api.holdPrice('EUR', '0.1');
    expect([await quote('EUR'), await listHeld()]).toEqual(['0.1', []]);
  });
});

describe('a file of several times', () => {
  beforeEach(() => api.advance(6 * 3600));

  it('is read in order of time, and skips a jump that a later price overtakes', async () => {
    const rows = [`0.92,${hoursAgo(1)}`, `0.089,${hoursAgo(2)}`, `0.89,${hoursAgo(3)}`];
    const reply = await upload(`asset,gbp,at\n${rows.map(row => `EUR,${row}`).join('\n')}`);
    expect(reply).toMatchObject({ imported: 2, held: [], skipped: [{ gbp: '0.089' }] });
    expect(await quote('EUR')).toBe('0.92');
  });

  it('holds a jump that is dated earlier, or replaces the latest price', async () => {
    const at = hoursAgo(2);
    await upload(`asset,gbp,at\nEUR,0.86,${at}`);
    expect((await upload(`asset,gbp,at\nEUR,0.086,${at}`)).held).toHaveLength(1);
    await upload(`asset,gbp,at\nEUR,0.85,${hoursAgo(3)}`);
    expect(await quote('EUR')).toBe('price_unavailable');
    await upload(`asset,gbp,at\nEUR,0.861,${at}`);
    expect(await quote('EUR')).toBe('0.861');
  });
});

it('holds a live service’s first price for a currency if it is far from its reference', async () => {
  const live: Context = { ...api.context, config: { ...api.context.config, sandbox: undefined } };
  await setPrice(live, rita.id, { asset: 'SGD', gbp: '0.058' });
  await setPrice(live, rita.id, { asset: 'USD', gbp: '0.9' });
  const board = await readPrices(live, live.db);
  expect([board.highest('SGD'), board.fresh('SGD').isOk()]).toEqual([undefined, false]);
  expect(board.fresh('USD').isOk()).toBe(true);
});

it('logs who set, confirmed and discarded prices, apart from the cases', async () => {
  const ravi = await api.reviewer();
  await importPrices(api.context, null, Buffer.from('asset,gbp\nEUR,0.87\nETH,24'));
  await decide('discard', 'ETH', '24');
  await feed('EUR', '0.95');
  await decide('confirm', 'EUR', '0.95', ravi);

  const { items } = await succeed(rita.get('/admin/log?about=prices&limit=5'));
  expect(items.map(entry => [entry.action, entry.reviewerHandle, entry.note])).toEqual([
    ['confirmed_price', ravi.handle, 'EUR at £0.95, after £0.87'],
    ['held_price', rita.handle, 'EUR at £0.95, after £0.87'],
    ['discarded_price', rita.handle, 'ETH at £24, after £2400'],
    ['held_price', null, 'ETH at £24, after £2400'],
    ['set_prices', null, 'EUR at £0.87'],
  ]);
  expect((await succeed(rita.get('/admin/log?about=cases'))).items).toEqual([]);
});
