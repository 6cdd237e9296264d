import { findForeignBank, type Recipient } from '@florin/banking';
import type { PreviewRequest, TransferRequest } from '@florin/contract';
import type { SanctionsMatch } from '@florin/database';
import type { Asset } from '@florin/money';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { requireAsset } from '#lib/settings/features';
import { readAmount, type Outcome } from '#lib/refusal';
import type { Caller } from '#service/auth/sessions.service';
import type { Party } from '#service/auth/users.service';
import { checkRecipient } from '#service/bank-accounts/modulus';
import { screenName } from '#service/sanctions/sanctions.service';

export type Sender = Pick<Caller, 'id' | 'handle' | 'legalName'>;

/** A payment's first stage: what the sender asked for, validated but not yet looked up or priced. */
export interface PaymentRequest extends Pick<
  TransferRequest,
  'quoteId' | 'requestId' | 'expected' | 'fixedSide'
> {
  sender: Party;
  to: Recipient;
  asset: Asset;
  receivedAsset: Asset;
  reference: string;
  amount: bigint;
  /** `sent` except in a preview. With `everything`, `amount` is the balance and covers the fee. */
  amountIs: NonNullable<PreviewRequest['amountIs']>;
  /** Set when a bank payee's name matches the sanctions list. */
  screening?: SanctionsMatch;
}

/** A US, Australian or Singapore account takes one currency, so the sender need not name it. */
export const chooseReceivedAsset = ({
  to,
  currency,
  recipientCurrency,
}: Pick<TransferRequest, 'to' | 'currency' | 'recipientCurrency'>): Asset =>
  recipientCurrency ?? findForeignBank(to)?.currency ?? currency;

export function buildPaymentRequest(
  context: Context,
  { id, handle, legalName }: Sender,
  body: Omit<TransferRequest, 'amount'>,
  { amount, amountIs }: Pick<PaymentRequest, 'amount' | 'amountIs'>,
): Outcome<PaymentRequest> {
  const { currency: asset, reference = '' } = body;
  return requireAsset(context, asset)
    .andThen(() => checkRecipient(context, body.to))
    .map(to => ({
      sender: { id, handle, legalName: legalName ?? handle },
      to,
      asset,
      receivedAsset: chooseReceivedAsset(body),
      reference,
      amount,
      amountIs,
      quoteId: body.quoteId?.toLowerCase(),
      requestId: body.requestId?.toLowerCase(),
      expected: body.expected,
      fixedSide: body.fixedSide,
    }));
}

/** Validates a payment and screens a bank payee. Call it before a transaction, not inside one. */
export async function parsePaymentRequest(
  context: Context,
  sender: Sender,
  body: TransferRequest,
): Promise<Outcome<PaymentRequest>> {
  const request = readAmount(body.amount, body.currency).andThen(amount =>
    buildPaymentRequest(context, sender, body, { amount, amountIs: 'sent' }),
  );
  if (request.isErr()) return err(request.error);
  const { to } = request.value;
  if ('handle' in to) return request;
  return ok({ ...request.value, screening: await screenName(context, to.name) });
}
