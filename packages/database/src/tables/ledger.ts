import type { NotificationType, SubjectKind, TransactionType } from '@florin/contract';
import type { Asset } from '@florin/money';
import type { Generated, GeneratedAlways } from 'kysely';

export interface LedgerTables {
  instance: {
    singleton: Generated<boolean>;
    mode: 'sandbox' | 'live';
    keyFingerprint: string | null;
    clockOffsetMs: Generated<number>;
    hasDemoData: Generated<boolean>;
  };
  accounts: {
    id: string;
    ownerId: string;
    kind: AccountKind;
    asset: Asset;
    balance: Generated<bigint>;
    mayGoNegative: Generated<boolean>;
    postedAt: Date | null;
    depositAddress: string | null;
    /** Its owner has closed their account, and the database refuses any balance in it. */
    closed: Generated<boolean>;
  };
  /** Entries with a `userId` are that customer's transactions. */
  entries: {
    id: string;
    seq: GeneratedAlways<number>;
    postingId: string;
    accountId: string;
    asset: Asset;
    /** What the balance moved by. The customer's `amount` is this plus the fee. */
    change: bigint;
    balanceAfter: bigint;
    createdAt: Date;
    userId: string | null;
    type: TransactionType | null;
    fee: bigint;
    counterparty: string | null;
    reference: string | null;
    rate: string | null;
    transferId: string | null;
  };
  /** One row for each idempotency key. An abandoned key has no route. */
  operations: {
    userId: string;
    key: string;
    route: string | null;
    requestHash: string | null;
    response: unknown;
  };
  notifications: {
    userId: string;
    id: GeneratedAlways<number>;
    type: NotificationType;
    title: string;
    body: string;
    subjectKind: SubjectKind | null;
    subjectId: string | null;
    createdAt: Date;
  };
  inboxReads: { userId: string; upTo: number };
  prices: { asset: Asset; at: Date; gbp: string };
  /** A price that jumped, one for each asset. `fedBy` is null for the operator's command. */
  heldPrices: { id: string; asset: Asset; at: Date; gbp: string; fedBy: string | null };
}

export type AccountKind =
  | 'wallet'
  /** Crypto that a customer has pledged against loans. */
  | 'collateral'
  /** Payments that have left their sender and not yet arrived. */
  | 'held'
  /** Bank entries that belong to nobody yet. An unmatched debit can take it below zero. */
  | 'suspense'
  /** Payouts that the bank has yet to make. */
  | 'payouts'
  /** Negative if fees that were paid out have since been refunded. */
  | 'fees'
  /** The outside world: negative by as much as has come in. */
  | 'clearing'
  /** The operator's side of every conversion. */
  | 'liquidity'
  /** Lenders' money that is not lent out. */
  | 'pool'
  /** Interest collected and not yet paid to lenders. */
  | 'interest'
  /** The source of all FLN: negative by as much as has been issued. */
  | 'issuance'
  /** The GBP that backs the FLN. */
  | 'reserve';
