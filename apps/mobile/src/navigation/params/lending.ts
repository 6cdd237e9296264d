import type { PartnerProduct } from '@florin/contract';

export type LendingParams = {
  Borrow: undefined;
  /** From the Marketplace, whose amounts are in pounds. */
  Apply: { product: PartnerProduct; amount: string; termMonths: number } | undefined;
  Loans: undefined;
  Applications: undefined;
  Loan: { id: string };
  Repay: { id: string };
};
