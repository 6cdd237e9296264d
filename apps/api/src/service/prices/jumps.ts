import { isFiat, type Asset, type Priced } from '@florin/money';
import Big from 'big.js';

const LARGEST_MOVE = { fiat: '0.05', crypto: '0.3' };
const REFERENCE_FACTOR = 3;

/** Rough GBP prices, used only to catch a first price with a misplaced decimal point. */
const REFERENCE_PRICES: Partial<Record<Asset, string>> = {
  EUR: '0.86',
  USD: '0.76',
  AUD: '0.5',
  SGD: '0.58',
};

/**
 * Whether a price is too far from the previous one or, if it is the first, from its reference
 * price.
 */
export function isJump({ asset, gbp }: Priced, before?: string) {
  const price = new Big(gbp);
  if (before) {
    const allowed = new Big(before).times(LARGEST_MOVE[isFiat(asset) ? 'fiat' : 'crypto']);
    return price.minus(before).abs().gt(allowed);
  }
  const reference = REFERENCE_PRICES[asset];
  return (
    reference !== undefined &&
    (price.times(REFERENCE_FACTOR).lt(reference) ||
      price.gt(new Big(reference).times(REFERENCE_FACTOR)))
  );
}
