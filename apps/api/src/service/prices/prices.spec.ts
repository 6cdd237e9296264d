import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { offerQuote } from '#service/exchange/exchange.service';
import { succeed } from '#testing/client';
import { useTestApi } from '#testing/test-api';
import { forcePrice } from './feed.service';
import { readHistory } from './history.service';

const api = useTestApi();
const CSV = { 'content-type': 'text/csv' };

describe('price history', () => {
  it.each([
    ['7d', 7, 169],
    ['30d', 30, 181],
  ])('covers %s and ends at the price that a quote uses', async (range, days, count) => {
    const ada = await api.customer();
    await api.holdPrice('BTC', '61234.5');
    const { points } = await succeed(ada.get(`/prices?asset=BTC&range=${range}`));
    expect(points).toHaveLength(count);
    expect(Date.parse(points.at(-1).at) - Date.parse(points[0].at)).toBe(days * DAY_MS);
    expect(new Set(points.map((point: any) => point.price)).size).toBeGreaterThan(100);
    const request = { fromAsset: 'BTC', toAsset: 'GBP', fromAmount: '1' };
    expect((await succeed(ada.post('/quotes', request))).rate).toBe(points.at(-1).price);
  });

  it('follows the prices that a reviewer feeds in, in any fiat currency', async () => {
    const rita = await api.reviewer();
    const at = after(api.context.clock.now(), -8 * DAY_MS).toISOString();
    const file = `asset,gbp,at\nLTC,80,${at}\nAUD,0.5,${at}`;
    expect((await rita.post('/admin/prices/import', file, CSV)).body.imported).toBe(2);
    await succeed(rita.put('/admin/prices/LTC', { gbp: '100' }));
    const { points, change } = await succeed(rita.get('/prices?asset=LTC&currency=AUD'));
    expect([points[0].price, points.at(-1).price, change]).toEqual(['160', '200', '25.00']);
  });

  it.each(['', 'asset=DOGE', 'asset=BTC&range=1y'])('refuses "%s"', async query => {
    expect((await (await api.customer()).get(`/prices?${query}`)).status).toBe(400);
  });
});

describe('the feed', () => {
  it('is for reviewers only', async () => {
    const ada = await api.customer();
    expect((await ada.put('/admin/prices/ETH', { gbp: '1' })).status).toBe(403);
    expect((await ada.post('/admin/prices/import', 'asset,gbp\nETH,1', CSV)).status).toBe(403);
  });

  it('saves nothing of a file with a bad row, or of one that is too large', async () => {
    const rita = await api.reviewer();
    const send = (file: string) => rita.post('/admin/prices/import', file, CSV);
    expect((await send('asset,gbp\nUNI,777\nETH,x')).body.code).toBe('invalid_file');
    expect((await send('asset,gbp\nUNI,777'.padEnd(2 ** 21 + 1))).status).toBe(413);
    expect((await rita.get('/prices?asset=UNI')).body.points.at(-1).price).not.toBe('777');
  });
});

describe('outside the sandbox', () => {
  const live = (): Context => ({
    ...api.context,
    config: { ...api.context.config, sandbox: undefined, features: ['exchange'] },
  });

  it('quotes fiat only, and only at a price under an hour old', async () => {
    const { id } = await api.customer();
    const quote = async (toAsset: 'SGD' | 'BTC') =>
      (
        await offerQuote(live(), id, 'exchange', { fromAsset: 'GBP', toAsset, fromAmount: '6' })
      ).match(
        ({ toAmount }) => toAmount,
        ({ code }) => code,
      );
    expect(await quote('BTC')).toBe('feature_unavailable');
    expect(await quote('SGD')).toBe('price_unavailable');
    await forcePrice(live(), { asset: 'SGD', gbp: '0.6' });
    expect(await quote('SGD')).toBe('10.00');
    await api.advance(HOUR_MS / 1000 + 1);
    expect(await quote('SGD')).toBe('price_unavailable');
  });

  it('invents no history', async () => {
    const history = await readHistory(live(), { asset: 'USD' });
    expect(history._unsafeUnwrap()).toMatchObject({ points: [], change: null });
  });
});
