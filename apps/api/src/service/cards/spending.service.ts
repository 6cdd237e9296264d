import type { CardSpend } from '@florin/contract';
import type { Db } from '@florin/database';
import { formatMoney } from '@florin/money';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { withIdempotency, type Operation } from '#lib/idempotency/operations';
import { notFound, readAmount, refuse, type Outcome } from '#lib/refusal';
import { conversionLegs } from '#service/exchange/exchange.service';
import { post } from '#service/ledger/ledger.service';
import { debit, creditHouse, type Leg, type EntryDetails, type Money } from '#service/ledger/legs';
import { notify } from '#service/notifications/notifications.service';
import { readPrices } from '#service/prices/prices.service';
import { priceConversion } from '#service/quotes/quotes.service';
import { lockCard, type CardRow } from './cards.repository';

/** Authorises or declines a card purchase for the issuer. The holder is notified either way. */
export async function spendWithCard(context: Context, operation: Operation, spend: CardSpend) {
  const { userId } = operation;
  const amount = readAmount(spend.amount, spend.currency);
  if (amount.isErr()) return err(amount.error);
  const price = { asset: spend.currency, amount: amount.value };
  const merchant = spend.merchant.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const what = `${formatMoney(price.amount, price.asset)} at ${merchant}`;

  const outcome = await withIdempotency(context, operation, async tx => {
    const card = await lockCard(tx, userId);
    if (!card) return notFound('card');
    const paid = await pay(context, tx, card, price, merchant);
    if (paid.isErr()) {
      const { code, detail } = paid.error;
      return refuse(code === 'account_restricted' ? code : 'card_declined', `Declined. ${detail}`);
    }
    const { transactionId } = paid.value;
    await notify(context, tx, [
      {
        userId,
        type: 'card_spend',
        title: `You spent ${what}`,
        body: `Paid by card from your ${card.linkedAsset} wallet.`,
        subject: { kind: 'transaction', id: transactionId },
      },
    ]);
    return ok({ id: transactionId, status: 'completed', transactionId });
  });

  if (outcome.isErr() && ['card_declined', 'account_restricted'].includes(outcome.error.code)) {
    await notify(context, context.db, [
      { userId, type: 'card_declined', title: what, body: outcome.error.detail },
    ]);
  }
  return outcome;
}

async function pay(context: Context, tx: Db, card: CardRow, price: Money, merchant: string) {
  if (card.status !== 'active') {
    const state = card.status === 'frozen' ? 'is frozen' : 'has not been issued yet';
    return refuse('wrong_state', `Your card ${state}.`);
  }
  const details: EntryDetails = { type: 'card_spend', counterparty: merchant };
  const funding = await fundingLegs(context, tx, card, price, details);
  if (funding.isErr()) return err(funding.error);
  return post(context, tx, [...funding.value, creditHouse('clearing', price)]);
}

/** Debits the linked wallet. If it is not in the purchase's currency, the exchange fee applies. */
async function fundingLegs(
  context: Context,
  tx: Db,
  { userId, linkedAsset }: CardRow,
  price: Money,
  details: EntryDetails,
): Promise<Outcome<Leg[]>> {
  if (linkedAsset === price.asset) return ok([debit(userId, price, details)]);
  const wanted = { fromAsset: linkedAsset, toAsset: price.asset, toAmount: price.amount };
  const reference = `${formatMoney(price.amount, price.asset)} by card`;
  return priceConversion(await readPrices(context, tx), 'exchange', wanted).map(conversion =>
    conversionLegs(userId, conversion, { ...details, reference }),
  );
}
