import anyAscii from 'any-ascii';
import { distance } from 'fastest-levenshtein';

const TITLES = new Set(
  `mr mrs ms miss mx dr prof sir dame lord lady monsieur madame herr frau president general colonel
  sheikh shaikh shaykh haji hajji mullah maulana the and of for`.split(/\s+/),
);

/** Abbreviated legal forms. They are ignored when names are compared. */
export const COMPANY_FORMS =
  `ltd limited plc llc llp lp inc incorporated co company corp corporation
  gmbh ag aktiengesellschaft kg sa sas sarl srl spa nv bv ab oy pte pty bhd sdn fze fzco fzc dmcc
  ooo oao zao pao ao tov jsc pjsc ojsc cjsc`.split(/\s+/);

/** Legal forms written in full, in English or transliterated from other languages. */
const LONG_COMPANY_FORMS = new RegExp(
  String.raw`\b(?:${[
    '(?:(?:public|open|closed|private) )?jo[iy]nt stock',
    '(?:public |private )?limited liability(?: partnership)?|public limited|limited partnership',
    'free zone(?: establishment)?',
    String.raw`obsh\w+ s ogranich\w+ otvetstv\w+`,
    String.raw`(?:(?:publichn|otkryt|zakryt)\w+ )?aktsionern\w+ obsh\w+`,
    String.raw`gesellschaft mit beschr\w+ haftung`,
    String.raw`soci\w+ (?:anonym\w+|anonima|(?:a|de|cu) r[ae]sp\w+ limit\w+)`,
    'sp z oo|spzoo|de cv',
  ].join('|')})\b`,
  'g',
);

const FORMS = new Set(COMPANY_FORMS);

/** Arabic script writes only long vowels, which `anyAscii` would drop or take for a w. */
const spellLongVowels = (name: string) => name.replace(/[اأآ]/g, 'a').replace(/(?<=\p{L})و/gu, 'u');

/** Splits a name in any script into lower-case Latin words, without titles and legal forms. */
export function readName(name: string) {
  const all = anyAscii(spellLongVowels(name.normalize('NFKC')))
    .toLowerCase()
    .replace(/['`]/g, '')
    // "S.A." and "A/S" are one word, while "J. Smith" is two.
    .replace(/\b[a-z](?:[./][a-z]\b)+/g, letters => letters.replace(/\W/g, ''))
    .replace(/[^a-z\d]+/g, ' ')
    .replace(LONG_COMPANY_FORMS, 'co')
    .split(' ')
    .filter(Boolean);
  const significant = all.filter(word => !TITLES.has(word) && !FORMS.has(word));
  return {
    words: significant.length > 0 ? significant : all,
    hasCompanyForm: all.some(word => FORMS.has(word)),
  };
}

export const nameWords = (name: string) => readName(name).words;

/** Whether two words differ only by a typing mistake. Longer words may have more. */
export function isNearlySame(a: string, b: string): boolean {
  const shorter = Math.min(a.length, b.length);
  const maxTypos = shorter < 5 ? 0 : shorter < 9 ? 1 : 2;
  return a === b || (Math.abs(a.length - b.length) <= maxTypos && distance(a, b) <= maxTypos);
}

/** How the name that a sender typed compares with the one on an account. */
export function compareNames(typed: string, onAccount: string) {
  const given = nameWords(typed);
  const held = nameWords(onAccount);
  if (given.join(' ') === held.join(' ')) return 'match';
  // Most people leave their middle names out.
  const significant = held.filter((_, place) => place === 0 || place === held.length - 1);
  const isClose =
    significant.every(word =>
      given.some(other => isNearlySame(word, other) || other === word[0]),
    ) && given.some(word => word.length > 1 && held.some(other => isNearlySame(word, other)));
  return isClose ? 'close_match' : 'no_match';
}
