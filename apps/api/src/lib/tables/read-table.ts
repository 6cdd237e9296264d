import { pipeline } from 'node:stream/promises';
import { CsvError } from 'csv-parse';
import { MalformedFile } from '#lib/imports/import-file';
import { pacedBytes } from '#lib/concurrency/long-work';
import {
  HEAD_BYTES,
  checkHeader,
  countRows,
  createParser,
  findHeader,
  parseHeader,
  type Header,
  type ParsedRecord,
  type TableFormat,
} from './header';
import { unescapeFormula } from './write-csv';

type Bytes = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** A row with too few or too many cells, whose values may be under the wrong headings. */
export interface WidthMismatch {
  found: number;
  expected: number;
  /** In a row that is too long, the first value that has no heading. */
  extraValue?: string;
}

export interface TableRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** The line of the file on which the row ends. */
  line: number;
  /** One for each column that the file has, even if it is empty. */
  cells: Partial<Record<Column, string>>;
  mismatch: WidthMismatch | undefined;
}

const MAX_SKIPPED_ROWS = 100_000;
const TOTALS_LABEL = /^(grand |sub-?)?totals?:?$/i;
const STARTS_WITH_WORD = /^(?!GBP\b)\p{L}/u;

const isFilled = (cell: string | undefined) => Boolean(cell?.trim());

/** Ends a sentence that starts by naming the row. */
export const describeMismatch = ({ found, expected, extraValue }: WidthMismatch) =>
  extraValue === undefined
    ? `has fewer cells than the header: ${found}, not ${expected}. Give it one for each column, even if it is empty.`
    : 'has a value under no heading, as it has more cells than the header. Put quotes around any value with a comma in it.';

/**
 * Reads a CSV file as people and spreadsheets save it, and calls `onRow` with each row of data. It
 * skips titles above the header, empty rows, totals and repeats of the header.
 *
 * The file is streamed in short slices of time, so its size costs no memory and holds up no other
 * request. It throws `MalformedFile` for a file that is not a table, and `onRow` may throw to stop.
 */
export async function readTable<Column extends string>(
  file: Bytes,
  format: TableFormat<Column>,
  onRow: (row: TableRow<Column>) => void,
) {
  const { head, whole } = await peek(file);
  const { header, delimiter, firstLine, row: headerRow } = await findHeader(head, format);

  async function readRecords(records: AsyncIterable<ParsedRecord>) {
    let layout = createLayout(header, format);
    let rowsAboveHeader: number | undefined;
    let skipped = 0;
    for await (const { record, info } of records) {
      rowsAboveHeader ??= headerRow - countRows(info);
      const repeatedHeader = layout.mayBeHeader(record) && parseHeader(record, format);
      if (repeatedHeader) {
        // Files that were joined end to end may have their columns in different orders.
        checkHeader(repeatedHeader, format, info.lines);
        layout = createLayout(repeatedHeader, format);
      }
      const content = repeatedHeader ? undefined : layout.read(record);
      if (content) {
        onRow({ row: rowsAboveHeader + countRows(info), line: info.lines, ...content });
      } else if (++skipped > MAX_SKIPPED_ROWS) {
        const limit = MAX_SKIPPED_ROWS.toLocaleString('en-GB');
        throw new MalformedFile(`Line ${info.lines}: a file has at most ${limit} rows of no data.`);
      }
    }
  }

  // Start at the header: the parser slows greatly on rows that differ in width from its first.
  const parser = createParser({ delimiter, from_line: firstLine });
  try {
    await pipeline(whole, parser, readRecords);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const [fault] = error.message.split(':');
    throw new MalformedFile(
      `Line ${Number(error.lines)}: ${fault}. Look for a quotation mark (") that is never closed.`,
    );
  }
  const { headings, columns } = header;
  const ignoredColumns = headings.filter((heading, at) => isFilled(heading) && !columns[at]);
  return { delimiter, ignoredColumns };
}

/** Reads the start of a file ahead. `whole` still gives all of it, from its first byte. */
async function peek(file: Bytes) {
  const pieces = pacedBytes(file);
  const start: Uint8Array[] = [];
  for (let length = 0; length < HEAD_BYTES;) {
    const next = await pieces.next();
    if (next.done) break;
    start.push(next.value);
    length += next.value.length;
  }
  async function* whole() {
    yield* pacedBytes(start);
    yield* pieces;
  }
  return { head: Buffer.concat(start).subarray(0, HEAD_BYTES), whole: whole() };
}

/** How to read the rows that stand under one header. */
function createLayout<Column extends string>(
  { headings, columns }: Header<Column>,
  format: TableFormat<Column>,
) {
  const known = columns.flatMap((column, at) => (column ? [{ column, at }] : []));
  const [keyColumn] = format.required;
  const keyAt = columns.indexOf(keyColumn);
  const width = headings.findLastIndex(isFilled) + 1;
  // V8 shares one shape between copies of an object. Built key by key, a row is six times the size.
  const blank = Object.fromEntries(known.map(({ column }) => [column, ''])) as Partial<
    Record<Column, string>
  >;

  /** A quick test, since matching every cell of every row against the headings would be slow. */
  const mayBeHeader = (record: string[]) =>
    record.includes(headings[keyAt] ?? '') || format.findColumn(record[keyAt] ?? '') === keyColumn;

  function findMismatch(record: string[]): WidthMismatch | undefined {
    // A spreadsheet pads its header when there are notes beside the table. Digits there are more
    // likely the end of a number that was split at its comma.
    const extraValue = record
      .slice(width)
      .find((cell, at) => (width + at < headings.length ? /^\d/.test(cell) : isFilled(cell)));
    return record.length < width || extraValue !== undefined
      ? { found: record.length, expected: width, extraValue }
      : undefined;
  }

  /** Undefined for a row that holds no data. */
  function read(record: string[]) {
    if (!record.some(isFilled) || isTotalsRow(record)) return undefined;
    const mismatch = findMismatch(record);
    if (!mismatch && !known.some(({ at }) => isFilled(record[at]))) return undefined;
    const cells = { ...blank };
    for (const { column, at } of known) {
      if (record[at]) cells[column] = unescapeFormula(record[at]);
    }
    return { cells, mismatch };
  }

  return { mayBeHeader, read };
}

/** A label such as "Total" with only figures after it, so that a firm named Total is still read. */
function isTotalsRow(record: string[]) {
  const labelAt = record.findIndex(isFilled);
  return (
    TOTALS_LABEL.test(record[labelAt]?.trim() ?? '') &&
    !record.slice(labelAt + 1).some(cell => STARTS_WITH_WORD.test(cell))
  );
}
