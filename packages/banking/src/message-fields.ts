import { FIAT_ASSETS, FIAT_SYMBOLS, readTypedAmount, toDecimal } from '@florin/money';
import type { PaymentWish } from './payment-link';
import { unwrap } from './text';

const NEXT_LABEL = String.raw`\b(?:so?rt[ -]?code|iban|bic|swift|amount|(?:s/?c|sort|a/c|acc(?:oun)?t?)\b\W{0,3}(?:no|num|name|\d)|(?:payment )?ref(?:erence)?\b|name ?:)`;
const VALUE = String.raw`(.{1,200}?)(?=$|\n|[,;|] |[.!?] \p{L}{3}.*\d{4}| \(?${NEXT_LABEL})`;

const REFERENCE = new RegExp(
  String.raw`(?<![@\w])ref(?:erence)?\b(?: (?:no|number)\b)?(?: is\b)?[ .:=#*-]{0,4}(?:(?<=:)\n)?(?=[^\s:])${VALUE}`,
  'iu',
);
const NAME = new RegExp(
  String.raw`(?<!bank |user ?|branch )\b(?:name(?: on (?:the )?account)?|holder|payee|beneficiary|recipient)(?: is |\*? ?[:=-]\s?)${VALUE}`,
  'iu',
);

const CURRENCY = [...FIAT_ASSETS, ...Object.values(FIAT_SYMBOLS)].join('|').replace(/\$/g, '\\$');
const NUMBER = String.raw`\d{1,15}(?:[.,' ]\d{3}(?!\d)){0,5}(?:[.,]\d{1,2})?(?![.,]?\d)`;
const MONEY = new RegExp(
  String.raw`(?<![a-z])(${CURRENCY}) ?(${NUMBER})(?![\w-])|(?<![\w.,-])(${NUMBER}) ?(${CURRENCY})(?![a-z]| ?\d)`,
  'gi',
);

/** Lifts a labelled value out, so that its digits are not taken for bank details. */
function lift(text: string, field: RegExp) {
  return { value: unwrap(field.exec(text)?.[1] ?? ''), rest: text.replace(field, '\n') };
}

export function liftLabelled(text: string) {
  const reference = lift(text, REFERENCE);
  const name = lift(reference.rest, NAME);
  return {
    reference: reference.value,
    name: /\p{L}/u.test(name.value) ? name.value : undefined,
    rest: name.rest,
  };
}

/** Lifts every sum of money out. It counts as the amount to pay only if it is the only one. */
export function liftSum(text: string) {
  const sums: PaymentWish[] = [];
  const rest = text.replace(MONEY, (whole, before, after, figure, label) => {
    // "66374958 GBP" is an account and its currency.
    if (/^\d{6,}$/.test(after ?? figure)) return whole;
    sums.push(readSum(before ?? label, after ?? figure));
    return '\n';
  });
  return { sum: sums.length === 1 ? sums[0] : undefined, rest };
}

function readSum(label: string, figure: string): PaymentWish {
  const currency = FIAT_ASSETS.find(asset =>
    [asset, FIAT_SYMBOLS[asset]].includes(label.toUpperCase()),
  );
  if (!currency) return {};
  return readTypedAmount(figure, { asset: currency }).match(
    minor => ({ amount: toDecimal(minor, currency), currency }),
    () => ({}),
  );
}
