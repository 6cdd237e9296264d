import type { PriceHistory, PriceRange } from '@florin/contract';
import { calculateRate, type Asset, type FiatAsset } from '@florin/money';
import Big from 'big.js';
import { HOUR_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { requireAsset } from '#lib/settings/features';
import { findPriceSeries } from './prices.repository';
import { percentChange, priceAt } from './prices.service';

const SAMPLING: Record<PriceRange, { steps: number; stepMs: number }> = {
  '7d': { steps: 7 * 24, stepMs: HOUR_MS },
  '30d': { steps: 30 * 6, stepMs: 4 * HOUR_MS },
};

interface HistoryQuery {
  asset: Asset;
  range?: PriceRange;
  currency?: FiatAsset;
}

/** Samples a price at regular intervals, leaving out times before the asset's first price. */
export const readHistory = (
  context: Context,
  { asset, range = '7d', currency = 'GBP' }: HistoryQuery,
) =>
  requireAsset(context, asset).asyncMap(async (): Promise<PriceHistory> => {
    const { steps, stepMs } = SAMPLING[range];
    const now = context.clock.now();
    const moments = Array.from({ length: steps + 1 }, (_, n) => after(now, (n - steps) * stepMs));
    const [ofAsset, ofCurrency] = await Promise.all([
      findPriceSeries(context.db, asset, moments),
      findPriceSeries(context.db, currency, moments),
    ]);
    const points = moments.flatMap((at, n) => {
      const from = priceAt(context, asset, at, ofAsset[n]);
      const to = priceAt(context, currency, at, ofCurrency[n]);
      return from && to ? { at: at.toISOString(), price: calculateRate(from, to) } : [];
    });
    const ends = [points[0], points.at(-1)].map(point => point && new Big(point.price));
    return { asset, currency, range, points, change: percentChange(...ends) };
  });
