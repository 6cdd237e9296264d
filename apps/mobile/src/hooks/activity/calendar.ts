/** Days as `YYYY-MM-DD`, both included. An open end is undefined. */
export interface DayRange {
  from?: string;
  to?: string;
}

/** A month or day out of range rolls over, so day 0 is the last of the month before. */
const formatDay = (year: number, month: number, day: number) =>
  new Date(Date.UTC(year, month, day)).toISOString().slice(0, 10);

/** The preset ranges, on the phone's own calendar. Their words are `dates.<name>`. */
export function listPresetRanges(now = new Date()) {
  const [year, month, day] = [now.getFullYear(), now.getMonth(), now.getDate()];
  return [
    { name: 'any', from: undefined, to: undefined },
    { name: 'week', from: formatDay(year, month, day - 6), to: undefined },
    { name: 'month', from: formatDay(year, month, 1), to: formatDay(year, month + 1, 0) },
    { name: 'lastMonth', from: formatDay(year, month - 1, 1), to: formatDay(year, month, 0) },
    { name: 'year', from: formatDay(year, 0, 1), to: formatDay(year, 12, 0) },
  ] as const;
}

const LONDON_DAY = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

export const toLondonDay = (instant: string) =>
  LONDON_DAY.format(new Date(instant)).split('/').reverse().join('-');

/** Takes a day, or a month for its first day. */
function splitDay(text: string) {
  const [year = 0, month = 1, day = 1] = text.split('-').map(Number);
  return { year, month: month - 1, day };
}

export function addDays(from: string, days: number) {
  const { year, month, day } = splitDay(from);
  return formatDay(year, month, day + days);
}

/** The month, as `YYYY-MM`, that is so many after that of a day or month. */
export function addMonths(from: string, months: number) {
  const { year, month } = splitDay(from);
  return formatDay(year, month + months, 1).slice(0, 7);
}

/** Six weeks of days from the Monday of a month's first week, so that every month is as tall. */
export function listWeeks(month: string) {
  const monday = addDays(month, -((new Date(month).getUTCDay() + 6) % 7));
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => addDays(monday, week * 7 + day)),
  );
}

function countMonths(instant: string) {
  const { year, month } = splitDay(toLondonDay(instant));
  return year * 12 + month;
}

/** London's months from one instant to another as `YYYY-MM`, newest first. */
export function monthsBetween(first: string, last: string) {
  const length = Math.max(0, countMonths(last) - countMonths(first)) + 1;
  const lastDay = toLondonDay(last);
  return Array.from({ length }, (_, back) => addMonths(lastDay, -back));
}

function findTaxYear(instant: string) {
  const day = toLondonDay(instant);
  return splitDay(day).year - (day.slice(5) < '04-06' ? 1 : 0);
}

/** The years in which the UK tax years from one instant to another begin, newest first. */
export function listTaxYears(first: string, last: string) {
  const newest = findTaxYear(last);
  const length = Math.max(0, newest - findTaxYear(first)) + 1;
  return Array.from({ length }, (_, back) => newest - back);
}
