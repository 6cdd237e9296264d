import type { Db, Row } from '@florin/database';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { notFound, refuse, type Outcome } from '#lib/refusal';
import { findPayerAccount } from './bank-entries.repository';
import { findException, raiseExceptions, updateException } from './exceptions.repository';
import { listActions } from './suspense';

export { findPayerName, releaseFromReturn } from './exceptions.repository';

// What corrections need of the exceptions whose money is in suspense.

/** An exception whose money this reviewer may propose to return. */
export async function findReturnable(
  db: Db,
  reviewerId: string,
  id: string,
  { lock = false } = {},
) {
  const exception = await findException(db, reviewerId, id, { lock });
  if (!exception) return notFound('bank exception');
  if (exception.kind === 'listed_payer')
    return refuse('wrong_state', 'Money from a payer on the sanctions list is never returned.');
  if (exception.correctionId || exception.resolvedAt)
    return refuse('already_decided', 'This has been resolved, or its return has been proposed.');
  return listActions(exception).includes('return_to_payer')
    ? ok(exception)
    : refuse('wrong_state', 'Only money that came in can be returned.');
}

/** Nothing else can be done with the money until the return is decided. */
export const reserveForReturn = async (
  tx: Db,
  reviewerId: string,
  id: string,
  correctionId: string,
): Promise<Outcome> =>
  (await findReturnable(tx, reviewerId, id, { lock: true })).asyncMap(() =>
    updateException(tx, id, { correctionId }),
  );

export async function markReturned(
  { clock }: Context,
  tx: Db,
  id: string,
  decision: { note: string; resolvedBy: string },
): Promise<Outcome> {
  const exception = await findException(tx, decision.resolvedBy, id, { lock: true });
  if (exception?.resolvedAt)
    return refuse(
      'wrong_state',
      'The bank has made an earlier return of this money. Reject this one.',
    );
  const resolvedAt = clock.now();
  return ok(await updateException(tx, id, { ...decision, action: 'return_to_payer', resolvedAt }));
}

/** Puts money that was taken back from a wallet on the reviewers' list, with its payer's details. */
export async function raiseReversedCredit(
  { clock }: Context,
  tx: Db,
  credit: Pick<Row<'entries'>, 'id' | 'userId' | 'counterparty' | 'reference'>,
  money: Pick<Row<'bankExceptions'>, 'currency' | 'amount'>,
) {
  await raiseExceptions(tx, [
    {
      ...money,
      id: newId(),
      kind: 'reversed_credit',
      why: 'It was credited to the wrong customer, and has been taken back.',
      customerId: credit.userId,
      counterparty: credit.counterparty ?? '',
      counterpartyAccount: await findPayerAccount(tx, credit.id),
      reference: credit.reference ?? '',
      createdAt: clock.now(),
    },
  ]);
}
