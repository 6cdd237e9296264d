import type { Db } from '@florin/database';
import { PRICE_DECIMALS, isFiat, type Asset, type Priced } from '@florin/money';
import { ok } from 'neverthrow';
import { HOUR_MS, MINUTE_MS } from '#lib/clock';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { simulatedPrice } from '#partners/prices/simulated-prices';
import { findPricesAt, upsertPrice } from './prices.repository';

const FRESH_FOR_MS = { fiat: HOUR_MS, crypto: 5 * MINUTE_MS };
const PRICE = new RegExp(`^(?=.*[1-9])\\d{1,12}(\\.\\d{1,${PRICE_DECIMALS}})?$`);

export const isPegged = (asset: Asset) => asset === 'GBP' || asset === 'FLN';

/** Every asset's price at one moment. */
export interface PriceBoard {
  /** However old: good enough to show a balance's worth. */
  last(asset: Asset): Priced | undefined;
  /** Refused when stale: needed to convert or liquidate. */
  fresh(asset: Asset): Outcome<Priced>;
}

/** The operator's prices. The sandbox simulates any that it has not been given. */
export async function readPrices(
  { clock, config }: Context,
  db: Db,
  at = clock.now(),
): Promise<PriceBoard> {
  const fed = new Map((await findPricesAt(db, at)).map(price => [price.asset, price]));

  function last(asset: Asset) {
    const gbp = isPegged(asset)
      ? '1'
      : (fed.get(asset)?.gbp ?? (config.sandbox && simulatedPrice(asset, at)));
    return gbp ? { asset, gbp } : undefined;
  }

  function fresh(asset: Asset) {
    const price = last(asset);
    const age = at.getTime() - (fed.get(asset)?.at.getTime() ?? 0);
    const current =
      config.sandbox || isPegged(asset) || age <= FRESH_FOR_MS[isFiat(asset) ? 'fiat' : 'crypto'];
    return price && current
      ? ok(price)
      : refuse('price_unavailable', `We have no up-to-date price for ${asset}. Try again later.`);
  }

  return { last, fresh };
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

export const recordPrice = ({ db, clock }: Context, price: Priced) =>
  checkPrice(price).asyncMap(() => upsertPrice(db, { ...price, at: clock.now() }));
