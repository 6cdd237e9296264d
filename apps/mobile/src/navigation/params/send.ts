import type { Frequency, To } from '@florin/contract';
import type { Asset } from '@florin/money';

/** A payment that is filled in already, in part or whole. `amount` is a plain decimal. */
export interface Prefill {
  to: To;
  amount?: string;
  currency?: Asset;
  reference?: string;
  recipientCurrency?: Asset;
  /** In `recipientCurrency`. When given, this is the figure that stays fixed, and not `amount`. */
  recipientGets?: string;
}

/** When a payment goes, unless it goes now. With no `date`, it starts on the earliest day it can. */
export interface Schedule {
  frequency: Frequency;
  date?: string;
}

export type SendStep = 'EnterAmount' | 'ChooseRecipient' | 'ConfirmPayment';

/** Which payment a step belongs to. What was typed is in its draft, and never in a route. */
export interface SendFlow {
  /** The key of the route that began it, such as `Send`, which shows `firstStep`. */
  routeKey: string;
  firstStep: SendStep;
  currency: Asset;
  /** The schedule that the payment begins with. */
  schedule?: Schedule;
}

export type SendParams = Record<SendStep, SendFlow> & {
  /** A payment link gives `to`, `amount`, `currency` and `reference`. */
  Send:
    | { asset?: Asset; to?: string; amount?: string; currency?: string; reference?: string }
    | undefined;
  /** It has no link, so that bank details stay out of a browser's history. */
  PayAgain: Prefill;
  NewStandingOrder: { asset: Asset };
  Payment: { transferId: string };
  Receive: { asset?: Asset } | undefined;
  Fees: undefined;
};
