import { Readable } from 'node:stream';
import { STATUS_NAMES, type ActivityFilter } from '@florin/contract';
import type { Db } from '@florin/database';
import { toDecimal } from '@florin/money';
import type { Context } from '#lib/context';
import { BYTE_ORDER_MARK, csvLines, type CsvCell } from '#lib/csv';
import { kindNameOf } from '#lib/documents/wording';
import { downloadBatches, paced } from '#lib/long-work';
import { findEntries, positionOf, type Entry, type Selection } from './activity.repository';
import { readFilter } from './activity.service';

const BATCH_SIZE = 1000;

const headingsFor = (zone: string) => [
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
];

export async function exportTransactions(context: Context, userId: string, filter: ActivityFilter) {
  const selection = await readFilter(context, userId, filter);
  return selection.map(chosen => Readable.from(csvOf(context.db, chosen), { objectMode: false }));
}

/** Holds no connection between batches, so a slow download keeps nobody waiting. */
async function* csvOf(db: Db, selection: Selection & { zone: string }) {
  // Swedish writes 2027-01-06 14:05:09, which spreadsheets read as a date in every locale.
  const times = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'medium',
    timeZone: selection.zone,
  });
  yield BYTE_ORDER_MARK + csvLines([headingsFor(selection.zone)]);
  const read = (last?: Entry) => findEntries(db, selection, BATCH_SIZE, last && positionOf(last));
  for await (const entries of downloadBatches(BATCH_SIZE, read)) {
    const rows: CsvCell[][] = [];
    for await (const entry of paced(entries))
      rows.push([times.format(entry.createdAt), ...cellsOf(entry)]);
    yield csvLines(rows);
  }
}

function cellsOf(entry: Entry): CsvCell[] {
  const { asset, change, fee, balanceAfter, rate } = entry;
  const figures = [change + fee, fee, change, balanceAfter];
  return [
    kindNameOf(entry),
    STATUS_NAMES[entry.status],
    entry.counterparty,
    entry.reference,
    asset,
    ...figures.map(minor => ({ figure: toDecimal(minor, asset) })),
    rate && { figure: rate },
    entry.id,
  ];
}
