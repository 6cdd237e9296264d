import { getIbanLength, normaliseIban } from '../bank-details';
import { unwrap } from '../text';
import { readLabelBefore } from './figures';
import { textBefore, type Span } from './spans';

const IBAN_START = /(?<=^|[^\p{L}\d@_]|iban)[a-z]{2}[ -]?\d[ -]?\d/giu;
const ALPHANUMERIC = /[\p{L}\d]/u;

interface Found {
  ibans: (Span & { iban: string })[];
  /** The error for the first piece of text that looks like an IBAN but is invalid. */
  mistake?: string;
}

/** Finds IBANs by their check digits, so they need no label. */
export function findIbans(text: string): Found {
  const found: Found = { ibans: [] };
  for (const { index: start } of text.matchAll(IBAN_START)) {
    const length = getIbanLength(text.slice(start, start + 2));
    if (!length || start < (found.ibans.at(-1)?.end ?? 0)) continue;
    const candidate = takeCharacters(text, start, length);
    const span = { start, end: start + candidate.length };
    const checked = normaliseIban(unwrap(candidate));
    if (checked.isOk()) found.ibans.push({ ...span, iban: checked.value });
    else if (wasMeantAsIban(textBefore(text, span), candidate)) {
      found.mistake ??= checked.error.message;
    }
  }
  return found;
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

/** Tells a mistyped IBAN from a VAT number, and from words such as "is 20-45-77" or "no 12345678". */
const wasMeantAsIban = (before: string, candidate: string) =>
  /iban.{0,8}$/is.test(before) ||
  (readLabelBefore(before) !== 'other' &&
    /^[a-z]{2}\d\d/i.test(candidate) &&
    !/^no\d{8}\b/i.test(candidate) &&
    candidate.replace(/\D/g, '').length >= 10);
