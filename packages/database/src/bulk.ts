import { sql, type Insertable } from 'kysely';
import type { Db } from './db';
import type { Statement } from './statement';
import type { Tables } from './tables';

export const toSnakeCase = (name: string) =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/**
 * Wraps a value for a `json` or `jsonb` column. Otherwise `pg` would send a list as an SQL array.
 */
export const json = <T>(value: T) => sql<T>`${JSON.stringify(value)}`;

/**
 * Turns rows into a set that a query can select from, with the table's column types. They travel as
 * one JSON parameter, so there is no limit on their number.
 */
export function toRecordset<T extends keyof Tables>(
  table: T,
  rows: readonly Partial<Insertable<Tables[T]>>[],
) {
  const fields = Object.keys(rows[0] ?? {}).map(key => [key, toSnakeCase(key)] as const);
  const records = rows.map((row: Record<string, unknown>) => {
    const record: Record<string, unknown> = {};
    for (const [key, column] of fields) {
      const value = row[key] ?? undefined;
      if (value !== undefined) record[column] = typeof value === 'bigint' ? String(value) : value;
    }
    return record;
  });
  return sql`json_populate_recordset(null::${sql.raw(toSnakeCase(table))}, ${JSON.stringify(records)})`;
}

/**
 * Builds the statement that inserts these rows in order, or none if there are no rows. The columns
 * are the first row's keys.
 */
export function buildInserts<T extends keyof Tables>(
  table: T,
  rows: readonly Insertable<Tables[T]>[],
): Statement[] {
  if (!rows[0]) return [];
  const columns = sql.raw(Object.keys(rows[0]).map(toSnakeCase).join());
  return [
    sql`insert into ${sql.raw(toSnakeCase(table))} (${columns}) select ${columns} from ${toRecordset(table, rows)}`,
  ];
}

export const insertAll = <T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
) => db.write(buildInserts(table, rows));
