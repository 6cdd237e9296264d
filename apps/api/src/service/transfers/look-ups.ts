import type { Recipient } from '@florin/banking';
import type { RefusalCode, ToFields } from '@florin/contract';
import { json, type Db } from '@florin/database';
import { sql } from 'kysely';
import { ok } from 'neverthrow';
import { HOUR_MS } from '#lib/time/clock';
import type { Context } from '#lib/context';
import type { Outcome } from '#lib/refusal';
import { inTransaction } from '#lib/database/transaction';
import { isFirstAttempt, countAttempt, type Throttle } from '#service/throttle/throttle.service';

// A limit on payee look-ups, so that nobody can list Florin's customers by trying handles or accounts.

const LOOK_UPS: Throttle = { name: 'look-up', tries: 60, perMs: HOUR_MS, what: 'payee look-ups' };
const REMEMBERED_PAYMENTS = 500;

/** These refusals come before the payee is looked at, so they reveal nothing about the payee. */
const UNCOUNTED_REFUSALS: RefusalCode[] = [
  'operation_abandoned',
  'idempotency_key_reused',
  'quote_expired',
];

/** Counts one look-up. Previews for the same payee are then free for an hour. */
export const countLookUp = ({ db }: Context, userId: string, to: Recipient) =>
  inTransaction(db, async tx => {
    await isFirstLook(tx, userId, to);
    return countAttempt(tx, LOOK_UPS, userId);
  });

/**
 * Any answer about a payee shows whether they are on Florin, so past the limit it is replaced by a
 * refusal. A payee who was paid or saved, or looked up in the last hour, is not counted. One who
 * does not exist is counted every time.
 */
export async function countPayeeAnswer<T>(
  context: Context,
  userId: string,
  to: Recipient,
  answer: Outcome<T>,
): Promise<Outcome<T>> {
  // One transaction, so that a refused look-up is not remembered, even by a call at the same moment.
  const allowed = await inTransaction(context.db, async (tx): Promise<Outcome> => {
    const isNew = (await isFirstLook(tx, userId, to)) && !(await hasDealtWith(tx, userId, to));
    const isNobody = answer.isErr() && answer.error.code === 'recipient_not_found';
    return isNew || isNobody ? countAttempt(tx, LOOK_UPS, userId) : ok();
  });
  return allowed.andThen(() => answer);
}

/** A refused payment counts as a look-up. One that was made does not. */
export const countIfRefused = <T>(
  context: Context,
  userId: string,
  to: Recipient,
  outcome: Outcome<T>,
) =>
  outcome.isOk() || UNCOUNTED_REFUSALS.includes(outcome.error.code)
    ? outcome
    : countPayeeAnswer(context, userId, to, outcome);

/** A handle and a bank account count separately, or knowing one would help to find the other. */
function pickAddress(to: ToFields) {
  const { name: _name, town: _town, ...address } = to;
  return address;
}

const isFirstLook = (tx: Db, userId: string, to: Recipient) =>
  isFirstAttempt(tx, LOOK_UPS, `${userId} ${JSON.stringify(pickAddress(to))}`);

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
    where payee::jsonb @> ${json(pickAddress(to))}::jsonb limit 1`.execute(db);
  return rows.length > 0;
}
