import type { PaymentWarning } from '@florin/contract';
import { DAY_MS, after } from '#lib/clock';
import type { Context } from '#lib/context';
import type { Terms } from './terms';
import { findLatestPayments } from './transfers.repository';

const REMEMBERED_PAYMENTS = 1000;
const USUAL_FROM = { atLeast: 3, atMost: 20 };
const UNUSUAL_MULTIPLE = 10n;
const MAY_BE_CHECKED_PENCE = 1_000_00n;

/** What a sender would want pointed out before confirming. None of it blocks, or hints at a limit. */
export async function warningsFor(
  { db, clock }: Context,
  senderId: string,
  terms: Terms,
  gbpValue = 0n,
): Promise<PaymentWarning[]> {
  const earlier = await findLatestPayments(db, senderId, REMEMBERED_PAYMENTS);
  const toThisPayee = earlier.filter(payment => payment.payeeKey === terms.payee.key);
  const yesterday = after(clock.now(), -DAY_MS);
  const usual = median(earlier.slice(0, USUAL_FROM.atMost).map(payment => payment.gbpValue));

  const applies: Record<PaymentWarning, boolean> = {
    first_payment: toThisPayee.length === 0,
    repeated_payment: toThisPayee.some(
      ({ asset, amount, createdAt }) =>
        asset === terms.asset && amount === terms.amount && createdAt > yesterday,
    ),
    unusual_amount: earlier.length >= USUAL_FROM.atLeast && gbpValue >= usual * UNUSUAL_MULTIPLE,
    may_be_checked: gbpValue >= MAY_BE_CHECKED_PENCE,
  };
  return (Object.keys(applies) as PaymentWarning[]).filter(warning => applies[warning]);
}

const median = (values: bigint[]) =>
  values.toSorted((a, b) => Number(a - b))[Math.floor(values.length / 2)] ?? 0n;
