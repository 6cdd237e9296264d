import { i18n } from './index';

type Moment = string | number | Date;

const DAY_MS = 86_400_000;
const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

/** A bare `YYYY-MM-DD` or `YYYY-MM` has no time zone, so it reads the same everywhere. */
function formatter(options: Intl.DateTimeFormatOptions) {
  // Each is slow to make, so none is made before it is needed.
  let local: Intl.DateTimeFormat | undefined;
  let zoneless: Intl.DateTimeFormat | undefined;
  return (at: Moment) => {
    const format =
      typeof at === 'string' && !at.includes('T')
        ? (zoneless ??= new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' }))
        : (local ??= new Intl.DateTimeFormat('en-GB', options));
    return format.format(new Date(at));
  };
}

/** 6 Jan 2027 */
export const showDate = formatter(DATE);
/** 14:05 */
export const showTime = formatter(TIME);
/** 6 Jan 2027, 14:05 */
export const showDateTime = formatter({ ...DATE, ...TIME });
/** January 2027 */
export const showMonth = formatter({ month: 'long', year: 'numeric' });
/** Wednesday */
export const showWeekday = formatter({ weekday: 'long' });

/** "Today", "Yesterday" or the date. */
export function showDay(at: Moment): string {
  const date = showDate(at);
  if (date === showDate(Date.now())) return i18n.t('today');
  return date === showDate(Date.now() - DAY_MS) ? i18n.t('yesterday') : date;
}

/** The time alone for today, and with its date before that. */
export const showWhen = (at: Moment) =>
  showDate(at) === showDate(Date.now()) ? showTime(at) : showDateTime(at);

/** "2 years" or "18 months". */
export const showTerm = (months: number) =>
  months % 12 === 0 ? i18n.t('years', { count: months / 12 }) : i18n.t('months', { count: months });

/** Reads `31/1/2027`, `31 01 2027`, `31012027` or `2027-01-31` into `YYYY-MM-DD`, if it exists. */
export function readTypedDate(text: string): string | undefined {
  const typed = text
    .trim()
    .replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3/$2/$1')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1/$2/$3');
  const [, day, month, year] = /^(\d\d?)[ ./-]+(\d\d?)[ ./-]+(\d{4})$/.exec(typed) ?? [];
  if (!day || !month) return undefined;
  const iso = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return new Date(iso).toJSON()?.startsWith(iso) ? iso : undefined;
}
