import type { BankDetails } from '@florin/banking';
import type { Rail } from '@florin/contract';
import type { Asset, FiatAsset } from '@florin/money';

export type Payee = BankDetails & { name: string };

export type NameCheck =
  { result: 'match' | 'no_match' | 'unavailable' } | { result: 'close_match'; name: string };

export interface RailPayment {
  /** Travels with the payment, and comes back on the bank's statement. */
  endToEndId: string;
  rail: Rail;
  payee: Payee;
  payerName: string;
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
export interface RailNews {
  outcome?: { kind: 'settled' } | { kind: 'refused' | 'returned'; reason: string };
  /** When there will be more to tell. */
  askAgainAt?: Date;
}

export interface BankRail {
  /** Whether the operator has an account to pay this currency from. */
  carries(currency: Asset): boolean;
  /** Whether an IBAN or UK account number, as a statement gives it, is the operator's. */
  holds(account: string): boolean;
  checkName(payee: Payee): Promise<NameCheck>;
  /** Prepares a batch where the bank cannot see it, and names that draft. Each call makes another. */
  stage(batch: RailBatch): Promise<string>;
  /** Hands a draft to the bank, unless it has gone already, and discards the batch's others. */
  release(batchId: string, draft: string): Promise<void>;
  /** Absent on a rail whose news arrives only as statements. */
  enquire?(payee: Payee, sentAt: Date, now: Date): Promise<RailNews>;
}
