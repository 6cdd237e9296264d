import { PRICE_DECIMALS, toLatinDigits } from '@florin/money';
import Big from 'big.js';
import { DateTime } from 'luxon';
import { err, ok, type Result } from 'neverthrow';

const DECIMAL_MARKS = ['.', ','] as const;
type DecimalMark = (typeof DECIMAL_MARKS)[number];

const FIGURES: Record<DecimalMark, RegExp> = {
  '.': /^(?=\.?\d)([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d+)?(e[+-]?\d\d?)?$/i,
  ',': /^(?=,?\d)([1-9]\d{0,2}(\.\d{3})+|\d*)(,\d+)?(e[+-]?\d\d?)?$/i,
};

const figureOf = (cell: string) =>
  toLatinDigits(cell)
    .replace(/^(£|GBP) ?| ?(£|GBP)$/gi, '')
    .replace(/(?<=\d)[ '’](?=\d{3}\b)/g, '');

/** The decimal marks under which every one of a file's prices makes sense. */
export const marksFitting = (cells: readonly string[]) =>
  DECIMAL_MARKS.filter(mark => cells.every(cell => FIGURES[mark].test(figureOf(cell))));

/** A plain decimal. `2,400` has two readings, and only the file's own decimal mark settles it. */
export function readPrice(cell: string, markOfFile?: DecimalMark): Result<string, string> {
  const figure = figureOf(cell);
  const readings = DECIMAL_MARKS.filter(mark => FIGURES[mark].test(figure)).map(mark => {
    const plain = figure.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.');
    return { mark, price: new Big(plain).round(PRICE_DECIMALS).toFixed() };
  });
  const [first, second = first] = readings;
  if (!first || !second) return err(`"${cell}" is not a price in pounds, such as 2400.50.`);
  const settled = first.price === second.price ? first : readings.find(r => r.mark === markOfFile);
  return settled
    ? ok(settled.price)
    : err(
        `"${cell}" could be ${first.price} or ${second.price}. Write it with two or four decimals.`,
      );
}

const LONDON = { zone: 'Europe/London' };
const DAY_FIRST = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4}|\d\d)\b/;

/** ISO 8601 or day first, with or without a time. It is London's time unless it names an offset. */
export function readMoment(cell: string): Result<Date, string> {
  const iso = cell
    .replace(DAY_FIRST, (_, day: string, month: string, year: string) =>
      [year.padStart(4, '20'), month.padStart(2, '0'), day.padStart(2, '0')].join('-'),
    )
    .replace(/,? (\d\d?):/, (_, hour: string) => `T${hour.padStart(2, '0')}:`)
    .replace(/ ?(UTC|GMT)$/i, 'Z');
  const moment = /^2\d{3}-\d\d-\d\d/.test(iso) && DateTime.fromISO(iso, LONDON);
  return moment && moment.isValid
    ? ok(moment.toJSDate())
    : err(`"${cell}" is not a time such as 2027-01-31 14:00 or, day first, 31/01/2027.`);
}
