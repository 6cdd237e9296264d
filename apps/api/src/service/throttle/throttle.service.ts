import type { Db } from '@florin/database';
import { sql } from 'kysely';
import { ok } from 'neverthrow';
import { after, secondsUntil } from '#lib/clock';
import { refuse, type Outcome } from '#lib/refusal';

/** A limit on something guessable. It is counted in the database, so all processes share it. */
export interface Throttle {
  name: string;
  tries: number;
  perMs: number;
  /** As in "Too many password tries". */
  what: string;
}

const addTry = (db: Db, throttle: Throttle, who: string, now: Date) =>
  db
    .insertInto('throttles')
    .values({ key: keyOf(throttle, who), tries: 1, resetsAt: after(now, throttle.perMs) })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        tries: sql`case when throttles.resets_at > ${now} then throttles.tries + 1 else 1 end`,
        resetsAt: sql`case when throttles.resets_at > ${now} then throttles.resets_at else excluded.resets_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

/** Counts one try, before it is made, and refuses it if the limit is spent. Goes by real time. */
export async function spendTry(db: Db, throttle: Throttle, who: string): Promise<Outcome> {
  const now = new Date();
  const { tries, resetsAt } = await addTry(db, throttle, who, now);
  if (tries <= throttle.tries) return ok();
  const retryAfter = secondsUntil(resetsAt, now);
  const minutes = Math.ceil(retryAfter / 60);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return refuse('rate_limited', `Too many ${throttle.what}. Try again in ${wait}.`, { retryAfter });
}

/** Counts one try, and says whether it began the throttle's period. */
export const isFirstTry = async (db: Db, throttle: Throttle, who: string) =>
  (await addTry(db, throttle, who, new Date())).tries === 1;

export async function forgiveTries(db: Db, throttle: Throttle, who: string) {
  await db.deleteFrom('throttles').where('key', '=', keyOf(throttle, who)).execute();
}

export async function dropSpentThrottles(db: Db) {
  await db.deleteFrom('throttles').where('resetsAt', '<', new Date()).execute();
}

const keyOf = (throttle: Throttle, who: string) => `${throttle.name}:${who}`;
