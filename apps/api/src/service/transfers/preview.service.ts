import { QUOTE_SECONDS, type PreviewRequest, type TransferPreview } from '@florin/contract';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { invalidField, readAmount, type Outcome } from '#lib/refusal';
import { wallet } from '#service/ledger/accounts';
import { refuseShortfall } from '#service/ledger/ledger-batch';
import { readBalance } from '#service/ledger/ledger.service';
import { debit } from '#service/ledger/legs';
import { issueQuote } from '#service/quotes/quotes.service';
import { countPayeeAnswer } from './look-ups';
import { buildPaymentRequest, chooseReceivedAsset, type Sender } from './payment-request';
import { pricePayment, type PricedPayment } from './pricing';
import { formatFigures } from './transfer-view';
import { findWarnings } from './warnings';

/** Prices a payment without making it. A conversion also gets a quote, which holds its rate. */
export async function previewPayment(
  context: Context,
  sender: Sender,
  body: PreviewRequest,
): Promise<Outcome<TransferPreview>> {
  const { to, currency, recipientCurrency, reference, amountIs = 'sent' } = body;
  const fields = { to, currency, recipientCurrency, reference };
  const balance = await readBalance(context.db, wallet(sender.id, currency));
  const request = (amountIs === 'everything' ? ok(balance) : parseTypedAmount(body)).andThen(
    amount => buildPaymentRequest(context, sender, fields, { amount, amountIs }),
  );
  if (request.isErr()) return err(request.error);

  const priced = await pricePayment(context, request.value);
  const answer = priced.andThrough(payment => (body.later ? ok() : checkFunds(payment, balance)));
  const counted = await countPayeeAnswer(context, sender.id, request.value.to, answer);
  return counted.asyncMap(async payment => ({
    ...formatFigures(payment),
    warnings: await findWarnings(context, payment),
    quote: body.later ? null : await holdRate(context, payment),
  }));
}

function parseTypedAmount(body: PreviewRequest): Outcome<bigint> {
  const { amount, amountIs, currency } = body;
  if (amount === undefined) return invalidField('amount', 'amount is required.');
  return readAmount(amount, amountIs === 'received' ? chooseReceivedAsset(body) : currency);
}

function checkFunds(payment: PricedPayment, balance: bigint): Outcome {
  const leg = debit(payment.request.sender.id, payment, { type: 'p2p_out', fee: payment.fee });
  const left = balance + leg.change;
  return left < 0n ? refuseShortfall(leg, -left) : ok();
}

async function holdRate(context: Context, payment: PricedPayment) {
  const { request, asset, amount, fee, receivedAsset, receivedAmount, rate } = payment;
  if (rate === null) return null;
  const { id } = await issueQuote(context, request.sender.id, 'transfer', {
    fromAsset: asset,
    fromAmount: amount,
    toAsset: receivedAsset,
    toAmount: receivedAmount,
    fee,
    rate,
  });
  return { id, secondsLeft: QUOTE_SECONDS };
}
