import type { BankAction, BankExceptionKind, Frequency, To } from '@florin/contract';
import type { FiatAsset } from '@florin/money';
import type { Generated, GeneratedAlways } from 'kysely';

/** One name of one listed person or firm. */
export interface ListedName {
  uniqueId: string;
  name: string;
  /** Empty where the list does not set it apart, in which case the last word stands in. */
  surname: string;
  regime: string;
  /** As the list writes them: `14/03/1968`, `dd/mm/1971`. */
  birthDates: string[];
  /** An alias that the list itself calls low quality. */
  weak: boolean;
}

interface Arrangement {
  id: string;
  userId: string;
  bankAccountId: string;
  currency: 'GBP' | 'EUR';
  reference: string;
  status: Generated<'active' | 'cancelled'>;
}

export interface BankTables {
  sanctionsLists: {
    id: GeneratedAlways<number>;
    names: ListedName[];
    nameCount: number;
    designationCount: number;
    importedAt: Date;
  };
  railBatches: {
    id: string;
    createdAt: Date;
    /** When to hand it to the rail, or to try again. Null once the rail has it. */
    submitAt: Date | null;
    /** The one draft of it that may be released. */
    draft: string | null;
  };
  railPayments: {
    transferId: string;
    batchId: string;
    payerName: string;
    enquireAt: Date | null;
    overdueAt: Date | null;
    /** A statement has shown it leaving the operator's account. */
    debited: Generated<boolean>;
  };
  bankEntries: {
    key: string;
    direction: 'credit' | 'debit';
    currency: FiatAsset;
    amount: bigint;
    bookedOn: string;
  };
  bankExceptions: {
    id: string;
    kind: BankExceptionKind;
    why: string;
    entryKey: string | null;
    /** Set for an unsettled payment. */
    transferId: string | null;
    currency: FiatAsset;
    amount: bigint;
    counterparty: string;
    reference: string;
    endToEndId: string | null;
    createdAt: Date;
    action: BankAction | null;
    note: string | null;
    /** Null if the bank's own word resolved it. */
    resolvedBy: string | null;
    resolvedAt: Date | null;
  };
  standingOrders: Arrangement & {
    payee: To;
    payeeName: string;
    amount: bigint;
    fee: bigint;
    frequency: Frequency;
    firstDate: string;
    nextDate: string;
    lastProblem: string | null;
  };
  directDebits: Arrangement & {
    originator: string;
    lastAmount: bigint | null;
    lastCollectedAt: Date | null;
  };
  directDebitCollections: { directDebitId: string; collectionId: string };
}
