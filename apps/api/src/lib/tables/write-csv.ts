import { stringify } from 'csv-stringify/sync';

/**
 * A string is never run as a formula. A figure is written as it is, so that `-12.50` stays a number.
 * A verbatim cell is not read as a number or a date either, so that `00418276` keeps its zeros.
 */
export type CsvCell = string | { figure: string } | { verbatim: string } | null | undefined;

// Apostrophes count too, so that text which already starts with the guard survives a round trip.
const FORMULA = /^'*\s*[=+\-@＝＋－＠\t\r]/;

/** A spreadsheet would run text that starts like a formula; an apostrophe keeps it text. */
const escapeFormula = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

export const unescapeFormula = (text: string) =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;

// Spreadsheets show a whole number of up to 11 digits as it was written.
const PLAIN_INTEGER = /^[1-9]\d{0,10}$/;
const WORDS_IN_VALUES =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?|[ap]m|(?<=\d)[et](?=[+-]?\d)/gi;

/** Whether a spreadsheet could turn this into a number, a date, a time or a truth value. */
const looksLikeValue = (text: string) =>
  /^\s*(true|false)\s*$/i.test(text) ||
  (/\d/.test(text) &&
    !PLAIN_INTEGER.test(text) &&
    !/\p{L}/u.test(text.replace(WORDS_IN_VALUES, '')));

function formatCell(cell: CsvCell) {
  if (typeof cell === 'string') return escapeFormula(cell);
  if (!cell || 'figure' in cell) return cell?.figure;
  return looksLikeValue(cell.verbatim) ? `'${cell.verbatim}` : escapeFormula(cell.verbatim);
}

/** Without this mark at the start of a file, Excel misreads everything beyond ASCII. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Comma-separated lines, each with its line end, so that batches can be joined. */
export const formatCsvLines = (rows: readonly (readonly CsvCell[])[]) =>
  stringify(
    rows.map(row => row.map(formatCell)),
    // A spreadsheet set up for Europe splits on semicolons, which could start a cell mid-text.
    { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ },
  );
