import { sql } from 'kysely';
import { textArray, uuidArray, type Element } from './binary-array';
import { snakeCase } from './bulk';

type Type = 'uuid' | 'text' | 'numeric' | 'json';

/** A list as one parameter. */
export const arrayOf = (type: Type, elements: readonly Element[]) =>
  between([OPENING, closing(type)], [encode(type, elements)]);

/** The named fields of some rows, as a select list. Wordier than `rowsOf`, it needs no JSON parse. */
export function columnsOf<Row>(rows: readonly Row[], types: { [K in keyof Row]?: Type }) {
  const columns = Object.entries(types) as [keyof Row & string, Type][];
  const ends = columns.map(([key, type]) => `${closing(type)}) as ${snakeCase(key)}`);
  const arrays = columns.map(([key, type]) =>
    encode(
      type,
      rows.map(row => row[key] as Element),
    ),
  );
  const start = `unnest(${OPENING}`;
  return between(
    [start, ...ends.map((end, at) => (ends[at + 1] ? `${end}, ${start}` : end))],
    arrays,
  );
}

/** A sub-select hides a list's length from the planner, which would plan each short one afresh. */
const OPENING = '(select ';

const closing = (type: Type) => `::${type === 'uuid' ? type : 'text'}[])::${type}[]`;

const encode = (type: Type, elements: readonly Element[]) =>
  type === 'uuid' ? uuidArray(elements) : textArray(elements);

/** One flat fragment, since Kysely takes longer to compile nested ones than the server to run them. */
const between = (texts: string[], parameters: Buffer[]) =>
  sql(Object.assign(texts, { raw: texts }), ...parameters);
