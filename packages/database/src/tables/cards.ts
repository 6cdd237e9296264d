import type { Card } from '@florin/contract';
import type { Asset } from '@florin/money';

export interface CardsTables {
  /** Written before the card is charged, so that no charge can be forgotten. */
  cardPurchases: {
    id: string;
    userId: string;
    operationKey: string;
    requestHash: string;
    quoteId: string;
    /** What the card is charged, fee included. */
    asset: Asset;
    total: bigint;
    status: 'pending' | 'completed' | 'reversing' | 'failed';
    brand: string | null;
    last4: string | null;
    /** When to take the charge back. Null once the purchase has completed or failed. */
    reverseAt: Date | null;
    createdAt: Date;
  };
  /** The sandbox payment partner's own books. A `void` key was reversed before any charge came. */
  sandboxCardCharges: {
    key: string;
    asset: Asset | null;
    amount: bigint | null;
    status: 'charged' | 'refunded' | 'void';
  };
  cards: {
    id: string;
    userId: string;
    status: Card['status'];
    last4: string | null;
    issuerRef: string | null;
    linkedWalletId: string;
    linkedAsset: Asset;
    createdAt: Date;
  };
}
