import anyAscii from 'any-ascii';
import { sql, type RawBuilder } from 'kysely';

const MAX_SEPARATE_WORDS = 8;

/** Latin-1 to Latin Extended-B, Greek and Cyrillic, and the block that Vietnamese uses. */
const ACCENTED_RANGES = [
  [0xc0, 0x24f],
  [0x386, 0x45f],
  [0x1e00, 0x1eff],
] as const;

/** Single letters that are typed as two. */
const LIGATURES: Record<string, string> = { ss: 'ßẞ', ae: 'æÆ', oe: 'œŒ', th: 'þÞ' };
const LETTERS = new RegExp(`${Object.keys(LIGATURES).join('|')}|.`, 'gisu');
const ANY_LIGATURE = new RegExp(`[${Object.values(LIGATURES).join('')}]`, 'g');

/** Some keyboards store an accent as a mark of its own, after its letter. */
const LOOSE_ACCENTS = '[\u0300-\u036f]*';

const removeAccents = (letter: string) =>
  /\p{sc=Greek}|\p{sc=Cyrillic}/u.test(letter)
    ? letter.normalize('NFD').charAt(0).toUpperCase().toLowerCase()
    : anyAscii(letter).toLowerCase();

/** Every way of writing a plain letter or an apostrophe: `l` is also `L`, `ł` and `Ľ`. */
const SPELLINGS = new Map([["'", "'‘’ʼ"]]);
for (const [first, last] of ACCENTED_RANGES) {
  for (let code = first; code <= last; code += 1) {
    const letter = String.fromCodePoint(code);
    const plain = removeAccents(letter);
    if (/^\p{L}{2}$/u.test(letter + plain))
      SPELLINGS.set(plain, (SPELLINGS.get(plain) ?? plain + plain.toUpperCase()) + letter);
  }
}

// Cases are spelt out, since what the database folds depends on the locale it was created in.
function buildLetterPattern(character: string) {
  const spellings = SPELLINGS.get(removeAccents(character));
  if (spellings?.includes(character)) return `[${spellings}]${LOOSE_ACCENTS}`;
  if (/[!-/:-@[-`{-~]/.test(character)) return `\\${character}`;
  const upper = character.toUpperCase();
  return `[${character}${upper}${upper.toLowerCase()}]`;
}

const buildWordPattern = (word: string) =>
  word.replace(ANY_LIGATURE, removeAccents).replace(LETTERS, letters => {
    const pattern = [...letters].map(buildLetterPattern).join('');
    const ligature = LIGATURES[letters.toLowerCase()];
    return ligature ? `(?:${pattern}|[${ligature}])` : pattern;
  });

/**
 * PostgreSQL keeps 32 compiled patterns, and past that compiles each one again for every row. So
 * the words after the first few share one pattern, which looks ahead for each of them.
 */
function buildPatterns(words: readonly string[]) {
  const separate = words.map(buildWordPattern);
  const joined = separate.splice(MAX_SEPARATE_WORDS).map(pattern => `(?=.*${pattern})`);
  return joined.length > 0 ? [...separate, `^${joined.join('')}`] : separate;
}

/** A search as it was typed or pasted, without the marks that cannot be seen. */
export const cleanSearch = (typed = '') =>
  typed
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .trim();

/** True where `text` contains every word, in any order, whatever their case or accents. */
export function matchWords(text: RawBuilder<unknown>, words: readonly string[]) {
  const tests = buildPatterns([...new Set(words)]).map(pattern => sql`${text} ~ ${pattern}`);
  return sql<boolean>`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}

const WRITTEN_ID =
  /([\da-f]{8})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{12})(?![\da-f])/i;

/** The id in a search, even after its label, without its hyphens, or broken over two lines. */
export const findSearchedId = (text: string) =>
  WRITTEN_ID.exec(text.replace(/-\s+/g, '-'))?.slice(1).join('-').toLowerCase();
