import type { PartnerProduct } from '@florin/contract';
import type { FiatAsset } from '@florin/money';

export interface PartnerApplication {
  /** Florin's id for the application. Asking again with the same id must give the same decision. */
  id: string;
  product: PartnerProduct;
  currency: FiatAsset;
  amount: bigint;
  /** Yearly, in the same currency. */
  income: bigint;
  termMonths: number;
  purpose: string;
}

export type PartnerDecision =
  | { outcome: 'approved'; reference: string }
  | { outcome: 'rejected'; reference: string; reason: string };

/** The platform that decides on applications. It throws when it cannot be reached. */
export interface LendingPartner {
  decide(application: PartnerApplication): Promise<PartnerDecision>;
}
