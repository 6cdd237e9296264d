import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { LogEntry } from './review-log';
import { Amount, AssetCode, FiatCode, Id, Instant, Page, nullable, oneOf } from './shapes';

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

const FedPrice = Type.Object({ asset: AssetCode, gbp: Amount, at: Instant });

export const HeldPrice = Type.Object({
  id: Id,
  ...FedPrice.properties,
  previous: nullable(Type.String({ description: 'The last price accepted, if there is one' })),
  change: nullable(Type.String({ description: 'Per cent, from that price' })),
  fedByHandle: nullable(Type.String({ description: "Null for the operator's command" })),
});
export type HeldPrice = Static<typeof HeldPrice>;

const FeedResult = Type.Object({
  imported: Type.Integer({ description: 'How many prices were saved' }),
  held: Type.Array(HeldPrice, { description: 'Jumps that wait for a reviewer' }),
  skipped: Type.Array(FedPrice, { description: 'Jumps that a later price has replaced' }),
});
export type FeedResult = Static<typeof FeedResult>;

const ByAsset = Type.Object({ asset: AssetCode });

const deciding = {
  method: 'POST',
  access: 'reviewer',
  params: ByAsset,
  body: Type.Object({ gbp: Type.String({ ...Amount, description: 'The held price, as shown' }) }),
  response: LogEntry,
} as const;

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
    summary: "Give an asset's current price. One that jumps is held",
    params: ByAsset,
    body: Type.Object({ gbp: Amount }),
    response: FeedResult,
  }),
  import: endpoint({
    method: 'POST',
    path: '/admin/prices/import',
    access: 'reviewer',
    summary: 'Give many prices as CSV, with the columns asset, gbp and, for the past, at',
    consumes: 'text/csv',
    response: Type.Object({ ...FeedResult.properties, ignoredColumns: Type.Array(Type.String()) }),
  }),
  held: endpoint({
    method: 'GET',
    path: '/admin/held-prices',
    access: 'reviewer',
    summary: 'The prices that jumped and wait for a reviewer, at most one for each asset',
    response: Page(HeldPrice),
  }),
  confirm: endpoint({
    ...deciding,
    path: '/admin/held-prices/:asset/confirm',
    summary: 'Put a held price into use',
  }),
  discard: endpoint({
    ...deciding,
    path: '/admin/held-prices/:asset/discard',
    summary: 'Drop a held price, and go back to the one before it',
  }),
};
