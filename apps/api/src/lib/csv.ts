import { stringify } from 'csv-stringify/sync';

/** A string is text. A figure is written as it is, so that `-12.50` stays a number. */
export type CsvCell = string | { figure: string } | null | undefined;

// Apostrophes count too, so that text which already starts with the guard survives a round trip.
const FORMULA = /^'*\s*[=+\-@＝＋－＠\t\r]/;

/** A spreadsheet would run text that starts like a formula; an apostrophe keeps it text. */
const guardText = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

export const unguardText = (text: string) =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;

/** Without this mark at the start of a file, Excel misreads everything beyond ASCII. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Comma-separated lines, each with its line end, so that batches can be joined. */
export const csvLines = (rows: readonly (readonly CsvCell[])[]) =>
  stringify(
    rows.map(row => row.map(cell => (typeof cell === 'string' ? guardText(cell) : cell?.figure))),
    // A spreadsheet set up for Europe splits on semicolons, which could start a cell mid-text.
    { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ },
  );
