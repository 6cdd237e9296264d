import { ok } from 'neverthrow';
import { problem, type Checked } from './text';

export interface ModulusRule {
  from: string;
  to: string;
  method: string;
  /** One for each digit of the sort code and then of the account number. */
  weights: number[];
  exception?: number;
}

export interface ModulusTables {
  rules: ModulusRule[];
  substitutions: Map<string, string>;
}

const RULE = /^\d{6} \d{6} (MOD10|MOD11|DBLAL)( -?\d{1,3}){14}( ([1-9]|1[0-4]))?$/;
const SUBSTITUTION = /^\d{6} \d{6}$/;

function readRows(text: string, shape: RegExp, table: string): Checked<string[][]> {
  const rows = text.split(/\r\n?|\n/).map(line => line.trim().split(/\s+/));
  const isBlank = (row: string[]) => row[0] === '';
  const bad = rows.findIndex(row => !isBlank(row) && !shape.test(row.join(' ')));
  if (bad >= 0)
    return problem(`Line ${bad + 1} of the ${table} table is not in Vocalink's layout.`);
  const filled = rows.filter(row => !isBlank(row));
  return filled.length > 0 ? ok(filled) : problem(`The ${table} table is empty.`);
}

/** Reads Vocalink's `valacdos.txt` and `scsubtab.txt`. */
export const parseModulusTables = (
  weightsText: string,
  substitutionsText: string,
): Checked<ModulusTables> =>
  readRows(weightsText, RULE, 'weights').andThen(rules =>
    readRows(substitutionsText, SUBSTITUTION, 'substitutions').map(substitutions => ({
      rules: rules.map(([from = '', to = '', method = '', ...figures]) => {
        const numbers = figures.map(Number);
        return { from, to, method, weights: numbers.slice(0, 14), exception: numbers[14] };
      }),
      substitutions: new Map(substitutions.map(([from = '', to = '']) => [from, to])),
    })),
  );
