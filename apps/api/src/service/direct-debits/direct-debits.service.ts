import type { DirectDebit } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { formatMoney, toDecimal } from '@florin/money';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { notFound, readAmount, refuse, type Outcome } from '#lib/refusal';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import {
  findAccount,
  pageOfArrangements,
  type AccountQuery,
} from '#service/bank-accounts/bank-accounts.service';
import { post } from '#service/ledger/ledger.service';
import { debit, creditHouse } from '#service/ledger/legs';
import { notify, type NewNotification } from '#service/notifications/notifications.service';
import {
  claimCollection,
  findDebit,
  insertDebit,
  lockDebit,
  markCancelled,
  markCollected,
} from './direct-debits.repository';

type Mandate = Row<'directDebits'>;

export const listDirectDebits = ({ db }: Context, userId: string, query: AccountQuery) =>
  pageOfArrangements(db, 'directDebits', userId, query, present);

export async function cancelDirectDebit({ db }: Context, userId: string, id: string) {
  const mandate = await markCancelled(db, userId, id);
  return mandate ? ok(present(mandate)) : notFound('direct debit');
}

export const setUpDirectDebit = (
  context: Context,
  {
    bankAccountId,
    originator,
    reference,
  }: Pick<Mandate, 'bankAccountId' | 'originator' | 'reference'>,
) =>
  inTransaction(context.db, async (tx): Promise<Outcome<DirectDebit>> => {
    const account = await findAccount(tx, bankAccountId);
    if (!account) return notFound('bank account');
    const { userId, currency } = account;
    const mandate = await insertDebit(tx, {
      id: newId(),
      userId,
      bankAccountId,
      currency,
      originator,
      reference,
    });
    await notifyOwner(context, tx, mandate, {
      type: 'direct_debit_set_up',
      title: `New direct debit to ${originator}`,
      body: 'If you do not recognise it, cancel it from your bank account.',
    });
    return ok(present(mandate));
  });

/** A collection is free and never flagged. Locking the mandate means none follows a cancellation. */
export async function collectDirectDebit(
  context: Context,
  id: string,
  { amount: asked, collectionId = newId() }: { amount: string; collectionId?: string },
): Promise<Outcome<DirectDebit>> {
  // A mandate's owner and currency never change, so they can be read before any lock.
  const found = await findDebit(context.db, id);
  if (!found) return notFound('direct debit');
  const { userId, currency: asset, originator, reference } = found;
  const amount = readAmount(asked, asset);
  if (amount.isErr()) return err(amount.error);

  const outcome = await inTransaction(context.db, async (tx): Promise<Outcome<DirectDebit>> => {
    await lockUsers(tx, [userId]);
    const mandate = await lockDebit(tx, id);
    if (!(await claimCollection(tx, id, collectionId))) return ok(present(mandate));
    if (mandate.status === 'cancelled')
      return refuse('wrong_state', 'That direct debit has been cancelled.');

    const money = { asset, amount: amount.value };
    const details = { type: 'p2p_out', counterparty: originator, reference } as const;
    const posted = await post(context, tx, [
      debit(userId, money, details),
      creditHouse('clearing', money),
    ]);
    if (posted.isErr()) return err(posted.error);
    await notifyOwner(context, tx, mandate, {
      type: 'direct_debit_collected',
      title: `${originator} collected ${formatMoney(money.amount, asset)}`,
      body: `Direct debit ${reference}`,
      subject: { kind: 'transaction', id: posted.value.transactionId },
    });
    return ok(present(await markCollected(tx, id, money.amount, context.clock.now())));
  });
  if (
    outcome.isErr() &&
    ['insufficient_funds', 'account_restricted'].includes(outcome.error.code)
  ) {
    await notifyOwner(context, context.db, found, {
      type: 'direct_debit_failed',
      title: `A direct debit to ${originator} was not paid`,
      body: outcome.error.detail,
    });
  }
  return outcome;
}

const notifyOwner = (
  context: Context,
  tx: Db,
  { userId, bankAccountId }: Mandate,
  notification: Omit<NewNotification, 'userId'>,
) =>
  notify(context, tx, [
    { userId, subject: { kind: 'bank_account', id: bankAccountId }, ...notification },
  ]);

const present = ({ lastAmount, lastCollectedAt, userId, ...mandate }: Mandate): DirectDebit => ({
  ...mandate,
  lastCollection:
    lastAmount && lastCollectedAt
      ? { amount: toDecimal(lastAmount, mandate.currency), at: lastCollectedAt.toISOString() }
      : null,
});
