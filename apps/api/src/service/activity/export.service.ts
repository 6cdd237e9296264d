import { Readable } from 'node:stream';
import { OUTCOME_NAMES, type ActivityFilter } from '@florin/contract';
import { toDecimal } from '@florin/money';
import type { Context } from '#lib/context';
import { BYTE_ORDER_MARK, formatCsvLines, type CsvCell } from '#lib/tables/write-csv';
import { formatKind } from '#lib/documents/wording';
import { downloadBatches, paced } from '#lib/concurrency/long-work';
import { loadPastValuer } from '#service/prices/valuation.service';
import { findEntries, getPosition, type Selection } from './activity.repository';
import { readFilter } from './activity.service';
import { showReference, type Entry } from './customer-entries';

const BATCH_SIZE = 250;

const buildHeadings = (zone: string) => [
  `Date (${zone})`,
  'Type',
  'Status',
  'Name',
  'Reference',
  'Currency',
  'Amount',
  'Fee',
  'Total',
  'Balance',
  'Rate',
  'Receipt ID',
  'GBP value',
];

export async function exportTransactions(context: Context, userId: string, filter: ActivityFilter) {
  const selection = await readFilter(context, userId, filter);
  return selection.map(chosen => Readable.from(writeCsv(context, chosen), { objectMode: false }));
}

/** Holds no connection between batches, so a slow download keeps nobody waiting. */
async function* writeCsv(context: Context, selection: Selection & { zone: string }) {
  // Swedish writes 2027-01-06 14:05:09, which spreadsheets read as a date in every locale.
  const times = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'medium',
    timeZone: selection.zone,
  });
  yield BYTE_ORDER_MARK + formatCsvLines([buildHeadings(selection.zone)]);
  const read = (last?: Entry) =>
    findEntries(context.db, selection, BATCH_SIZE, last && getPosition(last));
  for await (const entries of downloadBatches(BATCH_SIZE, read)) {
    const valueInGbp = await loadPastValuer(context, entries);
    const rows: CsvCell[][] = [];
    for await (const entry of paced(entries))
      rows.push([
        times.format(entry.createdAt),
        ...buildCells(entry, valueInGbp(entry, entry.change + entry.fee)),
      ]);
    yield formatCsvLines(rows);
  }
}

function buildCells(entry: Entry, gbpValue: bigint | undefined): CsvCell[] {
  const { asset, change, fee, balanceAfter, rate } = entry;
  const figures = [change + fee, fee, change, balanceAfter];
  return [
    formatKind(entry),
    OUTCOME_NAMES[entry.outcome],
    ...[entry.counterparty, showReference(entry)].map(text => text && { verbatim: text }),
    asset,
    ...figures.map(minor => ({ figure: toDecimal(minor, asset) })),
    rate && { figure: rate },
    entry.id,
    gbpValue === undefined ? null : { figure: toDecimal(gbpValue, 'GBP') },
  ];
}
