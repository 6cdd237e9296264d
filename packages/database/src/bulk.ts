import { sql, type Insertable } from 'kysely';
import type { Db } from './db';
import type { Statement } from './statement';
import type { Tables } from './tables';

export const snakeCase = (name: string) =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/** A value for a `json` or `jsonb` column. Left alone, `pg` would send a list as an SQL array. */
export const json = <T>(value: T) => sql<T>`${JSON.stringify(value)}`;

/** Rows as a set to select from, typed by their table. One parameter carries any number. */
export function rowsOf<T extends keyof Tables>(
  table: T,
  rows: readonly Partial<Insertable<Tables[T]>>[],
) {
  const fields = Object.keys(rows[0] ?? {}).map(key => [key, snakeCase(key)] as const);
  // Rows that are written together mostly share one time, and spelling a time out is slow.
  const times = new Map<unknown, string>();
  const plain = (value: unknown) => {
    if (typeof value === 'bigint') return String(value);
    if (!(value instanceof Date)) return value ?? undefined;
    if (!times.has(value)) times.set(value, value.toISOString());
    return times.get(value);
  };
  const records = rows.map((row: Record<string, unknown>) => {
    const record: Record<string, unknown> = {};
    for (const [key, column] of fields) {
      const value = plain(row[key]);
      if (value !== undefined) record[column] = value;
    }
    return record;
  });
  return sql`json_populate_recordset(null::${sql.raw(snakeCase(table))}, ${JSON.stringify(records)})`;
}

/** What inserts any number of rows, in order: one statement, or none. Each has the first row's keys. */
export function insertsOf<T extends keyof Tables>(
  table: T,
  rows: readonly Insertable<Tables[T]>[],
): Statement[] {
  if (!rows[0]) return [];
  const columns = sql.raw(Object.keys(rows[0]).map(snakeCase).join());
  return [
    sql`insert into ${sql.raw(snakeCase(table))} (${columns}) select ${columns} from ${rowsOf(table, rows)}`,
  ];
}

export const insertAll = <T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
) => db.write(insertsOf(table, rows));
