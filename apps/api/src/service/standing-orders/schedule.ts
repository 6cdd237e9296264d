import type { Frequency } from '@florin/contract';
import { DateTime } from 'luxon';
import { DAY_MS } from '#lib/clock';

interface Schedule {
  id: string;
  frequency: Frequency;
  firstDate: string;
  nextDate: string;
}

/** One date's payment of one order. */
export interface Run<Order> {
  order: Order;
  /** Its place among the runs of every order. */
  place: number;
  /** The order's date after this one. */
  nextDate: string;
}

/** The payment date that follows `date`. Counting from the start keeps a 31st from becoming a 28th. */
export function dateAfter(date: string, firstDate: string, frequency: Frequency): string {
  if (frequency === 'weekly')
    return new Date(Date.parse(date) + 7 * DAY_MS).toISOString().slice(0, 10);
  const first = DateTime.fromISO(firstDate, { zone: 'utc' });
  const { year, month } = DateTime.fromISO(date, { zone: 'utc' });
  const months = (year - first.year) * 12 + month - first.month + 1;
  return first.plus({ months }).toFormat('yyyy-MM-dd');
}

/** Each order's share of the first `limit` runs due by `today`. They go by date, then oldest order. */
export function earliestRuns<Order extends Schedule>(
  orders: Order[],
  today: string,
  limit: number,
) {
  const waiting = orders.map(order => ({ order, date: order.nextDate }));
  const shares = new Map<Order, Run<Order>[]>();
  for (let place = 0; place < limit; place += 1) {
    const first = waiting.reduce((a, b) =>
      (a.date === b.date ? a.order.id < b.order.id : a.date < b.date) ? a : b,
    );
    if (first.date > today) break;
    const { order } = first;
    first.date = dateAfter(first.date, order.firstDate, order.frequency);
    const run = { order, place, nextDate: first.date };
    if (!shares.get(order)?.push(run)) shares.set(order, [run]);
  }
  return shares;
}
