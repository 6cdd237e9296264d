export type MarketplaceTables = unknown;
