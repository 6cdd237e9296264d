import { ASSETS, readTypedAmount } from '@florin/money';
import { sql, type RawBuilder } from 'kysely';
import { cleanSearch, findSearchedId, matchWords } from '#lib/database/text-search';

/** More figures than this in one search are looked for as text only. */
const MAX_AMOUNTS = 4;

interface Searchable {
  /** The columns that hold text. */
  text: RawBuilder<unknown>;
  /** The columns that hold ids. */
  ids: RawBuilder<unknown>;
  /** Whether the rows have an `asset` and an `amount`. */
  hasAmount?: boolean;
}

function matchAmount(typed: string) {
  const tests = ASSETS.flatMap(asset =>
    readTypedAmount(typed, { asset, locale: 'en-GB' }).match(
      amount => [sql`(asset = ${asset} and amount = ${amount})`],
      () => [],
    ),
  );
  return sql<boolean>`(${sql.join([sql`false`, ...tests], sql` or `)})`;
}

/** A row matches by its id, by its amount, or if every word is in its text or is its amount. */
export function matchSearch(q: string | undefined, { text, ids, hasAmount }: Searchable) {
  const typed = cleanSearch(q);
  const id = findSearchedId(typed);
  if (id) return sql<boolean>`${id} in (${ids})`;
  // Handles are typed with an @ and sort codes with hyphens, and neither is stored that way.
  const inText = (words: string[]) =>
    matchWords(
      sql`concat_ws(' ', ${text})`,
      words.flatMap(word => word.match(/[^@-]+/g) ?? []),
    );
  const words = typed.split(/\s+/);
  if (!hasAmount) return inText(words);
  const figures = words.filter(word => /\d/.test(word)).slice(-MAX_AMOUNTS);
  const everyWord = [
    inText(words.filter(word => !figures.includes(word))),
    ...figures.map(figure => sql`(${matchAmount(figure)} or ${inText([figure])})`),
  ];
  return sql<boolean>`(${matchAmount(typed)} or ${sql.join(everyWord, sql` and `)})`;
}
