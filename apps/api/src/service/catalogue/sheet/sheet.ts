import {
  MAX_SHEET_ROWS,
  OFFER_FIELDS,
  SHEET_COLUMNS,
  formatCell,
  getFieldType,
  type OfferFields,
  type SheetColumn,
} from '@florin/contract';
import { orMalformed } from '#lib/imports/import-file';
import { RefusalError, type Outcome } from '#lib/refusal';
import { createHeadingMatcher, type TableFormat } from '#lib/tables/header';
import { findDecimalMark } from '#lib/tables/numbers';
import { readTable, type TableRow } from '#lib/tables/read-table';
import { tidyText } from '#lib/tables/text';
import { BYTE_ORDER_MARK, formatCsvLines } from '#lib/tables/write-csv';
import type { CellStyle } from './cells';

export interface Sheet {
  rows: TableRow<SheetColumn>[];
  ignoredColumns: string[];
  style: CellStyle;
}

const OFFERS_SHEET: TableFormat<SheetColumn> = {
  required: ['code'],
  findColumn: createHeadingMatcher(SHEET_COLUMNS),
  noHeaderMessage:
    'No header row was found. The file must be saved as “CSV UTF-8”, with columns such as code and title, as in an export.',
};

const ROWS_PER_CHUNK = 200;
const NUMBER_FIELDS = OFFER_FIELDS.filter(field =>
  ['pounds', 'rate'].includes(getFieldType(field)),
);

export const readSheet = (bytes: Buffer): Promise<Outcome<Sheet>> =>
  orMalformed(collectRows(bytes));

async function collectRows(bytes: Buffer): Promise<Sheet> {
  const rows: Sheet['rows'] = [];
  const numbers = new Set<string>();
  const { delimiter, ignoredColumns } = await readTable([bytes], OFFERS_SHEET, row => {
    if (rows.push(row) > MAX_SHEET_ROWS) {
      const detail = `A sheet holds at most ${MAX_SHEET_ROWS.toLocaleString('en-GB')} rows.`;
      throw new RefusalError({ code: 'too_large', detail });
    }
    for (const field of NUMBER_FIELDS) if (row.cells[field]) numbers.add(row.cells[field]);
  });
  const decimalComma = (await findDecimalMark([...numbers], delimiter)) === ',';
  return { rows, ignoredColumns, style: { decimalComma } };
}

/** The letter stops a spreadsheet from formatting the revision as a number. */
const formatRevision = (revision?: number) => (revision === undefined ? null : `r${revision}`);

/** Undefined for an empty cell, and NaN for one that Florin did not write. */
export function parseRevision(cell = '') {
  const text = tidyText(cell);
  return text === '' ? undefined : Number(/^r(\d+)$/i.exec(text)?.[1]);
}

export function* writeSheet(offers: readonly (OfferFields & { revision?: number })[]) {
  yield BYTE_ORDER_MARK + formatCsvLines([SHEET_COLUMNS]);
  for (let start = 0; start < offers.length; start += ROWS_PER_CHUNK) {
    yield formatCsvLines(
      offers
        .slice(start, start + ROWS_PER_CHUNK)
        .map(offer => [
          ...OFFER_FIELDS.map(field => formatCell(offer[field])),
          formatRevision(offer.revision),
        ]),
    );
  }
}
