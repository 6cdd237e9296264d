import type { Frequency } from '@florin/contract';
import { addDays } from '@/hooks/activity/calendar';
import { i18n } from '@/locales';
import { showDate } from '@/locales/dates';
import type { Schedule } from '@/navigation/params/send';

const t = i18n.getFixedT(null, 'bank', 'when');

/** A single payment for today is a payment now, so its earliest date is tomorrow. */
export const findEarliestDay = (frequency: Frequency, today: string) =>
  frequency === 'once' ? addDays(today, 1) : today;

export function findFirstDay({ frequency, date }: Schedule, today: string) {
  const earliest = findEarliestDay(frequency, today);
  return date && date > earliest ? date : earliest;
}

export function describeSchedule(schedule: Schedule | undefined, today: string) {
  if (!schedule) return t('now');
  const day = findFirstDay(schedule, today);
  return t(schedule.frequency, { date: day === today ? t('today') : showDate(day) });
}
