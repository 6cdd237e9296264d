import { createHash } from 'node:crypto';
import {
  MAX_CELL_LENGTH,
  type ImportResult,
  type OfferFields,
  type SheetProblem,
} from '@florin/contract';
import { paced } from '#lib/concurrency/long-work';
import type { Catalogue } from '#service/catalogue/catalogue-cache';
import { createOfferEditor, type Edit } from '#service/catalogue/offer-edit';
import { describeMismatch } from '#lib/tables/read-table';
import { tidyText } from '#lib/tables/text';
import { createCellReader } from './cells';
import { diffOffers, readOfferCells } from './offer-cells';
import { parseRevision, type Sheet } from './sheet';

const MAX_LISTED = 500;

const NO_CODE = 'This row has no code. Give it one, or remove it if it holds units or notes.';
const BAD_REVISION = 'Florin fills this column in. Leave it as it was exported, or empty.';
const CONFLICT =
  'This offer has changed since the sheet was exported, and this row would undo that. Leave the row out, or export the catalogue again.';

interface Options {
  today: string;
  skipConflicts?: boolean;
}

/**
 * Works out the edits that a sheet would make, without saving. The preview and the import share it.
 */
export async function planSheet(sheet: Sheet, catalogue: Catalogue, options: Options) {
  const editor = createOfferEditor(catalogue, options.today);
  const reader = createCellReader(sheet.style);
  const rowOfCode = new Map<string, number>();
  const items: OfferFields[] = [];
  const edits: (Edit & { row: number })[] = [];
  const problems: SheetProblem[] = [];
  const conflicts: ImportResult['conflicts'] = [];
  const fingerprint = createHash('sha256');
  let [problemCount, unchanged] = [0, 0];

  for await (const { row, cells, mismatch } of paced(sheet.rows)) {
    const refuse = (column: SheetProblem['column'], message: string) => {
      const value = (column ? cells[column] : mismatch?.extraValue) ?? '';
      if (++problemCount > MAX_LISTED) return;
      problems.push({ row, column, value: value.slice(0, MAX_CELL_LENGTH), message });
    };

    const code = tidyText(cells.code ?? '').toUpperCase();
    if (mismatch || code === '') {
      if (mismatch) refuse(null, `This row ${describeMismatch(mismatch)}`);
      else refuse('code', NO_CODE);
      continue;
    }
    const earlier = rowOfCode.get(code);
    if (earlier) refuse('code', `Row ${earlier} has the same code.`);
    else rowOfCode.set(code, row);

    const before = editor.findByCode(code);
    const read = readOfferCells(cells, before?.fields, reader);
    const decision = editor.decide(read, before);
    if (read.problems.length === 0) items.push(decision.fields);

    const exportedAt = parseRevision(cells.revision);
    if (Number.isNaN(exportedAt)) refuse('revision', BAD_REVISION);
    const isStale = before && before.revision > (exportedAt ?? Infinity);
    const changes = isStale ? diffOffers(before.fields, decision.fields) : [];
    if (isStale && changes.length > 0) {
      conflicts.push({ row, title: before.fields.title, changes });
      if (!options.skipConflicts) refuse('revision', CONFLICT);
      continue;
    }

    for (const { field, message } of decision.problems) refuse(field, message);
    if (earlier || decision.problems.length > 0) continue;
    if (decision.edit) {
      edits.push({ ...decision.edit, row });
      fingerprint.update(JSON.stringify([code, before ? decision.edit.changes : decision.fields]));
    } else unchanged += 1;
  }

  const created = edits.filter(edit => !edit.before).length;
  const preview: Omit<ImportResult, 'saved'> = {
    previewId: fingerprint.digest('hex'),
    items,
    problems,
    problemCount,
    conflicts: conflicts.slice(0, MAX_LISTED),
    conflictCount: conflicts.length,
    ignoredColumns: sheet.ignoredColumns,
    created,
    updated: edits.length - created,
    unchanged,
    changes: edits.slice(0, MAX_LISTED).map(({ row, before, after, changes }) => ({
      row,
      title: after.fields.title,
      created: !before,
      changes,
    })),
  };
  return { preview, edits };
}
