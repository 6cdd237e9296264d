import { Readable } from 'node:stream';
import { SHEET_COLUMNS, SheetCorrections, type ImportQuery } from '@florin/contract';
import { Value } from '@sinclair/typebox/value';
import { Result, err, ok } from 'neverthrow';
import { londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { paced } from '#lib/concurrency/long-work';
import { invalidField, type Outcome } from '#lib/refusal';
import { readCatalogue } from '#service/catalogue/catalogue-cache';
import { changeCatalogue } from '#service/catalogue/catalogue-writer';
import { readSheet, writeSheet, type Sheet } from './sheet';
import { planSheet } from './sheet-plan';

const parseJson = Result.fromThrowable((text: string): unknown => JSON.parse(text));

function withCorrections(sheet: Sheet, json = '[]'): Outcome<Sheet> {
  const corrections = parseJson(json).unwrapOr(null);
  if (!Value.Check(SheetCorrections, corrections)) {
    return invalidField('corrections', 'corrections must be a JSON list of row, column and value.');
  }
  for (const { row, column, value } of corrections) {
    const cells = sheet.rows.find(each => each.row === row)?.cells;
    const field = SHEET_COLUMNS.find(each => each === column);
    if (!cells || !field)
      return invalidField('corrections', `The sheet has no ${column} in row ${row}.`);
    cells[field] = value;
  }
  return ok(sheet);
}

export async function importSheet(
  context: Context,
  reviewerId: string,
  bytes: Buffer,
  { dryRun, corrections, previewId, skipConflicts }: ImportQuery,
) {
  const sheet = (await readSheet(bytes)).andThen(read => withCorrections(read, corrections));
  if (sheet.isErr()) return err(sheet.error);
  const options = { today: londonDay(context.clock.now()), skipConflicts };
  const known = await readCatalogue(context);
  const plan = await planSheet(sheet.value, known, options);
  const maySave = ({ preview }: typeof plan) =>
    !dryRun && preview.problemCount === 0 && (previewId ?? preview.previewId) === preview.previewId;
  if (!maySave(plan) || plan.edits.length === 0)
    return ok({ ...plan.preview, saved: maySave(plan) });

  return changeCatalogue(context, async ({ catalogue, saveOffers }) => {
    // Planning is slow, so it is repeated under the lock only if the catalogue has changed since.
    const latest = catalogue === known ? plan : await planSheet(sheet.value, catalogue, options);
    const saved = maySave(latest);
    if (saved) await saveOffers(latest.edits, { reviewerId, source: 'import' });
    return ok({ ...latest.preview, saved });
  });
}

export async function exportSheet(context: Context) {
  const offers = (await readCatalogue(context)).offers.map(({ fields, revision }) => ({
    ...fields,
    revision,
  }));
  return Readable.from(paced(writeSheet(offers.sort((a, b) => (a.code < b.code ? -1 : 1)))), {
    objectMode: false,
  });
}
