import type { Recipient } from '@florin/banking';
import type { RefusalCode } from '@florin/contract';
import { json, type Db } from '@florin/database';
import { sql } from 'kysely';
import { ok } from 'neverthrow';
import { HOUR_MS } from '#lib/clock';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/transaction';
import { isFirstTry, spendTry, type Throttle } from '#service/throttle/throttle.service';

// Stops anyone from reading off the customer list, one handle or account at a time.

const LOOK_UPS: Throttle = { name: 'look-up', tries: 60, perMs: HOUR_MS, what: 'payee look-ups' };
const REMEMBERED_PAYMENTS = 500;

/** These are settled before the payee is looked at. */
const TELL_NOTHING: RefusalCode[] = [
  'operation_abandoned',
  'idempotency_key_reused',
  'quote_expired',
];

/** Counts every time, and makes the previews that follow it free. */
export const countLookUp = ({ db }: Context, userId: string, to: Recipient) =>
  inTransaction(db, async tx => {
    await isFirstLook(tx, userId, to);
    return spendTry(tx, LOOK_UPS, userId);
  });

/**
 * Any answer about a payee shows whether they are on Florin, so past the limit none is given. One
 * who was paid, saved, or looked up in the last hour costs nothing, unless they are not there.
 */
export async function countAnswer<T>(
  context: Context,
  userId: string,
  to: Recipient,
  answer: Outcome<T>,
): Promise<Outcome<T>> {
  // A refusal rolls back the first look, and other calls about this payee wait to learn of that.
  const allowed = await inTransaction(context.db, async (tx): Promise<Outcome> => {
    const isNew = (await isFirstLook(tx, userId, to)) && !(await hasDealtWith(tx, userId, to));
    const isNobody = answer.isErr() && answer.error.code === 'recipient_not_found';
    return isNew || isNobody ? spendTry(tx, LOOK_UPS, userId) : ok();
  });
  return allowed.andThen(() => answer);
}

/** A payment that was made is never a look-up. */
export const countIfRefused = <T>(
  context: Context,
  userId: string,
  to: Recipient,
  outcome: Outcome<T>,
) =>
  outcome.isOk() || TELL_NOTHING.includes(outcome.error.code)
    ? outcome
    : countAnswer(context, userId, to, outcome);

/** As it was written, not whom it leads to: a known handle must not give away its account. */
function addressOf(to: Recipient) {
  if ('handle' in to) return { handle: to.handle };
  if ('iban' in to) return { iban: to.iban };
  return { sortCode: to.sortCode, accountNumber: to.accountNumber };
}

const isFirstLook = (tx: Db, userId: string, to: Recipient) =>
  isFirstTry(tx, LOOK_UPS, `${userId} ${JSON.stringify(addressOf(to))}`);

async function hasDealtWith(db: Db, userId: string, to: Recipient) {
  const paid = db
    .selectFrom('transfers')
    .select('payee')
    .where('senderId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(REMEMBERED_PAYMENTS);
  const saved = db.selectFrom('savedPayees').select('payee').where('userId', '=', userId);
  const { rows } = await sql`
    select from (${saved} union all ${paid}) as known
    where payee::jsonb @> ${json(addressOf(to))}::jsonb limit 1`.execute(db);
  return rows.length > 0;
}
