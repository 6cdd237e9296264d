import { RAIL_LIMITS } from '@florin/banking';
import type { Db } from '@florin/database';
import {
  choosePaymentFee,
  feeFor,
  formatMoney,
  largestAffordable,
  minimumFee,
  type FeeKind,
} from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { readPrices, type CurrentPrices } from '#service/prices/prices.service';
import {
  checkQuote,
  findQuotes,
  priceConversion,
  type Conversion,
  type Quote,
} from '#service/quotes/quotes.service';
import { valueInGbp } from './flagging';
import { loadPayees } from './payee';
import type { PaymentRequest } from './payment-request';
import { routePayment, type Routing } from './routing';
import { formatFigures, type Figures } from './transfer-view';

/** A payment's second stage: all that is known of it before its sender's balance is read. */
export interface PricedPayment extends Routing, Figures {
  request: PaymentRequest;
  /** What it adds to the sender's 24-hour total. Undefined if its asset has never had a price. */
  gbpValue: bigint | undefined;
}

type Price = Pick<Conversion, 'fromAmount' | 'fee' | 'toAmount'> & Pick<Figures, 'rate'>;

const TERMS_CHANGED = refuse(
  'terms_changed',
  'The figures have changed since you saw them. Check them again.',
);

export const isConverted = ({ asset, receivedAsset }: Pick<Figures, 'asset' | 'receivedAsset'>) =>
  asset !== receivedAsset;

/**
 * Reads the payees, quotes and prices that these requests need, with one query for each kind, and
 * returns a function that prices any of them. Previews, payments and standing orders all use it.
 */
export async function loadPricer(context: Context, db: Db, requests: readonly PaymentRequest[]) {
  const recipients = requests.map(request => request.to);
  const quoteIds = requests.flatMap(request => request.quoteId ?? []);
  const needsPrices = requests.some(request => request.asset !== 'GBP' || isConverted(request));
  const [findPayee, quotes, prices] = await Promise.all([
    loadPayees(db, recipients),
    findQuotes(db, quoteIds),
    needsPrices ? readPrices(context, db) : undefined,
  ]);

  function findQuote({ quoteId, sender }: PaymentRequest): Outcome<Quote | undefined> {
    if (!quoteId) return ok(undefined);
    const quote = quotes.find(({ id }) => id === quoteId);
    return checkQuote(quote, sender.id, 'transfer', context.clock.now());
  }

  return (request: PaymentRequest): Outcome<PricedPayment> =>
    findQuote(request).andThen(quote =>
      findPayee(request.to)
        .andThen(payee => routePayment(context, request, payee))
        .andThen(routing =>
          (quote ? matchQuote(request, quote) : priceAfresh(request, routing, prices)).map(price =>
            buildPricedPayment(request, routing, price, prices),
          ),
        )
        .andThrough(checkRailLimit)
        .andThrough(checkExpected),
    );
}

export const pricePayment = async (context: Context, request: PaymentRequest) =>
  (await loadPricer(context, context.db, [request]))(request);

const matchQuote = ({ asset, receivedAsset, amount }: PaymentRequest, quote: Quote) =>
  quote.fromAsset === asset && quote.toAsset === receivedAsset && quote.fromAmount === amount
    ? ok<Price>(quote)
    : TERMS_CHANGED;

function priceAfresh(
  request: PaymentRequest,
  { rail }: Routing,
  prices: CurrentPrices | undefined,
): Outcome<Price> {
  const { asset: fromAsset, receivedAsset: toAsset, amountIs } = request;
  const feeKind = choosePaymentFee(rail === 'florin', isConverted(request));
  const fixed = amountIs === 'everything' ? subtractFee(request, feeKind) : ok(request.amount);
  return fixed.andThen((amount): Outcome<Price> => {
    if (prices && isConverted(request)) {
      const side = amountIs === 'received' ? { toAmount: amount } : { fromAmount: amount };
      return priceConversion(prices, feeKind, { fromAsset, toAsset, ...side });
    }
    const fee = feeFor(feeKind, amount, fromAsset);
    return ok({ fromAmount: amount, fee, toAmount: amount, rate: null });
  });
}

/** The most that can be sent from a balance that must also cover the fee. */
function subtractFee(
  { amount: balance, asset }: PaymentRequest,
  feeKind: FeeKind,
): Outcome<bigint> {
  const most = largestAffordable(feeKind, balance, asset);
  if (most > 0n) return ok(most);
  if (balance === 0n) return refuse('insufficient_funds', `You have no ${asset} to send.`);
  const fee = formatMoney(minimumFee(feeKind, asset), asset);
  return refuse(
    'insufficient_funds',
    `You have insufficient funds including fee: the ${fee} fee would leave nothing to send.`,
  );
}

const buildPricedPayment = (
  request: PaymentRequest,
  { payee, rail, reference }: Routing,
  { fromAmount: amount, fee, toAmount, rate }: Price,
  prices: CurrentPrices | undefined,
): PricedPayment => ({
  request,
  payee,
  rail,
  reference,
  asset: request.asset,
  amount,
  fee,
  receivedAsset: request.receivedAsset,
  receivedAmount: toAmount,
  rate,
  gbpValue: valueInGbp({ asset: request.asset, amount }, prices),
});

function checkRailLimit({ rail, receivedAsset, receivedAmount }: PricedPayment): Outcome {
  const { largestPayment = receivedAmount } = RAIL_LIMITS[rail];
  if (receivedAmount <= largestPayment) return ok();
  return refuse(
    'limit_exceeded',
    `One payment to this account can be at most ${formatMoney(largestPayment, receivedAsset)}.`,
  );
}

/** The sender pays only on the figures that they reviewed. */
function checkExpected(payment: PricedPayment): Outcome {
  const { expected } = payment.request;
  if (!expected) return ok();
  const { fee, recipientGets } = formatFigures(payment);
  return expected.fee === fee && expected.recipientGets === recipientGets ? ok() : TERMS_CHANGED;
}
