import { normaliseRecipient } from '@florin/banking';
import type {
  BankAction,
  BankException,
  BankExceptionKind,
  BankResolution,
} from '@florin/contract';
import { insertAll, type Db, type Row } from '@florin/database';
import { toDecimal } from '@florin/money';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { readCursor, rowsFor, toPage } from '#lib/paging';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/transaction';
import { findVerifiedByHandles } from '#service/auth/users.repository';
import { post } from '#service/ledger/ledger.service';
import { into, outOf } from '#service/ledger/legs';
import { findException, findExceptions, markResolved } from './exceptions.repository';
import { creditCustomers } from './incoming';
import { bookRefusal, bookSettlements } from './outcomes';
import { toRailId } from './rail-ids';
import {
  claimOverdue,
  lockPayment,
  updatePayments,
  type SentPayment,
} from './rail-payments.repository';

const BATCH_SIZE = 500;
const OWN_CASE = refuse('forbidden', 'Another reviewer must decide where your own money goes.');

const ACTIONS: Record<BankExceptionKind, BankAction[]> = {
  unmatched_credit: ['credit_customer', 'fund_conversions', 'dismiss'],
  unmatched_debit: ['dismiss'],
  unsettled: ['confirm_paid', 'refund'],
};

/** Silence never refunds: a payment that the bank has not confirmed goes to a reviewer. */
export async function raiseOverduePayments({ db, clock }: Context) {
  const raise = async (tx: Db) => {
    const createdAt = clock.now();
    const overdue = await claimOverdue(tx, createdAt, BATCH_SIZE);
    if (overdue.length === 0) return false;
    await updatePayments(
      tx,
      overdue.map(({ id }) => id),
      { overdueAt: null },
    );
    await insertAll(
      tx,
      'bankExceptions',
      overdue
        .filter(({ status }) => status === 'pending')
        .map(payment => ({
          id: newId(),
          kind: 'unsettled' as const,
          why: 'The bank has not confirmed this payment in three days. Ask it what happened.',
          transferId: payment.id,
          currency: payment.receivedAsset,
          amount: payment.receivedAmount,
          counterparty: payment.payeeName,
          reference: payment.reference,
          endToEndId: toRailId(payment.id),
          createdAt,
        })),
    );
    return true;
  };
  while (await inTransaction(db, raise));
}

export const listExceptions = (
  { db }: Context,
  { status, limit, cursor }: { status?: string; limit?: number; cursor?: string },
) =>
  readCursor(cursor, ['time', 'id']).asyncMap(async position => {
    const rows = await findExceptions(db, status !== 'resolved', rowsFor(limit), position);
    return toPage(rows, limit, row => [row.resolvedAt ?? row.createdAt, row.id], present);
  });

/** Also names the customer whose money it was, if any. On a refusal the caller must roll back. */
export async function resolveException(
  context: Context,
  tx: Db,
  reviewer: { id: string; handle: string },
  id: string,
  { action, note, handle }: BankResolution,
): Promise<Outcome<{ exception: BankException; customerId: string | null }>> {
  const exception = await findException(tx, id);
  if (!exception) return notFound('bank exception');
  if (!ACTIONS[exception.kind].includes(action)) {
    return invalidField('action', `This one takes ${ACTIONS[exception.kind].join(' or ')}.`);
  }
  // The payment is locked first, as it is when a statement settles it.
  const payment = exception.transferId ? await lockPayment(tx, exception.transferId) : undefined;
  if (payment?.senderId === reviewer.id) return OWN_CASE;
  const resolution = { action, note, resolvedBy: reviewer.id, resolvedAt: context.clock.now() };
  if (!(await markResolved(tx, 'id', [id], resolution))) {
    return refuse('already_decided', 'This has already been resolved.');
  }

  let customerId = payment?.senderId ?? null;
  if (payment) await endPayment(context, tx, payment, action);
  if (action === 'credit_customer') {
    const credited = await creditByHandle(context, tx, reviewer.id, exception, handle);
    if (credited.isErr()) return err(credited.error);
    customerId = credited.value;
  }
  if (action === 'fund_conversions') {
    const money = { asset: exception.currency, amount: exception.amount };
    await post(context, tx, [outOf('clearing', money), into('liquidity', money)]);
  }
  return ok({
    exception: present({ ...exception, ...resolution, handle: reviewer.handle }),
    customerId,
  });
}

const endPayment = (context: Context, tx: Db, payment: SentPayment, action: BankAction) =>
  action === 'refund'
    ? bookRefusal(context, tx, payment, 'The bank did not send it.')
    : bookSettlements(context, tx, [payment]);

async function creditByHandle(
  context: Context,
  tx: Db,
  reviewerId: string,
  exception: Row<'bankExceptions'>,
  typed = '',
): Promise<Outcome<string>> {
  const to = normaliseRecipient({ handle: typed }).unwrapOr(undefined);
  const [customer] = to && 'handle' in to ? await findVerifiedByHandles(tx, [to.handle]) : [];
  if (!customer)
    return refuse('recipient_not_found', 'No verified customer has that handle.', {
      field: 'handle',
    });
  if (customer.id === reviewerId) return OWN_CASE;
  await creditCustomers(context, tx, [{ ...exception, userId: customer.id }]);
  return ok(customer.id);
}

const present = (row: Row<'bankExceptions'> & { handle: string | null }): BankException => ({
  id: row.id,
  kind: row.kind,
  why: row.why,
  amount: toDecimal(row.amount, row.currency),
  currency: row.currency,
  counterparty: row.counterparty,
  reference: row.reference,
  endToEndId: row.endToEndId,
  createdAt: row.createdAt.toISOString(),
  actions: row.resolvedAt ? [] : ACTIONS[row.kind],
  resolution:
    row.action && row.resolvedAt
      ? {
          action: row.action,
          note: row.note ?? '',
          by: row.handle && `@${row.handle}`,
          at: row.resolvedAt.toISOString(),
        }
      : null,
});
