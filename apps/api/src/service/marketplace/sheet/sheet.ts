import { Readable } from 'node:stream';
import {
  MAX_SHEET_ROWS,
  OFFER_FIELDS,
  cellText,
  typeOfField,
  type OfferCells,
  type OfferField,
  type OfferFields,
} from '@florin/contract';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { ok } from 'neverthrow';
import { BYTE_ORDER_MARK, csvLines, unguardText } from '#lib/csv';
import { pacedBytes } from '#lib/long-work';
import { refuse, type Outcome } from '#lib/refusal';
import { squash, type CellStyle } from './cells';

export interface SheetRow {
  row: number;
  cells: OfferCells;
  /** The first value that stands under no heading, which means that the row has slipped. */
  stray: string | undefined;
}

export interface Sheet {
  rows: SheetRow[];
  ignoredColumns: string[];
  style: CellStyle;
}

interface Header {
  delimiter: string;
  /** Where the parser stood at its end. */
  info: Info;
  names: string[];
  fields: (OfferField | undefined)[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_BYTES = 64 * 1024;
/** As many as a spreadsheet has. */
const MAX_COLUMNS = 16_384;
const ROWS_A_CHUNK = 200;
const HEADER_WITHIN_ROWS = 50;
const MAX_ROWS_WITH_EMPTY = 5 * MAX_SHEET_ROWS;
const TOTALS_ROW = /^\s*(grand |sub-?)?totals?:?\s*$/i;

const FIELD_BY_HEADING = new Map(OFFER_FIELDS.map(field => [squash(field), field]));
const fieldOfHeading = (name: string) =>
  FIELD_BY_HEADING.get(squash(name.replace(/\([^()]*\)/, '')));

const invalid = (detail: string) => refuse('invalid_file', detail);
const filled = (cell: string | undefined) => Boolean(cell?.trim());

const recordsOf = (
  bytes: Buffer,
  options: Options,
): AsyncIterable<{ record: string[]; info: Info }> =>
  Readable.from(pacedBytes([bytes])).pipe(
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
    }),
  );

/** As a spreadsheet numbers it: a cell with line breaks is still one row. */
const rowOf = (info: Info) => info.records + info.empty_lines;

/** The header is the row, and the delimiter the one, that names the most of our columns. */
async function findHeader(bytes: Buffer) {
  let best: Header | undefined;
  const known = (header?: Header) => header?.fields.filter(Boolean).length ?? 1;
  for (const delimiter of DELIMITERS) {
    const start = bytes.subarray(0, MAX_ROW_BYTES);
    // A wrong delimiter can upset the quotes, which must not end the search.
    const options = { delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true };
    for await (const { record: names, info } of recordsOf(start, options)) {
      const header = { delimiter, info, names, fields: names.map(fieldOfHeading) };
      if (known(header) > known(best)) best = header;
    }
  }
  return best;
}

export async function readSheet(bytes: Buffer): Promise<Outcome<Sheet>> {
  const header = await findHeader(bytes);
  if (!header) {
    return invalid(
      'No header row was found. The file must be saved as “CSV UTF-8”, with columns such as code and title, as in an export.',
    );
  }
  if (!header.fields.includes('code')) {
    return invalid(
      `Row ${rowOf(header.info)} has no code column, which says which offer each row is.`,
    );
  }
  const repeated = header.fields.find((field, at) => field && header.fields.indexOf(field) < at);
  if (repeated)
    return invalid(`Row ${rowOf(header.info)} has two ${repeated} columns. Remove one.`);

  return (await readRows(bytes, header)).map(rows => ({
    rows,
    ignoredColumns: header.names.filter((name, at) => filled(name) && !header.fields[at]),
    style: { decimalComma: rows.some(hasDecimalComma) },
  }));
}

async function readRows(bytes: Buffer, header: Header): Promise<Outcome<SheetRow[]>> {
  const rows: SheetRow[] = [];
  const cellsOf = cellsUnder(header);
  try {
    for await (const { record, info } of recordsOf(bytes, { delimiter: header.delimiter })) {
      const row = rowOf(info);
      const cells = cellsOf(record);
      if (row > rowOf(header.info) && holdsOffer(cells)) {
        rows.push({ row, cells, stray: record.slice(header.names.length).find(filled) });
      }
      if (rows.length > MAX_SHEET_ROWS || info.records > MAX_ROWS_WITH_EMPTY) {
        const detail = `A sheet holds at most ${MAX_SHEET_ROWS.toLocaleString('en-GB')} rows.`;
        return refuse('too_large', detail);
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return invalid(
      `The row that reaches line ${error.lines} never ends. Look for a quotation mark (") that is not closed.`,
    );
  }
  return ok(rows);
}

function cellsUnder({ fields }: Header) {
  // Copies of one object share its shape. Built key by key, each would be six times the size.
  const blank: OfferCells = Object.fromEntries(fields.filter(Boolean).map(field => [field, '']));
  return (record: string[]) => {
    const cells = { ...blank };
    fields.forEach((field, at) => {
      if (field && record[at]) cells[field] = unguardText(record[at]);
    });
    return cells;
  };
}

function holdsOffer(cells: OfferCells) {
  const first = Object.values(cells).find(filled);
  const isTotals = TOTALS_ROW.test(first ?? '') && !filled(cells.category);
  const isHeader =
    fieldOfHeading(cells.code ?? '') === 'code' && fieldOfHeading(cells.title ?? '') === 'title';
  return first !== undefined && !isTotals && !isHeader;
}

const FIGURE_FIELDS = OFFER_FIELDS.filter(field => ['pounds', 'rate'].includes(typeOfField(field)));

const hasDecimalComma = ({ cells }: SheetRow) =>
  FIGURE_FIELDS.some(field => /,\d\d?(?!\d)/.test(cells[field] ?? ''));

export function* writeSheet(offers: readonly OfferFields[]) {
  yield BYTE_ORDER_MARK + csvLines([OFFER_FIELDS]);
  for (let start = 0; start < offers.length; start += ROWS_A_CHUNK) {
    const chunk = offers.slice(start, start + ROWS_A_CHUNK);
    yield csvLines(chunk.map(offer => OFFER_FIELDS.map(field => cellText(offer[field]))));
  }
}
