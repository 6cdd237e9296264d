import type { CardToken } from '@florin/contract';
import type { Asset } from '@florin/money';
import type { Result } from 'neverthrow';

export type ChargedCard = Omit<CardToken, 'token'>;

export type Decline = 'declined' | 'no_funds' | 'unknown_card' | 'reversed';

/**
 * Takes money from customers' own cards, which Florin knows only by a token. A call that throws
 * may or may not have done its work, and either call can be repeated with the same key.
 */
export interface CardPayments {
  /** Charges at most once for a key. */
  charge(charge: {
    key: string;
    token: string;
    asset: Asset;
    amount: bigint;
  }): Promise<Result<ChargedCard, Decline>>;
  /** Refunds a key's charge, if there was one, and refuses any that arrives later. */
  reverse(key: string): Promise<{ refunded: boolean }>;
}
