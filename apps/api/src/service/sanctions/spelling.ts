import { distance } from 'fastest-levenshtein';

/** One word of a name, or a few written as one, in the forms by which it is compared. */
export interface Word {
  text: string;
  /** The same for every romanisation that differs only by convention. */
  sound: string;
  /** Its consonants, with alike ones merged. Vowels are what transliterations disagree on most. */
  consonants: string;
  /** A bit mask of the letters in `sound`, which rules out most other words quickly. */
  letters: number;
}

/** How far apart two spellings are. A name's differences are added up, so these are numbers. */
export const SAME = 0;
export const VARIANT = 1;
export const DOUBTFUL = 2;

const LOOK_ALIKES: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 5: 's' };
const dropDoubles = (text: string) => text.replace(/([a-z])\1+/g, '$1');

/** Gives one form to Yusuf and Youssef, Dmitriy and Dmitri, Müller and Mueller. */
const toSound = (text: string) =>
  dropDoubles(
    text
      .replace(
        /(?<=[a-z]{2})[0135](?=[a-z])|(?<=[a-z])[0135](?=[a-z]{2})/g,
        d => LOOK_ALIKES[d] ?? d,
      )
      .replace(/shch|sch|tch|ch/g, 'sh')
      .replace(/ph/g, 'f')
      .replace(/([kgdt])h/g, (_, letter: string) => (letter === 'k' ? 'h' : letter))
      .replace(/x/g, 'ks')
      .replace(/c(?=[eiy])/g, 's')
      .replace(/ck|q|c/g, 'k')
      .replace(/w/g, 'v')
      .replace(/d?zh|dj|[yj]|ee/g, 'i')
      .replace(/ou|oo/g, 'u')
      .replace(/([aou])e/g, '$1')
      .replace(/^ie/, 'e'),
  );

const toConsonants = (sound: string) =>
  dropDoubles(
    sound
      .replace(/sh|z/g, 's')
      .replace(/[gh]/g, 'k')
      .replace(/p/g, 'b')
      .replace(/[aeiou]/g, ''),
  );

export function toWord(text: string): Word {
  const sound = toSound(text);
  const letters = [...sound].reduce((bits, letter) => bits | (1 << letter.charCodeAt(0)), 0);
  return { text, sound, consonants: toConsonants(sound), letters };
}

export const joinWords = (words: Word[]): Word => ({
  text: words.map(word => word.text).join(''),
  sound: dropDoubles(words.map(word => word.sound).join('')),
  consonants: dropDoubles(words.map(word => word.consonants).join('')),
  letters: words.reduce((bits, word) => bits | word.letters, 0),
});

/** Edit distance, except that two swapped neighbouring letters count as one typo. */
function countEdits(a: string, b: string) {
  const edits = distance(a, b);
  if (edits !== 2 || a.length !== b.length) return edits;
  let at = 0;
  while (a[at] === b[at]) at += 1;
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2) ? 1 : 2;
}

/** A shortcut: two typos cannot remove three different letters from a word. */
function lacksThreeLetters(a: Word, b: Word) {
  const lacking = a.letters & ~b.letters;
  const afterOne = lacking & (lacking - 1);
  return (afterOne & (afterOne - 1)) !== 0;
}

/** The number of typos between two words. Any result above two means only "more than two". */
export const countTypos = (a: Word, b: Word) =>
  lacksThreeLetters(a, b) || lacksThreeLetters(b, a)
    ? 3
    : Math.min(countEdits(a.sound, b.sound), countEdits(a.text, b.text));

/** How two words differ, or undefined if they are not the same word. */
export function compareWords(a: Word, b: Word): number | undefined {
  if (a.sound === b.sound) return SAME;
  const shorter = Math.min(a.sound.length, b.sound.length);
  const hasSameConsonants = a.consonants === b.consonants && a.consonants.length >= 3;
  // Arabic script leaves short vowels out, so Muhammad arrives as "mhmd".
  if (hasSameConsonants && [a, b].some(({ sound }) => !/[aeiou]/.test(sound))) return VARIANT;
  if (Math.abs(a.sound.length - b.sound.length) > 2 || shorter < 2) return undefined;
  const sharesAnEnd = a.sound[0] === b.sound[0] || a.sound.at(-1) === b.sound.at(-1);
  if (!hasSameConsonants && !sharesAnEnd) return undefined;
  const typos = countTypos(a, b);
  if (typos === 1) return shorter >= 5 || hasSameConsonants ? VARIANT : DOUBTFUL;
  if (hasSameConsonants) return typos <= shorter / 2 ? VARIANT : DOUBTFUL;
  return typos === 2 && shorter >= 7 && a.sound[0] === b.sound[0] ? DOUBTFUL : undefined;
}

/** Two words that `compareWords` takes for the same nearly always share one of these keys. */
export function listKeys({ sound, consonants }: Word) {
  const lengths = [...(sound.length <= 5 ? [2] : []), ...(sound.length >= 5 ? [3] : [])];
  return [
    consonants,
    ...lengths.flatMap(length => [`^${sound.slice(0, length)}`, `${sound.slice(-length)}$`]),
  ];
}
