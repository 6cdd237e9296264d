import anyAscii from 'any-ascii';
import { distance } from 'fastest-levenshtein';

/** Titles and company forms, which say nothing about who is meant. */
const FILLER = new Set(
  'mr mrs ms miss mx dr prof sir the and ltd limited plc llc llp inc co gmbh ooo oao jsc pjsc ojsc'.split(
    ' ',
  ),
);

/** The words of a name in plain lower-case Latin, whatever script or accents it came in. */
export function nameWords(name: string): string[] {
  const words = anyAscii(name.normalize('NFKC'))
    .toLowerCase()
    .replace(/['`]/g, '')
    .split(/[^a-z\d]+/)
    .filter(Boolean);
  const telling = words.filter(word => !FILLER.has(word));
  return telling.length > 0 ? telling : words;
}

/** Whether two words differ by no more than a slip of the finger, given their length. */
export function nearlySame(a: string, b: string): boolean {
  const shorter = Math.min(a.length, b.length);
  const slips = shorter < 5 ? 0 : shorter < 9 ? 1 : 2;
  return a === b || (Math.abs(a.length - b.length) <= slips && distance(a, b) <= slips);
}
