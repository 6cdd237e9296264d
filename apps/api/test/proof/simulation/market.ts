// The model's arithmetic. It shares no code with the product's, so a fault there shows up here.

export const COINS = ['GBP', 'EUR', 'ETH', 'FLN'] as const;
export type Coin = (typeof COINS)[number];

export const FIATS = ['GBP', 'EUR'] as const;
export type Fiat = (typeof FIATS)[number];

export interface Sum {
  coin: Coin;
  amount: bigint;
}

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

const UNITS = { GBP: 100n, EUR: 100n, ETH: 100_000_000n, FLN: 100_000_000n };
const LONDON_DATE = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/London' });

export const halfUp = (top: bigint, bottom: bigint) => (2n * top + bottom) / (2n * bottom);
export const least = (a: bigint, b: bigint) => (a < b ? a : b);

/** The same day some months on, or the last of a month that is too short. Both are counts of days. */
export function monthsAfter(day: number, months: number) {
  const date = new Date(day * DAY);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY;
}

/** The time and the prices that everyone shares. They change only between rounds. */
export class Market {
  now = Date.UTC(2027, 0, 20, 9);
  /** In ten-thousandths of a pound. */
  readonly prices = { GBP: 10_000n, EUR: 8537n, ETH: 20_137_700n, FLN: 10_000n };

  convert({ coin, amount }: Sum, to: Coin, rounding: 'down' | 'up') {
    const top = amount * this.prices[coin] * UNITS[to];
    const bottom = this.prices[to] * UNITS[coin];
    return top / bottom + (rounding === 'up' && top % bottom > 0n ? 1n : 0n);
  }

  /** London's date, as a count of days. */
  get today() {
    return Date.parse(LONDON_DATE.format(this.now)) / DAY;
  }
}
