import type { Db } from '@florin/database';
import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import { DAY_MS, after } from '#lib/time/clock';
import { isPending } from '#service/transfers/status';
import { raiseExceptions } from './exceptions.repository';
import { describePayment, describePayout } from './payment-views';
import { claimOverduePayouts } from './payouts.repository';
import { claimOverdue, updatePayments } from './rail-payments.repository';

export const OVERDUE_AFTER_MS = 3 * DAY_MS;
const BATCH_SIZE = 500;
const why = 'The bank has not confirmed this payment in three days. Ask it what happened.';

/** Sends unconfirmed payments and payouts to a reviewer. None is refunded, as the bank may have paid it. */
export async function raiseOverduePayments({ db, clock }: Context) {
  while (await inTransaction(db, tx => raisePayments(tx, clock.now())));
  await inTransaction(db, tx => raisePayouts(tx, clock.now()));
}

/** Returns true if more may be overdue. */
async function raisePayments(tx: Db, now: Date) {
  const overdue = await claimOverdue(tx, now, BATCH_SIZE);
  if (overdue.length === 0) return false;
  const ids = overdue.map(({ id }) => id);
  await updatePayments(tx, ids, { overdueAt: null });
  await raiseExceptions(
    tx,
    overdue.filter(isPending).map(payment => ({
      ...describePayment(payment, now),
      kind: 'unsettled' as const,
      why,
      transferId: payment.id,
    })),
  );
  return true;
}

async function raisePayouts(tx: Db, now: Date) {
  const overdue = await claimOverduePayouts(tx, after(now, -OVERDUE_AFTER_MS));
  await raiseExceptions(
    tx,
    overdue.map(payout => ({
      ...describePayout(payout, now),
      kind: 'unsettled_payout' as const,
      why,
      payoutId: payout.id,
    })),
  );
}
