import { Type } from '@sinclair/typebox';

// What an edit of a partner and of an offer share, so that neither overwrites a colleague's.

/** Text for any of these fields. */
export const TextByField = <Field extends string>(
  fields: readonly Field[],
  maxLength: number,
  description: string,
) =>
  Type.Unsafe<Partial<Record<Field, string>>>({
    ...Type.Object(
      Object.fromEntries(fields.map(field => [field, Type.Optional(Type.String({ maxLength }))])),
    ),
    description,
  });

/** A field that a colleague changed during an edit. `terms_changed` lists them as `conflicts`. */
export interface EditConflict<Field extends string> {
  field: Field;
  from: string;
  to: string;
}

export const EXPECTED =
  'What each edited field held before. If a colleague has changed one: terms_changed';
