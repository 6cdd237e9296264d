import { ok } from 'neverthrow';
import { ibanLengthOf, normaliseIban } from './bank-details';
import { distinct, problem, unwrap, type Checked } from './text';

const IBAN_START = /(?<=^|[^\p{L}\d@_]|iban)[a-z]{2}[ -]?\d[ -]?\d/giu;
const ALPHANUMERIC = /[\p{L}\d]/u;

/** The IBAN in a text, if it has one, and the text without it. */
export function findIban(text: string): Checked<{ iban?: string; rest: string }> {
  const ibans: string[] = [];
  let rest = '';
  let from = 0;
  let mistake: string | undefined;

  for (const { index } of text.matchAll(IBAN_START)) {
    const length = ibanLengthOf(text.slice(index, index + 2));
    if (!length || index < from) continue;
    const candidate = takeCharacters(text, index, length);
    const checked = normaliseIban(unwrap(candidate));
    if (checked.isOk()) {
      ibans.push(checked.value);
      rest += `${text.slice(from, index)}\n`;
      from = index + candidate.length;
    } else if (wasMeantAsIban(text.slice(Math.max(0, index - 12), index), candidate)) {
      mistake ??= checked.error.message;
    }
  }
  if (distinct(ibans).length > 1) return problem('That has more than one IBAN. Paste just one.');
  if (mistake && ibans.length === 0) return problem(mistake);
  return ok({ iban: ibans[0], rest: rest + text.slice(from) });
}

/** Reads on until `count` letters and digits have passed and the last word has ended. */
function takeCharacters(text: string, start: number, count: number): string {
  const limit = Math.min(text.length, start + 4 * count);
  let end = start;
  for (let seen = 0; end < limit; end += 1) {
    if (ALPHANUMERIC.test(text.charAt(end))) seen += 1;
    else if (seen >= count) break;
  }
  return text.slice(start, end);
}

/** Tells a mistyped IBAN from words such as "is 20-45-77" and "no 12345678". */
const wasMeantAsIban = (before: string, candidate: string) =>
  /iban/i.test(before) ||
  (/^[a-z]{2}\d\d/i.test(candidate) &&
    !/^no\d{8}\b/i.test(candidate) &&
    candidate.replace(/\D/g, '').length >= 10);
