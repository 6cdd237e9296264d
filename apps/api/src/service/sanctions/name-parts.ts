import { COMPANY_FORMS, readName } from '#lib/names/name-matching';
import { joinWords, toWord, type Word } from './spelling';

const MAX_WORDS = 16;

const toSet = (words: string) => new Set(words.split(/\s+/));

const PARTICLES = toSet('al el ul bin ben ibn bint van von der den de del la le da di du abu abd');

/** Words that many company names share, and that therefore do not identify one. */
const TRADE_WORDS = toSet(`group holding holdings trading trade services consulting international
  global industries industrial enterprises partners investments capital bank trust fund shipping
  logistics solutions systems technologies management association foundation institute plant`);

const SHORT_FORMS = new Map([
  ['intl', 'international'],
  ['natl', 'national'],
  ['grp', 'group'],
  ['bros', 'brothers'],
  ['mfg', 'manufacturing'],

  ['mohd', 'mohammed'],
]);

/** A legal form joined to the name, as in "JSCKRASMETALLIK". Banks' short fields cause this. */
const GLUED_FORMS = COMPANY_FORMS.filter(form => form.length >= 3 || form === 'ag').join('|');
const GLUED_FORM = new RegExp(`^(?:${GLUED_FORMS})(?=.{5})|(?<=.{5})(?:${GLUED_FORMS})$`);

/** "Abdul", "Abdulrahman" and "Abdurrahman" start with "Abd al-", which lists write apart. */
const ABD_AL = /^abd[aeiou](?:l$|l(?!l)(?=.{4})|([rs])(?=\1))/;

const expandWord = (text: string) =>
  ABD_AL.test(text)
    ? ['abd', text.replace(ABD_AL, '')].filter(Boolean)
    : [SHORT_FORMS.get(text) ?? text];

/** Consecutive words of a name, from index `from` up to `to`, joined into one. */
export interface Run {
  from: number;
  to: number;
  word: Word;
}

export function splitName(name: string, makeWord = toWord) {
  const { words, hasCompanyForm } = readName(name);
  return {
    words: words
      .flatMap(expandWord)
      .slice(0, MAX_WORDS)
      .map(text => makeWord(text)),
    isCompany: hasCompanyForm || words.some(text => TRADE_WORDS.has(text)),
  };
}

/** Each word, and each two or three together: "Namuneh Zadeh" is also "Namunehzadeh". */
export function listRuns(words: Word[]): Run[] {
  return words.flatMap((word, from) => [
    { from, to: from + 1, word },
    ...[from + 2, from + 3]
      .filter(to => to <= words.length)
      .map(to => ({ from, to, word: joinWords(words.slice(from, to)) })),
  ]);
}

export const listUnglued = (words: Word[]): Run[] =>
  words.flatMap(({ text }, from) =>
    GLUED_FORM.test(text)
      ? [{ from, to: from + 1, word: toWord(text.replace(GLUED_FORM, '')) }]
      : [],
  );

export const isTradeWord = ({ text }: Word) => TRADE_WORDS.has(text);

export const isPatronymic = ({ sound }: Word) => /[oe]v(?:ish|na)$/.test(sound);

/** A number, as in "Fund IV" or "Trust 2004-1", distinguishes related companies. */
const isNumber = ({ text }: Word) => /\d|^(?:i{2,3}|iv|vi{1,3}|ix|xi{1,3})$/.test(text);

/**
 * Whether a word identifies someone. Initials, particles and the like are often added or left out.
 */
export const isDistinctive = (word: Word, isCompany: boolean) =>
  word.text.length > 1 && !PARTICLES.has(word.text) && !(isCompany && isNumber(word));
