import type { TransferRequest } from '@florin/contract';
import type { Db, SanctionsMatch } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { refuse, type Outcome } from '#lib/refusal';
import type { Party } from '#service/auth/users.repository';
import { readPrices, type PriceBoard } from '#service/prices/prices.service';
import { findQuotes, type Quote } from '#service/quotes/quotes.repository';
import { checkQuote, priceConversion } from '#service/quotes/quotes.service';
import { gbpValueOf } from './flagging';
import { findPayees, type Payee } from './payee';
import {
  termsOf,
  converts,
  courseOf,
  directTerms,
  type Course,
  type Instruction,
  type Terms,
} from './terms';
import { figuresOf } from './transfer-view';

/** A payment that has been read and screened, and waits its turn. */
export interface Order extends Pick<TransferRequest, 'quoteId' | 'expected'> {
  sender: Party;
  instruction: Instruction;
  amount: bigint;
  screening?: SanctionsMatch;
}

/** All that can be known about an order before any account is locked. */
export interface Plan {
  id: string;
  order: Order;
  terms: Terms;
  gbpValue: bigint | undefined;
  quote?: Quote;
}

const TERMS_CHANGED = refuse(
  'terms_changed',
  'The figures have changed since you saw them. Check them again.',
);

/** Plans many orders with one look-up of each kind. Their senders must already be locked. */
export async function planOrders(
  context: Context,
  tx: Db,
  orders: readonly Order[],
): Promise<Outcome<Plan>[]> {
  const needsPrices = orders.some(
    ({ instruction }) => instruction.asset !== 'GBP' || converts(instruction),
  );
  const recipients = orders.map(order => order.instruction.to);
  const quoteIds = orders.flatMap(order => order.quoteId ?? []);
  const [payees, quotes, prices] = await Promise.all([
    findPayees(tx, recipients),
    findQuotes(tx, quoteIds),
    needsPrices ? readPrices(context, tx) : undefined,
  ]);

  return orders.map((order, index) => {
    const { sender, quoteId } = order;
    const quote = quoteId
      ? checkQuote(
          quotes.find(({ id }) => id === quoteId),
          sender.id,
          'transfer',
          context.clock.now(),
        )
      : ok(undefined);
    if (quote.isErr()) return err(quote.error);
    return (payees[index] as Outcome<Payee>)
      .andThen(payee => courseOf(context, sender.id, order.instruction, payee))
      .andThen(course => priceOrder(course, order.amount, quote.value, prices))
      .andThrough(terms => checkExpected(terms, order.expected))
      .map(terms => ({
        id: newId(),
        order,
        terms,
        quote: quote.value,
        gbpValue: gbpValueOf(terms, prices),
      }));
  });
}

function priceOrder(
  course: Course,
  amount: bigint,
  quote?: Quote,
  prices?: PriceBoard,
): Outcome<Terms> {
  const { asset: fromAsset, receivedAsset: toAsset } = course;
  if (quote) {
    const matches =
      quote.fromAsset === fromAsset && quote.toAsset === toAsset && quote.fromAmount === amount;
    return matches ? termsOf(course, quote) : TERMS_CHANGED;
  }
  return converts(course) && prices
    ? priceConversion(prices, 'bank', { fromAsset, toAsset, fromAmount: amount }).andThen(
        conversion => termsOf(course, conversion),
      )
    : directTerms(course, amount);
}

function checkExpected(terms: Terms, expected: Order['expected']): Outcome {
  if (!expected) return ok();
  const { fee, recipientGets } = figuresOf(terms);
  return expected.fee === fee && expected.recipientGets === recipientGets ? ok() : TERMS_CHANGED;
}
