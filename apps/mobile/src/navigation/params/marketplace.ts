import type { HoldingCategory, OfferCategory } from '@florin/contract';

export type MarketplaceParams = {
  /** With its category, the offer can be priced in the first call. `share` is its part of a plan. */
  Offer: { id: string; category?: OfferCategory; share?: string };
  OfferComparison: undefined;
  SavingsPlan: undefined;
  YourOffers: { list?: 'saved' | 'opened' | 'held' } | undefined;
  Holding: { id?: string; category?: HoldingCategory } | undefined;
  HowWeRank: undefined;
};
