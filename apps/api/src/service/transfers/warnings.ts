import type { PaymentWarning } from '@florin/contract';
import { DAY_MS, after } from '#lib/time/clock';
import type { Context } from '#lib/context';
import type { PricedPayment } from './pricing';
import { findLatestPayments } from './transfers.repository';

const REMEMBERED_PAYMENTS = 1000;
const USUAL_FROM = { atLeast: 3, atMost: 20 };
const UNUSUAL_MULTIPLE = 10n;
const MAY_BE_CHECKED_PENCE = 1_000_00n;

/** What to point out before the sender confirms. No warning blocks a payment or reveals a limit. */
export async function findWarnings(
  { db, clock }: Context,
  { request, payee, asset, amount, gbpValue = 0n }: PricedPayment,
): Promise<PaymentWarning[]> {
  const earlier = await findLatestPayments(db, request.sender.id, REMEMBERED_PAYMENTS);
  const toThisPayee = earlier.filter(payment => payment.payeeKey === payee.key);
  const yesterday = after(clock.now(), -DAY_MS);
  const usual = median(earlier.slice(0, USUAL_FROM.atMost).map(payment => payment.gbpValue));
  const isRepeat = toThisPayee.some(
    payment =>
      payment.asset === asset && payment.amount === amount && payment.createdAt > yesterday,
  );

  const warnings: PaymentWarning[] = [];
  if (toThisPayee.length === 0) warnings.push('first_payment');
  if (isRepeat) warnings.push('repeated_payment');
  if (earlier.length >= USUAL_FROM.atLeast && gbpValue >= usual * UNUSUAL_MULTIPLE)
    warnings.push('unusual_amount');
  if (gbpValue >= MAY_BE_CHECKED_PENCE) warnings.push('may_be_checked');
  return warnings;
}

const median = (values: bigint[]) =>
  values.toSorted((a, b) => Number(a - b))[Math.floor(values.length / 2)] ?? 0n;
