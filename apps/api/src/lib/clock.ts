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

/** Takes up the database's offset, unless that was read before a later move. */
export function catchUp(clock: Clock, offsetMs: number) {
  clock.offsetMs = Math.max(clock.offsetMs, offsetMs);
}

export const after = (time: Date, ms: number) => new Date(time.getTime() + ms);

let spelt = { time: NaN, text: '' };

/** In ISO 8601. A batch's payments mostly share one time, and spelling a time out is slow. */
export function isoOf(date: Date) {
  if (date.getTime() !== spelt.time) spelt = { time: date.getTime(), text: date.toISOString() };
  return spelt.text;
}

export const later = (a: Date, b: Date | null | undefined) => (b && b > a ? b : a);

export const secondsUntil = (deadline: Date, now: Date) =>
  Math.max(0, Math.ceil((deadline.getTime() - now.getTime()) / SECOND_MS));

const LONDON = { zone: 'Europe/London', locale: 'en-GB' };

/** Days, months and deadlines are London's. Takes an instant, or a day or month in ISO form. */
export const inLondon = (time: Date | string) =>
  typeof time === 'string'
    ? DateTime.fromISO(time, LONDON)
    : DateTime.fromMillis(time.getTime(), LONDON);

export const londonDay = (time: Date) => inLondon(time).toFormat('yyyy-MM-dd');
