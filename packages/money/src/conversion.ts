import Big from 'big.js';
import { divide, type Rounding } from './amount';
import { getMinorUnitsPerWhole, type Asset } from './assets';

export const PRICE_DECIMALS = 12;
const RATE_DIGITS = 8;

/** An asset with what one whole unit of it costs in GBP, as a decimal. */
export interface Priced {
  asset: Asset;
  gbp: string;
}

export const POUND: Priced = { asset: 'GBP', gbp: '1' };

function scaledPrice({ gbp }: Priced) {
  const [whole = '', fraction = ''] = gbp.split('.');
  return BigInt(whole + fraction.padEnd(PRICE_DECIMALS, '0').slice(0, PRICE_DECIMALS));
}

/** The worth of an amount in another asset, with a single rounding at the end. */
export const convert = (amount: bigint, from: Priced, to: Priced, rounding: Rounding) =>
  divide(
    amount * scaledPrice(from) * getMinorUnitsPerWhole(to.asset),
    scaledPrice(to) * getMinorUnitsPerWhole(from.asset),
    rounding,
  );

/** What converting `amount` of `from` delivers. It rounds down, so no round trip gains. */
export const calculateProceeds = (amount: bigint, from: Priced, to: Priced) =>
  convert(amount, from, to, 'down');

/** What it costs in `from` to deliver `wanted` of `to`. It rounds up. */
export const calculateCost = (wanted: bigint, from: Priced, to: Priced) =>
  convert(wanted, to, from, 'up');

/** The exchange rate, for display only. Amounts are never calculated from it. */
export const calculateRate = (from: Priced, to: Priced) =>
  new Big(from.gbp).div(to.gbp).prec(RATE_DIGITS).toFixed();
