import type { Db } from '@florin/database';
import { sql } from 'kysely';
import { ok } from 'neverthrow';
import { after, secondsUntil } from '#lib/time/clock';
import { refuse, type Outcome } from '#lib/refusal';

/** A limit on attempts in a period. It is counted in the database, so all processes share it. */
export interface Throttle {
  name: string;
  tries: number;
  perMs: number;
  /** Completes the refusal: "Too many wrong passwords". */
  what: string;
}

const addAttempt = (db: Db, throttle: Throttle, who: string, now: Date) =>
  db
    .insertInto('throttles')
    .values({ key: buildKey(throttle, who), tries: 1, resetsAt: after(now, throttle.perMs) })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        tries: sql`case when throttles.resets_at > ${now} then throttles.tries + 1 else 1 end`,
        resetsAt: sql`case when throttles.resets_at > ${now} then throttles.resets_at else excluded.resets_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

/**
 * Counts an attempt before it is made, and refuses it if it is over the limit. Uses real time, not
 * the sandbox's clock.
 */
export async function countAttempt(db: Db, throttle: Throttle, who: string): Promise<Outcome> {
  const now = new Date();
  const { tries, resetsAt } = await addAttempt(db, throttle, who, now);
  return tries <= throttle.tries ? ok() : refuseUntil(throttle, resetsAt, now);
}

/**
 * Refuses if the limit is reached, without counting. For attempts that count only when they fail.
 */
export async function requireAttemptLeft(
  db: Db,
  throttle: Throttle,
  who: string,
): Promise<Outcome> {
  const now = new Date();
  const spent = await db
    .selectFrom('throttles')
    .select('resetsAt')
    .where('key', '=', buildKey(throttle, who))
    .where('tries', '>=', throttle.tries)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  return spent ? refuseUntil(throttle, spent.resetsAt, now) : ok();
}

function refuseUntil(throttle: Throttle, resetsAt: Date, now: Date) {
  const retryAfter = secondsUntil(resetsAt, now);
  const minutes = Math.ceil(retryAfter / 60);
  const wait =
    minutes > 90
      ? `${Math.ceil(minutes / 60)} hours`
      : minutes > 1
        ? `${minutes} minutes`
        : 'a minute';
  return refuse('rate_limited', `Too many ${throttle.what}. Try again in ${wait}.`, { retryAfter });
}

/** Counts an attempt, and says whether it is the first of the throttle's period. */
export const isFirstAttempt = async (db: Db, throttle: Throttle, who: string) =>
  (await addAttempt(db, throttle, who, new Date())).tries === 1;

export async function resetThrottle(db: Db, throttle: Throttle, who: string) {
  await db.deleteFrom('throttles').where('key', '=', buildKey(throttle, who)).execute();
}

export async function dropExpiredThrottles(db: Db) {
  await db.deleteFrom('throttles').where('resetsAt', '<', new Date()).execute();
}

const buildKey = (throttle: Throttle, who: string) => `${throttle.name}:${who}`;
