import type { Db } from '@florin/database';
import { DAY_MS, SECOND_MS, after } from '#lib/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { inTransaction } from '#lib/transaction';
import type { BankRail, RailBatch, RailNews } from '#partners/bank-rail/bank-rail';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import { bookRefusal, bookReturn, bookSettlements } from './outcomes';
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
const RETRY_AFTER_MS = 20 * SECOND_MS;
const OVERDUE_AFTER_MS = 3 * DAY_MS;

/** Sends the bank payments whose undo window has closed, and follows those already sent. */
export async function dispatchPayments(context: Context) {
  const rail = configuredRail(context);
  while (await commitBatch(context, rail));
  while (rail && (await submitBatch(context, rail)));
  while (rail && (await enquire(context, rail)));
}

/** Fixes a batch's id and contents before the rail sees any of it. Says whether more may wait. */
const commitBatch = (context: Context, rail?: BankRail) =>
  inTransaction(context.db, async tx => {
    const now = context.clock.now();
    const due = await claimDueTransfers(tx, now, BATCH_SIZE);
    const carried = due.filter(({ receivedAsset }) => rail?.carries(receivedAsset));
    for (const transfer of due.filter(transfer => !carried.includes(transfer))) {
      await bookRefusal(
        context,
        tx,
        transfer,
        `Florin cannot send ${transfer.receivedAsset} to a bank just now.`,
      );
    }
    if (carried.length > 0) await insertBatch(tx, newId(), now, carried);
    return due.length === BATCH_SIZE;
  });

/** One draft is chosen for good before any is released, so the bank gets a batch exactly once. */
async function submitBatch({ db, clock, log }: Context, rail: BankRail) {
  const now = clock.now();
  const batch = await leaseBatch(db, now, after(now, RETRY_AFTER_MS));
  if (!batch) return false;
  if (batch.draft)
    log.warn({ messageId: toRailId(batch.id) }, 'Resuming a hand-over. Check that the bank has it');
  await rail.release(toRailId(batch.id), batch.draft ?? (await stageBatch(db, rail, batch)));
  await inTransaction(db, tx =>
    markSubmitted(tx, batch.id, rail.enquire ? now : null, OVERDUE_AFTER_MS),
  );
  return true;
}

async function stageBatch(db: Db, rail: BankRail, { id, createdAt }: Omit<RailBatch, 'payments'>) {
  const payments = (await findBatchPayments(db, id)).map(payment => ({
    endToEndId: toRailId(payment.id),
    rail: payment.rail,
    payee: payment.payee,
    payerName: payment.payerName,
    amount: payment.receivedAmount,
    currency: payment.receivedAsset,
    reference: payment.reference,
  }));
  return chooseDraft(db, id, await rail.stage({ id: toRailId(id), createdAt, payments }));
}

async function enquire(context: Context, rail: BankRail) {
  if (!rail.enquire) return false;
  const now = context.clock.now();
  const waiting = await findToEnquire(context.db, now, BATCH_SIZE);
  const news = new Map<string, RailNews>();
  for (const { id, payee, dispatchAt } of waiting)
    news.set(id, await rail.enquire(payee, dispatchAt, now));
  // A refund locks its sender's wallet, so each has a short transaction of its own.
  const ids = [...news.keys()];
  const isRefund = (id: string) => (news.get(id)?.outcome?.kind ?? 'settled') !== 'settled';
  const groups = [ids.filter(id => !isRefund(id)), ...ids.filter(isRefund).map(id => [id])];
  for (const group of groups.filter(({ length }) => length > 0)) {
    await inTransaction(context.db, async tx => {
      // Another process may have asked about one meanwhile.
      const payments = (await lockPayments(tx, group))
        .filter(({ enquireAt }) => enquireAt && enquireAt <= now)
        .map(payment => ({ ...payment, ...news.get(payment.id) }));
      await bookNews(context, tx, payments);
    });
  }
  return waiting.length === BATCH_SIZE;
}

async function bookNews(context: Context, tx: Db, payments: (SentPayment & RailNews)[]) {
  await setEnquiries(
    tx,
    payments.map(({ id, askAgainAt = null }) => ({ transferId: id, enquireAt: askAgainAt })),
  );
  const open = payments.filter(({ status }) => status !== 'failed');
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
