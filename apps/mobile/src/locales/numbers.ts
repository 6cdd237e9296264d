import { formatMoney, toMinor, type Asset } from '@florin/money';
import { getLocales } from 'expo-localization';

/** The phone's locale, which decides how figures are written and read. */
export const LOCALE = getLocales()[0].languageTag;

/** Minor units, or a decimal as the API gives it, as people read it: `£1,250.00`. */
export const showMoney = (amount: bigint | string, asset: Asset, { signed = false } = {}) =>
  formatMoney(typeof amount === 'string' ? toMinor(amount, asset) : amount, asset, {
    locale: LOCALE,
    signed,
  });

/** For round figures, such as limits: `£8,000`. */
export const showPounds = (amount: string | bigint) =>
  showMoney(amount, 'GBP').replace(/[.,]00(?!\d)/, '');

const ANY_NUMBER = { maximumSignificantDigits: 8 };
/** Each is slow to make, and the app has only a few. */
const formats = new Map<string, Intl.NumberFormat>();

/** A rate, price or percentage, which is only ever shown. Amounts go through `showMoney`. */
export function showNumber(value: string | number, options: Intl.NumberFormatOptions = ANY_NUMBER) {
  const key = JSON.stringify(options);
  const format = formats.get(key) ?? new Intl.NumberFormat(LOCALE, options);
  formats.set(key, format);
  return format.format(Number(value));
}
