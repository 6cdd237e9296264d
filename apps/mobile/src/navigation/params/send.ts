import type { To } from '@florin/contract';
import type { Asset } from '@florin/money';

/** A payment that is filled in already, in part or whole. `amount` is a plain decimal. */
export interface Prefill {
  to: To;
  amount?: string;
  currency?: Asset;
  reference?: string;
  recipientCurrency?: Asset;
}

export type SendParams = {
  /** A payment link gives `to`, `amount`, `currency` and `reference`. */
  Send:
    | { asset?: Asset; to?: string; amount?: string; currency?: string; reference?: string }
    | undefined;
  /** It has no link, so that bank details stay out of a browser's history. */
  PayAgain: Prefill;
  Payment: { transferId: string };
  Receive: { asset?: Asset } | undefined;
  Fees: undefined;
};
