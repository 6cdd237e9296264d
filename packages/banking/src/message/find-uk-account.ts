import { ok } from 'neverthrow';
import { BAD_ACCOUNT_NUMBER, BAD_SORT_CODE, type UkAccount } from '../bank-details';
import { distinct, problem, type Checked } from '../text';
import { findFigures, readLabelBefore, type Figure } from './figures';
import { ACCOUNT, SORT_CODE, anyWord } from './labels';
import { textBefore, toSpan, type Span } from './spans';

const PARTS = {
  sortCode: { name: 'sort code', length: 6, help: BAD_SORT_CODE },
  accountNumber: { name: 'account number', length: 8, help: BAD_ACCOUNT_NUMBER },
};

export const OUTSIDE_THE_UK =
  'That looks like an account outside the UK. Give its IBAN, or say which number is which: “BSB 062-000, account 12345678”.';

type Part = keyof typeof PARTS;

const JOINING_WORD = anyWord('and then the my our is to number no');
/** The text that may separate a bank's code from its account number. */
export const JOIN = new RegExp(
  String.raw`^(?:[\s,;:/|&()*-]|\b(?:${JOINING_WORD}|${SORT_CODE}|${ACCOUNT})\b\.?){0,12}$`,
  'i',
);
const DIGITS_WITH_LETTER = /(?<![\p{L}\d])(?=[\dOoIl -]{6})[\d -]{0,8}([OoIl])[\dOoIl]*(?!\p{L})/gu;

/**
 * Finds the UK account in a message. A number counts as a sort code or account number only if it
 * has a label, has an unmistakable shape, or is right beside the other part. A message with two
 * candidates for one part is refused.
 */
export function findUkAccount(text: string): Checked<{ account?: UkAccount; spans: Span[] }> {
  const figures = findFigures(text);
  const mistake = findLetter(text) ?? findWrongLength(figures);
  if (mistake) return problem(mistake);
  if (figures.some(({ role }) => role === 'foreignBankCode')) return problem(OUTSIDE_THE_UK);

  const sortCodes = figures.filter(figure => isEvident(figure, 'sortCode'));
  const accountNumbers = figures.filter(figure => isEvident(figure, 'accountNumber'));
  for (const [sortCode, accountNumber] of findPairs(text, figures)) {
    sortCodes.push(sortCode);
    accountNumbers.push(accountNumber);
  }

  const [sortCode, otherSortCode] = distinct(sortCodes.map(({ digits }) => digits));
  const [accountNumber, otherNumber] = distinct(accountNumbers.map(({ digits }) => digits));
  if (otherSortCode ?? otherNumber) {
    return problem('That could be more than one account. Paste just the sort code and number.');
  }
  if (!sortCode && !accountNumber) return ok({ spans: [] });
  if (!sortCode) return problem(describeMissing('sortCode'));
  if (!accountNumber) return problem(describeMissing('accountNumber'));
  return ok({ account: { sortCode, accountNumber }, spans: [...sortCodes, ...accountNumbers] });
}

export const hasSortCode = (text: string) =>
  findFigures(text).some(figure => isEvident(figure, 'sortCode'));

/** Explains what is missing when a message has only a sort code or only an account number. */
export function explainHalfAccount(text: string): string | undefined {
  const figures = findFigures(text);
  const has = (part: Part) => figures.some(figure => couldBe(figure, part));
  if (has('sortCode') && has('accountNumber')) {
    return 'It is not clear which numbers are the account. Paste just the sort code and number.';
  }
  if (has('sortCode')) return describeMissing('accountNumber');
  return has('accountNumber') ? describeMissing('sortCode') : undefined;
}

const describeMissing = (part: Part) => `The ${PARTS[part].name} is missing. ${PARTS[part].help}`;

const isPart = (role: Figure['role']): role is Part => role !== undefined && role in PARTS;

/** "Sort code and account: 089999 66374958" puts the account's label before the sort code. */
const couldBe = ({ digits, role }: Figure, part: Part) =>
  digits.length === PARTS[part].length && (role === undefined || isPart(role));

const couldBeDate = ({ digits }: Figure) =>
  /^(?:(?:[0-2]\d|3[01])(?:0[1-9]|1[0-2])[23]\d|(?:0[1-9]|1[0-2])[0-3]\d[23]\d|[23]\d(?:0[1-9]|1[0-2])[0-3]\d)$/.test(
    digits,
  );

const hasSortCodeShape = (figure: Figure) =>
  /^\d\d ?- ?\d\d ?- ?\d\d$/.test(figure.written) && !couldBeDate(figure);

const isEvident = (figure: Figure, part: Part) =>
  couldBe(figure, part) &&
  (figure.role === part || (part === 'sortCode' && hasSortCodeShape(figure)));

/** Each sort code and account number that stand side by side, in either order. */
function findPairs(text: string, figures: Figure[]): [Figure, Figure][] {
  return figures.slice(1).flatMap((second, index): [Figure, Figure][] => {
    const first = figures[index];
    if (!first || !JOIN.test(text.slice(first.end, second.start))) return [];
    const [sortCode, accountNumber] = first.digits.length === 6 ? [first, second] : [second, first];
    // Beside an account number, the shape outweighs a word before it, as in "plus VAT 08-99-99".
    const fits = couldBe(sortCode, 'sortCode') || (sortCode === first && hasSortCodeShape(first));
    if (!fits || !couldBe(accountNumber, 'accountNumber')) return [];
    const hasOwnLabel = (figure: Figure) =>
      figure.role === (figure === sortCode ? 'sortCode' : 'accountNumber');
    // If the account number is labelled, an unlabelled number shaped like a date is a date.
    if (hasOwnLabel(accountNumber) && !hasOwnLabel(sortCode) && couldBeDate(sortCode)) return [];
    // In "Booking 55120938, sort code 30-96-74" the word before the first number may be its label.
    const followsWord = /\p{L}\W{0,3}$/u.test(textBefore(text, first));
    const isDoubtful =
      hasOwnLabel(second) && !first.role && followsWord && !hasSortCodeShape(first);
    return isDoubtful ? [] : [[sortCode, accountNumber]];
  });
}

/** A labelled number with a digit too many or too few is a typo. No other number may replace it. */
function findWrongLength(figures: Figure[]) {
  for (const { role, digits } of figures) {
    if (isPart(role) && Math.abs(digits.length - PARTS[role].length) === 1) return PARTS[role].help;
  }
  return undefined;
}

/** Scanned and retyped details have O for 0, and I or l for 1. */
function findLetter(text: string) {
  for (const match of text.matchAll(DIGITS_WITH_LETTER)) {
    const role = readLabelBefore(textBefore(text, toSpan(match)));
    const isAmongDigits = /\d[OoIl]|[OoIl]\d/.test(match[0]);
    if (isPart(role) && isAmongDigits) {
      return `The ${PARTS[role].name} has the letter ${match[1]} where a digit should be.`;
    }
  }
  return undefined;
}
