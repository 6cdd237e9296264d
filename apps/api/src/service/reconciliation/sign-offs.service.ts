import type { Position, Reconciliation, SignOff, SignOffRequest } from '@florin/contract';
import type { Db, Row } from '@florin/database';
import { isZero } from '@florin/money';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { countRowsToRead, readCursor, toPage } from '#lib/database/paging';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import { BYTE_ORDER_MARK, formatCsvLines, type CsvCell } from '#lib/tables/write-csv';
import { findSignOff, findSignOffs, insertSignOff } from './reconciliation.repository';

export async function readSignOff(db: Db, day: string) {
  const row = await findSignOff(db, day);
  return row ? present(row) : null;
}

/** Keeps the day's figures for good. A day is signed off once. */
export async function signOff(
  { clock }: Context,
  tx: Db,
  signedBy: string,
  { day, items, version, signOff: earlier }: Reconciliation,
  request: SignOffRequest,
): Promise<Outcome<SignOff>> {
  if (earlier) return refuseSecond(earlier);
  if (request.version && request.version !== version)
    return refuse('case_changed', 'The figures have changed. Check them again before you sign.');
  const note = request.note?.trim() || null;
  if (!note && items.some(({ difference, stale }) => stale || !isZero(difference)))
    return invalidField('note', 'Say what is being done about the difference or the statement.');
  const id = newId();
  await insertSignOff(tx, { id, day, items, note, signedBy, signedAt: clock.now() });
  const signed = await readSignOff(tx, day);
  if (!signed) throw new Error(`The sign-off of ${day} was not stored`);
  return signed.id === id ? ok(signed) : refuseSecond(signed);
}

const refuseSecond = ({ signedBy }: SignOff) =>
  refuse('already_decided', `@${signedBy} has already signed today off.`);

export const listSignOffs = (
  { db }: Context,
  { limit, cursor }: { limit?: number; cursor?: string },
) =>
  readCursor(cursor, ['time']).asyncMap(async position => {
    const rows = await findSignOffs(db, countRowsToRead(limit), position?.[0]);
    return toPage(rows, limit, row => [row.signedAt], present);
  });

const COLUMNS: Record<string, (item: Position, signed: SignOff) => CsvCell> = {
  Day: (_, { day }) => day,
  Currency: ({ currency }) => currency,
  'Bank balance': ({ bankBalance }) => bankBalance && { figure: bankBalance },
  'Bank date': ({ bankDate }) => bankDate,
  Stale: ({ stale }) => (stale ? 'yes' : 'no'),
  'Owed to customers': item => ({ figure: item.owedToCustomers }),
  'In flight': item => ({ figure: item.inFlight }),
  Suspense: item => ({ figure: item.suspense }),
  "Operator's own money": item => ({ figure: item.operatorFunds }),
  'Ledger balance': item => ({ figure: item.ledgerBalance }),
  Difference: item => ({ figure: item.difference }),
  'Signed by': (_, { signedBy }) => signedBy,
  'Signed at': (_, { signedAt }) => signedAt,
  Note: (_, { note }) => note,
};

export async function exportSignOff({ db }: Context, day: string): Promise<Outcome<string>> {
  const signed = await readSignOff(db, day);
  if (!signed) return notFound('sign-off');
  const rows = signed.items.map(item => Object.values(COLUMNS).map(read => read(item, signed)));
  return ok(BYTE_ORDER_MARK + formatCsvLines([Object.keys(COLUMNS), ...rows]));
}

const present = (row: Row<'reconciliations'> & { handle: string }): SignOff => ({
  id: row.id,
  day: row.day,
  items: row.items,
  note: row.note,
  signedBy: row.handle,
  signedAt: row.signedAt.toISOString(),
});
