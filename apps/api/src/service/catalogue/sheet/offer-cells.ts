import {
  OFFER_FIELDS,
  formatCell,
  type FieldChange,
  type FieldProblem,
  type OfferCells,
  type OfferFields,
} from '@florin/contract';
import { ok } from 'neverthrow';
import { createCellReader } from './cells';

const IDENTITY = ['code', 'partner', 'title', 'category'] as const;

export interface OfferReading {
  /** Lacks each field that has a problem, even one that every offer needs. */
  fields: OfferFields;
  problems: FieldProblem[];
}

/**
 * Applies cells to an offer's current fields. An empty cell clears a field; a missing one keeps it.
 */
export function readOfferCells(
  cells: OfferCells,
  current: OfferFields | undefined,
  readCell = createCellReader(),
): OfferReading {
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
  // The cast is safe because each cell was checked against its own field's schema.
  return { fields: fields as OfferFields, problems };
}

export const diffOffers = (before: OfferFields, after: OfferFields): FieldChange[] =>
  OFFER_FIELDS.filter(field => before[field] !== after[field]).map(field => ({
    field,
    from: formatCell(before[field]),
    to: formatCell(after[field]),
  }));
