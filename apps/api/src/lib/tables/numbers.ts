import Big from 'big.js';
import { paced } from '#lib/concurrency/long-work';
import { toPlainCharacters } from './text';

export type DecimalMark = '.' | ',';

const MAX_NUMBER_LENGTH = 60;

/** Thousands are in groups of three, all after the same mark, and never follow a lone zero. */
const buildPattern = (decimal: DecimalMark, group: DecimalMark) =>
  new RegExp(
    String.raw`^(?=[${decimal}]?\d)(?:[1-9]\d{0,2}([${group} '])\d{3}(?:\1\d{3})*|\d*)` +
      String.raw`(?:[${decimal}]\d+)?(?:e[+-]?\d\d?)?$`,
    'i',
  );

const PATTERNS = { '.': buildPattern('.', ','), ',': buildPattern(',', '.') };

const simplify = (text: string) =>
  toPlainCharacters(text)
    .replace(/[’‘ʼ\u066C]/g, "'")
    .replace(/[\u060C\u2E41]/g, ',')
    .replace('\u066B', '.')
    .replace(/^\+ ?/, '')
    .replace(/^(\d+)[.,]$/, '$1');

/** Takes `£` or `GBP` off either end of an amount. Any other currency stays, and is no number. */
export const stripPoundSign = (text: string) =>
  toPlainCharacters(text).replace(/^(\+ ?)?((£|GBP) ?)+| ?(£|GBP)$/gi, '');

function parseWithMark(figure: string, mark: DecimalMark) {
  if (!PATTERNS[mark].test(figure)) return undefined;
  return new Big(figure.replace(mark === '.' ? /[, ']/g : /[. ']/g, '').replace(',', '.'));
}

/**
 * Parses a number that is not negative, written with either decimal mark. One such as `2,400` has
 * two values: `value` takes `preferredMark` for the decimal mark, and `alternative` is the other.
 */
export function parseNumber(
  text: string,
  preferredMark: DecimalMark = '.',
): { value: Big; alternative?: Big } | undefined {
  const figure = simplify(text);
  const preferred = parseWithMark(figure, preferredMark);
  const other = parseWithMark(figure, preferredMark === '.' ? ',' : '.');
  if (preferred && other && !preferred.eq(other)) return { value: preferred, alternative: other };
  const value = preferred ?? other;
  return value && { value };
}

/**
 * The decimal mark that a file uses, judged by those of its numbers that can be read in only one
 * way. Undefined if there are none, or if they disagree.
 */
export async function findDecimalMark(
  cells: readonly string[],
  delimiter: string,
): Promise<DecimalMark | undefined> {
  // A spreadsheet that writes decimal commas does not also separate its columns with commas.
  if (delimiter === ',' && !cells.some(cell => cell.includes(','))) return '.';
  const marks = new Set<DecimalMark>();
  for await (const cell of paced(cells)) {
    if (cell.length > MAX_NUMBER_LENGTH) continue;
    const withoutUnits = simplify(cell).replace(/^[^\d.,]+|\D+$/g, '');
    const fitsPoint = PATTERNS['.'].test(withoutUnits);
    if (fitsPoint !== PATTERNS[','].test(withoutUnits)) marks.add(fitsPoint ? '.' : ',');
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}
