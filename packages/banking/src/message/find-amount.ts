import {
  FIAT_ASSETS,
  FIAT_SYMBOLS,
  readTypedAmount,
  toDecimal,
  type FiatAsset,
} from '@florin/money';
import { findFigures, type Figure } from './figures';
import { anyWord } from './labels';
import { markTaken, textAfter, textBefore, toSpan, type Span } from './spans';

/** A number with a currency beside it. It has a value only if it can be read in just one way. */
interface Sum extends Span {
  value?: { amount: string; currency: FiatAsset };
}

const CURRENCIES = new Map<string, FiatAsset>([
  ...FIAT_ASSETS.flatMap(asset => [[asset, asset] as const, [FIAT_SYMBOLS[asset], asset] as const]),
  ...['POUNDS', 'QUID'].map(word => [word, 'GBP'] as const),
  ...['EUROS', 'EURO'].map(word => [word, 'EUR'] as const),
]);

const CURRENCY = String.raw`${[...CURRENCIES.keys()].join('|').replace(/\$/g, '\\$')}|[A-Z]{0,2}\p{Sc}`;
const NUMBER = String.raw`(?:\d{1,3}(?: \d{3}(?![-\d])){1,5}|\d{1,15}(?:[.,']\d{3}(?!\d)){0,5})(?:[.,]\d{1,8})?`;
const SPACED_SORT_CODE = String.raw`\d\d[ -]\d\d[ -]\d\d(?![ -]\d\d\b)`;
const SUM = new RegExp(
  String.raw`(?<![a-z])(${CURRENCY}) ?(?!${SPACED_SORT_CODE})(${NUMBER})|(?<![\w.,/-])(${NUMBER}) ?(${CURRENCY})(?![a-z]| ?(?!${SPACED_SORT_CODE})\d{1,5}(?![-\d]))`,
  'giu',
);

const DUE_LABEL =
  /\b(?:(?:amount|total|balance) (?:due|owed|owing|payable)|to pay|outstanding)\W{0,4}$/i;
const AMOUNT_LABEL =
  /(?:^|[\n\uFFFC] ?|\b(?:payment|invoice) )(?:amount|total)\W{0,4}$|\bamount\W{0,4}$/i;

/** Words such as "deposit" or "each", which mean that a sum beside them is not the amount owed. */
const ADJUSTMENT = new RegExp(
  String.raw`\b${anyWord(`
    each per pp apiece a_(?:head|night|day|week|ticket|person) times between split half third
    quarter share already received paid sent refund(?:ed)? credit(?:ed)? cr deposit discount off
    less minus plus ex excl excluding owe_you instead not don't cancel(?:led)? limit fee minimum`)}\b|[+×%]`,
  'i',
);

const MONTH = anyWord('jan feb mar apr may jun jul aug sep oct nov dec');
const AFTER_DATE_OR_TIME = new RegExp(String.raw`^(?::\d|\W?${MONTH}| days\b)`, 'i');
const BEFORE_DATE_OR_TIME = new RegExp(String.raw`(?:\d:|\b${MONTH}[a-z]*\W{1,2})$`, 'i');

/** A plain `$` could be any dollar, so it is read only where the account settles which. */
export function findSums(text: string, dollar?: FiatAsset): Sum[] {
  return [...text.matchAll(SUM)].flatMap(match => {
    const span = toSpan(match);
    const [, leading, figureAfter, figureBefore, trailing] = match;
    const [sign = '', figure = ''] = [leading ?? trailing, figureAfter ?? figureBefore];
    // "66374958 GBP" is an account and its currency.
    if (/^(\d{6}|\d{8}|\d{14})$/.test(figure) && /^[a-z]+$/i.test(sign)) return [];
    const currency = sign === '$' ? dollar : CURRENCIES.get(sign.toUpperCase());
    if (!currency || !isWhole(text, span, figure, leading !== undefined)) return [span];
    const value = readTypedAmount(figure, { asset: currency })
      .map(minor => ({ amount: toDecimal(minor, currency), currency }))
      .unwrapOr(undefined);
    return [{ ...span, value }];
  });
}

/** Whether the match is certainly the whole number. In "Flat 12 850.00" and "£2k" it is not. */
function isWhole(text: string, span: Span, figure: string, currencyLeads: boolean) {
  const before = textBefore(text, span);
  if (
    /^(?:\w|-\d|\/\w| (?:k|m|million|thousand|grand|\d\d? ?p(?:ence)?)\b)/i.test(
      textAfter(text, span),
    )
  )
    return false;
  if (/(?:^|\s)-$/.test(before)) return false;
  if (!figure.includes(' ')) return true;
  return currencyLeads
    ? /[.,]\d\d$/.test(figure)
    : AMOUNT_LABEL.test(before) || DUE_LABEL.test(before);
}

/**
 * The amount that a message asks for: the sum labelled as due or, if nothing else could be the
 * amount, its only sum. Other fields must already be masked in `text` with `markTaken`.
 */
export function chooseAmount(text: string, sums: Sum[]): Sum['value'] {
  const rest = markTaken(text, sums);
  const due = sums.filter(sum => DUE_LABEL.test(textBefore(rest, sum)));
  const candidates = due.length > 0 ? due : sums;
  const [chosen] = candidates;
  const isSame = ({ value }: Sum) =>
    value?.amount === chosen?.value?.amount && value?.currency === chosen?.value?.currency;
  if (!chosen || !candidates.every(isSame)) return undefined;

  const isLabelled = due.length > 0 || AMOUNT_LABEL.test(textBefore(rest, chosen));
  const context = isLabelled ? findSentence(rest, chosen) : rest;
  if (ADJUSTMENT.test(context)) return undefined;
  const rivals = findFigures(rest).filter(figure => couldBeAmount(rest, figure));
  const hasRival = isLabelled ? rivals.some(hasPence) && due.length === 0 : rivals.length > 0;
  return hasRival ? undefined : chosen.value;
}

function findSentence(text: string, sum: Span) {
  const ends = /\n|[.!?] /;
  return `${textBefore(text, sum).split(ends).at(-1)} ${textAfter(text, sum).split(ends)[0]}`;
}

const hasPence = ({ written }: Figure) => /^\d+\.\d\d$/.test(written);

/** A bare number may be the amount unless it is labelled, a date, a time or a house number. */
function couldBeAmount(text: string, figure: Figure) {
  if (hasPence(figure)) return true;
  const after = textAfter(text, figure);
  return (
    !figure.role &&
    figure.digits.length < 6 &&
    !AFTER_DATE_OR_TIME.test(after) &&
    !BEFORE_DATE_OR_TIME.test(textBefore(text, figure)) &&
    !/^ \p{Lu}\p{Ll}+ \p{Lu}/u.test(after)
  );
}
