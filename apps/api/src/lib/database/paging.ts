import { DEFAULT_PAGE_SIZE, type Page } from '@florin/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { Result, ok } from 'neverthrow';
import { invalidField, type Outcome } from '#lib/refusal';

const PARTS = {
  time: (part: unknown) =>
    typeof part === 'string' && /^[12]\d{3}-/.test(part) && Date.parse(part)
      ? new Date(part)
      : undefined,
  number: (part: unknown) => (Number.isSafeInteger(part) ? (part as number) : undefined),
  id: (part: unknown) => (typeof part === 'string' && UUID.test(part) ? part : undefined),
  text: (part: unknown) => (typeof part === 'string' && !part.includes('\0') ? part : undefined),
};

export const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

type Shape = readonly (keyof typeof PARTS)[];
type Position<S extends Shape> = { [I in keyof S]: NonNullable<ReturnType<(typeof PARTS)[S[I]]>> };

const parse = Result.fromThrowable((cursor: string): unknown =>
  JSON.parse(Buffer.from(cursor, 'base64url').toString()),
);

/**
 * Parses a cursor into the sort values of the previous page's last row. The first page has none.
 */
export function readCursor<const S extends Shape>(
  cursor: string | undefined,
  shape: S,
): Outcome<Position<S> | undefined> {
  if (cursor === undefined) return ok(undefined);
  const parts = parse(cursor).unwrapOr(null);
  const position = Array.isArray(parts) && shape.map((kind, index) => PARTS[kind](parts[index]));
  return position && !position.includes(undefined)
    ? ok(position as unknown as Position<S>)
    : invalidField('cursor', 'That cursor is not one that this list gave.');
}

/** The rows that follow a position, in a list sorted by these columns. With none, every row. */
export function followsPosition(
  columns: readonly (string | RawBuilder<unknown>)[],
  direction: 'asc' | 'desc',
  position?: readonly unknown[],
) {
  if (!position) return sql<boolean>`true`;
  const sorted = columns.map(column => (typeof column === 'string' ? sql.ref(column) : column));
  const comparison = sql.raw(direction === 'asc' ? '>' : '<');
  return sql<boolean>`(${sql.join(sorted)}) ${comparison} (${sql.join(position)})`;
}

/** For Kysely's `$call`: sorts a query by these columns, and keeps the rows after the position. */
export const sortAfterPosition =
  (columns: readonly string[], direction: 'asc' | 'desc', position?: readonly unknown[]) =>
  <DB, Table extends keyof DB, Row>(query: SelectQueryBuilder<DB, Table, Row>) =>
    columns.reduce(
      (sorted, column) => sorted.orderBy(sql.ref(column), direction),
      query.where(followsPosition(columns, direction, position)),
    );

/** How many rows to read for a page: one extra tells whether there is a next. */
export const countRowsToRead = (limit = DEFAULT_PAGE_SIZE) => limit + 1;

export function toPage<R, T>(
  rows: R[],
  limit: number | undefined,
  readPosition: (row: R) => (Date | number | string)[],
  present: (row: R) => T,
): Page<T> {
  const shown = rows.slice(0, limit ?? DEFAULT_PAGE_SIZE);
  const last = rows.length > shown.length && shown.at(-1);
  return {
    items: shown.map(present),
    nextCursor: last ? Buffer.from(JSON.stringify(readPosition(last))).toString('base64url') : null,
  };
}
