import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import {
  Amount,
  AssetCode,
  FiatCode,
  Id,
  Instant,
  TransactionResult,
  nullable,
  oneOf,
} from './shapes';

export const PRICE_RANGES = ['7d', '30d'] as const;
export type PriceRange = (typeof PRICE_RANGES)[number];

export const PriceHistory = Type.Object({
  asset: AssetCode,
  currency: FiatCode,
  range: oneOf(PRICE_RANGES),
  points: Type.Array(Type.Object({ at: Instant, price: Type.String() }), {
    description: 'Evenly spaced and oldest first. The last is now',
  }),
  change: nullable(Type.String({ description: 'Per cent, from the first point to the last' })),
});
export type PriceHistory = Static<typeof PriceHistory>;

export const pricesApi = {
  history: endpoint({
    method: 'GET',
    path: '/prices',
    summary: "An asset's price over 7 or 30 days, in GBP unless a currency is given",
    query: Type.Object({
      asset: AssetCode,
      range: Type.Optional(oneOf(PRICE_RANGES)),
      currency: Type.Optional(FiatCode),
    }),
    response: PriceHistory,
  }),
  feed: endpoint({
    method: 'PUT',
    path: '/admin/prices/:asset',
    access: 'reviewer',
    summary: "Give an asset's current price",
    params: Type.Object({ asset: AssetCode }),
    body: Type.Object({ gbp: Amount }),
  }),
  import: endpoint({
    method: 'POST',
    path: '/admin/prices/import',
    access: 'reviewer',
    summary: 'Give many prices as CSV, with the columns asset, gbp and, for the past, at',
    consumes: 'text/csv',
    response: Type.Object({ imported: Type.Integer(), ignoredColumns: Type.Array(Type.String()) }),
  }),
};

export const Quote = Type.Object({
  id: Id,
  fromAsset: AssetCode,
  toAsset: AssetCode,
  fromAmount: Amount,
  toAmount: Amount,
  rate: Type.String({ description: 'Units of toAsset for one of fromAsset' }),
  fee: Type.String({ ...Amount, description: 'In fromAsset, on top of fromAmount' }),
  total: Amount,
  expiresAt: Instant,
  secondsLeft: Type.Integer({ description: "Count down from this: a device's clock may be wrong" }),
});
export type Quote = Static<typeof Quote>;

export const QuoteRequest = Type.Object({
  fromAsset: AssetCode,
  toAsset: AssetCode,
  fromAmount: Amount,
});
export type QuoteRequest = Static<typeof QuoteRequest>;

export const exchangeApi = {
  quote: endpoint({
    method: 'POST',
    path: '/quotes',
    access: 'verified',
    feature: 'exchange',
    summary: 'Hold a rate between two assets for 30 seconds',
    body: QuoteRequest,
    response: Quote,
  }),
  exchange: endpoint({
    method: 'POST',
    path: '/exchanges',
    access: 'verified',
    feature: 'exchange',
    money: true,
    summary: 'Exchange on the terms of a quote',
    body: Type.Object({ quoteId: Id }),
    response: TransactionResult,
  }),
};
