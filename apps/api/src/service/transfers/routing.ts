import { checkReference, findForeignBank, isAbroad, selectDefaultRail } from '@florin/banking';
import type { Rail } from '@florin/contract';
import { isFiat, type Asset } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { invalidField, refuse, type Outcome } from '#lib/refusal';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import type { Payee } from './payee';
import type { PaymentRequest } from './payment-request';

export interface Routing {
  payee: Payee;
  rail: Rail;
  /** As that rail will carry it. */
  reference: string;
}

/** Chooses the rail that reaches the payee, and checks that it can carry this payment. */
export function routePayment(
  context: Context,
  { sender, to, asset, receivedAsset, reference }: PaymentRequest,
  payee: Payee,
): Outcome<Routing> {
  if (payee.user?.id === sender.id) return refuse('self_payment', 'You cannot pay yourself.');
  const rail = payee.user ? 'florin' : selectDefaultRail(to, receivedAsset);
  return checkCurrencies(payee, asset, receivedAsset)
    .andThen(() => (payee.user ? ok() : checkRailCarries(context, receivedAsset)))
    .andThen(() =>
      checkReference(rail, reference).orElse(({ message }) => invalidField('reference', message)),
    )
    .map(checked => ({ payee, rail, reference: checked }));
}

function checkCurrencies(
  { to, accountCurrency }: Payee,
  asset: Asset,
  receivedAsset: Asset,
): Outcome {
  const wrong = (detail: string) => refuse('invalid_recipient', detail, { field: 'currency' });
  const isAllFiat = isFiat(asset) && isFiat(receivedAsset);
  if ('handle' in to) {
    return asset === receivedAsset || isAllFiat
      ? ok()
      : wrong('Crypto cannot be converted as it is sent. Exchange it first.');
  }
  if (accountCurrency || !isAbroad(to)) {
    const only = accountCurrency ?? 'GBP';
    if (asset === only && receivedAsset === only) return ok();
    return wrong(`${accountCurrency ? 'That account' : 'A UK bank account'} takes only ${only}.`);
  }
  if (!isAllFiat) return wrong('A bank account cannot take crypto.');
  const only = findForeignBank(to)?.currency ?? receivedAsset;
  return receivedAsset === only ? ok() : wrong(`That account takes only ${only}.`);
}

const checkRailCarries = (context: Context, asset: Asset): Outcome =>
  isFiat(asset) && configuredRail(context)?.carries(asset)
    ? ok()
    : refuse('feature_unavailable', `This service cannot send ${asset} to a bank.`);
