import { err, ok, type Result } from 'neverthrow';
import { getDecimals, type Asset } from './assets';

const MAX_WHOLE_DIGITS = 15;

/** Why an amount was refused: `reason` for code, `message` for people. */
export interface AmountProblem {
  reason:
    | 'not_a_number'
    | 'not_positive'
    | 'too_many_decimals'
    | 'too_large'
    | 'ambiguous'
    | 'other_currency';
  message: string;
}

export const NOT_A_NUMBER: AmountProblem = {
  reason: 'not_a_number',
  message: 'Enter the amount as a number, such as 12.50.',
};

export const NOT_POSITIVE: AmountProblem = {
  reason: 'not_positive',
  message: 'The amount must be more than zero.',
};

/** Reads a plain positive decimal, as the API takes it, into minor units. It never rounds. */
export function parseAmount(text: string, asset: Asset): Result<bigint, AmountProblem> {
  const [, minus, whole, fraction = ''] = /^(-?)(\d+)(?:\.(\d+))?$/.exec(text) ?? [];
  if (whole === undefined) return err(NOT_A_NUMBER);
  const decimals = getDecimals(asset);
  if (fraction.length > decimals) {
    const message = `That has too many decimals: ${asset} takes at most ${decimals}.`;
    return err({ reason: 'too_many_decimals', message });
  }
  if (whole.length > MAX_WHOLE_DIGITS) {
    return err({ reason: 'too_large', message: 'That amount is too large.' });
  }
  const minor = toMinor(text, asset);
  return minus || minor === 0n ? err(NOT_POSITIVE) : ok(minor);
}

/** For the few figures, such as an income, that may be zero. `parseAmount` refuses zero. */
export const isZero = (decimal: string) => /^0+(\.0+)?$/.test(decimal);

/** Minor units of a decimal that is known to be well formed, such as one in an API reply. */
export function toMinor(decimal: string, asset: Asset): bigint {
  const [whole = '', fraction = ''] = decimal.split('.');
  const decimals = getDecimals(asset);
  if (fraction.length > decimals) throw new RangeError(`${decimal} is too precise for ${asset}`);
  return BigInt(whole + fraction.padEnd(decimals, '0'));
}

/** A plain decimal at the asset's full scale, as the API gives it. */
export function toDecimal(minor: bigint, asset: Asset): string {
  const decimals = getDecimals(asset);
  const digits = String(abs(minor)).padStart(decimals + 1, '0');
  return `${minor < 0n ? '-' : ''}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export const abs = (minor: bigint) => (minor < 0n ? -minor : minor);

export const sum = (amounts: readonly bigint[]) => amounts.reduce((a, b) => a + b, 0n);

export type Rounding = 'down' | 'up' | 'halfUp';

/** Divides amounts that are not negative. The caller must choose which way to round. */
export function divide(dividend: bigint, divisor: bigint, rounding: Rounding): bigint {
  const nudge = { down: 0n, up: divisor - 1n, halfUp: divisor / 2n }[rounding];
  return (dividend + nudge) / divisor;
}
