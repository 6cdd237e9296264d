import type { Quote, QuoteRequest } from '@florin/contract';
import { formatMoney, toDecimal } from '@florin/money';
import { Result, err } from 'neverthrow';
import { secondsUntil } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { requireAsset } from '#lib/settings/features';
import { withIdempotency, type Operation } from '#lib/idempotency/operations';
import { invalidField, readAmount, type Outcome } from '#lib/refusal';
import { post } from '#service/ledger/ledger.service';
import {
  credit,
  debit,
  exchangeLegs,
  creditHouse,
  type Leg,
  type EntryDetails,
} from '#service/ledger/legs';
import { readPrices } from '#service/prices/prices.service';
import {
  issueQuote,
  priceConversion,
  redeemQuote,
  type Conversion,
} from '#service/quotes/quotes.service';

const FEE_KINDS = { exchange: 'exchange', card_purchase: 'cardPurchase' } as const;

/** A quote holds a rate and no funds: the balance is checked when it is used. */
export async function offerQuote(
  context: Context,
  userId: string,
  purpose: keyof typeof FEE_KINDS,
  { fromAsset, toAsset, fromAmount }: QuoteRequest,
): Promise<Outcome<Quote>> {
  if (fromAsset === toAsset) return invalidField('toAsset', 'Choose two different wallets.');
  const prices = await readPrices(context, context.db);
  return Result.combine([requireAsset(context, fromAsset), requireAsset(context, toAsset)])
    .andThen(() => readAmount(fromAmount, fromAsset, 'fromAmount'))
    .andThen(amount =>
      priceConversion(prices, FEE_KINDS[purpose], { fromAsset, toAsset, fromAmount: amount }),
    )
    .andThrough(checkSize)
    .asyncMap(conversion => issueQuote(context, userId, purpose, conversion))
    .map(quote => ({
      id: quote.id,
      fromAsset,
      toAsset,
      fromAmount: toDecimal(quote.fromAmount, fromAsset),
      toAmount: toDecimal(quote.toAmount, toAsset),
      rate: quote.rate,
      fee: toDecimal(quote.fee, fromAsset),
      total: toDecimal(quote.fromAmount + quote.fee, fromAsset),
      expiresAt: quote.expiresAt.toISOString(),
      secondsLeft: secondsUntil(quote.expiresAt, context.clock.now()),
    }));
}

/** What is delivered must itself be an amount that could be sent or exchanged back. */
const checkSize = ({ toAmount, toAsset }: Conversion) =>
  readAmount(toDecimal(toAmount, toAsset), toAsset, 'fromAmount');

export const exchange = (context: Context, operation: Operation, quoteId: string) =>
  withIdempotency(context, operation, async tx => {
    const { userId } = operation;
    const quote = await redeemQuote(context, tx, userId, 'exchange', quoteId);
    if (quote.isErr()) return err(quote.error);
    const { id, fromAsset, toAsset } = quote.value;
    const details: EntryDetails = { type: 'exchange', counterparty: `${fromAsset} to ${toAsset}` };
    const posted = await post(context, tx, swapLegs(userId, quote.value, details));
    return posted.map(({ transactionId }) => ({ id, status: 'completed', transactionId }));
  });

/** Takes a conversion's cost and fee from a wallet. Another leg says where its proceeds go. */
export function conversionLegs(
  userId: string,
  conversion: Conversion,
  details: EntryDetails,
): Leg[] {
  const { fromAsset, toAsset, fromAmount, toAmount, fee, rate } = conversion;
  const cost = { asset: fromAsset, amount: fromAmount };
  return [
    debit(userId, cost, { ...details, fee, rate }),
    creditHouse('fees', { asset: fromAsset, amount: fee }),
    ...exchangeLegs(cost, { asset: toAsset, amount: toAmount }),
  ];
}

/** A conversion between two of a customer's own wallets. Each entry names both sides. */
export function swapLegs(userId: string, conversion: Conversion, details: EntryDetails): Leg[] {
  const { fromAsset, toAsset, fromAmount, toAmount, rate } = conversion;
  const reference = `${formatMoney(fromAmount, fromAsset)} for ${formatMoney(toAmount, toAsset)}`;
  return [
    ...conversionLegs(userId, conversion, { ...details, reference }),
    credit(userId, { asset: toAsset, amount: toAmount }, { ...details, reference, rate }),
  ];
}
