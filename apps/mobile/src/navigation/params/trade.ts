import type { Asset } from '@florin/money';

export type TradeParams = {
  Exchange: { from?: Asset } | undefined;
  BuyWithCard: { asset?: Asset } | undefined;
  Card: undefined;
  SandboxPurchase: undefined;
};
