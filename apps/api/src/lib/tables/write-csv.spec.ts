import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCsvLines, unescapeFormula } from './write-csv';

it('keeps text as text and figures as numbers', () => {
  expect(formatCsvLines([['=1+1', 'gas, "May"', { figure: '-12.50' }, null, 'a;=b']])).toBe(
    `'=1+1,"gas, ""May""",-12.50,,"a;=b"\r\n`,
  );
});

it('gives back exactly what was written', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...`'=+-@ \t\r\n",;a£`) });
  fc.assert(
    fc.property(awkward, text => {
      const [[cell]] = parse(formatCsvLines([[text, 'end']])) as any;
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(unescapeFormula(cell)).toBe(text);
    }),
    { seed: 4, numRuns: 500 },
  );
});

it.each([
  ...['00418276', '4929123456789012', '1E5', '1.10', '3-4', '1/2', '12:30', '50%', '(12)', '£5'],
  ...['MAR1', 'Jan 2027', '9 am', 'TRUE', '=1+1', '-5'],
])('keeps a spreadsheet from changing the verbatim cell %s', verbatim => {
  expect(formatCsvLines([[{ verbatim }]])).toBe(`'${verbatim}\r\n`);
});

it.each(['418276', 'Flat 2', 'INV-0042', 'May rent', 'May'])('leaves %s as it is', verbatim => {
  expect(formatCsvLines([[{ verbatim }]])).toBe(`${verbatim}\r\n`);
});
