import type { Db } from '@florin/database';
import { PRICE_DECIMALS, isFiat, type Asset, type Priced } from '@florin/money';
import Big from 'big.js';
import { ok } from 'neverthrow';
import { HOUR_MS, MINUTE_MS } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { simulatedPrice } from '#partners/prices/simulated-prices';
import { findPricesAt } from './prices.repository';

const FRESH_FOR_MS = { fiat: HOUR_MS, crypto: 5 * MINUTE_MS };
const PRICE = new RegExp(`^(?=.*[1-9])\\d{1,12}(\\.\\d{1,${PRICE_DECIMALS}})?$`);

export const isPegged = (asset: Asset) => asset === 'GBP' || asset === 'FLN';

/** Every asset's price at one moment. */
export interface CurrentPrices {
  /** The last price, however old. Use it only for display, such as a balance's value. */
  last(asset: Asset): Priced | undefined;
  /** The higher of the last price and a held one, so that a typo cannot lower a 24-hour total. */
  highest(asset: Asset): Priced | undefined;
  /** The price to convert or liquidate at. Refused if it is old, or while a jump is held. */
  fresh(asset: Asset): Outcome<Priced>;
}

/** The price that the operator fed. The sandbox simulates any that it has not been given. */
export function priceAt({ config }: Context, asset: Asset, at: Date, fed?: string | null) {
  const gbp = isPegged(asset) ? '1' : (fed ?? (config.sandbox && simulatedPrice(asset, at)));
  return gbp ? { asset, gbp } : undefined;
}

export async function readPrices(
  context: Context,
  db: Db,
  at = context.clock.now(),
): Promise<CurrentPrices> {
  const fed = new Map((await findPricesAt(db, at)).map(price => [price.asset, price]));

  const last = (asset: Asset) => priceAt(context, asset, at, fed.get(asset)?.gbp);

  function highest(asset: Asset) {
    const [price, held] = [last(asset), fed.get(asset)?.heldGbp];
    return price && held && new Big(held).gt(price.gbp) ? { asset, gbp: held } : price;
  }

  function fresh(asset: Asset) {
    const price = last(asset);
    const age = at.getTime() - (fed.get(asset)?.at?.getTime() ?? 0);
    const current =
      context.config.sandbox ||
      isPegged(asset) ||
      age <= FRESH_FOR_MS[isFiat(asset) ? 'fiat' : 'crypto'];
    return price && current && !fed.get(asset)?.heldGbp
      ? ok(price)
      : refuse('price_unavailable', `We have no up-to-date price for ${asset}. Try again later.`);
  }

  return { last, highest, fresh };
}

export function checkPrice({ asset, gbp }: Priced): Outcome {
  if (isPegged(asset))
    return refuse('invalid_request', `${asset} is always worth 1 GBP.`, { field: 'asset' });
  return PRICE.test(gbp)
    ? ok()
    : refuse(
        'invalid_amount',
        `A price is a plain decimal above zero, with at most ${PRICE_DECIMALS} decimals.`,
        { field: 'gbp' },
      );
}

/** How far a price has moved, in per cent to two decimals. */
export const percentChange = (before?: Big, now?: Big) =>
  before?.gt(0) && now ? now.div(before).minus(1).times(100).round(2).toFixed(2) : null;
