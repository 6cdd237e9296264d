import type { Correction, Position, To, ToFields } from '@florin/contract';
import type { Asset, FiatAsset } from '@florin/money';
import type { Generated } from 'kysely';

export interface CorrectionTables {
  /** A row cannot change once it is decided. */
  corrections: {
    id: string;
    kind: Correction['kind'];
    status: Generated<Correction['status']>;
    /** The bank exception or the wallet's entry that it puts right. Null if it has neither. */
    subjectId: string | null;
    /** The customer's report that led to a reimbursement. */
    caseId: string | null;
    customerId: string | null;
    /** The Florin user who received a reimbursed payment. */
    payeeId: string | null;
    asset: Asset;
    amount: bigint;
    /** The bank account that it pays. */
    destination: To | null;
    note: string;
    proposedBy: string;
    proposedAt: Date;
    decisionNote: string | null;
    decidedBy: string | null;
    decidedAt: Date | null;
    /** The entry that it made on the customer's wallet. */
    transactionId: string | null;
  };
  /** A bank payment that comes from no wallet. It shares its id with its correction and its batch. */
  payouts: {
    id: string;
    endToEndId: string;
    /** The account that it was taken from, and goes back to if the bank refuses it. */
    source: 'suspense' | 'fees';
    payee: To;
    payerName: string;
    currency: FiatAsset;
    amount: bigint;
    reference: string;
    status: Generated<NonNullable<Correction['payoutStatus']>>;
    createdAt: Date;
    enquireAt: Date | null;
    /** A statement has shown it leaving the operator's account. */
    debited: Generated<boolean>;
  };
  /** The account that a wallet's credit came from, so that it can go back there. */
  bankCredits: { transactionId: string; counterpartyAccount: ToFields };
  /** Customers' accounts whose money the bank also shows in the operator's own balance. */
  virtualAccounts: { account: string };
  /** How much the sandbox's bank has been told to lose. */
  sandboxShortfalls: { currency: FiatAsset; amount: bigint };
  /** The days that a reviewer has signed off. Append-only. */
  reconciliations: {
    id: string;
    day: string;
    items: Position[];
    note: string | null;
    signedBy: string;
    signedAt: Date;
  };
}
