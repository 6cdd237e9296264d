import type { Chain } from '@florin/contract';
import type { CryptoAsset } from '@florin/money';

export const CHAINS: Record<CryptoAsset, Chain> = {
  FLN: 'ETH',
  ETH: 'ETH',
  USDC: 'ETH',
  EUROC: 'ETH',
  PMGT: 'ETH',
  UNI: 'ETH',
  BTC: 'BTC',
  BCH: 'BCH',
  LTC: 'LTC',
  BNB: 'BNB',
  XRP: 'XRP',
  ADA: 'ADA',
};
