import type { ListedName } from '@florin/database';
import { nameWords, nearlySame } from '#lib/names';

interface Entry {
  listed: ListedName;
  words: string[];
  surnameFrom: number;
}

const MAX_WORDS = 16;
const BIRTH_YEAR_SLACK = 2;
/** An initial with a shorter surname, such as "A Khan", fits too many people to mean anything. */
const RARE_SURNAME_LENGTH = 7;
const PARTICLES = new Set('al el ul bin ben ibn van von der den de del la le da di abu'.split(' '));

/** Irons out the choices that differ between romanisations: Yusuf and Youssef, Dmitriy and Dmitri. */
const soundOf = (word: string) =>
  word
    .replace(/ph/g, 'f')
    .replace(/kh/g, 'h')
    .replace(/ck|q|c(?!h)/g, 'k')
    .replace(/w/g, 'v')
    .replace(/[yj]|ee/g, 'i')
    .replace(/ou|oo/g, 'u')
    .replace(/([a-z])\1+/g, '$1');

const soundsOf = (name: string) => nameWords(name).slice(0, MAX_WORDS).map(soundOf);

const isTelling = (word: string) => word.length > 1 && !PARTICLES.has(word);

/** Each word, and each run of two or three written as one: "Namuneh Zadeh" is "Namunehzadeh". */
const spansOf = (words: string[]) =>
  words.flatMap((_, from) =>
    [from + 1, from + 2, from + 3]
      .filter(to => to <= words.length)
      .map(to => ({ from, to, text: words.slice(from, to).join('').replace(/(.)\1/g, '$1') })),
  );

/** Words that are nearly the same almost always share their start or their end. */
const keysOf = (text: string) => [`^${text.slice(0, 4)}`, `${text.slice(-4)}$`];

/** Finds listed names despite word order, accents, script, spacing, middle names and typing slips. */
export class NameIndex {
  private readonly byKey = new Map<string, Entry[]>();

  add(listed: ListedName) {
    const words = soundsOf(listed.name);
    const surnameFrom = words.length - Math.max(1, soundsOf(listed.surname).length);
    const entry = { listed, words, surnameFrom };
    const surnameSpans = spansOf(words).filter(({ from }) => from >= surnameFrom);
    for (const key of new Set(surnameSpans.flatMap(({ text }) => keysOf(text)))) {
      const entries = this.byKey.get(key);
      if (entries) entries.push(entry);
      else this.byKey.set(key, [entry]);
    }
  }

  find(name: string, dob?: string): ListedName | undefined {
    const words = soundsOf(name);
    const spans = spansOf(words);
    const keys = new Set(spans.flatMap(({ text }) => keysOf(text)));
    const candidates = new Set([...keys].flatMap(key => this.byKey.get(key) ?? []));
    for (const entry of candidates) {
      if (couldBeBorn(entry.listed, dob) && isSameName(entry, words, spans)) return entry.listed;
    }
    return undefined;
  }
}

/** Only a year of birth that is far from every listed one clears a name. */
function couldBeBorn({ birthDates }: ListedName, dob?: string): boolean {
  if (!dob || birthDates.length === 0) return true;
  return birthDates.some(date => {
    const year = /^(?:\w\w?[-/.]){0,2}((?:19|20)\d\d)(?:[-/.]\d\d){0,2}$/.exec(date)?.[1];
    return !year || Math.abs(Number(year) - Number(dob.slice(0, 4))) <= BIRTH_YEAR_SLACK;
  });
}

type Span = ReturnType<typeof spansOf>[number];

function spansAgree(a: Span, b: Span): boolean {
  const joined = [a, b].filter(({ from, to }) => to - from > 1).length;
  if (joined === 2) return a.text === b.text;
  // A joined run is long enough for its slips to swallow a short word, so lengths must agree.
  if (joined === 1 && Math.abs(a.text.length - b.text.length) > 1) return false;
  return nearlySame(a.text, b.text);
}

function isSameName(entry: Entry, given: string[], givenSpans: Span[]): boolean {
  const { words, surnameFrom } = entry;
  const foundListed = new Set<number>();
  const foundGiven = new Set<number>();
  for (const listed of spansOf(words)) {
    for (const span of givenSpans.filter(other => spansAgree(listed, other))) {
      for (let at = listed.from; at < listed.to; at += 1) foundListed.add(at);
      for (let at = span.from; at < span.to; at += 1) foundGiven.add(at);
    }
  }
  if (foundListed.size === 0) return false;
  const missing = words.filter((word, at) => isTelling(word) && !foundListed.has(at)).length;
  const extra = given.filter((word, at) => isTelling(word) && !foundGiven.has(at)).length;
  if (entry.listed.weak || words.filter(isTelling).length < 2) return missing + extra === 0;
  if (missing === 0) return true;

  // Middle names come and go, but a surname alone, or given names alone, are nobody.
  const found = (word: string, at: number) => isTelling(word) && foundListed.has(at);
  const surname = words.filter((word, at) => at >= surnameFrom && found(word, at)).join('');
  if (!surname || surnameFrom <= 0) return false;
  if (words.slice(0, surnameFrom).some(found)) return extra <= 1;
  const hasInitial = given.includes(words[0]?.charAt(0) ?? '');
  return hasInitial && extra === 0 && surname.length >= RARE_SURNAME_LENGTH;
}
