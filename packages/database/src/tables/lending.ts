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
    /**
     * Above this GBP price the loan needs no warning or sale. It only narrows which loans are
     * checked.
     */
    watchPrice: number;
    /** Below this GBP price a warned loan cannot have recovered. It too only narrows the checks. */
    recoveryPrice: number | null;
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
  /** Each customer's derivation index under the operator's extended public keys. */
  depositIndexes: { userId: string; index: GeneratedAlways<number> };
  /** The owner of each deposit address, which never changes. */
  depositAddresses: { chain: string; address: string; userId: string };
  chainDeposits: {
    chain: string;
    txid: string;
    address: string;
    asset: string;
    amount: bigint;
    transactionId: string;
  };
  tokenContracts: { chainId: number; address: string; supply: bigint; matchedAt: Date };
}
