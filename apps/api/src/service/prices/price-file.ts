import { PRICE_DECIMALS, isAsset } from '@florin/money';
import { Result, ResultAsync, err, ok } from 'neverthrow';
import { paced } from '#lib/concurrency/long-work';
import { MalformedFile, orMalformed } from '#lib/imports/import-file';
import { parseDateTime } from '#lib/tables/dates';
import type { TableFormat } from '#lib/tables/header';
import {
  findDecimalMark,
  parseNumber,
  stripPoundSign,
  type DecimalMark,
} from '#lib/tables/numbers';
import { describeMismatch, readTable, type TableRow } from '#lib/tables/read-table';
import { readText, toNameKey, toPlainCharacters } from '#lib/tables/text';
import type { Price } from './prices.repository';
import { checkPrice, isPegged } from './prices.service';

const MAX_ROWS = 20_000;
const MAX_CELL_LENGTH = 100;

const HEADINGS = [
  ['asset', /^(asset|symbol|ticker|code|coin)$/],
  ['gbp', /^(gbp|price|price(in)?gbp|gbpprice)$/],
  ['currency', /^currency$/],
  ['at', /^(at|date|day|datetime|timestamp|asof|updated|lastupdated)$/],
  ['time', /^time$/],
] as const;
type Column = (typeof HEADINGS)[number][0];

const PRICE_FILE: TableFormat<Column> = {
  required: ['asset', 'gbp'],
  // A note in brackets is part of the heading here, so that "Price (€)" is never taken for pounds.
  findColumn(heading) {
    const spelledOut = heading.replace('£', 'gbp');
    if (/\p{Sc}/u.test(spelledOut)) return undefined;
    const key = toNameKey(spelledOut);
    return HEADINGS.find(([, pattern]) => pattern.test(key))?.[0];
  },
  noHeaderMessage:
    'No row names the columns asset and gbp. Save the file as “CSV UTF-8”, with a header.',
};

/** Every price in a CSV file, or what is wrong with the first row that cannot be read. */
export const readPriceFile = (file: Buffer, now: Date) =>
  new ResultAsync(orMalformed(collectPrices(file, now))).mapErr(({ detail }) => detail);

async function collectPrices(file: Buffer, now: Date) {
  const rows: TableRow<Column>[] = [];
  const { delimiter, ignoredColumns } = await readTable([file], PRICE_FILE, row => {
    if (row.mismatch) throw new MalformedFile(`Row ${row.row} ${describeMismatch(row.mismatch)}`);
    if (rows.push(row) > MAX_ROWS) throw new MalformedFile(`A file has at most ${MAX_ROWS} rows.`);
  });
  const figures = rows.map(({ cells }) => cells.gbp ?? '');
  const decimalMark = await findDecimalMark(figures, delimiter);

  const prices = new Map<string, Price>();
  for await (const { row, cells } of paced(rows)) {
    const read = readRow(cells, decimalMark, now);
    if (read.isErr()) throw new MalformedFile(`Row ${row}: ${read.error}`);
    const price = read.value;
    if (!price) continue;
    const key = price.asset + price.at.getTime();
    if ((prices.get(key) ?? price).gbp !== price.gbp) {
      throw new MalformedFile(
        `Row ${row}: ${price.asset} already has another price for the same time.`,
      );
    }
    prices.set(key, price);
  }
  if (prices.size === 0) throw new MalformedFile('The file has no prices.');
  return { prices: [...prices.values()], ignoredColumns };
}

/** Undefined for a row that only says that GBP or FLN is worth £1. */
function readRow(cells: TableRow<Column>['cells'], mark: DecimalMark | undefined, now: Date) {
  const readCell = (cell = '') => readText(cell, MAX_CELL_LENGTH).map(toPlainCharacters);
  const isDated = 'at' in cells || 'time' in cells;
  return Result.combine([
    readCell(cells.asset).andThen(readAsset),
    readCell(cells.currency ?? 'GBP').andThen(checkCurrency),
    readCell(cells.gbp).andThen(text => readPrice(text, mark)),
    isDated ? readCell(`${cells.at ?? ''} ${cells.time ?? ''}`).andThen(readTime) : ok(now),
  ]).andThen(([asset, , gbp, at]) => {
    if (isPegged(asset) && gbp === '1') return ok(undefined);
    if (at > now) {
      return err(`${at.toISOString()} is in the future. In a date, the day comes first.`);
    }
    return checkPrice({ asset, gbp })
      .map(() => ({ asset, at, gbp }))
      .mapErr(({ detail }) => detail);
  });
}

function readAsset(text: string) {
  const code = text.toUpperCase();
  return isAsset(code) ? ok(code) : err(`"${text}" is not one of Florin's assets.`);
}

const checkCurrency = (text: string): Result<void, string> =>
  /^(GBP|£)$/i.test(text) ? ok() : err(`prices are in GBP, not "${text}".`);

/** `2,400` can be read in two ways, so it is refused unless the file's decimal mark is known. */
function readPrice(text: string, mark: DecimalMark | undefined): Result<string, string> {
  const { value, alternative } = parseNumber(stripPoundSign(text), mark) ?? {};
  if (!value) return err(`"${text}" is not a price in pounds, such as 2400.50.`);
  if (alternative && !mark) {
    return err(
      `"${text}" could be ${value.toFixed()} or ${alternative.toFixed()}. Write it with two or four decimals.`,
    );
  }
  return ok(value.round(PRICE_DECIMALS).toFixed());
}

function readTime(text: string): Result<Date, string> {
  const time = parseDateTime(text);
  return time && time.year >= 2000
    ? ok(time.toJSDate())
    : err(`"${text}" is not a time such as 2027-01-31 14:00 or, day first, 31/01/2027.`);
}
