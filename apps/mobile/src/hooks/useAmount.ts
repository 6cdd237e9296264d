import { formatAmount, readTypedAmount, getSeparators, toDecimal, type Asset } from '@florin/money';
import { useState } from 'react';
import { LOCALE } from '@/locales/numbers';

/** Without grouping marks, so that the keypad can go on editing it. */
export const formatForEditing = (minor: bigint, asset: Asset) =>
  formatAmount(minor, asset, LOCALE).replaceAll(getSeparators(LOCALE).group, '');

/** What the text of an amount field means. */
export function readAmountText(text: string, asset: Asset) {
  const read = readTypedAmount(text, { asset, locale: LOCALE });
  const minor = read.unwrapOr(undefined);
  const decimal = minor === undefined ? undefined : toDecimal(minor, asset);
  // Show no error for "0.0", which may be on its way to "0.05".
  const unfinished = /^\s*0*[.,]?0*$/.test(text);

  return {
    asset,
    text,
    /** Undefined until the text is a valid amount. */
    minor,
    /** The same, as the API takes it. */
    decimal,
    /** The same, where zero is an answer too, as for an income. */
    decimalOrZero: decimal ?? (unfinished && text.includes('0') ? toDecimal(0n, asset) : undefined),
    error: read.isErr() && !unfinished ? read.error.message : undefined,
  };
}

/** The state of an `AmountField` or an `AmountKeypad`. */
export function useAmount(asset: Asset, initial?: bigint) {
  const [text, setText] = useState(initial === undefined ? '' : formatForEditing(initial, asset));
  return {
    ...readAmountText(text, asset),
    setText: (typed: string) => setText(typed),
    /** Fills the field in. Name the asset if it is changing in the same step. */
    set: (amount: bigint, of: Asset = asset) => setText(formatForEditing(amount, of)),
  };
}

export type TypedAmount = ReturnType<typeof useAmount>;
