import { sql } from 'kysely';
import { encodeTextArray, encodeUuidArray, type Element } from './binary-array';
import { toSnakeCase } from './bulk';

type Type = 'uuid' | 'text' | 'numeric' | 'json';

/** Passes a list as one array parameter. */
export const toSqlArray = (type: Type, elements: readonly Element[]) =>
  joinSql([OPEN_ARRAY, closeArray(type)], [encode(type, elements)]);

/**
 * Returns a function that turns rows into a select list, with one array parameter for each column.
 * It is quicker than `toRecordset`, since the server has no JSON to parse.
 */
export function defineColumns<Key extends string>(types: Record<Key, Type>) {
  const fields = Object.entries(types) as [Key, Type][];
  const texts = fields
    .map(([key, type]) => `unnest(${OPEN_ARRAY}?${closeArray(type)}) as ${toSnakeCase(key)}`)
    .join(', ')
    .split('?');
  return (rows: readonly Partial<Record<Key, Element>>[]) =>
    joinSql(
      texts,
      fields.map(([key, type]) =>
        encode(
          type,
          rows.map(row => row[key]),
        ),
      ),
    );
}

/** The sub-select hides the array's length, or PostgreSQL would plan again for each short array. */
const OPEN_ARRAY = '(select ';

const closeArray = (type: Type) => `::${type === 'uuid' ? type : 'text'}[])::${type}[]`;

const encode = (type: Type, elements: readonly Element[]) =>
  type === 'uuid' ? encodeUuidArray(elements) : encodeTextArray(elements);

/** Builds one flat SQL fragment, because Kysely is slow to compile nested ones. */
const joinSql = (texts: string[], parameters: Buffer[]) =>
  sql(Object.assign([...texts], { raw: texts }), ...parameters);
