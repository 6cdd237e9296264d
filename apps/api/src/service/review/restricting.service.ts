import type { LogEntry } from '@florin/contract';
import type { Db } from '@florin/database';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { requireImpartial } from '#service/auth/impartiality';
import { deleteRestriction, saveRestriction } from '#service/restrictions/restrictions.service';
import { holdUnsentPayments } from '#service/transfers/holding.service';
import { findCustomerId } from './cases.repository';
import { logAction, readRestriction } from './log.service';
import { moveMatches } from './matches.repository';

interface Action {
  reviewerId: string;
  customerId: string;
  note?: string;
}

/** A customer whom this reviewer may see and act on, as the subject of a log entry. */
export async function openCustomer(db: Db, reviewerId: string, id: string) {
  const customerId = await findCustomerId(db, id);
  if (!customerId) return notFound('customer');
  const subject = {
    caseKind: 'customer' as const,
    caseId: customerId,
    reviewerId,
    customerId,
    payeeId: null,
  };
  return requireImpartial(reviewerId, subject).map(() => subject);
}

/** Takes the customer's lock, so every debit either commits before this or is refused after it. */
export async function restrictWithin(
  context: Context,
  tx: Db,
  { reviewerId, customerId, note }: Action,
): Promise<Outcome<LogEntry>> {
  return (await openCustomer(tx, reviewerId, customerId)).asyncMap(async subject => {
    await lockUsers(tx, [customerId]);
    await saveRestriction(tx, customerId, context.clock.now());
    await moveMatches(tx, { userId: customerId, status: 'open' }, 'restricted');
    await holdUnsentPayments(context, tx, { senderId: customerId }, { rule: 'sender_restricted' });
    return logAction(context, tx, subject, 'restricted', note);
  });
}

export const restrictCustomer = (context: Context, action: Action) =>
  inTransaction(context.db, tx => restrictWithin(context, tx, action));

/**
 * Payments that the restriction put in review stay there, for a reviewer to decide one by one. A
 * sanctions match that it closed opens again, since nobody has cleared it.
 */
export const liftRestriction = (
  context: Context,
  { reviewerId, customerId, note, version }: Action & { version?: string },
) =>
  inTransaction(context.db, async (tx): Promise<Outcome<LogEntry>> => {
    const subject = await openCustomer(tx, reviewerId, customerId);
    if (subject.isErr()) return err(subject.error);
    await lockUsers(tx, [customerId]);
    const restriction = await readRestriction(tx, customerId);
    if (!restriction) return refuse('already_decided', 'This account is not restricted.');
    if (version !== undefined && version !== restriction.id) {
      const detail = `@${restriction.reviewerHandle} has restricted this account again. Read their note first.`;
      return refuse('case_changed', detail);
    }
    await deleteRestriction(tx, customerId);
    await moveMatches(tx, { userId: customerId, status: 'restricted' }, 'open');
    return ok(await logAction(context, tx, subject.value, 'lifted', note));
  });
