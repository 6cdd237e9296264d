import type { MoneyRequest } from '@florin/contract';
import type { Asset } from '@florin/money';
import type { Generated, GeneratedAlways } from 'kysely';

export interface RequestTables {
  splits: {
    id: string;
    userId: string;
    asset: Asset;
    amount: bigint;
    ownShare: bigint;
    reference: string;
    createdAt: Date;
  };
  paymentRequests: {
    id: string;
    seq: GeneratedAlways<number>;
    askerId: string;
    /** Who was asked. A link has nobody until a Florin user pays it. */
    payerId: string | null;
    /** What the asker calls someone who gets a link. */
    payerName: string | null;
    splitId: string | null;
    asset: Asset;
    amount: bigint;
    reference: string;
    /** Only a link has this and a `bankReference`. */
    tokenHash: string | null;
    bankReference: string | null;
    status: Generated<MoneyRequest['status']>;
    paidVia: MoneyRequest['paidVia'];
    /** The payment that paid it or, while it is open, the one that is in review. */
    transferId: string | null;
    /** Bank payments of any other amount, added up in minor units for each currency. */
    otherAmounts: Generated<Partial<Record<Asset, string>>>;
    remindedAt: Date | null;
    closedAt: Date | null;
    createdAt: Date;
  };
  /** Bank transfers that quoted a request's reference. `amount` is what has not been reversed. */
  requestCredits: { transactionId: string; requestId: string; asset: Asset; amount: bigint };
  blocks: { userId: string; blockedId: string; createdAt: Date };
}
