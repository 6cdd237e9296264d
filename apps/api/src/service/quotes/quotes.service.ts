import { QUOTE_SECONDS } from '@florin/contract';
import type { Db } from '@florin/database';
import {
  calculateCost,
  calculateProceeds,
  feeFor,
  calculateRate,
  type Asset,
  type FeeKind,
} from '@florin/money';
import { Result, ok } from 'neverthrow';
import { DAY_MS, SECOND_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import type { CurrentPrices } from '#service/prices/prices.service';
import {
  deleteUnusedQuotes,
  findQuotes,
  insertQuote,
  markQuotesUsed,
  type Quote,
} from './quotes.repository';

export { findQuotes, markQuotesUsed, usedQuoteWrites, type Quote } from './quotes.repository';

export const QUOTE_EXPIRED = refuse(
  'quote_expired',
  'That quote has expired. Refresh it to get the current rate.',
);

export const QUOTE_USED = refuse('quote_used', 'That quote has already been used.');

export type Conversion = Pick<
  Quote,
  'fromAsset' | 'toAsset' | 'fromAmount' | 'toAmount' | 'fee' | 'rate'
>;

/** A conversion with one side fixed. */
export type ConversionRequest = { fromAsset: Asset; toAsset: Asset } & (
  { fromAmount: bigint } | { toAmount: bigint }
);

/** Prices a conversion at fresh prices, with no markup and the fee on top. */
export function priceConversion(
  prices: CurrentPrices,
  feeKind: FeeKind,
  wanted: ConversionRequest,
): Outcome<Conversion> {
  const { fromAsset, toAsset } = wanted;
  return Result.combine([prices.fresh(fromAsset), prices.fresh(toAsset)]).andThen(([from, to]) => {
    const fromAmount =
      'fromAmount' in wanted ? wanted.fromAmount : calculateCost(wanted.toAmount, from, to);
    const toAmount =
      'toAmount' in wanted ? wanted.toAmount : calculateProceeds(fromAmount, from, to);
    if (toAmount === 0n)
      return refuse('invalid_amount', `That is too little to buy any ${toAsset}.`);
    const fee = feeFor(feeKind, fromAmount, fromAsset);
    return ok({ fromAsset, toAsset, fromAmount, toAmount, fee, rate: calculateRate(from, to) });
  });
}

/** Holds a conversion's terms for its owner for 30 seconds. */
export async function issueQuote(
  { db, clock }: Context,
  userId: string,
  purpose: Quote['purpose'],
  conversion: Conversion,
) {
  const expiresAt = after(clock.now(), QUOTE_SECONDS * SECOND_MS);
  const quote: Quote = { ...conversion, id: newId(), userId, purpose, expiresAt, used: false };
  await insertQuote(db, quote);
  return quote;
}

export function checkQuote(
  quote: Quote | undefined,
  userId: string,
  purpose: Quote['purpose'],
  now: Date,
): Outcome<Quote> {
  if (quote?.userId !== userId || quote.purpose !== purpose) return notFound('quote');
  if (quote.used) return QUOTE_USED;
  return quote.expiresAt > now ? ok(quote) : QUOTE_EXPIRED;
}

/** Checks a quote and marks it used. The caller holds the owner's lock, so only one call can. */
export async function redeemQuote(
  { clock }: Context,
  tx: Db,
  userId: string,
  purpose: Quote['purpose'],
  quoteId: string,
) {
  const [quote] = await findQuotes(tx, [quoteId]);
  const checked = checkQuote(quote, userId, purpose, clock.now());
  if (checked.isOk()) await markQuotesUsed(tx, [quoteId]);
  return checked;
}

export const dropStaleQuotes = ({ db, clock }: Context) =>
  deleteUnusedQuotes(db, after(clock.now(), -30 * DAY_MS));
