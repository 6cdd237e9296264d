import type { CryptoAsset } from '@florin/money';

export const DepositAddress = (_props: { asset: CryptoAsset }) => null;
