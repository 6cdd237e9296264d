import { RAIL_LIMITS, checkReference, railFor, ukAccountOf, type Recipient } from '@florin/banking';
import type { PreviewRequest, Rail } from '@florin/contract';
import { feeFor, formatMoney, isFiat, type Asset, type FeeKind } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { requireAsset } from '#lib/features';
import { invalidField, refuse, type Outcome } from '#lib/refusal';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import { checkRecipient } from '#service/bank-accounts/modulus';
import type { Conversion } from '#service/quotes/quotes.service';
import type { Payee } from './payee';
import type { TransferRow } from './transfers.repository';

/** What the sender asked for, read but not yet looked up. */
export interface Instruction {
  to: Recipient;
  asset: Asset;
  receivedAsset: Asset;
  reference: string;
}

/** How a payment would travel. */
export interface Course extends Omit<Instruction, 'to'> {
  payee: Payee;
  rail: Rail;
}

/** A payment in full. The preview and the real call both get theirs from here. */
export type Terms = Course & Pick<TransferRow, 'amount' | 'fee' | 'receivedAmount' | 'rate'>;

export function readInstruction(
  context: Context,
  request: Omit<PreviewRequest, 'amount'>,
): Outcome<Instruction> {
  const { currency: asset, recipientCurrency: receivedAsset = asset, reference = '' } = request;
  return requireAsset(context, asset)
    .andThen(() => checkRecipient(context, request.to))
    .map(to => ({ to, asset, receivedAsset, reference }));
}

export function courseOf(
  context: Context,
  senderId: string,
  { to, asset, receivedAsset, reference }: Instruction,
  payee: Payee,
): Outcome<Course> {
  if (payee.user?.id === senderId) return refuse('self_payment', 'You cannot pay yourself.');
  const rail = payee.user ? 'florin' : railFor(to, receivedAsset);
  return checkCurrencies(payee, asset, receivedAsset)
    .andThen(() => (payee.user ? ok() : checkRailCarries(context, receivedAsset)))
    .andThen(() =>
      checkReference(rail, reference).orElse(({ message }) => invalidField('reference', message)),
    )
    .map(checked => ({ payee, rail, asset, receivedAsset, reference: checked }));
}

function checkCurrencies(
  { to, user, accountCurrency }: Payee,
  asset: Asset,
  receivedAsset: Asset,
): Outcome {
  const wrong = (detail: string) => refuse('invalid_recipient', detail, { field: 'currency' });
  if (accountCurrency && accountCurrency !== asset)
    return wrong(`That account takes only ${accountCurrency}.`);
  if (user || 'handle' in to) {
    return asset === receivedAsset
      ? ok()
      : wrong('A Florin user gets the currency that you send. Exchange it first.');
  }
  if (ukAccountOf(to))
    return asset === 'GBP' && receivedAsset === 'GBP'
      ? ok()
      : wrong('A UK bank account takes only GBP.');
  return isFiat(asset) && isFiat(receivedAsset)
    ? ok()
    : wrong('A bank account cannot take crypto.');
}

const checkRailCarries = (context: Context, asset: Asset): Outcome =>
  isFiat(asset) && configuredRail(context)?.carries(asset)
    ? ok()
    : refuse('feature_unavailable', `This service cannot send ${asset} to a bank.`);

export const feeKindOf = ({ rail }: Course): FeeKind => (rail === 'florin' ? 'inApp' : 'bank');

export const converts = ({ asset, receivedAsset }: Pick<Course, 'asset' | 'receivedAsset'>) =>
  asset !== receivedAsset;

export const directTerms = (course: Course, amount: bigint) =>
  termsOf(course, {
    fromAmount: amount,
    fee: feeFor(feeKindOf(course), amount, course.asset),
    toAmount: amount,
    rate: null,
  });

export function termsOf(
  { payee, rail, asset, receivedAsset, reference }: Course,
  {
    fromAmount,
    fee,
    toAmount,
    rate,
  }: Pick<Conversion, 'fromAmount' | 'fee' | 'toAmount'> & Pick<Terms, 'rate'>,
): Outcome<Terms> {
  const { largestPayment = toAmount } = RAIL_LIMITS[rail];
  if (toAmount > largestPayment) {
    return refuse(
      'limit_exceeded',
      `One payment to this account can be at most ${formatMoney(largestPayment, receivedAsset)}.`,
    );
  }
  return ok({
    payee,
    rail,
    asset,
    receivedAsset,
    reference,
    amount: fromAmount,
    fee,
    receivedAmount: toAmount,
    rate,
  });
}
