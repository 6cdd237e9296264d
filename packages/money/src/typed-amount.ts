import { Result, err, ok } from 'neverthrow';
import { NOT_A_NUMBER, NOT_POSITIVE, parseAmount, type AmountProblem } from './amount';
import { FIAT_SYMBOLS, getDecimals, isAsset, isFiat, type Asset } from './assets';
import { toLatinDigits } from './digits';
import { getSeparators } from './separators';

const MAX_LENGTH = 100;
const ARABIC_POINT = '\u066B';
const POINTS = `.,${ARABIC_POINT}`;
const LABELLED = /^([\p{L}\p{Sc} ]*)([^\p{L}\p{Sc}]*?)([\p{L}\p{Sc} ]*)$/u;
const OTHER_SYMBOLS: Partial<Record<Asset, string[]>> = {
  USD: ['$'],
  AUD: ['$', 'AU$'],
  SGD: ['$', 'SG$'],
  BTC: ['₿'],
};
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;

/** Reads an amount as a person types or pastes it, into minor units. It never guesses or rounds. */
export function readTypedAmount(
  text: string,
  { asset, locale = 'en-GB' }: { asset: Asset; locale?: string },
): Result<bigint, AmountProblem> {
  if (text.length > MAX_LENGTH) return err(NOT_A_NUMBER);
  const plain = simplify(text);
  if (/^\D*[-−–]\D*\d/.test(plain)) return err(NOT_POSITIVE);
  const [, before = '', figure = '', after = ''] = LABELLED.exec(plain) ?? [];
  if (!/\d/.test(figure)) return err(NOT_A_NUMBER);

  const labels = `${before} ${after}`.split(' ');
  return Result.combine(labels.map(label => checkLabel(label, asset)))
    .andThen(() => chooseReading(figure, asset, getSeparators(locale).decimal))
    .andThen(decimal => parseAmount(decimal, asset));
}

const simplify = (text: string) =>
  toLatinDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/[’‘ʼ\u066C]/g, "'")
    .replace(/[\u060C\u2E41]/g, ',')
    .replace(/[\uFF01-\uFFE6]/g, wide => wide.normalize('NFKC'))
    .trim()
    .replace(/^\+ ?/, '');

function checkLabel(typed: string, asset: Asset): Result<null, AmountProblem> {
  const label = typed.toUpperCase();
  const symbol = isFiat(asset) ? FIAT_SYMBOLS[asset] : asset;
  if (['', asset, symbol, ...(OTHER_SYMBOLS[asset] ?? [])].includes(label)) return ok(null);
  if (!isAsset(label) && !/\p{Sc}|^[A-Z]{3}$/u.test(label)) return err(NOT_A_NUMBER);
  const message = `The currency differs: that amount is in ${label}, and this one is ${asset}.`;
  return err({ reason: 'other_currency', message });
}

/**
 * A figure like `1,250` has two readings. The locale decides, or else the asset's decimal places.
 */
function chooseReading(
  figure: string,
  asset: Asset,
  localPoint: string,
): Result<string, AmountProblem> {
  const asWhole = readWhole(figure);
  const [, whole = '', mark = '', fraction = ''] = /^(.*)(\D)(\d*)$/.exec(figure) ?? [];
  // The comma in `1.250,` may be punctuation, so it must not make the point a thousands separator.
  if (!fraction && mark !== localPoint && /[.,]/.test(whole)) return err(NOT_A_NUMBER);
  const beforePoint = whole === '' ? '0' : readWhole(whole);
  const asDecimal =
    mark && POINTS.includes(mark) && !whole.includes(mark) && beforePoint
      ? `${beforePoint}.${fraction || '0'}`
      : undefined;

  if (!asWhole || !asDecimal) {
    const only = asWhole ?? asDecimal;
    return only ? ok(only) : err(NOT_A_NUMBER);
  }
  if (mark === localPoint) return ok(asDecimal);
  if (fraction.length > getDecimals(asset)) return ok(asWhole);
  const small = asDecimal.replace(/\.?0*$/, '').replace('.', localPoint);
  const message = `${figure} is ambiguous: it could be ${asWhole} or ${small} ${asset}. Type the one you mean.`;
  return err({ reason: 'ambiguous', message });
}

const readWhole = (figure: string) =>
  /^\d+$/.test(figure) || GROUPED.test(figure) ? figure.replace(/\D/g, '') : undefined;
