import type { ListedName } from '@florin/database';
import {
  isPatronymic,
  isDistinctive,
  isTradeWord,
  listRuns,
  listUnglued,
  splitName,
} from './name-parts';
import { isMisspelt, isSameName, type GivenWords, type ListedWords } from './same-name';
import { compareWords, listKeys, toWord, type Word } from './spelling';

interface Entry extends ListedWords {
  listed: ListedName;
  distinctive: Word[];
}

const BIRTH_YEAR_SLACK = 2;

function addTo<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value) {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/**
 * Finds listed names despite word order, script, spacing, legal forms, middle names and typos. Each
 * name is indexed by its key words, so a search compares only the names that share one.
 */
export class NameIndex {
  private readonly words = new Map<string, Word>();
  private readonly keyWordsByKey = new Map<string, Word[]>();
  private readonly byKeyWord = new Map<Word, Entry[]>();
  /** Keyed by the consonants of a key word and its neighbours, to find a name with no spaces. */
  private readonly byJoinedWords = new Map<string, Entry[]>();
  /**
   * Keyed by all of a name's words but one, to find a name in which that word is badly misspelt.
   */
  private readonly byOtherWords = new Map<string, { entry: Entry; word: Word }[]>();

  add(listed: ListedName) {
    const { words, isCompany } = splitName(listed.name, text => this.shareWord(text));
    const keyWords = findKeyWords(listed, words, isCompany);
    const distinctive = words.filter(word => isDistinctive(word, isCompany));
    const entry = { listed, words, distinctive, isCompany, isWeak: listed.weak, keyWords };
    for (const { from, to, word } of listRuns(words)) {
      if (!keyWords.some(at => at >= from && at < to)) continue;
      if (to - from > 1) addTo(this.byJoinedWords, word.consonants, entry);
      else this.addUnder(word, entry);
    }
    for (const { others, word } of leaveOneOut(words)) {
      // Indexing every word of every long name would double the index for few more matches.
      const isIndexed = words.length === 2 || keyWords.includes(words.indexOf(word));
      if (isIndexed) addTo(this.byOtherWords, others, { entry, word });
    }
  }

  /** `ruledOut` holds the ids of entries to pass over. */
  find(name: string, dob?: string, ruledOut: readonly string[] = []): ListedName | undefined {
    const isPossible = ({ listed }: Entry) =>
      couldBeBorn(listed, dob) && !ruledOut.includes(listed.uniqueId);
    const { words } = splitName(name);
    const given = { words, runs: [...listRuns(words), ...listUnglued(words)] };
    for (const entry of this.findCandidates(given)) {
      if (isPossible(entry) && isSameName(entry, given)) return entry.listed;
    }
    for (const { others, word } of leaveOneOut(words)) {
      for (const { entry, word: listedWord } of this.byOtherWords.get(others) ?? []) {
        if (isMisspelt(entry, listedWord, word) && isPossible(entry)) return entry.listed;
      }
    }
    return undefined;
  }

  private *findCandidates(given: GivenWords) {
    const isGiven = makeWordTest(given);
    for (const { word } of given.runs) {
      yield* this.byJoinedWords.get(word.consonants) ?? [];
      const alike = listKeys(word).flatMap(
        key =>
          this.keyWordsByKey.get(key)?.filter(other => compareWords(other, word) !== undefined) ??
          [],
      );
      for (const keyWord of new Set(alike)) {
        // A common surname has thousands of entries, and this cheap test leaves out nearly all.
        yield* (this.byKeyWord.get(keyWord) ?? []).filter(entry =>
          sharesEnoughWords(entry, keyWord, isGiven),
        );
      }
    }
  }

  private addUnder(keyWord: Word, entry: Entry) {
    if (!this.byKeyWord.has(keyWord)) {
      for (const key of listKeys(keyWord)) addTo(this.keyWordsByKey, key, keyWord);
    }
    addTo(this.byKeyWord, keyWord, entry);
  }

  /** One object for each distinct word keeps the index small. */
  private shareWord(text: string) {
    const word = this.words.get(text) ?? toWord(text);
    this.words.set(text, word);
    return word;
  }
}

function findKeyWords({ surname }: ListedName, words: Word[], isCompany: boolean): number[] {
  const all = [...words.entries()];
  const distinctive = all.filter(
    ([, word]) => isDistinctive(word, isCompany) && !isTradeWord(word),
  );
  const choices = distinctive.length > 0 ? distinctive : all;
  if (isCompany) {
    choices.sort(([, a], [, b]) => b.sound.length - a.sound.length);
    return choices.slice(0, 1).map(([at]) => at);
  }
  const surnameFrom = words.length - splitName(surname).words.length;
  const inSurname = choices.filter(([at]) => surnameFrom > 0 && at >= surnameFrom);
  if (inSurname.length > 0) return inSurname.map(([at]) => at);
  // Russian names are written surname first, and so end in the father's name.
  const endsInPatronymic =
    choices.length > 2 && choices.slice(-1).some(([, word]) => isPatronymic(word));
  return (endsInPatronymic ? choices.slice(0, 1) : choices.slice(-1)).map(([at]) => at);
}

/** Pairs each word of a name with a key made from the sorted sounds of its other words. */
function leaveOneOut(words: Word[]) {
  if (words.length < 2) return [];
  return words.map((word, at) => {
    const others = words.filter((_, index) => index !== at).map(({ sound }) => sound);
    return { word, others: others.sort().join(' ') };
  });
}

/** Whether a listed word, or its initial, could be somewhere in the given name. */
function makeWordTest({ words }: GivenWords) {
  const initials = words.flatMap(({ text }) => (text.length <= 3 ? [text.charAt(0)] : []));
  const unspaced = words.map(({ sound }) => sound).join('');
  return (listed: Word) =>
    initials.includes(listed.text.charAt(0)) ||
    words.some(word => compareWords(listed, word) !== undefined) ||
    unspaced.includes(listed.sound);
}

/**
 * A quick filter before the full comparison. Besides the key word, a person's name must share one
 * more word with the given name, and a company's must share every word but its last.
 */
function sharesEnoughWords(
  { distinctive, isCompany }: Entry,
  keyWord: Word,
  isGiven: (word: Word) => boolean,
) {
  return isCompany
    ? distinctive.every(
        (word, at) => word === keyWord || at === distinctive.length - 1 || isGiven(word),
      )
    : distinctive.every(word => word === keyWord) ||
        distinctive.some(word => word !== keyWord && isGiven(word));
}

/**
 * False only if the year of birth is far from every listed one. An unreadable date never clears.
 */
function couldBeBorn({ birthDates }: ListedName, dob?: string): boolean {
  if (!dob || birthDates.length === 0) return true;
  return birthDates.some(date => {
    const year = /^(?:\w\w?[-/.]){0,2}((?:19|20)\d\d)(?:[-/.]\d\d){0,2}$/.exec(date)?.[1];
    return !year || Math.abs(Number(year) - Number(dob.slice(0, 4))) <= BIRTH_YEAR_SLACK;
  });
}
