import { FEES, type FeeKind, type FiatAsset } from '@florin/money';
import { showNumber } from './numbers';

const SMALL_PRICE = 10;

/** What one unit of an asset costs. Prices that are read together share the decimals of `like`. */
export const showPrice = (price: string, currency: FiatAsset, like = price) =>
  showNumber(price, {
    style: 'currency',
    currency,
    maximumFractionDigits: Number(like) < SMALL_PRICE ? 4 : 2,
  });

/** A fee's share of the amount: `0.5%`. */
export const showFeeRate = (kind: FeeKind) =>
  showNumber(Number(FEES[kind].basisPoints) / 10_000, {
    style: 'percent',
    maximumFractionDigits: 2,
  });

/** The size of a change that the API gives in per cent: `1.25%`. */
export const showChangeSize = (change: number) =>
  `${showNumber(Math.abs(change), { minimumFractionDigits: 2, maximumFractionDigits: 2 })}%`;

/** The same with its sign: `−1.25%`. */
export const showChange = (change: number) =>
  (change > 0 ? '+' : change < 0 ? '−' : '') + showChangeSize(change);
