export const FIAT_ASSETS = ['GBP', 'EUR', 'USD', 'AUD', 'SGD'] as const;

export const CRYPTO_ASSETS = [
  'FLN',
  'ETH',
  'BTC',
  'LTC',
  'XRP',
  'USDC',
  'EUROC',
  'BNB',
  'BCH',
  'PMGT',
  'UNI',
  'ADA',
] as const;

export const ASSETS = [...FIAT_ASSETS, ...CRYPTO_ASSETS] as const;

export type FiatAsset = (typeof FIAT_ASSETS)[number];
export type CryptoAsset = (typeof CRYPTO_ASSETS)[number];
export type Asset = FiatAsset | CryptoAsset;

/** The wallets made at sign-up. An ADA wallet appears when its owner first gets ADA. */
export const STARTING_ASSETS: readonly Asset[] = ASSETS.filter(asset => asset !== 'ADA');

export const FIAT_SYMBOLS: Record<FiatAsset, string> = {
  GBP: '£',
  EUR: '€',
  USD: 'US$',
  AUD: 'A$',
  SGD: 'S$',
};

export const isAsset = (code: string): code is Asset => ASSETS.some(asset => asset === code);

export const isFiat = (code: string): code is FiatAsset => Object.hasOwn(FIAT_SYMBOLS, code);

export const getDecimals = (asset: Asset) => (isFiat(asset) ? 2 : 8);

/** Minor units in one whole unit: 100 pence, or 100,000,000 satoshi. */
export const getMinorUnitsPerWhole = (asset: Asset) => (isFiat(asset) ? 100n : 100_000_000n);
