import { addWeekdays, inLondon } from '#lib/time/clock';

/**
 * The oldest closing date that is not stale: two weekdays before today. A day's statement arrives
 * on the next weekday, and one more allows for a bank holiday.
 */
export const findOldestFreshDay = (now: Date) =>
  addWeekdays(inLondon(now), -2).toFormat('yyyy-MM-dd');
