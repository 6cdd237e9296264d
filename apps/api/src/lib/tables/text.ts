import { toLatinDigits } from '@florin/money';
import { err, ok, type Result } from 'neverthrow';

/** Invisible marks that copying leaves behind. Joiners stay, as Persian and emoji need them. */
const INVISIBLE_MARKS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Puts text on one line, with single spaces and no invisible marks. */
export const tidyText = (text: string) =>
  text
    .normalize('NFC')
    .replace(INVISIBLE_MARKS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** A key for comparing names, in which case, spaces and punctuation make no difference. */
export const toNameKey = (name: string) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Rewrites wide characters and any script's digits in ASCII, for a number, a date or a code. */
export const toPlainCharacters = (text: string) =>
  toLatinDigits(text.normalize('NFKC')).replace(/\p{Cf}/gu, '');

/** A cell's text, tidied. The parser puts U+FFFD wherever the file's bytes were not UTF-8. */
export function readText(cell: string, maxLength: number): Result<string, string> {
  if (cell.length > maxLength) return err('This is far too long for one cell.');
  if (cell.includes('\uFFFD')) {
    return err(
      'A character such as £ or é was lost here, because the file is not UTF-8. Save it as “CSV UTF-8”, not as plain “CSV”.',
    );
  }
  return ok(cell && tidyText(cell));
}
