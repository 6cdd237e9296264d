import type { TransactionType } from '@florin/contract';
import type { Asset } from '@florin/money';
import { house, wallet, type AccountRef } from './accounts';

/** What a wallet's entry shows in its owner's transactions. */
export interface EntryDetails {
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
  /** Every leg on a wallet has these, and no other leg does. */
  details?: EntryDetails;
  /** The operator takes this money, so it goes even if the wallet's owner is restricted. */
  byOperator?: true;
}

export interface Money {
  asset: Asset;
  amount: bigint;
}

/** Money into a customer's wallet. */
export const credit = (userId: string, { asset, amount }: Money, details: EntryDetails): Leg => ({
  account: wallet(userId, asset),
  change: amount,
  details,
});

/** Money out of a customer's wallet, with the entry's fee on top. */
export const debit = (userId: string, { asset, amount }: Money, details: EntryDetails): Leg => ({
  account: wallet(userId, asset),
  change: -(amount + (details.fee ?? 0n)),
  details,
});

/** Money that the operator takes from a wallet, in a liquidation or a correction. */
export const debitByOperator = (userId: string, money: Money, details: EntryDetails): Leg => ({
  ...debit(userId, money, details),
  byOperator: true,
});

type HouseKind = Parameters<typeof house>[0];

/** Money into one of the operator's accounts. */
export const creditHouse = (kind: HouseKind, { asset, amount }: Money): Leg => ({
  account: house(kind, asset),
  change: amount,
});

/** Money out of one of the operator's accounts. */
export const debitHouse = (kind: HouseKind, { asset, amount }: Money): Leg => ({
  account: house(kind, asset),
  change: -amount,
});

/** The operator's side of a conversion: it takes one asset and gives the other. */
export const exchangeLegs = (taken: Money, given: Money): Leg[] => [
  creditHouse('liquidity', taken),
  debitHouse('liquidity', given),
];
