import type { LoanProduct, LoanStatus } from '@florin/contract';
import type { CryptoAsset, FiatAsset } from '@florin/money';
import type { GeneratedAlways } from 'kysely';

export interface LendingTables {
  loanApplications: {
    id: string;
    seq: GeneratedAlways<number>;
    userId: string;
    product: LoanProduct;
    currency: FiatAsset;
    amount: bigint;
    termMonths: number;
    status: LoanStatus;
    income: bigint | null;
    purpose: string | null;
    partnerRef: string | null;
    reason: string | null;
    /** When the partner is next to be asked. */
    askAfter: Date | null;
    transactionId: string | null;
    createdAt: Date;
  };
  /** A crypto-backed loan, under its application's id. It is open while any principal is left. */
  loans: {
    id: string;
    userId: string;
    walletId: string;
    asset: CryptoAsset;
    collateral: bigint;
    principal: bigint;
    /** The principal of each day up to `countedTo`, added up. */
    penceDays: bigint;
    countedTo: string;
    interestPaid: bigint;
    dueOn: string;
    warned: boolean;
    /** The last day to repay, as given in the notice, once that has gone out. */
    lastDay: string | null;
    /** Above this GBP price nothing can happen to the loan within its term. It decides nothing. */
    watchPrice: number;
  };
  /** A lender's money in the pool, under its application's id. Open until `interestPaid` is set. */
  stakes: {
    id: string;
    userId: string;
    amount: bigint;
    yieldAtStart: bigint;
    dueOn: string;
    interestPaid: bigint | null;
  };
  /** One row, whose lock every change to a loan or a stake holds. */
  lendingPool: {
    /** All open stakes, the operator's included. */
    staked: bigint;
    operatorStake: bigint;
    lent: bigint;
    /** The interest that one penny would have earned had it always been in the pool, scaled up. */
    yield: bigint;
  };
  /** Each customer's place under the operator's public keys. */
  depositIndexes: { userId: string; index: GeneratedAlways<number> };
  tokenContracts: { chainId: number; address: string; supply: bigint; matchedAt: Date };
}
