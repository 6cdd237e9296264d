import { FIAT_SYMBOLS, type Asset } from '@florin/money';
import { PEARL } from './palette';

const { lavender, ice, cream, peach, pink } = PEARL;

/** Each asset's coin: a sign on one of the balance card's tints. */
export const ASSET_MARKS: Record<Asset, { sign: string; tint: string }> = {
  GBP: { sign: FIAT_SYMBOLS.GBP, tint: lavender },
  EUR: { sign: FIAT_SYMBOLS.EUR, tint: ice },
  USD: { sign: '$', tint: peach },
  AUD: { sign: FIAT_SYMBOLS.AUD, tint: cream },
  SGD: { sign: FIAT_SYMBOLS.SGD, tint: pink },
  FLN: { sign: 'ƒ', tint: ice },
  ETH: { sign: 'Ξ', tint: lavender },
  BTC: { sign: '₿', tint: peach },
  LTC: { sign: 'Ł', tint: ice },
  XRP: { sign: 'X', tint: pink },
  USDC: { sign: '$c', tint: lavender },
  EUROC: { sign: '€c', tint: ice },
  BNB: { sign: 'B', tint: peach },
  BCH: { sign: '₿c', tint: lavender },
  PMGT: { sign: 'Au', tint: cream },
  UNI: { sign: 'U', tint: pink },
  ADA: { sign: 'A', tint: ice },
};
