import {
  OFFER_FIELDS,
  cellText,
  type FieldChange,
  type FieldProblem,
  type OfferCells,
  type OfferFields,
} from '@florin/contract';
import { err, ok, type Result } from 'neverthrow';
import { cellReader } from './cells';

const IDENTITY = ['code', 'partner', 'title', 'category'] as const;

/** Lays typed cells over an offer as it stands. A field with no cell keeps its value. */
export function readOfferCells(
  cells: OfferCells,
  current: OfferFields | undefined,
  readCell = cellReader(),
): Result<OfferFields, FieldProblem[]> {
  const fields: Record<string, unknown> = {};
  const problems: FieldProblem[] = [];
  for (const field of OFFER_FIELDS) {
    const cell = cells[field];
    const reading = cell === undefined ? ok(current?.[field]) : readCell(field, cell);
    if (reading.isErr()) problems.push({ field, message: reading.error });
    else if (reading.value !== undefined) fields[field] = reading.value;
    else if (field === 'status') fields.status = current?.status ?? 'draft';
    else if (IDENTITY.some(needed => needed === field)) {
      problems.push({ field, message: `Every offer needs a ${field}.` });
    }
  }
  // Each cell was read by its own field's schema.
  return problems.length > 0 ? err(problems) : ok(fields as OfferFields);
}

export const changesBetween = (before: OfferFields, after: OfferFields): FieldChange[] =>
  OFFER_FIELDS.filter(field => before[field] !== after[field]).map(field => ({
    field,
    from: cellText(before[field]),
    to: cellText(after[field]),
  }));
