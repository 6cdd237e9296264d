import type { CardPurchaseRequest, EndpointResponse, cardPurchasesApi } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import { MINUTE_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { IdempotencyKeys, withIdempotency, type Operation } from '#lib/idempotency/operations';
import { newId } from '#lib/database/ids';
import { BUSY, invalidField, notFound, orThrow, refuse, type Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import type { ChargedCard, Decline } from '#partners/card-payments/card-payments';
import { configuredCardPayments } from '#partners/card-payments/configured-card-payments';
import { swapLegs } from '#service/exchange/exchange.service';
import { LedgerBatch } from '#service/ledger/ledger-batch';
import { credit, debitHouse } from '#service/ledger/legs';
import { checkQuote, findQuotes, markQuotesUsed, type Quote } from '#service/quotes/quotes.service';
import { requireUnrestricted } from '#service/restrictions/restrictions.service';
import {
  findPendingPurchases,
  insertPurchase,
  transitionPurchase,
  type CardPurchase,
} from './card-purchases.repository';
import { reversePurchase } from './reversal.service';

/** How long a charge may take. The quote's rate holds meanwhile. */
const COMPLETE_WITHIN_MS = 2 * MINUTE_MS;

type CompletedPurchase = EndpointResponse<typeof cardPurchasesApi.buy>;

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
 * Records the purchase, charges the card outside any transaction, then delivers the crypto. If any
 * step fails the charge is reversed, either here or, if this process dies, by
 * `reverseOverduePurchases`.
 */
export async function buyWithCard(
  context: Context,
  operation: Operation,
  { quoteId, cardToken }: CardPurchaseRequest,
): Promise<Outcome<CompletedPurchase>> {
  const begun = await inTransaction(context.db, async tx => {
    const keys = await IdempotencyKeys.lockAndRead(tx, [operation]);
    return (
      keys.replay<CompletedPurchase>(operation) ?? recordIntent(context, tx, operation, quoteId)
    );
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

/**
 * A retry of a call that is still running gets the same purchase. The purchase's id is the
 * idempotency key sent to the partner, so the card is charged once.
 */
async function recordIntent(
  { clock }: Context,
  tx: Db,
  { userId, key, requestHash }: Operation,
  quoteId: string,
): Promise<Outcome<Intent>> {
  const allowed = await requireUnrestricted(tx, userId);
  if (allowed.isErr()) return err(allowed.error);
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
  const partner = configuredCardPayments(context);
  if (!partner) return refuse('feature_unavailable', 'This service does not take cards.');
  const charged = await partner.charge({ key, token, asset, amount });
  if (charged.isErr()) return DECLINES[charged.error];
  return withIdempotency(context, operation, tx => deliver(context, tx, intent, charged.value));
}

/** The charge passes through the fiat wallet, so the log shows the fee in its own currency. */
async function deliver(
  context: Context,
  tx: Db,
  { purchase: { id, userId, asset, total }, quote }: Intent,
  { brand, last4 }: ChargedCard,
): Promise<Outcome<CompletedPurchase>> {
  const change = { status: 'completed', brand, last4, reverseAt: null } as const;
  if (!(await transitionPurchase(tx, id, ['pending'], change))) return DECLINES.reversed;
  await markQuotesUsed(tx, [quote.id]);

  const counterparty = `${brand} •••• ${last4}`;
  const charge = { asset, amount: total };
  const arrival = [
    debitHouse('clearing', charge),
    credit(userId, charge, { type: 'deposit', counterparty, reference: `To buy ${quote.toAsset}` }),
  ];
  const swap = swapLegs(userId, quote, { type: 'card_buy', counterparty });
  const accounts = [...arrival, ...swap].map(leg => leg.account);
  const ledger = await LedgerBatch.open(context, tx, accounts);
  orThrow(ledger.post(arrival));
  const posted = ledger.post(swap);
  await ledger.save();
  return posted.map(({ transactionId }) => ({ id, status: 'completed', transactionId }));
}
