import type { EditConflict } from '@florin/contract';
import { ok } from 'neverthrow';
import { refuse, type Outcome } from '#lib/refusal';

interface Versions<Field extends string> {
  /** What each edited field held when the reviewer began to change it. */
  expected: Partial<Record<Field, string>>;
  saved: (field: Field) => string;
  wanted: (field: Field) => string;
}

/** Refuses an edit if a colleague has since given one of the same fields another value. */
export function checkEditConflicts<Field extends string>(
  fields: readonly Field[],
  { expected, saved, wanted }: Versions<Field>,
): Outcome {
  const conflicts = fields.flatMap((field): EditConflict<Field>[] => {
    const [from, to] = [expected[field], saved(field)];
    return from === undefined || to === from || to === wanted(field) ? [] : [{ field, from, to }];
  });
  return conflicts.length === 0
    ? ok()
    : refuse('terms_changed', 'A colleague changed this while you were editing it.', { conflicts });
}
