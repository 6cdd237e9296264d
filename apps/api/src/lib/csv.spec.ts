import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { csvLines, unguardText } from './csv';

it('keeps text as text and figures as numbers', () => {
  expect(csvLines([['=1+1', 'gas, "May"', { figure: '-12.50' }, null, 'a;=b']])).toBe(
    `'=1+1,"gas, ""May""",-12.50,,"a;=b"\r\n`,
  );
});

it('gives back exactly what was written', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...`'=+-@ \t\r\n",;a£`) });
  fc.assert(
    fc.property(awkward, text => {
      const [[cell]] = parse(csvLines([[text, 'end']])) as any;
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(unguardText(cell)).toBe(text);
    }),
    { seed: 4, numRuns: 500 },
  );
});
