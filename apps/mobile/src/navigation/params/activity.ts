import type { Asset } from '@florin/money';

export type ActivityParams = {
  Receipt: { transactionId: string };
  Statement: { currency: Asset };
  WalletLog: { asset: Asset };
};
