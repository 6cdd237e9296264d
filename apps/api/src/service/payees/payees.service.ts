import { isDeepStrictEqual } from 'node:util';
import type { Payee as ListedPayee, ToFields } from '@florin/contract';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { checkRecipient } from '#service/bank-accounts/modulus';
import { countLookUp } from '#service/transfers/look-ups';
import { loadPayees, type Payee } from '#service/transfers/payee';
import { deleteSaved, findLastPayments, findSaved, upsertSaved } from './payees.repository';

const MAX_SAVED = 200;
const MAX_RECENT = 20;

export async function listPayees({ db }: Context, userId: string): Promise<ListedPayee[]> {
  const [saved, paid] = await Promise.all([findSaved(db, userId), findLastPayments(db, userId)]);
  const lastPayments = new Map(paid.map(payment => [payment.payeeKey, payment]));
  const savedKeys = new Set(saved.map(({ payeeKey }) => payeeKey));
  const recent = paid.filter(({ payeeKey }) => !savedKeys.has(payeeKey)).slice(0, MAX_RECENT);

  return [...saved.toSorted((a, b) => a.payeeName.localeCompare(b.payeeName)), ...recent].map(
    row => ({
      savedId: 'id' in row ? row.id : null,
      to: row.payee,
      name: row.payeeName,
      lastReference: lastPayments.get(row.payeeKey)?.reference ?? '',
      lastPaidAt: lastPayments.get(row.payeeKey)?.createdAt.toISOString() ?? null,
    }),
  );
}

/** Finds who `to` is. This counts as a look-up unless the payee is already on the user's list. */
export async function lookUpPayee(
  context: Context,
  userId: string,
  to: ToFields,
): Promise<Outcome<Payee>> {
  const recipient = checkRecipient(context, to);
  if (recipient.isErr()) return err(recipient.error);
  const listed = await listPayees(context, userId);
  if (!listed.some(payee => isDeepStrictEqual(payee.to, recipient.value))) {
    const allowed = await countLookUp(context, userId, recipient.value);
    if (allowed.isErr()) return err(allowed.error);
  }
  const findPayee = await loadPayees(context.db, [recipient.value]);
  return findPayee(recipient.value).andThen(payee =>
    payee.user?.id === userId ? refuse('self_payment', 'You cannot pay yourself.') : ok(payee),
  );
}

export async function savePayee(
  context: Context,
  userId: string,
  to: ToFields,
): Promise<Outcome<{ id: string }>> {
  const found = await lookUpPayee(context, userId, to);
  if (found.isErr()) return err(found.error);
  const { key: payeeKey, to: payee, name: payeeName } = found.value;

  return inTransaction(context.db, async tx => {
    await lockUsers(tx, [userId]);
    const saved = await upsertSaved(tx, { id: newId(), userId, payeeKey, payee, payeeName });
    return (await findSaved(tx, userId)).length > MAX_SAVED
      ? refuse('limit_exceeded', `You can save ${MAX_SAVED} payees. Remove one first.`)
      : ok(saved);
  });
}

export const removePayee = async ({ db }: Context, userId: string, id: string): Promise<Outcome> =>
  (await deleteSaved(db, userId, id)) ? ok() : notFound('payee');
