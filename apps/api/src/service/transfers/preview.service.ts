import { QUOTE_SECONDS, type PreviewRequest, type TransferPreview } from '@florin/contract';
import { formatMoney, largestAffordable, minimumFee } from '@florin/money';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { invalidField, readAmount, refuse, type Outcome } from '#lib/refusal';
import { wallet } from '#service/ledger/accounts';
import { shortfall } from '#service/ledger/books';
import { readBalance } from '#service/ledger/ledger.service';
import { debit } from '#service/ledger/legs';
import { readPrices, type PriceBoard } from '#service/prices/prices.service';
import { issueQuote, priceConversion, type Conversion } from '#service/quotes/quotes.service';
import { gbpValueOf } from './flagging';
import { countAnswer } from './look-ups';
import { findPayees, type Payee } from './payee';
import {
  termsOf,
  converts,
  courseOf,
  directTerms,
  feeKindOf,
  readInstruction,
  type Course,
  type Terms,
} from './terms';
import { figuresOf } from './transfer-view';
import { warningsFor } from './warnings';

/** What a payment would come to. Only a conversion leaves anything behind: its quote. */
export async function preview(
  context: Context,
  senderId: string,
  request: PreviewRequest,
): Promise<Outcome<TransferPreview>> {
  const { db } = context;
  const instruction = readInstruction(context, request);
  if (instruction.isErr()) return err(instruction.error);
  const [[payee], balance, prices] = await Promise.all([
    findPayees(db, [instruction.value.to]),
    readBalance(db, wallet(senderId, request.currency)),
    readPrices(context, db),
  ]);
  const answer = (payee as Outcome<Payee>)
    .andThen(found => courseOf(context, senderId, instruction.value, found))
    .andThen(course =>
      fixedAmount(course, request, balance).andThen(amount =>
        price(course, amount, request.amountIs === 'received', prices),
      ),
    )
    .andThrough(({ terms }) => checkFunds(senderId, terms, balance));
  const priced = await countAnswer(context, senderId, instruction.value.to, answer);
  if (priced.isErr()) return err(priced.error);

  const { terms, conversion } = priced.value;
  const warnings = await warningsFor(context, senderId, terms, gbpValueOf(terms, prices));
  const quote = conversion && (await issueQuote(context, senderId, 'transfer', conversion));
  return ok({
    ...figuresOf(terms),
    warnings,
    quote: quote ? { id: quote.id, secondsLeft: QUOTE_SECONDS } : null,
  });
}

function fixedAmount(
  course: Course,
  { amount, amountIs }: PreviewRequest,
  balance: bigint,
): Outcome<bigint> {
  const { asset, receivedAsset } = course;
  if (amountIs !== 'everything') {
    if (amount === undefined) return invalidField('amount', 'amount is required.');
    return readAmount(amount, amountIs === 'received' ? receivedAsset : asset);
  }
  const most = largestAffordable(feeKindOf(course), balance, asset);
  if (most > 0n) return ok(most);
  if (balance === 0n) return refuse('insufficient_funds', `You have no ${asset} to send.`);
  const fee = formatMoney(minimumFee(feeKindOf(course), asset), asset);
  return refuse(
    'insufficient_funds',
    `You have insufficient funds including fee: the ${fee} fee would leave nothing to send.`,
  );
}

function price(
  course: Course,
  amount: bigint,
  isReceived: boolean,
  prices: PriceBoard,
): Outcome<{ terms: Terms; conversion?: Conversion }> {
  if (!converts(course)) return directTerms(course, amount).map(terms => ({ terms }));
  const pair = { fromAsset: course.asset, toAsset: course.receivedAsset };
  return priceConversion(
    prices,
    'bank',
    isReceived ? { ...pair, toAmount: amount } : { ...pair, fromAmount: amount },
  ).andThen(conversion => termsOf(course, conversion).map(terms => ({ terms, conversion })));
}

function checkFunds(senderId: string, terms: Terms, balance: bigint): Outcome {
  const leg = debit(senderId, terms, { type: 'p2p_out', fee: terms.fee });
  const left = balance + leg.change;
  return left < 0n ? shortfall(leg, -left) : ok();
}
