import { isValidBIC } from 'ibantools';
import { ok } from 'neverthrow';
import {
  isSingaporeBic,
  normaliseForeignAccount,
  type BankCode,
  type ForeignAccount,
} from '../foreign-account';
import { compact, distinct, problem, type Checked } from '../text';
import { findFigures, readLabelBefore } from './figures';
import { findSums } from './find-amount';
import { JOIN, hasSortCode } from './find-uk-account';
import { ACCOUNT, ANY_LABEL, NUMBER_WORD } from './labels';
import { markTaken, textAfter, textBefore, toSpan, type Span } from './spans';

/** A bank's code. Its span takes in its label, so that no other field runs on into that. */
interface Code extends Span {
  kind: BankCode;
  value: string;
}

type Found = Checked<{ account?: ForeignAccount; spans: Span[] }>;

const AFTER_LABEL = String.raw`(?:\W{1,2}(?:${NUMBER_WORD}|code))?(?: \([^)\n]{1,20}\))?(?: ?(?:and|&|/) ?${ACCOUNT})?[^\w\uFFFC]{0,5}(?:(?:is|are)\W{1,3})?`;
const ROUTING = String.raw`(?:(?:ach|aba|wire)[ /]){0,2}(?:routing|aba|ach|rtn)(?: transit)?`;
const BIC = String.raw`(?:swift|bic)(?: ?/ ?(?:swift|bic)| bic)?`;

/** Exactly that many digits however they are grouped, or else a number that is a mistyped one. */
const matchDigits = (count: number) =>
  String.raw`(?:\d[ -]?){${count - 1}}\d(?!\d)|\d[\d-]{3,20}\d`;

const afterLabel = (label: string, value: string) =>
  new RegExp(String.raw`\b${label}${AFTER_LABEL}(${value})`, 'gi');

const LABELLED_BIC = afterLabel(BIC, String.raw`\b[a-z]{6}[a-z\d]{2}(?:[a-z\d]{3})?\b`);

/** Codes that leave no doubt. A Singapore BIC needs no label, as no word is spelled like one. */
const CERTAIN: [BankCode, RegExp][] = [
  ['routingNumber', afterLabel(ROUTING, matchDigits(9))],
  ['bsb', afterLabel(String.raw`b\.?s\.?b`, matchDigits(6))],
  ['bic', LABELLED_BIC],
  ['bic', /\b([a-z]{4}sg(?:s[gx]|[a-z\d]\d|\d[a-z])(?:[a-z\d]{3})?)\b/gi],
];

/** Codes known only by their shape. A word before one could be its label, so none may be there. */
const BY_SHAPE: [BankCode, RegExp][] = [
  ['routingNumber', /(?<=^|[\n,;] ?|\bto )(\d{9})(?![\w-])/gi],
  ['bsb', /(?<=^|[\n,;] ?|\bto )(\d{3}-\d{3})(?![\w-])/gi],
];

const NUMBER = /\d+(?:[ -]\d+)*/g;
const ENDS_FIELD = new RegExp(String.raw`^(?:$|[\n,;.!)]| ?[\uFFFC(|]| ${ANY_LABEL})`, 'i');
const HIDDEN_DIGITS = /(?:[*.]{3}|[•…]{2}|…)[ -]?$/;
const SIGN_OF_ABROAD = /\b(?:bsb|routing|aba|aud|australian?)\b|\bAU?\$|\b\d{9}[ ,/]+\d{7}/i;
const MORE_THAN_ONE = 'That could be more than one account. Paste just one.';

/**
 * Finds a US, Australian or Singapore account. The bank's code says which it is. The account number
 * must have a label or be right beside the code.
 */
export function findForeignAccount(text: string): Found {
  const certain = findCodes(text, CERTAIN);
  if (certain.length > 0) return readAccount(text, certain);
  const shaped = hasSortCode(text) ? [] : findCodes(text, BY_SHAPE).slice(0, 1);
  const found = readAccount(text, shaped);
  // Among other words, a number that only has the right shape may be anything, so is no mistake.
  return found.isErr() && /\p{L}/u.test(text) ? ok({ spans: [] }) : found;
}

