import { isPatronymic, isDistinctive, isTradeWord, listRuns, type Run } from './name-parts';
import { DOUBTFUL, SAME, VARIANT, compareWords, countTypos, type Word } from './spelling';

export interface ListedWords {
  words: Word[];
  isCompany: boolean;
  isWeak: boolean;
  /** Indexes of the key words, one of which must match: a surname, or a company's longest word. */
  keyWords: number[];
}

export interface GivenWords {
  words: Word[];
  runs: Run[];
}

/** An initial with a shorter surname, such as "A Khan", fits too many people to mean anything. */
const SHORTEST_RARE_WORD = 5;
/** A match on a word this long outweighs a different middle name, or identifies a company alone. */
const SHORTEST_UNIQUE_WORD = 7;
/** A name with at least this many letters is still recognisable with two typos in one word. */
const SHORTEST_LONG_NAME = 9;

/** Joined words are allowed only one typo, since two could hide a whole short word. */
export function compareRuns(a: Run, b: Run): number | undefined {
  const joined = Number(a.to - a.from > 1) + Number(b.to - b.from > 1);
  if (joined === 0) return compareWords(a.word, b.word);
  if (a.word.sound === b.word.sound) return SAME;
  if (joined === 2 || Math.abs(a.word.sound.length - b.word.sound.length) > 1) return undefined;
  return compareWords(a.word, b.word) === VARIANT ? VARIANT : undefined;
}

/** Pairs each listed word with at most one given word, the closest spellings first. */
function pairWords(listed: Word[], given: GivenWords) {
  const pairs = listRuns(listed).flatMap(run =>
    given.runs.flatMap(other => {
      const difference = compareRuns(run, other);
      return difference === undefined ? [] : [{ run, other, difference }];
    }),
  );
  pairs.sort((a, b) => a.difference - b.difference);

  const listedAt = new Map<number, number>();
  const givenUsed = new Set<number>();
  const differences: number[] = [];
  const places = ({ from, to }: Run) => Array.from({ length: to - from }, (_, n) => from + n);
  for (const { run, other, difference } of pairs) {
    if (places(run).some(at => listedAt.has(at))) continue;
    if (places(other).some(at => givenUsed.has(at))) continue;
    for (const at of places(run)) listedAt.set(at, other.from);
    for (const at of places(other)) givenUsed.add(at);
    differences.push(difference);
  }
  return { listedAt, givenUsed, differences };
}

export function isSameName(listed: ListedWords, given: GivenWords): boolean {
  const { listedAt, givenUsed, differences } = pairWords(listed.words, given);
  const identifies = (word: Word) => isDistinctive(word, listed.isCompany);
  const found = listed.words.filter((word, at) => listedAt.has(at) && identifies(word));
  const missing = listed.words.filter((word, at) => !listedAt.has(at) && identifies(word));
  const unused = given.words.filter((_, at) => !givenUsed.has(at));
  const extra = unused.filter(
    word => identifies(word) && !found.some(({ sound }) => sound === word.sound),
  );
  const keyWord = listed.words.find((_, at) => listed.keyWords.includes(at) && listedAt.has(at));
  if (!keyWord) return false;

  // The fewer words match, the closer their spelling must be.
  const isWhole = missing.length + extra.length === 0;
  const total = differences.reduce((sum, difference) => sum + difference, SAME);
  const allowed = found.length > 1 ? Math.max(DOUBTFUL, found.length) : VARIANT;
  if (total > (listed.isWeak ? VARIANT : allowed)) return false;
  if (isWhole) return true;
  if (listed.isWeak || differences.includes(DOUBTFUL)) return false;

  const isUnique = keyWord.sound.length >= SHORTEST_UNIQUE_WORD;
  if (found.length === 1 && missing.length === 0) return isUnique && extra.every(isTradeWord);
  if (listed.isCompany) {
    if (missing.length === 0) return isUnbroken(listedAt);
    // People leave out the place that follows a company's name, as in "Delmaro Europe".
    const lacksOnlyEnd = missing.length === 1 && missing[0] === listed.words.at(-1);
    return isUnique && lacksOnlyEnd && extra.length === 0 && !missing.some(isTradeWord);
  }
  if (missing.length === 0) return true;

  // Middle names may be missing, but a surname alone is not a match.
  const otherNames = extra.filter(word => !isTradeWord(word));
  // A business may carry its owner's first name and surname, side by side, before words of its own.
  const startsWithName = listedAt.get(0) === 0 && listedAt.get(listed.words.length - 1) === 1;
  if (startsWithName && isUnique) return true;
  const hasInitials = unused.some(word => isInitials(word, missing));
  if (found.length === 1) {
    return (
      hasInitials &&
      otherNames.every(word => isInitials(word, missing)) &&
      keyWord.sound.length >= SHORTEST_RARE_WORD
    );
  }
  if (otherNames.length === 0) return true;
  const hasOtherFather = otherNames.some(isPatronymic) && missing.some(isPatronymic);
  return isUnique && listedAt.has(0) && otherNames.length === 1 && !hasOtherFather;
}

/** For two names that differ in one word: whether that word is only a misspelling. */
export function isMisspelt(listed: ListedWords, listedWord: Word, givenWord: Word) {
  if (listed.isWeak || countTypos(listedWord, givenWord) > 2) return false;
  return listed.words.reduce((sum, { text }) => sum + text.length, 0) >= SHORTEST_LONG_NAME;
}

/** "North Star Trading Wales" holds the name "North Star Trading". "Star Trading North" does not. */
function isUnbroken(listedAt: Map<number, number>) {
  const places = [...listedAt].sort(([a], [b]) => a - b).map(([, at]) => at);
  return places.every((at, index) => index === 0 || at >= (places[index - 1] ?? 0));
}

const isInitials = ({ text }: Word, names: Word[]) =>
  text.length <= 3 &&
  names
    .map(name => name.text.charAt(0))
    .join('')
    .startsWith(text);
