/** Days as `YYYY-MM-DD`, both included. An open end is undefined. */
export interface DayRange {
  from?: string;
  to?: string;
}

/** A month or day out of range rolls over, so day 0 is the last of the month before. */
const dayOf = (year: number, month: number, day: number) =>
  new Date(Date.UTC(year, month, day)).toISOString().slice(0, 10);

/** The usual ranges, on the phone's own calendar. Their words are `dates.<name>`. */
export function usualRanges(now = new Date()) {
  const [year, month, day] = [now.getFullYear(), now.getMonth(), now.getDate()];
  return [
    { name: 'any', from: undefined, to: undefined },
    { name: 'week', from: dayOf(year, month, day - 6), to: undefined },
    { name: 'month', from: dayOf(year, month, 1), to: dayOf(year, month + 1, 0) },
    { name: 'lastMonth', from: dayOf(year, month - 1, 1), to: dayOf(year, month, 0) },
    { name: 'year', from: dayOf(year, 0, 1), to: dayOf(year, 12, 0) },
  ] as const;
}

const LONDON_MONTH = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  month: 'numeric',
  year: 'numeric',
});

function monthNumberOf(instant: string) {
  const [month, year] = LONDON_MONTH.format(new Date(instant)).match(/\d+/g) ?? [];
  return Number(year) * 12 + Number(month) - 1;
}

/** London's months from one instant to another as `YYYY-MM`, newest first. */
export function monthsBetween(first: string, last: string) {
  const newest = monthNumberOf(last);
  return Array.from({ length: Math.max(0, newest - monthNumberOf(first)) + 1 }, (_, back) =>
    dayOf(Math.floor(newest / 12), (newest % 12) - back, 1).slice(0, 7),
  );
}
