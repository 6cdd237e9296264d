import { Type, type Static } from '@sinclair/typebox';
import { OFFER_FIELDS, OfferFields } from './offer-fields';
import { nullable, oneOf } from './shapes';

export const MAX_SHEET_ROWS = 20_000;
export const MAX_SHEET_BYTES = 20 * 1024 * 1024;

export const FieldChange = Type.Object({
  field: oneOf(OFFER_FIELDS),
  from: nullable(Type.String()),
  to: nullable(Type.String()),
});
export type FieldChange = Static<typeof FieldChange>;

/** An export ends each row with its offer's revision, by which an import knows a stale row. */
export const SHEET_COLUMNS = [...OFFER_FIELDS, 'revision' as const];
export type SheetColumn = (typeof SHEET_COLUMNS)[number];

export const SheetProblem = Type.Object({
  row: Type.Integer({ description: 'As a spreadsheet numbers it' }),
  column: nullable(oneOf(SHEET_COLUMNS)),
  value: Type.String(),
  message: Type.String(),
});
export type SheetProblem = Static<typeof SheetProblem>;

export const SheetCorrections = Type.Array(
  Type.Object({ row: Type.Integer(), column: Type.String(), value: Type.String() }),
);
export type SheetCorrections = Static<typeof SheetCorrections>;

const RowChange = Type.Object({
  row: Type.Integer(),
  title: Type.String(),
  changes: Type.Array(FieldChange),
});

export const ImportResult = Type.Object({
  saved: Type.Boolean({
    description: 'False for a dry run, a problem, or changes other than those previewed',
  }),
  previewId: Type.String({ description: 'Stands for exactly these changes' }),
  items: Type.Array(OfferFields),
  problems: Type.Array(SheetProblem, { description: 'The first 500' }),
  problemCount: Type.Integer(),
  conflicts: Type.Array(RowChange, {
    description: 'The first 500 rows exported before a newer change, and what each would do',
  }),
  conflictCount: Type.Integer(),
  ignoredColumns: Type.Array(Type.String()),
  created: Type.Integer(),
  updated: Type.Integer(),
  unchanged: Type.Integer(),
  changes: Type.Array(Type.Object({ ...RowChange.properties, created: Type.Boolean() }), {
    description: 'The first 500',
  }),
});
export type ImportResult = Static<typeof ImportResult>;

export const ImportQuery = Type.Object({
  dryRun: Type.Optional(Type.Boolean()),
  previewId: Type.Optional(
    Type.String({ maxLength: 64, description: 'From a dry run. Only its changes may be saved' }),
  ),
  skipConflicts: Type.Optional(
    Type.Boolean({ description: 'Leave out rows that were exported before a newer change' }),
  ),
  corrections: Type.Optional(
    Type.String({
      maxLength: 8000,
      description: 'JSON: [{ row, column, value }], read in place of those cells',
    }),
  ),
});
export type ImportQuery = Static<typeof ImportQuery>;
