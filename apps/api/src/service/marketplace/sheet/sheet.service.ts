import { Readable } from 'node:stream';
import { OFFER_FIELDS, SheetCorrections, type ImportQuery } from '@florin/contract';
import { Value } from '@sinclair/typebox/value';
import { Result, err, ok } from 'neverthrow';
import { londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { paced } from '#lib/long-work';
import { invalidField, type Outcome } from '#lib/refusal';
import { readCatalogue } from '#service/marketplace/catalogue-cache';
import { changeCatalogue } from '#service/marketplace/catalogue-writer';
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
    const field = OFFER_FIELDS.find(each => each === column);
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
  { dryRun, corrections }: ImportQuery,
) {
  const sheet = (await readSheet(bytes)).andThen(read => withCorrections(read, corrections));
  if (sheet.isErr()) return err(sheet.error);
  const today = londonDay(context.clock.now());
  const known = await readCatalogue(context);
  const plan = await planSheet(sheet.value, known, today);
  if (dryRun || plan.preview.problemCount > 0) return ok({ ...plan.preview, saved: false });
  if (plan.edits.length === 0) return ok({ ...plan.preview, saved: true });

  return changeCatalogue(context, async ({ catalogue, saveOffers }) => {
    // Planning is slow, so it holds the lock only if someone else got in first.
    const { preview, edits } =
      catalogue === known ? plan : await planSheet(sheet.value, catalogue, today);
    const saved = preview.problemCount === 0;
    if (saved) await saveOffers(edits, { reviewerId, source: 'import' });
    return ok({ ...preview, saved });
  });
}

export async function exportSheet(context: Context) {
  const offers = [...(await readCatalogue(context)).offers.values()].map(offer => offer.fields);
  return Readable.from(paced(writeSheet(offers.sort((a, b) => (a.code < b.code ? -1 : 1)))), {
    objectMode: false,
  });
}
