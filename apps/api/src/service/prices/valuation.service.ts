import { POUND, convert, type Asset } from '@florin/money';
import type { Context } from '#lib/context';
import { findPriceSeries } from './prices.repository';
import { isPegged, priceAt } from './prices.service';

interface Dated {
  asset: Asset;
  createdAt: Date;
}

/**
 * Reads the price of each item's asset at its time, and returns a function that values an amount of
 * any of them in pence. The value is undefined if the asset had no price yet.
 */
export async function loadPastValuer<Item extends Dated>(context: Context, items: readonly Item[]) {
  const fedPrices = new Map<Item, string | null | undefined>();
  for (const asset of new Set(items.map(item => item.asset))) {
    if (isPegged(asset)) continue;
    const ofAsset = items.filter(item => item.asset === asset);
    const moments = ofAsset.map(({ createdAt }) => createdAt);
    const series = await findPriceSeries(context.db, asset, moments);
    ofAsset.forEach((item, index) => fedPrices.set(item, series[index]));
  }
  return (item: Item, amount: bigint) => {
    const price = priceAt(context, item.asset, item.createdAt, fedPrices.get(item));
    const sign = amount < 0n ? -1n : 1n;
    return price && sign * convert(sign * amount, price, POUND, 'halfUp');
  };
}
