import type { Rail, To, TransactionStatus } from '@florin/contract';
import type { Asset } from '@florin/money';
import type { Generated } from 'kysely';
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
    /** Which amount the sender chose. The other was calculated from it. */
    fixedSide: 'sent' | 'received';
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
    /** All that the bank has sent back so far, in `receivedAsset`. */
    returnedAmount: bigint | null;
    createdAt: Date;
  };
}

/** For reviewers only. */
export type FlagReason =
  | { rule: 'daily_total'; totalGbp: string }
  | { rule: 'no_price' | 'sender_restricted' }
  | { rule: 'sender_match' | 'fraud_payee'; late?: true }
  /** A `late` match was found while the payment waited, not when it was sent. */
  | ({ rule: 'sanctions'; late?: true } & SanctionsMatch);
