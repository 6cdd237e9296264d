import { DateTime } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The time that business rules go by. The sandbox moves it; sessions and throttles ignore it. */
export class Clock {
  offsetMs = 0;

  now() {
    return new Date(Date.now() + this.offsetMs);
  }
}

/**
 * Adopts an offset read from the database. The clock only moves forward, so a stale one is ignored.
 */
export function advanceOffset(clock: Clock, offsetMs: number) {
  clock.offsetMs = Math.max(clock.offsetMs, offsetMs);
}

export const after = (time: Date, ms: number) => new Date(time.getTime() + ms);

export const later = (a: Date, b: Date | null | undefined) => (b && b > a ? b : a);

export const secondsUntil = (deadline: Date, now: Date) =>
  Math.max(0, Math.ceil((deadline.getTime() - now.getTime()) / SECOND_MS));

const LONDON = { zone: 'Europe/London', locale: 'en-GB' };

/**
 * Days, months and deadlines follow London time. Takes an instant, or a day or month in ISO form.
 */
export const inLondon = (time: Date | string) =>
  typeof time === 'string'
    ? DateTime.fromISO(time, LONDON)
    : DateTime.fromMillis(time.getTime(), LONDON);

export const londonDay = (time: Date) => inLondon(time).toFormat('yyyy-MM-dd');

const FRIDAY = 5;

/** The same time of day, this many weekdays later, or earlier if the count is negative. */
export function addWeekdays(start: DateTime, count: number) {
  let days = 0;
  for (let left = Math.abs(count); left > 0;) {
    days += Math.sign(count);
    if (start.plus({ days }).weekday <= FRIDAY) left -= 1;
  }
  return start.plus({ days });
}
