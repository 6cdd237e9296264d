import { ok } from 'neverthrow';
import { BAD_ACCOUNT_NUMBER, BAD_SORT_CODE, type UkAccount } from './bank-details';
import { distinct, problem, type Checked } from './text';

/** A long number or a dashed sort code stands alone; other short groups in a row make one number. */
const FIGURE = /\d{6,}|\d\d-\d\d-\d\d(?![-./]?\d)|\d{1,5}(?:(?: ?- ?|[ ./])\d{1,5}(?!\d))*/g;
const DATE = /^(\d\d([-./])\d\d\2\d{4}|\d{4}([-./])\d\d\3\d\d)$/;

const SORT_LABEL = /\b(so?rt[ -]?(co?de?)?|s[ ./]?c(ode)?)\W*(is\W*)?$/i;
const ACCOUNT_LABEL = /\b(a[./]?c+(oun|n)?t?|a\/?n)\W*((no|nr|num(ber)?)\W*)?(is\W*)?$/i;
const LABEL_REACH = 30;

interface Figure {
  digits: string;
  before: string;
}

/** The sort code and account number in a text. Labels count only where there is a choice. */
export function findUkAccount(text: string): Checked<UkAccount | undefined> {
  const figures = [...text.matchAll(FIGURE)].flatMap(({ 0: figure, index }) => {
    const before = text.slice(Math.max(0, index - LABEL_REACH), index);
    return DATE.test(figure) ? [] : separate(figure).map(digits => ({ digits, before }));
  });
  const sortCodes = candidates(figures, 6, SORT_LABEL);
  const accountNumbers = candidates(figures, 8, ACCOUNT_LABEL);
  const [sortCode] = sortCodes;
  const [accountNumber] = accountNumbers;

  if (!sortCode && !accountNumber) return ok(undefined);
  if (!sortCode) return problem(`The sort code is missing. ${BAD_SORT_CODE}`);
  if (!accountNumber) return problem(`The account number is missing. ${BAD_ACCOUNT_NUMBER}`);
  if (sortCodes.length > 1 || accountNumbers.length > 1) {
    return problem('That could be more than one account. Paste just the sort code and number.');
  }
  return ok({ sortCode, accountNumber });
}

/** Fourteen digits are both parts. The sort code leads unless the spacing says otherwise. */
function separate(figure: string): string[] {
  const digits = figure.replace(/\D/g, '');
  if (digits.length !== 14) return [digits];
  const accountLeads = /^\d{4}\D+\d{4}\D|^[\d ]+ \d\d-\d\d-\d\d$/.test(figure);
  const cut = accountLeads ? 8 : 6;
  return [digits.slice(0, cut), digits.slice(cut)];
}

/** A labelled number of the wrong length is a mistake, so no other number may stand in for it. */
function candidates(figures: Figure[], length: number, label: RegExp): string[] {
  const labelled = figures.filter(({ before }) => label.test(before));
  const fitting = (among: Figure[]) =>
    distinct(among.map(({ digits }) => digits).filter(digits => digits.length === length));
  if (fitting(labelled).length > 0) return fitting(labelled);
  const mistyped = labelled.some(({ digits }) => Math.abs(digits.length - length) === 1);
  return mistyped ? [] : fitting(figures);
}
