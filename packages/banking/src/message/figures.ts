import {
  ACCOUNT,
  FOREIGN_BANK_CODE,
  NUMBER_WORD,
  OTHER_NUMBER,
  SOMEONE_ELSES,
  SORT_CODE,
} from './labels';
import { textAfter, textBefore, toSpan, type Span } from './spans';

/** What a number is, judged by its label or its shape. */
export type Role = 'sortCode' | 'accountNumber' | 'foreignBankCode' | 'other';

/** A number in a message, with the evidence for what it is. */
export interface Figure extends Span {
  written: string;
  digits: string;
  role?: Role;
}

const PHONE = String.raw`\+\d[\d ()]{7,15}\d|0\d{4} \d{6}(?!\d)`;
const FULL_DATE = String.raw`\d\d?[-./]\d\d?[-./](?:19|20)\d\d(?!\d)|(?:19|20)\d\d[-./]\d\d[-./]\d\d(?!\d)`;
const THREE_PAIRS = String.raw`\d\d?[-./]\d\d?[-./]\d\d(?![-./]?\d)`;
const SHORT_GROUPS = String.raw`\d{1,5}(?:(?: ?- ?|[ ./])(?!\d\d-\d\d-\d\d(?!\d))\d{1,5}(?!\d))*`;

/** Matches a phone number, a date or a long number, or else a series of short groups of digits. */
const FIGURE = new RegExp(
  String.raw`(${PHONE}|${FULL_DATE})|\d{6,}|${THREE_PAIRS}|${SHORT_GROUPS}`,
  'g',
);

/** In order: "customer account" and "company no" must be tried before a plain "account". */
const LABELS: [Role, string][] = [
  ['other', String.raw`${SOMEONE_ELSES}(?:'s)? (?:bank )?${ACCOUNT}`],
  ['other', String.raw`(?:your|old|previous|former) ${SORT_CODE}`],
  ['foreignBankCode', String.raw`${FOREIGN_BANK_CODE}(?:\W{1,2}(?:${NUMBER_WORD}|code))?`],
  ['sortCode', String.raw`${SORT_CODE}(?: ${NUMBER_WORD})?`],
  ['accountNumber', ACCOUNT],
  ['other', String.raw`${OTHER_NUMBER}|(?!(?:the|my|our|and)\b)[a-z]+ ?\b(?:no|number)|[a-z]+ ?#`],
];

const GAP = String.raw`[^\w)\uFFFC]{0,5}`;
/** An everyday word such as "call" is a label only if no comma separates it from the number. */
const GAP_IN_CLAUSE = String.raw`[^\w),;!?\uFFFC]{0,5}`;

const LABEL_TESTS = LABELS.map(([role, label]) => ({
  role,
  before: new RegExp(
    String.raw`\b(?:${label})${role === 'other' ? GAP_IN_CLAUSE : GAP}(?:is\W{1,3})?$`,
    'i',
  ),
  after: new RegExp(String.raw`^ ?\((?:${label})\.?\)`, 'i'),
}));

export function findFigures(text: string): Figure[] {
  return [...text.matchAll(FIGURE)].flatMap(match => {
    const span = toSpan(match);
    const [written, phoneOrDate] = match;
    const role = phoneOrDate ? 'other' : findRole(text, span, written);
    return splitAccount({ ...span, written, digits: written.replace(/\D/g, ''), role });
  });
}

/** The role that the label just before this place gives to what follows it. */
export const readLabelBefore = (before: string) =>
  LABEL_TESTS.find(test => test.before.test(before))?.role;

function findRole(text: string, span: Span, written: string): Role | undefined {
  const before = textBefore(text, span);
  const after = textAfter(text, span);
  const labelled =
    LABEL_TESTS.find(test => test.after.test(after))?.role ?? readLabelBefore(before);
  if (labelled) return labelled;
  // An Australian BSB is written 062-000, and a sort code never is.
  if (/^\d{3}[- ]\d{3}$/.test(written)) return 'foreignBankCode';
  const isPartOfCode = /\p{L}[-/_]?$/u.test(before) || /^\p{L}/u.test(after);
  return isPartOfCode || /^\d\d?\/\d\d?\/\d\d$/.test(written) ? 'other' : undefined;
}

/**
 * Splits 14 digits into sort code and account. The sort code is first unless the spacing differs.
 */
function splitAccount(figure: Figure): Figure[] {
  if (figure.digits.length !== 14 || figure.role === 'other') return [figure];
  const leading = /^\d{4}\D+\d{4}\D/.test(figure.written) ? 8 : 6;
  const [first = ''] = new RegExp(String.raw`^(?:\D*\d){${leading}}`).exec(figure.written) ?? [];
  const cut = figure.start + first.length;
  const rest = figure.written.slice(first.length).replace(/^\D+/, '');
  const role = /^\d{3}[- ]\d{3}$/.test(first) ? 'foreignBankCode' : figure.role;
  return [
    { ...figure, end: cut, written: first, digits: figure.digits.slice(0, leading), role },
    { start: cut, end: figure.end, written: rest, digits: figure.digits.slice(leading) },
  ];
}
