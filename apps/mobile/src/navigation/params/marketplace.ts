import type { OfferCategory } from '@florin/contract';

export type MarketplaceParams = {
  /** With its category, the offer can be priced in the first call. */
  Offer: { id: string; category?: OfferCategory };
  OfferComparison: undefined;
  YourOffers: undefined;
  HowWeRank: undefined;
};
