import type { SanctionsMatch } from './users';

export interface RestrictionTables {
  /** The accounts that are restricted today. The reviewers' log says who did it, and why. */
  restrictions: { userId: string; restrictedAt: Date };
  /** Verified customers whose names a later sanctions list matched. */
  customerMatches: SanctionsMatch & {
    id: string;
    userId: string;
    /** A `restricted` match opens again when the restriction is lifted. */
    status: 'open' | 'cleared' | 'restricted';
    raisedAt: Date;
  };
  /** Payees of a payment that a reviewer rejected as fraud, with the latest such payment. */
  fraudPayees: { payeeKey: string; transferId: string };
}
