import type { CryptoAsset } from '@florin/money';

export const PriceChart = (_props: { asset: CryptoAsset }) => null;
