import { Readable } from 'node:stream';
import { parse, type Info, type Options } from 'csv-parse';
import { MalformedFile } from '#lib/imports/import-file';
import { pacedBytes } from '#lib/concurrency/long-work';
import { toNameKey } from './text';

/** What one kind of file holds. */
export interface TableFormat<Column extends string> {
  /** The columns that every file must have. The first says what each row is about. */
  required: readonly [Column, ...Column[]];
  findColumn(heading: string): Column | undefined;
  /** What to tell someone whose file has no row that could be its header. */
  noHeaderMessage: string;
}

export interface ParsedRecord {
  record: string[];
  info: Info;
}

export interface Header<Column extends string> {
  headings: string[];
  /** The column that each heading names, if the format has it. */
  columns: (Column | undefined)[];
}

/** The header must be within this many bytes and rows of the start of the file. */
export const HEAD_BYTES = 64 * 1024;
const HEAD_ROWS = 50;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_BYTES = 1024 * 1024;
/** As many as a spreadsheet has. */
const MAX_COLUMNS = 16_384;

/** The parser also decodes the bytes: as UTF-8, or as UTF-16 after that byte order mark. */
export const createParser = (options: Options) =>
  parse({
    ...options,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_BYTES,
    ignore_last_delimiters: MAX_COLUMNS,
    skip_empty_lines: true,
    info: true,
  });

/** Counts as a spreadsheet does, where a cell with line breaks in it is still one row. */
export const countRows = (info: Info) => info.records + info.empty_lines;

/** Matches headings to columns, ignoring case, spacing, punctuation and a note in brackets. */
export function createHeadingMatcher<Column extends string>(columns: readonly Column[]) {
  const byKey = new Map(columns.map(column => [toNameKey(column), column]));
  return (heading: string) => byKey.get(toNameKey(heading.replace(/\([^()]*\)/, '')));
}

/** Undefined for a row that names fewer than two columns, which may be a title or data. */
export function parseHeader<Column extends string>(
  headings: string[],
  format: TableFormat<Column>,
): Header<Column> | undefined {
  // NUL bytes mean that the file is binary, or in an encoding whose cells would be misread.
  if (headings.some(heading => heading.includes('\0'))) return undefined;
  const columns = headings.map(heading => format.findColumn(heading));
  return new Set(columns.filter(Boolean)).size < 2 ? undefined : { headings, columns };
}

export function checkHeader<Column extends string>(
  { columns }: Header<Column>,
  format: TableFormat<Column>,
  line: number,
) {
  const missing = format.required.find(column => !columns.includes(column));
  if (missing) {
    throw new MalformedFile(
      `Line ${line}: the header has no ${missing} column. Add one headed "${missing}".`,
    );
  }
  const repeated = columns.find((column, at) => column && columns.indexOf(column) < at);
  if (repeated) {
    throw new MalformedFile(
      `Line ${line}: the header has two columns for ${repeated}. Remove one of the two ${repeated} columns.`,
    );
  }
}

/**
 * Tries each delimiter on the first rows of a file. The header is the row that names the most
 * required columns and then, among those, the most columns of any kind.
 */
export async function findHeader<Column extends string>(head: Buffer, format: TableFormat<Column>) {
  let best;
  for (const delimiter of DELIMITERS) {
    // The wrong delimiter can leave a quote open, which must not end the search.
    const parser = createParser({ delimiter, skip_records_with_error: true });
    const records: AsyncIterable<ParsedRecord> = Readable.from(pacedBytes([head])).pipe(parser);
    let firstLine = 1;
    for await (const { record, info } of records) {
      const header = parseHeader(record, format);
      const named = new Set(header?.columns.filter(Boolean));
      const required = format.required.filter(column => named.has(column));
      const score = required.length * MAX_COLUMNS + named.size;
      if (header && score > (best?.score ?? 0)) {
        best = { header, delimiter, firstLine, info, score };
      }
      // The parser's own `to` option ends it early, and the next piece written to it would throw.
      if (info.records === HEAD_ROWS) break;
      firstLine = info.lines + 1;
    }
  }
  if (!best) throw new MalformedFile(format.noHeaderMessage);
  checkHeader(best.header, format, best.info.lines);
  const { header, delimiter, firstLine, info } = best;
  return { header, delimiter, firstLine, row: countRows(info) };
}
