import type { Frequency } from '@florin/contract';
import { DateTime } from 'luxon';
import { DAY_MS, inLondon } from '#lib/time/clock';

interface Schedule {
  id: string;
  frequency: Frequency;
  firstDate: string;
  nextDate: string;
}

/** One date's payment of one order. */
export interface Run<Order> {
  order: Order;
  /** Its position when the runs of all the orders are put in date order. */
  place: number;
  date: string;
}

export const findTomorrow = (now: Date) => inLondon(now).plus({ days: 1 }).toFormat('yyyy-MM-dd');

/** The payment date that follows `date`. Counting from the start keeps a 31st from becoming a 28th. */
export function dateAfter(date: string, firstDate: string, frequency: Frequency) {
  if (frequency === 'once') return undefined;
  if (frequency === 'weekly')
    return new Date(Date.parse(date) + 7 * DAY_MS).toISOString().slice(0, 10);
  const first = DateTime.fromISO(firstDate, { zone: 'utc' });
  const { year, month } = DateTime.fromISO(date, { zone: 'utc' });
  const months = (year - first.year) * 12 + month - first.month + 1;
  return first.plus({ months }).toFormat('yyyy-MM-dd');
}

/** An order's status and next date once the payment of `date` has been made or skipped. */
export function moveOn({ firstDate, frequency }: Schedule, date: string) {
  const nextDate = dateAfter(date, firstDate, frequency);
  return { status: nextDate ? 'active' : 'finished', nextDate: nextDate ?? date } as const;
}

/** The first `limit` runs due by `today`, by date and then oldest order, grouped by their order. */
export function earliestRuns<Order extends Schedule>(
  orders: Order[],
  today: string,
  limit: number,
) {
  const waiting = orders.map(order => ({ order, date: order.nextDate }));
  const byOrder = new Map<Order, Run<Order>[]>();
  for (let place = 0; place < limit && waiting.length > 0; place += 1) {
    const first = waiting.reduce((a, b) =>
      (a.date === b.date ? a.order.id < b.order.id : a.date < b.date) ? a : b,
    );
    if (first.date > today) break;
    const { order, date } = first;
    const following = dateAfter(date, order.firstDate, order.frequency);
    if (following) first.date = following;
    else waiting.splice(waiting.indexOf(first), 1);
    const runs = byOrder.get(order) ?? [];
    runs.push({ order, place, date });
    byOrder.set(order, runs);
  }
  return byOrder;
}
