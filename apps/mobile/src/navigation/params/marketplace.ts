export type MarketplaceParams = {
  Offer: { id: string };
};
