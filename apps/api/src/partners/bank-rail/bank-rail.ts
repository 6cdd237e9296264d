import type { Recipient } from '@florin/banking';
import type { Rail } from '@florin/contract';
import type { Asset, FiatAsset } from '@florin/money';

export type Payee = Exclude<Recipient, { handle: string }>;

/** An address as it was typed, with the ISO code of its country. */
export interface TypedAddress {
  text: string;
  country: string;
}

export type NameCheck =
  { result: 'match' | 'no_match' | 'unavailable' } | { result: 'close_match'; name: string };

export interface RailPayment {
  /** Travels with the payment, and comes back on the bank's statement. */
  endToEndId: string;
  rail: Rail;
  payee: Payee;
  payerName: string;
  payerAddress?: TypedAddress | null;
  amount: bigint;
  currency: FiatAsset;
  reference: string;
}

export interface RailBatch {
  id: string;
  createdAt: Date;
  payments: RailPayment[];
}

/** How a payment stands at the bank. A reason is an ISO 20022 return code. */
export interface RailStatus {
  outcome?: { kind: 'settled' } | { kind: 'refused' | 'returned'; reason: string };
  /** When to ask again. Absent if the status will not change. */
  askAgainAt?: Date;
}

export interface BankRail {
  /** The IBAN of the operator's account in each currency. */
  accounts: Partial<Record<FiatAsset, string>>;
  /** Whether the operator has an account to pay this currency from. */
  carries(currency: Asset): boolean;
  /** The operator's account that a statement names, by its IBAN or its UK account number. */
  findAccount(written: string): string | undefined;
  checkName(payee: Payee): Promise<NameCheck>;
  /**
   * Writes a draft of a batch where the bank cannot see it, and returns the draft's name. Each call
   * writes a new draft.
   */
  stage(batch: RailBatch): Promise<string>;
  /**
   * Sends a draft to the bank, unless it was already sent, and deletes the batch's other drafts.
   */
  release(batchId: string, draft: string): Promise<void>;
  /** Asks for a payment's status. Absent on a rail that reports only through statements. */
  enquire?(payee: Payee, sentAt: Date, now: Date): Promise<RailStatus>;
}
