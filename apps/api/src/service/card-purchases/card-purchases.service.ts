import type { CardPurchaseRequest, ResponseOf, cardPurchasesApi } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import { MINUTE_MS, after } from '#lib/clock';
import type { Context } from '#lib/context';
import { Keys, once, type Operation } from '#lib/idempotency';
import { newId } from '#lib/ids';
import { BUSY, invalidField, notFound, orThrow, refuse, type Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/transaction';
import type { ChargedCard, Decline } from '#partners/card-payments/card-payments';
import { sandboxCardPayments } from '#partners/card-payments/sandbox-card-payments';
import { swapLegs } from '#service/exchange/exchange.service';
import { Books } from '#service/ledger/books';
import { credit, outOf } from '#service/ledger/legs';
import { findQuotes, markQuotesUsed, type Quote } from '#service/quotes/quotes.repository';
import { checkQuote } from '#service/quotes/quotes.service';
import {
  findPendingPurchases,
  insertPurchase,
  movePurchase,
  type CardPurchase,
} from './card-purchases.repository';
import { reversePurchase } from './reversal.service';

/** How long a charge may take. The quote's rate holds meanwhile. */
const COMPLETE_WITHIN_MS = 2 * MINUTE_MS;

type Bought = ResponseOf<typeof cardPurchasesApi.buy>;

interface Intent {
  purchase: CardPurchase;
  quote: Quote;
}

const DECLINES: Record<Decline, Outcome<never>> = {
  declined: refuse('card_declined', 'Your bank declined this card. Try another, or ask your bank.'),
  no_funds: refuse('card_declined', 'This card does not have enough funds. Try another.'),
  unknown_card: invalidField('cardToken', 'That card is not recognised. Enter its details again.'),
  reversed: refuse('wrong_state', 'That purchase was called off, and any charge is refunded.'),
};

/**
 * Records the intent, charges the card outside any transaction, then delivers. Whatever stops it
 * short, the charge is reversed: here, or by the sweep if this process dies.
 */
export async function buyWithCard(
  context: Context,
  operation: Operation,
  { quoteId, cardToken }: CardPurchaseRequest,
): Promise<Outcome<Bought>> {
  const begun = await inTransaction(context.db, async tx => {
    const keys = await Keys.claim(tx, [operation]);
    return keys.earlierAnswer<Bought>(operation) ?? recordIntent(context, tx, operation, quoteId);
  });
  if (begun.isErr()) return err(begun.error);
  if (!('purchase' in begun.value)) return ok(begun.value);

  const { id } = begun.value.purchase;
  const outcome = await chargeAndDeliver(context, operation, begun.value, cardToken).catch(
    (error: unknown) => {
      context.log.warn({ err: error, purchaseId: id }, 'A card purchase was cut short');
      return err(BUSY);
    },
  );
  if (outcome.isErr()) await reversePurchase(context, id);
  return outcome;
}

/** A repeat of a call that is under way joins its intent, whose id is the partner's key. */
async function recordIntent(
  { clock }: Context,
  tx: Db,
  { userId, key, requestHash }: Operation,
  quoteId: string,
): Promise<Outcome<Intent>> {
  const [quote] = await findQuotes(tx, [quoteId]);
  if (!quote) return notFound('quote');
  const pending = await findPendingPurchases(tx, userId);
  const begun = pending.find(purchase => purchase.operationKey === key);
  if (begun) {
    return begun.requestHash === requestHash
      ? ok({ purchase: begun, quote })
      : refuse('idempotency_key_reused', 'That Idempotency-Key is in use for another purchase.');
  }

  const now = clock.now();
  const used = quote.used || pending.some(purchase => purchase.quoteId === quote.id);
  const checked = checkQuote({ ...quote, used }, userId, 'card_purchase', now);
  if (checked.isErr()) return err(checked.error);
  const purchase: CardPurchase = {
    id: newId(),
    userId,
    operationKey: key,
    requestHash,
    quoteId,
    asset: quote.fromAsset,
    total: quote.fromAmount + quote.fee,
    status: 'pending',
    brand: null,
    last4: null,
    reverseAt: after(now, COMPLETE_WITHIN_MS),
    createdAt: now,
  };
  await insertPurchase(tx, purchase);
  return ok({ purchase, quote });
}

async function chargeAndDeliver(
  context: Context,
  operation: Operation,
  intent: Intent,
  token: string,
) {
  const { id: key, asset, total: amount } = intent.purchase;
  const charged = await sandboxCardPayments(context).charge({ key, token, asset, amount });
  if (charged.isErr()) return DECLINES[charged.error];
  return once(context, operation, tx => deliver(context, tx, intent, charged.value));
}

/** The charge passes through the fiat wallet, so the log shows the fee in its own currency. */
async function deliver(
  context: Context,
  tx: Db,
  { purchase: { id, userId, asset, total }, quote }: Intent,
  { brand, last4 }: ChargedCard,
): Promise<Outcome<Bought>> {
  const change = { status: 'completed', brand, last4, reverseAt: null } as const;
  if (!(await movePurchase(tx, id, ['pending'], change))) return DECLINES.reversed;
  await markQuotesUsed(tx, [quote.id]);

  const counterparty = `${brand} •••• ${last4}`;
  const charge = { asset, amount: total };
  const arrival = [
    outOf('clearing', charge),
    credit(userId, charge, { type: 'deposit', counterparty, reference: `To buy ${quote.toAsset}` }),
  ];
  const swap = swapLegs(userId, quote, { type: 'card_buy', counterparty });
  const accounts = [...arrival, ...swap].map(leg => leg.account);
  const books = await Books.open(context, tx, accounts);
  orThrow(books.post(arrival));
  const posted = books.post(swap);
  await books.save();
  return posted.map(({ transactionId }) => ({ id, status: 'completed', transactionId }));
}
