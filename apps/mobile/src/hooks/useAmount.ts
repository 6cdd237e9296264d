import { formatAmount, readTypedAmount, separatorsOf, toDecimal, type Asset } from '@florin/money';
import { useState } from 'react';
import { LOCALE } from '@/locales/numbers';

/** Without grouping marks, so that the keypad can go on editing it. */
const asTyped = (minor: bigint, asset: Asset) =>
  formatAmount(minor, asset, LOCALE).replaceAll(separatorsOf(LOCALE).group, '');

/** The state of an `AmountField` or an `AmountKeypad`. */
export function useAmount(asset: Asset, initial?: bigint) {
  const [text, setText] = useState(initial === undefined ? '' : asTyped(initial, asset));
  const read = readTypedAmount(text, { asset, locale: LOCALE });
  const minor = read.unwrapOr(undefined);
  const decimal = minor === undefined ? undefined : toDecimal(minor, asset);
  // Nobody is told off for "0.0" on the way to "0.05".
  const unfinished = /^\s*0*[.,]?0*$/.test(text);

  return {
    asset,
    text,
    setText,
    /** Fills the field in. Name the asset if it is changing in the same step. */
    set: (amount: bigint, of: Asset = asset) => setText(asTyped(amount, of)),
    /** Undefined until the text is a valid amount. */
    minor,
    /** The same, as the API takes it. */
    decimal,
    /** The same, where zero is an answer too, as for an income. */
    decimalOrZero: decimal ?? (unfinished && text.includes('0') ? toDecimal(0n, asset) : undefined),
    error: read.isErr() && !unfinished ? read.error.message : undefined,
  };
}

export type TypedAmount = ReturnType<typeof useAmount>;
