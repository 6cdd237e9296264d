import type { TransactionType } from '@florin/contract';
import type { Asset } from '@florin/money';
import { house, wallet, type AccountRef } from './accounts';

/** How an entry reads in its owner's log. */
export interface Line {
  type: TransactionType;
  /** The part of the change that is a fee. Another leg takes it to its account. */
  fee?: bigint;
  counterparty?: string;
  reference?: string;
  rate?: string | null;
  transferId?: string;
}

/** One side of a posting. A posting's legs sum to zero for each asset. */
export interface Leg {
  account: AccountRef;
  change: bigint;
  /** Every leg on a wallet has one, and no other does. */
  line?: Line;
}

export interface Money {
  asset: Asset;
  amount: bigint;
}

/** Money into a customer's wallet. */
export const credit = (userId: string, { asset, amount }: Money, line: Line): Leg => ({
  account: wallet(userId, asset),
  change: amount,
  line,
});

/** Money out of a customer's wallet, with the line's fee on top. */
export const debit = (userId: string, { asset, amount }: Money, line: Line): Leg => ({
  account: wallet(userId, asset),
  change: -(amount + (line.fee ?? 0n)),
  line,
});

type HouseKind = Parameters<typeof house>[0];

export const into = (kind: HouseKind, { asset, amount }: Money): Leg => ({
  account: house(kind, asset),
  change: amount,
});

export const outOf = (kind: HouseKind, { asset, amount }: Money): Leg => ({
  account: house(kind, asset),
  change: -amount,
});

/** The operator's side of a conversion: it takes one asset and gives the other. */
export const exchangeLegs = (taken: Money, given: Money): Leg[] => [
  into('liquidity', taken),
  outOf('liquidity', given),
];
