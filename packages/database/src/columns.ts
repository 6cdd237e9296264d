import { sql } from 'kysely';
import { textArray, uuidArray, type Element } from './binary-array';
import { snakeCase } from './bulk';

type Type = 'uuid' | 'text' | 'numeric' | 'json';

/** A list as one parameter. */
export const arrayOf = (type: Type, elements: readonly Element[]) =>
  between([OPENING, closing(type)], [encode(type, elements)]);

/** What gives these fields of some rows as a select list. Wordier than `rowsOf`, it needs no JSON parse. */
export function columns<Key extends string>(types: Record<Key, Type>) {
  const fields = Object.entries(types) as [Key, Type][];
  const texts = fields
    .map(([key, type]) => `unnest(${OPENING}?${closing(type)}) as ${snakeCase(key)}`)
    .join(', ')
    .split('?');
  return (rows: readonly Partial<Record<Key, Element>>[]) =>
    between(
      texts,
      fields.map(([key, type]) =>
        encode(
          type,
          rows.map(row => row[key]),
        ),
      ),
    );
}

/** A sub-select hides a list's length from the planner, which would plan each short one afresh. */
const OPENING = '(select ';

const closing = (type: Type) => `::${type === 'uuid' ? type : 'text'}[])::${type}[]`;

const encode = (type: Type, elements: readonly Element[]) =>
  type === 'uuid' ? uuidArray(elements) : textArray(elements);

/** One flat fragment, since Kysely takes longer to compile nested ones than the server to run them. */
const between = (texts: string[], parameters: Buffer[]) =>
  sql(Object.assign([...texts], { raw: texts }), ...parameters);
