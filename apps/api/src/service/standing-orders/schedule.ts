import type { Frequency } from '@florin/contract';
import { DateTime } from 'luxon';

/** The first payment date after `day`. Counting from the start keeps a 31st from becoming a 28th. */
export function dateAfter(day: string, firstDate: string, frequency: Frequency): string {
  const unit = frequency === 'weekly' ? 'weeks' : 'months';
  const first = DateTime.fromISO(firstDate, { zone: 'utc' });
  const passed = Math.floor(DateTime.fromISO(day, { zone: 'utc' }).diff(first, unit).get(unit));
  return first.plus({ [unit]: Math.max(0, passed + 1) }).toFormat('yyyy-MM-dd');
}
