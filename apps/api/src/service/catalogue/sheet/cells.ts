import {
  MAX_CELL_LENGTH,
  MAX_OFFER_PENCE,
  getFieldSchema,
  getFieldType,
  type OfferField,
} from '@florin/contract';
import { formatRate, roundRate } from '@florin/offers';
import { err, ok, type Result } from 'neverthrow';
import { parseDateTime } from '#lib/tables/dates';
import { parseNumber, stripPoundSign } from '#lib/tables/numbers';
import { readText, toNameKey, toPlainCharacters } from '#lib/tables/text';

/** A cell's value, undefined for an empty cell, or what is wrong with it. */
type CellResult = Result<string | number | boolean | undefined, string>;

export interface CellStyle {
  /** Whether the sheet's other numbers have a decimal comma, which makes `1.250` mean 1250. */
  decimalComma: boolean;
}

/** The parts of a field's JSON Schema that limit its value. */
interface FieldLimits {
  enum?: string[];
  maximum?: number;
  maxLength?: number;
}

const MAX_RATE = 100_000;
const CACHED_VALUES_PER_COLUMN = 1000;
/** Rounding to this many digits turns a spreadsheet's 6.9000000000000004 back into 6.9. */
const SIGNIFICANT_DIGITS = 12;

/** Reads the cells of one sheet. A column mostly repeats a few values, so results are cached. */
export function createCellReader(style: CellStyle = { decimalComma: false }) {
  const caches: Partial<Record<OfferField, Map<string, CellResult>>> = {};
  return (field: OfferField, cell: string) => {
    const cache = (caches[field] ??= new Map<string, CellResult>());
    const result =
      cache.get(cell) ??
      readText(cell, MAX_CELL_LENGTH).andThen(text => readValue(field, text, style));
    if (cache.size < CACHED_VALUES_PER_COLUMN) cache.set(cell, result);
    return result;
  };
}

function readValue(field: OfferField, text: string, style: CellStyle): CellResult {
  if (text === '') return ok(undefined);
  const limits = getFieldSchema(field) as FieldLimits;
  switch (getFieldType(field)) {
    case 'choice':
      return readChoice(text, limits.enum);
    case 'pounds':
      return readPounds(text, style);
    case 'rate':
      return readRate(text, field);
    case 'whole':
      return readWhole(text, field, limits.maximum);
    case 'yesOrNo':
      return readYesOrNo(text);
    case 'day':
      return readDay(text);
    case 'text':
      return field === 'code' ? readCode(text) : readWords(text, limits.maxLength);
  }
}

const readWords = (text: string, maxLength = Infinity): CellResult =>
  text.length > maxLength ? err(`Use at most ${maxLength} characters.`) : ok(text);

const readCode = (text: string): CellResult =>
  /^[a-z\d][\w.-]{0,59}$/i.test(text)
    ? ok(text.toUpperCase())
    : err('A code is up to 60 letters, digits, dots, dashes and underscores, such as SAVER-1.');

/** In words, which a cell may also use. */
export const listChoices = (choices: readonly string[]) => choices.join(', ').replaceAll('_', ' ');

function readChoice(text: string, choices: string[] = []): CellResult {
  const toSingular = (name: string) => toNameKey(name).replace(/s$/, '');
  const choice = choices.includes(text)
    ? text
    : choices.find(each => toSingular(each) === toSingular(text));
  return choice ? ok(choice) : err(`Use one of: ${listChoices(choices)}.`);
}

function readPounds(text: string, { decimalComma }: CellStyle): CellResult {
  const figure = stripPoundSign(text);
  const isBritish = /^£ ?\d+,\d{3}$/.test(text);
  const parsed = parseNumber(figure, decimalComma && !isBritish ? ',' : '.');
  if (!parsed) {
    return /\p{Sc}|\b[A-Z]{3}\b/u.test(figure) && /\d/.test(figure)
      ? err('The currency differs: give this amount in pounds.')
      : err('Give the amount as a number of pounds, such as 7500 or 12.50.');
  }
  const pounds = parsed.value.prec(SIGNIFICANT_DIGITS);
  // "7.500" has three decimals as it is written, and may have been meant as 7,500.
  if (parsed.alternative?.gt(pounds) || !pounds.round(2).eq(pounds)) {
    return err('Pounds have at most two decimals. If that mark separates thousands, leave it out.');
  }
  return pounds.times(100).gt(MAX_OFFER_PENCE)
    ? err('That amount is too large.')
    : ok(pounds.toFixed(2));
}

/** For a rate or a count, which is too small to have thousands: any mark is its decimal mark. */
function parseSmallNumber(figure: string) {
  const parsed = parseNumber(figure, figure.includes(',') ? ',' : '.');
  return parsed ? parsed.value.prec(SIGNIFICANT_DIGITS).toNumber() : NaN;
}

export function readRate(text: string, field: OfferField): Result<string, string> {
  const rate = parseSmallNumber(
    toPlainCharacters(text).replace(/ ?%? ?(APRC?|AER|p\.?a\.?)?$/i, ''),
  );
  if (!(rate <= MAX_RATE)) return err('Give the rate in per cent, such as 6.9 or 6.9%.');
  const decimals = field === 'apr' ? 2 : 3;
  if (Number(rate.toFixed(decimals)) !== rate) {
    const likely = rate < 1 ? ` Did you mean ${roundRate(rate * 100, decimals)}%?` : '';
    return err(`This rate is in per cent, with at most ${decimals} decimals.${likely}`);
  }
  return ok(formatRate(rate, field === 'apr' ? 1 : field === 'maxLtv' ? 0 : 2));
}

function readWhole(text: string, field: OfferField, maximum = Infinity): CellResult {
  const unit = /Months$/.test(field) ? 'month' : /Days$/.test(field) ? 'day' : 'year';
  const [, figure = '', typedUnit = ''] =
    /^(\S*\d) ?([a-z]*?)s?$/i.exec(toPlainCharacters(text)) ?? [];
  // "1,000" may be a thousand, so it is not read as 1.
  const value = parseNumber(figure)?.alternative ? NaN : parseSmallNumber(figure);
  const isInRange = Number.isInteger(value) && value >= 1 && value <= maximum;
  return isInRange && unit.startsWith(typedUnit.toLowerCase())
    ? ok(value)
    : err(`Give a whole number of ${unit}s from 1 to ${maximum}, or leave it empty.`);
}

function readYesOrNo(text: string): CellResult {
  if (/^(y|yes|true|1)$/i.test(text)) return ok(true);
  return /^(n|no|false|0)$/i.test(text) ? ok(undefined) : err('Use yes or no.');
}

function readDay(text: string): CellResult {
  const day = parseDateTime(text)?.toISODate();
  return day?.startsWith('20')
    ? ok(day)
    : err('Give a date with the day first, such as 31/01/2027, or as 2027-01-31.');
}
