import type { Db } from '@florin/database';
import { MINUTE_MS, SECOND_MS } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { inTransaction } from '#lib/database/transaction';
import type { BankRail, RailBatch, RailStatus } from '#partners/bank-rail/bank-rail';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import { holdPayment } from '#service/transfers/holding.service';
import { isRefunded } from '#service/transfers/status';
import { bookRefusal, bookReturn, bookSettlements } from './outcomes';
import { OVERDUE_AFTER_MS } from './overdue.service';
import { toRailPayment } from './payment-views';
import { listRailPayouts } from './payouts.service';
import { toRailId } from './rail-ids';
import {
  chooseDraft,
  claimDueTransfers,
  findBatchPayments,
  findToEnquire,
  insertBatch,
  leaseBatch,
  lockPayments,
  markSubmitted,
  setEnquiries,
  type SentPayment,
} from './rail-payments.repository';
import { explainReturn } from './return-reasons';

const BATCH_SIZE = 500;
const RETRY_WAITS = { firstMs: 20 * SECOND_MS, longestMs: 10 * MINUTE_MS };

/**
 * Sends the bank payments whose undo window has closed, and asks the rail about those already sent.
 */
export async function dispatchPayments(context: Context) {
  const rail = configuredRail(context);
  while (await commitBatch(context, rail));
  while (rail && (await submitBatch(context, rail)));
  while (rail && (await enquire(context, rail)));
}

/** Commits a batch's id and payments before the rail sees them. Returns true if more may be due. */
const commitBatch = (context: Context, rail?: BankRail) =>
  inTransaction(context.db, async tx => {
    const now = context.clock.now();
    const due = await claimDueTransfers(tx, now, BATCH_SIZE);
    const carried: typeof due = [];
    for (const transfer of due) {
      const { missedFraudMark, receivedAsset } = transfer;
      if (missedFraudMark) await holdPayment(context, tx, transfer, { rule: 'fraud_payee' });
      else if (rail?.carries(receivedAsset)) carried.push(transfer);
      else
        await bookRefusal(
          context,
          tx,
          transfer,
          `Florin cannot send ${receivedAsset} to a bank just now.`,
        );
    }
    if (carried.length > 0) await insertBatch(tx, newId(), now, carried);
    return due.length === BATCH_SIZE;
  });

/**
 * Sends one batch to the bank. The draft's name is saved before it is released, and every retry
 * releases that same draft, so the bank gets the batch exactly once.
 */
async function submitBatch({ db, clock, log }: Context, rail: BankRail) {
  const now = clock.now();
  const batch = await leaseBatch(db, now, RETRY_WAITS);
  if (!batch) return false;
  const messageId = toRailId(batch.id);
  const { attempts, submitAt: retryAt } = batch;
  if (batch.draft)
    log.warn({ messageId, attempts }, 'Resuming a hand-over. Check that the bank has it');
  try {
    await rail.release(messageId, batch.draft ?? (await stageBatch(db, rail, batch)));
  } catch (error) {
    log.error({ messageId, attempts, retryAt }, 'A payment file did not reach the bank');
    throw error;
  }
  await inTransaction(db, tx =>
    markSubmitted(tx, batch.id, rail.enquire ? now : null, OVERDUE_AFTER_MS),
  );
  return true;
}

async function stageBatch(db: Db, rail: BankRail, { id, createdAt }: Omit<RailBatch, 'payments'>) {
  const transfers = (await findBatchPayments(db, id)).map(toRailPayment);
  const payments = [...transfers, ...(await listRailPayouts(db, id))];
  return chooseDraft(db, id, await rail.stage({ id: toRailId(id), createdAt, payments }));
}

async function enquire(context: Context, rail: BankRail) {
  if (!rail.enquire) return false;
  const now = context.clock.now();
  const waiting = await findToEnquire(context.db, now, BATCH_SIZE);
  const statuses = new Map<string, RailStatus>();
  for (const { id, payee, dispatchAt } of waiting)
    statuses.set(id, await rail.enquire(payee, dispatchAt, now));
  // A refund locks its sender's wallet, so each has a short transaction of its own.
  const ids = [...statuses.keys()];
  const isRefund = (id: string) => (statuses.get(id)?.outcome?.kind ?? 'settled') !== 'settled';
  const groups = [ids.filter(id => !isRefund(id)), ...ids.filter(isRefund).map(id => [id])];
  for (const group of groups.filter(({ length }) => length > 0)) {
    await inTransaction(context.db, async tx => {
      // Another process may have asked about one meanwhile.
      const payments = (await lockPayments(tx, group))
        .filter(({ enquireAt }) => enquireAt && enquireAt <= now)
        .map(payment => ({ ...payment, ...statuses.get(payment.id) }));
      await bookRailStatuses(context, tx, payments);
    });
  }
  return waiting.length === BATCH_SIZE;
}

async function bookRailStatuses(context: Context, tx: Db, payments: (SentPayment & RailStatus)[]) {
  await setEnquiries(
    tx,
    payments.map(({ id, askAgainAt = null }) => ({ transferId: id, enquireAt: askAgainAt })),
  );
  const open = payments.filter(payment => !isRefunded(payment));
  await bookSettlements(
    context,
    tx,
    open.filter(({ outcome }) => outcome?.kind === 'settled'),
  );
  for (const { outcome, ...payment } of open) {
    if (outcome?.kind === 'returned') await bookReturn(context, tx, payment, outcome.reason);
    if (outcome?.kind === 'refused')
      await bookRefusal(context, tx, payment, explainReturn(outcome.reason));
  }
}
