import { abs, toDecimal } from './amount';
import { FIAT_SYMBOLS, isFiat, type Asset } from './assets';
import { getSeparators } from './separators';

export interface FormatOptions {
  locale?: string;
  /** Marks money in with a plus. */
  signed?: boolean;
}

/**
 * The figure alone, without sign or currency. It is built from digits, since Hermes would round
 * it through a double, and keeps two decimals so that a grouping mark never reads as a point.
 */
export function formatAmount(minor: bigint, asset: Asset, locale = 'en-GB'): string {
  const { group, decimal } = getSeparators(locale);
  const [whole = '', fraction = ''] = toDecimal(abs(minor), asset).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  return grouped + decimal + fraction.replace(/0+$/, '').padEnd(2, '0');
}

/** An amount as people read it: `£1,250.00`, `−0.015 BTC`. */
export function formatMoney(minor: bigint, asset: Asset, options: FormatOptions = {}): string {
  const { locale = 'en-GB', signed = false } = options;
  const sign = minor < 0n ? '−' : signed && minor > 0n ? '+' : '';
  const figure = formatAmount(minor, asset, locale);
  if (!isFiat(asset)) return `${sign}${figure}\u00A0${asset}`;
  return getSeparators(locale).symbolFirst
    ? `${sign}${FIAT_SYMBOLS[asset]}${figure}`
    : `${sign}${figure}\u00A0${FIAT_SYMBOLS[asset]}`;
}
