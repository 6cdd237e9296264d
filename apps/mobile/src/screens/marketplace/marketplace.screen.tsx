export const MarketplaceScreen = () => null;
