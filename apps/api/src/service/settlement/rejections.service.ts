import type { Db, Tables } from '@florin/database';
import type { Insertable } from 'kysely';
import type { Context } from '#lib/context';
import { paced } from '#lib/concurrency/long-work';
import type { PackedList } from '#lib/imports/packed-list';
import { inTransaction } from '#lib/database/transaction';
import { groupIntoInstructions } from '#partners/bank-rail/pain-001';
import type { Rejection } from '#partners/bank-rail/pain-002';
import { findClosedUsers } from '#service/auth/revocation';
import { canTransition } from '#service/transfers/status';
import { emptyReport } from './bank-entries.service';
import { findReimbursed, isConfirmedByReviewer, raiseExceptions } from './exceptions.repository';
import { bookRefusal, bookReturn } from './outcomes';
import { describePayment, describePayout, toRailPayment } from './payment-views';
import { lockPayout } from './payouts.repository';
import { cancelPayout } from './payouts.service';
import { END_TO_END_LENGTH, fromRailId, readEndToEndId } from './rail-ids';
import {
  findBatchPayments,
  findByEndToEndIds,
  lockPayment,
  updatePayments,
  type SentPayment,
} from './rail-payments.repository';
import { explainReturn } from './return-reasons';

const MAX_NAMED = 100;

/** Fails the payments that a status report rejects, and refunds their senders. */
export async function bookRejections(context: Context, rejections: PackedList<Rejection>) {
  const report = emptyReport();
  const seen = new Set<string>();
  for await (const page of paced(rejections.pages())) {
    const endToEndIds = page.map(({ id }) => id);
    const payments = await findByEndToEndIds(context.db, endToEndIds);
    for (const rejection of page) {
      const covered =
        rejection.scope === 'payment'
          ? [payments.get(readEndToEndId(rejection.id)) ?? []].flat()
          : await findGroup(context.db, rejection);
      if (covered.length === 0) {
        const result = await rejectPayout(context, rejection);
        if (result) report[result] += 1;
        else if (report.unknownRejections.length < MAX_NAMED)
          report.unknownRejections.push(rejection.id);
      }
      // A refund locks its sender's wallet, so each has a short transaction of its own.
      for (const { id } of covered.filter(({ id }) => !seen.has(id))) {
        seen.add(id);
        report[await inTransaction(context.db, tx => reject(context, tx, id, rejection))] += 1;
      }
    }
  }
  return report;
}

/** The payments of a file, or of one instruction in it, whose id starts with the file's. */
async function findGroup(db: Db, { scope, id }: Rejection) {
  const [fileId = ''] = id.split('-');
  const batchId = fromRailId(fileId);
  const batch = batchId ? await findBatchPayments(db, batchId) : [];
  if (scope === 'file') return batch;
  const payments = batch.map(payment => ({ ...toRailPayment(payment), id: payment.id }));
  return groupIntoInstructions(fileId, payments).get(id) ?? [];
}

/** A payout is alone in its file, so the ids of the file and the instruction both start with its own. */
async function rejectPayout(context: Context, { id, reason, isDuplicate }: Rejection) {
  const endToEndId = readEndToEndId(id.slice(0, END_TO_END_LENGTH));
  if (!endToEndId) return undefined;
  return inTransaction(context.db, async tx => {
    const payout = await lockPayout(tx, endToEndId);
    if (!payout) return undefined;
    if (payout.status === 'refused' || payout.debited) return 'alreadyBooked';
    if (isDuplicate) {
      if (payout.status === 'paid') return 'alreadyBooked';
      const exception = describePayout(payout, context.clock.now());
      return raiseDuplicate(tx, { ...exception, kind: 'unsettled_payout', payoutId: payout.id });
    }
    await cancelPayout(context, tx, payout, explainReturn(reason));
    return 'rejected';
  });
}

/** Nothing is refunded, as the bank may be paying the first copy. */
async function raiseDuplicate(
  tx: Db,
  exception: Omit<Insertable<Tables['bankExceptions']>, 'why'>,
) {
  const why =
    'The bank rejected this as a second copy, and may be paying the first. Ask it what happened.';
  return (await raiseExceptions(tx, [{ ...exception, why }])) ? 'unmatched' : 'alreadyBooked';
}

async function reject(context: Context, tx: Db, transferId: string, rejection: Rejection) {
  const payment = await lockPayment(tx, transferId);
  if (!payment || payment.rejected || payment.failure) return 'alreadyBooked';
  const canFail = canTransition(payment, 'fail');
  const exception = describePayment(payment, context.clock.now());

  if (rejection.isDuplicate)
    return canFail
      ? raiseDuplicate(tx, { ...exception, kind: 'unsettled', transferId })
      : 'alreadyBooked';
  await updatePayments(tx, [transferId], { rejected: true });
  if (canFail) {
    await bookRefusal(context, tx, payment, explainReturn(rejection.reason));
    return 'rejected';
  }
  if (await canUndoConfirmation(tx, payment)) {
    await bookReturn(context, tx, payment, rejection.reason);
    return 'rejected';
  }
  const why =
    'The bank rejected this after it had been paid. Its sender is refunded when a statement shows the money coming back.';
  await raiseExceptions(tx, [{ ...exception, kind: 'late_rejection', why }]);
  return 'unmatched';
}

/**
 * If only a reviewer said that a rejected payment was paid, its money never left, and no statement
 * will show it coming back. As with any return, a reimbursed or closed sender needs a reviewer.
 */
const canUndoConfirmation = async (tx: Db, payment: SentPayment) =>
  !payment.debited &&
  (await isConfirmedByReviewer(tx, payment.id)) &&
  (await findReimbursed(tx, [payment])).size === 0 &&
  (await findClosedUsers(tx, [payment.senderId])).size === 0;
