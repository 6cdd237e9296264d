import { htmlEscape } from 'escape-goat';
import fc from 'fast-check';
import { DATES, NUMBERS, TEXTS } from './bad-values';

const SYNTAX = [
  ',',
  ';',
  '\t',
  '"',
  '\n',
  '\r',
  '\ufeff',
  '<',
  '</Ntry>',
  '<Ntry>',
  '&#0;',
  '&#xD800;',
  '&x;',
  '<![CDATA[',
  '<!DOCTYPE a [<!ENTITY x "y">]>',
  '<a>'.repeat(20_000),
  ','.repeat(20_000),
];

/** A cell of a sheet, or the text of an element or attribute. */
const VALUES = { csv: /(?<=^|[,\n])[^,\r\n]*/g, xml: /(?<=>)[^<\n]+|(?<==")[^"]+/g };

type Damage = { what: string; apply(file: Buffer): Buffer };

const place = fc.nat(9999).map(share => share / 10_000);
const splice = (file: Buffer, at: number, cut: number, put: Uint8Array = Buffer.alloc(0)) => {
  const start = Math.floor(at * file.length);
  return Buffer.concat([file.subarray(0, start), put, file.subarray(start + cut)]);
};

function replaceValue(file: Buffer, at: number, value: string) {
  const text = String(file);
  const isXml = text.startsWith('<');
  // A bad heading fails the file at once, so headings are left to the other kinds of damage.
  const values = [...text.matchAll(isXml ? VALUES.xml : VALUES.csv)].filter(
    ({ index }) => index > text.indexOf('\n'),
  );
  const { index = 0, 0: old = '' } = values[Math.floor(at * values.length)] ?? {};
  const written = isXml ? htmlEscape(value) : `"${value.replaceAll('"', '""')}"`;
  return Buffer.from(text.slice(0, index) + written + text.slice(index + old.length));
}

const kind = <T extends unknown[]>(
  name: string,
  choices: fc.Arbitrary<T>,
  apply: (file: Buffer, ...chosen: T) => Buffer,
) =>
  choices.map((chosen): Damage => ({
    what: `${name} ${JSON.stringify(chosen).slice(0, 80)}`,
    apply: file => apply(file, ...chosen),
  }));

const badValue = kind(
  'value',
  fc.tuple(place, fc.constantFrom(...TEXTS, ...NUMBERS, ...DATES)),
  replaceValue,
);

/** Ways in which a file can be damaged on its way to the API. */
export const damage = fc.oneof(
  { weight: 6, arbitrary: badValue },
  kind('syntax', fc.tuple(place, fc.constantFrom(...SYNTAX)), (file, at, text) =>
    splice(file, at, 0, Buffer.from(text)),
  ),
  kind('bytes', fc.tuple(place, fc.uint8Array({ minLength: 1 })), (file, at, bytes) =>
    splice(file, at, bytes.length, bytes),
  ),
  kind('gap', fc.tuple(place, fc.constantFrom(1, 10, 200, Infinity)), (file, at, cut) =>
    splice(file, at, cut),
  ),
  kind('repeat', fc.tuple(place), (file, at) => splice(file, at, 0, file)),
  kind(
    'encoding',
    fc.tuple(fc.constantFrom('utf16le', 'latin1'), fc.constantFrom('', '\ufeff')),
    (file, encoding, mark) => Buffer.from(mark + file, encoding),
  ),
);
