import type { BankAction, BankExceptionKind, Frequency, To, ToFields } from '@florin/contract';
import type { Asset, FiatAsset } from '@florin/money';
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
  reference: string;
}

export interface BankTables {
  sanctionsLists: {
    id: GeneratedAlways<number>;
    nameCount: number;
    designationCount: number;
    importedAt: Date;
    /** The last customer, in order of id, who has been screened against this list. */
    screenedUpTo: string | null;
    /** Set once every customer has been. */
    screenedAt: Date | null;
  };
  /** A list's names, in parts small enough to write and read between other calls. */
  sanctionsNames: { listId: number; part: number; names: ListedName[] };
  railBatches: {
    id: string;
    createdAt: Date;
    /** When to hand it to the rail, or to try again. Null once the rail has it. */
    submitAt: Date | null;
    /** The draft of the payment file that may be handed to the bank. Any other draft is stale. */
    draft: string | null;
    /** How many times a process has set out to hand it over. */
    attempts: Generated<number>;
  };
  railPayments: {
    transferId: string;
    batchId: string;
    /** As the bank was given it. */
    endToEndId: string;
    payerName: string;
    enquireAt: Date | null;
    overdueAt: Date | null;
    /** A statement has shown it leaving the operator's account. */
    debited: Generated<boolean>;
    /** A status report has rejected it. */
    rejected: Generated<boolean>;
  };
  bankEntries: {
    key: string;
    direction: 'credit' | 'debit';
    currency: FiatAsset;
    amount: bigint;
    bookedOn: string;
    /** The statement's account. This and the fields below are null in the earliest entries. */
    account: string | null;
    /** Who paid a credit, or was paid a debit. */
    counterparty: string | null;
    counterpartyAccount: ToFields | null;
    reference: string | null;
    endToEndId: string | null;
  };
  bankStatements: {
    id: string;
    /** The same for every copy of one statement. */
    key: string;
    /** An IBAN, however the statement wrote it. The sandbox also keeps accounts that it does not know. */
    account: string;
    /** Set if the account is a customer's. */
    userId: string | null;
    currency: FiatAsset;
    /** The bank's own id for the statement. */
    name: string;
    sequence: bigint | null;
    /** Booked balances, negative when overdrawn. Null if the statement gave none in its currency. */
    openingBalance: bigint | null;
    openedOn: string;
    closingBalance: bigint | null;
    closedOn: string;
    importedAt: Date;
    /** Its place in the order of import. */
    position: GeneratedAlways<number>;
  };
  personalReferences: { reference: string; userId: string };
  bankExceptions: {
    id: string;
    kind: BankExceptionKind;
    why: string;
    entryKey: string | null;
    /** Set for an unsettled payment. */
    transferId: string | null;
    /** Set for an unsettled payout. */
    payoutId: string | null;
    /** Set for a statement whose balances are in doubt. */
    statementId: string | null;
    currency: FiatAsset;
    amount: bigint;
    counterparty: string;
    reference: string;
    endToEndId: string | null;
    counterpartyAccount: ToFields | null;
    /** The customer whom a held credit was meant for, or whose credit was reversed. */
    customerId: string | null;
    /** The return to its payer that has been proposed or approved. */
    correctionId: string | null;
    createdAt: Date;
    action: BankAction | null;
    note: string | null;
    /** Null if a statement or status report from the bank resolved it. */
    resolvedBy: string | null;
    resolvedAt: Date | null;
  };
  standingOrders: Arrangement & {
    bankAccountId: string | null;
    currency: Asset;
    recipientCurrency: Asset;
    status: 'active' | 'cancelled' | 'finished';
    /** The payment of `nextDate` was refused, and is tried again until that day ends. */
    isRetrying: boolean;
    /** The last date whose payment the customer was told that they could not cover. */
    warnedFor: string | null;
    version: number;
    payee: To;
    payeeName: string;
    amount: bigint;
    fee: bigint;
    frequency: Frequency;
    firstDate: string;
    nextDate: string;
    /** Why the latest run made no payment. If it made one, that is `lastTransferId`. */
    lastProblem: string | null;
    lastTransferId: string | null;
  };
  directDebits: Arrangement & {
    bankAccountId: string;
    currency: 'GBP' | 'EUR';
    status: Generated<'active' | 'cancelled'>;
    originator: string;
    lastAmount: bigint | null;
    lastCollectedAt: Date | null;
  };
  directDebitCollections: { directDebitId: string; collectionId: string };
}
