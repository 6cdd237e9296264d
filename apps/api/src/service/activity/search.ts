import { ASSETS, readTypedAmount, type Asset } from '@florin/money';
import anyAscii from 'any-ascii';

export interface Search {
  /** Regular expressions, each of which the name or the reference must match. */
  words: string[];
  /** Each amount that the whole text reads as, with the assets in which it does. */
  amounts: Map<bigint, Asset[]>;
}

/** Latin-1 to Latin Extended-B, and the block that Vietnamese uses. */
const ACCENTED_RANGES = [
  [0xc0, 0x24f],
  [0x1e00, 0x1eff],
] as const;

/** Every way of writing a plain letter or an apostrophe: `l` is also `L`, `ł` and `Ľ`. */
const SPELLINGS = new Map([["'", "'‘’ʼ"]]);
for (const [first, last] of ACCENTED_RANGES) {
  for (let code = first; code <= last; code += 1) {
    const letter = String.fromCodePoint(code);
    const plain = anyAscii(letter).toLowerCase();
    if (/^\p{L}[a-z]$/u.test(letter + plain))
      SPELLINGS.set(plain, (SPELLINGS.get(plain) ?? plain + plain.toUpperCase()) + letter);
  }
}

// Cases are spelt out, since what the database folds depends on the locale it was created in.
function patternOf(character: string) {
  const spellings = SPELLINGS.get(anyAscii(character).toLowerCase());
  if (spellings?.includes(character)) return `[${spellings}]`;
  if (/[!-/:-@[-`{-~]/.test(character)) return `\\${character}`;
  const upper = character.toUpperCase();
  return `[${character}${upper}${upper.toLowerCase()}]`;
}

/** Undefined if there is nothing to look for. */
export function readSearch(typed = ''): Search | undefined {
  const text = typed
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (!text) return undefined;
  const unsigned = text.replace(/^[-−–]/, '');
  const amounts = new Map<bigint, Asset[]>();
  for (const asset of ASSETS) {
    const minor = readTypedAmount(unsigned, { asset }).unwrapOr(undefined);
    if (minor) amounts.set(minor, [...(amounts.get(minor) ?? []), asset]);
  }
  return {
    words: [...new Set(text.split(/\s+/))].map(word => [...word].map(patternOf).join('')),
    amounts,
  };
}