/** Whether six digits and eight may be a foreign account here, although they look like a UK one. */
export const mayBeAbroad = (text: string) =>
  !hasSortCode(text) &&
  (SIGN_OF_ABROAD.test(text) ||
    [...text.matchAll(LABELLED_BIC)].some(
      ([, bic = '']) => isValidBIC(bic) && !/^.{4}GB/i.test(bic),
    ));

const findCodes = (text: string, patterns: [BankCode, RegExp][]): Code[] =>
  patterns.flatMap(([kind, pattern]) =>
    [...text.matchAll(pattern)]
      .map(match => ({ ...toSpan(match), kind, value: compact(match[1] ?? '').toUpperCase() }))
      .filter(({ value }) => kind !== 'bic' || isSingaporeBic(value)),
  );

function readAccount(text: string, codes: Code[]): Found {
  const [code] = codes;
  if (!code) return ok({ spans: [] });
  if (codes.some(({ value }) => value !== code.value)) return problem(MORE_THAN_ONE);

  const rest = markTaken(text, codes);
  const sums = findSums(rest);
  const numbers = findAccountNumbers(rest, codes).map(span => findEnd(rest, span, sums));
  const spans = numbers.flatMap(span => span ?? []);
  if (spans.length < numbers.length)
    return problem('The account number is not clear. Write all of it, on a line of its own.');
  const [number, other] = distinct(spans.map(({ start, end }) => compact(rest.slice(start, end))));
  if (other ?? hasSortCode(markTaken(rest, spans))) return problem(MORE_THAN_ONE);
  return normaliseForeignAccount(code.kind, code.value, number).map(account => ({
    account,
    spans: [...codes, ...spans],
  }));
}

function findAccountNumbers(text: string, codes: Code[]): Span[] {
  const numbers = [...text.matchAll(NUMBER)].map(match => ({
    ...toSpan(match),
    written: match[0],
  }));
  const labelled = numbers.filter(span => {
    const before = textBefore(text, span);
    return readLabelBefore(before) === 'accountNumber' || /\bchecking\W{1,3}$/i.test(before);
  });
  if (labelled.length > 0) return labelled;

  const others = findFigures(text).filter(({ role }) => role === 'other');
  const isBeside = (span: Span, code: Span) =>
    span.start >= code.end
      ? JOIN.test(text.slice(code.end, span.start))
      : span.start === 0 && JOIN.test(text.slice(span.end, code.start));
  return numbers.filter(
    span =>
      compact(span.written).length >= 6 &&
      !/^\d\d?-\d\d?-\d\d$/.test(span.written) &&
      !others.some(({ start }) => start === span.start) &&
      codes.some(code => isBeside(span, code)),
  );
}

/**
 * These account numbers have no fixed length and no checksum, so only the text around one can show
 * where it ends. Undefined if it does not, as in "account 1234 5678 200 USD".
 */
function findEnd(text: string, span: Span, sums: Span[]): Span | undefined {
  const [first = '', ...others] = text.slice(span.start, span.end).split(' ');
  const end = span.start + first.length;
  const isLong = compact(first).length >= 6;
  if (isLong && sums.some(({ start }) => start === end + 1)) return { start: span.start, end };

  const after = textAfter(text, span);
  if (/^(?:\p{L}|\S\d)/u.test(after) && !/^[,;]/.test(after)) return undefined;
  // A statement hides part of a number, as in "****5678".
  if (/^[*•]{3}/.test(after) || HIDDEN_DIGITS.test(textBefore(text, span))) return undefined;
  if (isLong) return others.length === 0 ? span : undefined;
  const isInSum = sums.some(sum => sum.start < span.end && sum.end > span.start);
  return !isInSum && (ENDS_FIELD.test(after) || sums.some(({ start }) => start === span.end + 1))
    ? span
    : undefined;
}
