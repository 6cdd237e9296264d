import { sql } from 'kysely';
import { snakeCase } from './bulk';

type ColumnType = 'uuid' | 'text' | 'numeric';

const int32 = (value: number) => (value >>> 0).toString(16).padStart(8, '0');

const UUID_BYTES = 16;
/** One dimension, which may hold nulls, of the type whose id is 2950. */
const UUID_ARRAY = int32(1) + int32(1) + int32(2950);
const [PRESENT, NULL] = [int32(UUID_BYTES), int32(-1)];

/** A `uuid[]` parameter in PostgreSQL's binary form, which it reads much faster than text. */
export function uuids(ids: readonly (string | null | undefined)[]) {
  const elements = ids.map(id => (id ? PRESENT + id : NULL)).join('');
  // A malformed id leaves the wrong number of bytes, which the server refuses.
  const hex = UUID_ARRAY + int32(ids.length) + int32(1) + elements.replaceAll('-', '');
  return Buffer.from(hex, 'hex');
}

/**
 * The named fields of some rows, as a set to select from, with each row's `position`. It is wordier
 * than `rowsOf`, and spares the server a JSON parse.
 */
export function columnsOf<Row>(rows: readonly Row[], types: { [K in keyof Row]?: ColumnType }) {
  const columns = Object.entries(types).map(([key, type]) => {
    const values = rows.map(row => row[key as keyof Row]);
    const array = type === 'uuid' ? uuids(values as string[]) : values;
    return sql`unnest(${array}::${sql.raw(`${type as ColumnType}[]) as ${snakeCase(key)}`)}`;
  });
  return sql`(select ${sql.join(columns)}, generate_series(1, ${rows.length}) as position)`;
}
