import { normaliseRecipient } from '@florin/banking';
import type { BankAction, BankException, BankResolution } from '@florin/contract';
import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { readCursor, countRowsToRead, toPage } from '#lib/database/paging';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import { findVerifiedByHandles, type Party } from '#service/auth/users.service';
import { postAll } from '#service/ledger/ledger.service';
import { creditHouse, debitHouse } from '#service/ledger/legs';
import {
  REOPENED,
  findException,
  findExceptions,
  updateException,
  type ExceptionRow,
} from './exceptions.repository';
import { bookRefusal, bookSettlements } from './outcomes';
import { lockPayout } from './payouts.repository';
import { cancelPayout, settlePayout } from './payouts.service';
import { findByEndToEndIds } from './rail-payments.repository';
import { creditFromSuspense } from './returns';
import { ACTIONS, listActions } from './suspense';

export { countOpenExceptions } from './exceptions.repository';

const OWN_CASE = refuse('forbidden', 'Another reviewer must decide where your own money goes.');

const NOT_SENT = 'The bank did not send it.';

export const listExceptions = (
  { db }: Context,
  reviewerId: string,
  { status, limit, cursor }: { status?: string; limit?: number; cursor?: string },
) =>
  readCursor(cursor, ['time', 'id']).asyncMap(async position => {
    const rows = await findExceptions(
      db,
      reviewerId,
      status !== 'resolved',
      countRowsToRead(limit),
      position,
    );
    return toPage(rows, limit, row => [row.resolvedAt ?? row.createdAt, row.id], present);
  });

export async function readException({ db }: Context, reviewerId: string, id: string) {
  const exception = await findException(db, reviewerId, id);
  return exception ? ok(present(exception)) : notFound('bank exception');
}

/**
 * Carries out a reviewer's decision. Returns the exception and the id of the customer whose money
 * it was, if any. On a refusal the caller must roll back.
 */
export async function resolveException(
  context: Context,
  tx: Db,
  reviewer: { id: string; handle: string },
  id: string,
  { action, note, handle }: BankResolution,
): Promise<Outcome<{ exception: BankException; customerId: string | null }>> {
  // Lock the payment before the exception, as a statement import does, to avoid a deadlock.
  const { payment, payout } = await lockSubject(tx, await findException(tx, reviewer.id, id));
  const exception = await findException(tx, reviewer.id, id, { lock: true });
  if (!exception) return notFound('bank exception');
  if (payment?.senderId === reviewer.id) return OWN_CASE;
  const allowed = checkAction(exception, action);
  if (allowed.isErr()) return err(allowed.error);
  const resolution =
    action === 'reopen'
      ? REOPENED
      : { action, note, resolvedBy: reviewer.id, resolvedAt: context.clock.now() };
  await updateException(tx, id, resolution);

  let customerId = payment?.senderId ?? exception.customerId;
  if (payment && action === 'confirm_paid') await bookSettlements(context, tx, [payment]);
  if (payment && action === 'refund') await bookRefusal(context, tx, payment, NOT_SENT);
  if (payout && action === 'confirm_paid') await settlePayout(context, tx, payout);
  if (payout && action === 'cancel_payout') await cancelPayout(context, tx, payout, NOT_SENT);
  if (action === 'credit_customer') {
    const intended = exception.kind === 'listed_payer' ? exception.customerHandle : null;
    const customer = await findCustomerToCredit(tx, reviewer.id, handle ?? intended ?? '');
    if (customer.isErr()) return err(customer.error);
    customerId = customer.value.id;
    const credit = { ...exception, userId: customerId, source: 'suspense' } as const;
    const credited = await creditFromSuspense(context, tx, credit, payment);
    if (credited.isErr()) return err(credited.error);
  }
  const money = { asset: exception.currency, amount: exception.amount };
  if (action === 'fund_conversions')
    await postAll(context, tx, [[debitHouse('suspense', money), creditHouse('liquidity', money)]]);
  if (action === 'write_off')
    await postAll(context, tx, [[debitHouse('fees', money), creditHouse('suspense', money)]]);
  return ok({
    exception: present({ ...exception, ...resolution, resolverHandle: reviewer.handle }),
    customerId,
  });
}

/** The payment or payout that an exception asks about, or whose return its money may be. */
async function lockSubject(tx: Db, { kind, endToEndId }: Partial<ExceptionRow> = {}) {
  if (!endToEndId) return {};
  if (kind === 'unsettled_payout') return { payout: await lockPayout(tx, endToEndId) };
  if (kind !== 'unsettled' && kind !== 'unmatched_credit' && kind !== 'listed_payer') return {};
  const [payment] = (await findByEndToEndIds(tx, [endToEndId], { lock: true })).values();
  return { payment };
}

function checkAction(exception: ExceptionRow, action: BankAction): Outcome {
  const choices = ACTIONS[exception.kind];
  if (action !== 'reopen' && !choices.includes(action))
    return invalidField('action', `This one takes ${choices.join(' or ')}.`);
  if (action === 'return_to_payer')
    return invalidField('action', 'A return is proposed at /admin/bank-exceptions/{id}/return.');
  if (listActions(exception).includes(action)) return ok();
  if (exception.resolvedAt) return refuse('already_decided', 'This has already been resolved.');
  return exception.correctionId
    ? refuse('wrong_state', 'Its return to the payer is waiting for approval.')
    : refuse('wrong_state', 'This is already open.');
}

/** The customer whom a reviewer's typed handle would credit. */
export async function findCustomerToCredit(
  db: Db,
  reviewerId: string,
  typed = '',
): Promise<Outcome<Party>> {
  const to = normaliseRecipient({ handle: typed }).unwrapOr(undefined);
  const [customer] = to && 'handle' in to ? await findVerifiedByHandles(db, [to.handle]) : [];
  if (!customer)
    return refuse('recipient_not_found', 'No verified customer has that handle.', {
      field: 'handle',
    });
  return customer.id === reviewerId ? OWN_CASE : ok(customer);
}

const present = (row: ExceptionRow): BankException => ({
  id: row.id,
  kind: row.kind,
  why: row.why,
  amount: toDecimal(row.amount, row.currency),
  currency: row.currency,
  counterparty: row.counterparty,
  counterpartyAccount: row.counterpartyAccount,
  customerHandle: row.customerHandle,
  reference: row.reference,
  endToEndId: row.endToEndId,
  createdAt: row.createdAt.toISOString(),
  actions: listActions(row),
  correctionId: row.correctionId,
  resolution:
    row.action && row.resolvedAt
      ? {
          action: row.action,
          note: row.note ?? '',
          by: row.resolverHandle && `@${row.resolverHandle}`,
          at: row.resolvedAt.toISOString(),
        }
      : null,
});
