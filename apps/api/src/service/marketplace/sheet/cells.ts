import {
  MAX_CELL_LENGTH,
  MAX_OFFER_PENCE,
  schemaOfField,
  typeOfField,
  type OfferField,
} from '@florin/contract';
import { readTypedAmount, toDecimal } from '@florin/money';
import { rateText } from '@florin/offers';
import { DateTime } from 'luxon';
import { err, ok, type Result } from 'neverthrow';

/** A cell's value, nothing for an empty cell, or what is wrong with it. */
type Reading = Result<string | number | boolean | undefined, string>;

export interface CellStyle {
  /** Settles `1.250`, which is 1250 only where other figures have a decimal comma. */
  decimalComma: boolean;
}

const MAX_RATE = 2000;
const VALUES_REMEMBERED = 1000;

/** Case, spaces and punctuation never tell one name from another. */
export const squash = (name: string) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const tidyText = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();

/** Reads the cells of one sheet. A column mostly repeats a few values, so each is read once. */
export function cellReader(style: CellStyle = { decimalComma: false }) {
  const columns: Partial<Record<OfferField, Map<string, Reading>>> = {};
  return (field: OfferField, typed: string) => {
    const known = (columns[field] ??= new Map<string, Reading>());
    const reading = known.get(typed) ?? readCell(field, typed, style);
    if (known.size < VALUES_REMEMBERED) known.set(typed, reading);
    return reading;
  };
}

function readCell(field: OfferField, typed: string, style: CellStyle): Reading {
  if (typed.length > MAX_CELL_LENGTH) return err('This is far too long for one cell.');
  const text = typed && tidyText(typed);
  if (text === '') return ok(undefined);
  if (text.includes('\uFFFD')) {
    return err(
      'A character such as £ or é was lost here, because the file is not UTF-8. Save it as “CSV UTF-8”, not as plain “CSV”.',
    );
  }
  const schema = schemaOfField(field);
  switch (typeOfField(field)) {
    case 'choice':
      return readChoice(text, schema.enum);
    case 'pounds':
      return readPounds(plainFigure(text), style);
    case 'rate':
      return readRate(plainFigure(text), field);
    case 'whole':
      return readWhole(plainFigure(text), field, schema.maximum);
    case 'yesOrNo':
      return readYesOrNo(text);
    case 'day':
      return readDay(text.normalize('NFKC'));
    case 'text':
      return field === 'code' ? readCode(text) : readWords(text, schema.maxLength);
  }
}

const readWords = (text: string, most: number): Reading =>
  text.length > most ? err(`Use at most ${most} characters.`) : ok(text);

const readCode = (text: string): Reading =>
  /^[a-z\d][\w.-]{0,59}$/i.test(text)
    ? ok(text.toUpperCase())
    : err('A code is up to 60 letters, digits, dots, dashes and underscores, such as SAVER-1.');

function readChoice(text: string, choices: string[]): Reading {
  const singular = (name: string) => squash(name).replace(/s$/, '');
  const choice = choices.includes(text)
    ? text
    : choices.find(each => singular(each) === singular(text));
  return choice ? ok(choice) : err(`Use one of: ${choices.join(', ')}.`);
}

/** Undoes what a spreadsheet does to a number: exponents, and a double's trailing noise. */
function plainFigure(typed: string) {
  const text = typed.normalize('NFKC');
  return /^\d+([.,]\d+)?e[+-]?\d{1,2}$|^\d+[.,]\d{4,}$/i.test(text)
    ? String(Number(Number(text.replace(',', '.')).toPrecision(12)))
    : text;
}

function readPounds(text: string, { decimalComma }: CellStyle): Reading {
  if (/^(£|GBP)? ?0+([.,]0+)? ?(£|GBP)?$/i.test(text)) return ok('0.00');
  const isBritish = /^£ ?\d+,\d{3}$/.test(text);
  const locale = decimalComma && !isBritish ? 'de-DE' : 'en-GB';
  return readTypedAmount(text, { asset: 'GBP', locale })
    .mapErr(({ reason, message }) =>
      reason === 'too_many_decimals'
        ? 'Pounds have at most two decimals. If that mark separates thousands, leave it out.'
        : message,
    )
    .andThen(pence =>
      pence > MAX_OFFER_PENCE ? err('That amount is too large.') : ok(toDecimal(pence, 'GBP')),
    );
}

function readRate(text: string, field: OfferField): Reading {
  const figure = /^(\d+|\d*[.,]\d+) ?%? ?(APRC?|AER|p\.?a\.?)?$/i.exec(text)?.[1];
  const rate = Number(figure?.replace(',', '.'));
  if (!(rate <= MAX_RATE)) return err('Give the rate in per cent, such as 6.9 or 6.9%.');
  const decimals = field === 'apr' ? 2 : 3;
  if (Number(rate.toFixed(decimals)) !== rate) {
    return err(`This rate has at most ${decimals} decimals, and is in per cent: 6.9, not 0.069.`);
  }
  return ok(rateText(rate, field === 'apr' ? 1 : field === 'maxLtv' ? 0 : 2));
}

function readWhole(text: string, field: OfferField, maximum: number): Reading {
  const unit = /Months$/.test(field) ? 'month' : /Days$/.test(field) ? 'day' : 'year';
  const [, digits, typedUnit = ''] = /^(\d+)(?:[.,]0{1,2})? ?([a-z]*?)s?$/i.exec(text) ?? [];
  const value = Number(digits);
  return value >= 1 && value <= maximum && unit.startsWith(typedUnit.toLowerCase())
    ? ok(value)
    : err(`Give a whole number of ${unit}s from 1 to ${maximum}, or leave it empty.`);
}

function readYesOrNo(text: string): Reading {
  if (/^(y|yes|true|1)$/i.test(text)) return ok(true);
  return /^(n|no|false|0)$/i.test(text) ? ok(undefined) : err('Use yes or no.');
}

const ENGLISH = { locale: 'en-US', zone: 'utc' };
const DAY_FORMATS = [
  'yyyy M d',
  'd M yy',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yyyy',
  'MMMM d yyyy',
].map(format => DateTime.buildFormatParser(format, ENGLISH));
const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30);
const MIDNIGHT = /[ T]0?0:00(:00(\.0+)?)?Z?$/;

/** Numeric dates are day first, as in the UK. One that cannot be is refused, not flipped. */
function readDay(text: string): Reading {
  const parts = text
    .replace(MIDNIGHT, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
    .replace(/[ ./,-]+/g, ' ');
  let day: DateTime | undefined;
  if (/^\d{5}$/.test(parts)) day = SPREADSHEET_EPOCH.plus({ days: Number(parts) });
  for (const format of DAY_FORMATS) {
    if (!day?.isValid) day = DateTime.fromFormatParser(parts, format, ENGLISH);
  }
  const iso = day?.toISODate();
  return iso?.startsWith('20')
    ? ok(iso)
    : err('Give a date with the day first, such as 31/01/2027, or as 2027-01-31.');
}
