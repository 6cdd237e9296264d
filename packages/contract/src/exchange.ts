import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Amount, AssetCode, Id, Instant, TransactionResult } from './shapes';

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
    repeatable: true,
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
