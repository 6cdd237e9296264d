import type { Asset } from '@florin/money';

export type SendParams = {
  /** A payment link gives `to`, `amount`, `currency` and `reference`. */
  Send:
    | { asset?: Asset; to?: string; amount?: string; currency?: string; reference?: string }
    | undefined;
  Payment: { transferId: string };
  Receive: { asset?: Asset } | undefined;
  Fees: undefined;
};
