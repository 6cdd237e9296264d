import { toLatinDigits } from '@florin/money';
import { err, type Result } from 'neverthrow';

/** A valid value, or a message for the user that says what to correct. */
export type Checked<T> = Result<T, { message: string }>;

export const problem = (message: string) => err({ message });

export const withoutInvisibles = (text: string) => text.replace(/[\p{Cf}\uFE00-\uFE0F]/gu, '');

/**
 * Normalises digits, dashes, spaces and line breaks, which vary between keyboards and documents.
 */
export const plainText = (text: string) =>
  toLatinDigits(withoutInvisibles(text))
    .replace(/[\uFF01-\uFF5E]/g, wide => wide.normalize('NFKC'))
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/\s+/g, gap => (/[\n\r\u2028\u2029]/.test(gap) ? '\n' : ' '))
    .trim();

/** A code or number without the spaces and dashes that group it. */
export const compact = (text: string) => plainText(text).replace(/[\s-]/g, '');

export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Control characters, and halves of a surrogate pair, can be neither shown nor stored. */
export const hasUnprintable = (text: string) => /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/u.test(text);

const OPENING = ' ([{<"\'“‘«*`';
const CLOSING = ' )]}>"\'”’»*`.,;:!?…。';

/** Drops the quotes, brackets and closing punctuation that a sentence puts around a value. */
export function unwrap(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && OPENING.includes(text.charAt(start))) start += 1;
  while (end > start && CLOSING.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

export const distinct = <T>(values: T[]) => [...new Set(values)];
