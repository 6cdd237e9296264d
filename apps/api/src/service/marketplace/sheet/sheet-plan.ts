import {
  MAX_CELL_LENGTH,
  type FieldProblem,
  type ImportResult,
  type OfferFields,
  type SheetProblem,
} from '@florin/contract';
import { paced } from '#lib/long-work';
import type { Catalogue } from '#service/marketplace/catalogue-cache';
import { editorOf, type Edit } from '#service/marketplace/offer-edit';
import { cellReader, tidyText } from './cells';
import { readOfferCells } from './offer-cells';
import type { Sheet } from './sheet';

const MAX_LISTED = 500;

/** What a sheet would do to a catalogue. A preview and the import itself both rest on this. */
export async function planSheet(sheet: Sheet, catalogue: Catalogue, today: string) {
  const editor = editorOf(catalogue, today);
  const reader = cellReader(sheet.style);
  const rowOfCode = new Map<string, number>();
  const items: OfferFields[] = [];
  const edits: (Edit & { row: number })[] = [];
  const problems: SheetProblem[] = [];
  let [problemCount, unchanged] = [0, 0];

  for await (const { row, cells, stray } of paced(sheet.rows)) {
    const refuse = (found: (FieldProblem | { field: null; message: string })[]) => {
      problemCount += found.length;
      for (const { field, message } of found.slice(0, MAX_LISTED - problems.length)) {
        const value = ((field ? cells[field] : stray) ?? '').slice(0, MAX_CELL_LENGTH);
        problems.push({ row, column: field, value, message });
      }
    };

    if (stray) {
      const message =
        'This row has more cells than the header. Put quotes around any value with a comma in it.';
      refuse([{ field: null, message }]);
      continue;
    }
    const code = tidyText(cells.code ?? '').toUpperCase();
    if (code === '') {
      const message = 'This row has no code. Give it one, or remove it if it holds units or notes.';
      refuse([{ field: 'code', message }]);
      continue;
    }
    const before = editor.withCode(code);
    const read = readOfferCells(cells, before?.fields, reader);
    if (read.isErr()) {
      refuse(read.error);
      continue;
    }

    const decision = editor.decide(read.value, before);
    const earlier = rowOfCode.get(code);
    rowOfCode.set(code, earlier ?? row);
    items.push(decision.fields);
    if (earlier) refuse([{ field: 'code', message: `Row ${earlier} has the same code.` }]);
    else if (decision.problems.length > 0) refuse(decision.problems);
    else if (decision.edit) edits.push({ ...decision.edit, row });
    else unchanged += 1;
  }

  const created = edits.filter(edit => !edit.before).length;
  const preview: Omit<ImportResult, 'saved'> = {
    items,
    problems,
    problemCount,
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
