import type { Row } from '@florin/database';
import { isAsset } from '@florin/money';
import { parse, type Options } from 'csv-parse/sync';
import { Result, err, ok } from 'neverthrow';
import { marksFitting, readMoment, readPrice } from './price-cells';
import { checkPrice, isPegged } from './prices.service';

const MAX_ROWS = 20_000;
const MAX_CELL_LENGTH = 60;
const HEADER_WITHIN_ROWS = 20;
const DELIMITERS = [',', ';', '\t', '|'];

const HEADINGS = {
  asset: /^(asset|symbol|ticker|code|coin)$/,
  gbp: /^(gbp|price|price(in)?gbp|gbpprice)$/,
  currency: /^currency$/,
  at: /^(at|date|day|datetime|timestamp|asof|updated|lastupdated)$/,
  time: /^time$/,
};
type Column = keyof typeof HEADINGS;
type Cells = Record<Column, string | undefined>;

/** Other currencies' signs stay, so that "Price (€)" is never taken for pounds. */
function columnOf(heading: string) {
  const key = heading
    .toLowerCase()
    .replace('£', 'gbp')
    .replace(/[\s\p{P}\p{Cf}]/gu, '');
  return (Object.keys(HEADINGS) as Column[]).find(column => HEADINGS[column].test(key));
}

const DIALECT = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

const recordsOf = Result.fromThrowable(
  (file: Buffer, options: Options) => parse(file, { ...DIALECT, ...options }),
  () => 'A quotation mark is opened and never closed.',
);

interface Header {
  delimiter: string;
  index: number;
  headings: string[];
  columns: (Column | undefined)[];
}

function findHeader(file: Buffer): Result<Header, string> {
  for (const delimiter of DELIMITERS) {
    const start = recordsOf(file, {
      delimiter,
      to: HEADER_WITHIN_ROWS,
      skip_records_with_error: true,
    });
    for (const [index, headings] of start.unwrapOr([]).entries()) {
      const columns = headings.map(columnOf);
      if (!columns.includes('asset') || !columns.includes('gbp')) continue;
      const repeated = columns.find((column, at) => column && columns.indexOf(column) < at);
      return repeated
        ? err(`Row ${index + 1} has two columns for ${repeated}. Remove one.`)
        : ok({ delimiter, index, headings, columns });
    }
  }
  return err(
    'No row names the columns asset and gbp. Save the file as “CSV UTF-8”, with a header.',
  );
}

/** Every price in a CSV file, or what is wrong with the first row that cannot be read. */
export function readPriceFile(file: Buffer, now: Date) {
  return findHeader(file).andThen(({ delimiter, index, headings, columns }) =>
    recordsOf(file, { delimiter, to: index + MAX_ROWS + 2 }).andThen(records => {
      const body = records.slice(index + 1);
      if (body.length > MAX_ROWS) return err(`A file has at most ${MAX_ROWS} rows.`);
      const rows = body
        .map((record, at) => ({ number: index + at + 2, record: record.map(tidy) }))
        .filter(({ record }) => record.some(Boolean));
      const slipped = rows.find(({ record }) => record.some((cell, at) => cell && !headings[at]));
      if (slipped) {
        return err(`Row ${slipped.number} has a value under no heading. Is a comma unquoted?`);
      }
      const ignoredColumns = headings.filter((heading, at) => heading.trim() && !columns[at]);
      return readRows(
        rows.map(({ number, record }) => ({ number, cells: cellsOf(record, columns) })),
        delimiter,
        now,
      ).map(prices => ({ prices, ignoredColumns }));
    }),
  );
}

const tidy = (cell: string) =>
  cell
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

const cellsOf = (record: string[], columns: (Column | undefined)[]) =>
  Object.fromEntries(columns.map((column, at) => [column, record[at] ?? ''])) as Cells;

function readRows(rows: { number: number; cells: Cells }[], delimiter: string, now: Date) {
  const figures = rows.map(({ cells }) => cells.gbp ?? '');
  const fitting = marksFitting(figures);
  // With nothing else to go by, a point between commas is a decimal point.
  const pointsOnly = delimiter === ',' && !figures.some(figure => figure.includes(','));
  const mark = pointsOnly ? '.' : fitting.length === 1 ? fitting[0] : undefined;

  const prices = new Map<string, Row<'prices'>>();
  for (const { number, cells } of rows) {
    const read = readRow(cells, mark, now);
    if (read.isErr()) return err(`Row ${number}: ${read.error}`);
    const price = read.value;
    if (!price) continue;
    const key = price.asset + price.at.getTime();
    if ((prices.get(key) ?? price).gbp !== price.gbp) {
      return err(`Row ${number}: ${price.asset} already has another price for the same time.`);
    }
    prices.set(key, price);
  }
  return prices.size > 0 ? ok([...prices.values()]) : err('The file has no prices.');
}

/** Nothing for a row that only restates a peg. */
function readRow(cells: Cells, mark: Parameters<typeof readPrice>[1], now: Date) {
  const { asset: code = '', gbp: figure = '', currency = 'GBP' } = cells;
  const when = [cells.at, cells.time].filter(cell => cell !== undefined);
  const texts = [code, figure, currency, ...when];
  if (texts.some(text => text.length > MAX_CELL_LENGTH)) return err('a cell is too long.');
  if (texts.some(text => /[\uFFFD\p{Cc}]/u.test(text))) {
    return err('a character could not be read. Save the file as “CSV UTF-8”.');
  }
  const asset = code.toUpperCase();
  if (!isAsset(asset)) return err(`"${code}" is not one of Florin's assets.`);
  if (!/^(GBP|£)$/i.test(currency)) return err(`prices are in GBP, not "${currency}".`);

  const moment = when.length > 0 ? readMoment(when.join(' ').trim()) : ok(now);
  return Result.combine([readPrice(figure, mark), moment]).andThen(([gbp, at]) => {
    if (isPegged(asset) && gbp === '1') return ok(undefined);
    if (at > now) return err(`${at.toISOString()} is in the future.`);
    return checkPrice({ asset, gbp })
      .map(() => ({ asset, at, gbp }))
      .mapErr(({ detail }) => detail);
  });
}
