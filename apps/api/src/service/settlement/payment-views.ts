import { newId } from '#lib/database/ids';
import type { RailPayment } from '#partners/bank-rail/bank-rail';
import type { Payout } from './payouts.repository';
import type { SentPayment } from './rail-payments.repository';

/** A payment as the bank sees it. */
export const toRailPayment = (
  payment: SentPayment & Pick<RailPayment, 'payerAddress'>,
): RailPayment => ({
  endToEndId: payment.endToEndId,
  rail: payment.rail,
  payee: payment.payee,
  payerName: payment.payerName,
  payerAddress: payment.payerAddress,
  amount: payment.receivedAmount,
  currency: payment.receivedAsset,
  reference: payment.reference,
});

/** The details of a payment that go on a bank exception about it. */
export const describePayment = (payment: SentPayment, createdAt: Date) => ({
  id: newId(),
  currency: payment.receivedAsset,
  amount: payment.receivedAmount,
  counterparty: payment.payeeName,
  reference: payment.reference,
  endToEndId: payment.endToEndId,
  createdAt,
});

/** The details of a payout that go on a bank exception about it. */
export const describePayout = (
  { currency, amount, payee, reference, endToEndId }: Payout,
  createdAt: Date,
) => ({
  id: newId(),
  currency,
  amount,
  counterparty: payee.name,
  reference,
  endToEndId,
  createdAt,
});
