import type { Asset } from '@florin/money';

export type ActivityParams = {
  Receipt: { transactionId: string };
  Statement: { currency: 'GBP' | 'EUR' };
  WalletLog: { asset: Asset };
};
