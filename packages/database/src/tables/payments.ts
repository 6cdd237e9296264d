import type { Rail, To, TransactionStatus } from '@florin/contract';
import type { Asset } from '@florin/money';
import type { Generated, GeneratedAlways } from 'kysely';
import type { SanctionsMatch } from './users';

export interface PaymentTables {
  bankAccounts: {
    id: string;
    userId: string;
    currency: 'GBP' | 'EUR';
    sortCode: string | null;
    accountNumber: string | null;
    iban: string;
    status: 'opening' | 'open' | 'closed';
    openedAt: Date;
  };
  quotes: {
    id: string;
    userId: string;
    purpose: 'exchange' | 'transfer' | 'card_purchase';
    fromAsset: Asset;
    toAsset: Asset;
    fromAmount: bigint;
    toAmount: bigint;
    /** In `fromAsset`, on top of `fromAmount`. */
    fee: bigint;
    rate: string;
    expiresAt: Date;
    used: Generated<boolean>;
  };
  transfers: {
    id: string;
    senderId: string;
    /** Null for a payment to another bank. */
    recipientId: string | null;
    /** The sender's entry. */
    entryId: string;
    rail: Rail;
    payee: To;
    /** The same for every way of writing one payee. */
    payeeKey: string;
    payeeName: string;
    reference: string;
    asset: Asset;
    amount: bigint;
    fee: bigint;
    receivedAsset: Asset;
    receivedAmount: bigint;
    rate: string | null;
    gbpValue: bigint;
    /** The sender's `gbpValue`s up to and including this one, so any window is a subtraction. */
    runningGbp: bigint;
    status: TransactionStatus;
    flagReasons: FlagReason[] | null;
    reviewDueAt: Date | null;
    cancelRequestedAt: Date | null;
    decidedAt: Date | null;
    /** When a pending bank payment may go to the rail. It can be undone until it has. */
    dispatchAt: Date | null;
    dispatchedAt: Date | null;
    completedAt: Date | null;
    failure: 'undone' | 'failed' | 'returned' | 'rejected' | null;
    failureReason: string | null;
    failedAt: Date | null;
    createdAt: Date;
  };
  transferMessages: {
    transferId: string;
    id: GeneratedAlways<number>;
    author: 'reviewer' | 'customer';
    text: string;
    createdAt: Date;
  };
}

/** For reviewers only. */
export type FlagReason =
  | { rule: 'daily_total'; totalGbp: string }
  | { rule: 'no_price' }
  | ({ rule: 'sanctions' } & SanctionsMatch);
